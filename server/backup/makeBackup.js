import fs from 'node:fs/promises';
import path from 'node:path';
import { utcTimestamp } from '../../src/utils/rules/dates.js';
import { databaseIn } from '../db/dataFolder.js';
import { isDiskFull } from '../db/diskFull.js';
import { openStored, readStored } from '../db/stored.js';
import { addDay, claimFolder, daysIn, UNFINISHED_FILE } from './backupFolder.js';
import { isWithin, realPath, seal } from './files.js';
import { noteBackup } from './noteBackup.js';
import { copyPhotos, dropUnusedPhotos } from './photoFiles.js';

const DAYS_KEPT = 7;

/**
 * @param {string} dataDir
 * @param {string} dest
 * @param {Parameters<typeof addDay>[1]} backup
 */
async function copyBusiness(dataDir, dest, backup) {
  const copy = path.join(dest, UNFINISHED_FILE);
  const discard = () =>
    Promise.all([copy, `${copy}-journal`].map((file) => fs.rm(file, { force: true })));
  await discard();
  try {
    // A photo is on disk before its row is, so copying the database first leaves none out.
    readStored(databaseIn(dataDir), (stored) => stored.copyTo(copy));
    await seal(copy);
    const stored = openStored(copy);
    const counts = await copyPhotos(stored, dataDir, dest).finally(stored.close);
    await addDay(dest, backup);
    const days = (await daysIn(dest)).map(({ database }) => openStored(database));
    await dropUnusedPhotos(dest, days).finally(() => days.forEach((day) => day.close()));
    return counts;
  } finally {
    await discard();
  }
}

/**
 * Safe while the server runs. If it is cut off, the earlier days in `destination` stay whole.
 * @param {string} data
 * @param {string} destination
 * @param {number} [now]
 * @param {object} [options]
 * @param {number} [options.keep] How many days, this one included.
 * @param {() => void} [options.copyOffSite] The backup counts as made only once this has succeeded.
 */
export async function makeBackup(data, destination, now = Date.now(), options = {}) {
  const { keep = DAYS_KEPT, copyOffSite } = options;
  const [dataDir, dest] = await Promise.all([realPath(data), realPath(destination)]);
  if (isWithin(dataDir, dest)) throw new Error('Put the backup outside the data folder.');
  const businessId = readStored(databaseIn(dataDir), (stored) => stored.businessId());
  let letGo = () => {};
  let counts;
  try {
    letGo = await claimFolder(dest, businessId);
    counts = await copyBusiness(dataDir, dest, { businessId, madeAt: utcTimestamp(now), keep });
    copyOffSite?.();
  } catch (error) {
    if (!isDiskFull(error)) throw error;
    throw new Error(`The disk of ${dest} is full. Make room there, and run the backup again.`);
  } finally {
    letGo();
  }

  const isOffSite = copyOffSite !== undefined;
  await noteBackup(dataDir, dest, { madeAt: now, missingPhotos: counts.missing, isOffSite });
  return counts;
}
