/** What a crew's card in the office works out from its taps. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { expectedFinish, workloadOf } from '../office/day/progress.js';
import { presentYard } from '../server/forms/presentYard.js';

const at = (time) => `2027-05-04T${time}:00.000Z`;
const open = (estMinutes, ...photoTimes) => ({
  status: 'scheduled',
  estMinutes,
  updatedAt: null,
  completedAt: null,
  photos: photoTimes.map((time) => ({ at: at(time) })),
});
const done = (time) => ({
  ...open(30),
  status: 'completed',
  updatedAt: at(time),
  completedAt: at(time),
});
const finishOf = (stops, now) => new Date(expectedFinish(stops, Date.parse(at(now)))).toISOString();

test('a day reads in hours and minutes, and admits to missing estimates', () => {
  assert.equal(workloadOf([open(780), open(15)]), '2 stops · 13 h 15');
  assert.equal(workloadOf([open(65), open(null)]), '2 stops · at least 1 h 05');
  assert.equal(workloadOf([open(null)]), '1 stop');
});

test('a yard that was left half done is not where the crew is', () => {
  const stops = [open(30, '08:00'), done('09:00'), open(30)];

  assert.deepEqual(presentYard(stops), { stop: stops[2], since: null });
});

test("the finish follows the crew's pace, less the time spent at the present yard", () => {
  const slow = [done('08:00'), done('08:45'), done('09:30')];

  assert.equal(finishOf([done('08:00'), open(30), open(null)], '08:00'), at('09:00'));
  assert.equal(finishOf([...slow, open(30), open(30)], '09:30'), at('11:00'));
  assert.equal(finishOf([...slow, open(30, '09:40'), open(30)], '10:00'), at('11:10'));
  assert.equal(expectedFinish([open(null)], 0), null);
});

test('yards that were ticked off together do not promise an instant finish', () => {
  const stops = [done('12:00'), done('12:00'), done('12:00'), open(60)];

  assert.equal(finishOf(stops, '12:00'), at('12:30'));
});
