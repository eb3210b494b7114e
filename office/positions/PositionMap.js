import { MapPin } from 'lucide-react';
import { useState } from 'react';
import { useRead } from '../api/queries.js';
import { lngLat, OfficeMap } from '../map/OfficeMap.js';

/**
 * @import { Position } from '../../server/forms/routes.js'
 * @import { CustomerRow } from '../../server/forms/schedule.js'
 */

const NEIGHBOURS_SHOWN = 8;

/**
 * A position among the customers nearest to it, which shows a slip even without streets. Only the
 * streets can be clicked, since a crew's Navigate will drive to the very spot.
 * @param {{ value: Position | null, onPick: (position: Position) => void }} props
 */
export function PositionMap({ value, onPick }) {
  /** @type {import('@tanstack/react-query').UseQueryResult<{ customers: CustomerRow[] }>} */
  const { data } = useRead('/customers');
  // A click must not move the map under the pointer.
  const [picked, setPicked] = useState(
    /** @type {{ spot: Position, centre: Position | null } | null} */ (null),
  );
  const isPicked = picked && picked.spot.lat === value?.lat && picked.spot.lng === value.lng;
  const centre = isPicked ? picked.centre : value;

  const placed = /** @type {(CustomerRow & Position)[]} */ (
    data?.customers.filter(
      ({ lat, lng }) => lat !== null && (lat !== centre?.lat || lng !== centre.lng),
    ) ?? []
  );
  /** @param {Position} one */
  const gap = (one) => (centre ? Math.hypot(one.lat - centre.lat, one.lng - centre.lng) : 0);
  const neighbours = centre
    ? placed.sort((a, b) => gap(a) - gap(b)).slice(0, NEIGHBOURS_SHOWN)
    : [];
  const frame = centre ? [centre, ...neighbours] : placed;
  if (frame.length === 0) return null;

  /** @param {[number, number]} point */
  function pick(point) {
    const [lng, lat] = point.map((degrees) => Number(degrees.toFixed(6)));
    setPicked({ spot: { lat, lng }, centre });
    onPick({ lat, lng });
  }

  const chosen = (
    <span key="chosen" className="pin chosen" role="img" aria-label="This position">
      <MapPin />
    </span>
  );
  return (
    <>
      <OfficeMap
        label="Map of the position"
        positions={[...neighbours, ...(value ? [value] : [])].map(lngLat)}
        pins={[
          ...neighbours.map(({ id, customerName }) => (
            <span key={id} className="dot" title={customerName} />
          )),
          ...(value ? [chosen] : []),
        ]}
        frame={frame.map(lngLat)}
        lines={{ now: [], before: [] }}
        pinRoom={0}
        onPick={pick}
      />
      {neighbours.length > 0 && (
        <p className="quiet">
          The dots are your other customers, such as {neighbours[0].customerName} (
          {neighbours[0].addressLine}).
        </p>
      )}
    </>
  );
}
