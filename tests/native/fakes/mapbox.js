/** The native half of @rnmapbox/maps, as far as RNMBXModule.kt and RNMBXModule.swift take it. */
import { NativeModules, Platform } from 'react-native';

const EVENT_TYPES = {
  MapIdle: 'mapidle',
  DidFinishLoadingMap: 'didfinishloadingmap',
  MapLoadingError: 'maploadingerror',
};

// The library demands these as it loads. The route's map calls only on the map view's.
const OTHER_MODULES = [
  'Camera',
  'ChangeLineOffsetsShapeAnimator',
  'Image',
  'Location',
  'MovePointShapeAnimator',
  'Offline',
  'PointAnnotation',
  'ShapeSource',
  'Snapshot',
  'TileStore',
  'Viewport',
];

// iOS exports no None, and its camera flies when it is given no mode.
export const CAMERA_MODES = Platform.select({
  ios: { Flight: 1, Ease: 2, Linear: 3, Move: 5 },
  android: { Flight: 1, Ease: 2, Linear: 3, Move: 4, None: 5 },
});

const emitter = () => ({ addListener() {}, removeListeners() {} });

export const mapbox = { token: null, telemetry: true, libraryLoaded: false };

export function linkMapbox() {
  Object.assign(mapbox, { token: null, telemetry: true });
  for (const name of OTHER_MODULES) NativeModules[`RNMBX${name}Module`] = emitter();
  NativeModules.RNMBXLogging = emitter();
  NativeModules.RNMBXMapViewModule = { async setHandledMapChangedEvents() {} };
  NativeModules.RNMBXModule = {
    get EventTypes() {
      mapbox.libraryLoaded = true;
      return EVENT_TYPES;
    },
    StyleURL: { Street: 'mapbox://styles/mapbox/streets-v11' },
    StyleSource: { DefaultSourceID: 'composite' },
    CameraModes: CAMERA_MODES,
    OfflineCallbackName: {},
    LocationCallbackName: {},
    // Android sets it later, on its UI thread.
    setAccessToken: (token) =>
      new Promise((resolve) => setTimeout(() => resolve((mapbox.token = token)), 20)),
    setTelemetryEnabled(enabled) {
      if (!mapbox.token) throw new Error('Android crashes: a map was made without a token.');
      mapbox.telemetry = enabled;
    },
  };
}

export const mapEvent = (name, payload = {}) => ({
  nativeEvent: { type: EVENT_TYPES[name], payload: JSON.stringify(payload) },
});
