import { useIsFocused } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { ButtonRow } from '../components/ButtonRow.js';
import { RouteMap } from '../components/map/RouteMap.js';
import { Message } from '../components/Message.js';
import { PageTitle } from '../components/Page.js';
import { RouteNews, StaleNotice } from '../components/RouteNotices.js';
import { RouteProgress } from '../components/RouteProgress.js';
import { Screen } from '../components/Screen.js';
import { StopList } from '../components/StopList.js';
import { UnsentButton } from '../components/UnsentButton.js';
import { useCrewSync, useFrame, usePreference, useSync, useUnsent } from '../utils/state/hooks.js';
import { useDay, useFreshness } from '../utils/state/useDay.js';
import { useRouteMap } from '../utils/state/useRouteMap.js';
import { longDate } from '../utils/words/times.js';

/** @type {import('../utils/rules/snapshot.js').Stop[]} */
const NO_STOPS = [];

/** @param {import('../utils/state/routes.js').ScreenProps<'Today'>} props */
export function TodayScreen({ navigation }) {
  const { t } = useTranslation();
  const frame = useFrame();
  const crew = useCrewSync();
  const { today, crewName, routeNews } = useSync((state) => ({
    today: state.today,
    crewName: state.user.crewName,
    routeNews: state.routeNews,
  }));
  const unsent = useUnsent();
  const freshness = useFreshness();
  const day = useDay(today);
  const { stops = NO_STOPS } = day;
  const next = stops.find(({ status }) => status === 'scheduled');

  // Far down a long list, nobody would see it.
  const news = useIsFocused()
    ? [...routeNews.gained, ...routeNews.lost].map(({ id }) => id).join()
    : '';

  const [mapView, setMapView] = usePreference('mapView');
  const showsMap = mapView && stops.length > 0;
  const map = useRouteMap(stops, showsMap);

  const open = useCallback(
    (/** @type {string} */ stopId) => navigation.navigate('StopDetail', { stopId }),
    [navigation],
  );

  const header = (
    <>
      <PageTitle above={crewName} title={longDate(t, today)}>
        {stops.length > 0 && (
          <RouteProgress stops={stops} mapView={mapView} onMapView={setMapView} />
        )}
      </PageTitle>
      <StaleNotice {...freshness} />
      <RouteNews news={routeNews} onSeen={crew.seeRouteNews} />
    </>
  );
  const whenEmpty = crewName ? (
    <Message icon="route" title={t('today.empty')} detail={t('today.emptyDetail')} />
  ) : (
    <Message icon="account" title={t('problems.noCrew')} />
  );
  const footer = (next || unsent.count > 0) && (
    <ButtonRow>
      {unsent.count > 0 && (
        <UnsentButton {...unsent} onPress={() => navigation.navigate('SyncQueue')} />
      )}
      {next && (
        <Button main tone="next" label={t('today.nextStop')} onPress={() => open(next.id)} />
      )}
    </ButtonRow>
  );
  const route = { header, nextStopId: next?.id, onOpen: open };
  return (
    <Screen {...frame} footer={footer}>
      {showsMap ? (
        <RouteMap {...route} map={map} stops={stops} />
      ) : (
        <StopList {...route} day={day} news={news} whenEmpty={whenEmpty} />
      )}
    </Screen>
  );
}
