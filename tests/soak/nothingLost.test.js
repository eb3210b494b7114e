import assert from 'node:assert/strict';
import { test } from 'node:test';
import { checkSchedules } from './checkSchedules.js';

test('no confirmed work is lost or doubled in 300 random days of faults', async () => {
  const confirmedTaps = await checkSchedules({ seed: 1, count: 300 });

  assert.ok(
    confirmedTaps > 1_000,
    `Only ${confirmedTaps} taps were confirmed: the days test too little.`,
  );
});
