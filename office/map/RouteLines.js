import { Warehouse } from 'lucide-react';
import { lngLat, OfficeMap, useMapSettings } from './OfficeMap.js';

/**
 * A route from the shop and back, in straight lines.
 * @template {import('../../server/forms/routes.js').Position} Stop
 * @param {object} props
 * @param {string} props.label
 * @param {Stop[]} props.stops In order.
 * @param {Stop[]} [props.before] The same stops, in the order that this one replaces.
 * @param {(stop: Stop) => import('react').ReactElement} props.pinOf
 * @param {number} props.pinRoom
 */
export function RouteLines({ label, stops, before, pinOf, pinRoom }) {
  const { shop } = useMapSettings();
  const home = shop ? [stops.length] : [];
  /** @param {Stop[]} order */
  const line = (order) => [...home, ...order.map((stop) => stops.indexOf(stop)), ...home];
  const shopPin = (
    <span key="shop" className="pin shop" role="img" aria-label="The shop" title="The shop">
      <Warehouse />
    </span>
  );
  return (
    <OfficeMap
      label={label}
      positions={[...stops, ...(shop ? [shop] : [])].map(lngLat)}
      pins={[...stops.map(pinOf), ...(shop ? [shopPin] : [])]}
      pinRoom={pinRoom}
      lines={{ now: line(stops), before: before ? line(before) : [] }}
    />
  );
}
