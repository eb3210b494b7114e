import { useRead } from '../api/queries.js';
import { useToday } from '../dates.js';

/**
 * @typedef {ReturnType<typeof import('../../server/api/office/work.js').refillState>} Refill
 * @typedef {Refill['missingStops'][number]} MissingStop
 */

/** @returns {import('@tanstack/react-query').UseQueryResult<Refill>} */
export const useRefill = () => useRead('/refill');

/** @param {Refill['people'][number]} person */
export const hasReported = ({ phones }) =>
  phones.length > 0 && phones.every(({ waiting }) => waiting === 0);

/**
 * The day on which a missing stop is added again. It is never an earlier one, because a stop that is
 * added in the past is recorded as done, and would be billed even if the crew skipped it.
 * @param {MissingStop} missing
 */
export function useDayForStop({ date }) {
  const today = useToday();
  return date > today ? date : today;
}
