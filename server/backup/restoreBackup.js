import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { systemClock } from '../../src/utils/rules/clock.js';
import { localDate } from '../../src/utils/rules/dates.js';
import { endAllLinks } from '../accounts/links.js';
import { listPeople } from '../accounts/people.js';
import { signEveryoneOut } from '../accounts/tokens.js';
import { LAST_BACKUP_FILE, noteRestore } from '../db/backups.js';
import { DATABASE_FILE, openBusiness } from '../db/business.js';
import { databaseIn, STAGING_FOLDER, SWAP_FILE } from '../db/dataFolder.js';
import { openStored, readStored } from '../db/stored.js';
import { messageOf } from '../forms/english.js';
import { daysIn } from './backupFolder.js';
import { copyPrivately, makePrivateFolder, nullIfMissing, writeWhole } from './files.js';
import { readNewerData, repeatLaterChanges } from './laterChanges.js';
import { noteBackup } from './noteBackup.js';
import { copyPhotos, PHOTOS_FOLDER } from './photoFiles.js';

// A folder that was copied by other means may have its last commits in the write-ahead log.
const DATABASE_ENDINGS = ['', '-wal'];
const REPLACED = [
  ...[...DATABASE_ENDINGS, '-shm'].map((ending) => DATABASE_FILE + ending),
  PHOTOS_FOLDER,
  LAST_BACKUP_FILE,
];

/**
 * Copies the database and checks the copy.
 * @param {string} database
 * @param {string} staging
 * @returns {Promise<string | null>} The business's id.
 */
async function stageDatabase(database, staging) {
  for (const ending of DATABASE_ENDINGS) {
    await copyPrivately(database + ending, databaseIn(staging) + ending).catch(nullIfMissing);
  }
  try {
    return readStored(databaseIn(staging), (stored) => {
      const [{ integrity_check: verdict }] = stored.all('PRAGMA integrity_check(1)');
      if (verdict !== 'ok') throw new Error(verdict);
      return stored.businessId();
    });
  } catch (error) {
    throw new Error(`The database ${database} is damaged (${messageOf(error)}). Nothing changed.`);
  }
}

/**
 * Moves the present data to a folder within `dir`, which may be a disk of its own, and the staged
 * data into its place. After a swap that was cut off, it goes on where that one stopped.
 * @param {string} dir
 * @param {string} keptIn
 */
async function swap(dir, keptIn) {
  await writeWhole(path.join(dir, SWAP_FILE), path.basename(keptIn));
  await makePrivateFolder(keptIn);
  for (const name of REPLACED) {
    const [present, kept] = [path.join(dir, name), path.join(keptIn, name)];
    if (existsSync(kept)) await fs.rm(present, { recursive: true, force: true });
    else await fs.rename(present, kept).catch(nullIfMissing);
  }
  for (const name of [PHOTOS_FOLDER, DATABASE_FILE]) {
    await fs.rename(path.join(dir, STAGING_FOLDER, name), path.join(dir, name));
  }
  await fs.rm(path.join(dir, SWAP_FILE));
}

/**
 * @param {string} dir
 * @param {number} now
 */
async function folderForReplaced(dir, now) {
  const ofCutOffSwap = await fs.readFile(path.join(dir, SWAP_FILE), 'utf8').catch(nullIfMissing);
  if (ofCutOffSwap) return path.join(dir, ofCutOffSwap);
  for (let number = 1; ; number++) {
    const folder = path.join(dir, `before-restore-${localDate(now)}-${number}`);
    if (!existsSync(folder)) return folder;
  }
}

/**
 * @param {string} source
 * @param {string} [date]
 */
async function chooseDay(source, date) {
  const days = await daysIn(source);
  if (days.length === 0) throw new Error(`${source} holds no backup.`);
  const day = date ? days.find((one) => one.date === date) : days[0];
  if (day) return day;
  const dates = days.map((one) => one.date ?? 'one without a date').join(', ');
  throw new Error(`${source} holds no backup of ${date}. Its days are: ${dates}.`);
}

/**
 * The caller holds the data folder's lock. Nothing is replaced until the whole copy is ready.
 * @param {string} source
 * @param {string} dir
 * @param {number} [now]
 * @param {{ date?: string }} [options] The backup's day, if not its latest.
 */
export async function restoreBackup(source, dir, now = Date.now(), { date } = {}) {
  const { madeAt, database } = await chooseDay(source, date);
  const staging = path.join(dir, STAGING_FOLDER);
  await makePrivateFolder(dir);
  await makePrivateFolder(path.join(staging, PHOTOS_FOLDER));
  try {
    const businessId = await stageDatabase(database, staging);
    const stored = openStored(databaseIn(staging));
    const counts = await copyPhotos(stored, source, staging).finally(stored.close);

    const keptIn = await folderForReplaced(dir, now);
    const replaced = [keptIn, dir]
      .map((one) => readNewerData(databaseIn(one), businessId))
      .find(Boolean);
    const newer = replaced ?? (date ? readNewerData(databaseIn(source), businessId) : null);
    const business = openBusiness(staging, { ...systemClock, now: () => now });
    let laterChanges, people;
    try {
      laterChanges = newer ? await repeatLaterChanges(business, newer) : [];
      signEveryoneOut(business);
      endAllLinks(business);
      noteRestore(business, madeAt ? Date.parse(madeAt) : null);
      people = listPeople(business);
    } finally {
      business.db.close();
    }

    await swap(dir, keptIn);
    if (madeAt)
      await noteBackup(dir, source, { madeAt: Date.parse(madeAt), missingPhotos: counts.missing });
    const wasEmpty = (await fs.readdir(keptIn)).length === 0;
    if (wasEmpty) await fs.rmdir(keptIn);
    return { ...counts, madeAt, people, laterChanges, keptIn: wasEmpty ? null : keptIn };
  } finally {
    await fs.rm(staging, { recursive: true, force: true });
  }
}
