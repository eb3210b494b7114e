import { CloudRain, Plus, Route, X } from 'lucide-react';
import { Link } from 'react-router';
import { counted } from '../../server/forms/english.js';
import { AddStopDialog } from '../actions/AddStopDialog.js';
import { PushWeekDialog } from '../actions/PushWeekDialog.js';
import { useRead } from '../api/queries.js';
import { useCrews } from '../api/schedule.js';
import { fullDate } from '../dates.js';
import { showDialog } from '../parts/DialogHost.js';
import { Notice } from '../parts/Notice.js';
import { Loaded, Page } from '../parts/Page.js';
import { FindPositions } from '../positions/FindPositions.js';
import { Tick } from '../parts/Ticks.js';
import { ShortenDialog } from '../shorten/ShortenDialog.js';
import { Selection } from '../stops/Selection.js';
import { CrewCards } from './CrewCards.js';
import { CrewRoute } from './CrewRoute.js';
import { DayPicker } from './DayPicker.js';
import { FirstSteps } from './FirstSteps.js';
import { FILTERS, useDayView } from './useDayView.js';
import { useSteadyRow } from './useSteadyRow.js';
import './day.css';

/**
 * @import { CrewDay } from '../../server/forms/schedule.js'
 * @typedef {{ crews: CrewDay[], deletionRequests: { state: string }[] }} Day
 */

/** @param {{ crewId: string }} props */
function DayActions({ crewId }) {
  const { date, today } = useDayView();
  const firstOpen = date < today ? today : date;
  return (
    <>
      <button onClick={() => showDialog(<PushWeekDialog date={firstOpen} crewId={crewId} />)}>
        <CloudRain /> Push the week
      </button>
      <button onClick={() => showDialog(<ShortenDialog date={firstOpen} crewId={crewId} />)}>
        <Route /> Shorten
      </button>
      <button
        className="next"
        onClick={() => showDialog(<AddStopDialog date={date} crewId={crewId} />)}
      >
        <Plus /> {date < today ? 'Record a visit' : 'Add a stop'}
      </button>
    </>
  );
}

/** @param {{ crews: CrewDay[] }} props */
function Board({ crews }) {
  const { crew: crewId, filter, linkTo } = useDayView();
  const shown = crews.filter(({ id }) => !crewId || id === crewId);
  const stops = shown.flatMap((crew) => crew.stops).filter(filter.keeps);
  const removed = shown.flatMap((crew) => crew.removedStops).filter(filter.keeps);
  return (
    <Selection stops={[...stops, ...removed]}>
      <CrewCards crews={crews} />
      <div className="board-tools actions">
        <Tick items={stops} label="Tick all">
          Tick all
        </Tick>
        {crewId && (
          <Link className="button plain" to={linkTo({ crew: '' })} preventScrollReset>
            <X /> Every crew
          </Link>
        )}
        <nav className="filters" aria-label="Stops to show">
          {FILTERS.map(({ key, name }) => (
            <Link
              key={key}
              to={linkTo({ show: key })}
              aria-current={key === filter.key}
              preventScrollReset
            >
              {name}
            </Link>
          ))}
        </nav>
      </div>
      {shown.map((crew) => (
        <CrewRoute key={crew.id} crew={crew} />
      ))}
      {stops.length + removed.length === 0 && <p className="empty">No stops in this view.</p>}
    </Selection>
  );
}

/** @param {{ requests: Day['deletionRequests'] }} props */
function OpenDeletionRequests({ requests }) {
  const open = requests.filter(({ state }) => state === 'open').length;
  if (open === 0) return null;
  return (
    <Notice tone="caution">
      <p>
        {`${counted(open, 'data deletion request')} to answer, under `}
        <Link to="/office/people">People</Link>.
      </p>
    </Notice>
  );
}

export function DayPage() {
  const { date, crew } = useDayView();
  /** @type {import('@tanstack/react-query').UseQueryResult<Day>} */
  const day = useRead(`/day?date=${date}`);
  const { crews: allCrews = [], hasStops } = useCrews().data ?? {};
  const likelyCrew = allCrews.find(({ id }) => id === crew || allCrews.length === 1);
  useSteadyRow();

  if (hasStops === false && allCrews.length === 0) {
    return (
      <Page title="Two steps to your first route" narrow>
        <FirstSteps />
      </Page>
    );
  }
  return (
    <Page
      title={fullDate(date)}
      beside={<DayPicker />}
      actions={<DayActions crewId={likelyCrew?.id ?? ''} />}
    >
      <FirstSteps />
      <Loaded read={day}>
        {({ crews, deletionRequests }) => (
          <>
            <OpenDeletionRequests requests={deletionRequests} />
            {crews.length > 0 ? (
              <Board key={date} crews={crews} />
            ) : (
              <p className="empty">
                No stops on this day. Add one, or give a{' '}
                <Link to="/office/customers">customer</Link> a plan.
              </p>
            )}
          </>
        )}
      </Loaded>
      <FindPositions />
    </Page>
  );
}
