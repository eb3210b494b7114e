import { useEffect } from 'react';
import { useRead, useWrite } from '../api/queries.js';
import { changeSchedule } from '../api/schedule.js';
import { BROWSER_TIME_ZONE, setTimeZone, useTimeZone } from '../dates.js';

/** @import { Settings } from '../../server/forms/settings.js' */

/** @returns {import('@tanstack/react-query').UseQueryResult<Settings & { timeZoneChosen: boolean, version: number }>} */
export const useSettings = () => useRead('/settings');

/**
 * Puts the page on the business's clock. A business that has never chosen a time zone gets this
 * browser's, which is a far better guess than its server's. There is no zone until that choice is
 * saved or has failed, since a form that opened before it would take it for someone else's change.
 */
export function useBusinessTimeZone() {
  const { data } = useSettings();
  const lacksZone = data?.timeZoneChosen === false;
  const { mutate: choose, isError } = useWrite(() =>
    changeSchedule('/settings', { timeZone: BROWSER_TIME_ZONE }),
  );
  const timeZone = lacksZone ? isError && BROWSER_TIME_ZONE : data?.timeZone;

  useEffect(() => {
    if (lacksZone) choose();
  }, [lacksZone, choose]);
  useEffect(() => {
    if (timeZone) setTimeZone(timeZone);
  }, [timeZone]);
  return useTimeZone();
}
