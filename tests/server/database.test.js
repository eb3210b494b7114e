/** The data folder, with other processes at work on it. */
import assert from 'node:assert/strict';
import {
  chmodSync,
  cpSync,
  readdirSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import Sqlite from 'libsql';
import { changeUser } from '../../server/accounts/accounts.js';
import { inviteUser } from '../../server/accounts/invitations.js';
import { revokeAllTokens } from '../../server/accounts/tokens.js';
import { DATABASE_FILE, openBusiness } from '../../server/db/business.js';
import { call, jpeg, signedInAs } from '../support/apiClient.js';
import {
  credentialsOf,
  emailOf,
  ROWS,
  scratchDir,
  sheetOf,
  startServer,
} from '../support/business.js';
import { runCommand } from '../support/commandLine.js';
import { outcomeOf, post, refresh, signIn } from '../support/sessions.js';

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

const LOSSES = {
  deleted: (dir) => rmSync(dir, { recursive: true }),
  moved: (dir, elsewhere) => renameSync(dir, elsewhere),
  'replaced by a copy': (dir, elsewhere) => {
    renameSync(dir, elsewhere);
    cpSync(elsewhere, dir, { recursive: true });
  },
};

for (const [loss, lose] of Object.entries(LOSSES)) {
  test(`a server whose folder is ${loss} confirms nothing more`, async (t) => {
    const server = await startServer(t);
    server.app.log.level = 'silent';
    const lead = await signedInAs(server, 'lead');
    const stop = server.stop('Alder Court');

    lose(server.business.dir, path.join(scratchDir(t), 'moved'));

    const sent = await lead.request('POST', '/operations', {
      operations: [lead.operation('complete', stop)],
    });
    assert.deepEqual([sent.status, outcomeOf(sent)], [503, 'folderGone']);
    assert.equal((await lead.upload(stop, await jpeg())).status, 503);
    assert.equal((await call(server.origin, 'GET', '/health')).status, 503);
    // A request that had already begun is refused at its commit.
    assert.throws(
      () => inviteUser(server.business, { email: 'rosa', name: 'Rosa' }),
      /moved or replaced/,
    );
  });
}

test('no command migrates a folder that an older release has open', async (t) => {
  const dir = scratchDir(t);
  cpSync(fileURLToPath(new URL('../formats/2/data', import.meta.url)), dir, { recursive: true });
  const sheet = path.join(scratchDir(t), 'sheet.csv');
  writeFileSync(sheet, sheetOf(ROWS));
  const older = new Sqlite(path.join(dir, DATABASE_FILE));
  t.after(() => older.close());
  older.exec('PRAGMA journal_mode = WAL');
  const format = () => older.prepare('PRAGMA user_version').all()[0].user_version;
  assert.equal(format(), 2);
  const run = (...args) => runCommand([...args, '--data', dir]);

  assert.match(run('user', 'list').stdout, /lead on/);
  assert.equal(run('export', '--from', '2027-01-01', '--to', '2027-01-31').status, 0);
  assert.equal(run('import', sheet, '--dry-run').status, 0);
  assert.match(
    run('user', 'add', 'rosa', '--name', 'Rosa', '--invite').stderr,
    /An older release is using/,
  );

  assert.equal(format(), 2);
});

/** SQLite refuses every write to tokens as it does on a full disk, until the result is called. */
function fillDisk({ db }) {
  db.exec(`
    CREATE TABLE filler (bytes BLOB);
    CREATE TRIGGER fill BEFORE INSERT ON tokens BEGIN INSERT INTO filler VALUES (zeroblob(1e7)); END;
    PRAGMA max_page_count = 1;`);
  return () => db.exec('DROP TRIGGER fill; PRAGMA max_page_count = 1000000');
}

test('on a full disk, crews and the office still refresh, sign in and read', async (t) => {
  let now = Date.now();
  const server = await startServer(t, { now: () => now });
  const early = await signedInAs(server, 'lead');
  const read = async ({ accessToken }) =>
    outcomeOf(
      await call(server.origin, 'GET', `/days?from=${server.today}`, {
        headers: { authorization: `Bearer ${accessToken}` },
      }),
    );
  await changeUser(server.business, emailOf('nocrew'), { active: false });
  const makeRoom = fillDisk(server.business);
  now += 16 * 60_000;

  assert.equal(await read((await refresh(server, early)).body), 'ok');
  const late = (await signIn(server, credentialsOf('member'))).body;
  const lost = (await signIn(server, credentialsOf('other'))).body;
  assert.equal(await read((await refresh(server, late)).body), 'ok');
  const [cookie] = (await post(server, '/office/session', credentialsOf('admin'))).headers
    .get('set-cookie')
    .split(';');
  const people = () => call(server.origin, 'GET', '/office/people', { headers: { cookie } });
  const phonesOf = async (who) =>
    (await people()).body.people.find(({ email }) => email === emailOf(who)).phones.length;
  assert.equal(await phonesOf('member'), 0);
  assert.equal(outcomeOf(await signIn(server, credentialsOf('nocrew'))), 'accountDeactivated');

  makeRoom();
  const failedChange = () => {
    revokeAllTokens(server.business, early.user.id);
    throw new Error('rolled back');
  };
  assert.throws(() => server.business.db.transaction(failedChange), /rolled back/);
  runCommand(['user', 'sign-out', emailOf('other'), '--data', server.business.dir]);
  assert.deepEqual([await read(lost), await read(late)], ['sessionEnded', 'ok']);
  assert.equal(await phonesOf('member'), 1);
});
