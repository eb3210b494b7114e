/** What the office may ask of its records, declared once for its pages, the API and the command. */
import moment from 'moment';
import { z } from 'zod';

export const SEARCH_MAX_CHARACTERS = 200;
export const PAST_DAYS_AT_FIRST = 5;
export const PAST_DAYS_MAX = 400;
// Mapbox's reference gives both 1,000 and 50 as a batch's limit, and the price is the same.
export const POSITIONS_PER_REQUEST = 50;

/** @param {string} which */
const day = (which) =>
  z.iso.date({ error: `The ${which} day must be a real date, such as 2027-01-05.`, abort: true });

export const exportRange = z
  .object({ from: day('first'), to: day('last') })
  .refine(({ from, to }) => from <= to, 'The last day is before the first. Swap them.')
  .refine(
    ({ from, to }) => !moment.utc(to).isAfter(moment.utc(from).add(1, 'year')),
    'An export covers at most one year. Split the range.',
  );

/** @param {{ from: string, to: string }} range */
export const exportFileName = ({ from, to }) => `visits-${from}-to-${to}.csv`;

/**
 * @import { Stop } from '../../src/utils/rules/snapshot.js'
 *
 * @typedef {Pick<Stop, 'id' | 'customerName' | 'streetLine' | 'addressLine' | 'phone'>} Property
 * @typedef {Property & Pick<Stop, 'services' | 'accessNotes'> & { lastDate: string | null }} Match
 * @typedef {{ properties: Match[], more: boolean }} Matches
 *
 * @typedef {import('./schedule.js').OfficeStop} Visit
 * @typedef {{ property: Property, coming: Visit[], past: Visit[], more: boolean }} PropertyRecord
 *
 * @typedef {Pick<Stop['photos'][number], 'id' | 'phase' | 'at' | 'received'>} ProofPhoto
 * @typedef {Pick<Visit, 'propertyId' | 'customerName' | 'addressLine' | 'date' | 'services' |
 *   'status' | 'completedAt' | 'crewName'> & { photos: ProofPhoto[] }} Proof
 *
 * @typedef {object} Positions
 * @property {boolean} available False for a business without Mapbox.
 * @property {string[]} waiting The properties that Mapbox has not been asked about.
 * @property {Pick<Property, 'id' | 'customerName' | 'addressLine'>[]} notFound
 */
