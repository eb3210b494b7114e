/** Phones keep what the server has confirmed, and give it back to a server that was restored. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addUser, changeUser, eraseUser } from '../../server/accounts/accounts.js';
import { crewIdFor } from '../../server/accounts/crews.js';
import { revokeAllTokens } from '../../server/accounts/tokens.js';
import { workedDaysBetween } from '../../server/work/hours.js';
import { stopById } from '../../server/work/stops.js';
import { addDays } from '../../src/utils/rules/dates.js';
import { COPIES_MAX_BYTES } from '../../src/utils/rules/limits.js';
import { FATES } from '../simulation/radio.js';
import { actionsOf, DAY, HOUR, MINUTE, startDay } from '../simulation/world.js';
import { credentialsOf, emailOf, ROWS } from '../support/business.js';

const NEW_YARD = { Customer: 'Fir Bakery', Address: '7 Example Ave' };
const workOn = ({ changes, notes, photos, extraWork, status, date }) => ({
  changes: changes.map(({ placement, ...change }) => change),
  ...{ notes, photos, extraWork, status, date },
});
const refill = async (world) => (await world.office('GET', '/refill')).json();

async function afterBackup(t) {
  const day = await startDay(t);
  const backup = await day.world.backUp();
  await day.world.clock.pass(HOUR);
  return { ...day, backup };
}

/** The disk dies, and each of these people signs in again on their phone. */
async function restore(world, backup, phones, date) {
  await world.clock.pass(HOUR);
  await world.restore(backup, date);
  await world.clock.pass(2 * MINUTE);
  for (const [who, phone] of Object.entries(phones)) await phone.signIn(who);
  await world.clock.pass(MINUTE);
}

test('every confirmed tap and photo is back once, with its time and author', async (t) => {
  const { world, phone, act, photo, alder, birch, picture, backup } = await afterBackup(t);
  const member = await world.phoneOf('member');
  member.clockErrorMs = -20 * MINUTE;
  await act.recordHours('start', [world.user('lead').id, world.user('member').id]);
  const photoId = await photo(alder);
  await act.setPhotoPhase(alder, photoId, 'after');
  await act.addNote(alder, 'New sod', { pinned: true });
  await act.addExtra(alder, { service: 'Hedges', photoId });
  await actionsOf(world, member).complete(alder);
  await act.undo(birch, await act.complete(birch));
  await act.skip(birch, { reason: 'weather', detail: '' });
  await world.clock.pass(MINUTE);
  const everything = () => [
    world.route().map(workOn),
    workedDaysBetween(world.business, { from: world.today, to: world.today }),
    world.operationCount(),
  ];
  const before = everything();

  await restore(world, backup, { lead: phone });
  const reports = async () =>
    (await refill(world)).people.map(({ displayName, phones }) => [
      displayName,
      phones.map(({ missing, waiting }) => [missing, waiting]),
    ]);
  assert.deepEqual(await reports(), [
    ['Test Lead', [[9, 0]]],
    ['Test Member', []],
    ['Test Outsider', []],
  ]);
  await member.signIn('member');
  await world.clock.pass(MINUTE);

  assert.deepEqual(everything(), before);
  assert.equal(before[2], 10);
  assert.deepEqual((await world.office('GET', `/photos/${photoId}`)).rawPayload, picture);

  await restore(world, backup, { member, lead: phone });
  assert.deepEqual(everything(), before, 'and again after a second restore');
});

test('work comes back from someone who was added, promoted or moved since the backup', async (t) => {
  const { world, alder, birch, backup } = await afterBackup(t);
  const hire = () =>
    addUser(world.business, { ...credentialsOf('hire'), name: 'Test Hire', crew: 'Oak' });
  await hire();
  await changeUser(world.business, emailOf('member'), { crew: 'Elm', role: 'lead' });
  const phones = { hire: await world.phoneOf('hire'), member: await world.phoneOf('member') };
  await actionsOf(world, phones.hire).complete(alder);
  await actionsOf(world, phones.member).addNote(world.stop('Elm Crew Yard').id, 'As its lead');
  await actionsOf(world, phones.member).recordHours('start', [world.user('other').id]);
  await world.clock.pass(MINUTE);
  phones.hire.setSignal(false);
  await actionsOf(world, phones.hire).complete(birch);

  await restore(world, backup, { member: phones.member });
  const { id } = await hire();
  phones.hire.setSignal(true);
  await world.clock.pass(MINUTE);
  await phones.hire.signIn('hire');
  await world.clock.pass(MINUTE);

  assert.deepEqual(
    world.route().map(({ completedBy }) => completedBy),
    [id, id, null],
  );
  assert.equal(world.stop('Elm Crew Yard').notes[0].authorName, 'Test Member');
  assert.equal(world.operationCount(), 4);
});

test('a stop that was moved since the backup is completed where the work was done', async (t) => {
  const { world, phone, act, backup } = await afterBackup(t);
  const stopIds = ['Dogwood School', 'Elm Crew Yard'].map((name) => world.stop(name).id);
  const crewId = crewIdFor(world.business, 'Oak');
  await world.office('PUT', '/move', { stopIds, date: world.today, crewId });
  await world.clock.pass(1_000);
  await act.complete(stopIds[0]);
  await world.clock.pass(1_000);
  phone.setSignal(false);
  await act.complete(stopIds[1]);
  await world.restore(backup);
  phone.setSignal(true);

  await restore(world, backup, { lead: phone });

  const done = world.route().filter(({ status }) => status === 'completed');
  assert.deepEqual(done.map(({ id }) => id).sort(), stopIds.sort());
});

test("so is a plan's visit that the backup has weeks ahead", async (t) => {
  const { world, phone, act } = await startDay(t);
  const firstDay = addDays(world.today, 70);
  await world.office('PUT', '/plans', {
    customerName: 'Fir Bakery',
    streetLine: '7 Example Ave',
    crewId: crewIdFor(world.business, 'Oak'),
    rhythm: { kind: 'weeks', everyWeeks: 1, weekdays: [2] },
    firstDay,
  });
  const backup = await world.backUp();
  const { crews } = (await world.office('GET', `/day?date=${firstDay}`)).json();
  const [{ id }] = crews.flatMap(({ stops }) => stops);
  await world.office('PUT', '/move', { stopIds: [id], date: world.today });
  await world.clock.pass(1_000);
  await act.complete(id);
  await world.clock.pass(MINUTE);

  await restore(world, backup, { lead: phone });

  assert.equal(world.route().find((stop) => stop.id === id).status, 'completed');
});

for (const [crew, isAddedAgain] of [
  ['Pine', true],
  ['Oak', false],
]) {
  test(`the work of a crew that was started since comes back on its day, as ${crew}'s`, async (t) => {
    const { world, backup } = await afterBackup(t);
    await changeUser(world.business, emailOf('member'), { crew: 'Pine', role: 'lead' });
    const { id } = world.stop('Dogwood School');
    const crewId = crewIdFor(world.business, 'Pine');
    await world.office('PUT', '/move', { stopIds: [id], date: world.today, crewId });
    const member = await world.phoneOf('member');
    await actionsOf(world, member).addNote(id, 'New sod');
    await actionsOf(world, member).complete(id);
    await world.clock.pass(MINUTE);
    await restore(world, backup, {});
    if (isAddedAgain) crewIdFor(world.business, 'Pine');

    await member.signIn('member');
    await world.clock.pass(MINUTE);

    const { status, date, crewId: doneBy, notes } = stopById(world.business, id);
    assert.deepEqual(
      [status, date, doneBy, notes.length, member.shown.unsent],
      ['completed', world.today, crewIdFor(world.business, crew), 1, []],
    );
  });
}

async function workOnAddedStop(t) {
  const day = await afterBackup(t);
  const { world, phone, act, photo, backup } = day;
  world.load([...ROWS, NEW_YARD]);
  const member = await world.phoneOf('member');
  const { id } = world.stop('Fir Bakery');
  await act.removePhoto(id, await photo(id));
  await photo(id);
  await act.complete(id);
  await world.clock.pass(MINUTE);
  await actionsOf(world, member).addPhoto(id, 'after', day.picture);
  await world.clock.pass(MINUTE);
  const before = workOn(world.stop('Fir Bakery'));
  await restore(world, backup, { lead: phone });
  return { ...day, member, id, before };
}

test('work on a stop that was added since waits at the office, and returns with the stop', async (t) => {
  const { world, phone, member, before } = await workOnAddedStop(t);
  const [waiting] = (await refill(world)).missingStops;
  assert.deepEqual(
    [waiting.customerName, waiting.crewName, waiting.date, waiting.status, waiting.photos.length],
    ['Fir Bakery', 'Oak', world.today, 'completed', 1],
  );
  assert.deepEqual(phone.shown.unsent, []);

  world.load([...ROWS, NEW_YARD]);
  await member.signIn('member');
  await world.clock.pass(MINUTE);

  assert.deepEqual(workOn(world.stop('Fir Bakery')), before);
  assert.deepEqual((await refill(world)).missingStops, []);
});

test("the office puts such work on another visit, once, and a later phone's work follows", async (t) => {
  const { world, member, id, alder, birch, before } = await workOnAddedStop(t);
  const place = (stopId) =>
    world.office('PUT', `/missing-stops/${id}`, { stopId }, { mayRefuse: true });

  const replies = [await place(birch), await place(birch), await place(alder)];
  await member.signIn('member');
  await world.clock.pass(MINUTE);

  assert.deepEqual(
    replies.map(({ statusCode }) => statusCode),
    [200, 200, 409],
  );
  assert.deepEqual(workOn(world.stop('Birch Library')), before);
});

for (const [when, rows] of [
  ['waits again', ROWS],
  ['is back on its own stop', [...ROWS, NEW_YARD]],
]) {
  test(`a change to placed work follows it, when after a second restore it ${when}`, async (t) => {
    const { world, phone, act, id, birch, backup, before } = await workOnAddedStop(t);
    await world.office('PUT', `/missing-stops/${id}`, { stopId: birch });
    await world.clock.pass(MINUTE);
    await act.removePhoto(birch, before.photos[0].id);
    await world.clock.pass(MINUTE);
    await restore(world, backup, {});
    world.load(rows);

    await phone.signIn('lead');
    await world.clock.pass(MINUTE);

    const [stop = world.stop('Fir Bakery')] = (await refill(world)).missingStops;
    assert.deepEqual([stop.photos, stop.removedPhotos.length, phone.shown.unsent], [[], 2, []]);
  });
}

test('a proof is good only for its own person, stop and role', async (t) => {
  const { world, phone, alder, birch, backup } = await afterBackup(t);
  const member = await world.phoneOf('member');
  const [leads, own] = [phone, member].map((one) => one.stop('Alder Court').proof);
  await restore(world, backup, {});
  const send = await world.apiOf('member');
  const skip = (proof) => send('skip', alder, { reason: 'weather', context: { proof } });

  assert.deepEqual(
    [
      await skip(leads),
      await skip(own.replace('member', 'lead')),
      await send('complete', world.stop('Elm Crew Yard').id, { context: { proof: own } }),
      await send('complete', birch),
    ],
    ['leadsSkip', 'leadsSkip', 'otherCrew', undefined],
  );
});

test('copies go once a backup holds them, and only those', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  await photo(alder);
  await world.clock.pass(MINUTE);
  phone.radio.fail('/photos', { deliveries: 1, lateMs: 30_000, progressEveryMs: 5_000 }, 1);
  const lateFile = await photo(alder);
  await world.clock.pass(5_000);
  await world.backUp();
  const lateRecord = await act.complete(alder);
  await world.clock.pass(3 * MINUTE);

  assert.deepEqual(phone.copyIds().sort(), [lateFile, lateRecord].sort());
  assert.equal(phone.fullPhotos().length, 1);
});

/** A completion and a photo that the first of several nightly backups lacks. */
async function nightsLater(t, nights) {
  const day = await afterBackup(t);
  const { world, phone, act, photo, alder, backup } = day;
  await photo(alder);
  await act.complete(alder);
  await world.clock.pass(MINUTE);
  async function afterBackupTo(folder) {
    phone.kill();
    await world.clock.pass(DAY);
    await world.backUp(folder);
    await world.clock.finish(phone.launch());
    await world.clock.pass(MINUTE);
  }
  for (let n = 0; n < nights; n++) await afterBackupTo(backup);
  return { ...day, afterBackupTo };
}

test('restoring an earlier day loses no work, also after a backup into another folder', async (t) => {
  const { world, phone, backup, afterBackupTo } = await nightsLater(t, 3);
  await afterBackupTo(undefined);
  const before = workOn(world.stop('Alder Court'));

  await restore(world, backup, { lead: phone }, world.today);

  assert.deepEqual(workOn(world.stop('Alder Court')), before);
  assert.deepEqual([before.status, before.photos[0].received], ['completed', 'full']);
});

test('copies go when the last day that lacks them leaves the backup', async (t) => {
  const { phone, backup, afterBackupTo } = await nightsLater(t, 6);
  assert.equal(phone.copyIds().length, 2);

  await afterBackupTo(backup);

  assert.deepEqual([phone.copyIds(), phone.fullPhotos()], [[], []]);
});

test('with no backup, copies stay for two weeks, also once their author has signed out', async (t) => {
  const { world, phone, photo, alder } = await startDay(t);
  await photo(alder);
  await world.clock.pass(MINUTE);
  await world.clock.finish(phone.session.signOut());
  await world.clock.pass(MINUTE);
  async function reopenAfter(days) {
    phone.kill();
    await world.clock.pass(days * DAY);
    await world.clock.finish(phone.launch());
    await world.clock.pass(1_000);
    return [phone.copyIds().length, phone.files.size];
  }

  assert.deepEqual(await reopenAfter(13), [1, 1]);
  assert.deepEqual(await reopenAfter(2), [0, 0]);
});

test('past the limit of space the oldest files go, and their records still come back', async (t) => {
  const { world, phone, photo, alder, backup } = await afterBackup(t);
  const oldest = await photo(alder);
  await world.clock.pass(MINUTE);
  // The size is put back before the record is needed, so no test holds 500 MB.
  const key = [...phone.storage.keys()].find((one) => one.endsWith(oldest));
  const stored = phone.storage.get(key);
  phone.storage.set(key, stored.replace(/"size":\d+/, `"size":${COPIES_MAX_BYTES}`));
  await world.clock.finish(phone.launch());
  await photo(alder);
  await world.clock.pass(MINUTE);
  phone.storage.set(key, stored);

  await restore(world, backup, { lead: phone });

  assert.deepEqual(
    world.stop('Alder Court').photos.map(({ received }) => received),
    ['record', 'full'],
  );
  assert.deepEqual([phone.shown.unsent, phone.radio.sent('/copies').length < 8], [[], true]);
});

test('on a full phone, copies make way for new work', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  const kept = await photo(alder);
  await world.clock.pass(MINUTE);
  phone.diskFull = true;
  phone.onRemove = (name) => (phone.diskFull = name !== `${kept}.jpg`);

  await photo(alder);
  await act.complete(alder);

  assert.deepEqual([phone.stop('Alder Court').photos.length, phone.copyIds()], [2, [kept]]);
});

test('a photo that fails for another reason costs no copy', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  const kept = await photo(alder);
  await world.clock.pass(MINUTE);

  await assert.rejects(act.addPhoto(alder, 'after', undefined), /notSaved/);

  assert.ok(phone.fullPhotos().some((file) => file.includes(kept)));
});

test('a photo that the office erased stays erased, days later too', async (t) => {
  const { world, phone, act, photo, alder, backup } = await afterBackup(t);
  const id = await photo(alder);
  await act.setPhotoPhase(alder, id, 'after');
  await world.clock.pass(MINUTE);
  phone.kill();
  await world.clock.pass(3 * DAY);
  await world.clock.finish(phone.launch());
  await world.office('DELETE', `/photos/${id}`);
  await world.clock.pass(2 * MINUTE);

  await restore(world, backup, { lead: phone });

  assert.deepEqual([world.operationCount(), phone.files.size, phone.shown.unsent], [0, 0, []]);
});

test("a crew's removal of a photo outlives the office's erasure of it, which a restore forgets", async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  const id = await photo(alder);
  await world.clock.pass(MINUTE);
  const backup = await world.backUp();
  await act.removePhoto(alder, id);
  await world.clock.pass(MINUTE);
  await world.office('DELETE', `/photos/${id}`);
  await world.clock.pass(2 * MINUTE);

  await restore(world, backup, { lead: phone });

  assert.deepEqual([world.stop('Alder Court').photos, phone.shown.unsent], [[], []]);
});

test('a removed photo whose file still waits stays off the screen while its removal is sent again', async (t) => {
  const { world, phone, act, photo, alder, backup } = await afterBackup(t);
  phone.radio.fail('/photos', FATES.serverError, 20);
  const id = await photo(alder);
  await act.removePhoto(alder, id);
  await world.clock.pass(MINUTE);
  await restore(world, backup, {});
  phone.onReply = ({ url }) =>
    url.endsWith('/copies') && phone.radio.fail('', FATES.requestLost, 99);

  await phone.signIn('lead');
  await world.clock.pass(5_000);

  assert.deepEqual(
    [phone.shown.unsent.map(({ operation }) => operation.type), phone.stop('Alder Court').photos],
    [['photo', 'removePhoto'], []],
  );
});

test("an erased person's copies go, though they had signed out before", async (t) => {
  const { world, phone, photo, alder } = await startDay(t);
  const { id } = world.user('lead');
  await photo(alder);
  await world.clock.pass(MINUTE);
  await world.clock.finish(phone.session.signOut());
  await world.clock.pass(5 * MINUTE);
  assert.deepEqual([phone.secret, phone.copyIds().length], [null, 1]);

  await eraseUser(world.business, id);
  await world.clock.pass(2 * MINUTE);

  assert.deepEqual(phone.tracesOf(id), []);
});

test('Sign out phone and then Erase: the waiting work arrives, and the phone wipes itself', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  const { id } = world.user('lead');
  phone.setSignal(false);
  await photo(alder);
  await act.complete(alder);
  revokeAllTokens(world.business, id);
  phone.setSignal(true);
  await world.clock.pass(5 * MINUTE);
  assert.equal(world.operationCount(), 0);

  await eraseUser(world.business, id);
  await world.clock.pass(2 * MINUTE);

  assert.deepEqual([world.operationCount(), phone.tracesOf(id), phone.secret], [2, [], null]);
});

test('making room for a photo that is to be sent again does not take its own file', async (t) => {
  const { world, phone, photo, alder, backup } = await afterBackup(t);
  await photo(alder);
  await world.clock.pass(MINUTE);
  phone.onReply = ({ url }) => {
    if (!url.endsWith('/copies')) return;
    phone.onReply = null;
    phone.diskFull = true;
    world.clock.after(1_000, () => (phone.diskFull = false));
  };

  await restore(world, backup, { lead: phone });
  await world.clock.pass(MINUTE);

  assert.deepEqual(
    [world.stop('Alder Court').photos[0].received, phone.shown.unsent],
    ['full', []],
  );
});

test('a phone wipes an erased person whose session the restored server never knew', async (t) => {
  const { world, backup } = await afterBackup(t);
  const phone = await world.phoneOf('member');
  const { id } = world.user('member');
  await world.restore(backup);
  await actionsOf(world, phone).complete(world.route()[0].id);
  await world.clock.pass(MINUTE);

  await eraseUser(world.business, id);
  await world.clock.pass(2 * MINUTE);

  assert.deepEqual(phone.tracesOf(id), []);
});

test('an Undo that reaches a restored server before its completion still holds', async (t) => {
  const { world, phone, act, alder, backup } = await afterBackup(t);
  const completionId = await act.complete(alder);
  await act.refetch();
  await world.clock.pass(1_000);
  await act.refetch();
  await world.restore(backup);
  await act.undo(alder, completionId);
  await world.clock.pass(MINUTE);
  phone.radio.fail('/copies', FATES.slowReply, 1);

  await phone.signIn('lead');
  await act.skip(alder, { reason: 'weather', detail: '' });
  await world.clock.pass(2 * MINUTE);

  assert.deepEqual([world.stop('Alder Court').status, phone.shown.unsent], ['skipped', []]);
});

for (const first of ['lead', 'other']) {
  test(`two crews' work on a stop that comes back stays each crew's own, the ${first}'s first`, async (t) => {
    const { world, phone, act, backup } = await afterBackup(t);
    world.load([...ROWS, NEW_YARD]);
    await world.clock.pass(MINUTE);
    const { id } = phone.stop('Fir Bakery');
    await act.skip(id, { reason: 'weather', detail: '' });
    await world.clock.pass(MINUTE);
    await world.office('PUT', '/move', { stopIds: [id], crewId: crewIdFor(world.business, 'Elm') });
    const phones = { lead: phone, other: await world.phoneOf('other') };
    await actionsOf(world, phones.other).complete(id);
    await world.clock.pass(MINUTE);

    await restore(world, backup, { [first]: phones[first], ...phones });
    world.load([...ROWS, NEW_YARD]);
    await world.clock.pass(MINUTE);

    const { status, crewName, changes } = world.stop('Fir Bakery');
    assert.deepEqual([status, crewName, changes.length], ['completed', 'Elm', 2]);
  });
}

test('a photo that the office erases before its file is sent leaves no copy', async (t) => {
  const { world, phone, photo, alder } = await startDay(t);
  phone.radio.fail('/photos', FATES.serverError, 2);
  const id = await photo(alder);
  await world.clock.pass(1_000);

  await world.office('DELETE', `/photos/${id}`);
  await world.clock.pass(5 * MINUTE);

  assert.deepEqual([phone.shown.unsent, phone.copyIds(), phone.fullPhotos()], [[], [], []]);
});

/** After the backup, Alder Court gets a visit yesterday, which the phone holds too. */
async function withAddedVisit(t) {
  const day = await afterBackup(t);
  const rows = [...ROWS, { ...ROWS[0], day: -1 }];
  day.world.load(rows);
  await day.world.clock.pass(MINUTE);
  const pins = () => day.phone.shown.stopsById.get(day.alder).pinnedNotes.map(({ text }) => text);
  return { ...day, rows, pins, added: day.phone.shown.unfinished[0].id };
}

test("a note that is pinned on a stop that comes back shows on the yard's other visits", async (t) => {
  const { world, phone, act, backup, rows, pins, added } = await withAddedVisit(t);
  await act.addNote(added, 'New sod', { pinned: true });
  await world.clock.pass(MINUTE);
  await restore(world, backup, { lead: phone });

  world.load(rows);
  await world.clock.pass(MINUTE);

  assert.deepEqual(pins(), ['New sod']);
});

for (const lost of ['note', 'unpinning']) {
  test(`a note stays unpinned where a restore loses the visit of the ${lost}`, async (t) => {
    const { world, phone, act, alder, backup, pins, added } = await withAddedVisit(t);
    const [noteOn, unpinOn] = lost === 'note' ? [added, alder] : [alder, added];
    const noteId = await act.addNote(noteOn, 'New sod', { pinned: true });
    await world.clock.pass(MINUTE);
    await act.unpinNote(unpinOn, noteId);
    await world.clock.pass(MINUTE);

    await restore(world, backup, { lead: phone });

    assert.deepEqual([pins(), phone.shown.unsent, world.operationCount()], [[], [], 2]);
  });
}

test("a full phone that signs out and restarts still sends an erased person's work", async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  const { id } = world.user('lead');
  phone.setSignal(false);
  await act.complete(alder);
  phone.diskFull = true;
  await world.clock.finish(phone.session.signOut());
  await world.clock.finish(phone.launch());
  assert.equal(phone.phase, 'signedOut');

  await eraseUser(world.business, id);
  phone.diskFull = false;
  phone.setSignal(true);
  await world.clock.pass(2 * MINUTE);

  assert.deepEqual([world.operationCount(), phone.tracesOf(id)], [1, []]);
});

test("an erased person's token goes once a full phone has room, though another's must stay", async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  const { id } = world.user('member');
  phone.radio.fail('/operations', FATES.requestLost, Infinity);
  await act.complete(alder);
  await phone.signIn('member');
  phone.diskFull = true;
  await eraseUser(world.business, id);
  await world.clock.pass(MINUTE);
  assert.equal(phone.phase, 'signedOut');

  phone.diskFull = false;
  await world.clock.pass(MINUTE);

  assert.deepEqual(phone.tracesOf(id), []);
  assert.ok(phone.secret.includes(world.user('lead').id));
});
