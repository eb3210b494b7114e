/** A preview, in the server's own words and dates. */
import { useState } from 'react';
import { counted } from '../../server/forms/english.js';
import { shortDate } from '../dates.js';
import { Notice } from '../parts/Notice.js';
import { WeekChange } from '../week/WeekChange.js';

/**
 * @import { ChangedWeek } from '../../server/forms/routes.js'
 * @import { Outcome } from '../../server/forms/schedule.js'
 */

const GROUPS_OPEN_AT_MOST = 3;
const PLANS_AT_FIRST = 4;

/** @param {Outcome['stops'][number]} stop */
function journeyOf({ date, crew, to }) {
  const from = shortDate(date);
  if (!to || (to.date === date && to.crew === crew)) return `${from} · ${crew}`;
  return to.crew === crew
    ? `${from} → ${shortDate(to.date)}`
    : `${from} · ${crew} → ${shortDate(to.date)} · ${to.crew}`;
}

/**
 * Stops that share a heading stand together, so that a week's push reads in a few lines.
 * @param {{ stops: { heading: string, name: string }[] }} props
 */
function Groups({ stops }) {
  const headings = [...new Set(stops.map(({ heading }) => heading))];
  return headings.map((heading) => {
    const names = stops.filter((stop) => stop.heading === heading).map(({ name }) => name);
    return (
      <details key={heading} open={headings.length <= GROUPS_OPEN_AT_MOST}>
        <summary>
          {heading} <span className="quiet">{counted(names.length, 'stop')}</span>
        </summary>
        <p>{names.join(' · ')}</p>
      </details>
    );
  });
}

/** @param {Pick<Outcome, 'plans'>} props */
function Plans({ plans }) {
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? plans : plans.slice(0, PLANS_AT_FIRST);
  return (
    <div>
      <ul className="plan-outcomes">
        {shown.map(({ id, customerName, detail, dates }) => (
          <li key={id}>
            <b>{customerName}:</b> {detail}
            <p className="quiet">
              {dates.length > 0
                ? `Visits: ${dates.map(shortDate).join(' · ')}`
                : 'No visit follows.'}
            </p>
          </li>
        ))}
      </ul>
      {shown.length < plans.length && (
        <button type="button" className="plain" onClick={() => setShowsAll(true)}>
          {`Show all ${plans.length}`}
        </button>
      )}
    </div>
  );
}

/** @param {{ outcome: Outcome & { weeks?: ChangedWeek[] }, children?: import('react').ReactNode }} props */
export function Consequences({ outcome: { stops, unchanged, plans, warnings, weeks }, children }) {
  return (
    <>
      {warnings.map((warning) => (
        <Notice key={warning} tone="caution">
          {warning}
        </Notice>
      ))}
      {children}
      {plans.length > 0 && <Plans plans={plans} />}
      <WeekChange weeks={weeks} />
      <div>
        {plans.length === 0 && stops.length > 1 && (
          <Groups
            stops={stops.map((stop) => ({ heading: journeyOf(stop), name: stop.customerName }))}
          />
        )}
        <Groups
          stops={unchanged.map(({ reason, customerName, date }) => ({
            heading: `Left as is: ${reason}`,
            name: `${customerName}, ${shortDate(date)}`,
          }))}
        />
      </div>
    </>
  );
}
