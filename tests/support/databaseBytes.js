import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** All that the database's files hold, free pages and write-ahead log included. */
export const databaseBytes = ({ business: { dir } }) =>
  readdirSync(dir)
    .filter((name) => name.startsWith('business.db') && !name.endsWith('-shm'))
    .map((name) => readFileSync(path.join(dir, name), 'latin1'))
    .join();
