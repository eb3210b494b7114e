import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { ButtonRow } from '../components/ButtonRow.js';
import { HoursBar } from '../components/HoursBar.js';
import { HoursSheet } from '../components/HoursSheet.js';
import { RouteMap } from '../components/map/RouteMap.js';
import { Message } from '../components/Message.js';
import { Notice } from '../components/Notice.js';
import { Screen } from '../components/Screen.js';
import { StaleNotice } from '../components/StaleNotice.js';
import { StopList } from '../components/StopList.js';
import { useLargeText } from '../components/theme.js';
import { TodayHeader } from '../components/TodayHeader.js';
import { UnsentButton } from '../components/UnsentButton.js';
import { Yesterday } from '../components/Yesterday.js';
import { EVENTS_WHEN } from '../utils/rules/hours.js';
import { useFrame, usePreference, useSync, useUnsent } from '../utils/state/hooks.js';
import { useDay, useFreshness, useUnfinished } from '../utils/state/useDay.js';
import { useHours } from '../utils/state/useHours.js';
import { useRouteMap } from '../utils/state/useRouteMap.js';
import { useTodayPrompt } from '../utils/state/useTodayPrompt.js';

/** @type {import('../utils/rules/snapshot.js').Stop[]} */
const NO_STOPS = [];

/** @param {import('../utils/state/routes.js').ScreenProps<'Today'>} props */
export function TodayScreen({ navigation }) {
  const { t } = useTranslation();
  const frame = useFrame();
  const { today, crewName } = useSync((state) => ({
    today: state.today,
    crewName: state.user.crewName,
  }));
  const unsent = useUnsent();
  const freshness = useFreshness();
  const unfinished = useUnfinished();
  const day = useDay(today);
  const { stops = NO_STOPS } = day;
  const next = stops.find(({ status }) => status === 'scheduled');
  const hours = useHours();
  // Once the stops are done, ending the day is the main action.
  const endsDay = hours.isTracked && !!day.stops && !next && hours.me.state !== 'off';

  const [mapView, setMapView] = usePreference('mapView');
  const showsMap = mapView && stops.length > 0;
  const map = useRouteMap(stops, showsMap);

  const open = useCallback(
    (/** @type {string} */ stopId) => navigation.navigate('StopDetail', { stopId }),
    [navigation],
  );

  // To leave room for the stops in large text, the header scrolls and the buttons grow less.
  const largeText = useLargeText();
  const header = (
    <>
      <TodayHeader {...{ today, crewName, stops, mapView }} onMapView={setMapView} />
      {hours.isTracked && (
        <HoursBar
          hours={hours}
          events={EVENTS_WHEN[hours.me.state].filter((event) => event !== 'end' || !endsDay)}
          onOpen={() => navigation.navigate('Hours')}
        />
      )}
    </>
  );
  const aboveStops = (
    <>
      {largeText && header}
      {unfinished.length > 0 && (
        <Yesterday
          stops={unfinished}
          failedStopIds={day.failedStopIds}
          onOpen={open}
          onOpenDay={() => navigation.navigate('Day', { date: unfinished[0].date })}
        />
      )}
    </>
  );
  const whenEmpty = crewName ? (
    <Message icon="route" title={t('today.empty')} detail={t('today.emptyDetail')} />
  ) : (
    <Message icon="account" title={t('problems.noCrew')} />
  );
  const mainAction = next
    ? { label: t('today.nextStop'), onPress: () => open(next.id) }
    : endsDay && { label: t('hours.event.end'), onPress: () => hours.ask('end') };
  const footer = (mainAction || unsent.count > 0) && (
    <ButtonRow>
      {unsent.count > 0 && (
        <UnsentButton {...unsent} onPress={() => navigation.navigate('SyncQueue')} />
      )}
      {mainAction && <Button main tone="next" compact={largeText} {...mainAction} />}
    </ButtonRow>
  );
  const route = { header: aboveStops, nextStopId: next?.id, onOpen: open };
  return (
    <Screen {...frame} footer={footer}>
      {!largeText && header}
      <StaleNotice {...freshness} />
      {showsMap ? (
        <RouteMap {...route} map={map} stops={stops} />
      ) : (
        <StopList {...route} day={day} inFront={frame.inFront} whenEmpty={whenEmpty} />
      )}
      <Prompt />
      <HoursSheet hours={hours} />
    </Screen>
  );
}

/** It stands above the buttons, where it is seen however far the list has been scrolled. */
function Prompt() {
  const prompt = useTodayPrompt();
  if (!prompt) return null;
  const { icon, text, label, answer } = prompt;
  const action = <Button compact tone="caution" label={label} onPress={answer} />;
  return (
    <Notice compact tone="caution" icon={icon} action={action}>
      {text}
    </Notice>
  );
}
