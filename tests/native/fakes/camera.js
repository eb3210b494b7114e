// The Nitro objects under react-native-vision-camera, after its Swift and Kotlin.
import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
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
  interrupted: false,
  /** Set by a capture that would have ended the app. */
  crashed: false,
  /** A promise here holds each capture until it settles. */
  shutterLag: null,
  /** The settings of each capture. */
  captures: [],
};

const events = new EventEmitter();

export const camera = {
  /** A call comes in, or another app takes the camera. */
  interrupt() {
    camera.interrupted = true;
    events.emit('interruptionStarted', 'unknown');
  },

  endInterruption() {
    camera.interrupted = false;
    events.emit('interruptionEnded');
  },

  reset: () => Object.assign(camera, defaults, { captures: [] }),
};

const listening = (event) => (listener) => {
  events.on(event, listener);
  return { remove: () => events.off(event, listener) };
};

function createSession() {
  return {
    configure: async (connections) => connections.map(() => ({ dispose() {} })),
    async start() {
      if (camera.permission !== 'authorized') throw new Error('Camera permission is missing.');
      if (camera.startError) throw camera.startError;
      camera.running = true;
      events.emit('started');
    },
    async stop() {
      if (!camera.running) return;
      camera.running = false;
      events.emit('stopped');
    },
    dispose() {},
    addOnStartedListener: listening('started'),
    addOnStoppedListener: listening('stopped'),
    addOnInterruptionStartedListener: listening('interruptionStarted'),
    addOnInterruptionEndedListener: listening('interruptionEnded'),
    addOnErrorListener: listening('error'),
  };
}

const createPhotoOutput = ({ containerFormat, targetResolution }) => ({
  /** Gives a bare path, in a folder that the system may empty. */
  async capturePhotoToFile(settings) {
    if (!camera.running || camera.interrupted) {
      // AVFoundation raises an Objective-C exception, which no promise carries.
      camera.crashed = !android;
      throw new Error('No active and enabled video connection');
    }
    await camera.shutterLag;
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
    addOnCameraDevicesChangedListener: listening('devicesChanged'),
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
