import { Message } from '../components/Message.js';
import { PageTitle } from '../components/Page.js';
import { Screen } from '../components/Screen.js';
import { StopList } from '../components/StopList.js';
import { longDate } from '../utils/rules/dates.js';
import { workloadLine } from '../utils/rules/words.js';
import { useFrame } from '../utils/state/hooks.js';
import { useDay } from '../utils/state/useDay.js';

/** @param {import('../utils/state/routes.js').ScreenProps<'Day'>} props */
export function DayScreen({ navigation, route: { params } }) {
  const day = useDay(params.date);
  return (
    <Screen {...useFrame()}>
      <StopList
        day={day}
        header={
          <PageTitle above={day.stops && workloadLine(day.stops)} title={longDate(params.date)} />
        }
        whenEmpty={<Message icon="route" title="No stops scheduled on this day." />}
        onOpen={(stopId) => navigation.navigate('StopDetail', { stopId, readOnly: true })}
      />
    </Screen>
  );
}
