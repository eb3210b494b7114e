/** What a street map draws, in the terms that the phone's library and the browser's share. */
import { useMemo, useState } from 'react';
import { useColorScheme } from 'react-native';
import { pointAt, positionAt, spread, viewOf } from '../../utils/rules/geography.js';
import { useTheme } from '../theme.js';

/**
 * @import { Drive, Mapbox } from '../../utils/rules/drive.js'
 * @import { Position, Size } from '../../utils/rules/geography.js'
 *
 * @typedef {object} Drawing
 * @property {Position[]} positions
 * @property {import('react').ReactElement[]} pins One for each position.
 * @property {Size} size
 * @property {number} [pinRoom]
 * @property {Position[]} [frame] What the map shows at first, if not all of the positions.
 * @property {{ now: number[], before: number[] }} [lines] Straight lines through the positions of
 *   these indexes: the route, and thinly the one that it replaces.
 *
 * @typedef {object} Streets
 * @property {Mapbox} mapbox
 * @property {Drive | null} drive
 * @property {() => void} onLoad
 * @property {() => void} onFail
 * @property {(position: Position) => void} [onPick] A click on the streets, in a browser.
 *
 * @typedef {Drawing & Streets} StreetMapProps It has no pins until it has loaded.
 */

/**
 * @param {Position[][]} coordinates
 * @returns {GeoJSON.MultiLineString}
 */
const shapeOf = (coordinates) => ({ type: 'MultiLineString', coordinates });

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
 * @param {Omit<Drawing, 'pins'> & Pick<Streets, 'drive'>} props
 */
export function useStreetLayers({ positions, drive, size, pinRoom, lines, frame = positions }) {
  const { text: color } = useTheme().tones.plain;
  const wholeRoute = useMemo(() => viewOf(frame, size, pinRoom), [frame, size, pinRoom]);
  const [zoom, onZoom] = useState(wholeRoute.zoom);

  return useMemo(() => {
    const view = { ...wholeRoute, zoom };
    const growth = Math.max(1, 2 ** (zoom - wholeRoute.zoom));
    const pinPositions = spread(
      positions.map((position) => pointAt(position, view)),
      { width: size.width * growth, height: size.height * growth },
      pinRoom,
    ).map((point) => positionAt(point, view));
    const ties = positions.map((position, n) => [position, pinPositions[n]]);
    /** @param {number[]} [indexes] */
    const through = (indexes) => (indexes?.length ? [indexes.map((n) => positions[n])] : []);
    const layers = [
      ...(lines ? [{ id: 'before', shape: shapeOf(through(lines.before)), color, width: 1 }] : []),
      { id: 'drive', shape: shapeOf(drive ? [drive.line] : through(lines?.now)), color, width: 5 },
      { id: 'ties', shape: shapeOf(ties), color, width: 2 },
    ];
    return { wholeRoute, zoom, onZoom, pinPositions, layers };
  }, [positions, drive, size, pinRoom, lines, wholeRoute, zoom, color]);
}
