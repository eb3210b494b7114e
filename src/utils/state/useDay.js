import { useCrewSync, useSync } from './hooks.js';

/**
 * `stops` is undefined for a day that has not been fetched.
 * @param {string} date
 */
export function useDay(date) {
  return {
    stops: useSync(({ stopsByDate }) => stopsByDate.get(date)),
    failedStopIds: useSync(({ unsent }) =>
      unsent.flatMap(({ state, operation }) =>
        state === 'failed' && 'stopId' in operation ? [operation.stopId] : [],
      ),
    ),
    ...useSync(({ fetching, readProblem }) => ({ fetching, readProblem })),
    refetch: useCrewSync().refetch,
  };
}

/** @typedef {ReturnType<typeof useDay>} DayState */

/** Yesterday's stops that are neither done nor dealt with. Those that were begun come first. */
export const useUnfinished = () =>
  useSync(({ unfinished }) => [...unfinished].sort((a, b) => b.photos.length - a.photos.length));

/** The props of `StaleNotice`. While the route is current, a new read re-renders nothing. */
export const useFreshness = () =>
  useSync(({ online, readProblem, readAt, today }) => ({
    online,
    readProblem,
    staleSince: readProblem || !online ? readAt : null,
    today,
  }));
