import { useTranslation } from 'react-i18next';
import { UNDO_MS } from '../rules/limits.js';
import { useCrewSync, useServices } from './hooks.js';

/**
 * @import { Status } from '../rules/snapshot.js'
 * @typedef {{ operationId: string, message: string, status?: Status }} Claim
 *   What a message tells the user: this work was saved, and gave the stop this status.
 */

/**
 * Work on one stop. A message follows once it is saved, and goes as soon as it is no longer true.
 * @param {string} stopId
 */
export function useStopWork(stopId) {
  const { t } = useTranslation();
  const crew = useCrewSync();
  const { toasts, device } = useServices();

  /**
   * @param {Claim} claim
   * @param {{ undo: () => unknown, ms: number }} [offer]
   */
  function tell({ operationId, message, status }, offer) {
    function isTrue() {
      const { unsent, stopsById } = crew.store.getState();
      const entry = unsent.find(({ operation }) => operation.id === operationId);
      const stop = stopsById.get(stopId);
      return entry?.state !== 'failed' && (!status || !stop || stop.status === status);
    }
    if (!isTrue()) return () => {};
    const onGone = crew.store.subscribe(() => isTrue() || dismiss());
    const dismiss = toasts.show({ message, stopId, undo: offer?.undo, onGone }, offer?.ms);
    return dismiss;
  }

  /**
   * @param {Claim} claim
   * @param {number} tappedAt
   * @param {() => Promise<unknown>} takeBack
   */
  function offerUndo(claim, tappedAt, takeBack) {
    const dismiss = tell(claim, { undo, ms: tappedAt + UNDO_MS - Date.now() });
    async function undo() {
      dismiss();
      try {
        await takeBack();
      } catch (error) {
        offerUndo(claim, tappedAt, takeBack);
        toasts.showError(error);
      }
    }
  }

  async function unskip() {
    const operationId = await crew.unskip(stopId);
    tell({ operationId, message: t('stop.unskipped'), status: 'scheduled' });
  }

  /** @param {string} completionId */
  async function uncomplete(completionId) {
    const operationId = await crew.undo(stopId, completionId);
    tell({ operationId, message: t('stop.completionUndone') });
  }

  return {
    unskip,

    /** @param {string} name The customer's. */
    async complete(name) {
      const tappedAt = Date.now();
      const operationId = await crew.complete(stopId);
      device.signalSuccess();
      const message = t('stop.completed', { name });
      offerUndo({ operationId, message, status: 'completed' }, tappedAt, () =>
        uncomplete(operationId),
      );
    },

    /** @param {Parameters<typeof crew.skip>[1]} form */
    async skip(form) {
      const tappedAt = Date.now();
      const operationId = await crew.skip(stopId, form);
      offerUndo({ operationId, message: t('stop.skipped'), status: 'skipped' }, tappedAt, unskip);
    },

    /** @param {string} text */
    async addNote(text) {
      tell({ operationId: await crew.addNote(stopId, text), message: t('note.saved') });
    },

    /** @param {string} photoId */
    async removePhoto(photoId) {
      tell({ operationId: await crew.removePhoto(stopId, photoId), message: t('photo.removed') });
    },

    /**
     * @param {string} photoId
     * @param {import('../rules/forms.js').Phase} phase
     */
    async movePhoto(photoId, phase) {
      const operationId = await crew.setPhotoPhase(stopId, photoId, phase);
      tell({ operationId, message: t(`photo.movedTo.${phase}`) });
    },
  };
}
