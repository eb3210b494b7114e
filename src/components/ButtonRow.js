import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLargeText } from './theme.js';

/**
 * Buttons side by side, or stacked when text is large.
 * @param {{ children: import('react').ReactNode }} props
 */
export function ButtonRow({ children }) {
  const stacked = useLargeText();
  return (
    <View style={[styles.buttons, !stacked && styles.row]}>
      {Children.map(
        children,
        (child) => child && <View style={!stacked && styles.share}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 10 },
  row: { flexDirection: 'row' },
  share: { flexGrow: 1, flexShrink: 1 },
});
