import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lines, refusalOf, REQUIRED_HEADER, REQUIRED_ROW as ROW } from './sample.js';

const HEADER = `${REQUIRED_HEADER},Instructions,Access notes`;
const ACCENTED = lines(HEADER, '2027-03-15,North,José Example,12 Sample St');
const NO_CREW = '2027-03-15,,Ada Example,12 Sample St';
const START_OF_AN_XLS_FILE = [0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1, 0x1a, 0xe1];

const REFUSED = {
  'Latin-1': [Buffer.from(ACCENTED, 'latin1'), /not UTF-8.*"CSV UTF-8"/],
  'UTF-16': [Buffer.from(`\uFEFF${ACCENTED}`, 'utf16le'), /not UTF-8.*"CSV UTF-8"/],
  'UTF-16 without its mark': [Buffer.from(lines(HEADER, ROW), 'utf16le'), /"CSV UTF-8"/],
  'an old or password-protected workbook': [START_OF_AN_XLS_FILE, /not UTF-8.*"CSV UTF-8"/],
  'an empty file': ['', /^No header was found/],
  'stops without a header': [ROW, /^No header was found/],
  'a header without stops': [HEADER, /^The sheet has nothing below its header/],
  'missing columns': ['Routes\nDate;Customer;City', /^Row 2: the header has no Crew or Address/],
  'a header sorted in among the stops': [lines(ROW, HEADER, ROW), /^Row 1 looks like a stop/],
  'a quote that never closes': [
    lines(HEADER, ROW, '', `${ROW},"Big dog,`, ROW),
    /^Row 4, column E \(Instructions\): the cell opens with a quote/,
  ],
  "a quote that runs into a later cell's quote": [
    lines(HEADER, `${ROW},"Big dog,`, `${ROW},"Bag, then blow",`),
    /^Row 2, column E \(Instructions\): the cell opens with a quote/,
  ],
  'a quote that a later inch mark closes': [
    lines(HEADER, `${ROW},"Big dog,`, `${ROW},Cut at 3",`),
    /^Row 2, column E \(Instructions\): the cell seems to hold the rows below it/,
  ],
  'more cells than the header': [
    lines(HEADER, `${ROW},Bag,then blow,Gate 0417`),
    /^Row 2, column G: the row has 7 cells and the header 6\. Put quotes around/,
  ],
  'a comma that shifts text into an empty last column': [
    lines(HEADER, `${ROW},,`, `${ROW},Bag, then blow,`),
    /^Row 3, column G: the row has 7 cells/,
  ],
};

for (const [name, [sheet, message]] of Object.entries(REFUSED)) {
  test(`refuses ${name}`, () => assert.match(refusalOf(sheet).message, message));
}

test('numbers rows as a spreadsheet does', () => {
  const sheet = ['sep=,', 'Routes', '', HEADER, `${ROW},"two\r\nlines"`, '', ',,,', NO_CREW];
  assert.match(refusalOf(sheet.join('\r\n')).message, /^Row 7, column B \(Crew\)/);
});

test('lists the first five bad rows', () => {
  const { message } = refusalOf(lines(HEADER, ROW, ...Array(9).fill(NO_CREW)));
  assert.deepEqual(message.split('\n'), [
    ...[3, 4, 5, 6, 7].map(
      (row) => `Row ${row}, column B (Crew): the cell is empty. Fill it in, or delete the row.`,
    ),
    'Later rows have problems too.',
  ]);
});
