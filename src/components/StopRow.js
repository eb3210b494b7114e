import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { photosIn } from '../utils/rules/stops.js';
import { dotted } from '../utils/words/stops.js';
import { timeWindow } from '../utils/words/times.js';
import { Chip, StatusChip } from './Chip.js';
import { Station } from './Station.js';
import { Tap } from './Tap.js';
import { Text } from './Text.js';
import { GUTTER, useLargeText, useTheme } from './theme.js';

/**
 * @param {object} props
 * @param {import('../utils/rules/snapshot.js').Stop} props.stop
 * @param {boolean} props.isLast
 * @param {boolean} props.isNext
 * @param {boolean} [props.hasFailedWork]
 * @param {(stopId: string) => void} props.onOpen
 */
function Row({ stop, isLast, isNext, hasFailedWork, onOpen }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const largeText = useLargeText();
  const { sequence, customerName, streetLine, services, status } = stop;
  const work = dotted(timeWindow(t, stop), services.join(', '));
  const photos = t('today.photoCounts', {
    before: photosIn(stop, 'before').length,
    after: photosIn(stop, 'after').length,
  });
  // Older notes are on the stop's own screen. Counted here, they would mark nearly every row.
  const notes = [...stop.notes, ...stop.pinnedNotes, ...(stop.lastVisit?.notes ?? [])];
  const noteCount = new Set(notes.map(({ id }) => id)).size;
  return (
    <Tap
      onPress={() => onOpen(stop.id)}
      style={[styles.row, isNext && { backgroundColor: tones.raised.ground }]}
    >
      <Station
        label={`${sequence}`}
        tone={isNext ? 'next' : status === 'scheduled' ? 'plain' : 'strong'}
        isLast={isLast}
      />
      <View style={styles.words}>
        {isNext && <Text kind="caption">{t('today.nextMark')}</Text>}
        <View style={styles.line}>
          <Text kind="strong" style={largeText ? styles.wholeLine : styles.besideChip}>
            {customerName}
          </Text>
          <StatusChip status={status} />
        </View>
        <View style={styles.line}>
          <Text kind="caption">{streetLine}</Text>
          <Text kind="caption" tone="quiet">
            {photos}
          </Text>
        </View>
        <View style={styles.line}>
          <Text kind="caption" tone="quiet">
            {work}
          </Text>
          {noteCount > 0 && (
            <Chip label={t('today.notes', { count: noteCount })} icon="note" tone="caution" />
          )}
        </View>
        {hasFailedWork && <Chip label={t('today.notSent')} icon="warning" tone="danger" />}
      </View>
    </Tap>
  );
}

export const StopRow = memo(Row);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingHorizontal: GUTTER },
  words: { flex: 1, gap: 2, paddingVertical: 10 },
  besideChip: { flex: 1 },
  wholeLine: { width: '100%' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
  },
});
