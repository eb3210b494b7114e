import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { workloadLine } from '../utils/words/stops.js';
import { longDate } from '../utils/words/times.js';
import { Icon } from './Icon.js';
import { Station } from './Station.js';
import { Tap } from './Tap.js';
import { Text } from './Text.js';
import { GUTTER } from './theme.js';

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
  const { t } = useTranslation();
  const title = isToday ? t('week.today', { date: longDate(t, date) }) : longDate(t, date);
  const notFetched = fetching ? t('week.loading') : t('week.notLoaded');
  const workload = stops ? workloadLine(t, stops) : notFetched;
  return (
    <Tap onPress={onPress} style={styles.row}>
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
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER },
  words: { flex: 1, paddingVertical: 12 },
  arrow: { justifyContent: 'center' },
});
