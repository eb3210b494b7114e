// The native side of React Native Firebase, which only a build with its config file has.
import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { network } from './network.js';
import { eventSource, system } from './system.js';

const emit = (event, body) => DeviceEventEmitter.emit(`rnfb_${event}`, body);
let onHandled = () => {};
let lastTask = 1000;

export const firebase = {
  token: null,
  /** Google's side: `newToken()` and `unregister(token)`, as in tests/support/fcm.js. */
  service: null,
  /** Makes getToken reject, as on iOS before Apple has answered. */
  unavailable: false,

  /** Makes this a build with Firebase. */
  link(service) {
    firebase.service = service;
    Object.assign(NativeModules, modules);
  },

  rotateToken() {
    firebase.service.unregister(firebase.token);
    firebase.token = firebase.service.newToken();
    emit('messaging_token_refresh', { token: firebase.token });
  },

  /** Takes a message as FCM was given it. Resolves when the system would let the app sleep again. */
  receive({ data, android }) {
    const message = { messageId: 'made-up', data };
    if (system.appState === 'active') {
      emit('messaging_message_received', message);
      return Promise.resolve();
    }
    // Android refuses the service that ReactNativeFirebaseMessagingReceiver starts for any other.
    if (Platform.OS === 'android' && android?.priority !== 'HIGH') return Promise.resolve();
    return new Promise((resolve) => {
      onHandled = resolve;
      if (Platform.OS === 'ios') return emit('messaging_message_received_background', message);
      system.onTaskFinished(++lastTask, resolve);
      AppRegistry.startHeadlessTask(lastTask, 'ReactNativeFirebaseMessagingHeadlessTask', message);
    });
  },

  reset() {
    Object.assign(firebase, { token: null, unavailable: false });
  },
};

function reachGoogle() {
  if (firebase.unavailable || network.isDown()) throw new Error('SERVICE_NOT_AVAILABLE');
}

const modules = {
  NativeRNFBTurboApp: {
    ...eventSource,
    getConstants: () => ({
      FIREBASE_RAW_JSON: '{}',
      NATIVE_FIREBASE_APPS: [
        { appConfig: { name: '[DEFAULT]' }, options: { messagingSenderId: '1234' } },
      ],
    }),
    eventsNotifyReady() {},
    eventsAddListener() {},
    eventsRemoveListener() {},
  },

  NativeRNFBTurboUtils: { getConstants: () => ({}) },

  NativeRNFBTurboMessaging: {
    getConstants: () => ({ isAutoInitEnabled: true }),
    signalBackgroundMessageHandlerSet() {},
    completeNotificationProcessing: () => onHandled(),

    async getToken() {
      if (!firebase.token) reachGoogle();
      return (firebase.token ??= firebase.service.newToken());
    },

    async deleteToken() {
      reachGoogle();
      firebase.service.unregister(firebase.token);
      firebase.token = null;
    },
  },
};
