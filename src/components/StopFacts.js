import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dotted, signature, skipLine, statusLine } from '../utils/words/stops.js';
import { timeWindow } from '../utils/words/times.js';
import { StatusChip } from './Chip.js';
import { Section } from './Page.js';
import { RemoveButton } from './RemoveButton.js';
import { Text } from './Text.js';
import { useTheme } from './theme.js';

/** @import { Stop } from '../utils/rules/snapshot.js' */

/**
 * @param {object} props
 * @param {string} props.title
 * @param {Stop['notes']} props.notes
 * @param {string} props.date The visit's.
 * @param {(noteId: string) => unknown} [props.onUnpin]
 */
function Notes({ title, notes, date, onUnpin }) {
  const { t } = useTranslation();
  if (notes.length === 0) return null;
  return (
    <Section title={title}>
      {notes.map((note) => (
        <View key={note.id}>
          <Text kind="strong">{note.text}</Text>
          <View style={styles.signed}>
            <Text kind="caption" tone="quiet">
              {signature(t, note, date)}
            </Text>
            {onUnpin && (
              <RemoveButton
                label={t('note.unpin')}
                question={t('note.unpinQuestion')}
                detail={note.text}
                confirmLabel={t('note.unpinConfirm')}
                onConfirm={() => onUnpin(note.id)}
              />
            )}
          </View>
        </View>
      ))}
    </Section>
  );
}

/**
 * What a crew needs to know on arriving.
 * @param {object} props
 * @param {Stop} props.stop
 * @param {import('react').ReactNode} props.skipAction
 * @param {(noteId: string) => unknown} [props.onUnpin]
 */
export function StopFacts({ stop, skipAction, onUnpin }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { estMinutes: minutes, accessNotes, instructions, pinnedNotes, date } = stop;
  const notes = [...stop.notes]
    .reverse()
    .filter(({ id }) => !pinnedNotes.some((pinned) => pinned.id === id))
    .concat(stop.recentNotes);
  const plan = dotted(timeWindow(t, stop), minutes !== null && t('route.minutes', { minutes }));
  return (
    <View style={styles.facts}>
      <View style={styles.status}>
        <StatusChip status={stop.status} />
        <Text kind="caption" tone="quiet">
          {stop.status === 'scheduled' ? plan : statusLine(t, stop)}
        </Text>
      </View>
      {stop.skip && (
        <Section title={t('stop.skipReason')}>
          <Text>{skipLine(t, stop.skip)}</Text>
          {skipAction}
        </Section>
      )}
      <Text kind="heading">{dotted(...stop.services) || t('stop.noServices')}</Text>
      {(!!accessNotes || !!instructions || pinnedNotes.length + notes.length > 0) && (
        <View style={[styles.atTheGate, { backgroundColor: tones.raised.ground }]}>
          {!!accessNotes && (
            <Section title={t('stop.access')}>
              <Text kind="strong">{accessNotes}</Text>
            </Section>
          )}
          <Notes title={t('stop.pinnedNotes')} notes={pinnedNotes} date={date} onUnpin={onUnpin} />
          {!!instructions && (
            <Section title={t('stop.instructions')}>
              <Text kind="strong">{instructions}</Text>
            </Section>
          )}
          <Notes title={t('stop.notes')} notes={notes} date={date} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 8 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  atTheGate: { gap: 10, padding: 12, borderRadius: 12 },
  signed: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 10,
  },
});
