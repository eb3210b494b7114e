import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon.js';
import { Tap } from './Tap.js';
import { Text } from './Text.js';
import { MAIN_ACTION_SIZE, ROUND, TOUCH_SIZE, useLargeText, useTheme } from './theme.js';

/** True within the footer of the screen in front, whose orange button is the main action. */
export const FooterContext = createContext(false);

/**
 * @param {object} props
 * @param {string} props.label
 * @param {() => unknown} props.onPress
 * @param {import('./theme.js').Tone} [props.tone]
 * @param {import('./Icon.js').IconName} [props.icon]
 * @param {boolean} [props.main] A screen's main action is taller.
 * @param {boolean} [props.compact] Its text grows less, to share a line.
 * @param {boolean} [props.small] One of three in a row, with a label of up to three lines.
 * @param {boolean} [props.disabled]
 * @param {import('react-native').StyleProp<import('react-native').ViewStyle>} [props.style]
 */
export function Button(props) {
  const { label, onPress, tone = 'plain', icon, main, compact, small, disabled, style } = props;
  const isMainAction = useContext(FooterContext) && tone === 'next';
  const shown = disabled ? 'raised' : tone;
  const { text, ground } = useTheme().tones[shown];
  const isFilled = disabled || tone === 'next' || tone === 'strong';
  const largeText = useLargeText();
  return (
    <Tap
      aria-label={label}
      testID={isMainAction ? 'main-action' : undefined}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: ground, borderColor: isFilled ? ground : text },
        { minHeight: main ? MAIN_ACTION_SIZE : TOUCH_SIZE },
        small && styles.small,
        style,
      ]}
    >
      {icon && !largeText && <Icon name={icon} tone={shown} size={20} />}
      <Text kind={small ? 'small' : compact ? 'label' : 'strong'} tone={shown} style={styles.label}>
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
  small: { paddingHorizontal: 4, paddingVertical: 2 },
  label: { textAlign: 'center' },
});
