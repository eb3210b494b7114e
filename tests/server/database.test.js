/** The data folder, with other processes at work on it. */
import assert from 'node:assert/strict';
import { chmodSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import Sqlite from 'libsql';
import { DATABASE_FILE, openBusiness } from '../../server/db/business.js';
import { call, jpeg, signedInAs } from '../support/apiClient.js';
import { emailOf, scratchDir, startServer } from '../support/business.js';
import { runCommand } from '../support/commandLine.js';

test('a folder that was made beforehand becomes private, with all that goes into it', async (t) => {
  const made = scratchDir(t);
  chmodSync(made, 0o755);
  t.after(openBusiness(made).db.close);
  const server = await startServer(t);
  await (await signedInAs(server, 'lead')).upload(server.stop('Alder Court'), await jpeg());

  for (const dir of [made, server.business.dir]) {
    const open = ['', ...readdirSync(dir, { recursive: true })].filter(
      (name) => statSync(path.join(dir, name)).mode & 0o077,
    );
    assert.deepEqual(open, []);
  }
});

test('the server recovers after another process has held the write lock through a sign-out', async (t) => {
  const server = await startServer(t);
  server.app.log.level = 'silent';
  const [lead, member] = [await signedInAs(server, 'lead'), await signedInAs(server, 'member')];
  const signOut = () =>
    call(server.origin, 'POST', '/auth/sign-out', { body: { refreshToken: member.refreshToken } });
  const other = new Sqlite(path.join(server.business.dir, DATABASE_FILE));
  t.after(() => other.close());

  other.exec('BEGIN IMMEDIATE');
  const { status, body } = await signOut();
  other.exec('ROLLBACK');

  assert.deepEqual([status, body.error.code], [503, 'serverBusy']);
  assert.equal(await lead.send('complete', server.stop('Alder Court')), null);
  assert.equal((await signOut()).status, 200);
});

test("the command line's change ends a held poll", async (t) => {
  const server = await startServer(t);
  const lead = await signedInAs(server, 'lead');
  const url = `/changes?today=${server.today}`;
  const { cursor } = (await lead.request('GET', url)).body;
  let isHeld;
  const held = new Promise((resolve) => (isHeld = resolve));
  // The hold never runs out here, so only the change can end it.
  t.mock.method(server.business.clock, 'after', () => (isHeld(), () => {}));
  const poll = lead.request('GET', `${url}&after=${cursor}&hold=true`);
  await held;

  runCommand([
    'user',
    'change',
    emailOf('lead'),
    '--role',
    'member',
    '--data',
    server.business.dir,
  ]);

  assert.equal((await poll).body.user.role, 'member');
});

test("a cursor from the server's last run gets everything", async (t) => {
  const server = await startServer(t);
  const lead = await signedInAs(server, 'lead');

  const { body } = await lead.request(
    'GET',
    `/changes?today=${server.today}&after=lastrun.999&hold=true`,
  );

  assert.deepEqual(
    body.days.map(({ stops }) => stops.length),
    [0, 3, 1, 0, 0, 0, 0, 0],
  );
});
