import { StyleSheet, View } from 'react-native';
import { Text } from './Text.js';
import { useTheme } from './theme.js';

const SIZE = 44;
const TOP = 10;

/**
 * A row's stretch of the route line, with its numbered station.
 * @param {{ label: string, tone: import('./theme.js').Tone, isLast: boolean }} props
 */
export function Station({ label, tone, isLast }) {
  const { tones } = useTheme();
  const line = tones.plain.text;
  return (
    <View style={styles.track}>
      <View
        style={[styles.line, { backgroundColor: line }, isLast ? styles.ending : styles.through]}
      />
      <View style={[styles.station, { borderColor: line, backgroundColor: tones[tone].ground }]}>
        <Text kind="label" tone={tone}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: SIZE, alignItems: 'center', paddingVertical: TOP },
  line: { position: 'absolute', top: 0, width: 8 },
  through: { bottom: -1 },
  ending: { height: TOP + SIZE / 2 },
  station: {
    alignItems: 'center',
    justifyContent: 'center',
    width: SIZE,
    height: SIZE,
    borderWidth: 4,
    borderRadius: SIZE / 2,
  },
});
