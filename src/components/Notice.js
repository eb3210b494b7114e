import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { GUTTER, useLargeText, useTheme } from './theme.js';

/**
 * A band of colour with something that must be read.
 * @param {object} props
 * @param {string} props.children
 * @param {import('./theme.js').Tone} props.tone
 * @param {import('./Icon.js').IconName} [props.icon]
 * @param {boolean} [props.compact] For a band that runs from edge to edge.
 * @param {import('react').ReactNode} [props.action] A button that answers it.
 */
export function Notice({ children, tone, icon = 'warning', compact, action }) {
  const { ground } = useTheme().tones[tone];
  const largeText = useLargeText();
  const needsTheWidth = largeText && !compact;
  const hasActionBeside = !!action && compact && !largeText;
  return (
    <View
      style={[
        styles.notice,
        !compact && styles.roomy,
        hasActionBeside && styles.row,
        { backgroundColor: ground },
      ]}
    >
      <View role="alert" style={[styles.words, styles.row]}>
        {!needsTheWidth && <Icon name={icon} tone={tone} size={20} />}
        <Text kind={compact ? 'label' : 'strong'} tone={tone}>
          {children}
        </Text>
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 8 },
  row: { flexDirection: 'row', alignItems: 'center' },
  words: { flexGrow: 1, flexShrink: 1, gap: 10 },
  roomy: { paddingVertical: 12, borderRadius: 12 },
});
