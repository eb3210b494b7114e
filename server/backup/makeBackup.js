import fs from 'node:fs/promises';
import path from 'node:path';
import Sqlite from 'libsql';
import { z } from 'zod';
import { utcTimestamp } from '../../src/utils/rules/dates.js';
import { parseJson } from '../../src/utils/rules/json.js';
import { DATABASE_FILE } from '../data/business.js';
import {
  copyPhotos,
  isWithin,
  makePrivateFolder,
  nullIfMissing,
  PHOTOS_FOLDER,
  photoCount,
  photoFilesIn,
  realPath,
  seal,
} from './files.js';

const LABEL_FILE = 'backup.json';
const UNFINISHED_FILE = 'unfinished.db';
const BACKUP_ENTRIES = [LABEL_FILE, UNFINISHED_FILE, DATABASE_FILE, PHOTOS_FOLDER];

/** `madeAt` is null until the first backup into the folder is whole. */
const labelSchema = z.object({ of: z.string(), madeAt: z.string().nullable() });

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
 * Writes over nothing but an earlier backup of the same folder, that no server has since used.
 * @param {string} dest
 * @param {string} dataDir
 */
async function claim(dest, dataDir) {
  if (isWithin(dataDir, dest)) throw new Error('Put the backup outside the data folder.');
  const entries = (await fs.readdir(dest).catch(nullIfMissing)) ?? [];
  const isEarlierBackup =
    (await labelOf(dest))?.of === dataDir &&
    entries.every((name) => BACKUP_ENTRIES.includes(name) || name === `${UNFINISHED_FILE}-journal`);
  if (entries.length > 0 && !isEarlierBackup) {
    throw new Error(
      `${dest} holds something other than a backup of this data folder. Name a new or empty folder.`,
    );
  }
  await makePrivateFolder(dest);
  if (!isEarlierBackup) await writeLabel(dest, { of: dataDir, madeAt: null });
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
  const sqlite = new Sqlite(from, { timeout: 10_000 });
  try {
    sqlite.prepare('VACUUM INTO ?').run([to]);
  } finally {
    sqlite.close();
  }
  await seal(to);
}

/**
 * Safe while the server runs. If it is cut off, an earlier backup in `destination` stays whole.
 * @param {string} data
 * @param {string} destination
 */
export async function makeBackup(data, destination) {
  const [dataDir, dest] = await Promise.all([realPath(data), realPath(destination)]);
  await claim(dest, dataDir);
  const madeAt = utcTimestamp(Date.now());

  // A photo is on disk before its row is, so copying the database first leaves none out.
  await snapshot(path.join(dataDir, DATABASE_FILE), path.join(dest, UNFINISHED_FILE));
  const files = await copyPhotos(dataDir, dest);
  await fs.rename(path.join(dest, UNFINISHED_FILE), path.join(dest, DATABASE_FILE));
  await writeLabel(dest, { of: dataDir, madeAt });

  const present = new Set(files);
  const erased = (await photoFilesIn(dest)).filter((file) => !present.has(file));
  for (const file of erased) await fs.rm(path.join(dest, file));
  return { photos: photoCount(files) };
}
