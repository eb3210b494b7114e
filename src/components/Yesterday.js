import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button.js';
import { StopRow } from './StopRow.js';
import { Text } from './Text.js';
import { GUTTER, useTheme } from './theme.js';

// A day that was rained out must not bury today's route.
const MOST_ROWS = 2;

/**
 * Yesterday's unfinished stops, above today's.
 * @param {object} props
 * @param {import('../utils/rules/snapshot.js').Stop[]} props.stops
 * @param {string[]} props.failedStopIds
 * @param {(stopId: string) => void} props.onOpen
 * @param {() => void} props.onOpenDay
 */
export function Yesterday({ stops, failedStopIds, onOpen, onOpenDay }) {
  const { t } = useTranslation();
  const { text, ground } = useTheme().tones.caution;
  const shown = stops.slice(0, MOST_ROWS);
  return (
    <View style={[styles.section, { borderColor: text }]}>
      <Text
        kind="label"
        tone="caution"
        role="heading"
        style={[styles.part, { backgroundColor: ground }]}
      >
        {t('today.unfinished', { count: stops.length })}
      </Text>
      {shown.map((stop, n) => (
        <StopRow
          key={stop.id}
          stop={stop}
          isLast={n + 1 === shown.length}
          isNext={false}
          hasFailedWork={failedStopIds.includes(stop.id)}
          onOpen={onOpen}
        />
      ))}
      {stops.length > shown.length && (
        <View style={styles.part}>
          <Button compact label={t('today.allOfYesterday')} onPress={onOpenDay} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { borderBottomWidth: 2 },
  part: { paddingHorizontal: GUTTER, paddingVertical: 8 },
});
