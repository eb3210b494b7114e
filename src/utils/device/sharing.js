import { Share } from 'react-native';

/**
 * Opens the system's share sheet. Closing it without sharing is no error.
 * @param {string} title
 * @param {string} text
 */
export async function shareText(title, text) {
  await Share.share({ title, message: text }, { subject: title });
}
