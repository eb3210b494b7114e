/** What a street map draws, in the terms that the phone's library and the browser's share. */
import { useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { pointAt, positionAt, spread, viewOf } from '../../utils/rules/geography.js';
import { useTheme } from '../theme.js';

/**
 * @import { Drive, Mapbox } from '../../utils/rules/drive.js'
 * @import { Position, Size } from '../../utils/rules/geography.js'
 *
 * @typedef {object} StreetMapProps
 * @property {Mapbox} mapbox
 * @property {Position[]} positions
 * @property {import('react').ReactElement[]} pins One for each position; none until it has loaded.
 * @property {Drive | null} drive
 * @property {Size} size
 * @property {() => void} onLoad
 * @property {() => void} onFail
 */

/**
 * @param {Position[][]} coordinates
 * @returns {GeoJSON.MultiLineString}
 */
const lines = (coordinates) => ({ type: 'MultiLineString', coordinates });

/**
 * Mapbox's streets as plain pictures, which any map library can show.
 * @param {Mapbox} mapbox
 * @param {string} styleName
 * @returns {import('maplibre-gl').StyleSpecification}
 */
export const tileStyle = ({ url, token }, styleName) => ({
  version: 8,
  sources: {
    streets: {
      type: 'raster',
      tileSize: 512,
      tiles: [
        `${url}/styles/v1/mapbox/${styleName}/tiles/512/{z}/{x}/{y}@2x?access_token=${token}`,
      ],
    },
  },
  layers: [{ id: 'streets', type: 'raster', source: 'streets' }],
});

export const useStyleName = () => (useColorScheme() === 'dark' ? 'dark-v11' : 'streets-v12');

/**
 * A pin that had to give way to another is tied to its true place by a thin line.
 * @param {Pick<StreetMapProps, 'positions' | 'drive' | 'size'>} props
 */
export function useStreetLayers({ positions, drive, size }) {
  const { text: color } = useTheme().tones.plain;
  const wholeRoute = useMemo(() => viewOf(positions, size), [positions, size]);
  const [zoom, onZoom] = useState(wholeRoute.zoom);

  return useMemo(() => {
    const view = { ...wholeRoute, zoom };
    const growth = Math.max(1, 2 ** (zoom - wholeRoute.zoom));
    const pinPositions = spread(
      positions.map((position) => pointAt(position, view)),
      { width: size.width * growth, height: size.height * growth },
    ).map((point) => positionAt(point, view));
    const ties = positions.map((position, n) => [position, pinPositions[n]]);
    const layers = [
      { id: 'drive', shape: lines(drive ? [drive.line] : []), color, width: 5 },
      { id: 'ties', shape: lines(ties), color, width: 2 },
    ];
    return { wholeRoute, zoom, onZoom, pinPositions, layers };
  }, [positions, drive, size, wholeRoute, zoom, color]);
}
