import { StyleSheet, View } from 'react-native';
import { clockTime, timeWindow } from '../utils/rules/dates.js';
import { authorOf, statusLine } from '../utils/rules/words.js';
import { StatusChip } from './Chip.js';
import { Section } from './Page.js';
import { Text } from './Text.js';
import { useTheme } from './theme.js';

/** @import { Stop } from '../utils/rules/snapshot.js' */

/** What a crew needs to know on arriving. @param {{ stop: Stop }} props */
export function StopFacts({ stop }) {
  const { tones } = useTheme();
  const minutes = stop.estMinutes === null ? '' : ` · ${stop.estMinutes} min`;
  return (
    <>
      <View style={styles.status}>
        <StatusChip status={stop.status} />
        <Text kind="caption" tone="quiet">
          {statusLine(stop) ?? ''}
        </Text>
      </View>
      {!!stop.skipReason && (
        <Section title="Skip reason">
          <Text>{stop.skipReason}</Text>
        </Section>
      )}
      {!!stop.accessNotes && (
        <View style={[styles.access, { backgroundColor: tones.raised.ground }]}>
          <Section title="Gate and access">
            <Text kind="strong">{stop.accessNotes}</Text>
          </Section>
        </View>
      )}
      <Section title={timeWindow(stop) + minutes}>
        <Text kind="heading">{stop.services.join(' · ') || 'No services listed'}</Text>
        {!!stop.instructions && <Text>{stop.instructions}</Text>}
      </Section>
    </>
  );
}

/** @param {{ notes: Stop['notes'], children: import('react').ReactNode }} props */
export function StopNotes({ notes, children }) {
  if (notes.length === 0 && !children) return null;
  return (
    <Section title="Crew notes">
      {notes.map((note) => (
        <View key={note.id} style={styles.note}>
          <Text>{note.text}</Text>
          <Text kind="caption" tone="quiet">
            {`${authorOf(note)}, ${clockTime(note.at)}`}
          </Text>
        </View>
      ))}
      {children}
    </Section>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  access: { padding: 12, borderRadius: 12 },
  note: { paddingBottom: 6 },
});
