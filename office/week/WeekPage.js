import { ChevronLeft, ChevronRight } from 'lucide-react';
import moment from 'moment';
import { Link, useSearchParams } from 'react-router';
import { counted } from '../../server/forms/english.js';
import { miles } from '../../server/forms/routes.js';
import { addDays } from '../../src/utils/rules/dates.js';
import { dotted } from '../../src/utils/words/stops.js';
import { useRead } from '../api/queries.js';
import { duration, fullDate, isWholeDate, useToday } from '../dates.js';
import { showDialog } from '../parts/DialogHost.js';
import { Loaded, Page } from '../parts/Page.js';
import { ShortenDialog } from '../shorten/ShortenDialog.js';
import { hoursOf, OverloadMark, WeekGrid } from './WeekGrid.js';

/** @import { Load, Week } from '../../server/forms/routes.js' */

/** @param {{ crew: Week['crews'][number], date: string, load: Load, dayHours: number }} props */
function DayCell({ crew, date, load, dayHours }) {
  if (load.stops === 0) return <span className="load none">No stops</span>;
  return (
    <Link
      className={load.overloaded ? 'load overloaded' : 'load'}
      to={`/office?${new URLSearchParams({ date, crew: crew.id })}`}
    >
      <span className="unseen">
        {crew.name}, {fullDate(date)}:
      </span>
      <strong>
        {load.overloaded && <OverloadMark />}
        {hoursOf(load)}
      </strong>
      <span className="fill" aria-hidden>
        <span style={{ width: `${Math.min(100, (load.minutes / 60 / dayHours) * 100)}%` }} />
      </span>
      <span>{counted(load.stops, 'stop')}</span>
      {load.meters > 0 && <span>{miles(load.meters)}</span>}
    </Link>
  );
}

/** @param {{ week: Week, today: string }} props */
function Grid({ week, today }) {
  const loads = week.crews.flatMap(({ days }) => days);
  /** @param {'stops' | 'minutes' | 'meters'} figure */
  const total = (figure) => loads.reduce((sum, load) => sum + load[figure], 0);
  const overloaded = loads.filter((load) => load.overloaded).length;
  if (total('stops') === 0) return <p className="empty quiet">No crew has stops in this week.</p>;
  return (
    <div className="stack">
      <div className="actions">
        <strong>
          {dotted(
            counted(total('stops'), 'stop'),
            duration(total('minutes')),
            total('meters') > 0 && miles(total('meters')),
          )}
        </strong>
        {overloaded > 0 && (
          <span className="chip danger">{counted(overloaded, 'overloaded day')}</span>
        )}
      </div>
      <WeekGrid label="Stops and hours of each crew" week={week} today={today}>
        {(crew, n) => (
          <DayCell crew={crew} date={week.dates[n]} load={crew.days[n]} dayHours={week.dayHours} />
        )}
      </WeekGrid>
      <p className="quiet">
        Hours are the time in the yards, without the drive. A day of more than{' '}
        {duration(week.dayHours * 60)} is marked as overloaded. Miles are straight lines.
      </p>
    </div>
  );
}

export function WeekPage() {
  const today = useToday();
  const asked = useSearchParams()[0].get('date') ?? '';
  const start = moment(isWholeDate(asked) ? asked : today).startOf('isoWeek');
  const monday = start.format('YYYY-MM-DD');
  /** @type {import('@tanstack/react-query').UseQueryResult<Week>} */
  const read = useRead(`/week?date=${monday}`, { keepPrevious: true });
  const shorten = <ShortenDialog date={monday > today ? monday : today} scope="season" />;
  return (
    <Page
      title={`Week of ${start.format(start.isSame(today, 'year') ? 'MMM D' : 'MMM D, YYYY')}`}
      beside={
        <nav className="week-picker" aria-label="Choose a week">
          <Link
            className="button plain"
            aria-label="Previous week"
            to={`?date=${addDays(monday, -7)}`}
          >
            <ChevronLeft />
          </Link>
          <Link className="button plain" aria-label="Next week" to={`?date=${addDays(monday, 7)}`}>
            <ChevronRight />
          </Link>
          {!start.isSame(today, 'isoWeek') && (
            <Link className="button plain" to="/office/week">
              This week
            </Link>
          )}
        </nav>
      }
      actions={<button onClick={() => showDialog(shorten)}>Shorten routes</button>}
    >
      <Loaded read={read}>{(week) => <Grid week={week} today={today} />}</Loaded>
    </Page>
  );
}
