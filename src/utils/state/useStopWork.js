import { useTranslation } from 'react-i18next';
import { UNDO_MS } from '../rules/limits.js';
import { decidingChange } from '../rules/stops.js';
import { changeLine } from '../words/stops.js';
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

  function stopNow() {
    const { goneStops, stopsById } = crew.store.getState();
    return goneStops.get(stopId) ?? stopsById.get(stopId);
  }
  /** A message outlasts its screen, so each names the customer. */
  const named = () => ({ name: stopNow()?.customerName });

  /**
   * @param {Claim} claim
   * @param {{ undo: () => unknown, ms: number }} [offer]
   */
  function tell({ operationId, message, status }, offer) {
    function isTrue() {
      const { unsent } = crew.store.getState();
      const entry = unsent.find(({ operation }) => operation.id === operationId);
      const stop = stopNow();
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

  /**
   * A crewmate's own completion or skip outlasts this user's Undo, and the message then says so.
   * @param {string} operationId
   * @param {string} reopened What to say if the stop is open again.
   */
  function tellUndone(operationId, reopened) {
    const stop = stopNow();
    const deciding = stop && stop.status !== 'scheduled' && decidingChange(stop);
    if (!deciding) return tell({ operationId, message: reopened, status: 'scheduled' });
    const change = changeLine(t, deciding, stop.date);
    const message = t('stop.undoneButStands', { ...named(), change });
    return tell({ operationId, message, status: deciding.status });
  }

  return {
    /** @param {() => void} onUndone */
    async complete(onUndone) {
      const tappedAt = Date.now();
      const operationId = await crew.complete(stopId);
      device.signalSuccess();
      const message = t('stop.completed', named());
      offerUndo({ operationId, message, status: 'completed' }, tappedAt, async () => {
        tellUndone(await crew.undo(stopId, operationId), t('stop.completionUndone', named()));
        onUndone();
      });
    },

    /** @param {Parameters<typeof crew.skip>[1]} form */
    async skip(form) {
      const tappedAt = Date.now();
      const operationId = await crew.skip(stopId, form);
      const message = t('stop.skipped', named());
      offerUndo({ operationId, message, status: 'skipped' }, tappedAt, async () =>
        tellUndone(await crew.undo(stopId, operationId), t('stop.unskipped', named())),
      );
    },

    async unskip() {
      tellUndone(await crew.unskip(stopId), t('stop.unskipped', named()));
    },

    /** @type {(text: string, options: { pinned: boolean }) => Promise<void>} */
    async addNote(text, options) {
      const operationId = await crew.addNote(stopId, text, options);
      tell({ operationId, message: t('note.saved', named()) });
    },

    /** @param {string} noteId */
    async unpinNote(noteId) {
      tell({
        operationId: await crew.unpinNote(stopId, noteId),
        message: t('note.unpinned', named()),
      });
    },

    /** @param {Parameters<typeof crew.addExtra>[1]} extra */
    async addExtra(extra) {
      tell({ operationId: await crew.addExtra(stopId, extra), message: t('extra.saved', named()) });
    },

    /** @param {string} extraId */
    async removeExtra(extraId) {
      const operationId = await crew.removeExtra(stopId, extraId);
      tell({ operationId, message: t('extra.removed', named()) });
    },

    /** @param {string} photoId */
    tellPhotoSaved(photoId) {
      tell({ operationId: photoId, message: t('photo.saved', named()) });
    },

    /** @param {string} photoId */
    async removePhoto(photoId) {
      tell({
        operationId: await crew.removePhoto(stopId, photoId),
        message: t('photo.removed', named()),
      });
    },

    /**
     * @param {string} photoId
     * @param {import('../rules/forms.js').Phase} phase
     */
    async movePhoto(photoId, phase) {
      const operationId = await crew.setPhotoPhase(stopId, photoId, phase);
      tell({ operationId, message: t(`photo.movedTo.${phase}`, named()) });
    },
  };
}
