import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { ButtonRow } from '../components/ButtonRow.js';
import { ConfirmSheet } from '../components/ConfirmSheet.js';
import { CustomerContact } from '../components/CustomerContact.js';
import { LastVisit } from '../components/LastVisit.js';
import { Message } from '../components/Message.js';
import { Notice } from '../components/Notice.js';
import { Page, PageTitle } from '../components/Page.js';
import { PhotoRow } from '../components/PhotoRow.js';
import { Screen } from '../components/Screen.js';
import { StopFacts } from '../components/StopFacts.js';
import { StopTrouble } from '../components/StopTrouble.js';
import { Text } from '../components/Text.js';
import { PHASES } from '../utils/rules/forms.js';
import { photosIn } from '../utils/rules/stops.js';
import { useCrewSync, useFrame, useSync } from '../utils/state/hooks.js';
import { useAction } from '../utils/state/useAction.js';
import { useHandOff } from '../utils/state/useHandOff.js';
import { useFailedWork, useStop, useUploadState } from '../utils/state/useStop.js';
import { useStopWork } from '../utils/state/useStopWork.js';
import { longDate } from '../utils/words/times.js';

/** @param {import('../utils/state/routes.js').ScreenProps<'StopDetail'>} props */
export function StopDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { stopId } = route.params;
  const frame = useFrame(stopId);
  const { thumbnailUri } = useCrewSync();
  const stop = useStop(stopId);
  const failed = useFailedWork(stopId);
  const uploadStateOf = useUploadState(stopId);
  const { user, today } = useSync((state) => ({ user: state.user, today: state.today }));
  const work = useStopWork(stopId);
  const handOff = useHandOff();
  const { run } = useAction();
  const [warning, setWarning] = useState(false);

  if (!stop) {
    return (
      <Screen {...frame}>
        <Page>
          <Message icon="route" title={t('stop.gone')} detail={t('stop.goneDetail')} />
        </Page>
      </Screen>
    );
  }

  const wasMoved = !route.params.readOnly && stop.date > today;
  const readOnly = route.params.readOnly || wasMoved;
  const isOpen = !readOnly && stop.status === 'scheduled';
  const isLeading = !readOnly && user.role === 'lead';
  const { customerName } = stop;
  const complete = () => run(() => work.complete(customerName));

  const title = (
    <PageTitle
      above={t('stop.place', { number: stop.sequence, date: longDate(t, stop.date) })}
      title={customerName}
    >
      <Text tone="header">{stop.addressLine}</Text>
    </PageTitle>
  );
  const footer = (
    <ButtonRow>
      <Button
        main
        label={t('stop.navigate')}
        icon="navigate"
        onPress={() => handOff.navigate(stop)}
      />
      {isOpen && (
        <Button
          main
          tone="next"
          label={t('stop.complete')}
          icon="check"
          onPress={() => (photosIn(stop, 'after').length > 0 ? complete() : setWarning(true))}
        />
      )}
      {!isOpen && !route.params.readOnly && (
        <Button main tone="strong" label={t('stop.toToday')} onPress={navigation.goBack} />
      )}
    </ButtonRow>
  );
  const skip = isOpen && isLeading && (
    <Button
      label={t('stop.skip')}
      icon="skip"
      tone="header"
      onPress={() => navigation.navigate('Skip', { stopId, customerName })}
    />
  );
  const unskip = isLeading && stop.status === 'skipped' && stop.date === today && (
    <Button label={t('stop.unskip')} icon="undo" onPress={() => run(work.unskip)} />
  );

  return (
    <Screen {...frame} footer={footer} topAction={skip}>
      <Page title={title}>
        {wasMoved && (
          <Notice tone="caution" icon="week">
            {t('stop.moved')}
          </Notice>
        )}
        <StopTrouble
          stop={stop}
          userId={user.id}
          failed={failed}
          onOpenQueue={() => navigation.navigate('SyncQueue')}
        />
        <StopFacts stop={stop} skipAction={unskip} />
        {stop.lastVisit && (
          <LastVisit visit={stop.lastVisit} loadThumbnail={thumbnailUri} offline={frame.offline} />
        )}
        {PHASES.map((phase) => (
          <PhotoRow
            key={phase}
            phase={phase}
            photos={photosIn(stop, phase)}
            stateOf={uploadStateOf}
            loadThumbnail={thumbnailUri}
            offline={frame.offline}
            onOpen={(photoId) => navigation.navigate('Photo', { stopId, photoId, readOnly })}
          >
            {!readOnly && (
              <Button
                main
                label={t(`photo.add.${phase}`)}
                icon="camera"
                onPress={() => navigation.navigate('Camera', { stopId, phase })}
              />
            )}
          </PhotoRow>
        ))}
        {isLeading && (
          <Button
            label={t('stop.addNote')}
            icon="note"
            onPress={() => navigation.navigate('Note', { stopId, customerName })}
          />
        )}
        {!!stop.phone && <CustomerContact phone={stop.phone} onContact={handOff.contact} />}
      </Page>
      {warning && (
        <ConfirmSheet
          question={t('stop.noAfterPhoto')}
          confirmLabel={t('stop.completeAnyway')}
          onConfirm={complete}
          onClose={() => setWarning(false)}
        />
      )}
    </Screen>
  );
}
