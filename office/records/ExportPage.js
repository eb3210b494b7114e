import { useMutation } from '@tanstack/react-query';
import moment from 'moment';
import { useState } from 'react';
import { localDate } from '../../src/utils/rules/dates.js';
import { exportFileName, exportRange } from '../../server/forms/records.js';
import { API } from '../api/request.js';
import { fullDate, useToday } from '../dates.js';
import { DateField } from '../parts/DateField.js';
import { showDialog } from '../parts/DialogHost.js';
import { ErrorNotice, Notice } from '../parts/Notice.js';
import { Page } from '../parts/Page.js';
import { DownloadDialog } from './DownloadDialog.js';

/** @typedef {{ from: string, to: string }} Range */

const TIMEOUT_MS = 300_000;
const TIME_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;

const PERIODS = /** @type {const} */ ([
  ['This week', 'isoWeek', 0],
  ['Last week', 'isoWeek', 1],
  ['This month', 'month', 0],
  ['Last month', 'month', 1],
]);

/**
 * @param {string} today
 * @param {(typeof PERIODS)[number]} period
 */
function rangeOf(today, [, unit, ago]) {
  const day = moment(today).subtract(ago, unit === 'month' ? 'months' : 'weeks');
  return { from: localDate(+day.startOf(unit)), to: localDate(+day.endOf(unit)) };
}

/**
 * Saves the file only once all of it is here, so that half a week is never billed as the whole.
 * @param {Range} range
 */
async function download(range) {
  const { error } = exportRange.safeParse(range);
  if (error) throw new Error(error.issues[0].message);
  const query = new URLSearchParams({ ...range, timeZone: TIME_ZONE });
  const cutOff = () => Promise.reject(new Error('The export did not arrive whole. Try again.'));
  const response = await fetch(`${API}/visits.csv?${query}`, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(cutOff);
  if (!response.ok) throw new Error((await response.json().catch(cutOff)).error.message);

  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob().catch(cutOff));
  link.download = exportFileName(range);
  link.click();
  URL.revokeObjectURL(link.href);
  return link.download;
}

export function ExportPage() {
  const today = useToday();
  const [range, setRange] = useState(() => rangeOf(today, PERIODS[0]));
  // A day's field keeps its own text, so a period's button makes it anew.
  const [periodsChosen, setPeriodsChosen] = useState(0);
  const exporting = useMutation({ mutationFn: download });

  /** @param {Partial<Range>} change */
  function choose(change) {
    setRange({ ...range, ...change });
    if (!exporting.isPending) exporting.reset();
  }

  /** @param {(typeof PERIODS)[number]} period */
  function choosePeriod(period) {
    choose(rangeOf(today, period));
    setPeriodsChosen(periodsChosen + 1);
  }

  /** @param {import('react').SyntheticEvent} event */
  function submit(event) {
    event.preventDefault();
    if (!exporting.isPending) exporting.mutate(range);
  }

  /**
   * @param {string} label
   * @param {keyof Range} end
   */
  const dayField = (label, end) => (
    <DateField
      key={`${end} ${periodsChosen}`}
      label={label}
      hint={range[end] && fullDate(range[end])}
      defaultValue={range[end]}
      onDate={(date) => choose({ [end]: date })}
    />
  );

  return (
    <Page
      title="Export visits"
      narrow
      actions={
        <button onClick={() => showDialog(<DownloadDialog date={today} />)}>
          Download the schedule
        </button>
      }
    >
      <p>
        A spreadsheet with one row for each visit: its status, when and by whom, the skip reason,
        notes and photo counts, and your sheet’s own columns, such as Price. It holds gate notes
        too. Times are for {TIME_ZONE}.
      </p>
      <form className="stack" noValidate onSubmit={submit}>
        <div className="actions">
          {PERIODS.map((period) => (
            <button key={period[0]} type="button" onClick={() => choosePeriod(period)}>
              {period[0]}
            </button>
          ))}
        </div>
        <div className="columns">
          {dayField('First day', 'from')}
          {dayField('Last day', 'to')}
        </div>
        <div className="actions">
          <button className="next" aria-busy={exporting.isPending}>
            {exporting.isPending ? 'Exporting…' : 'Download CSV'}
          </button>
        </div>
        <ErrorNotice error={exporting.error} />
        {exporting.data && <Notice tone="done">Downloaded {exporting.data}.</Notice>}
      </form>
    </Page>
  );
}
