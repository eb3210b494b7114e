import assert from 'node:assert/strict';
import { test } from 'node:test';
import { refusalOf, sheetWith, rowWith } from './sample.js';

const SPELLINGS = [
  ['Window start', 'windowStart', '07:00', ['7:00', '07:00:00', '0700', '7.00', '7h00']],
  ['Window start', 'windowStart', '07:00', ['7:00 AM', '7am', '7 a.m.', '7:00:00\u202FAM']],
  ['Window start', 'windowStart', '13:30', ['13:30', '1:30 PM', '1:30p']],
  ['Window start', 'windowStart', '12:00', ['12 PM', 'Noon']],
  ['Window start', 'windowStart', '00:15', ['12:15 AM', '00:15']],
  ['Window start', 'windowStart', null, ['Any time', '-', 'N/A']],
  ['Time window', 'windowStart', '07:00', ['07:00-08:30', '7 AM to 1 PM']],
  ['Time window', 'windowEnd', '13:00', ['7:00 – 13:00', '7am-1pm']],
  ['Minutes', 'estMinutes', 45, ['45', '45.0', '45 min', '45m', '0:45', '00:45:00', '4.5E+01']],
  ['Duration', 'estMinutes', 90, ['1:30', '1h30', '1 hr 30 mins', '1.5 h', '1,5 hours']],
  ['Hours', 'estMinutes', 90, ['1.5', '1:30', '90 min']],
  ['Hours', 'estMinutes', 20, ['0.333333333', '0,3333', '.33', '3.33E-01', '0.3333 h']],
  ['Hours', 'estMinutes', null, ['0', '0.00']],
  ['Minutes', 'estMinutes', 20, ['19.99999998', '20.000']],
  ['Line items', 'services', ['Mow', 'Mulch (3)'], ['Mow (1), Mulch (3)']],
  ['Phone', 'phone', '6145550123', ['6145550123', '6145550123.0', '="6145550123"']],
  ['Phone', 'phone', '+1 614 555 0123', ['+1 614 555 0123', "'+1 614 555 0123"]],
  ['Phone', 'phone', '', ['N/A', '-', '000-000-0000']],
  ['Minutes', 'estMinutes', null, ['0', 'TBD']],
  ['City', 'locality', '', ['N/A', 'null']],
  ['Time window', 'windowStart', null, ['12:00 AM - 12:00 AM', '00:00-23:59', 'All day']],
  [
    'Price',
    'priceCents',
    5250,
    ['52.5', '$52.50', '$ 52,50', '52.50 USD', '$52.50/visit', '52.499999'],
  ],
  [
    'Price',
    'priceCents',
    120000,
    ['1200', '$1,200', '1,200.00', '1.200,00', '1 200,00', '1.2E+03'],
  ],
  ['Price', 'priceCents', 0, ['0', '$0.00']],
  ['Price', 'priceCents', null, ['', '$ -', 'TBD']],
  ['Services', 'services', ['Mow', 'Edge'], ['Mow $45, Edge $1,200.50', 'Mow - $45; Edge: $15']],
  ['Services', 'priceCents', 6000, ['Mow $45, Edge $15', 'Mulch (3, $60.00)']],
  ['Services', 'priceCents', undefined, ['Mow', 'Weeding $40/hour', 'Weeding $40.50 an hour']],
  ['Stop ID', 'stopId', 'a-1', ['a-1']],
  ['Download ID', 'downloadId', '7', ['7']],
  ['Notes', 'instructions', '=2 dogs', ['=2 dogs', "'=2 dogs"]],
  ['Notes', 'instructions', "'Tis locked", ["'Tis locked"]],
  ['Services', 'services', ['Mow', 'Edge'], ['Mow;Edge;', 'Mow, Edge', 'Mow | Edge', 'Mow\nEdge']],
  ['Services', 'services', ['Mow', 'Rake, bag'], ['Mow; Rake, bag']],
  ['Services', 'services', ['Sand 1,5 t', 'Mulch (red, 3)'], ['Sand 1,5 t, Mulch (red, 3)']],
  ['Address', 'streetLine', '12 Sample St, Unit 4', ['12 Sample St\nUnit 4']],
  ['Zip', 'locality', '70000', ['70000', '70000.0', '70,000', '70 000']],
  ['Crew', 'crew', 'north 2', [' north  2 ', 'north 2\u200B']],
  ['Access notes', 'accessNotes', '0417', ['0417', '="0417"']],
];

for (const [column, field, expected, texts] of SPELLINGS) {
  test(`${column}: ${JSON.stringify(texts)} is ${JSON.stringify(expected)}`, () => {
    for (const text of texts) assert.deepEqual(rowWith({ [column]: text })[field], expected, text);
  });
}

const POSITIONS = [
  ['30,45', '−91,18', [30.45, -91.18]],
  ['30.45° N', '91.18° W', [30.45, -91.18]],
  ['3.045E+01', "'-91.18", [30.45, -91.18]],
  ['51.48', '0', [51.48, 0]],
  ['0', '0', [null, null]],
  ['#N/A', 'NULL', [null, null]],
];

for (const [Lat, Lng, expected] of POSITIONS) {
  test(`the position ${Lat} ${Lng} is ${JSON.stringify(expected)}`, () => {
    const { lat, lng } = rowWith({ Lat, Lng });
    assert.deepEqual([lat, lng], expected);
  });
}

test('restores the leading zero of a zip code only in states that have one', () => {
  assert.equal(rowWith({ State: 'MA', Zip: '2134' }).locality, 'MA 02134');
  assert.equal(rowWith({ State: 'WA', Zip: '6000' }).locality, 'WA 6000');
});

const REFUSED = [
  [{ Crew: '' }, 'B (Crew): the cell is empty'],
  [{ Customer: '#REF!' }, 'C (Customer): "#REF!" is a formula error'],
  [{ Customer: 'Jos\uFFFD' }, 'C (Customer): "Jos\uFFFD" holds an unreadable character'],
  [{ Notes: 'a\u001B[2Jb' }, 'E (Notes): "a [2Jb" holds an unreadable character'],
  [{ Start: '25:00' }, 'E (Start): "25:00" is not a time'],
  [{ Start: '0.25' }, 'E (Start): "0.25" is not a time'],
  [{ Start: '13:00 AM' }, 'E (Start): "13:00 AM" is not a time'],
  [{ Start: '2:30' }, 'E (Start): "2:30" could be night or afternoon'],
  [{ Start: '11:00', End: '5:00' }, 'F (End): the window ends at 05:00, before it starts at 11:00'],
  [{ Window: '5:00-6:00 PM' }, 'E (Window): "5:00-6:00 PM" is not a time window'],
  [{ Duration: '1.5' }, 'E (Duration): "1.5" is not a duration'],
  [{ Duration: '1,000' }, 'E (Duration): "1,000" is not a duration'],
  [{ Duration: '20:00' }, 'E (Duration): "20:00" is not a duration'],
  [{ Duration: '-5' }, 'E (Duration): "-5" is not a duration'],
  [{ Duration: '2700' }, 'E (Duration): "2700" is not a duration'],
  [{ Phone: '6.14555E+09' }, 'E (Phone): "6.14555E+09" has lost digits'],
  ...['ask', '-45', '$120/month', '40-50', '1.200', '$', '9999999999'].map((Price) => [
    { Price },
    `E (Price): "${Price}" is not the price of a visit`,
  ]),
  [{ Date: '2072-03-15' }, 'A (Date): "2072-03-15" is more than 2 years ahead'],
  [{ Order: 'WO-12' }, 'E (Order): "WO-12" is not a place in the route'],
  [{ Lat: '-91.18', Lng: '30.45' }, 'E (Lat): "-91.18" is not a latitude'],
  [{ Lat: '30.45', Lng: '91.18 N' }, 'F (Lng): "91.18 N" is not a longitude'],
  [{ Lat: '30.45', Lng: '' }, 'F (Lng): a position needs latitude and longitude'],
];

for (const [cells, problem] of REFUSED) {
  test(`refuses ${JSON.stringify(cells)}`, () => {
    const start = `Row 2, column ${problem}`;
    assert.equal(refusalOf(sheetWith(cells)).message.slice(0, start.length), start);
  });
}
