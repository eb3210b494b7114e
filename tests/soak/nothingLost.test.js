import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkSchedules } from './checkSchedules.js';
import { prepareMorning } from './morning.js';

test('no confirmed work is lost or doubled in 300 random days of faults', async (t) => {
  const morning = await prepareMorning(t);

  const { counts, violations } = await checkSchedules(morning, { seed: 1, count: 300 });

  const { taps, refilled } = counts;
  assert.deepEqual(violations, []);
  assert.ok(taps > 1_000, `Only ${taps} taps were confirmed: the days test too little.`);
  assert.ok(refilled > 100, `Only ${refilled} taps were sent again: the days restore too little.`);
});
