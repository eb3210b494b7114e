import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { ButtonRow } from '../components/ButtonRow.js';
import { ConfirmSheet } from '../components/ConfirmSheet.js';
import { FullPhoto } from '../components/FullPhoto.js';
import { Message } from '../components/Message.js';
import { Page } from '../components/Page.js';
import { Screen, TopTitle } from '../components/Screen.js';
import { PHASES } from '../utils/rules/forms.js';
import { PHOTOS_PER_PHASE as limit } from '../utils/rules/limits.js';
import { mayMendPhoto, photosIn } from '../utils/rules/stops.js';
import { useCrewSync, useServices, useSync } from '../utils/state/hooks.js';
import { useAction } from '../utils/state/useAction.js';
import { useStopFrame } from '../utils/state/useStopFrame.js';
import { useStopWork } from '../utils/state/useStopWork.js';
import { authorOf } from '../utils/words/stops.js';
import { timeSeenFrom } from '../utils/words/times.js';

/** @param {import('../utils/state/routes.js').ScreenProps<'Photo'>} props */
export function PhotoScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { stopId, photoId, readOnly } = route.params;
  const { stop, frame } = useStopFrame(stopId, { readOnly });
  const crew = useCrewSync();
  const { toasts } = useServices();
  const { user, today } = useSync((state) => ({ user: state.user, today: state.today }));
  const work = useStopWork(stopId);
  const { run } = useAction();
  const [asking, setAsking] = useState(false);
  const photo = stop?.photos.find(({ id }) => id === photoId);

  if (!stop || !photo) {
    return (
      <Screen {...frame}>
        <Page>
          <Message icon="camera" title={t('photo.gone')} />
        </Page>
      </Screen>
    );
  }

  const number = photosIn(stop, photo.phase).indexOf(photo) + 1;
  const name = t(`photo.name.${photo.phase}`, { number });

  /** @param {import('../utils/rules/forms.js').Phase} phase */
  const moveTo = (phase) =>
    photosIn(stop, phase).length < limit
      ? run(() => work.movePhoto(photoId, phase))
      : toasts.warn(t('problems.photoLimit', { limit }));

  async function remove() {
    await work.removePhoto(photoId);
    navigation.goBack();
  }

  // Each move has a place of its own, so that a second tap cannot move the photo back.
  const footer = !readOnly && mayMendPhoto(stop, photo, user, today) && (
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
      <Button main tone="danger" label={t('photo.remove')} onPress={() => setAsking(true)} />
    </>
  );
  const taken = `${authorOf(t, photo)}, ${timeSeenFrom(t, photo.at, stop.date)}`;
  return (
    <Screen {...frame} topAction={<TopTitle title={name} above={taken} />} footer={footer}>
      <FullPhoto
        id={photoId}
        label={name}
        loadThumbnail={crew.thumbnailUri}
        loadPhoto={crew.photoUri}
        chance={`${frame.offline} ${photo.received}`}
      />
      {asking && (
        <ConfirmSheet
          destructive
          question={t('photo.removeQuestion')}
          detail={t('photo.removeDetail')}
          confirmLabel={t('photo.removeConfirm')}
          onConfirm={() => run(remove)}
          onClose={() => setAsking(false)}
        />
      )}
    </Screen>
  );
}
