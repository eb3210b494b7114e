import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { summarize } from '../utils/rules/stops.js';
import { progressLine } from '../utils/words/stops.js';
import { Choice } from './Choice.js';
import { ProgressBar } from './ProgressBar.js';
import { Text } from './Text.js';
import { useLargeText } from './theme.js';

/**
 * How far the day has got, beside the switch between its list and its map.
 * @param {object} props
 * @param {import('../utils/rules/snapshot.js').Stop[]} props.stops
 * @param {boolean} props.mapView
 * @param {(mapView: boolean) => unknown} props.onMapView
 */
export function RouteProgress({ stops, mapView, onMapView }) {
  const { t } = useTranslation();
  const stacked = useLargeText();
  return (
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
  );
}

const styles = StyleSheet.create({
  parts: { gap: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  progress: { flex: 1 },
});
