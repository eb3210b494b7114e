import { Pressable, StyleSheet, View } from 'react-native';
import { longDate } from '../utils/rules/dates.js';
import { workloadLine } from '../utils/rules/words.js';
import { Icon } from './Icon.js';
import { Station } from './Station.js';
import { Text } from './Text.js';
import { GUTTER, PRESSED } from './theme.js';

/**
 * @param {object} props
 * @param {string} props.date
 * @param {import('../utils/rules/snapshot.js').Stop[] | undefined} props.stops
 * @param {boolean} props.fetching
 * @param {boolean} props.isToday
 * @param {boolean} props.isLast
 * @param {() => void} props.onPress
 */
export function DayRow({ date, stops, fetching, isToday, isLast, onPress }) {
  const title = isToday ? `Today, ${longDate(date)}` : longDate(date);
  const notFetched = fetching ? 'Loading…' : "Couldn't load";
  const workload = stops ? workloadLine(stops) : notFetched;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && PRESSED]}
    >
      <Station
        label={`${Number(date.slice(-2))}`}
        tone={isToday ? 'next' : 'plain'}
        isLast={isLast}
      />
      <View style={styles.words}>
        <Text kind="heading">{title}</Text>
        <Text tone="quiet">{workload}</Text>
      </View>
      <View style={styles.arrow}>
        <Icon name="forward" size={18} />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER },
  words: { flex: 1, paddingVertical: 12 },
  arrow: { justifyContent: 'center' },
});
