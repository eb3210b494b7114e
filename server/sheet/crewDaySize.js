import { nameKey } from '../data/crews.js';
import { CREW_DAY_MAX_BYTES, CREW_DAY_MAX_STOPS } from './limits.js';
import { SheetError } from './SheetError.js';
import { count, quoted } from './wording.js';

/**
 * Refuses a crew-day that is too large for a phone to store.
 * @param {import('./readSheet.js').SheetStop[]} stops
 * @param {import('./readRows.js').Row[]} rows one for each stop
 */
export function checkCrewDaySizes(stops, rows) {
  /** @type {Map<string, { stops: number, bytes: number }>} */
  const sizes = new Map();
  stops.forEach((stop, index) => {
    const key = stop.date + nameKey(stop.crew);
    const size = sizes.get(key) ?? { stops: 0, bytes: 0 };
    size.stops += 1;
    size.bytes += Buffer.byteLength(JSON.stringify(stop));
    sizes.set(key, size);
    if (size.stops <= CREW_DAY_MAX_STOPS && size.bytes <= CREW_DAY_MAX_BYTES) return;

    const limit =
      size.stops > CREW_DAY_MAX_STOPS
        ? `${count(CREW_DAY_MAX_STOPS)} stops`
        : `${count(CREW_DAY_MAX_BYTES / 1000)} kB of text`;
    throw new SheetError(
      `Row ${rows[index].number}: crew ${quoted(stop.crew)} has more than ${limit} on ` +
        `${stop.date}, too much for a phone. Move some stops to another crew or day.`,
    );
  });
}
