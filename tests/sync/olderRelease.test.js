/** What 0.2.0 stored, and what its phones send, under this release's rules. */
import assert from 'node:assert/strict';
import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import Sqlite from 'libsql';
import { createWorld, HOUR } from '../simulation/world.js';
import { scratchDir } from '../support/business.js';

// The sample was made in UTC.
process.env.TZ = 'UTC';

const SAMPLE = fileURLToPath(new URL('../formats/2', import.meta.url));
const START = Date.parse('2027-06-01T09:00:00Z');

test("a stored completion that a lead's later skip had beaten counts again", async (t) => {
  const seedDir = scratchDir(t);
  cpSync(path.join(SAMPLE, 'data'), seedDir, { recursive: true });
  const old = new Sqlite(path.join(seedDir, 'business.db'));
  old.exec(`
    INSERT INTO operations (id, stop_id, user_id, at, body)
    SELECT 'a-later-skip-of-it', stop_id, user_id, '2027-06-01T08:30:00.000Z',
      json_set(body, '$.id', 'a-later-skip-of-it', '$.type', 'skip', '$.reason', 'weather', '$.detail', '')
    FROM operations WHERE body ->> 'type' = 'complete' LIMIT 1;
    UPDATE stops SET status = 'skipped' WHERE status = 'completed';`);
  old.close();

  const world = await createWorld(t, { seedDir, start: START + 24 * HOUR });

  const { stops } = (await world.office('GET', '/not-done')).json();
  assert.deepEqual(
    stops.map(({ customerName }) => customerName).filter((name) => name === 'Alder Court'),
    [],
  );
  assert.ok(stops.some(({ status }) => status === 'skipped'));
});

test('a 0.2.0 phone reads every field that it knows, and its waiting work arrives on time', async (t) => {
  const world = await createWorld(t, { seedDir: path.join(SAMPLE, 'data'), start: START });
  const { storage, secret } = JSON.parse(readFileSync(path.join(SAMPLE, 'phone.json')));
  const stored = (prefix) =>
    Object.entries(storage).flatMap(([key, text]) =>
      key.startsWith(prefix) ? JSON.parse(text) : [],
    );
  const { refreshToken } = JSON.parse(secret);
  async function call(url, authorization, payload) {
    const headers = { authorization, 'x-wire-version': '2', 'x-app-version': '0.2.0' };
    const method = payload ? 'POST' : 'GET';
    return (await world.app.inject({ method, url: `/api${url}`, headers, payload })).json();
  }

  const { accessToken } = await call('/auth/refresh', '', { refreshToken });
  const { days } = await call('/changes?today=2027-06-01&hold=false', `Bearer ${accessToken}`);
  const [known] = stored('cache/day/2027-06-01')[0].stops;
  const sent = days.find(({ date }) => date === '2027-06-01').stops[0];
  assert.deepEqual(
    Object.keys(known).filter((field) => typeof sent[field] !== typeof known[field]),
    [],
  );

  // Its clock is an hour fast, which it tells only by the time at which it sends.
  const { operation, context } = stored('outbox/').find((one) => one.operation.type === 'complete');
  const tappedAt = new Date(Date.parse(operation.tappedAt) + HOUR).toISOString();
  await call('/operations', `Refresh ${refreshToken}`, {
    sentAt: new Date(START + HOUR).toISOString(),
    operations: [{ ...operation, tappedAt, context: { ...context, clockSteady: true } }],
  });
  assert.equal(Date.parse(world.stop('Cedar Dental').completedAt), Date.parse(operation.tappedAt));
});
