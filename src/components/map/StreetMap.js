import { useEffect, useState } from 'react';
import { MAPBOX_HOST } from '../../utils/rules/drive.js';
import { tileStyle, useStreetLayers, useStyleName } from './streetLayers.js';

/** @typedef {typeof import('@rnmapbox/maps')} Library */

const ZOOM_SLACK = 0.2;

/**
 * Android crashes on making a map without a token, and turning telemetry off makes one.
 * @param {string} token
 */
async function loadLibrary(token) {
  /** @type {Library} */
  const library = require('@rnmapbox/maps');
  await library.setAccessToken(token);
  library.setTelemetryEnabled(false);
  return library;
}

/** @param {import('./streetLayers.js').StreetMapProps} props */
export function StreetMap({ mapbox, positions, pins, drive, size, onLoad, onFail }) {
  const [library, setLibrary] = useState(/** @type {Library | null} */ (null));
  const { wholeRoute, zoom, onZoom, pinPositions, layers } = useStreetLayers({
    positions,
    drive,
    size,
  });
  // A new camera centres the route again, for a map that no longer pans.
  const [returns, setReturns] = useState(0);
  const styleName = useStyleName();
  useEffect(() => void loadLibrary(mapbox.token).then(setLibrary, onFail), [mapbox.token, onFail]);
  if (!library) return null;

  const { Camera, LineLayer, MapView, MarkerView, ShapeSource } = library;
  const camera = { centerCoordinate: wholeRoute.center, zoomLevel: wholeRoute.zoom };
  // While the whole route shows, a finger scrolls the page, which a tall map would otherwise trap.
  const pansAbove = wholeRoute.zoom + ZOOM_SLACK;
  const pans = zoom > pansAbove;
  // A mapbox:// address always means Mapbox's own host.
  const streets =
    mapbox.url === MAPBOX_HOST
      ? { styleURL: `mapbox://styles/mapbox/${styleName}` }
      : { styleJSON: JSON.stringify(tileStyle(mapbox, styleName)) };
  return (
    <MapView
      {...streets}
      style={size}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      scrollEnabled={pans}
      requestDisallowInterceptTouchEvent={pans}
      onDidFinishLoadingMap={onLoad}
      // Once the map is up, a tile that fails leaves only a gap.
      onMapLoadingError={() => pins.length === 0 && onFail()}
      onMapIdle={({ properties }) => {
        if (pans && properties.zoom <= pansAbove) setReturns(returns + 1);
        onZoom(properties.zoom);
      }}
    >
      <Camera key={returns} defaultSettings={camera} {...camera} animationMode="moveTo" />
      {layers.map(({ id, shape, color, width }) => (
        <ShapeSource key={id} id={id} shape={shape}>
          <LineLayer
            id={id}
            style={{ lineColor: color, lineWidth: width, lineCap: 'round', lineJoin: 'round' }}
          />
        </ShapeSource>
      ))}
      {pins.map((pin, n) => (
        <MarkerView key={pin.key} coordinate={pinPositions[n]} allowOverlap>
          {pin}
        </MarkerView>
      ))}
    </MapView>
  );
}

/** The native map draws Mapbox's logo and credits itself. */
export const StreetCredits = () => null;
