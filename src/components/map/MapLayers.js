import { Sketch } from './Sketch.js';
import { StreetMap } from './StreetMap';

/**
 * The sketch shows at once, and stays in front until the streets behind it have loaded.
 * @param {import('./streetLayers.js').Drawing &
 *   Pick<import('./streetLayers.js').Streets, 'drive' | 'onPick'> & {
 *     mapbox: import('../../utils/rules/drive.js').Mapbox | null,
 *     streets: ReturnType<typeof import('./useStreets.js').useStreets>,
 *   }} props
 */
export function MapLayers({ streets, mapbox, drive, onPick, ...drawing }) {
  const { progress, key, onLoad, onFail } = streets;
  const showsStreets = progress === 'loaded';
  return (
    <>
      {mapbox && progress !== 'failed' && (
        <StreetMap
          key={key}
          {...drawing}
          {...{ mapbox, drive, onLoad, onFail, onPick }}
          pins={showsStreets ? drawing.pins : []}
        />
      )}
      {!showsStreets && <Sketch {...drawing} />}
    </>
  );
}
