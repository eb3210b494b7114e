import { useRead } from '../api/queries.js';

/**
 * @typedef {ReturnType<typeof import('../../server/api/office/work.js').refillState>} Refill
 * @typedef {Refill['missingStops'][number]} MissingStop
 */

/** @returns {import('@tanstack/react-query').UseQueryResult<Refill>} */
export const useRefill = () => useRead('/refill');

/** @param {Refill['people'][number]} person */
export const hasReported = ({ phones }) =>
  phones.length > 0 && phones.every(({ waiting }) => waiting === 0);
