import { Link } from 'react-router';
import { counted } from '../../server/forms/english.js';
import { useRead } from '../api/queries.js';
import { dateAndTime, duration, shortDate, timeOn, useToday } from '../dates.js';
import { showDialog } from '../parts/DialogHost.js';
import { Notice } from '../parts/Notice.js';
import { Loaded } from '../parts/Page.js';
import { useSettings } from '../settings/useSettings.js';
import { DownloadButton } from './DownloadButton.js';
import { HoursDialog } from './HoursDialog.js';

/** @import { HoursDay, Times } from '../../server/forms/reports.js' */

/** @type {(date: string, times: Times) => string} */
const timesInWords = (date, { start, end, breakMinutes }) =>
  `${timeOn(date, start)} – ${end ? timeOn(date, end) : '?'}${breakMinutes >= 0.5 ? `, break ${duration(breakMinutes)}` : ''}`;

/** @param {HoursDay[]} days */
const totalOf = (days) => duration(days.reduce((sum, { minutes }) => sum + (minutes ?? 0), 0));

/** @param {{ day: HoursDay }} props */
function Day({ day }) {
  const { date, end, minutes, removed, tapped, corrections } = day;
  const open = date < useToday() ? <span className="chip caution">Never ended</span> : 'Working';
  return (
    <li>
      <span>{shortDate(date)}</span>
      <span>
        {removed ? 'Removed' : timesInWords(date, day)}
        {tapped.map((times) => (
          <small key={times.start}>Tapped: {timesInWords(date, times)}</small>
        ))}
        {corrections.map((one, n) => (
          <small key={n}>
            {one.author}, {dateAndTime(one.at)}: {one.removed ? 'removed' : timesInWords(date, one)}
          </small>
        ))}
      </span>
      <span className="actions">
        <strong>{end === null ? open : minutes !== null && duration(minutes)}</strong>
        <button
          aria-label={`Correct ${day.name}, ${shortDate(date)}`}
          onClick={() => showDialog(<HoursDialog day={day} />)}
        >
          Correct
        </button>
      </span>
    </li>
  );
}

/** @param {{ days: HoursDay[], query: string }} props */
function People({ days, query }) {
  const today = useToday();
  const trackHours = useSettings().data?.trackHours ?? true;
  const neverEnded = days.filter(({ end, date }) => end === null && date < today).length;
  const people = [...new Set(days.map(({ personId }) => personId))].map((id) =>
    days.filter(({ personId }) => personId === id),
  );
  return (
    <div className="stack">
      <div className="actions">
        <p className="grow">
          <strong className="report-total">{totalOf(days)}</strong> in all
        </p>
        <button onClick={() => showDialog(<HoursDialog />)}>Add a day</button>
        <DownloadButton main path={`/hours.csv?${query}`}>
          Download hours
        </DownloadButton>
      </div>
      {!trackHours && (
        <Notice>
          <p>
            The crews do not record their hours in the app. Turn that on in{' '}
            <Link to="/office/settings">Settings</Link>.
          </p>
        </Notice>
      )}
      {neverEnded > 0 && (
        <Notice tone="caution">
          Never ended, and so not counted: {counted(neverEnded, 'day')}. Ask when the work ended,
          and enter it with Correct.
        </Notice>
      )}
      {days.length === 0 && <p className="empty quiet">Nobody has hours on these days.</p>}
      {people.map((own) => (
        <section key={own[0].personId} aria-label={own[0].name}>
          <div className="person-total">
            <h2>{own[0].name}</h2>
            <strong>{totalOf(own)}</strong>
          </div>
          <ul className="bill-lines">
            {own.map((day) => (
              <Day key={day.id} day={day} />
            ))}
          </ul>
        </section>
      ))}
    </div>
  );
}

/** @param {{ query: string }} props */
export function Hours({ query }) {
  /** @type {import('@tanstack/react-query').UseQueryResult<{ days: HoursDay[] }>} */
  const read = useRead(`/hours?${query}`, { follows: 'office' });
  return <Loaded read={read}>{({ days }) => <People days={days} query={query} />}</Loaded>;
}
