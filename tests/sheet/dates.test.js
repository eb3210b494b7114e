import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lines, read, refusalOf, REQUIRED_HEADER, sheetWith, rowWith } from './sample.js';

const sheetOf = (dates) =>
  lines(REQUIRED_HEADER, ...dates.map((date) => `${date},North,Ada Example,12 Sample St`));

const SECOND_OF_MARCH = [
  '2027-03-02',
  '2027/3/2',
  '20270302',
  '2027-03-02 00:00:00',
  '2027-03-02T00:00:00.000Z',
  '2 March 2027',
  '02-Mar-27',
  'Mar. 2, 2027',
  '2 de marzo de 2027',
  'Tuesday, March 2nd, 2027',
];

for (const text of SECOND_OF_MARCH) {
  test(`${text} is the second of March under any order`, () => {
    for (const dates of [undefined, 'mdy', 'dmy']) {
      assert.equal(rowWith({ Date: text }, { dates }).date, '2027-03-02');
    }
  });
}

const ORDERS = [
  [['3/2/2027', '3/15/2027'], undefined, ['2027-03-02', '2027-03-15']],
  [['03.02.2027', '15.02.27'], undefined, ['2027-02-03', '2027-02-15']],
  [['3/3/27', '4/4/2027 12:00:00 AM'], undefined, ['2027-03-03', '2027-04-04']],
  [['3/2/2027'], 'mdy', ['2027-03-02']],
  [['3/2/2027'], 'dmy', ['2027-02-03']],
];

for (const [texts, dates, expected] of ORDERS) {
  test(`reads ${texts.join(' and ')} with ${dates ?? 'no order'} given`, () => {
    const { rows } = read(sheetOf(texts), { dates });
    assert.deepEqual(
      rows.map((stop) => stop.date),
      expected,
    );
  });
}

test('asks when day and month cannot be told apart', () => {
  const refusal = refusalOf(sheetOf(['2027-03-15', '3/3/2027', '3/4/2027']));
  assert.equal(refusal.needs, 'dateOrder');
  assert.equal(
    refusal.message,
    'Row 4, column A (Date): day and month cannot be told apart. "3/4/2027" is March 4, 2027 ' +
      'with the month first, or April 3, 2027 with the day first.',
  );
});

const REFUSED = [
  [['3/15/2027', '16/3/2027'], undefined, /^Row 2, .* month first\. Row 3, .* day first\./],
  [['3/15/2027'], 'dmy', /^Row 2, column A \(Date\): "3\/15\/2027" is not a date with the day/],
  [['46461'], undefined, /day number\. Format the column as dates/],
  [['2027-03-16T05:00:00Z'], undefined, /is in UTC, so it may be another day here/],
];

for (const [texts, dates, message] of REFUSED) {
  test(`refuses ${texts.join(' and ')} with ${dates ?? 'no order'} given`, () => {
    const refusal = refusalOf(sheetOf(texts), { dates });
    assert.match(refusal.message, message);
    assert.equal(refusal.needs, undefined);
  });
}

for (const text of ['2027-02-29', '2027-15-03', '27-03-15', '3/15', '1 Ju 2027', '0227-03-15']) {
  test(`${text} is not a date`, () => {
    assert.match(refusalOf(sheetWith({ Date: text })).message, /is not a date\. Write year/);
  });
}

const WITH_TIMES = [
  [{ Date: '2027-03-15T23:00:00-06:00' }, ['23:00', null]],
  [{ Date: '3/15/2027 8:00 AM', 'Scheduled end': '3/15/2027 1:30 PM' }, ['08:00', '13:30']],
  [{ Date: 'Mar 15, 2027, 8:00am EDT' }, ['08:00', null]],
  [{ Date: '2027-03-15 08:00', 'Window start': '09:00' }, ['09:00', null]],
  [{ Date: '2027-03-15 00:00:00', End: '2027-03-15' }, [null, null]],
  [{ Date: '2027-03-15 14:00', End: '2027-03-17 09:00' }, ['14:00', null]],
  [{ Start: '2027-03-15 07:30:00', End: '2027-03-15 08:15:00' }, ['07:30', '08:15']],
];

for (const [cells, window] of WITH_TIMES) {
  test(`takes the day and the window from ${JSON.stringify(cells)}`, () => {
    const { date, windowStart, windowEnd } = rowWith(cells);
    assert.deepEqual([date, windowStart, windowEnd], ['2027-03-15', ...window]);
  });
}
