import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { lines, read, REQUIRED_HEADER, REQUIRED_ROW, toCsv, visitsOf } from './sample.js';

const CELLS_BY_COLUMN = {
  Date: ['2027-03-15', '2027-03-16'],
  Crew: ['North', 'Équipe Sud'],
  Customer: ['Example, Ada', 'José Muñoz'],
  Address: ['12 Sample St', '9 Rue Imaginée'],
  City: ['Testville', ''],
  State: ['LA', ''],
  Zip: ['70000', ''],
  Latitude: ['30.4515', ''],
  Longitude: ['-91.1871', ''],
  'Window start': ['07:00', ''],
  'Window end': ['13:30', ''],
  Services: ['Mow; Edge', ''],
  Minutes: ['45', ''],
  Instructions: ['Cut at 3.5", then bag\nMind the roses', ''],
  'Access notes': ['Gate 0417', ''],
};
const HEADER = Object.keys(CELLS_BY_COLUMN);
const [FULL, BARE] = [0, 1].map((row) => HEADER.map((name) => CELLS_BY_COLUMN[name][row]));
const TABLE = [HEADER, FULL, BARE];
const CLEAN = toCsv(TABLE);

const STOPS = [
  {
    otherColumns: {},
    date: '2027-03-15',
    crew: 'North',
    customerName: 'Example, Ada',
    streetLine: '12 Sample St',
    locality: 'Testville, LA 70000',
    lat: 30.4515,
    lng: -91.1871,
    windowStart: '07:00',
    windowEnd: '13:30',
    services: ['Mow', 'Edge'],
    estMinutes: 45,
    instructions: 'Cut at 3.5", then bag\nMind the roses',
    accessNotes: 'Gate 0417',
  },
  {
    otherColumns: {},
    date: '2027-03-16',
    crew: 'Équipe Sud',
    customerName: 'José Muñoz',
    streetLine: '9 Rue Imaginée',
    locality: '',
    lat: null,
    lng: null,
    windowStart: null,
    windowEnd: null,
    services: [],
    estMinutes: null,
    instructions: '',
    accessNotes: '',
  },
];

const withDecimalCommas = (row) => row.map((cell) => cell.replace(/^(-?\d+)\./, '$1,'));
const quoteAll = (row) => row.map((cell) => `"${cell.replaceAll('"', '""')}"`);

const LAYOUTS = {
  'no surprises': CLEAN,
  'semicolons and decimal commas': toCsv(TABLE.map(withDecimalCommas), { delimiter: ';' }),
  tabs: toCsv(TABLE, { delimiter: '\t' }),
  'a byte-order mark': `\uFEFF${CLEAN}`,
  CRLF: CLEAN.replaceAll('\n', '\r\n'),
  CR: CLEAN.replaceAll('\n', '\r'),
  'no final line end': CLEAN.trimEnd(),
  "Excel's sep= line": `\uFEFFsep=;\r\n${toCsv(TABLE, { delimiter: ';' })}`,
  'a title': `Routes, week 11\nCrew,North,Date,2027-03-15\n\n${CLEAN}`,
  'empty rows': toCsv([[], HEADER, [' '], FULL, HEADER.map(() => ''), BARE, []]),
  'a total': toCsv([...TABLE, ['Total', ...Array(11).fill(''), '45']]),
  'the header repeated on each page': toCsv([HEADER, FULL, HEADER, BARE]),
  'header names in snake case': toCsv([
    HEADER.map((name) => name.toUpperCase().replace(' ', '_')),
    FULL,
    BARE,
  ]),
  'columns in another order': toCsv(TABLE.map((row) => row.toReversed())),
  'a delimiter after every stop': toCsv([HEADER, [...FULL, ''], [...BARE, '']]),
  'empty last cells left out': toCsv([HEADER, FULL, BARE.slice(0, 4)]),
  'spaces around quoted cells': lines(...TABLE.map((row) => quoteAll(row).join(' , '))),
  'accents as separate marks': CLEAN.normalize('NFD'),
  'no-break spaces': CLEAN.replaceAll(' ', '\u00A0'),
};

for (const [layout, text] of Object.entries(LAYOUTS)) {
  test(`reads a sheet with ${layout}`, () => {
    const sheet = read(text);
    assert.deepEqual([visitsOf(sheet), sheet.ignoredColumns, sheet.notices], [STOPS, [], []]);
  });
}

test('keeps an inch mark in a cell without quotes', () => {
  const { rows } = read(lines(`${REQUIRED_HEADER},Notes`, `${REQUIRED_ROW},Cut at 3.5" or 4"`));
  assert.equal(rows[0].instructions, 'Cut at 3.5" or 4"');
});

/** As our own download protects text from spreadsheets. */
const escaped = (text) => text.trim().replace(/^'*[=+\-@]/, "'$&");

test('any text comes back as typed, under any delimiter, line end and column order', () => {
  const unit = fc.constantFrom(...'ab é漢🌱,;|"\'\\#=+-@\t\n');
  const notes = fc.array(fc.string({ unit, maxLength: 30 }), { minLength: 1, maxLength: 5 });
  const format = fc.record({
    delimiter: fc.constantFrom(',', ';', '\t', '|'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
  });
  const order = fc.shuffledSubarray(HEADER, { minLength: HEADER.length });

  fc.assert(
    fc.property(notes, format, order, (texts, csvFormat, names) => {
      const rows = texts.map((text) =>
        names.map((name) => (name === 'Access notes' ? escaped(text) : CELLS_BY_COLUMN[name][0])),
      );
      assert.deepEqual(
        visitsOf(read(toCsv([names, ...rows], csvFormat))),
        texts.map((text) => ({ ...STOPS[0], accessNotes: text.trim() })),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});
