import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  useCameraPermission,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

/** @typedef {'asking' | 'granted' | 'denied' | 'missing'} CameraAccess */

/**
 * @typedef {object} ViewfinderHandle
 * @property {() => Promise<import('../utils/device/contracts.js').Capture>} capture
 */

/**
 * @typedef {object} ViewfinderProps
 * @property {import('react').Ref<ViewfinderHandle>} ref
 * @property {() => void} onReady Fires whenever `capture` can be called again.
 * @property {() => void} onStopped Fires when it no longer can: the camera stopped or was interrupted.
 * @property {(error: Error) => void} onError
 * @property {import('react-native').StyleProp<import('react-native').ViewStyle>} [style]
 */

/**
 * Asks once on mount, and notices a grant made in Settings.
 * @returns {CameraAccess}
 */
export function useCameraAccess() {
  const { hasPermission, requestPermission } = useCameraPermission();
  // The library's own status cannot say "asked": Android reports a first refusal as undecided.
  const [step, setStep] = useState(/** @type {'asking' | 'asked' | 'missing'} */ ('asking'));

  useEffect(() => {
    async function ask() {
      if (!(await getDefaultCameraDevice('back'))) return 'missing';
      // Asking for what is already granted would send an Android app to the background and back.
      if (VisionCamera.cameraPermissionStatus !== 'authorized') await requestPermission();
      return 'asked';
    }
    ask().then(setStep, () => setStep('missing'));
  }, [requestPermission]);

  if (step !== 'asked') return step;
  return hasPermission ? 'granted' : 'denied';
}

/** @param {() => void} onChange */
function watchAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** @param {ViewfinderProps} props */
export function Viewfinder({ ref, onReady, onStopped, onError, style }) {
  const inForeground = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  const [running, setRunning] = useState(false);
  const [interrupted, setInterrupted] = useState(false);
  const live = inForeground && running && !interrupted;
  const output = usePhotoOutput({
    // The default is HEIC on iOS.
    containerFormat: 'jpeg',
    // Enough for a 1920 px photo, and less than half the memory of the default.
    targetResolution: CommonResolutions.QHD_4_3,
  });

  const report = useEffectEvent(() => (live ? onReady() : onStopped()));
  const reported = useRef(false);
  useEffect(() => {
    if (reported.current === live) return;
    reported.current = live;
    report();
  }, [live]);

  useImperativeHandle(
    ref,
    () => ({
      async capture() {
        // iOS answers a capture without a live connection with an exception that ends the app.
        if (!live) throw new Error('The camera is not running.');
        return (await output.capturePhotoToFile({}, {})).filePath;
      },
    }),
    [live, output],
  );

  return (
    <Camera
      device="back"
      isActive={inForeground}
      outputs={[output]}
      resizeMode="contain"
      onStarted={() => {
        setRunning(true);
        setInterrupted(false);
      }}
      onStopped={() => setRunning(false)}
      onInterruptionStarted={() => setInterrupted(true)}
      onInterruptionEnded={() => setInterrupted(false)}
      onError={onError}
      style={style}
    />
  );
}
