import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  hasPosition,
  heightForPins,
  positionsOf,
  waypointsOf,
} from '../../utils/rules/geography.js';
import { Message } from '../Message.js';
import { StopRow } from '../StopRow.js';
import { Text } from '../Text.js';
import { GUTTER } from '../theme.js';
import { Estimate } from './Estimate.js';
import { MapLayers } from './MapLayers.js';
import { Pin } from './Pin.js';
import { StreetCredits } from './StreetMap';
import { useStreets } from './useStreets.js';

const SHARE_OF_WINDOW = 0.46;
const MIN_HEIGHT = 260;

/**
 * @typedef {object} Props
 * @property {import('../../utils/state/useRouteMap.js').RouteMapState} map
 * @property {import('../../utils/rules/snapshot.js').Stop[]} stops
 * @property {string} [nextStopId]
 * @property {(stopId: string) => void} onOpen
 */

/**
 * A day's route as a map, with the stops that have no position listed under it.
 * @param {Props & { header: import('react').ReactElement }} props
 */
export function RouteMap({ header, ...props }) {
  const { t } = useTranslation();
  const { stops, nextStopId, onOpen } = props;
  const unplaced = stops.filter((stop) => !hasPosition(stop));
  return (
    <ScrollView tabIndex={0}>
      {header}
      {unplaced.length < stops.length ? (
        <PlacedStops {...props} />
      ) : (
        <Message icon="route" title={t('map.noPositions')} detail={t('map.noPositionsDetail')} />
      )}
      {unplaced.length > 0 && (
        <Text kind="caption" tone="quiet" role="heading" style={styles.heading}>
          {t('map.notOnMap')}
        </Text>
      )}
      {unplaced.map((stop, n) => (
        <StopRow
          key={stop.id}
          stop={stop}
          isLast={n + 1 === unplaced.length}
          isNext={stop.id === nextStopId}
          onOpen={onOpen}
        />
      ))}
    </ScrollView>
  );
}

/** @param {Props} props */
function PlacedStops({ map, stops, nextStopId, onOpen }) {
  const { t } = useTranslation();
  // Work on a stop makes new stops, which must not move a map that the crew has zoomed.
  const places = JSON.stringify(positionsOf(stops));
  const positions = useMemo(() => JSON.parse(places), [places]);
  const { size, onLayout } = useMapSize(positions.length);
  const pins = stops
    .filter(hasPosition)
    .map((stop) => (
      <Pin key={stop.id} stop={stop} isNext={stop.id === nextStopId} onOpen={onOpen} />
    ));

  const mapbox = map.drive || waypointsOf(stops).length === 1 ? map.mapbox : null;
  const streets = useStreets(mapbox, map.attempt);
  return (
    <>
      <Estimate map={map} stops={stops} streetsFailed={streets.progress === 'failed'} />
      <View
        role="group"
        aria-label={t('map.label')}
        onLayout={onLayout}
        style={[styles.map, { height: size.height }]}
      >
        <MapLayers {...{ streets, mapbox, positions, pins, size }} drive={map.drive} />
      </View>
      {streets.progress === 'loaded' && <StreetCredits />}
    </>
  );
}

/** @param {number} pinCount */
function useMapSize(pinCount) {
  const window = useWindowDimensions();
  const [width, setWidth] = useState(window.width);
  const height = Math.max(
    MIN_HEIGHT,
    Math.round(window.height * SHARE_OF_WINDOW),
    heightForPins(pinCount, width),
  );
  return {
    size: useMemo(() => ({ width, height }), [width, height]),
    // A screen that another one covers measures 0.
    /** @param {import('react-native').LayoutChangeEvent} event */
    onLayout: ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width),
  };
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  heading: { paddingHorizontal: GUTTER, paddingTop: GUTTER, paddingBottom: 6 },
});
