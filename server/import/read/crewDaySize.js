import { CREW_DAY_MAX_BYTES, CREW_DAY_MAX_STOPS } from './limits.js';
import { SheetError } from './SheetError.js';
import { count, quoted } from './wording.js';

/**
 * Refuses a crew's day that is too large for a phone to store.
 * @param {import('./readSheet.js').SheetStop[]} route
 */
export function checkCrewDaySize(route) {
  let bytes = 0;
  for (const [n, stop] of route.entries()) {
    // Phones never get the unused columns.
    bytes += Buffer.byteLength(JSON.stringify({ ...stop, extras: undefined }));
    if (n < CREW_DAY_MAX_STOPS && bytes <= CREW_DAY_MAX_BYTES) continue;

    const limit =
      n < CREW_DAY_MAX_STOPS
        ? `${count(CREW_DAY_MAX_BYTES / 1000)} kB of text`
        : `${count(CREW_DAY_MAX_STOPS)} stops`;
    throw new SheetError(
      `Row ${stop.row}: crew ${quoted(stop.crew)} has more than ${limit} on ` +
        `${stop.date}, too much for a phone. Move some stops to another crew or day.`,
    );
  }
}
