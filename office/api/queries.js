/** The server's state. Every read is live, and every write is followed by fresh reads. */
import { keepPreviousData, QueryClient, useMutation, useQuery } from '@tanstack/react-query';
import { isOutage, request } from './request.js';

const RETRY_MS = 3_000;
// Polling backs up the stream of changes, in case the tab that holds it is frozen.
const POLL_MS = 30_000;
// The server reads a year's report a day at a time, between the crews' requests.
const LONG_READ_MS = 120_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      refetchInterval: ({ state, meta }) =>
        isOutage(state.error) ? RETRY_MS : meta?.follows !== 'nothing' && POLL_MS,
    },
    mutations: { networkMode: 'always' },
  },
});

/**
 * The reads that follow this kind of news. A read's `meta.follows` narrows that to the office's own
 * changes, or to nothing.
 * @param {'crews' | 'office'} news
 * @returns {import('@tanstack/react-query').QueryFilters}
 */
const following = (news) => ({ predicate: ({ meta }) => (meta?.follows ?? news) === news });

let wanted = false;
let reading = false;

/** Reads again all that is on the page. A burst of calls costs one more round. */
export async function readAgain() {
  wanted = true;
  if (reading) return;
  reading = true;
  while (wanted) {
    // A read that is already under way may be older than the change.
    wanted = queryClient.isFetching(following('crews')) > 0;
    await queryClient.invalidateQueries(following('crews'), { cancelRefetch: false });
  }
  reading = false;
}

/**
 * @template Data
 * @param {string} path Under /api/office, with its query.
 * @param {{ enabled?: boolean, keepPrevious?: boolean, follows?: 'office', isLong?: boolean }} [options]
 * @returns {import('@tanstack/react-query').UseQueryResult<Data>}
 */
export function useRead(path, { enabled = true, keepPrevious = false, follows, isLong } = {}) {
  return useQuery({
    queryKey: [path],
    queryFn: () => request('GET', path, undefined, isLong ? { timeoutMs: LONG_READ_MS } : {}),
    enabled,
    meta: { follows },
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

/**
 * A write that is pending until the page shows its result.
 * @template [Input=void]
 * @template [Result=any]
 * @param {(input: Input) => Promise<Result>} send
 * @param {import('@tanstack/react-query').UseMutationOptions<Result, Error, Input>} [options]
 */
export function useWrite(send, options) {
  return useMutation({
    mutationFn: async (/** @type {Input} */ input) => {
      const result = await send(input).catch((error) => {
        readAgain();
        throw error;
      });
      await queryClient.invalidateQueries(following('office'));
      return result;
    },
    ...options,
  });
}
