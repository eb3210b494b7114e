import { Linking, Platform } from 'react-native';

/** @param {string} place */
const directionsUrl = (place) =>
  Platform.select({
    ios: `https://maps.apple.com/?daddr=${place}&dirflg=d`,
    // Every Android map app answers geo:, so the crew keeps the one it likes.
    android: `geo:0,0?q=${place}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${place}`,
  });

/** @type {import('./contracts.js').Device['openDirections']} */
export async function openDirections({ lat, lng, addressLine }) {
  const place = lat === null || lng === null ? encodeURIComponent(addressLine) : `${lat},${lng}`;
  await Linking.openURL(directionsUrl(place));
}
