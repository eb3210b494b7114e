// The page on which the browser twins are tested.
import { createElement, createRef } from 'react';
import { createRoot } from 'react-dom/client';
import { useCameraAccess, Viewfinder } from '../../src/components/Viewfinder';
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

const root = createRoot(document.body.appendChild(document.createElement('div')));

Object.assign(window, {
  device,
  camera,
  showCamera: () => root.render(createElement(CameraScreen)),
  hideCamera: () => root.render(null),

  // Links are recorded, never followed.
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
