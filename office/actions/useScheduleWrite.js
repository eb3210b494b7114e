import { useWrite } from '../api/queries.js';
import { changeSchedule, previewShown } from '../api/schedule.js';
import { closeDialog } from '../parts/DialogHost.js';
import { tell } from '../parts/Message.js';

/** @import { Outcome } from '../../server/forms/schedule.js' */

const NAMED_AT_MOST = 3;

/** @param {Outcome} outcome */
const caveatsOf = ({ warnings, unchanged }) => [
  ...warnings,
  ...unchanged.map(({ customerName, reason }) => `Left as is: ${customerName}. ${reason}`),
];

/**
 * Green only when it went as foreseen: a crew may finish a stop after the preview.
 * @param {Outcome} outcome
 * @param {Outcome} [preview]
 */
function tellOutcome(outcome, preview) {
  const { summary, undo } = outcome;
  const foreseen = new Set(preview && caveatsOf(preview));
  const caveats = caveatsOf(outcome).filter((caveat) => !foreseen.has(caveat));
  const more =
    caveats.length > NAMED_AT_MOST ? [`And ${caveats.length - NAMED_AT_MOST} more.`] : [];
  tell([summary, ...caveats.slice(0, NAMED_AT_MOST), ...more].join(' '), {
    tone: caveats.length > 0 ? 'caution' : 'done',
    undo: undo ? () => changeSchedule('/undo', undo).then(tellOutcome) : undefined,
  });
}

/**
 * A dialog's change of the schedule. Once it is made, the page says what it did and offers its Undo.
 * @param {string} path
 * @param {() => void} [onDone]
 */
export function useScheduleWrite(path, onDone) {
  return useWrite((/** @type {object | undefined} */ body) => changeSchedule(path, body), {
    onSuccess(outcome, body) {
      tellOutcome(outcome, previewShown(path, body));
      closeDialog();
      onDone?.();
    },
  });
}
