import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { authorOf, dotted, skipLine, statusLine } from '../utils/words/stops.js';
import { timeSeenFrom, timeWindow } from '../utils/words/times.js';
import { StatusChip } from './Chip.js';
import { Section } from './Page.js';
import { Text } from './Text.js';
import { useTheme } from './theme.js';

/** @import { Stop } from '../utils/rules/snapshot.js' */

/**
 * @param {object} props
 * @param {Stop['notes']} props.notes
 * @param {string} props.date The visit's.
 */
export function Notes({ notes, date }) {
  const { t } = useTranslation();
  return notes.map((note) => (
    <View key={note.id}>
      <Text kind="strong">{note.text}</Text>
      <Text kind="caption" tone="quiet">
        {`${authorOf(t, note)}, ${timeSeenFrom(t, note.at, date)}`}
      </Text>
    </View>
  ));
}

/**
 * What a crew needs to know on arriving.
 * @param {{ stop: Stop, skipAction: import('react').ReactNode }} props
 */
export function StopFacts({ stop, skipAction }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { estMinutes: minutes, accessNotes, notes } = stop;
  return (
    <>
      <View style={styles.status}>
        <StatusChip status={stop.status} />
        <Text kind="caption" tone="quiet">
          {statusLine(t, stop)}
        </Text>
      </View>
      {stop.skip && (
        <Section title={t('stop.skipReason')}>
          <Text>{skipLine(t, stop.skip)}</Text>
          {skipAction}
        </Section>
      )}
      {(!!accessNotes || notes.length > 0) && (
        <View style={[styles.atTheGate, { backgroundColor: tones.raised.ground }]}>
          {!!accessNotes && (
            <Section title={t('stop.access')}>
              <Text kind="strong">{accessNotes}</Text>
            </Section>
          )}
          {notes.length > 0 && (
            <Section title={t('stop.notes')}>
              <Notes notes={notes} date={stop.date} />
            </Section>
          )}
        </View>
      )}
      <Section
        title={dotted(timeWindow(t, stop), minutes !== null && t('route.minutes', { minutes }))}
      >
        <Text kind="heading">{dotted(...stop.services) || t('stop.noServices')}</Text>
        {!!stop.instructions && <Text>{stop.instructions}</Text>}
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  atTheGate: { gap: 14, padding: 12, borderRadius: 12 },
});
