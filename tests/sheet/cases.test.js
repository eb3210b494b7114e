// The files in cases/ have layouts that people really use, and made-up rows.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { layoutOf } from '../../server/import/read/layout.js';
import { parseChoices } from '../../server/import/read/mapping.js';
import { openSheet } from '../../server/import/read/openSheet.js';
import { read } from './sample.js';

const fileOf = (name) => readFileSync(new URL(`cases/${name}`, import.meta.url));
const every = (everyWeeks, ...weekdays) => ({ kind: 'weeks', everyWeeks, weekdays });

const CASES = {
  'list-plain.csv': {
    rows: [
      { customerName: 'Ada Example', crew: 'Oak', rhythm: every(1, 2), priceCents: 4500 },
      { rhythm: every(2, 4), priceCents: 5250 },
      { rhythm: every(2, 4), priceCents: 6000 },
      { rhythm: every(4, 6), readAs: '"monthly" with a weekday is read as every 4 weeks.' },
      { rhythm: every(2, 3), priceCents: 4000 },
      { rhythm: null, priceCents: null, services: ['Leaf clean-up'] },
    ],
  },
  'list-recurring-jobs.csv': {
    rows: [
      { crew: 'Oak', rhythm: every(1, 2), firstDay: '2027-04-06', lastDay: '2027-10-26' },
      { rhythm: every(2, 5), firstDay: '2027-04-16', locality: 'Testville, OH 44101' },
      {
        rhythm: { kind: 'monthDay', day: 10 },
        otherColumns: { 'Billing frequency': 'After each visit' },
      },
    ],
  },
  'yardbook-customers.csv': {
    rows: [
      { customerName: 'Ada Example', phone: '614-555-0101', locality: 'Testville, OH 44101' },
      { customerName: 'Sample Dental', phone: '614-555-0102' },
    ],
    leftOut: ['Cy Example'],
  },
  'mobile-only.csv': { rows: [{ phone: '614-555-0101' }] },
  'outlook-all-day.csv': {
    columns: ['Customer=Subject', 'Crew=Categories'],
    rows: [
      { date: '2027-03-15', windowStart: '09:00', windowEnd: '09:45' },
      { customerName: 'Bo Example', windowStart: null, windowEnd: null },
    ],
  },
  'title-from-to.csv': {
    columns: ['Date=When', 'Crew=Rig', 'Customer=Who', 'Address=Where'],
    rows: [{ row: 4, date: '2027-03-15', customerName: 'Ada Example' }],
  },
  'priced-line-items.csv': { rows: [{ services: ['Weekly mow', 'Edging'], priceCents: 6000 }] },
  'no-cell-addresses.xlsx': { rows: [{ customerName: 'Ada Example', instructions: 'Bag it' }] },
};

for (const [name, { rows: expected, columns = [], leftOut = [] }] of Object.entries(CASES)) {
  test(`${name} is read rightly`, () => {
    const { rows, leftOutRows, notices } = read(fileOf(name), { columns: parseChoices(columns) });
    assert.deepEqual(
      rows,
      expected.map((values, n) => ({ ...rows[n], ...values })),
    );
    assert.deepEqual(
      [leftOutRows.map(({ fields }) => fields.customerName), notices],
      [leftOut, []],
    );
  });
}

test('a title with From and To is not taken for the header', () => {
  const { headerRow, columns } = layoutOf(openSheet(fileOf('title-from-to.csv'), {}));
  assert.deepEqual([headerRow, columns[0].label], [3, 'When']);
});
