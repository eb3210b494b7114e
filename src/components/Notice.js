import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { GUTTER, useTheme } from './theme.js';

/**
 * A band of colour with something that must be read.
 * @param {object} props
 * @param {string} props.children
 * @param {import('./theme.js').Tone} props.tone
 * @param {import('./Icon.js').IconName} [props.icon]
 * @param {boolean} [props.compact] For a band that stays on screen.
 */
export function Notice({ children, tone, icon = 'warning', compact }) {
  const { ground } = useTheme().tones[tone];
  return (
    <View
      role="alert"
      style={[styles.notice, !compact && styles.roomy, { backgroundColor: ground }]}
    >
      <Icon name={icon} tone={tone} size={20} />
      <Text kind={compact ? 'label' : 'strong'} tone={tone}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  roomy: { paddingVertical: 12, borderRadius: 12 },
});
