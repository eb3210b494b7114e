/** The schedule's requests. Each carries the office's date, since the server may be in another zone. */
import { useQuery } from '@tanstack/react-query';
import { localDate } from '../../src/utils/rules/dates.js';
import { queryClient, useRead } from './queries.js';
import { request } from './request.js';

/** @import { Crew, Outcome } from '../../server/forms/schedule.js' */

/** @param {string} path */
const onToday = (path) => `${path}?today=${localDate(Date.now())}`;

/**
 * @param {string} path
 * @param {object} [body]
 * @returns {Promise<Outcome>}
 */
export const changeSchedule = (path, body) => request('PUT', onToday(path), body);

/**
 * What a change would do, kept live while it is on the page.
 * @param {string} path
 * @param {object | null} body Null while the form is incomplete.
 * @param {boolean} enabled
 * @returns {import('@tanstack/react-query').UseQueryResult<Outcome>}
 */
export function usePreview(path, body, enabled) {
  return useQuery({
    queryKey: ['preview', path, body],
    queryFn: () => request('PUT', `${onToday(path)}&preview=true`, body ?? {}, { writes: false }),
    enabled: enabled && body !== null,
    gcTime: 0,
  });
}

/**
 * @param {string} path
 * @param {object} [body]
 * @returns {Outcome | undefined}
 */
export const previewShown = (path, body) => queryClient.getQueryData(['preview', path, body]);

/** @returns {import('@tanstack/react-query').UseQueryResult<{ crews: Crew[], hasStops: boolean }>} */
export const useCrews = () => useRead('/crews');
