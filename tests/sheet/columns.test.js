import assert from 'node:assert/strict';
import { test } from 'node:test';
import { COLUMNS, recogniseColumns } from '../../server/sheet/columns.js';
import { lines, read, refusalOf, sheetWith, stopWith } from './sample.js';

test("reads another product's column names", () => {
  const { stops, ignoredColumns } = read(
    lines(
      'Visit Date,Assigned to,Display Name,Address Line 1,Address Line 2,Lat,Lon,Earliest Time,Duration',
      '2027-03-15,North,Ada Example,12 Sample St,Unit 4,30.5,-91.5,7:00 AM,1:30',
    ),
  );
  assert.deepEqual(ignoredColumns, []);
  assert.deepEqual(stops, [
    {
      date: '2027-03-15',
      crew: 'North',
      customerName: 'Ada Example',
      streetLine: '12 Sample St, Unit 4',
      addressLine: '12 Sample St, Unit 4',
      lat: 30.5,
      lng: -91.5,
      windowStart: '07:00',
      windowEnd: null,
      services: [],
      estMinutes: 90,
      instructions: '',
      accessNotes: '',
    },
  ]);
});

test('no name means two columns', () => {
  for (const [kind, { names, vague = [] }] of Object.entries(COLUMNS)) {
    for (const name of [...names, ...vague]) assert.equal(recogniseColumns([name])[0].kind, kind);
  }
});

test('names the ignored columns, and nameless ones that hold something', () => {
  const { ignoredColumns } = read(
    lines(
      'Date,Crew,Customer,Address,Customer #,,',
      '2027-03-15,North,Ada Example,12 Sample St,40,,x',
    ),
  );
  assert.deepEqual(ignoredColumns, ['Customer #', 'unnamed column G']);
});

test('a vague name gives way to a clear one, and is named as ignored', () => {
  const { stops, ignoredColumns } = read(sheetWith({ Day: 'Monday', Name: 'Spring visit' }));
  assert.equal(stops[0].customerName, 'Ada Example');
  assert.deepEqual(ignoredColumns, ['Day', 'Name']);
});

const TWO_COLUMNS = [
  [{ Client: 'Ada Example' }, 'customerName', 'Ada Example'],
  [{ Customer: '', Client: 'Bo Example' }, 'customerName', 'Bo Example'],
  [{ Minutes: '90', Hours: '1.5' }, 'estMinutes', 90],
  [{ Services: 'Mow; Edge', Tasks: 'Edge; Blow' }, 'services', ['Mow', 'Edge', 'Blow']],
  [{ Instructions: 'Bag it', Notes: 'Bag it' }, 'instructions', 'Bag it'],
  [{ Access: 'Side gate', 'Gate code': '0417' }, 'accessNotes', 'Side gate\nGate code: 0417'],
];

for (const [cells, field, expected] of TWO_COLUMNS) {
  test(`loses nothing from two columns that mean the same: ${JSON.stringify(cells)}`, () => {
    assert.deepEqual(stopWith(cells)[field], expected);
  });
}

test('refuses two columns that mean the same and disagree', () => {
  assert.equal(
    refusalOf(sheetWith({ Client: 'Bo Example' })).message,
    'Row 2, column C (Customer): "Ada Example" differs from "Bo Example" in column E (Client), ' +
      'which means the same. Delete or rename one of the two columns.',
  );
});
