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

const oneCrewDay = (stops, note = '') =>
  lines(
    `${REQUIRED_HEADER},Notes`,
    rows(stops, (n) => `2027-03-15,${n % 2 ? 'North' : 'NORTH'},Ada Example,12 Sample St,${note}`),
  );

const ACCEPTED = {
  'the most rows': [manyCrews(SHEET_MAX_ROWS), SHEET_MAX_ROWS],
  'the most stops in a crew-day': [oneCrewDay(500), 500],
  '300 stops with the longest note': [oneCrewDay(300, 'x'.repeat(2000)), 300],
  'the longest name': [sheetWith({ Customer: 'x'.repeat(200) }), 1],
};

for (const [name, [sheet, stops]] of Object.entries(ACCEPTED)) {
  test(`accepts ${name}`, () => assert.equal(read(sheet).stops.length, stops));
}

const REFUSED = {
  'too many bytes': [Buffer.alloc(SHEET_MAX_BYTES + 1), /larger than 10 MB/],
  'too many rows': [manyCrews(SHEET_MAX_ROWS + 1), /more than 50,000 rows/],
  'too many cells': [
    manyCrews(10_000).replace('\n', `${',Extra'.repeat(250)}\n`),
    /more than 2,000,000 cells/,
  ],
  'too many empty rows': [REQUIRED_HEADER + '\n,,,'.repeat(50_001), /50,000 empty rows/],
  'too wide a header': [REQUIRED_HEADER + ','.repeat(253), /^Row 1 has more than 256 columns/],
  'too wide a row': [lines(REQUIRED_HEADER, ','.repeat(1e6)), /^Row 2 has more than 256 columns/],
  'too long a name': [sheetWith({ Customer: 'x'.repeat(201) }), /C \(Customer\): "x{40}…" is too/],
  'too long a note': [sheetWith({ Notes: 'x'.repeat(2001) }), /Shorten it to 2,000 characters/],
  'a huge cell': [sheetWith({ Photo: 'x'.repeat(1e6) }), /^Row 2, column E \(Photo\): .* 64 kB/],
  'a huge run of spaces between stops': [
    lines(REQUIRED_HEADER, REQUIRED_ROW, ' '.repeat(1e6), REQUIRED_ROW),
    /runs past 64 kB/,
  ],
  'too many stops in a crew-day, however its crew is typed': [
    oneCrewDay(501),
    /^Row 502: crew "NORTH" has more than 500 stops on 2027-03-15/,
  ],
  'too much text in a crew-day': [oneCrewDay(200, '草'.repeat(2000)), /more than 750 kB of text/],
};

for (const [name, [sheet, message]] of Object.entries(REFUSED)) {
  test(`refuses ${name}`, () => assert.match(refusalOf(sheet).message, message));
}
