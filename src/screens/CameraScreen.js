import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../components/Button.js';
import { ButtonRow } from '../components/ButtonRow.js';
import { Message } from '../components/Message.js';
import { Notice } from '../components/Notice.js';
import { Page } from '../components/Page.js';
import { Thumbnail } from '../components/Picture.js';
import { Screen, TopTitle } from '../components/Screen.js';
import { GUTTER } from '../components/theme.js';
import { useCameraAccess, Viewfinder } from '../components/Viewfinder';
import { PHOTOS_PER_PHASE as limit } from '../utils/rules/limits.js';
import { photosIn } from '../utils/rules/stops.js';
import { useCrewSync, useServices } from '../utils/state/hooks.js';
import { useAction } from '../utils/state/useAction.js';
import { useHandOff } from '../utils/state/useHandOff.js';
import { useLeaveAfter } from '../utils/state/useLeaveAfter.js';
import { useStopFrame } from '../utils/state/useStopFrame.js';
import { useStopWork } from '../utils/state/useStopWork.js';
import { dotted } from '../utils/words/stops.js';

/** @param {import('../utils/state/routes.js').ScreenProps<'Camera'>} props */
export function CameraScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { stopId, phase, forExtra } = route.params;
  const crew = useCrewSync();
  const { device, session, toasts } = useServices();
  const { openSettings } = useHandOff();
  const { stop, frame } = useStopFrame(stopId);
  const { tellPhotoSaved } = useStopWork(stopId);
  const access = useCameraAccess();
  const viewfinder = useRef(
    /** @type {import('../components/Viewfinder.js').ViewfinderHandle | null} */ (null),
  );
  const [camera, setCamera] = useState(/** @type {'stopped' | 'running' | 'broken'} */ ('stopped'));
  const [takesSeveral, setTakesSeveral] = useState(false);
  const { busy, run } = useAction();
  // Leaving stops the camera, which would drop a photo that is still being taken.
  const mayLeave = useLeaveAfter(busy);

  const photos = stop ? photosIn(stop, phase) : [];
  const lastShot = photos[photos.length - 1];
  const isFull = photos.length >= limit;
  const state = camera === 'broken' ? camera : access;

  const canShoot = camera === 'running' && !busy && !isFull;

  /** @param {boolean} staysOpen */
  async function takePhoto(staysOpen) {
    setTakesSeveral(staysOpen);
    const capture = await viewfinder.current?.capture().catch(() => null);
    if (!capture) return toasts.warn(t('camera.notTaken'));
    const photoId = await crew.addPhoto(stopId, phase, capture);
    device.signalSuccess();
    if (staysOpen || !navigation.isFocused()) return;
    mayLeave();
    if (forExtra) return navigation.popTo('ExtraWork', { stopId, takenPhotoId: photoId });
    navigation.goBack();
    tellPhotoSaved(photoId);
  }

  function fail() {
    session.log.note('cameraFailed');
    setCamera('broken');
  }

  // Two phones without signal can take more than the limit between them, and all are kept.
  const name = t(`phase.${phase}`);
  const counter =
    photos.length > limit
      ? dotted(name, t('photo.count', { count: photos.length }))
      : t('camera.counter', { phase: name, number: photos.length, limit });
  const title = <TopTitle above={stop?.customerName} title={counter} />;
  const footer = (
    <>
      {isFull && (
        <Notice compact tone="caution">
          {t('problems.photoLimit', { limit })}
        </Notice>
      )}
      <ButtonRow>
        {state === 'granted' && !takesSeveral && !isFull && !forExtra ? (
          <Button
            main
            label={t('camera.takeSeveral')}
            disabled={!canShoot}
            onPress={() => run(() => takePhoto(true))}
          />
        ) : (
          <Button main label={t('camera.done')} onPress={navigation.goBack} />
        )}
        {state === 'granted' && (
          <Button
            main
            tone="next"
            label={t('camera.take')}
            icon="camera"
            disabled={!canShoot}
            onPress={() => run(() => takePhoto(takesSeveral))}
          />
        )}
        {state === 'denied' && (
          <Button main tone="next" label={t('camera.openSettings')} onPress={openSettings} />
        )}
        {state === 'broken' && (
          <Button
            main
            tone="next"
            label={t('action.tryAgain')}
            onPress={() => setCamera('stopped')}
          />
        )}
      </ButtonRow>
    </>
  );

  return (
    <Screen {...frame} topAction={title} footer={footer}>
      {state === 'granted' ? (
        <>
          <Viewfinder
            ref={viewfinder}
            onReady={() => setCamera('running')}
            onStopped={() => setCamera((was) => (was === 'broken' ? was : 'stopped'))}
            onError={fail}
            style={styles.viewfinder}
          />
          {lastShot && (
            <Thumbnail
              id={lastShot.id}
              label={t('camera.lastShot')}
              load={crew.thumbnailUri}
              style={styles.lastShot}
            />
          )}
        </>
      ) : (
        <Page>
          {state === 'asking' ? (
            <Message title={t('camera.starting')} />
          ) : (
            <Message
              icon="camera"
              title={t(`camera.trouble.${state}.title`)}
              detail={t(`camera.trouble.${state}.detail`)}
            />
          )}
        </Page>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, backgroundColor: 'black' },
  lastShot: {
    position: 'absolute',
    left: GUTTER,
    bottom: GUTTER,
    borderWidth: 3,
    borderColor: 'white',
  },
});
