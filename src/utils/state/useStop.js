import { useSync } from './hooks.js';

/** Undefined once the stop has left the route. @param {string} stopId */
export const useStop = (stopId) => useSync(({ stopsById }) => stopsById.get(stopId));

/**
 * The state of each of a stop's photos that the server does not have yet, by id.
 * @param {string} stopId
 * @returns {Record<string, 'queued' | 'uploading' | 'failed' | undefined>}
 */
export const useUnsentPhotos = (stopId) =>
  useSync(({ unsent, uploading }) =>
    Object.fromEntries(
      unsent
        .filter(({ operation }) => operation.type === 'photo' && operation.stopId === stopId)
        .map(({ operation: { id }, state }) => [
          id,
          state === 'failed' ? 'failed' : id in uploading ? 'uploading' : 'queued',
        ]),
    ),
  );
