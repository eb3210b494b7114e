import { counted } from '../../server/forms/english.js';
import { usePreview } from '../api/schedule.js';
import { shortDate } from '../dates.js';
import { FormDialog } from '../parts/Dialog.js';
import { closeDialog } from '../parts/DialogHost.js';
import { ErrorNotice, Notice } from '../parts/Notice.js';
import { useScheduleWrite } from './useScheduleWrite.js';
import './actions.css';

/** @import { Outcome } from '../../server/forms/schedule.js' */

/** @param {Outcome['stops'][number]} stop */
function journeyOf({ date, crew, to }) {
  const from = shortDate(date);
  if (!to) return `${from} · ${crew}`;
  return to.crew === crew
    ? `${from} → ${shortDate(to.date)}`
    : `${from} · ${crew} → ${shortDate(to.date)} · ${to.crew}`;
}

/**
 * Stops that share a heading stand together, so that a week's push reads in a few lines.
 * @param {{ stops: { heading: string, customerName: string }[] }} props
 */
function Groups({ stops }) {
  const headings = [...new Set(stops.map(({ heading }) => heading))];
  return headings.map((heading) => {
    const names = stops.filter((stop) => stop.heading === heading).map((stop) => stop.customerName);
    return (
      <details key={heading} open={headings.length <= 3}>
        <summary>
          {heading} <span className="quiet">{counted(names.length, 'stop')}</span>
        </summary>
        <p>{names.join(' · ')}</p>
      </details>
    );
  });
}

/** @param {{ outcome: Outcome }} props */
function Consequences({ outcome: { summary, stops, unchanged, warnings } }) {
  return (
    <>
      <Notice>{summary}</Notice>
      {warnings.map((warning) => (
        <Notice key={warning} tone="caution">
          {warning}
        </Notice>
      ))}
      <div>
        <Groups stops={stops.map((stop) => ({ ...stop, heading: journeyOf(stop) }))} />
        <Groups
          stops={unchanged.map((stop) => ({ ...stop, heading: `Left as is: ${stop.reason}` }))}
        />
      </div>
    </>
  );
}

/**
 * Says what a change will do, in the server's own words, before it lets the change be made.
 * @param {object} props
 * @param {string} props.title
 * @param {string} props.action
 * @param {string} props.path
 * @param {object | null} props.body Null while the form is incomplete.
 * @param {string} [props.missing] What the incomplete form still needs.
 * @param {boolean} [props.aboutStops] Such a change is pointless when it touches none.
 * @param {boolean} [props.danger]
 * @param {() => void} [props.onDone]
 * @param {import('react').ReactNode} [props.children] The form's fields.
 */
export function PreviewDialog({
  path,
  body,
  missing,
  aboutStops = true,
  onDone,
  children,
  ...dialog
}) {
  const write = useScheduleWrite(path, onDone);
  const { data, error } = usePreview(path, body, !write.isPending);
  const outcome = error ? undefined : data;
  const doesNothing = aboutStops && outcome?.stops.length === 0;
  return (
    <FormDialog
      {...dialog}
      write={{ isPending: write.isPending, error: error ? null : write.error }}
      disabled={!outcome || doesNothing}
      onSubmit={() => body && write.mutate(body)}
      onClose={closeDialog}
    >
      {children}
      <div className="consequences">
        <ErrorNotice error={error} />
        {outcome && <Consequences outcome={outcome} />}
        {!outcome && !error && <Notice>{body ? 'Working out what this will do…' : missing}</Notice>}
      </div>
    </FormDialog>
  );
}
