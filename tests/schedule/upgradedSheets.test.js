/** Format 2 knew which stops a sheet's rows were, but not what they said. */
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import Sqlite from 'libsql';
import { DATABASE_FILE, openBusiness } from '../../server/db/business.js';
import { idFrom } from '../../server/db/ids.js';
import { MIGRATIONS } from '../../server/db/migrations/index.js';
import { BLANK_JOB } from '../../server/forms/fields.js';
import { loadSheet } from '../../server/import/loadSheet.js';
import { stopSeed } from '../../server/schedule/changes.js';
import { stopsOnRoutes } from '../../server/schedule/stops.js';
import { systemClock } from '../../src/utils/rules/clock.js';
import { scratchDir } from '../support/business.js';
import { day, sheetFrom, TUESDAY, yard } from './office.js';

/** Each row's stop, as the office had since changed it. */
const EDITS = {
  Ash: { accessNotes: '2222' },
  Bay: { cancelled: 1 },
  Cove: { date: day(9) },
  Dell: { customerName: 'Zed', streetLine: '5 Zed St' },
  Elm: { services: ['Rake'] },
};
const ROWS = Object.keys(EDITS).map((name, n) =>
  yard(name, { Services: 'Mow', 'Access notes': '1111', Order: n + 1 }),
);

/** The office had also reversed the route, and kept a stop that the sheet left out. */
function upgraded(t) {
  const dir = scratchDir(t);
  const sqlite = new Sqlite(path.join(dir, DATABASE_FILE));
  const db = {
    exec: (sql) => sqlite.exec(sql),
    all: (sql, ...parameters) => sqlite.prepare(sql).all(parameters),
    run: (sql, ...parameters) => sqlite.prepare(sql).run(parameters),
  };
  MIGRATIONS[0](db);
  db.exec("INSERT INTO crews VALUES ('oak', 'Oak', 'oak')");
  const ids = Object.entries({ ...EDITS, Kept: {} }).map(
    ([name, { date = TUESDAY, cancelled = 0, ...edit }], n) => {
      const { priceCents: _, ...job } = BLANK_JOB;
      const row = {
        ...job,
        customerName: name,
        streetLine: `1 ${name} Rd`,
        services: ['Mow'],
        accessNotes: '1111',
      };
      const id = idFrom(stopSeed({ crewId: 'oak', date: TUESDAY }, row, row));
      const details = {
        ...row,
        ...edit,
        addressLine: edit.streetLine ?? row.streetLine,
        lat: null,
        lng: null,
      };
      db.run(
        "INSERT INTO stops VALUES (?, 'oak', ?, ?, ?, ?)",
        id,
        date,
        9 - n,
        cancelled,
        JSON.stringify(details),
      );
      return id;
    },
  );
  MIGRATIONS[1](db);
  const lists = [ids.slice(0, -1), ids.slice(-1)].map((list) => JSON.stringify(list));
  db.run("INSERT INTO sheet_routes VALUES ('oak', ?, 'digest', ?, ?)", TUESDAY, ...lists);
  db.exec('PRAGMA user_version = 2');
  sqlite.close();

  const business = openBusiness(dir, { ...systemClock, now: () => Date.parse(`${TUESDAY}T12:00`) });
  t.after(() => business.db.close());
  return {
    load: (rows, answers) => loadSheet(business, sheetFrom(rows), { answers }),
    stops: (from, to) => stopsOnRoutes(business, { from: day(from), to: day(to) }),
  };
}

test("after an upgrade, the same sheet undoes none of the office's edits and doubles nothing", (t) => {
  const { load, stops } = upgraded(t);
  const before = stops(0, 30);

  const open = load(ROWS).questions.filter(({ answer }) => !answer);
  assert.deepEqual(
    open.map(({ text }) => /\b(Access notes|Customer|Address) is/.exec(text)?.[1]),
    ['Access notes', 'Customer', 'Address'],
  );
  assert.equal(load(ROWS, { leftOut: 'keep', similar: 'new' }).loaded, true);

  assert.deepEqual(stops(0, 30), before);
});

test("after an upgrade, next week's sheet keeps the office's gate code and its new name for a customer", (t) => {
  const { load, stops } = upgraded(t);
  const script = { leftOut: 'keep', similar: 'new' };
  load(ROWS, script);

  load(
    ROWS.map((row) => ({ ...row, day: 14 })),
    script,
  );

  assert.deepEqual(
    stops(14, 14).map(({ customerName, accessNotes }) => `${customerName} ${accessNotes}`),
    ['Ash 2222', 'Bay 1111', 'Cove 1111', 'Zed 1111', 'Elm 1111'],
  );
});
