import { useSync } from './hooks.js';

/**
 * A stop's work that will not be sent unless someone acts.
 * @param {string} stopId
 */
export const useFailedWork = (stopId) =>
  useSync(({ unsent }) =>
    unsent.filter(
      ({ state, operation }) =>
        state === 'failed' && 'stopId' in operation && operation.stopId === stopId,
    ),
  );

/**
 * Tells how far each of a stop's photos has got.
 * @param {string} stopId
 */
export function useUploadState(stopId) {
  /** @type {Record<string, 'queued' | 'uploading' | 'failed' | undefined>} */
  const onThisPhone = useSync(({ unsent, uploading }) =>
    Object.fromEntries(
      unsent
        .filter(({ operation }) => operation.type === 'photo' && operation.stopId === stopId)
        .map(({ operation: { id }, state }) => [
          id,
          state === 'failed' ? 'failed' : id in uploading ? 'uploading' : 'queued',
        ]),
    ),
  );
  /** @param {import('../rules/snapshot.js').Photo} photo */
  return ({ id, received }) => onThisPhone[id] ?? (received === 'full' ? 'uploaded' : 'elsewhere');
}
