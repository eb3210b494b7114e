import { nanoid } from 'nanoid';
import { useState } from 'react';
import { useWrite } from '../api/queries.js';
import { paramsOf } from '../api/request.js';
import { changeSchedule, shownVersion } from '../api/schedule.js';
import { shortDate } from '../dates.js';
import { closeDialog } from '../parts/DialogHost.js';
import { tell } from '../parts/Message.js';

/** @import { Outcome } from '../../server/forms/schedule.js' */

const NAMED_AT_MOST = 3;
const SAVED_BEFORE =
  'Your first try was saved after all, as the form stood then. Go back, look at it, and change it from there.';

/** @param {Outcome} outcome */
const caveatsOf = ({ warnings, unchanged }) => [
  ...warnings,
  ...unchanged.map(
    ({ customerName, date, reason }) =>
      `Left as is: ${customerName}, ${shortDate(date)}. ${reason}`,
  ),
];

/**
 * Says what a change did, with its Undo. It is green only when it went as foreseen, since a crew may
 * finish a stop after the preview.
 * @param {Outcome} outcome
 * @param {Outcome} [preview]
 */
function tellOutcome(outcome, preview) {
  const { summary, changed, undo } = outcome;
  const foreseen = new Set(preview && caveatsOf(preview));
  const caveats = caveatsOf(outcome).filter((caveat) => !foreseen.has(caveat));
  const more =
    caveats.length > NAMED_AT_MOST ? [`And ${caveats.length - NAMED_AT_MOST} more.`] : [];
  const key = nanoid();
  tell([summary, ...caveats.slice(0, NAMED_AT_MOST), ...more].join(' '), {
    tone: changed && caveats.length === 0 ? 'done' : 'caution',
    undo: undo ? () => changeSchedule('/undo', undo, { key }).then(tellOutcome) : undefined,
  });
}

/**
 * One form's change of the schedule. It has one key, so however often it is sent, it is made once.
 * It is based on what the page showed when the form opened, until its author says that they have
 * seen someone else's change. A second click alone never overrides one.
 * @param {string} path
 * @param {(outcome: Outcome) => void} [onDone]
 * @param {number} [firstVersion]
 */
export function useScheduleWrite(path, onDone, firstVersion) {
  const [key] = useState(nanoid);
  const [version, setVersion] = useState(() => firstVersion ?? shownVersion());

  const write = useWrite(
    (/** @type {{ body?: object, preview?: Outcome }} */ { body }) =>
      changeSchedule(path, body, { key, version }),
    {
      onSuccess(outcome, { preview }) {
        tellOutcome(outcome, preview);
        closeDialog();
        onDone?.(outcome);
      },
    },
  );

  return {
    /** @type {(body?: object, preview?: Outcome) => void} */
    mutate: (body, preview) => write.mutate({ body, preview }),
    isPending: write.isPending,
    error: paramsOf(write.error).keyUsed ? new Error(SAVED_BEFORE) : write.error,
    version,
    /** @param {number} changeId */
    acknowledge(changeId) {
      setVersion(changeId);
      write.reset();
    },
  };
}
