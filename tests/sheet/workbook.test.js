import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { WORKBOOK_MAX_BYTES } from '../../server/import/read/limits.js';
import { read, refusalOf } from './sample.js';
import { edited, FIRST_TAB, workbookOf, workbookWithTabs } from './workbooks.js';

const HEADER = ['Date', 'Crew', 'Customer', 'Address'];
const ADA = ['2027-03-15', 'North', 'Ada Example', '12 Sample St'];
const BO = ['2027-03-15', 'North', 'Bo Example', '40 Sample St'];
const MARCH_15 = 46461;
const DAYS_FROM_1900_TO_1904 = 1462;

const number = (value, format) => ({ type: Number, value, format });
const namesIn = ({ rows }) => rows.map(({ customerName }) => customerName);

function workbookWith(cells) {
  const row = { ...Object.fromEntries(HEADER.map((name, n) => [name, ADA[n]])), ...cells };
  return workbookOf([Object.keys(row), Object.values(row)]);
}

const CELLS = [
  [
    'a date, whichever way it is shown',
    { Date: number(MARCH_15 - 11, 'dd/mm/yyyy') },
    { date: '2027-03-04' },
  ],
  [
    'a date with a time',
    { Date: number(MARCH_15 + 8 / 24, 'm/d/yy h:mm') },
    { date: '2027-03-15', windowStart: '08:00' },
  ],
  [
    'times that are stored a hair short',
    { Start: number(0.2916666666, 'h:mm AM/PM'), End: number(0.5833333333, 'hh:mm') },
    { windowStart: '07:00', windowEnd: '14:00' },
  ],
  [
    'a time without a space before PM',
    { Start: number(0.5625, 'h:mmAM/PM') },
    { windowStart: '13:30' },
  ],
  ['a price', { Price: number(100 / 3, '"$"#,##0.00') }, { priceCents: 3333 }],
  ['a duration', { Duration: number(0.0625, '[h]:mm') }, { estMinutes: 90 }],
  [
    "a formula's many decimals",
    { Hours: 1 / 3, Acres: 0.1 + 0.2 },
    { estMinutes: 20, otherColumns: { Acres: '0.3' } },
  ],
  [
    'numbers',
    { Crew: 2, Phone: 6145550123, Lat: 30.45, Lng: -91.18 },
    { crew: '2', phone: '6145550123', lng: -91.18 },
  ],
  [
    'zeros that only the format shows',
    { Zip: number(2134, '00000'), 'Gate code': number(417, '0000') },
    { locality: '02134', accessNotes: '0417' },
  ],
  [
    'a line break and a tick box',
    { Notes: 'Bag it\r\nDog', Done: false },
    { instructions: 'Bag it\nDog' },
  ],
];

for (const [name, cells, expected] of CELLS) {
  test(`reads ${name}`, async () => {
    const { rows } = read(await workbookWith(cells));
    assert.deepEqual(rows, [{ ...rows[0], ...expected }]);
  });
}

for (const mark of ['1', 'true']) {
  test(`reads the 1904 calendar, marked "${mark}"`, async () => {
    const workbook = await workbookWith({
      Date: number(MARCH_15 - DAYS_FROM_1900_TO_1904, 'm/d/yy'),
      Start: number(0.375, 'h:mm'),
    });
    const { rows } = read(
      edited(workbook, 'xl/workbook.xml', (xml) =>
        xml.replace('<workbookPr', `$& date1904="${mark}"`),
      ),
    );
    assert.deepEqual([rows[0].date, rows[0].windowStart], ['2027-03-15', '09:00']);
  });
}

test('a cell that is merged downwards holds for each of its rows, under a merged title', async () => {
  const { rows } = read(
    await workbookOf([
      [{ value: 'Routes for March', columnSpan: 5 }, null, null, null, null],
      [...HEADER, 'Services'],
      [{ value: ADA[0], rowSpan: 2 }, ...ADA.slice(1), { value: 'Mow', rowSpan: 2 }],
      [null, ...BO.slice(1), null],
    ]),
  );
  assert.deepEqual([rows[1].row, rows[1].date, rows[1].services], [4, '2027-03-15', ['Mow']]);
});

test('reads the first tab with a usable header, and names the others that have one', async () => {
  const sheet = read(
    await workbookWithTabs({
      Prices: [
        ['Customer', 'Address', 'Price'],
        ['Cy Example', '9 Sample St', 40],
      ],
      'Oak & Elm': [HEADER, ADA],
      Tuesday: [HEADER, BO],
    }),
  );
  assert.deepEqual(namesIn(sheet), ['Ada Example']);
  assert.match(sheet.notices.join(), /^Only the tab "Oak & Elm" is read, and not "Tuesday"\./);
});

test('passes over a hidden tab', async () => {
  const workbook = await workbookWithTabs({ Old: [HEADER, ADA], New: [HEADER, BO] });
  const hidden = edited(workbook, 'xl/workbook.xml', (xml) =>
    xml.replace('name="Old"', '$& state="hidden"'),
  );
  assert.deepEqual(namesIn(read(hidden)), ['Bo Example']);
});

test('says that hidden rows count', async () => {
  const workbook = await workbookOf([HEADER, ADA, BO]);
  const { rows, notices } = read(
    edited(workbook, FIRST_TAB, (xml) => xml.replace('<row r="3"', '$& hidden="1"')),
  );
  assert.deepEqual([rows.length, notices], [2, ['Hidden or filtered rows are loaded too: 3.']]);
});

const plain = await workbookWith({ Notes: 'Bag it' });
const withNotes = (cell) =>
  edited(plain, FIRST_TAB, (xml) => xml.replace(/<c r="E2".*?<\/c>/, cell));

test("reads a formula's saved result", () => {
  const notesOf = (cell) => read(withNotes(cell)).rows[0].instructions;
  assert.equal(notesOf('<c r="E2"><f>1+2</f><v>3</v></c>'), '3');
  assert.equal(notesOf('<c r="E2" t="str"><f>""</f><v></v></c>'), '');
});

const withRows = (count, rowAt) =>
  edited(plain, FIRST_TAB, (xml) =>
    xml.replace(
      '</sheetData>',
      `${Array.from({ length: count }, (_, n) => rowAt(n + 3)).join('')}$&`,
    ),
  );

test('passes over 700,000 empty formatted rows', () => {
  const workbook = withRows(700_000, (row) => `<row r="${row}" s="1" customFormat="1"/>`);
  assert.deepEqual(namesIn(read(workbook)), ['Ada Example']);
});

const REFUSED = {
  'one long text that every row shows': [
    await workbookOf([[...HEADER, 'Terms'], ...Array(400).fill([...ADA, 'x'.repeat(30_000)])]),
    /more than 10 MB of text/,
  ],
  'a formula error': [
    withNotes('<c r="E2" t="e"><f>A9</f><v>#REF!</v></c>'),
    /^Row 2, column E .*"#REF!" is a formula/,
  ],
  'a formula that was never worked out': [
    withNotes('<c r="E2"><f>A9</f><v/></c>'),
    /^Row 2, column E .*"#NO RESULT!"/,
  ],
  'an afternoon typed without PM': [
    await workbookWith({ Start: number(2.5 / 24, 'h:mm') }),
    /Add AM or PM/,
  ],
  'half a file': [plain.subarray(0, plain.length / 2), /^The file is damaged/],
  'broken XML': [edited(plain, FIRST_TAB, (xml) => xml.slice(0, -60)), /^The file is damaged/],
  'another kind of archive': [
    zipSync({ 'content.xml': strToU8('<a/>') }),
    /is not an \.xlsx workbook/,
  ],
  'a far-off cell': [
    edited(plain, FIRST_TAB, (xml) =>
      xml.replace('</sheetData>', '<row r="20000"><c r="ZZ20000"><v>1</v></c></row>$&'),
    ),
    /more than 256 columns in row 20000/,
  ],
  'a small file that unpacks to a huge one': [
    edited(plain, FIRST_TAB, (xml) => xml + ' '.repeat(WORKBOOK_MAX_BYTES)),
    /unpacks to more than 32 MB/,
  ],
};

for (const [name, [workbook, message]] of Object.entries(REFUSED)) {
  test(`refuses ${name}`, () => assert.match(refusalOf(workbook).message, message));
}
