import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reportFromWorker } from '../../server/import/inWorker.js';
import { sheetWith } from './sample.js';

const job = { task: 'read', bytes: Buffer.from(sheetWith({})) };

test('sheets that run into the time limit are refused, and the next one is read', async () => {
  const stopped = [1, 2, 3].map(() =>
    assert.rejects(reportFromWorker(job, 1), { code: 'invalid', message: /so it was stopped/ }),
  );
  const { sheet } = await reportFromWorker(job);
  assert.equal(sheet.rows[0].customerName, 'Ada Example');
  await Promise.all(stopped);
});
