/** Schedules as 0.1.0 and 0.2.0 stored them, where a visit held its own copy of everything. */
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import Sqlite from 'libsql';
import { DATABASE_FILE } from '../../server/db/business.js';
import { idFrom } from '../../server/db/ids.js';
import { MIGRATIONS } from '../../server/db/migrations/index.js';
import { scratchDir } from '../support/business.js';
import { day, openSeason, weekly } from './season.js';

const VISIT = {
  customerName: 'Jon Smith',
  streetLine: '12 Main St',
  addressLine: '12 Main St, Anytown',
  lat: 30.5,
  lng: -97.2,
  windowStart: null,
  windowEnd: null,
  services: ['Mow'],
  estMinutes: 30,
  instructions: '',
  accessNotes: '1111',
};

/** Each visit is a week after the last. `asOfFormat2` is SQL that 0.2.0 then ran. */
function upgraded(t, visits, asOfFormat2) {
  const dir = scratchDir(t);
  const sqlite = new Sqlite(path.join(dir, DATABASE_FILE));
  const db = {
    exec: (sql) => sqlite.exec(sql),
    all: (sql, ...parameters) => sqlite.prepare(sql).all(parameters),
    run: (sql, ...parameters) => sqlite.prepare(sql).run(parameters),
  };
  MIGRATIONS[0](db);
  db.exec("PRAGMA user_version = 1; INSERT INTO crews VALUES ('oak', 'Oak', 'oak')");
  for (const [n, { id = `stop-${n}`, ...visit }] of visits.entries()) {
    db.run(
      "INSERT INTO stops VALUES (?, 'oak', ?, 1, 0, ?)",
      id,
      day(n * 7),
      JSON.stringify(visit),
    );
  }
  if (asOfFormat2) {
    MIGRATIONS[1](db);
    db.exec(`PRAGMA user_version = 2; ${asOfFormat2}`);
  }
  sqlite.close();
  return openSeason(t, dir);
}

const fieldsOf = (stop) => Object.fromEntries(Object.keys(VISIT).map((name) => [name, stop[name]]));

const SPELLINGS = [
  {
    customerName: 'JON SMITH',
    streetLine: '12 Main Street',
    addressLine: '12 Main Street, Anytown',
    lng: -97.1,
  },
  { addressLine: '12 Main St, Otherville', lat: null, lng: null, accessNotes: '4444' },
  { addressLine: '12 Main St', lat: 30.123456789012344, accessNotes: '' },
  { accessNotes: '2222', instructions: 'Bag it' },
].map((visit) => ({ ...VISIT, ...visit }));

for (const [format, sql] of [[1], [2, 'SELECT 1']]) {
  test(`format ${format}: every visit reads as before, and two towns come apart`, async (t) => {
    const season = await upgraded(t, SPELLINGS, sql);

    assert.deepEqual(season.visits().map(fieldsOf), SPELLINGS);
    assert.deepEqual(
      (await season.get('customers')).customers.map((one) => [one.addressLine, one.accessNotes]),
      [
        ['12 Main St, Anytown', '2222'],
        ['12 Main St, Otherville', '4444'],
      ],
    );
  });
}

test('upgraded visits load back from their download with no change', async (t) => {
  const season = await upgraded(t, SPELLINGS);
  const sheet = await season.get('schedule.csv');

  await season.answer('ann', 'PUT', 'office/sheet', sheet, { 'content-type': 'text/csv' });

  assert.deepEqual(season.visits().map(fieldsOf), SPELLINGS);
  assert.equal((await season.get('customers')).customers.length, 2);
});

test("a new name and gate code replace each visit's old copy, in that town only", async (t) => {
  const season = await upgraded(t, SPELLINGS);

  await season.put(`properties/${season.visits()[0].propertyId}`, {
    customerName: 'John Smith',
    accessNotes: '9',
  });

  assert.deepEqual(
    season.visits().map(fieldsOf),
    SPELLINGS.map((visit, n) =>
      n === 1 ? visit : { ...visit, customerName: 'John Smith', accessNotes: '9' },
    ),
  );
});

test('a Price column that holds money becomes the price, and any other text stays', async (t) => {
  const extras = [{ Price: '$1,052.50', Zone: 'A' }, { price: 'ask Bo' }, { Price: '' }];
  const season = await upgraded(
    t,
    [VISIT, VISIT, VISIT],
    extras
      .map((one, n) => `UPDATE stops SET extras = '${JSON.stringify(one)}' WHERE id = 'stop-${n}'`)
      .join(';'),
  );

  assert.deepEqual(
    season.visits().map(({ priceCents, otherColumns }) => [priceCents, otherColumns]),
    [
      [105250, { Zone: 'A' }],
      [null, { price: 'ask Bo' }],
      [null, {}],
    ],
  );
});

test('repeating a visit adopts the copies that 0.2.0 made of it, changed ones too', async (t) => {
  const copyId = (n) =>
    idFrom(JSON.stringify(['oak', day(n * 7), 'jonsmith|12mainst', null, ['Mow']]));
  const ids = [0, 1, 2, 3, 4].map(copyId);
  const season = await upgraded(
    t,
    ids.map((id, n) => ({ ...VISIT, id, services: n === 3 ? ['Hedges'] : ['Mow'] })),
    `UPDATE stops SET cancelled = 1 WHERE id = '${ids[1]}';
    UPDATE stops SET date = '${day(16)}', placement = 2 WHERE id = '${ids[2]}';
    INSERT INTO placements VALUES ('${ids[2]}', 2, 'oak', '${day(16)}')`,
  );
  const before = season.visits();

  const { undo, plans } = await season.put('repeat', {
    stopIds: [ids[0]],
    everyWeeks: 1,
    until: day(42),
  });

  const visits = season.visits(undefined, 0, 60);
  assert.deepEqual(season.days(undefined, 0, 60), [0, 16, 21, 28, 35, 42]);
  assert.deepEqual(
    visits.slice(0, 4).map(({ id }) => id),
    ids.toSpliced(1, 1),
  );
  assert.deepEqual(new Set(visits.map(({ planId }) => planId)), new Set([plans[0].id]));
  assert.deepEqual(
    visits.flatMap(({ thisVisitOnly }) => thisVisitOnly),
    ['services'],
  );
  await season.put('undo', undo);
  assert.deepEqual(season.visits(undefined, 0, 60), before);
});

test('the customer gets the gate notes that most coming visits have, even if that is none', async (t) => {
  const season = await upgraded(
    t,
    ['', '', 'Dog is out today'].map((accessNotes) => ({ ...VISIT, accessNotes })),
    "UPDATE stops SET date = date(date, '+100 years')",
  );
  const { customers } = await season.get('customers');
  assert.equal(customers[0].accessNotes, '');
});

test('a new plan joins an upgraded route at its end', async (t) => {
  const season = await upgraded(t, [VISIT]);
  await season.addPlan('Ada', weekly(1));
  assert.deepEqual(season.names(0), ['Jon Smith', 'Ada']);
});
