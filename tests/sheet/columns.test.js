import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIELDS_OF, meaningOf, rankedNames } from '../../server/import/read/columnNames.js';
import { layoutOf } from '../../server/import/read/layout.js';
import { headerKey, parseChoices } from '../../server/import/read/mapping.js';
import { openSheet } from '../../server/import/read/openSheet.js';
import { lines, read, refusalOf, REQUIRED_ROW, sheetWith, rowWith } from './sample.js';

test("reads another product's column names", () => {
  const { rows, ignoredColumns } = read(
    lines(
      'Visit Date,Assigned to,Display Name,Address Line 1,Address Line 2,Lat,Lon,Earliest Time,Duration',
      '2027-03-15,North,Ada Example,12 Sample St,Unit 4,30.5,-91.5,7:00 AM,1:30',
    ),
  );
  assert.deepEqual(ignoredColumns, []);
  assert.deepEqual(rows, [
    {
      row: 2,
      otherColumns: {},
      date: '2027-03-15',
      crew: 'North',
      customerName: 'Ada Example',
      streetLine: '12 Sample St, Unit 4',
      lat: 30.5,
      lng: -91.5,
      windowStart: '07:00',
      windowEnd: null,
      estMinutes: 90,
    },
  ]);
});

test('no name means two columns of a route sheet', () => {
  for (const field of FIELDS_OF.route) {
    for (const name of rankedNames(field).flat())
      assert.equal(meaningOf(name, 'route').field, field);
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

test('a vague name gives way to a clear one, and its column is kept', () => {
  const { rows, ignoredColumns } = read(sheetWith({ Day: 'Monday', Name: 'Spring visit' }));
  assert.equal(rows[0].customerName, 'Ada Example');
  assert.deepEqual([ignoredColumns, Object.keys(rows[0].otherColumns)], [['Day'], ['Day', 'Name']]);
});

const TWO_COLUMNS = [
  [{ Client: 'Ada Example' }, 'customerName', 'Ada Example'],
  [{ Customer: '', Client: 'Bo Example' }, 'customerName', 'Bo Example'],
  [{ Customer: 'N/A', Client: 'Bo Example' }, 'customerName', 'Bo Example'],
  [{ Customer: '', 'First name': 'Bo', 'Last name': 'Example' }, 'customerName', 'Bo Example'],
  [{ Phone: 'none', Mobile: '', 'Home phone': '614-555-0101' }, 'phone', '614-555-0101'],
  [{ 'Phone 1': '614-555-0101', 'Phone 2': '614-555-0102' }, 'phone', '614-555-0101'],
  [{ Price: '50', Services: 'Mow $45' }, 'priceCents', 5000],
  [{ Minutes: '90', Hours: '1.5' }, 'estMinutes', 90],
  [{ Minutes: '45', Hours: '1.2' }, 'estMinutes', 45],
  [{ Services: 'Mow; Edge', Tasks: 'Edge; Blow' }, 'services', ['Mow', 'Edge', 'Blow']],
  [{ Instructions: 'Bag it', Notes: 'Bag it' }, 'instructions', 'Bag it'],
  [{ Access: 'Side gate', 'Gate code': '0417' }, 'accessNotes', 'Side gate\nGate code: 0417'],
];

for (const [cells, field, expected] of TWO_COLUMNS) {
  test(`loses nothing from two columns that mean the same: ${JSON.stringify(cells)}`, () => {
    assert.deepEqual(rowWith(cells)[field], expected);
  });
}

test('refuses two columns that mean the same and disagree', () => {
  assert.equal(
    refusalOf(sheetWith({ Client: 'Bo Example' })).message,
    'Row 2, column C (Customer): "Ada Example" differs from "Bo Example" in column E (Client), ' +
      'which means the same. Choose one of the two columns.',
  );
});

test('keeps the unused columns, each under a name of its own', () => {
  const { rows } = read(
    lines(
      'Date,Crew,Customer,Address,Acres,Acres,,__proto__,PO',
      '2027-03-15,North,Ada Example,12 Sample St,1,2,x,y',
    ),
  );
  assert.deepEqual(Object.entries(rows[0].otherColumns), [
    ['Acres', '1'],
    ['Acres (column F)', '2'],
    ['unnamed column G', 'x'],
    ['__proto__', 'y'],
    ['PO', ''],
  ]);
});

test('an empty cell is blank, and a field without a column is absent', () => {
  const row = rowWith({ Window: '', Hours: '', Notes: '' });
  assert.deepEqual([row.windowEnd, row.estMinutes, row.instructions], [null, null, '']);
  assert.deepEqual(
    ['services', 'accessNotes', 'priceCents', 'locality'].filter((name) => name in row),
    [],
  );
});

const choosing = (...texts) => ({ columns: parseChoices(texts) });

const CHOSEN = {
  'joins two columns for one field': [
    { First: 'Bo', Last: 'Example' },
    ['Customer=First', 'customer=last'],
    { customerName: 'Bo Example', otherColumns: { Customer: 'Ada Example' } },
  ],
  'joins a date and a time': [
    { At: '8:00 AM' },
    ['Date=Date', 'Date=At'],
    { date: '2027-03-15', windowStart: '08:00' },
  ],
  'lists joined services': [
    { Front: 'Mow', Back: 'Rake' },
    ['Services=Front', 'Services=Back'],
    { services: ['Mow', 'Rake'] },
  ],
  'lets one column serve two fields': [
    { Job: 'Hedges' },
    ['Services=Job', 'Instructions=Job'],
    { services: ['Hedges'], instructions: 'Hedges' },
  ],
  'lets the address name the customer too': [
    {},
    ['Customer=Address'],
    { customerName: '12 Sample St', streetLine: '12 Sample St' },
  ],
  'takes a column from the field that its name suggested': [
    { Duration: '2', Notes: 'Gate 0417' },
    ['Hours=Duration', 'Access notes=Notes'],
    { estMinutes: 120, accessNotes: 'Gate 0417' },
  ],
  'gives a field no column': [
    { Notes: 'Owes $90' },
    ['Instructions='],
    { otherColumns: { Notes: 'Owes $90' } },
  ],
};

for (const [name, [cells, choices, expected]] of Object.entries(CHOSEN)) {
  test(`the owner's choice ${name}`, () => {
    const stop = rowWith(cells, choosing(...choices));
    assert.deepEqual(stop, { ...stop, ...expected });
  });
}

test('refuses a choice of an unknown column or field, and names those that there are', () => {
  assert.equal(
    refusalOf(sheetWith({}), choosing('Customer=Client Name')).message,
    'The sheet has no column "Client Name". Its header, in row 1, has Date, Crew, Customer, Address.',
  );
  for (const text of ['Colour=Crew', 'Customer']) {
    assert.throws(() => parseChoices([text]), /names no field\..* The fields are Date, Crew, /);
  }
});

const FRENCH_HEADER = ['Jour', 'Groupe', 'Nom', 'Adresse'];
const inFrench = (header = FRENCH_HEADER) =>
  lines(
    'Tournées de mars',
    header.join(';'),
    '2027-03-15;Nord;Ada Example;12 Sample St',
    '2027-03-15;Nord;Bo Example;40 Sample St',
  );
const FRENCH_NAMES = ['Date=Jour', 'Crew=Groupe', 'Customer=Nom', 'Address=Adresse'];

test('a header of unknown names is offered with samples, and read once they are chosen', () => {
  const { columns } = layoutOf(openSheet(Buffer.from(inFrench()), {}));

  assert.deepEqual(columns.slice(1, 3), [
    { label: 'Groupe', samples: ['Nord'] },
    { label: 'Nom', samples: ['Ada Example', 'Bo Example'] },
  ]);
  assert.equal(refusalOf(inFrench()).needs, 'columns');
  assert.equal(read(inFrench(), choosing(...FRENCH_NAMES)).rows[1].customerName, 'Bo Example');
});

test("the owner's header row overrules the guess", () => {
  const sheet = lines('Crew,Oak,Customer,All,Office', 'Jour,Groupe,Nom,Adresse', REQUIRED_ROW);
  const headerOf = (options) => layoutOf(openSheet(Buffer.from(sheet), options)).headerRow;

  assert.deepEqual([headerOf({}), headerOf({ headerRow: 2 })], [1, 2]);
  assert.match(refusalOf(sheet, { headerRow: 9 }).message, /^Row 9 cannot be the header/);
});

const remembered = new Map([[headerKey(FRENCH_HEADER), parseChoices(FRENCH_NAMES)]]);

test('remembered choices hold for their own header, until a new choice replaces one', () => {
  assert.equal(read(inFrench(), { remembered }).rows[0].crew, 'Nord');
  assert.equal(
    read(inFrench(), { remembered, ...choosing('Crew=Nom') }).rows[0].crew,
    'Ada Example',
  );
  assert.equal(rowWith({ Groupe: 'Sud' }, { remembered }).crew, 'North');
});

test('remembered choices outlast a column that is added or renamed', () => {
  assert.equal(read(inFrench([...FRENCH_HEADER, 'Portail']), { remembered }).rows[0].crew, 'Nord');
  assert.equal(read(inFrench(FRENCH_HEADER.with(1, 'Crew')), { remembered }).rows[0].crew, 'Nord');
});

test("our own download is read without the choices for the owner's like sheet", () => {
  const key = headerKey(['Date', 'Crew', 'Customer', 'Address', 'Price']);
  const options = { remembered: new Map([[key, parseChoices(['Price='])]]) };
  assert.equal(rowWith({ Price: '45' }, options).priceCents, undefined);
  assert.equal(rowWith({ Price: '45', 'Stop ID': 'a' }, options).priceCents, 4500);
});
