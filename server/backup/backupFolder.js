/**
 * A backup's folder: the latest database, those of earlier days, and one set of photos for them all.
 * The latest day is laid out as a data folder is.
 */
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { localDate } from '../../src/utils/rules/dates.js';
import { parseJson } from '../../src/utils/rules/json.js';
import { DATABASE_FILE } from '../db/business.js';
import { databaseIn } from '../db/dataFolder.js';
import { takeLock } from '../db/lock.js';
import {
  copyPrivately,
  draftOf,
  makePrivateFolder,
  namesIn,
  nullIfMissing,
  writeWhole,
} from './files.js';
import { PHOTOS_FOLDER } from './photoFiles.js';

export const UNFINISHED_FILE = 'unfinished.db';
const LABEL_FILE = 'backup.json';
const LOCK_FILE = 'backup.lock';
const EARLIER_FOLDER = 'earlier';
// A disk of its own has lost+found from the start.
const HARMLESS_ENTRIES = ['lost+found', LOCK_FILE, LABEL_FILE, draftOf(LABEL_FILE)];
const BACKUP_ENTRIES = [
  ...HARMLESS_ENTRIES,
  UNFINISHED_FILE,
  `${UNFINISHED_FILE}-journal`,
  DATABASE_FILE,
  PHOTOS_FOLDER,
  EARLIER_FOLDER,
];

/** `madeAt` is null until the first backup into the folder is whole. */
const labelSchema = z.object({
  businessId: z.string().nullable(),
  madeAt: z.string().nullable(),
  earlier: z.array(z.string()).default([]),
});

/**
 * @typedef {z.infer<typeof labelSchema>} Label `earlier` is when each earlier day's was made.
 * @typedef {{ madeAt: string | null, date: string | null, database: string }} Day
 */

/**
 * Null for a folder that `backup` did not make.
 * @param {string} dir
 */
async function labelOf(dir) {
  const text = await fs.readFile(path.join(dir, LABEL_FILE), 'utf8').catch(nullIfMissing);
  return parseJson(labelSchema, text);
}

/**
 * @param {string} dir
 * @param {Label} label
 */
const writeLabel = (dir, label) => writeWhole(path.join(dir, LABEL_FILE), JSON.stringify(label));

/** @param {string} madeAt */
const dayOf = (madeAt) => localDate(Date.parse(madeAt));

/**
 * @param {string} dir
 * @param {string} madeAt
 */
const earlierDatabase = (dir, madeAt) => path.join(dir, EARLIER_FOLDER, `${dayOf(madeAt)}.db`);

/**
 * The latest first. A plain copy of a data folder has one day, with no date.
 * @param {string} dir
 * @returns {Promise<Day[]>}
 */
export async function daysIn(dir) {
  const { madeAt = null, earlier = [] } = (await labelOf(dir)) ?? {};
  return [
    { madeAt, date: madeAt && dayOf(madeAt), database: databaseIn(dir) },
    ...earlier.map((at) => ({ madeAt: at, date: dayOf(at), database: earlierDatabase(dir, at) })),
  ].filter(({ database }) => existsSync(database));
}

/**
 * Writes over nothing but an earlier backup of the same business, that no server has since used.
 * So a server that has lost its data, and started afresh, cannot empty its backup the next night.
 * @param {string} dest
 * @param {string | null} businessId
 * @returns {Promise<() => void>} Lets another backup use the folder.
 */
export async function claimFolder(dest, businessId) {
  const entries = await namesIn(dest);
  const label = await labelOf(dest);
  const isOurs = label !== null && [null, businessId].includes(label.businessId);
  if (!entries.every((name) => (isOurs ? BACKUP_ENTRIES : HARMLESS_ENTRIES).includes(name))) {
    throw new Error(
      `${dest} holds something other than a backup of this business. Name a new or empty folder.`,
    );
  }
  await makePrivateFolder(dest);
  const letGo = takeLock(path.join(dest, LOCK_FILE));
  if (!letGo) throw new Error(`Another backup is writing to ${dest}. Wait until it has ended.`);
  try {
    if (!isOurs) await writeLabel(dest, { businessId, madeAt: null, earlier: [] });
  } catch (error) {
    letGo();
    throw error;
  }
  return letGo;
}

/**
 * Makes the finished copy the latest day. Days are counted, so a wrong clock removes none.
 * @param {string} dest
 * @param {{ businessId: string | null, madeAt: string, keep: number }} backup
 */
export async function addDay(dest, { businessId, madeAt, keep }) {
  const { madeAt: last = null, earlier: before = [] } = (await labelOf(dest)) ?? {};
  const earlier = [...(last ? [last] : []), ...before]
    .filter((at) => dayOf(at) !== dayOf(madeAt))
    .slice(0, keep - 1);
  if (last && earlier[0] === last) {
    await makePrivateFolder(path.join(dest, EARLIER_FOLDER));
    await copyPrivately(databaseIn(dest), earlierDatabase(dest, last)).catch(nullIfMissing);
  }
  await fs.rename(path.join(dest, UNFINISHED_FILE), databaseIn(dest));
  await writeLabel(dest, { businessId, madeAt, earlier });

  const kept = earlier.map((at) => earlierDatabase(dest, at));
  for (const name of await namesIn(path.join(dest, EARLIER_FOLDER))) {
    const file = path.join(dest, EARLIER_FOLDER, name);
    if (!kept.includes(file)) await fs.rm(file);
  }
}
