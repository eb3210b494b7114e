import { database } from './fakes/asyncStorage.js';
import { background } from './fakes/backgroundActions.js';
import { camera } from './fakes/camera.js';
import { disk } from './fakes/disk.js';
import { firebase } from './fakes/firebase.js';
import { resizer } from './fakes/imageResizer.js';
import { keychain } from './fakes/keychain.js';
import { network } from './fakes/network.js';
import { signInSheet } from './fakes/signInSheet.js';
import { system } from './fakes/system.js';

const parts = {
  background,
  camera,
  database,
  disk,
  firebase,
  keychain,
  network,
  resizer,
  signInSheet,
  system,
};

/** The controls of the phone that a test runs on. Every test starts with a new one. */
export const phone = {
  ...parts,
  reset: () => Object.values(parts).forEach((part) => part.reset()),
};
