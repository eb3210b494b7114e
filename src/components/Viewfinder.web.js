import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { View } from 'react-native';
import { PHOTO_LONG_EDGE_PX } from '../utils/rules/limits.js';

/** @import { CameraAccess, ViewfinderProps } from './Viewfinder.js' */

// The sensor's whole 4:3 frame. Asked for a width alone, browsers crop it to a video's shape.
const REAR_CAMERA = {
  facingMode: { ideal: 'environment' },
  width: { ideal: PHOTO_LONG_EDGE_PX },
  height: { ideal: (PHOTO_LONG_EDGE_PX * 3) / 4 },
};

const openCamera = async () => navigator.mediaDevices.getUserMedia({ video: REAR_CAMERA });

/** @param {MediaStream} stream */
const closeCamera = (stream) => stream.getTracks().forEach((track) => track.stop());

/** @returns {Promise<CameraAccess>} */
async function askForCamera() {
  try {
    closeCamera(await openCamera());
    return 'granted';
  } catch (error) {
    return /** @type {Error} */ (error).name === 'NotAllowedError' ? 'denied' : 'missing';
  }
}

/**
 * Asks once on mount, and notices a grant made in the browser's settings.
 * @returns {CameraAccess}
 */
export function useCameraAccess() {
  const [access, setAccess] = useState(/** @type {CameraAccess} */ ('asking'));

  useEffect(() => {
    askForCamera().then(setAccess);
  }, []);

  useEffect(() => {
    if (access !== 'denied') return;
    const permission = navigator.permissions.query({ name: 'camera' });
    permission.then((status) => {
      status.onchange = () => status.state === 'granted' && setAccess('granted');
    });
    return () => {
      permission.then((status) => (status.onchange = null));
    };
  }, [access]);

  return access;
}

/** @param {() => void} onChange */
function watchVisibility(onChange) {
  document.addEventListener('visibilitychange', onChange);
  return () => document.removeEventListener('visibilitychange', onChange);
}

/** @param {HTMLVideoElement | null} video */
async function captureFrame(video) {
  if (!video?.videoWidth) throw new Error('The camera is not ready.');
  return createImageBitmap(video);
}

/** @param {ViewfinderProps} props */
export function Viewfinder({ ref, onReady, onStopped, onError, style }) {
  const videoRef = useRef(/** @type {HTMLVideoElement | null} */ (null));
  const inForeground = useSyncExternalStore(watchVisibility, () => !document.hidden);
  const ready = useEffectEvent(onReady);
  const stopped = useEffectEvent(onStopped);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !inForeground) return void stopped();
    let wanted = true;
    /** @type {MediaStream | undefined} */
    let stream;
    openCamera().then(
      (opened) => {
        if (!wanted) return closeCamera(opened);
        stream = opened;
        const [track] = stream.getVideoTracks();
        // A call, or another app, mutes the track: it then gives black or stale frames.
        track.onmute = () => stopped();
        track.onunmute = () => ready();
        track.onended = () => fail(new Error('The camera stopped.'));
        video.srcObject = stream;
      },
      (error) => wanted && fail(error),
    );
    return () => {
      wanted = false;
      video.srcObject = null;
      if (stream) closeCamera(stream);
    };
  }, [inForeground]);

  useImperativeHandle(ref, () => ({ capture: () => captureFrame(videoRef.current) }), []);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        playsInline
        aria-hidden
        onPlaying={() => onReady()}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
      />
    </View>
  );
}
