import { useCrewSync, useSync } from './hooks.js';

/** `stops` is undefined for a day that has not been fetched. @param {string} date */
export function useDay(date) {
  return {
    stops: useSync(({ stopsByDate }) => stopsByDate.get(date)),
    ...useSync(({ fetching, fetchError }) => ({ fetching, fetchError })),
    refetch: useCrewSync().refetch,
  };
}

/** @typedef {ReturnType<typeof useDay>} DayState */
