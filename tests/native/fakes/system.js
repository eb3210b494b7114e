import { randomBytes } from 'node:crypto';
import { DeviceEventEmitter } from 'react-native';

/** What React Native asks of a module that sends events. */
export const eventSource = { addListener() {}, removeListeners() {} };

export const system = {
  appState: 'active',
  openedUrls: [],
  settingsOpened: 0,
  haptics: [],
  /** Whether any app answers a link, Settings included. */
  opensLinks: true,

  /** @param {'active' | 'inactive' | 'background'} state */
  setAppState(state) {
    system.appState = state;
    DeviceEventEmitter.emit('appStateDidChange', { app_state: state });
  },

  reset() {
    Object.assign(system, { openedUrls: [], settingsOpened: 0, haptics: [], opensLinks: true });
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
  getInitialURL: async () => null,
  async openURL(url) {
    if (!system.opensLinks) throw new Error(`Could not open URL '${url}'`);
    system.openedUrls.push(url);
  },
  async openSettings() {
    if (!system.opensLinks) throw new Error('Unable to open app settings');
    system.settingsOpened += 1;
  },
};

export const hapticsModule = { trigger: (type) => system.haptics.push(type) };

export const randomModule = { getRandomBase64: (bytes) => randomBytes(bytes).toString('base64') };
