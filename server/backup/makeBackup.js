import fs from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { utcTimestamp } from '../../src/utils/rules/dates.js';
import { parseJson } from '../../src/utils/rules/json.js';
import { DATABASE_FILE } from '../db/business.js';
import {
  copyPhotos,
  isWithin,
  makePrivateFolder,
  nullIfMissing,
  PHOTOS_FOLDER,
  photoFilesIn,
  realPath,
  seal,
} from './files.js';
import { businessIdOf, countPhotos, handleOf, photoHandlesIn, query } from './stored.js';

const LABEL_FILE = 'backup.json';
const UNFINISHED_FILE = 'unfinished.db';
const BACKUP_ENTRIES = [
  LABEL_FILE,
  UNFINISHED_FILE,
  `${UNFINISHED_FILE}-journal`,
  DATABASE_FILE,
  PHOTOS_FOLDER,
];

/** `madeAt` is null until the first backup into the folder is whole. */
const labelSchema = z.object({ businessId: z.string().nullable(), madeAt: z.string().nullable() });

/**
 * Null for a folder that `backup` did not make.
 * @param {string} dir
 */
export async function labelOf(dir) {
  const text = await fs.readFile(path.join(dir, LABEL_FILE), 'utf8').catch(nullIfMissing);
  return parseJson(labelSchema, text);
}

/**
 * @param {string} dir
 * @param {z.infer<typeof labelSchema>} label
 */
const writeLabel = (dir, label) =>
  fs.writeFile(path.join(dir, LABEL_FILE), JSON.stringify(label), { mode: 0o600, flush: true });

/**
 * Writes over nothing but an earlier backup of the same business, that no server has since used.
 * So a server that has lost its data, and started afresh, cannot empty its backup the next night.
 * @param {string} dest
 * @param {string | null} businessId
 */
async function claim(dest, businessId) {
  const entries = (await fs.readdir(dest).catch(nullIfMissing)) ?? [];
  const label = await labelOf(dest);
  const isEarlierBackup =
    label &&
    [null, businessId].includes(label.businessId) &&
    entries.every((name) => BACKUP_ENTRIES.includes(name));
  if (entries.length > 0 && !isEarlierBackup) {
    throw new Error(
      `${dest} holds something other than a backup of this business. Name a new or empty folder.`,
    );
  }
  await makePrivateFolder(dest);
  if (!isEarlierBackup) await writeLabel(dest, { businessId, madeAt: null });
}

/**
 * One read of the database, which no write holds up or starves. It is copied in whatever format it
 * has, so that a backup made before an upgrade can go back to the old release.
 * @param {string} from
 * @param {string} to
 */
async function snapshot(from, to) {
  await fs.rm(`${to}-journal`, { force: true });
  await fs.writeFile(to, '', { mode: 0o600 });
  query(from, 'VACUUM INTO ?', to);
  await seal(to);
}

/**
 * Safe while the server runs. If it is cut off, an earlier backup in `destination` stays whole.
 * @param {string} data
 * @param {string} destination
 */
export async function makeBackup(data, destination) {
  const [dataDir, dest] = await Promise.all([realPath(data), realPath(destination)]);
  if (isWithin(dataDir, dest)) throw new Error('Put the backup outside the data folder.');
  const [database, copy] = [path.join(dataDir, DATABASE_FILE), path.join(dest, UNFINISHED_FILE)];
  const businessId = businessIdOf(database);
  await claim(dest, businessId);
  const madeAt = utcTimestamp(Date.now());

  // A photo is on disk before its row is, so copying the database first leaves none out.
  await snapshot(database, copy);
  await copyPhotos(dataDir, dest);
  const handles = photoHandlesIn(copy);
  await fs.rename(copy, path.join(dest, DATABASE_FILE));
  await writeLabel(dest, { businessId, madeAt });

  // The database says what was erased. A file that the data folder has merely lost stays here.
  const files = await photoFilesIn(dest);
  for (const file of files) if (!handles.has(handleOf(file))) await fs.rm(path.join(dest, file));
  return countPhotos(handles, files);
}
