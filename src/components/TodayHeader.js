import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { summarize } from '../utils/rules/stops.js';
import { progressLine } from '../utils/words/stops.js';
import { longDate } from '../utils/words/times.js';
import { Choice } from './Choice.js';
import { ProgressBar } from './ProgressBar.js';
import { Text } from './Text.js';
import { GUTTER, useLargeText, useTheme } from './theme.js';

/**
 * The date, the crew and how far it has got, with the switch between the list and the map.
 * @param {object} props
 * @param {string} props.today
 * @param {string | null} props.crewName
 * @param {import('../utils/rules/snapshot.js').Stop[]} props.stops
 * @param {boolean} props.mapView
 * @param {(mapView: boolean) => unknown} props.onMapView
 */
export function TodayHeader({ today, crewName, stops, mapView, onMapView }) {
  const { t } = useTranslation();
  const { ground } = useTheme().tones.header;
  const stacked = useLargeText();
  return (
    <View style={[styles.header, { backgroundColor: ground }]}>
      <View style={styles.title}>
        <Text kind="heading" tone="header" role="heading">
          {longDate(t, today)}
        </Text>
        <Text kind="caption" tone="header">
          {crewName}
        </Text>
      </View>
      {stops.length > 0 && (
        <View style={[styles.parts, !stacked && styles.row]}>
          <View style={!stacked && styles.progress}>
            <Text kind="strong" tone="header">
              {progressLine(t, stops)}
            </Text>
            <ProgressBar
              label={t('today.progress')}
              tone="header"
              fraction={summarize(stops).completed / stops.length}
            />
          </View>
          <Choice
            label={t('today.view')}
            tone="header"
            options={[
              { value: 'list', label: t('today.list') },
              { value: 'map', label: t('today.map') },
            ]}
            value={mapView ? 'map' : 'list'}
            onChange={(view) => onMapView(view === 'map')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 4, paddingHorizontal: GUTTER, paddingVertical: 10 },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  parts: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  progress: { flex: 1 },
});
