import { Linking } from 'react-native';

/** @type {import('./contracts.js').Device['openSettings']} */
export const openSettings = () =>
  Linking.openSettings().catch((cause) => {
    throw new Error("Open your phone's Settings and allow the camera for this app.", { cause });
  });

/** A phone applies its text size setting by itself. */
export const textScale = 1;
