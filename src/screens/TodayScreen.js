import { useCallback, useEffect } from 'react';
import { Button } from '../components/Button.js';
import { ButtonRow } from '../components/ButtonRow.js';
import { Message } from '../components/Message.js';
import { PageTitle } from '../components/Page.js';
import { ProgressBar } from '../components/ProgressBar.js';
import { Screen } from '../components/Screen.js';
import { StopList } from '../components/StopList.js';
import { Text } from '../components/Text.js';
import { UnsentButton } from '../components/UnsentButton.js';
import { longDate } from '../utils/rules/dates.js';
import { summarize } from '../utils/rules/stops.js';
import { NO_CREW, progressLine } from '../utils/rules/words.js';
import { useFrame, useSync, useUnsent } from '../utils/state/hooks.js';
import { useDay } from '../utils/state/useDay.js';

const REFETCH_EVERY_MS = 60_000;

/** @param {import('../utils/state/routes.js').ScreenProps<'Today'>} props */
export function TodayScreen({ navigation }) {
  const frame = useFrame();
  const [today, crewName] = useSync(
    (state) => /** @type {const} */ ([state.today, state.user.crewName]),
  );
  const unsent = useUnsent();
  const day = useDay(today);
  const { stops = [], refetch } = day;
  const next = stops.find(({ status }) => status === 'scheduled');

  useEffect(() => {
    const timer = setInterval(refetch, REFETCH_EVERY_MS);
    return () => clearInterval(timer);
  }, [refetch]);

  const open = useCallback(
    (/** @type {string} */ stopId) => navigation.navigate('StopDetail', { stopId }),
    [navigation],
  );

  const header = (
    <PageTitle above={crewName} title={longDate(today)}>
      {stops.length > 0 && (
        <>
          <Text kind="strong" tone="header">
            {progressLine(stops)}
          </Text>
          <ProgressBar
            label="Stops done"
            tone="header"
            fraction={summarize(stops).completed / stops.length}
          />
        </>
      )}
    </PageTitle>
  );
  const whenEmpty = crewName ? (
    <Message icon="route" title="No stops scheduled today." detail="Week shows what is coming." />
  ) : (
    <Message icon="account" title={NO_CREW} />
  );
  const footer = (next || unsent.count > 0) && (
    <ButtonRow>
      {unsent.count > 0 && (
        <UnsentButton {...unsent} onPress={() => navigation.navigate('SyncQueue')} />
      )}
      {next && <Button main tone="next" label="Next stop" onPress={() => open(next.id)} />}
    </ButtonRow>
  );
  return (
    <Screen {...frame} footer={footer}>
      <StopList
        day={day}
        header={header}
        whenEmpty={whenEmpty}
        nextStopId={next?.id}
        onOpen={open}
      />
    </Screen>
  );
}
