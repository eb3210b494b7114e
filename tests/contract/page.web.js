// The page on which the browser twins are tested.
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createElement, createRef } from 'react';
import { createRoot } from 'react-dom/client';
import { useCameraAccess, Viewfinder } from '../../src/components/Viewfinder';
import { openContact } from '../../src/utils/device/contact.js';
import { device } from '../../src/utils/device/index.js';

const camera = {
  ref: createRef(),
  access: null,
  readyCount: 0,
  stoppedCount: 0,
  errors: [],
  tracks: [],
};

function CameraScreen() {
  camera.access = useCameraAccess();
  if (camera.access !== 'granted') return null;
  return createElement(Viewfinder, {
    ref: camera.ref,
    onReady: () => (camera.readyCount += 1),
    onStopped: () => (camera.stoppedCount += 1),
    onError: (error) => camera.errors.push(error.message),
    style: { width: 320, height: 240 },
  });
}

const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
navigator.mediaDevices.getUserMedia = async (constraints) => {
  const stream = await getUserMedia(constraints);
  camera.tracks.push(...stream.getTracks());
  return stream;
};

const connections = [];
const openDatabase = indexedDB.open.bind(indexedDB);
indexedDB.open = (...parameters) => {
  const request = openDatabase(...parameters);
  request.addEventListener('success', () => connections.push(request.result));
  return request;
};

window.navigation.addEventListener('navigate', (event) => {
  if (event.navigationType === 'reload') return;
  window.followedInPlace.push(event.destination.url);
  event.preventDefault();
});

const root = createRoot(document.body.appendChild(document.createElement('div')));

Object.assign(window, {
  device,
  openContact,
  connections,
  createAsyncStorage,
  camera,
  showCamera: () => root.render(createElement(CameraScreen)),
  hideCamera: () => root.render(null),

  // Links are recorded, never followed.
  followedInPlace: [],
  openedUrls: [],
  open: (url) => window.openedUrls.push(url),

  // A headless tab is always visible.
  setHidden(hidden) {
    Object.defineProperties(document, {
      hidden: { value: hidden, configurable: true },
      visibilityState: { value: hidden ? 'hidden' : 'visible', configurable: true },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  },
});
