/** The schedule's requests. A change is made once, and never over one that its author has not seen. */
import { useQuery } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import { queryClient, useRead } from './queries.js';
import { request } from './request.js';
import { useSession } from './session.js';

/**
 * @import { UseQueryResult } from '@tanstack/react-query'
 * @import { Crew, Outcome } from '../../server/forms/schedule.js'
 */

// Shortening every route of a large business takes a while.
const TIMEOUT_MS = 60_000;

/** The oldest version of the schedule that is on the page. */
export function shownVersion() {
  const versions = queryClient
    .getQueryCache()
    .findAll({ type: 'active', predicate: ({ meta }) => meta?.follows !== 'nothing' })
    .flatMap(({ state }) => /** @type {{ version?: number }} */ (state.data)?.version ?? []);
  return versions.length > 0 ? Math.min(...versions) : 0;
}

/**
 * @param {string} path
 * @param {object} [body]
 * @param {{ key?: string, version?: number }} [attempt] Trying again takes the same key.
 * @returns {Promise<Outcome>}
 */
export const changeSchedule = (
  path,
  body = {},
  { key = nanoid(), version = shownVersion() } = {},
) =>
  request('PUT', path, body, {
    timeoutMs: TIMEOUT_MS,
    headers: { 'idempotency-key': key, 'if-match': `"${version}"` },
  });

/**
 * What a change would do. It is worked out once, since that holds up the crews' writes.
 * @param {string} path
 * @param {object | null} body Null while the form is incomplete.
 * @param {number} version
 * @returns {UseQueryResult<Outcome>}
 */
export function usePreview(path, body, version) {
  // One that failed because the session had ended is tried again after the sign-in.
  const { signedIn } = useSession();
  const options = { writes: false, timeoutMs: TIMEOUT_MS, headers: { 'if-match': `"${version}"` } };
  return useQuery({
    queryKey: ['preview', path, body, version],
    queryFn: () => request('PUT', `${path}?preview=true`, body ?? {}, options),
    enabled: signedIn && body !== null,
    meta: { follows: 'nothing' },
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** @returns {UseQueryResult<{ crews: Crew[], hasStops: boolean, version: number }>} */
export const useCrews = () => useRead('/crews');
