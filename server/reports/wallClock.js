/** Times as a clock on the business's wall shows them. */
import { Refusal } from '../Refusal.js';

/** @param {string} timeZone */
export function wallClockIn(timeZone) {
  /** @type {Intl.DateTimeFormat} */
  let format;
  try {
    // Sweden writes "2027-01-05 14:30", which spreadsheets read as a time.
    format = new Intl.DateTimeFormat('sv-SE', { dateStyle: 'short', timeStyle: 'short', timeZone });
  } catch {
    throw new Refusal('invalid', 'Time zone: this must name a time zone, such as America/Chicago.');
  }
  /** @param {string | number} at */
  const shows = (at) => format.format(new Date(at));
  /** @param {string} shown */
  const asUtc = (shown) => Date.parse(`${shown.replace(' ', 'T')}Z`);

  return {
    timeZone,
    shows,
    /**
     * The moment at which the clock shows this. An hour that comes twice is taken the first time.
     * @param {string} shown
     */
    momentOf(shown) {
      const moments = [-1, 1].map((days) => {
        const near = asUtc(shown) + days * 86_400_000;
        return asUtc(shown) - (asUtc(shows(near)) - near);
      });
      const found = moments.find((at) => shows(at) === shown);
      if (found !== undefined) return new Date(found).toISOString();
      throw new Refusal('invalid', `There was no ${shown}: the clocks went forward that night.`);
    },
  };
}
