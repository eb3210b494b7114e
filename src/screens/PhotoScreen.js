import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { ButtonRow } from '../components/ButtonRow.js';
import { FullPhoto } from '../components/FullPhoto.js';
import { Message } from '../components/Message.js';
import { Page } from '../components/Page.js';
import { RemoveButton } from '../components/RemoveButton.js';
import { Screen, TopTitle } from '../components/Screen.js';
import { PHASES } from '../utils/rules/forms.js';
import { PHOTOS_PER_PHASE as limit } from '../utils/rules/limits.js';
import { mayMendPhoto, photosIn } from '../utils/rules/stops.js';
import { useCrewSync, useServices, useSync } from '../utils/state/hooks.js';
import { useAction } from '../utils/state/useAction.js';
import { useStopFrame } from '../utils/state/useStopFrame.js';
import { useStopWork } from '../utils/state/useStopWork.js';
import { signature } from '../utils/words/stops.js';
import { longDate } from '../utils/words/times.js';

/** @import { Photo, Stop } from '../utils/rules/snapshot.js' */

/**
 * Before and After each have a button of their own, so that a second tap cannot move the photo back.
 * @param {{ stop: Stop, photo: Photo, onRemoved: () => void }} props
 */
function PhotoButtons({ stop, photo, onRemoved }) {
  const { t } = useTranslation();
  const { toasts } = useServices();
  const work = useStopWork(stop.id);
  const { run } = useAction();

  /** @param {Photo['phase']} phase */
  const moveTo = (phase) =>
    photosIn(stop, phase).length < limit
      ? run(() => work.movePhoto(photo.id, phase))
      : toasts.warn(t('problems.photoLimit', { limit }));

  return (
    <>
      <ButtonRow>
        {PHASES.map((phase) => (
          <Button
            compact
            key={phase}
            label={t(`photo.moveTo.${phase}`)}
            disabled={phase === photo.phase}
            onPress={() => moveTo(phase)}
          />
        ))}
      </ButtonRow>
      <RemoveButton
        main
        label={t('photo.remove')}
        question={t('photo.removeQuestion')}
        detail={t('photo.removeDetail')}
        confirmLabel={t('photo.removeConfirm')}
        onConfirm={() => run(() => work.removePhoto(photo.id).then(onRemoved))}
      />
    </>
  );
}

/**
 * Null for a photo that is neither this visit's nor that of the last mowing.
 * @param {import('i18next').TFunction} t
 * @param {Stop} stop
 * @param {string} photoId
 */
function captionOf(t, stop, photoId) {
  if (stop.lastMown?.photoId === photoId) {
    return { title: t('stop.lastMown'), above: longDate(t, stop.lastMown.date) };
  }
  const photo = stop.photos.find(({ id }) => id === photoId);
  if (!photo) return null;
  const number = photosIn(stop, photo.phase).indexOf(photo) + 1;
  return {
    title: t(`photo.name.${photo.phase}`, { number }),
    above: signature(t, photo, stop.date),
  };
}

/** @param {import('../utils/state/routes.js').ScreenProps<'Photo'>} props */
export function PhotoScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { stopId, photoId, readOnly } = route.params;
  const { stop, frame } = useStopFrame(stopId, { readOnly });
  const crew = useCrewSync();
  const { user, today } = useSync((state) => ({ user: state.user, today: state.today }));
  const caption = stop && captionOf(t, stop, photoId);

  if (!caption) {
    return (
      <Screen {...frame}>
        <Page>
          <Message icon="camera" title={t('photo.gone')} />
        </Page>
      </Screen>
    );
  }

  const photo = stop.photos.find(({ id }) => id === photoId);
  const footer = photo && mayMendPhoto(stop, photo, user, today) && (
    <PhotoButtons stop={stop} photo={photo} onRemoved={navigation.goBack} />
  );
  return (
    <Screen {...frame} topAction={<TopTitle {...caption} />} footer={footer}>
      <FullPhoto
        id={photoId}
        label={caption.title}
        loadThumbnail={crew.thumbnailUri}
        loadPhoto={crew.photoUri}
        retryKey={`${frame.offline} ${photo?.received}`}
      />
    </Screen>
  );
}
