import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SHEET_MAX_BYTES, SHEET_MAX_ROWS } from '../../server/import/read/limits.js';
import { lines, read, refusalOf, REQUIRED_HEADER, REQUIRED_ROW, sheetWith } from './sample.js';

const rows = (count, rowAt) => Array.from({ length: count }, (_, n) => rowAt(n)).join('\n');

const manyCrews = (stops) =>
  lines(
    REQUIRED_HEADER,
    rows(stops, (n) => `2027-03-15,Crew ${n % 200},Ada Example,12 Sample St`),
  );

const ACCEPTED = {
  'the most rows': [manyCrews(SHEET_MAX_ROWS), SHEET_MAX_ROWS],
  'the longest note': [sheetWith({ Notes: 'x'.repeat(2000) }), 1],
  'empty rows without end': [manyCrews(1) + '\n,,,'.repeat(100_000), 1],
  'the longest name': [sheetWith({ Customer: 'x'.repeat(200) }), 1],
};

for (const [name, [sheet, stops]] of Object.entries(ACCEPTED)) {
  test(`accepts ${name}`, () => assert.equal(read(sheet).rows.length, stops));
}

const REFUSED = {
  'too many bytes': [Buffer.alloc(SHEET_MAX_BYTES + 1), /larger than 10 MB/],
  'too many rows': [manyCrews(SHEET_MAX_ROWS + 1), /more than 50,000 rows/],
  'too many empty rows of another width': [
    manyCrews(1) + '\n,'.repeat(1e6),
    /more than 50,000 empty rows/,
  ],
  'too many cells': [
    manyCrews(10_000).replace('\n', `${',Extra'.repeat(250)}\n`),
    /more than 2,000,000 cells/,
  ],
  'too wide a header': [REQUIRED_HEADER + ','.repeat(253), /more than 256 columns in row 1/],
  'too wide a row': [
    lines(REQUIRED_HEADER, REQUIRED_ROW + ','.repeat(1e6)),
    /more than 256 columns in row 2/,
  ],
  'too long a name': [sheetWith({ Customer: 'x'.repeat(201) }), /C \(Customer\): "x{40}…" is too/],
  'too long a note': [sheetWith({ Notes: 'x'.repeat(2001) }), /Shorten it to 2,000 characters/],
  'a huge cell': [sheetWith({ Photo: 'x'.repeat(1e6) }), /^Row 2, column E \(Photo\): .* 64 kB/],
};

for (const [name, [sheet, message]] of Object.entries(REFUSED)) {
  test(`refuses ${name}`, () => assert.match(refusalOf(sheet).message, message));
}
