import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { timeWindow } from '../utils/rules/dates.js';
import { photosIn } from '../utils/rules/stops.js';
import { StatusChip } from './Chip.js';
import { Station } from './Station.js';
import { Text } from './Text.js';
import { GUTTER, PRESSED, useTheme } from './theme.js';

/**
 * @param {object} props
 * @param {import('../utils/rules/snapshot.js').Stop} props.stop
 * @param {boolean} props.isLast
 * @param {boolean} props.isNext
 * @param {(stopId: string) => void} props.onOpen
 */
function Row({ stop, isLast, isNext, onOpen }) {
  const { tones } = useTheme();
  const { sequence, customerName, streetLine, services, status } = stop;
  const work = [timeWindow(stop), services.join(', ')].filter(Boolean).join(' · ');
  const photos = `${photosIn(stop, 'before').length} before · ${photosIn(stop, 'after').length} after`;
  return (
    <Pressable
      role="button"
      onPress={() => onOpen(stop.id)}
      style={({ pressed }) => [
        styles.row,
        isNext && { backgroundColor: tones.raised.ground },
        pressed && PRESSED,
      ]}
    >
      <Station
        label={`${sequence}`}
        tone={isNext ? 'next' : status === 'scheduled' ? 'plain' : 'strong'}
        isLast={isLast}
      />
      <View style={styles.words}>
        {isNext && <Text kind="caption">NEXT STOP</Text>}
        <Text kind="heading">{customerName}</Text>
        <Text>{streetLine}</Text>
        <Text kind="caption" tone="quiet">
          {work}
        </Text>
        <View style={styles.state}>
          <StatusChip status={status} />
          <Text kind="caption" tone="quiet">
            {photos}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

export const StopRow = memo(Row);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER },
  words: { flex: 1, gap: 2, paddingVertical: 14 },
  state: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    marginTop: 4,
  },
});
