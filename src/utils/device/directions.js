import { Linking, Platform } from 'react-native';

/** @param {string} place */
const directionsUrl = (place) =>
  Platform.select({
    ios: `https://maps.apple.com/?daddr=${place}&dirflg=d`,
    // Every Android map app answers geo:, so the crew keeps the one it likes.
    android: `geo:0,0?q=${place}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${place}`,
  });

/**
 * A position that was only looked up may be a neighbour's, so the map app gets the address then.
 * @type {import('./contracts.js').Device['openDirections']}
 */
export async function openDirections({ lat, lng, addressLine, positionFound }) {
  const isGiven = lat !== null && lng !== null && !positionFound;
  await Linking.openURL(directionsUrl(isGiven ? `${lat},${lng}` : encodeURIComponent(addressLine)));
}
