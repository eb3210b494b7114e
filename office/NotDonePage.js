import { counted } from '../server/forms/english.js';
import { dotted } from '../src/utils/words/stops.js';
import { useRead } from './api/queries.js';
import { fullDate, shortDate } from './dates.js';
import { Notice } from './parts/Notice.js';
import { Loaded, Page } from './parts/Page.js';
import { Tick } from './parts/Ticks.js';
import { Selection } from './stops/Selection.js';
import { StopEntry } from './stops/StopEntry.js';

/**
 * @import { NotDoneStop } from '../server/forms/schedule.js'
 * @typedef {{ stops: NotDoneStop[], total: number }} NotDone
 */

/** @param {{ date: string, stops: NotDoneStop[] }} props */
function PastDay({ date, stops }) {
  const title = fullDate(date);
  return (
    <section aria-label={title}>
      <div className="route-title">
        <Tick items={stops} label={`Tick all of ${title}`} />
        <h2>{title}</h2>
        <p>{counted(stops.length, 'stop')}</p>
      </div>
      <ol className="route">
        {stops.map((stop) => (
          <StopEntry
            key={stop.id}
            stop={stop}
            aside={dotted(
              stop.crewName,
              stop.nextVisit ? `Next visit ${shortDate(stop.nextVisit)}` : 'No later visit',
            )}
          />
        ))}
      </ol>
    </section>
  );
}

/** @param {NotDone} props */
function PastDays({ stops, total }) {
  if (total === 0) return <p className="empty">Nothing is left over from earlier days.</p>;
  const dates = [...new Set(stops.map(({ date }) => date))];
  return (
    <Selection stops={stops}>
      <p>Skipped and unfinished stops of earlier days. Tick some to move or cancel them.</p>
      {total > stops.length && (
        <Notice tone="caution">{`These are the newest ${stops.length} of ${total}. Older ones appear as you deal with them.`}</Notice>
      )}
      <Tick items={stops} label="Tick all">
        Tick all
      </Tick>
      {dates.map((date) => (
        <PastDay key={date} date={date} stops={stops.filter((stop) => stop.date === date)} />
      ))}
    </Selection>
  );
}

export function NotDonePage() {
  /** @type {import('@tanstack/react-query').UseQueryResult<NotDone>} */
  const notDone = useRead('/not-done');
  return (
    <Page title="Not done">
      <Loaded read={notDone}>{(list) => <PastDays {...list} />}</Loaded>
    </Page>
  );
}
