import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { driveFigures } from '../../utils/rules/drive.js';
import { hasPosition, waypointsOf } from '../../utils/rules/geography.js';
import { Button } from '../Button.js';
import { Text } from '../Text.js';
import { GUTTER } from '../theme.js';

/**
 * The drive's time and distance, or why there are none.
 * @param {object} props
 * @param {import('../../utils/state/useRouteMap.js').RouteMapState} props.map
 * @param {import('../../utils/rules/snapshot.js').Stop[]} props.stops
 * @param {boolean} props.streetsFailed
 */
export function Estimate({ map: { phase, drive, locale, retry }, stops, streetsFailed }) {
  const { t } = useTranslation();
  const leftOut = stops.filter((stop) => !hasPosition(stop)).length;

  function lines() {
    const streets = streetsFailed && t('map.noStreets');
    const leavesOut = leftOut > 0 && t('map.leavesOut', { count: leftOut });
    if (drive) {
      const figures = driveFigures(drive, locale);
      const headline =
        figures.hours > 0 ? t('map.driveHours', figures) : t('map.driveMinutes', figures);
      return [headline, t('map.driveMeaning'), leavesOut, streets];
    }
    if (waypointsOf(stops).length === 1) return [t('map.onePlace'), leavesOut, streets];
    if (phase === 'asking') return [t('map.estimating'), t('map.straightLines')];
    return [t('map.unavailable'), phase === 'answered' && t('map.noRoad'), t('map.straightLines')];
  }

  const [headline, ...details] = lines().filter(Boolean);
  return (
    <View style={styles.estimate}>
      <View role="status" aria-live="polite" style={styles.words}>
        <Text kind="heading">{headline}</Text>
        {details.length > 0 && (
          <Text kind="caption" tone="quiet">
            {details.join(' ')}
          </Text>
        )}
      </View>
      {(phase === 'failed' || streetsFailed) && (
        <Button label={t('action.tryAgain')} onPress={retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  estimate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 10,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
