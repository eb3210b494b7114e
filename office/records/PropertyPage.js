import { Plus } from 'lucide-react';
import { useState } from 'react';
import { useParams, useSearchParams } from 'react-router';
import { PAST_DAYS_AT_FIRST, PAST_DAYS_MAX } from '../../server/forms/records.js';
import { dotted } from '../../src/utils/words/stops.js';
import { AddStopDialog } from '../actions/AddStopDialog.js';
import { useRead } from '../api/queries.js';
import { useToday } from '../dates.js';
import { DateField } from '../parts/DateField.js';
import { showDialog } from '../parts/DialogHost.js';
import { Loaded, Page } from '../parts/Page.js';
import { Selection, Tick } from '../stops/Selection.js';
import { StopEntry } from '../stops/StopEntry.js';
import './records.css';

/** @import { PropertyRecord, Visit } from '../../server/forms/records.js' */

const MORE_DAYS = 25;
const COMING_AT_FIRST = 3;

export function PropertyPage() {
  const { id = '' } = useParams();
  return <Property key={id} id={id} />;
}

/** @param {{ id: string }} props */
function Property({ id }) {
  const today = useToday();
  const [params, setParams] = useSearchParams();
  const until = params.get('until') ?? today;
  const [days, setDays] = useState(PAST_DAYS_AT_FIRST);
  const [showsAllComing, setShowsAllComing] = useState(false);
  const query = new URLSearchParams({ today, until, days: `${days}` });
  /** @type {import('@tanstack/react-query').UseQueryResult<PropertyRecord>} */
  const read = useRead(`/properties/${encodeURIComponent(id)}?${query}`, { keepPrevious: true });
  const customer = read.data?.property;

  /** @param {string} date */
  const goBackTo = (date) =>
    setParams(date ? { until: date } : {}, { replace: true, preventScrollReset: true });

  const addStop = customer && (
    <button
      className="next"
      onClick={() => showDialog(<AddStopDialog date={today} customer={customer} />)}
    >
      <Plus /> Add a stop
    </button>
  );
  return (
    <Page title={customer?.customerName ?? 'Property'} actions={addStop}>
      <Loaded read={read}>
        {({ property, coming, past, more }) => {
          // A year of repeats must not bury the past visits.
          const comingShown = showsAllComing ? coming : coming.slice(0, COMING_AT_FIRST);
          const holdsSomeBack = comingShown.length < coming.length;
          const onRoute = coming.filter(({ cancelled }) => !cancelled);
          return (
            <Selection stops={[...comingShown, ...past]}>
              <p>{dotted(property.addressLine, property.phone)}</p>
              <Visits title="Today and coming" visits={comingShown} empty="Nothing is scheduled.">
                {holdsSomeBack && (
                  <button onClick={() => setShowsAllComing(true)}>Show all {coming.length}</button>
                )}
                {!holdsSomeBack && onRoute.length > 1 && (
                  <Tick stops={onRoute} label="Tick all coming">
                    Tick all coming
                  </Tick>
                )}
              </Visits>
              <Visits title="Past visits" visits={past} empty="No visit up to this day.">
                <DateField label="Up to" defaultValue={until} onDate={goBackTo} />
              </Visits>
              {more && (
                <div className="actions">
                  {days < PAST_DAYS_MAX ? (
                    <button onClick={() => setDays(Math.min(days + MORE_DAYS, PAST_DAYS_MAX))}>
                      Show earlier visits
                    </button>
                  ) : (
                    <p className="quiet">For earlier visits, choose an earlier day above.</p>
                  )}
                </div>
              )}
            </Selection>
          );
        }}
      </Loaded>
    </Page>
  );
}

/** @param {{ title: string, visits: Visit[], empty: string, children: import('react').ReactNode }} props */
function Visits({ title, visits, empty, children }) {
  return (
    <section aria-label={title}>
      <div className="visits-title">
        <h2>{title}</h2>
        {children}
      </div>
      {visits.length === 0 ? (
        <p className="quiet">{empty}</p>
      ) : (
        <ol className="route">
          {visits.map((stop) => (
            <StopEntry key={stop.id} stop={stop} dated />
          ))}
        </ol>
      )}
    </section>
  );
}
