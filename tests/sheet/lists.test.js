import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { rhythmInWords } from '../../server/forms/rhythm.js';
import { parseChoices } from '../../server/import/read/mapping.js';
import { lines, read, refusalOf, sheetWith, toCsv } from './sample.js';

function listWith(cells) {
  const row = { Customer: 'Ada Example', Address: '12 Sample St', Frequency: 'Weekly', ...cells };
  return toCsv([Object.keys(row), Object.values(row)]);
}

/** The text is "Frequency|Weekday|First day". */
function planOf(text) {
  const [Frequency, Weekday = '', firstDay = ''] = text.split('|');
  return read(listWith({ Frequency, Weekday, 'First day': firstDay })).rows[0];
}

const RHYTHMS = {
  'every week on Tuesday': [
    'Weekly|Tue',
    'WKLY|tues.',
    'W|Tu',
    'once a week|Tuesdays',
    '1x/week|Tue',
    'Every 7 days|Tue',
    'Semanal|martes',
    'cada semana|Mar',
    'una vez por semana|martes',
    'Every Tuesday',
    'todos los martes',
    'Weekly on Tuesdays|Tue',
    'Weekly||2027-04-06',
  ],
  'every 2 weeks on Wednesday': [
    'Bi-weekly|W',
    'biweekly|Wed',
    'EOW|Weds',
    'every other week|Wed',
    'Every other Wednesday',
    'Fortnightly|Wed',
    '2 weeks|Wed',
    '2wk|Wed',
    '14 days|Wed',
    'every two weeks on Wednesday',
    'Quincenal|Miércoles',
    'cada 15 días|mie',
    'cada dos semanas los miércoles',
    'Bi-weekly - Wed',
  ],
  'every 3 weeks on Saturday': [
    'Every 3 weeks|SAT',
    'cada tres semanas|sábado',
    'every third week|Sat',
  ],
  'every 4 weeks on Friday': ['Monthly|Fri', 'once a month|F', 'mensual|viernes', '4 weeks|Fri'],
  'every week on Monday and Thursday': [
    'Weekly|Mon, Thu',
    'Weekly|Thu & Mon',
    'Twice a week|Mon-Thu',
    '2x per week|M/Th',
    'dos veces por semana|lunes y jueves',
    'Weekly on Mondays and Thursdays',
  ],
  'every week on Monday, Wednesday, and Friday': ['Weekly|M/W/F', '3x week|Mon Wed Fri'],
  'monthly on the 10th': [
    'Monthly on the 10th',
    'el 10 de cada mes',
    'Monthly||2027-04-10',
    'Monthly|10',
  ],
  'monthly on the 31st': ['Monthly on the last day of the month', 'último día del mes'],
  'monthly on the 2nd Tuesday': [
    'Monthly on the second Tuesday',
    '2nd Tuesday of every month',
    'Monthly|2nd Tue',
    'segundo martes de cada mes',
  ],
  'monthly on the last Friday': ['Last Friday of the month', 'último viernes del mes'],
};

for (const [words, texts] of Object.entries(RHYTHMS)) {
  test(`reads each spelling of ${words}`, () => {
    for (const text of texts) {
      const { rhythm, unclear } = planOf(text);
      assert.equal(unclear?.reason ?? rhythmInWords(rhythm), words, text);
    }
  });
}

test('every rhythm reads back from the words that the office shows', () => {
  const weekday = fc.integer({ min: 1, max: 7 });
  const rhythms = fc.oneof(
    fc.record({
      kind: fc.constant('weeks'),
      everyWeeks: fc.integer({ min: 1, max: 52 }),
      weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    }),
    fc.record({ kind: fc.constant('monthDay'), day: fc.integer({ min: 1, max: 31 }) }),
    fc.record({ kind: fc.constant('monthWeekday'), nth: fc.constantFrom(1, 2, 3, 4, -1), weekday }),
  );
  fc.assert(
    fc.property(rhythms, (rhythm) =>
      assert.deepEqual(planOf(rhythmInWords(rhythm)).rhythm, { ...rhythm }),
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('a row with no rhythm is a customer with no plan', () => {
  for (const text of ['', '|Tue', 'N/A', 'On call', 'As needed', 'One-time', 'a pedido']) {
    assert.equal(planOf(text).rhythm, null, text);
  }
});

const UNCLEAR = {
  'is not a known rhythm': [
    'Sometimes|Tue',
    'Weekly|Blursday',
    '2|Tue',
    '10 days|Tue',
    'bimonthly|Tue',
    'every 2 months|Tue',
    'every second Tuesday',
    'Weekly|M',
    'Biweekly A|Tue',
    '1st and 3rd Tuesday of the month',
    'Monthly on the 5th Friday',
    'every 99 weeks|Tue',
    'Weekly in summer|Tue',
    'Weekly|Mon or Tue',
    'Daily',
    'x|Tue',
    'Weekly|Mon to Fri',
  ],
  'does not say on which day': ['Weekly', 'Biweekly', 'Monthly'],
  'does not name a day for each visit': [
    'Twice a week|Mon',
    'twice a month|Tue',
    '2x month||2027-04-10',
  ],
  'names different weekdays in two columns': ['Weekly on Monday|Tue'],
  'may mean two days, or all of those between them': ['Weekly|Mon-Fri'],
};

for (const [reason, texts] of Object.entries(UNCLEAR)) {
  test(`guesses nothing where the row ${reason}`, () => {
    for (const text of texts) {
      const row = planOf(text);
      assert.deepEqual([row.rhythm, row.unclear?.reason], [undefined, reason], text);
    }
  });
}

test('an unknown word comes with the weekdays that its row does name', () => {
  assert.deepEqual(planOf('Seasonal|Tue').unclear, {
    text: 'Seasonal, Tue',
    reason: 'is not a known rhythm',
    weekdays: [2],
  });
});

test('reads a list in Spanish, which needs no crew', () => {
  const { kind, rows } = read(
    lines(
      'Cliente;Dirección;Frecuencia;Día;Precio;Desde;Hasta',
      'Ada Example;12 Sample St;Semanal;lunes;52,50;15/03/2027;',
    ),
  );
  assert.deepEqual(
    [kind, rows],
    [
      'list',
      [
        {
          row: 2,
          customerName: 'Ada Example',
          streetLine: '12 Sample St',
          priceCents: 5250,
          rhythm: { kind: 'weeks', everyWeeks: 1, weekdays: [1] },
          firstDay: '2027-03-15',
          lastDay: null,
          otherColumns: {},
        },
      ],
    ],
  );
});

test('a last day is after the first, within two years, or stands for none', () => {
  const between = (first, last) => listWith({ 'Start date': first, 'End date': last });
  assert.match(
    refusalOf(between('2027-05-01', '2027-04-01')).message,
    /E \(End date\): the last day/,
  );
  assert.match(refusalOf(between('2027-05-01', '2072-10-01')).message, /Check the year/);
  assert.equal(read(between('2027-05-01', '12/31/2099')).rows[0].lastDay, null);
});

test("rows with dates are visits, unless the owner's choice makes them plans", () => {
  const kindOf = (sheet, ...choices) => read(sheet, { columns: parseChoices(choices) }).kind;
  const dated = sheetWith({ Frequency: 'Weekly' });
  assert.deepEqual(
    [kindOf(dated), kindOf(dated, 'Frequency=Frequency'), kindOf(dated, 'Date=')],
    ['route', 'list', 'list'],
  );
  assert.deepEqual(read(dated).rows[0].otherColumns, { Frequency: 'Weekly' });
});

test('refuses a list whose header was sorted in among its rows', () => {
  const list = lines(
    'Ada Example,12 Sample St,Weekly',
    'Customer,Address,Frequency',
    'Di,9 Sample St,',
  );
  assert.match(refusalOf(list).message, /^Row 1 looks like a stop/);
});
