import assert from 'node:assert/strict';
import { test } from 'node:test';
import { FIELDS, meaningOf } from '../../server/import/read/fields.js';
import { headerKey, parseChoices } from '../../server/import/read/mapping.js';
import { describeLayout, openCsv } from '../../server/import/read/openSheet.js';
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
      row: 2,
      stopId: null,
      phone: '',
      extras: {},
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
  for (const [field, { names, vague = [] }] of Object.entries(FIELDS)) {
    for (const name of [...names, ...vague]) assert.equal(meaningOf(name).field, field);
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
  [{ Minutes: '45', Hours: '1.2' }, 'estMinutes', 45],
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
      'which means the same. Choose one of the two columns.',
  );
});

test('keeps the unused columns, each under a name of its own', () => {
  const { stops } = read(
    lines(
      'Date,Crew,Customer,Address,Price,Price,,__proto__,PO',
      '2027-03-15,North,Ada Example,12 Sample St,$45.00,$50.00,x,y',
    ),
  );
  assert.deepEqual(Object.entries(stops[0].extras), [
    ['Price', '$45.00'],
    ['Price (column F)', '$50.00'],
    ['unnamed column G', 'x'],
    ['__proto__', 'y'],
    ['PO', ''],
  ]);
});

test('says which fields the sheet has no column for', () => {
  assert.deepEqual(read(sheetWith({ Window: '', Hours: '', Notes: '' })).absentFields, [
    'services',
    'accessNotes',
  ]);
});

const choosing = (...texts) => ({ columns: parseChoices(texts) });

const CHOSEN = {
  'joins two columns for one field': [
    { First: 'Bo', Last: 'Example' },
    ['Customer=First', 'customer=last'],
    { customerName: 'Bo Example', extras: { Customer: 'Ada Example' } },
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
    { estMinutes: 120, instructions: '', accessNotes: 'Gate 0417' },
  ],
  'gives a field no column': [
    { Notes: 'Owes $90' },
    ['Instructions='],
    { instructions: '', extras: { Notes: 'Owes $90' } },
  ],
};

for (const [name, [cells, choices, expected]] of Object.entries(CHOSEN)) {
  test(`the owner's choice ${name}`, () => {
    const stop = stopWith(cells, choosing(...choices));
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

const IN_SPANISH = lines(
  'Rutas de marzo',
  'Fecha;Cuadrilla;Cliente;Domicilio',
  '2027-03-15;Norte;Ada Example;12 Sample St',
  '2027-03-15;Norte;Bo Example;40 Sample St',
);
const SPANISH_NAMES = ['Date=Fecha', 'Crew=Cuadrilla', 'Customer=Cliente', 'Address=Domicilio'];

test('a header of unknown names is offered with samples, and read once they are chosen', () => {
  const { columns } = describeLayout(openCsv(Buffer.from(IN_SPANISH), {}));

  assert.deepEqual(columns.slice(1, 3), [
    { label: 'Cuadrilla', samples: ['Norte'] },
    { label: 'Cliente', samples: ['Ada Example', 'Bo Example'] },
  ]);
  assert.equal(refusalOf(IN_SPANISH).needsColumns, true);
  assert.equal(read(IN_SPANISH, choosing(...SPANISH_NAMES)).stops[1].customerName, 'Bo Example');
});

test('remembered choices hold for their own header, until a new choice replaces one', () => {
  const key = headerKey(['Fecha', 'Cuadrilla', 'Cliente', 'Domicilio']);
  const remembered = new Map([[key, parseChoices(SPANISH_NAMES)]]);

  assert.equal(read(IN_SPANISH, { remembered }).stops[0].crew, 'Norte');
  assert.equal(
    read(IN_SPANISH, { remembered, ...choosing('Crew=Cliente') }).stops[0].crew,
    'Ada Example',
  );
  assert.equal(stopWith({ Cuadrilla: 'Sur' }, { remembered }).crew, 'North');
});
