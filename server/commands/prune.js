import { addDays } from '../../src/utils/rules/dates.js';
import { withDataFolder } from '../db/dataFolder.js';
import { businessDate } from '../db/settings.js';
import { bytesInWords } from '../forms/bytes.js';
import { counted } from '../forms/english.js';
import { prunePhotos } from '../work/pruning.js';

/** @import { Business } from '../db/business.js' */

const QUARTER_HOUR_MS = 15 * 60_000;

/**
 * When a date begins in the business's time zone.
 * @param {Business} business
 * @param {string} date
 */
function startOf(business, date) {
  let at = Date.parse(addDays(date, -1));
  while (businessDate(business, at) < date) at += QUARTER_HOUR_MS;
  return new Date(at).toISOString();
}

/** @param {{ data: string, before: string, dryRun?: boolean }} options */
export const prune = ({ data, before, dryRun = false }) =>
  withDataFolder(data, { create: false }, async (business) => {
    if (before > businessDate(business)) {
      throw new Error(`${before} is still to come. Give --before a day that has passed.`);
    }
    const start = startOf(business, before);
    const { photos, bytes } = prunePhotos(business, start, { dryRun: true });
    if (photos === 0) return console.log(`There is no full photo from before ${before}.`);
    console.log(
      `Pruning ${counted(photos, 'full photo')} from before ${before} frees ${bytesInWords(bytes)}. ` +
        'Their previews and records stay.',
    );
    if (dryRun) return console.log('Nothing was removed.');
    const freed = prunePhotos(business, start, { dryRun: false });
    console.log(`Freed ${bytesInWords(freed.bytes)}. The next backup drops them too.`);
  });
