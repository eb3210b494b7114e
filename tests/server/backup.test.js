import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { changeUser, eraseUser, userByEmail } from '../../server/accounts/accounts.js';
import { inviteUser } from '../../server/accounts/invitations.js';
import { jpeg, signedInAs } from '../support/apiClient.js';
import { emailOf, scratchDir, seedBusiness, startServer } from '../support/business.js';
import { runCommand, startCommand } from '../support/commandLine.js';
import { outcomeOf, post, refresh, tokenIn } from '../support/sessions.js';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));
const FORMAT_1 = fileURLToPath(new URL('../formats/1/data', import.meta.url));

const backup = (dest, data) => runCommand(['backup', dest, '--data', data]);
const restore = (source, data) => runCommand(['restore', source, '--data', data]);
const accountsIn = (data) => runCommand(['user', 'list', '--data', data]).stdout;
const newPath = (t) => path.join(scratchDir(t), 'folder');
const everythingIn = (dir) => ['.', ...fs.readdirSync(dir, { recursive: true })];
const openToOthers = (dir) =>
  everythingIn(dir).filter((name) => fs.statSync(path.join(dir, name)).mode & 0o077);

async function serve(t, data) {
  const server = await startCommand(t, ['serve', '--data', data]);
  return { ...server, business: { now: Date.now } };
}

test('a backup made while crews write is whole and private, and restores to a new folder', async (t) => {
  const server = await startServer(t);
  const lead = await signedInAs(server, 'lead');
  const stop = server.stop('Alder Court');
  const bytes = await jpeg();
  const { id } = (await lead.upload(stop, bytes)).body;
  await lead.send('complete', stop);
  const [dest, data] = [scratchDir(t), newPath(t)];
  fs.chmodSync(dest, 0o755);

  let copying = true;
  const command = [CLI, 'backup', dest, '--data', server.business.dir];
  const copied = promisify(execFile)(process.execPath, command).finally(() => (copying = false));
  while (copying) assert.equal(outcomeOf(await refresh(server, lead)), 'ok');
  assert.match((await copied).stdout, /^Backed up the database and 1 photo to /);
  assert.deepEqual(openToOthers(dest), []);

  assert.match(restore(dest, data).stdout, /with 1 photo.*5 accounts came back.*Check the list/s);
  assert.deepEqual(openToOthers(data), []);
  const again = await signedInAs(await serve(t, data), 'lead');
  assert.deepEqual((await again.request('GET', `/photos/${id}`)).body, bytes);
  const { days } = (await again.request('GET', `/days?from=${server.today}`)).body;
  assert.equal(days.find(({ date }) => date === server.today).stops[0].status, 'completed');
});

test('a restore ends every session and link, says who came back, and keeps what it replaced', async (t) => {
  const server = await startServer(t);
  const { business } = server;
  const lostPhone = await signedInAs(server, 'lead');
  const token = tokenIn(inviteUser(business, { email: 'rosa', name: 'Rosa' }).link.path);
  const [dest, data] = [newPath(t), newPath(t)];
  backup(dest, business.dir);
  await changeUser(business, emailOf('lead'), { password: 'after the loss' });
  await changeUser(business, emailOf('other'), { active: false });
  await eraseUser(business, userByEmail(business, emailOf('member')).id);
  inviteUser(business, { email: 'later', name: 'Hired Later' });
  fs.cpSync(business.dir, data, { recursive: true });

  const { stdout } = restore(dest, data);

  const warnings = stdout.split('Before you start the server:\n')[1].trimEnd().split('\n');
  assert.equal(warnings.length, 3);
  assert.match(warnings[0], /lead@example.test has their older password again/);
  assert.match(warnings[1], /member@example.test was erased after the backup/);
  assert.match(warnings[2], /other@example.test was deactivated after the backup/);
  assert.match(accountsIn(stdout.match(/is kept in (.*)/)[1]), /Hired Later/);
  assert.doesNotMatch(accountsIn(data), /Hired Later/);

  const restored = await serve(t, data);
  assert.equal(outcomeOf(await refresh(restored, lostPhone)), 'sessionEnded');
  assert.equal(outcomeOf(await post(restored, '/auth/invitation/check', { token })), 'linkExpired');
});

test('a backup over an earlier one gains new photos, mends a cut-off one, and drops erased ones', async (t) => {
  const server = await startServer(t);
  const [lead, admin] = [await signedInAs(server, 'lead'), await signedInAs(server, 'admin')];
  const upload = async (seed) =>
    (await lead.upload(server.stop('Alder Court'), await jpeg(seed))).body;
  const photosIn = (dir) =>
    everythingIn(dir)
      .filter((name) => name.endsWith('.jpg'))
      .sort()
      .map((name) => [name, fs.readFileSync(path.join(dir, name))]);
  const dest = newPath(t);
  const [erased] = [await upload(1), await upload(2)];
  backup(dest, server.business.dir);
  for (const [name] of photosIn(dest)) fs.truncateSync(path.join(dest, name), 10);
  await admin.request('DELETE', `/office/photos/${erased.id}`);
  await upload(3);

  assert.match(backup(dest, server.business.dir).stdout, /2 photos/);
  assert.deepEqual(photosIn(dest), photosIn(server.business.dir));
});

test('losing the photos, or the whole folder, does not empty the next backup', async (t) => {
  const server = await startServer(t);
  await (await signedInAs(server, 'lead')).upload(server.stop('Alder Court'), await jpeg());
  const [data, dest] = [newPath(t), newPath(t)];
  fs.cpSync(server.business.dir, data, { recursive: true });
  backup(dest, data);

  fs.rmSync(path.join(data, 'photos'), { recursive: true });
  assert.match(backup(dest, data).stdout, /and 1 photo/);
  assert.match(backup(newPath(t), data).stderr, /no file was found for 1 photo/);

  fs.rmSync(data, { recursive: true });
  await serve(t, data);
  assert.match(backup(dest, data).stderr, /something other than a backup of this business/);
  assert.match(restore(dest, newPath(t)).stdout, /with 1 photo.*5 accounts/s);
});

test("a backup writes over nothing but the same business's own backup", async (t) => {
  const [{ business }, { business: other }] = [await seedBusiness(t), await seedBusiness(t)];
  const [documents, othersBackup, inUse] = [scratchDir(t), newPath(t), newPath(t)];
  fs.writeFileSync(path.join(documents, 'invoice.txt'), 'made up');
  backup(othersBackup, other.dir);
  backup(inUse, business.dir);
  await serve(t, inUse);

  for (const dest of [documents, othersBackup, other.dir, inUse]) {
    const before = everythingIn(dest);
    assert.match(backup(dest, business.dir).stderr, /holds something other than a backup/);
    assert.deepEqual(everythingIn(dest), before);
  }
  for (const dest of [business.dir, path.join(business.dir, 'copy')]) {
    assert.match(backup(dest, business.dir).stderr, /outside the data folder/);
  }
  assert.match(backup(newPath(t), newPath(t)).stderr, /holds no business/);
});

test('a damaged or missing backup, or a running server, stops a restore before it changes anything', async (t) => {
  const { business } = await seedBusiness(t);
  const [good, cutOff, empty] = [newPath(t), newPath(t), scratchDir(t)];
  for (const dest of [good, cutOff]) backup(dest, business.dir);
  fs.truncateSync(path.join(cutOff, 'business.db'), 20_000);
  fs.writeFileSync(path.join(empty, 'business.db'), '');
  inviteUser(business, { email: 'later', name: 'Hired Later' });
  const refusal = (source) => {
    const { status, stderr } = restore(source, business.dir);
    assert.equal(status, 1);
    return stderr;
  };

  assert.match(refusal(cutOff), /is damaged/);
  assert.match(refusal(empty), /is damaged/);
  assert.match(refusal(newPath(t)), /holds no backup/);
  assert.match(refusal(business.dir), /same folder/);
  await serve(t, business.dir);
  assert.match(refusal(good), /A server is using/);

  assert.match(accountsIn(business.dir), /Hired Later/);
  assert.deepEqual(
    fs.readdirSync(business.dir).filter((name) => /restor/.test(name)),
    [],
  );
});

test('a restore replaces a database that can no longer be opened', async (t) => {
  const { business } = await seedBusiness(t);
  const [dest, data] = [newPath(t), scratchDir(t)];
  backup(dest, business.dir);
  fs.writeFileSync(path.join(data, 'business.db'), 'not a database');

  const [, kept] = restore(dest, data).stdout.match(/is kept in (.*)/);

  assert.equal(fs.readFileSync(path.join(kept, 'business.db'), 'utf8'), 'not a database');
  assert.equal(accountsIn(data), accountsIn(business.dir));
});

test('a backup leaves an old format as it is, and a restore brings it up to date', (t) => {
  const [old, dest, data] = [newPath(t), newPath(t), newPath(t)];
  const formatOf = (dir) => fs.readFileSync(path.join(dir, 'business.db')).readUInt32BE(60);
  fs.cpSync(FORMAT_1, old, { recursive: true });

  backup(dest, old);
  assert.match(restore(dest, data).stdout, /with 1 photo/);

  assert.deepEqual([old, dest, data].map(formatOf), [1, 1, 2]);
});

test('a second server on one folder is refused, and a crash lets the folder go', async (t) => {
  const { business, stop } = await seedBusiness(t);
  const first = await serve(t, business.dir);

  const second = runCommand(['serve', '--data', business.dir, '--port', '0']);
  assert.deepEqual([second.status, /Another server/.test(second.stderr)], [1, true]);
  const lead = await signedInAs(first, 'lead');
  assert.equal(outcomeOf(await lead.upload(stop('Alder Court'), await jpeg())), 'ok');

  await first.stop('SIGKILL');
  assert.equal(outcomeOf(await refresh(await serve(t, business.dir), lead)), 'ok');
});
