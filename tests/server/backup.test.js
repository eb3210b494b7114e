import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs';
import fsPromises from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { changeUser, eraseUser, userByEmail } from '../../server/accounts/accounts.js';
import { inviteUser } from '../../server/accounts/invitations.js';
import { makeBackup } from '../../server/backup/makeBackup.js';
import { restoreBackup } from '../../server/backup/restoreBackup.js';
import { openBusiness } from '../../server/db/business.js';
import { lockDataFolder } from '../../server/db/dataFolder.js';
import { addDays, localDate } from '../../src/utils/rules/dates.js';
import { jpeg, signedInAs } from '../support/apiClient.js';
import {
  credentialsOf,
  emailOf,
  scratchDir,
  seedBusiness,
  startServer,
} from '../support/business.js';
import { runCommand, startCommand } from '../support/commandLine.js';
import { outcomeOf, post, refresh, signIn, tokenIn } from '../support/sessions.js';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));
const FORMAT_1 = fileURLToPath(new URL('../formats/1/data', import.meta.url));

const backup = (dest, data, ...more) => runCommand(['backup', dest, '--data', data, ...more]);
const restore = (source, data, ...more) => runCommand(['restore', source, '--data', data, ...more]);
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

test('a restore ends every session and link, keeps people shut out, and keeps what it replaced', async (t) => {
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

  assert.match(stdout, /lead@example.test had their password changed/);
  assert.match(stdout, /member@example.test was erased after the backup, and stays erased/);
  assert.match(stdout, /other@example.test was deactivated after the backup, and stays/);
  assert.match(stdout, /later was added after the backup/);
  assert.doesNotMatch(fs.readFileSync(path.join(data, 'business.db'), 'latin1'), /Test Member/);
  assert.match(accountsIn(stdout.match(/is kept in (.*)/)[1]), /Hired Later/);
  assert.doesNotMatch(accountsIn(data), /Hired Later/);

  const restored = await serve(t, data);
  assert.equal(outcomeOf(await refresh(restored, lostPhone)), 'sessionEnded');
  assert.equal(outcomeOf(await post(restored, '/auth/invitation/check', { token })), 'linkExpired');
  const outcome = async (login) => outcomeOf(await signIn(restored, login));
  assert.equal(await outcome(credentialsOf('other')), 'accountDeactivated');
  assert.equal(await outcome(credentialsOf('member')), 'wrongPassword');
  assert.equal(await outcome(credentialsOf('lead')), 'wrongPassword');
  assert.equal(await outcome({ email: emailOf('lead'), password: 'after the loss' }), 'ok');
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

  assert.deepEqual([old, dest, data].map(formatOf), [1, 1, 3]);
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

const night = (day) => new Date(2027, 5, day, 2, 30).getTime();
const photoNamesIn = (dir) =>
  everythingIn(dir)
    .filter((name) => name.endsWith('.jpg'))
    .map((name) => path.basename(name));

test('a backup keeps seven days, whatever the clock does, and any of them can be restored', async (t) => {
  const { business } = await seedBusiness(t);
  const [dest, data] = [newPath(t), newPath(t)];
  for (let day = 1; day <= 9; day++) {
    inviteUser(business, { email: `hire${day}`, name: `Hire ${day}` });
    await makeBackup(business.dir, dest, night(day));
  }
  await makeBackup(business.dir, dest, night(9) + 3_600_000);
  await makeBackup(business.dir, dest, night(9 + 366));

  assert.match(
    restore(dest, data, '--day', '2027-06-03').stderr,
    /days are: 2028-06-09, 2027-06-09, 2027-06-08, 2027-06-07, 2027-06-06, 2027-06-05, 2027-06-04\./,
  );
  assert.equal(fs.readdirSync(path.join(dest, 'earlier')).length, 6);
  assert.equal(restore(dest, data, '--day', '2027-06-04').status, 0);
  assert.deepEqual(accountsIn(data).match(/hire\d/g), ['hire1', 'hire2', 'hire3', 'hire4']);
});

test('an earlier day brings back no erased photo or leaver, and the later days keep their photos', async (t) => {
  const server = await startServer(t);
  const { business } = server;
  const [lead, admin] = [await signedInAs(server, 'lead'), await signedInAs(server, 'admin')];
  const upload = async (seed) =>
    (await lead.upload(server.stop('Alder Court'), await jpeg(seed))).body;
  const [dest, data] = [newPath(t), newPath(t)];
  const erased = await upload(1);
  await makeBackup(business.dir, dest, night(1));
  await admin.request('DELETE', `/office/photos/${erased.id}`);
  await changeUser(business, emailOf('other'), { active: false });
  await upload(2);
  await makeBackup(business.dir, dest, night(2));
  assert.deepEqual(photoNamesIn(dest), photoNamesIn(business.dir));

  assert.match(restore(dest, data, '--day', '2027-06-01').stdout, /stays deactivated/);
  assert.deepEqual(await makeBackup(data, dest, night(3)), { photos: 0, missing: 0 });

  assert.match(restore(dest, newPath(t), '--day', '2027-06-02').stdout, /with 1 photo/);
});

test("someone who is added again after a restore is the same person, also with a leaver's login", async (t) => {
  const { business } = await seedBusiness(t);
  const [dest, data] = [newPath(t), newPath(t)];
  await makeBackup(business.dir, dest);
  async function hire(into, name) {
    await changeUser(into, emailOf('member'), { active: false });
    return ['(512) 555-0142', emailOf('member')].map(
      (email) => inviteUser(into, { email, name, takeLogin: true }).user.id,
    );
  }
  const ids = await hire(business, 'Rosa');

  await restoreBackup(dest, data);
  const restored = openBusiness(data);
  t.after(restored.db.close);

  assert.deepEqual(await hire(restored, 'Rosa M.'), ids);
  assert.notEqual(ids[1], userByEmail(business, 'former-1').id);
});

test('a server that restarted on the lost folder does not silence the warning about leavers', async (t) => {
  const { business } = await seedBusiness(t);
  const [dest, data] = [newPath(t), newPath(t)];
  backup(dest, business.dir);
  await (await serve(t, data)).stop('SIGTERM');

  assert.match(restore(dest, data).stdout, /Check the list for anyone who has left/);
});

for (const cut of [1, 2, 3, 4, 5, 6, 7, 8]) {
  test(`a restore cut off at rename ${cut} starts no empty business, and can be run again`, async (t) => {
    const server = await startServer(t);
    await (await signedInAs(server, 'lead')).upload(server.stop('Alder Court'), await jpeg());
    const [dest, data] = [newPath(t), newPath(t)];
    await makeBackup(server.business.dir, dest);
    await changeUser(server.business, emailOf('other'), { active: false });
    fs.cpSync(server.business.dir, data, { recursive: true });
    const { rename } = fsPromises;
    let count = 0;
    const mock = t.mock.method(fsPromises, 'rename', (from, to) =>
      ++count === cut ? Promise.reject(new Error('cut off')) : rename(from, to),
    );
    await assert.rejects(restoreBackup(dest, data), /cut off/);
    mock.mock.restore();

    if (cut === 1) assert.match(accountsIn(data), /Test Outsider.*deactivated/);
    else assert.match(runCommand(['serve', '--data', data, '--port', '0']).stderr, /was cut off/);

    const { photos, people, keptIn } = await restoreBackup(dest, data);
    assert.deepEqual([photos, people.filter(({ active }) => !active).length], [1, 1]);
    assert.deepEqual(photoNamesIn(keptIn), photoNamesIn(dest));
  });
}

test('an account cannot be added while a restore runs', async (t) => {
  const { business } = await seedBusiness(t);
  const add = () =>
    runCommand(['user', 'add', 'rosa', '--name', 'Rosa', '--invite', '--data', business.dir]);
  const letGo = lockDataFolder(business.dir);
  fs.mkdirSync(path.join(business.dir, 'restoring'));

  assert.match(add().stderr, /A restore into .* is running/);
  letGo();
  assert.equal(add().status, 0);
});

test('of two backups at once, the second is refused', async (t) => {
  const { business } = await seedBusiness(t);
  const dest = newPath(t);
  let second;

  await makeBackup(business.dir, dest, Date.now(), {
    copyOffSite: () => (second = backup(dest, business.dir)),
  });

  assert.match(second.stderr, /Another backup is writing/);
  assert.equal(backup(dest, business.dir).status, 0);
});

test('a first backup works beside lost+found, and after a full disk', async (t) => {
  const { business } = await seedBusiness(t);
  const dest = scratchDir(t);
  fs.mkdirSync(path.join(dest, 'lost+found'));
  const mock = t.mock.method(fsPromises, 'writeFile', async (file) => {
    fs.writeFileSync(file, '');
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  });
  await assert.rejects(makeBackup(business.dir, dest), /is full. Make room/);
  mock.mock.restore();

  assert.equal(backup(dest, business.dir).status, 0);
  assert.match(restore(dest, newPath(t)).stdout, /5 accounts/);
});

test('the office is told of a late backup, of a failed off-site copy, and of little room', async (t) => {
  let now = Date.now();
  const server = await startServer(t, { now: () => now });
  const state = async () =>
    (await (await signedInAs(server, 'admin')).request('GET', '/office/server')).body;
  const [dest, { dir }] = [newPath(t), server.business];
  assert.deepEqual([(await state()).backup, (await state()).isBackupLate], [null, false]);

  assert.match(backup(dest, dir, '--then', 'exit 3').stderr, /after --then failed/);
  assert.equal((await state()).backup, null);
  backup(dest, dir);
  assert.equal((await state()).backup.onSameDisk, true);
  backup(dest, dir, '--then', 'exit 0');
  assert.equal((await state()).backup.onSameDisk, false);

  now += 29 * 3_600_000;
  assert.equal((await state()).isBackupLate, false);
  now += 2 * 3_600_000;
  t.mock.method(fsPromises, 'statfs', async () => ({ bavail: 1000, bsize: 4096 }));
  const { isBackupLate, isDiskLow, freeBytes } = await state();
  assert.deepEqual([isBackupLate, isDiskLow, freeBytes], [true, true, 4_096_000]);
});

test('prune frees old full photos here and in the backup, and their previews still show', async (t) => {
  let now = Date.now() - 40 * 86_400_000;
  const server = await startServer(t, { now: () => now });
  const { dir } = server.business;
  const pictures = await Promise.all([1, 2].map((seed) => jpeg(seed, 1600, 1200)));
  async function upload(stop, picture) {
    const { status, body } = await (await signedInAs(server, 'lead')).upload(stop, picture);
    assert.equal(status, 200);
    return body.id;
  }
  const oldStop = server.stop('Alder Court');
  const [old] = [await upload(oldStop, pictures[0]), await upload(oldStop, pictures[1])];
  now = Date.now();
  const recent = await upload(oldStop, pictures[1]);
  const dest = newPath(t);
  backup(dest, dir);
  const prune = (...more) =>
    runCommand(['prune', '--before', addDays(localDate(now), -10), '--data', dir, ...more]).stdout;

  assert.match(
    prune('--dry-run'),
    /1 full photo from before .* frees \d+ kB.*Nothing was removed/s,
  );
  assert.equal(photoNamesIn(dir).length, 4);
  assert.match(prune(), /Freed \d+ kB/);
  assert.match(prune(), /no full photo/);

  assert.equal(backup(dest, dir).stderr, '');
  assert.deepEqual([photoNamesIn(dir).length, photoNamesIn(dest).length], [3, 3]);
  const lead = await signedInAs(server, 'lead');
  assert.deepEqual((await lead.request('GET', `/photos/${recent}`)).body, pictures[1]);
  const { width } = await sharp((await lead.request('GET', `/photos/${old}`)).body).metadata();
  assert.equal(width, 320);
});
