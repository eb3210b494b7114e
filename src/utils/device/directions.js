import { directionsUrl, openInOtherApp } from './otherApps';

/**
 * A position that was only looked up may be a neighbour's, so the map app gets the address then.
 * @type {import('./contracts.js').Device['openDirections']}
 */
export async function openDirections({ lat, lng, addressLine, positionFound }) {
  const isGiven = lat !== null && lng !== null && !positionFound;
  await openInOtherApp(directionsUrl(isGiven ? `${lat},${lng}` : encodeURIComponent(addressLine)));
}
