import { useState } from 'react';
import { Choice } from '../parts/Field.js';
import { DownloadButton } from './DownloadButton.js';

/** @param {{ query: string }} props */
export function Exports({ query }) {
  const [completedOnly, setCompletedOnly] = useState(false);
  const [isEveryDay, setEveryDay] = useState(true);
  const days = isEveryDay ? '' : `?${query}`;
  return (
    <div className="columns">
      <section className="stack" aria-label="Visits">
        <h2>Visits, for your books</h2>
        <p>
          A row for each visit of these days: its status, when and by whom, notes, extra work and
          prices, and your sheet’s own columns. It holds no gate notes.
        </p>
        <Choice
          label="Completed visits only"
          checked={completedOnly}
          onChange={({ target }) => setCompletedOnly(target.checked)}
        />
        <div className="actions">
          <DownloadButton main path={`/visits.csv?${query}&completedOnly=${completedOnly}`}>
            Download visits
          </DownloadButton>
        </div>
      </section>
      <section className="stack" aria-label="Schedule">
        <h2>The schedule, to edit</h2>
        <p>
          A route sheet that you can change in a spreadsheet and load back. Keep its last columns.
          It holds gate notes.
        </p>
        <Choice
          label="All coming days, not only these"
          checked={isEveryDay}
          onChange={({ target }) => setEveryDay(target.checked)}
        />
        <div className="actions">
          <DownloadButton path={`/schedule.xlsx${days}`}>Download for Excel</DownloadButton>
          <DownloadButton path={`/schedule.csv${days}`}>Download as CSV</DownloadButton>
        </div>
      </section>
    </div>
  );
}
