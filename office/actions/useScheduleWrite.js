import { useWrite } from '../api/queries.js';
import { changeSchedule } from '../api/schedule.js';
import { closeDialog } from '../parts/DialogHost.js';
import { tell } from '../parts/Message.js';

const NAMED_AT_MOST = 3;

/**
 * Green only when all that was asked for was done: a crew may finish a stop after its preview.
 * @param {import('../../src/utils/rules/schedule.js').Outcome} outcome
 */
function tellOutcome({ summary, unchanged, warnings, undo }) {
  const left = unchanged.map(
    ({ customerName, reason }) => `Left as is: ${customerName}. ${reason}`,
  );
  const caveats = [...warnings, ...left];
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
    onSuccess(outcome) {
      closeDialog();
      onDone?.();
      tellOutcome(outcome);
    },
  });
}
