import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { GUTTER, useTheme } from './theme.js';

/**
 * An empty, loading or error state. Without an icon it shows a spinner.
 * @param {object} props
 * @param {string} props.title
 * @param {string | null} [props.detail]
 * @param {import('./Icon.js').IconName} [props.icon]
 * @param {import('react').ReactNode} [props.children] What to do next.
 */
export function Message({ title, detail, icon, children }) {
  const { tones } = useTheme();
  return (
    <View style={styles.message}>
      <View style={[styles.station, { backgroundColor: tones.raised.ground }]}>
        {icon ? (
          <Icon name={icon} size={34} />
        ) : (
          <ActivityIndicator size="large" color={tones.plain.text} aria-label={title} />
        )}
      </View>
      <Text kind="heading" style={styles.centered}>
        {title}
      </Text>
      {!!detail && (
        <Text tone="quiet" style={styles.centered}>
          {detail}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 32 },
  station: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    borderRadius: 36,
  },
  centered: { textAlign: 'center', maxWidth: '100%' },
});
