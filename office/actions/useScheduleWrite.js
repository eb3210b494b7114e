import { useWrite } from '../api/queries.js';
import { changeSchedule } from '../api/schedule.js';
import { closeDialog } from '../parts/DialogHost.js';
import { tell } from '../parts/Message.js';

/**
 * A dialog's change of the schedule. Once it is made, the page says what it did and offers its Undo.
 * @param {string} path
 * @param {() => void} [onDone]
 */
export function useScheduleWrite(path, onDone) {
  return useWrite((/** @type {object | undefined} */ body) => changeSchedule(path, body), {
    onSuccess({ summary, undo }) {
      closeDialog();
      onDone?.();
      tell(summary, undo ? () => changeSchedule('/undo', undo) : undefined);
    },
  });
}
