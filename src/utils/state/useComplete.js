import { UNDO_MS } from '../rules/limits.js';
import { useCrewSync, useServices } from './hooks.js';

/** Completes a stop. The cue and the toast come only once the completion is saved. */
export function useComplete() {
  const crew = useCrewSync();
  const { toasts, device } = useServices();

  /** @param {import('../rules/snapshot.js').Stop} stop */
  return async ({ id, customerName }) => {
    const undoUntil = Date.now() + UNDO_MS;
    const completionId = await crew.complete(id);
    device.signalSuccess();

    function offerUndo() {
      const message = `Completed ${customerName}`;
      const dismiss = toasts.show({ message, undo, stopId: id }, undoUntil - Date.now());
      async function undo() {
        dismiss();
        try {
          await crew.undo(id, completionId);
          toasts.show({ message: 'Completion undone' });
        } catch (error) {
          offerUndo();
          toasts.showError(error);
        }
      }
    }
    offerUndo();
  };
}
