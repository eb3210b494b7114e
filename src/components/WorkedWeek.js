import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { weekFrom } from '../utils/rules/dates.js';
import { wholeMinutes, workedLength } from '../utils/words/hours.js';
import { dotted } from '../utils/words/stops.js';
import { clockTime, longDate, timeSeenFrom } from '../utils/words/times.js';
import { Text } from './Text.js';
import { useTheme } from './theme.js';

/**
 * A person's days of one week, under their total.
 * @param {{ title: string, monday: string, person: import('../utils/state/useHours.js').Person }} props
 */
export function WorkedWeek({ title, monday, person }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const dates = weekFrom(monday);
  const days = person.days.filter(({ date }) => dates.includes(date));
  return (
    <View style={styles.week}>
      <View style={[styles.line, styles.total, { borderColor: tones.plain.text }]}>
        <Text kind="heading" role="heading">
          {title}
        </Text>
        <Text kind="heading">{days.length > 0 ? workedLength(t, days) : t('hours.none')}</Text>
      </View>
      {days.map((day) => (
        <Day key={day.id} day={day} isRunning={day === person.day} />
      ))}
    </View>
  );
}

/** @param {{ day: import('../utils/rules/hours.js').WorkedDay, isRunning: boolean }} props */
function Day({ day, isRunning }) {
  const { t } = useTranslation();
  const { date, start, end, breakMs } = day;
  const from = clockTime(t, start);
  const span = end ? `${from} – ${timeSeenFrom(t, end, date)}` : t('time.from', { time: from });
  const minutes = wholeMinutes(breakMs);
  return (
    <View>
      <View style={styles.line}>
        <Text kind="strong">{longDate(t, date)}</Text>
        {end && <Text kind="strong">{workedLength(t, [day])}</Text>}
      </View>
      <Text kind="caption" tone="quiet">
        {dotted(
          span,
          minutes > 0 && t('hours.breaks', { minutes }),
          isRunning && t('hours.running'),
        )}
      </Text>
      {!end && !isRunning && (
        <Text kind="caption" tone="danger">
          {t('hours.neverEnded')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { gap: 10 },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  total: { paddingBottom: 4, borderBottomWidth: 3 },
});
