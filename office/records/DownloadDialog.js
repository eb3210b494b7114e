import { useState } from 'react';
import { API } from '../api/request.js';
import { DateField } from '../parts/DateField.js';
import { Dialog } from '../parts/Dialog.js';
import { closeDialog } from '../parts/DialogHost.js';

/** @param {{ date: string }} props */
export function DownloadDialog({ date }) {
  const [from, setFrom] = useState(date);
  const [to, setTo] = useState('');
  const backwards = Boolean(to) && to < from;
  const query = new URLSearchParams({ from, ...(to && { to }) });
  return (
    <Dialog title="Download the schedule" onClose={closeDialog}>
      <p>A CSV sheet that you can edit and load back. Keep its Stop ID column.</p>
      <div className="columns">
        <DateField
          label="From"
          error={from ? undefined : 'Choose a day.'}
          defaultValue={date}
          onDate={setFrom}
        />
        <DateField
          label="To"
          hint="Left empty, every later day."
          error={backwards ? 'This is before the first day.' : undefined}
          onDate={setTo}
        />
      </div>
      <div className="actions end">
        <button onClick={closeDialog}>Back</button>
        {from && !backwards ? (
          <a className="button next" href={`${API}/schedule.csv?${query}`} download>
            Download
          </a>
        ) : (
          <button className="next" disabled>
            Download
          </button>
        )}
      </div>
    </Dialog>
  );
}
