import { useRead } from '../api/queries.js';

/**
 * @param {string} id
 * @param {{ until?: string, days?: string }} [past] Which past visits to read.
 * @returns {import('@tanstack/react-query').UseQueryResult<import('../../server/forms/schedule.js').CustomerRecord>}
 */
export const useCustomer = (id, past) =>
  useRead(`/properties/${encodeURIComponent(id)}?${new URLSearchParams(past)}`, {
    keepPrevious: true,
  });
