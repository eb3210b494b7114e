// After RNBackgroundActions.m, BackgroundActionsModule.java and RNBackgroundActionsTask.java.
import fs from 'node:fs';
import { join } from 'node:path';
import { AppRegistry, DeviceEventEmitter, Platform } from 'react-native';
import { eventSource, system } from './system.js';

const ANDROID_MAIN = join(__dirname, '../../../android/app/src/main');
const android = Platform.OS === 'android';
let starting = null;

const defaults = {
  /** Whether the system would let the app run behind another. */
  held: false,
  /** The options of each start. */
  starts: [],
  /** Why the app would have ended, if it would have. */
  crash: null,
  refusesStart: false,
};

export const background = {
  /** The system's time is up. iOS says so; Android does not. */
  expire() {
    if (background.held && !android) DeviceEventEmitter.emit('expiration', {});
    background.held = false;
  },

  reset() {
    Object.assign(background, defaults, { starts: [] });
  },
};

function crashOf({ foregroundServiceType: types = [] }) {
  const manifest = fs.readFileSync(join(ANDROID_MAIN, 'AndroidManifest.xml'), 'utf8');
  const declared = manifest.match(/foregroundServiceType="(.*?)"/)?.[1].split('|') ?? [];
  const granted = (name) => manifest.includes(`"android.permission.${name}" />`);
  const permissionOf = (type) =>
    `FOREGROUND_SERVICE_${type.replace(/[A-Z]/g, '_$&').toUpperCase()}`;

  if (types.length === 0) return 'A foreground service needs a type.';
  if (!types.every((type) => declared.includes(type))) return 'The manifest lacks that type.';
  const missing = ['WAKE_LOCK', ...types.map(permissionOf)].find((name) => !granted(name));
  return missing ? `The manifest lacks ${missing}.` : null;
}

/** The call returns first. The service comes up later, and only then runs the task. */
function startService(options) {
  const { name, type } = options.taskIcon;
  if (!fs.existsSync(join(ANDROID_MAIN, 'res', type, `${name}.xml`))) {
    throw new Error('Task icon not found');
  }
  if (system.appState === 'background') throw new Error('startForegroundService() not allowed');
  stopService();
  starting = setTimeout(() => {
    starting = null;
    background.crash ??= crashOf(options);
    background.held = true;
    AppRegistry.startHeadlessTask(background.starts.length, options.taskName, options);
  }, 5);
}

function stopService() {
  if (starting) background.crash = 'The service was stopped before it called startForeground().';
  clearTimeout(starting);
  starting = null;
  background.held = false;
}

export const backgroundActionsModule = {
  ...eventSource,

  async start(options) {
    if (background.refusesStart) throw new Error('Time limit already exhausted');
    if (!options.taskTitle || !options.taskDesc) throw new Error('Task title cannot be null');
    if (android) startService(options);
    else background.held = true;
    background.starts.push(options);
  },

  stop: async () => stopService(),
};
