/** Links that another app answers. */
import { Linking, Platform } from 'react-native';

/**
 * Rejects where no app answers.
 * @param {string} url
 * @returns {Promise<void>}
 */
export const openInOtherApp = (url) => Linking.openURL(url);

/** @param {string} place Coordinates or an address, encoded for a URL. */
export const directionsUrl = (place) =>
  Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${place}&dirflg=d`
    : // Every Android map app answers geo:, so the crew keeps the one it likes.
      `geo:0,0?q=${place}`;
