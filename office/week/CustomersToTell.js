import { useRef, useState } from 'react';
import { shortDate } from '../dates.js';
import { Dialog } from '../parts/Dialog.js';
import { closeDialog } from '../parts/DialogHost.js';
import { Field } from '../parts/Field.js';

/**
 * After a push: each customer who was moved, with the number and the new day.
 * @param {{ outcome: import('../../server/forms/schedule.js').Outcome }} props
 */
export function CustomersToTell({ outcome: { summary, stops } }) {
  const list = useRef(/** @type {HTMLInputElement | null} */ (null));
  const [said, setSaid] = useState('');
  const lines = stops.flatMap(({ customerName, phone, date, to }) =>
    to
      ? `${customerName}, ${phone || 'no number'}: ${shortDate(to.date)} (was ${shortDate(date)})`
      : [],
  );
  const text = [...new Set(lines)].join('\n');

  async function copy() {
    try {
      await navigator.clipboard.writeText(text);
      setSaid('Copied.');
    } catch {
      // A browser may refuse a page the clipboard.
      list.current?.select();
      setSaid('The list is selected. Copy it with Ctrl+C or ⌘C.');
    }
  }

  return (
    <Dialog title="Customers to tell" onClose={closeDialog} wide>
      <p>{summary}</p>
      <Field
        ref={list}
        as="textarea"
        label="Their numbers and new days"
        rows={12}
        readOnly
        value={text}
      />
      <div className="actions end">
        <p role="status">{said}</p>
        <button onClick={closeDialog}>Close</button>
        <button className="next" onClick={copy}>
          Copy the list
        </button>
      </div>
    </Dialog>
  );
}
