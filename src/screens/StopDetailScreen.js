import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { ButtonRow } from '../components/ButtonRow.js';
import { CustomerContact } from '../components/CustomerContact.js';
import { EarlierVisits } from '../components/EarlierVisits.js';
import { ExtraWork } from '../components/ExtraWork.js';
import { Message } from '../components/Message.js';
import { Page, PageTitle } from '../components/Page.js';
import { PhotoRow } from '../components/PhotoRow.js';
import { Screen } from '../components/Screen.js';
import { StopFacts } from '../components/StopFacts.js';
import { Text } from '../components/Text.js';
import { VisitButtons } from '../components/VisitButtons.js';
import { PHASES } from '../utils/rules/forms.js';
import { isLeadOf, photosIn } from '../utils/rules/stops.js';
import { useCrewSync, useSync } from '../utils/state/hooks.js';
import { useAction } from '../utils/state/useAction.js';
import { useHandOff } from '../utils/state/useHandOff.js';
import { useUploadState } from '../utils/state/useStop.js';
import { useStopFrame } from '../utils/state/useStopFrame.js';
import { useStopWork } from '../utils/state/useStopWork.js';
import { useVisit } from '../utils/state/useVisit.js';
import { dotted, progressLine } from '../utils/words/stops.js';
import { longDate } from '../utils/words/times.js';

/** @typedef {import('../utils/state/routes.js').ScreenProps<'StopDetail'>} Props */

/**
 * Each yard starts afresh: at the top of its page, and with no news of the last one.
 * @param {Props} props
 */
export function StopDetailScreen(props) {
  return <StopOrMessage key={props.route.params.stopId} {...props} />;
}

/** @param {Props} props */
function StopOrMessage({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { stopId, readOnly } = params;
  const { stop, frame } = useStopFrame(stopId, { readOnly, offersUndo: !readOnly });
  if (stop) return <StopDetail navigation={navigation} stop={stop} frame={frame} />;
  return (
    <Screen {...frame}>
      <Page>
        <Message icon="route" title={t('stop.gone')} />
      </Page>
    </Screen>
  );
}

/**
 * @param {object} props
 * @param {Props['navigation']} props.navigation
 * @param {import('../utils/rules/snapshot.js').Stop} props.stop
 * @param {ReturnType<typeof useStopFrame>['frame']} props.frame
 */
function StopDetail({ navigation, stop, frame }) {
  const { t } = useTranslation();
  const stopId = stop.id;
  const { thumbnailUri } = useCrewSync();
  const uploadStateOf = useUploadState(stopId);
  const { user, today, todaysStops } = useSync((state) => ({
    user: state.user,
    today: state.today,
    todaysStops: state.stopsByDate.get(state.today),
  }));
  const visit = useVisit(stop);
  const work = useStopWork(stopId);
  const handOff = useHandOff();
  const { run } = useAction();

  const readOnly = stop.date > today;
  const isOnRoute = !('gone' in stop);
  const isLeading = !readOnly && isLeadOf(stop, user);

  const day =
    isOnRoute && stop.date === today && todaysStops
      ? progressLine(t, todaysStops)
      : longDate(t, stop.date);
  const title = (
    <PageTitle
      above={dotted(t('stop.number', { number: stop.sequence }), day)}
      title={stop.customerName}
    >
      <Text tone="header">{stop.addressLine}</Text>
    </PageTitle>
  );
  const footer = readOnly ? (
    <Button
      main
      label={t('stop.navigate')}
      icon="navigate"
      onPress={() => handOff.navigate(stop)}
    />
  ) : (
    <VisitButtons visit={visit} onToday={() => navigation.popTo('Tabs', { screen: 'Today' })} />
  );
  const skip = isLeading && isOnRoute && stop.status === 'scheduled' && (
    <Button
      compact
      label={t('stop.skip')}
      icon="skip"
      tone="header"
      onPress={() => navigation.navigate('Skip', { stopId })}
    />
  );
  const unskip = isLeading && isOnRoute && stop.status === 'skipped' && stop.date === today && (
    <Button label={t('stop.unskip')} icon="undo" onPress={() => run(work.unskip)} />
  );

  const pictures = {
    loadThumbnail: thumbnailUri,
    offline: frame.offline,
    /** @param {string} photoId */
    onOpen: (photoId) => navigation.navigate('Photo', { stopId, photoId, readOnly }),
  };

  return (
    <Screen
      {...frame}
      footer={footer}
      topAction={skip}
      onOpenQueue={() => navigation.navigate('SyncQueue')}
    >
      <Page title={title}>
        <StopFacts
          stop={stop}
          skipAction={unskip}
          onUnpin={isLeading ? (id) => run(() => work.unpinNote(id)) : undefined}
        />
        <ExtraWork
          stop={stop}
          onRemove={isLeading ? (id) => run(() => work.removeExtra(id)) : undefined}
        />
        {isLeading && (
          <ButtonRow>
            <Button
              label={t('stop.addNote')}
              icon="note"
              onPress={() => navigation.navigate('Note', { stopId })}
            />
            <Button
              label={t('extra.title')}
              icon="plus"
              onPress={() => navigation.navigate('ExtraWork', { stopId })}
            />
          </ButtonRow>
        )}
        {PHASES.map((phase) => (
          <PhotoRow
            key={phase}
            phase={phase}
            photos={photosIn(stop, phase)}
            stateOf={uploadStateOf}
            {...pictures}
          />
        ))}
        <EarlierVisits stop={stop} {...pictures} />
        <CustomerContact stop={stop} onContact={handOff.contact} />
      </Page>
    </Screen>
  );
}
