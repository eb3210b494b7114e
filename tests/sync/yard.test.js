/** A mown yard is counted, and the next crew is told what it needs. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeUser } from '../../server/accounts/accounts.js';
import { crewIdFor } from '../../server/accounts/crews.js';
import { addDays } from '../../src/utils/rules/dates.js';
import { FATES } from '../simulation/radio.js';
import {
  actionsOf,
  createWorld,
  DAY,
  HOUR,
  MINUTE,
  seedWorld,
  startDay,
} from '../simulation/world.js';
import { jpeg } from '../support/apiClient.js';
import { emailOf } from '../support/business.js';

const WEATHER = { reason: 'weather', detail: '' };

for (const [what, change, gone] of [
  [
    'moved to tomorrow',
    (world, stopIds) => world.office('PUT', '/move', { stopIds, date: addDays(world.today, 1) }),
    { cause: 'moved', date: '2027-06-02', crewName: null },
  ],
  [
    'given to another crew',
    (world, stopIds) =>
      world.office('PUT', '/move', {
        stopIds,
        date: world.today,
        crewId: crewIdFor(world.business, 'Elm'),
      }),
    { cause: 'moved', date: '2027-06-01', crewName: 'Elm' },
  ],
  [
    'cancelled',
    (world, stopIds) => world.office('PUT', '/cancel', { stopIds }),
    { cause: 'cancelled', date: '2027-06-01', crewName: null },
  ],
  [
    'left behind by a change of crew',
    (world) => changeUser(world.business, emailOf('lead'), { crew: 'Elm' }),
    { cause: 'crewChanged', date: '2027-06-01', crewName: 'Elm' },
  ],
]) {
  test(`a stop that is ${what} mid-mow says so, and can be completed after a restart`, async (t) => {
    const { world, phone, act, photo, alder } = await startDay(t);
    await change(world, [alder]);
    await world.clock.pass(1_000);
    await photo(alder);
    await world.clock.pass(MINUTE);
    await world.clock.finish(phone.launch());
    await world.clock.pass(1_000);

    const inHand = phone.shown.goneStops.get(alder);
    assert.deepEqual([inHand.gone, inHand.photos.length], [gone, 1]);
    assert.equal(phone.shown.routeNews.newCrewName, gone.cause === 'crewChanged' ? 'Elm' : null);
    await act.complete(alder);
    await world.clock.pass(1_000);

    assert.equal(world.route().find(({ id }) => id === alder).status, 'completed');
  });
}

for (const [what, change] of [
  ['the stop is cancelled', (world, id) => world.office('PUT', '/cancel', { stopIds: [id] })],
  ['they change crew', ({ business }) => changeUser(business, emailOf('member'), { crew: 'Elm' })],
]) {
  test(`someone who is made a lead after ${what} finishes that stop as a member`, async (t) => {
    const { world, photo, alder } = await startDay(t);
    const photoId = await photo(alder);
    const phone = await world.phoneOf('member');
    await change(world, alder);
    await world.clock.pass(1_000);
    await changeUser(world.business, emailOf('member'), { role: 'lead' });
    await world.clock.pass(1_000);
    await world.clock.finish(phone.launch());
    const act = actionsOf(world, phone);
    assert.equal(phone.shown.user.role, 'lead');

    await assert.rejects(act.skip(alder, WEATHER), /leadsSkip/);
    await assert.rejects(act.addNote(alder, 'New sod'), /leadsNote/);
    await assert.rejects(act.addExtra(alder, { service: 'Hedges' }), /leadsExtra/);
    await assert.rejects(act.removePhoto(alder, photoId), /notYourPhoto/);
    await act.complete(alder);
    await world.clock.pass(1_000);

    assert.deepEqual([world.stop('Alder Court').status, phone.shown.unsent], ['completed', []]);
  });
}

test("one lead's Undo leaves another's skip", async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  await changeUser(world.business, emailOf('member'), { role: 'lead' });
  const second = await world.phoneOf('member');
  phone.setSignal(false);
  await actionsOf(world, second).skip(alder, { reason: 'gateLocked', detail: '' });
  const own = await act.skip(alder, WEATHER);
  phone.setSignal(true);
  await world.clock.pass(1_000);

  await act.undo(alder, own);
  await world.clock.pass(1_000);

  assert.equal(world.stop('Alder Court').skipReason, 'Gate locked');
});

test("yesterday's unfinished stops stay until they are done or moved", async (t) => {
  const { world, phone, act, alder, birch } = await startDay(t);
  phone.kill();
  await world.clock.pass(DAY);
  await world.clock.finish(phone.launch());
  assert.equal(phone.shown.unfinished.length, 3);

  await act.complete(alder);
  await world.office('PUT', '/move', { stopIds: [birch], date: addDays(world.today, 2) });
  await world.clock.pass(1_000);

  assert.deepEqual(
    phone.shown.unfinished.map(({ customerName }) => customerName),
    ['Cedar Dental'],
  );
});

test("a yard's notes and last mown photo outlast a skip, and a pin stays until it is removed", async (t) => {
  const rows = [-3, -2, -1, 0, 1].map((day) => ({ Customer: 'Alder Court', day }));
  const seedDir = await seedWorld(t, rows);
  const world = await createWorld(t, { seedDir, start: new Date(2027, 4, 29, 8).getTime() });
  const phone = await world.phoneOf('lead');
  const act = actionsOf(world, phone);
  const visit = () => phone.shown.stopsByDate.get(phone.shown.today)[0];
  async function nextDay() {
    await world.clock.pass(MINUTE);
    phone.kill();
    await world.clock.pass(DAY);
    await world.clock.finish(phone.launch());
    await world.clock.pass(1_000);
  }
  const photoId = await act.addPhoto(visit().id, 'after', await jpeg());
  const sod = await act.addNote(visit().id, 'New sod: DO NOT MOW', { pinned: true });
  await act.addNote(visit().id, 'Sprinkler leaks');
  await act.complete(visit().id);
  await nextDay();
  await act.skip(visit().id, WEATHER);
  await nextDay();
  await act.addNote(visit().id, 'Half done');
  await nextDay();
  const member = await world.phoneOf('member');
  const texts = (notes) => notes.map(({ text }) => text);
  const pinned = () => [...member.shown.stopsById.values()].map((one) => texts(one.pinnedNotes));

  assert.deepEqual(texts(visit().recentNotes), ['Half done', 'Sprinkler leaks']);
  assert.deepEqual(visit().lastMown, { date: '2027-05-29', photoId });
  assert.match(await actionsOf(world, member).photoUri(photoId), /^data:image/);
  assert.deepEqual(pinned(), Array(3).fill(['New sod: DO NOT MOW']));
  await assert.rejects(actionsOf(world, member).unpinNote(visit().id, sod), /leadsUnpin/);

  await act.unpinNote(visit().id, sod);
  const dog = await act.addNote(visit().id, 'Dog', { pinned: true });
  await world.clock.pass(1_000);
  assert.deepEqual(pinned(), Array(3).fill(['Dog']));
  await world.office('DELETE', `/pinned-notes/${dog}`);
  await world.clock.pass(1_000);
  assert.deepEqual(pinned(), [[], [], []]);
});

test('a lead adds extra work without signal and takes a slip back; a member cannot', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  phone.setSignal(false);
  const photoId = await photo(alder);
  await act.removeExtra(alder, await act.addExtra(alder, { service: 'Mulch' }));
  await act.addExtra(alder, { service: 'Hedges', photoId });
  phone.setSignal(true);
  await world.clock.pass(HOUR);

  assert.deepEqual(
    world.stop('Alder Court').extraWork.map((one) => [one.service, one.photoId, one.authorName]),
    [['Hedges', photoId, 'Test Lead']],
  );
  const send = await world.apiOf('member');
  assert.equal(await send('extra', alder, { service: 'Hedges' }), 'leadsExtra');
  assert.deepEqual(phone.shown.settings.usualServices.toSorted(), ['Edge', 'Mow', 'Trim']);
});

test("a completion says whether it was the office's", async (t) => {
  const { world, phone, act, alder, birch } = await startDay(t);
  await act.complete(alder);
  await world.office('PUT', `/stops/${birch}/complete`);
  await world.clock.pass(1_000);

  assert.deepEqual(
    [alder, birch].map((id) => phone.shown.stopsById.get(id).changes[0].byOffice),
    [false, true],
  );
});

test("a stop that was moved to tomorrow is done as tomorrow's, also without signal", async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  const tomorrow = addDays(world.today, 1);
  await world.office('PUT', '/move', { stopIds: [alder], date: tomorrow });
  await world.clock.pass(MINUTE);
  phone.setSignal(false);
  phone.suspend();
  await world.clock.pass(DAY);
  phone.foreground();

  assert.equal(phone.shown.goneStops.has(alder), false);
  await act.complete(alder);
  phone.setSignal(true);
  await world.clock.pass(MINUTE);

  const { status, date } = world.stop('Alder Court');
  assert.deepEqual([status, date], ['completed', tomorrow]);
});

test('a photo that is removed from a cancelled stop stays removed while its file is on its way', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  await world.office('PUT', '/cancel', { stopIds: [alder] });
  await world.clock.pass(MINUTE);
  phone.radio.fail('/photos', FATES.serverError);

  await act.removePhoto(alder, await photo(alder));
  await world.clock.pass(2 * MINUTE);

  assert.deepEqual(phone.shown.goneStops.get(alder).photos, []);
});

test('a stop that was put off twice is completed on the day in hand, also after an Undo', async (t) => {
  const { world, act, alder } = await startDay(t);
  for (const days of [1, 2]) {
    await world.office('PUT', '/move', { stopIds: [alder], date: addDays(world.today, days) });
  }
  await world.clock.pass(16 * HOUR + MINUTE);
  const completionId = await act.complete(alder);
  await world.clock.pass(3_000);
  await act.undo(alder, completionId);
  await world.clock.pass(3_000);

  await act.complete(alder);
  await world.clock.pass(3_000);

  const { status, date } = world.stop('Alder Court');
  assert.deepEqual([status, date], ['completed', world.today]);
});
