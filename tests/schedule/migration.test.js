import assert from 'node:assert/strict';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import Sqlite from 'libsql';
import { DATABASE_FILE, openBusiness } from '../../server/db/business.js';
import { MIGRATIONS } from '../../server/db/migrations/index.js';
import { stopsWhere } from '../../server/schedule/storedStops.js';
import { correctProperty } from '../../server/schedule/actions/edit.js';
import { scheduleAsSheet } from '../../server/import/download.js';
import { BLANK_VISIT } from '../../server/schedule/entries.js';
import { loadSheet } from '../../server/import/loadSheet.js';
import { scratchDir } from '../support/business.js';
import { day, sheetFrom } from './office.js';

/** One customer as four sheets of 0.1.0 had them, a week apart. */
const PLACES = [
  ['JON SMITH', '12 Main Street', '12 Main Street, Anytown', 30.5, -97.1],
  ['Jon Smith', '12 Main St', '12 Main St, Otherville', null, null],
  ['Jon Smith', '12 Main St', '12 Main St', 30.123456789012344, -97.2],
  ['Jon Smith', '12 Main St', '12 Main St, Anytown', 30.5, -97.2],
].map(([customerName, streetLine, addressLine, lat, lng]) => ({
  customerName,
  streetLine,
  addressLine,
  lat,
  lng,
}));

function upgraded(t) {
  const dir = scratchDir(t);
  const old = new Sqlite(path.join(dir, DATABASE_FILE));
  MIGRATIONS[0](old);
  old.exec(`PRAGMA user_version = 1;
    INSERT INTO crews (id, name, name_key) VALUES ('oak', 'Oak', 'oak')`);
  const insert = old.prepare(`INSERT INTO stops (id, crew_id, date, sequence, removed, details)
    VALUES (?, 'oak', ?, 1, 0, ?)`);
  for (const [n, place] of PLACES.entries()) {
    insert.run([`stop-${n}`, day(n * 7), JSON.stringify({ ...place, ...BLANK_VISIT })]);
  }
  old.close();
  const business = openBusiness(dir);
  t.after(() => business.db.close());
  return business;
}

const stopsOf = (business) => stopsWhere(business, 'true');
const placesOf = (business) =>
  stopsOf(business).map(({ stop: { customerName, streetLine, addressLine, lat, lng } }) => ({
    customerName,
    streetLine,
    addressLine,
    lat,
    lng,
  }));

test('stops that were spelt differently share a property, read as before, and load back', async (t) => {
  const business = upgraded(t);
  assert.equal(new Set(stopsOf(business).map(({ propertyId }) => propertyId)).size, 1);
  assert.deepEqual(placesOf(business), PLACES);

  const download = await text(scheduleAsSheet(business, { from: day(0) }));
  const { days, corrected } = loadSheet(business, sheetFrom(Buffer.from(download)));

  assert.deepEqual([days, corrected, placesOf(business)], [[], [], PLACES]);
});

for (const [by, correct] of Object.entries({
  'the office': (business) =>
    correctProperty({ business }, stopsOf(business)[0].propertyId, { customerName: 'John Smith' }),
  'a sheet': (business) =>
    loadSheet(business, sheetFrom([{ day: 21, Customer: 'John Smith', Address: '12 Main St' }]), {
      answers: { similar: 'same' },
    }),
})) {
  test(`a name corrected by ${by} replaces each old spelling, and no address`, (t) => {
    const business = upgraded(t);

    correct(business);

    assert.deepEqual(
      placesOf(business),
      PLACES.map((place) => ({ ...place, customerName: 'John Smith' })),
    );
  });
}
