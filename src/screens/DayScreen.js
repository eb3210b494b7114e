import { useTranslation } from 'react-i18next';
import { Message } from '../components/Message.js';
import { Page, PageTitle } from '../components/Page.js';
import { Screen } from '../components/Screen.js';
import { StaleNotice } from '../components/StaleNotice.js';
import { StopList } from '../components/StopList.js';
import { useFrame } from '../utils/state/hooks.js';
import { useDay, useFreshness } from '../utils/state/useDay.js';
import { workloadLine } from '../utils/words/stops.js';
import { longDate } from '../utils/words/times.js';

/** @param {import('../utils/state/routes.js').ScreenProps<'Day'>} props */
export function DayScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const day = useDay(params.date);
  const freshness = useFreshness();
  const hasLeftThePhone = !day.stops && params.date < freshness.today;
  const header = (
    <>
      <PageTitle above={day.stops && workloadLine(t, day.stops)} title={longDate(t, params.date)} />
      <StaleNotice {...freshness} />
    </>
  );
  return (
    <Screen {...useFrame()}>
      {hasLeftThePhone ? (
        <Page title={header}>
          <Message icon="week" title={t('week.dayOver')} />
        </Page>
      ) : (
        <StopList
          day={day}
          header={header}
          whenEmpty={<Message icon="route" title={t('week.emptyDay')} />}
          onOpen={(stopId) =>
            navigation.navigate('StopDetail', { stopId, readOnly: params.date > freshness.today })
          }
        />
      )}
    </Screen>
  );
}
