import { lazy, Suspense } from 'react';
import { useRead } from '../api/queries.js';
import './map.css';

/**
 * @import { Position } from '../../server/forms/routes.js'
 * @import { Mapbox } from '../../src/utils/rules/drive.js'
 */

const DrawnMap = lazy(() =>
  import('./DrawnMap.js').catch(() => ({
    default: () => <p className="map-box empty quiet">The map didn’t load. Reload the page.</p>,
  })),
);

/** @returns {{ mapbox: Mapbox | null, shop: Position | null }} */
export const useMapSettings = () =>
  /** @type {any} */ (useRead('/map').data) ?? { mapbox: null, shop: null };

/**
 * @param {Position} position
 * @returns {[lng: number, lat: number]}
 */
export const lngLat = ({ lng, lat }) => [lng, lat];

/** @param {Omit<Parameters<typeof import('./DrawnMap.js').default>[0], 'mapbox'>} props */
export function OfficeMap({ pins, ...props }) {
  const room = { width: props.pinRoom, height: props.pinRoom };
  const { mapbox } = useMapSettings();
  return (
    <div className="map">
      <Suspense fallback={<div className="map-box" />}>
        <DrawnMap
          mapbox={mapbox}
          {...props}
          pins={pins.map((pin) => (
            <span key={pin.key} className="pin-room" style={room}>
              {pin}
            </span>
          ))}
        />
      </Suspense>
    </div>
  );
}
