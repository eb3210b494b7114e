import { useEffect } from 'react';
import { useRead, useWrite } from '../api/queries.js';
import { changeSchedule } from '../api/schedule.js';
import { BROWSER_TIME_ZONE, setTimeZone, useTimeZone } from '../dates.js';

/** @import { Settings } from '../../server/forms/settings.js' */

/** @returns {import('@tanstack/react-query').UseQueryResult<Settings & { timeZoneChosen: boolean }>} */
export const useSettings = () => useRead('/settings');

/**
 * Puts the page on the business's clock. A business that has never chosen a time zone gets this
 * browser's, which is a far better guess than its server's.
 */
export function useBusinessTimeZone() {
  const { data } = useSettings();
  const lacksZone = data?.timeZoneChosen === false;
  const timeZone = lacksZone ? BROWSER_TIME_ZONE : data?.timeZone;
  const { mutate: choose } = useWrite(() => changeSchedule('/settings', { timeZone }));

  useEffect(() => {
    if (timeZone) setTimeZone(timeZone);
    if (lacksZone) choose();
  }, [timeZone, lacksZone, choose]);
  return useTimeZone();
}
