// The files in exports/ have other products' column layouts, and made-up rows.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { addressOf } from '../../server/forms/fields.js';
import { lines, read, REQUIRED_HEADER, sheetWith, rowWith } from './sample.js';
import { workbookOf } from './workbooks.js';

const ADA = {
  customerName: 'Ada Example',
  crew: 'Oak',
  date: '2027-03-15',
  streetLine: '12 Sample St',
};
const BO = { ...ADA, customerName: 'Bo Example', streetLine: '40 Sample St' };
const WHOLE_ADDRESS = '12 Sample St, Testville, OH 44101';

const EXPORTS = {
  'jobber-visits': [
    [{ ...ADA, date: '2027-03-16', services: ['Mowing'] }],
    ['Visit completed date is "Mar 12, 2027"'],
  ],
  'autopilot-dispatch': [
    [
      { ...ADA, estMinutes: 45 },
      { ...BO, estMinutes: 30 },
    ],
    [],
  ],
  'status-canceled': [[ADA], ['Job status is "Canceled"']],
  'housecall-jobs': [
    [
      {
        ...ADA,
        windowStart: '08:00',
        windowEnd: '08:45',
        services: ['Mowing'],
        locality: 'Testville, OH 44101',
      },
    ],
    [],
  ],
  'address-twice': [[{ ...ADA, locality: 'Testville, OH 44101' }], []],
  'autopilot-visits': [[{ ...ADA, services: ['Mowing'], estMinutes: 45, priceCents: 4500 }], []],
  'hours-decimals': [
    [
      { ...ADA, estMinutes: 20 },
      { ...BO, estMinutes: 8 },
    ],
    [],
  ],
};

for (const [name, [expected, reasons]] of Object.entries(EXPORTS)) {
  test(`${name} is read rightly with no option, as CSV and as a workbook`, async () => {
    const csv = readFileSync(new URL(`exports/${name}.csv`, import.meta.url));

    for (const file of [csv, await workbookOf(parse(csv))]) {
      const { rows, leftOutRows, notices } = read(file);
      assert.deepEqual(
        rows,
        expected.map((values, n) => ({ ...rows[n], ...values })),
      );
      assert.deepEqual([leftOutRows.map(({ reason }) => reason), notices], [reasons, []]);
    }
  });
}

const PARTS = { City: 'Testville', State: 'OH', Zip: '44101' };

const ADDRESSES = [
  [{ ...PARTS, Address: '12 Sample St Testville OH 44101' }, '12 Sample St', WHOLE_ADDRESS],
  [{ ...PARTS, Address: '12 Sample St, TESTVILLE' }, '12 Sample St', WHOLE_ADDRESS],
  [
    { ...PARTS, Address: '12 Sample St, Testville, Ohio 44101-0001, USA' },
    '12 Sample St',
    WHOLE_ADDRESS,
  ],
  [{ Address: WHOLE_ADDRESS, City: 'Testville' }, '12 Sample St', WHOLE_ADDRESS],
  [{ Address: WHOLE_ADDRESS, City: 'Testville', Zip: '44101' }, '12 Sample St', WHOLE_ADDRESS],
  [{ Address: WHOLE_ADDRESS, City: 'Testville', State: 'OH' }, '12 Sample St', WHOLE_ADDRESS],
  [{ Address: WHOLE_ADDRESS, Zip: '44101' }, WHOLE_ADDRESS, WHOLE_ADDRESS],
  [
    { Address: '12 Sample St, Testville, OH', City: 'Testville', Zip: '44101' },
    '12 Sample St',
    WHOLE_ADDRESS,
  ],
  [{ City: 'Testville, OH 44101' }, '12 Sample St', WHOLE_ADDRESS],
  [
    { ...PARTS, Address: '12 Sample St, Unit 4, Testville, OH 44101', 'Street 2': 'Unit 4' },
    '12 Sample St, Unit 4',
    '12 Sample St, Unit 4, Testville, OH 44101',
  ],
  [
    {
      Address: '1 Sample St, New York, New York 10001',
      City: 'New York',
      State: 'New York',
      Zip: '10001',
    },
    '1 Sample St',
    '1 Sample St, New York, New York 10001',
  ],
  [{ ...PARTS, Address: WHOLE_ADDRESS, City: 'Sample Township' }, WHOLE_ADDRESS, WHOLE_ADDRESS],
  [
    { 'Property City': 'Testville', 'Site State': 'OH', 'ZIP+4': '44101' },
    '12 Sample St',
    WHOLE_ADDRESS,
  ],
  [{ 'City/State/Zip': 'Testville, OH 44101' }, '12 Sample St', WHOLE_ADDRESS],
  [{ 'Billing city': 'Otherton', Capacity: '3' }, '12 Sample St', '12 Sample St'],
  // These only look as if they held their own parts.
  [
    { Address: '12 Old Testville', City: 'Testville' },
    '12 Old Testville',
    '12 Old Testville, Testville',
  ],
  [
    { Address: '12 Testville Ct', City: 'Testville', State: 'CT' },
    '12 Testville Ct',
    '12 Testville Ct, Testville, CT',
  ],
  [{ Address: '100 Route 4', Apt: '4' }, '100 Route 4, 4', '100 Route 4, 4'],
];

for (const [cells, ...expected] of ADDRESSES) {
  test(`each part of ${JSON.stringify(cells)} is in the address once`, () => {
    const row = rowWith(cells);
    assert.deepEqual([row.streetLine, addressOf(row)], expected);
  });
}

const COUNTS = [
  [
    'Status',
    ['', 'Scheduled', 'Pending', 'Not done'],
    ['Cancelled', 'pro canceled', 'Complete', 'Skipped', 'On hold'],
  ],
  ['Active', ['Yes', 'TRUE'], ['No', 'FALSE', '0']],
  ['Cancelled?', ['', 'No', 'false', '-'], ['Yes', 'x', 'TRUE']],
  ['Date completed', ['', '-'], ['3/12/2027']],
];

for (const [column, counted, leftOut] of COUNTS) {
  test(`${column} decides whether a row counts`, () => {
    const countOf = (text) => read(sheetWith({ [column]: text })).rows.length;
    assert.deepEqual([counted.filter((text) => !countOf(text)), leftOut.filter(countOf)], [[], []]);
  });
}

test('a row that is left out need not be whole', () => {
  const { leftOutRows } = read(sheetWith({ Crew: '', Status: 'Canceled' }));
  assert.deepEqual(leftOutRows, [
    { row: 2, status: 'calledOff', reason: 'Status is "Canceled"', fields: null },
  ]);
});

test('a row that is left out says whether it is done or called off', () => {
  const statusOf = (cells) => read(sheetWith(cells)).leftOutRows[0].status;
  assert.deepEqual(
    [{ Status: 'Completed' }, { Done: 'x' }, { Active: 'No' }, { 'On hold': 'x' }].map(statusOf),
    ['finished', 'finished', 'calledOff', 'calledOff'],
  );
});

const DOUBTS = [
  [{ Status: 'Waitlist' }, /^Rows with "Waitlist" in column E \(Status\) are loaded/],
  [
    { Stage: 'Canceled' },
    /^Rows with "Canceled" in column E \(Stage\) .* choose that column for Status/,
  ],
  [{ Area: 'Testville, OH' }, /If column E \(Area\) holds it, choose that column for City/],
  [{ Notes: 'Owes $90' }, /^Crews will see amounts of money .* rows: 2\./],
  [{ Services: 'Weeding $40/hour' }, /^Crews will see amounts/],
  [{ Frequency: 'Weekly' }, /^The rows have dates, so each is one visit/],
  [{ Duration: '2' }, /If column E \(Duration\) holds hours/],
];

for (const [cells, notice] of DOUBTS) {
  test(`${JSON.stringify(cells)} loads, with a notice`, () => {
    const { rows, notices } = read(sheetWith(cells));
    assert.equal(rows.length, 1);
    assert.match(notices.join(), notice);
  });
}

test("an order column sorts each crew's day by number, with unnumbered stops last", () => {
  const numbers = [
    ['Oak', ''],
    ['Elm', '2'],
    ['Oak', '10'],
    ['oak', '9'],
    ['Elm', '1'],
    ['Oak', '9'],
  ];
  const { rows } = read(
    lines(
      `${REQUIRED_HEADER},Stop #`,
      ...numbers.map(([crew, order]) => `2027-03-15,${crew},Ada,1 Sample St,${order}`),
    ),
  );
  const rowsOf = (name) =>
    rows.filter(({ crew }) => crew.toLowerCase() === name).map(({ row }) => row);
  assert.deepEqual(
    [rowsOf('oak'), rowsOf('elm')],
    [
      [5, 7, 4, 2],
      [6, 3],
    ],
  );
});
