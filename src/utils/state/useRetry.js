import { useCallback } from 'react';
import { Failure } from '../rules/failure.js';
import { useCrewSync, useServices } from './hooks.js';

/**
 * Gives a function that sends some unsent work again, or all of it. While the server is out of
 * reach it only says so: refused work that is queued again loses its reason, and shows as done.
 */
export function useRetry() {
  const crew = useCrewSync();
  const { session, toasts } = useServices();
  return useCallback(
    async (/** @type {string[]} */ ...ids) => {
      const outage = await session.reach.check();
      if (outage) return toasts.showError(new Failure('offline', { code: outage }));
      const sent = ids.length > 0 ? Promise.all(ids.map(crew.retry)) : crew.retryAll();
      await sent.catch(toasts.showError);
    },
    [crew, session, toasts],
  );
}
