import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme.js';

/** The app's mark: a route with two stops done, the next one, and one to come. */
export function RouteMark() {
  const { header, next } = useTheme().tones;
  return (
    <View aria-hidden style={styles.mark}>
      <View style={[styles.line, { backgroundColor: header.text }]} />
      {[header.text, header.text, next.ground, header.ground].map((backgroundColor, n) => (
        <View key={n} style={[styles.station, { backgroundColor, borderColor: header.text }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: 16,
  },
  line: { position: 'absolute', left: 8, right: 8, height: 8 },
  station: { width: 36, height: 36, borderWidth: 5, borderRadius: 18 },
});
