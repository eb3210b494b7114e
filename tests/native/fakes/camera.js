// The Nitro objects under react-native-vision-camera, after its Swift and Kotlin.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';
import { cameraJpeg } from '../../contract/pictures.js';
import { disk } from './disk.js';

const android = Platform.OS === 'android';

const defaults = {
  present: true,
  /** 'not-determined', 'authorized', 'denied' or 'restricted'. Set it as Settings would. */
  permission: 'not-determined',
  /** How the user answers the system's question. */
  userAllows: true,
  permissionRequests: 0,
  /** An Error here makes the camera fail to start. */
  startError: null,
  running: false,
  /** The settings of each capture. */
  captures: [],
};

export const camera = { reset: () => Object.assign(camera, defaults, { captures: [] }) };

const listening = (listeners) => (listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};
const neverFires = () => listening(new Set());

function createSession() {
  const onStarted = new Set();
  return {
    configure: async (connections) => connections.map(() => ({ dispose() {} })),
    async start() {
      if (camera.permission !== 'authorized') throw new Error('Camera permission is missing.');
      if (camera.startError) throw camera.startError;
      camera.running = true;
      onStarted.forEach((listener) => listener());
    },
    async stop() {
      camera.running = false;
    },
    dispose() {},
    addOnStartedListener: listening(onStarted),
    addOnErrorListener: neverFires(),
  };
}

const createPhotoOutput = ({ containerFormat, targetResolution }) => ({
  /** Gives a bare path, in a folder that the system may empty. */
  async capturePhotoToFile(settings) {
    if (!camera.running) throw new Error('Photo Output is not yet attached to the CameraSession!');
    if (!disk.takeSpace()) throw new Error('No space left on device');
    camera.captures.push(settings);
    const extension = containerFormat === 'native' && !android ? 'heic' : 'jpg';
    const filePath = join(disk.cache, `${randomUUID()}.${extension}`);
    // The sensor lies on its side, so a phone held upright tags its photos as turned.
    const { width: height, height: width } = targetResolution;
    fs.writeFileSync(filePath, await cameraJpeg({ width, height, turned: true }));
    return { filePath };
  },
});

const cameraFactory = {
  get cameraPermissionStatus() {
    return camera.permission;
  },
  async requestCameraPermission() {
    camera.permissionRequests += 1;
    // Android lets an app ask again after one refusal, and calls that undecided.
    const refused = android ? 'not-determined' : 'denied';
    if (camera.permission === 'not-determined') {
      camera.permission = camera.userAllows ? 'authorized' : refused;
    }
    return camera.permission === 'authorized';
  },
  createDeviceFactory: async () => ({
    cameraDevices: [],
    getDefaultCamera: (position) => (camera.present ? { id: position, position } : undefined),
    addOnCameraDevicesChangedListener: neverFires(),
  }),
  createCameraSession: async () => createSession(),
  createPhotoOutput,
  createPreviewOutput: () => ({}),
  createOrientationManager: () => ({
    currentOrientation: 'up',
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
};

export const nitroModules = {
  NitroModules: { createHybridObject: (name) => (name === 'CameraFactory' ? cameraFactory : {}) },
  getHostComponent: (name) => name,
  callback: (f) => ({ f }),
};
