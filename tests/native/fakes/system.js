import { randomBytes } from 'node:crypto';
import { DeviceEventEmitter, Platform } from 'react-native';

/** What React Native asks of a module that sends events. */
export const eventSource = { addListener() {}, removeListeners() {} };

const taskListeners = new Map();

export const system = {
  appState: 'active',
  openedUrls: [],
  settingsOpened: 0,
  haptics: [],
  /** Whether any app answers a link, Settings included. */
  opensLinks: true,
  /** The phone's language, as a BCP 47 tag. */
  locale: 'en-US',
  /** The link that launched the app. */
  initialUrl: null,
  /** The texts that were handed to the share sheet. */
  shared: [],

  /** Another app opens one of this app's links. */
  deliverUrl: (url) => DeviceEventEmitter.emit('url', { url }),

  onTaskFinished: (taskId, listener) => taskListeners.set(taskId, listener),

  /** @param {'active' | 'inactive' | 'background'} state */
  setAppState(state) {
    system.appState = state;
    DeviceEventEmitter.emit('appStateDidChange', { app_state: state });
  },

  reset() {
    Object.assign(system, { openedUrls: [], settingsOpened: 0, haptics: [], opensLinks: true });
    Object.assign(system, { locale: 'en-US', initialUrl: null, shared: [] });
    if (system.appState !== 'active') system.setAppState('active');
  },
};

export const appStateModule = {
  ...eventSource,
  getConstants: () => ({ initialAppState: system.appState }),
  getCurrentAppState: (callback) => callback({ app_state: system.appState }),
};

export const linkingModule = {
  ...eventSource,
  getInitialURL: async () => system.initialUrl,
  async openURL(url) {
    if (!system.opensLinks) throw new Error(`Could not open URL '${url}'`);
    system.openedUrls.push(url);
  },
  async openSettings() {
    if (!system.opensLinks) throw new Error('Unable to open app settings');
    system.settingsOpened += 1;
  },
};

export const headlessTaskModule = { notifyTaskFinished: (taskId) => taskListeners.get(taskId)?.() };

export const hapticsModule = { trigger: (type) => system.haptics.push(type) };

export const randomModule = { getRandomBase64: (bytes) => randomBytes(bytes).toString('base64') };

// React Native reads both modules' constants once, so getters let a test change the language.
export const i18nModule = {
  getConstants: () => ({
    isRTL: false,
    doLeftAndRightSwapInRTL: true,
    get localeIdentifier() {
      return Platform.OS === 'android' ? system.locale.replace('-', '_') : undefined;
    },
  }),
};

export const settingsModule = {
  getConstants: () => ({
    settings: {
      get AppleLanguages() {
        return [system.locale];
      },
      get AppleLocale() {
        return system.locale.replace('-', '_');
      },
    },
  }),
};

/** Android's ShareModule and iOS's ActionSheetManager. */
export const shareModule = {
  async share({ message }) {
    system.shared.push(message);
    return { action: 'sharedAction' };
  },
  showShareActionSheetWithOptions({ message }, _onFailure, onDone) {
    system.shared.push(message);
    onDone(true, 'com.apple.UIKit.activity.Mail');
  },
};
