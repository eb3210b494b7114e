import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme.js';

/** @param {{ label: string, fraction: number, tone?: import('./theme.js').Tone }} props */
export function ProgressBar({ label, fraction, tone = 'plain' }) {
  const color = useTheme().tones[tone].text;
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { borderColor: color }]}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: color }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 12, marginTop: 4, borderWidth: 2, borderRadius: 6, overflow: 'hidden' },
});
