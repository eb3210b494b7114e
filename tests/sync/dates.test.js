import assert from 'node:assert/strict';
import { test } from 'node:test';
import moment from 'moment';
import 'moment/locale/ar.js';
import {
  localDate,
  localTimestamp,
  msUntilMidnight,
  weekFrom,
} from '../../src/utils/rules/dates.js';
import { english } from '../../server/forms/english.js';
import { timeWindow } from '../../src/utils/words/times.js';

process.env.TZ = 'America/Chicago';

test("an evening is still today, in ASCII digits, whatever moment's locale", () => {
  const evening = Date.parse('2027-06-02T01:30:00Z');

  assert.equal(moment.locale(), 'ar');
  assert.equal(localDate(evening), '2027-06-01');
  assert.equal(localTimestamp(evening), '2027-06-01T20:30:00.000-05:00');
});

test('a week and a midnight hold across a change of the clocks', () => {
  assert.deepEqual(weekFrom('2027-03-12').slice(1, 4), ['2027-03-13', '2027-03-14', '2027-03-15']);
  assert.equal(msUntilMidnight(Date.parse('2027-03-14T00:00:00-06:00')), 23 * 3_600_000);
});

test('a time window may lack either end', () => {
  const windows = [
    ['07:00', '13:30'],
    ['07:00', null],
    [null, '12:00'],
    [null, null],
  ];

  assert.deepEqual(
    windows.map(([windowStart, windowEnd]) => timeWindow(english, { windowStart, windowEnd })),
    ['7:00 AM – 1:30 PM', 'From 7:00 AM', 'By 12:00 PM', 'Any time'],
  );
});
