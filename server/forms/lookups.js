/** The limits of the office's look-ups, which its pages and the API share. */

export const SEARCH_MAX_CHARACTERS = 200;
export const PAST_DAYS_AT_FIRST = 5;
export const PAST_DAYS_MAX = 400;
// Mapbox's reference gives both 1,000 and 50 as a batch's limit, and the price is the same.
export const POSITIONS_PER_REQUEST = 50;

/**
 * @typedef {object} Positions
 * @property {boolean} available False for a business without Mapbox.
 * @property {string[]} waiting The properties that Mapbox has not been asked about.
 * @property {{ id: string, customerName: string, addressLine: string }[]} notFound
 */
