import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

const PRINT =
  'for (const file of process.argv.slice(1)) process.stdout.write(fs.readFileSync(file))';

/**
 * All that the database's files hold, free pages and write-ahead log included. Another process
 * reads them, because closing one here would drop this process's SQLite locks on it.
 */
export function databaseBytes({ business: { dir } }) {
  const files = readdirSync(dir)
    .filter((name) => name.startsWith('business.db') && !name.endsWith('-shm'))
    .map((name) => path.join(dir, name));
  const options = { encoding: 'latin1', maxBuffer: Infinity };
  return execFileSync(process.execPath, ['-e', PRINT, ...files], options);
}
