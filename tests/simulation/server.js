/** The real server on a data folder, with a virtual clock. */
import { rmSync } from 'node:fs';
import path from 'node:path';
import { buildApp } from '../../server/app.js';
import { PHOTOS_FOLDER } from '../../server/backup/photoFiles.js';
import { LAST_BACKUP_FILE } from '../../server/db/backups.js';
import { openBusiness } from '../../server/db/business.js';

/** The server waits on its clock only to hold a poll, and that is not work under way. */
export async function startServer(t, dir, firstClock) {
  let clock = firstClock;
  const held = new Set();
  function after(ms, action) {
    const resume = () => held.delete(end) && clock.work(1);
    const end = () => (resume(), action());
    held.add(end);
    clock.work(-1);
    const cancel = clock.after(ms, end);
    return () => (resume(), cancel());
  }

  const business = openBusiness(dir, { now: () => clock.now(), after });
  // No power cut is simulated, and waiting for the disk would take most of a soak's time.
  business.db.exec('PRAGMA synchronous = OFF');
  const app = await buildApp(business);
  app.log.level = 'silent';
  t.after(() => app.close().then(business.db.close));

  /** Answers the polls that it holds by the last clock, and goes on with another. */
  async function changeClock(next) {
    // A poll that is delivered twice is held again as soon as it is answered.
    while (held.size > 0) {
      for (const end of [...held]) end();
      await clock.settle();
    }
    clock = next;
  }
  return { business, app, changeClock };
}

/** Each table comes after those that it refers to. */
function tablesInOrder(db) {
  const ordered = new Set();
  function add(table) {
    const parents = db.all('SELECT "table" AS name FROM pragma_foreign_key_list(?)', table);
    for (const { name } of parents) if (name !== table) add(name);
    ordered.add(table);
  }
  for (const { name } of db.all("SELECT name FROM sqlite_master WHERE type = 'table'")) add(name);
  return [...ordered];
}

/**
 * Lets one server play many worlds in turn, since starting it costs a fifth of a soak's schedule.
 * Its `rewind` puts the data back as it is now.
 */
export function rewindable(server) {
  const { db, dir } = server.business;
  // A running server counts on its log of changes only ever growing.
  const tables = tablesInOrder(db).filter((name) => name !== 'changes');
  const filled = tables.filter((name) => db.all(`SELECT 1 FROM ${name}`).length > 0);
  for (const name of filled) db.exec(`CREATE TEMP TABLE first_${name} AS SELECT * FROM ${name}`);

  async function rewind(clock) {
    await server.changeClock(clock);
    db.transaction(() => {
      for (const name of tables.toReversed()) db.run(`DELETE FROM ${name}`);
      for (const name of filled) db.run(`INSERT INTO ${name} SELECT * FROM first_${name}`);
    });
    for (const name of [PHOTOS_FOLDER, LAST_BACKUP_FILE]) {
      rmSync(path.join(dir, name), { recursive: true, force: true });
    }
    return server;
  }
  return { rewind };
}
