import { useState } from 'react';
import { addDays, localDate, longDate } from '../src/utils/rules/dates.js';
import { messageOf } from '../src/utils/rules/words.js';
import { CrewRoute } from './CrewRoute.js';
import { DeletionRequests } from './DeletionRequests.js';
import { request } from './request.js';
import { SheetUpload } from './SheetUpload.js';
import { useLiveDay } from './useLiveDay.js';

/** @typedef {(path: string, body?: object) => void} Change Its result arrives as a live update. */

/** @param {{ onSignedOut: () => void }} props */
export function Office({ onSignedOut }) {
  const [date, setDate] = useState(() => localDate(Date.now()));
  const { day, problem } = useLiveDay(date, onSignedOut);
  const [failure, setFailure] = useState('');

  /** @param {unknown} error */
  const fail = (error) => setFailure(messageOf(error));
  /** @type {Change} */
  const change = (path, body) => void request('PUT', path, body).then(() => setFailure(''), fail);

  return (
    <>
      <header>
        <h1>{longDate(date)}</h1>
        <nav aria-label="Choose a day">
          <button aria-label="Previous day" onClick={() => setDate(addDays(date, -1))}>
            ‹
          </button>
          <input
            type="date"
            aria-label="Day"
            max="9999-12-31"
            value={date}
            onChange={({ target }) => target.value && setDate(target.value)}
          />
          <button aria-label="Next day" onClick={() => setDate(addDays(date, 1))}>
            ›
          </button>
        </nav>
        <button onClick={() => request('DELETE', '/session').then(onSignedOut, fail)}>
          Sign out
        </button>
      </header>
      <div className="alerts">
        {problem && (
          <p role="alert" className="notice caution">
            Not up to date. {problem}
          </p>
        )}
        {failure && (
          <p role="alert" className="notice danger">
            {failure}
          </p>
        )}
      </div>
      <main>
        <SheetUpload />
        {!day && !problem && <p role="status">Loading…</p>}
        {day && <DeletionRequests requests={day.deletionRequests} change={change} />}
        {day?.crews.length === 0 && (
          <p className="empty">No stops on this day. Pick another day, or upload a route sheet.</p>
        )}
        <div className="crews">
          {day?.crews.map((crew) => (
            <CrewRoute key={crew.id} crew={crew} date={date} change={change} />
          ))}
        </div>
      </main>
    </>
  );
}
