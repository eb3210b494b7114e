import { StyleSheet } from 'react-native';
import { Icon } from './Icon.js';
import { Tap } from './Tap.js';
import { Text } from './Text.js';
import { MAIN_ACTION_SIZE, ROUND, TOUCH_SIZE, useLargeText, useTheme } from './theme.js';

/**
 * @param {object} props
 * @param {string} props.label
 * @param {() => unknown} props.onPress
 * @param {import('./theme.js').Tone} [props.tone]
 * @param {import('./Icon.js').IconName} [props.icon]
 * @param {boolean} [props.main] A screen's main action is taller.
 * @param {boolean} [props.compact] Its text grows less, to share a line.
 * @param {boolean} [props.disabled]
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function Button({ label, onPress, tone = 'plain', icon, main, compact, disabled, style }) {
  const shown = disabled ? 'raised' : tone;
  const { text, ground } = useTheme().tones[shown];
  const isFilled = disabled || tone === 'next' || tone === 'strong';
  const largeText = useLargeText();
  return (
    <Tap
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: ground, borderColor: isFilled ? ground : text },
        { minHeight: main ? MAIN_ACTION_SIZE : TOUCH_SIZE },
        style,
      ]}
    >
      {icon && !largeText && <Icon name={icon} tone={shown} size={20} />}
      <Text kind={compact ? 'label' : 'strong'} tone={shown} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderRadius: ROUND,
    borderWidth: 2,
  },
  label: { textAlign: 'center' },
});
