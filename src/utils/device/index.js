import { version } from '../../../package.json';
import { openDirections } from './directions.js';
import { isInFront, watchForeground } from './foreground.js';
import { signalSuccess } from './haptics.js';
import { newId } from './ids';
import { watchNetwork } from './network.js';
import { photoFilesOf } from './photoFiles';
import { secrets } from './secrets';
import { serverUrl } from './serverUrl';
import { openSettings, textScale } from './settings';
import { storage } from './storage';

/** @type {import('./contracts.js').Device} */
export const device = {
  serverUrl,
  appVersion: version,
  storage,
  secrets,
  photoFilesOf,
  newId,
  watchNetwork,
  isInFront,
  watchForeground,
  signalSuccess,
  openDirections,
  openSettings,
  textScale,
};
