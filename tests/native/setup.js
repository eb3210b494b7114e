// Fakes stand in for native code only. Each library's own JavaScript runs as it does on a phone.
import { NativeModules, Platform } from 'react-native';
import { asyncStorageModule } from './fakes/asyncStorage.js';
import { backgroundActionsModule } from './fakes/backgroundActions.js';
import { blobUtilModule } from './fakes/blobUtil.js';
import { imageResizerModule } from './fakes/imageResizer.js';
import { keychainModule } from './fakes/keychain.js';
import { netInfoModule } from './fakes/network.js';
import { fileReaderModule, networkingModule } from './fakes/networking.js';
import { inAppBrowserModule } from './fakes/signInSheet.js';
import {
  appStateModule,
  hapticsModule,
  headlessTaskModule,
  i18nModule,
  linkingModule,
  randomModule,
  settingsModule,
  shareModule,
} from './fakes/system.js';
import { phone } from './phone.js';

jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');
jest.mock('react-native-nitro-modules', () => require('./fakes/camera.js').nitroModules);

// These three measure a screen that is not there.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const tallScreen = () => ({ x: 0, y: 0, width: 390, height: 3000 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: tallScreen,
    measureFirstChildLayout: tallScreen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
  };
});

Object.assign(NativeModules, {
  ActionSheetManager: shareModule,
  AppState: appStateModule,
  FileReaderModule: fileReaderModule,
  HeadlessJsTaskSupport: headlessTaskModule,
  I18nManager: i18nModule,
  ImageResizer: imageResizerModule,
  IntentAndroid: linkingModule,
  LinkingManager: linkingModule,
  Networking: networkingModule,
  ReactNativeBlobUtil: blobUtilModule,
  RNAsyncStorage: asyncStorageModule,
  RNBackgroundActions: backgroundActionsModule,
  RNCNetInfo: netInfoModule,
  RNGetRandomValues: randomModule,
  RNHapticFeedback: hapticsModule,
  RNInAppBrowser: Platform.OS === 'ios' ? inAppBrowserModule : undefined,
  RNKeychainManager: keychainModule,
  SettingsManager: settingsModule,
  ShareModule: shareModule,
});

// The preset gives iOS no version, and libraries choose their native calls by it.
if (Platform.OS === 'ios') jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.0');

// React Native's globals, in place of Node's.
delete global.crypto;
global.XMLHttpRequest = require('react-native/Libraries/Network/XMLHttpRequest').default;
global.FileReader = require('react-native/Libraries/Blob/FileReader').default;
// Without it, react-native-get-random-values takes Jest for a remote debugger.
global.nativeCallSyncHook = () => {};

// blob-util reads its folders as it loads, which is before the first test.
phone.disk.reset();
beforeEach(() => phone.reset());
afterEach(() => {
  expect(phone.camera.crashed).toBe(false);
  expect(phone.background.crash).toBeNull();
});
afterAll(() => {
  phone.network.switchOff();
  phone.disk.erase();
});
