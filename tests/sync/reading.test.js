/** The one reader: what wakes it, what it costs, and what it tells the crew. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { crewIdFor } from '../../server/accounts/crews.js';
import { revokeAllTokens } from '../../server/accounts/tokens.js';
import { addDays } from '../../src/utils/rules/dates.js';
import { answering, FATES } from '../simulation/radio.js';
import { HOUR, MINUTE, startDay } from '../simulation/world.js';

const todayOn = (phone) =>
  phone.shown.stopsByDate.get(phone.shown.today).map((stop) => stop.customerName);
const namesOf = (stops) => stops.map(({ customerName }) => customerName);
const move = (world, stopId, to) =>
  world.office('PUT', `/move?today=${world.today}`, { stopIds: [stopId], ...to });

test("the office's change reaches a phone in one trip, and wakes no other crew", async (t) => {
  const { world, phone, alder } = await startDay(t);
  const outsider = await world.phoneOf('other');
  const polls = outsider.radio.log.length;

  await world.office('PUT', '/cancel', { stopIds: [alder] });
  await world.clock.pass(90);

  assert.deepEqual(todayOn(phone), ['Birch Library', 'Cedar Dental']);
  await world.clock.pass(5_000);
  assert.equal(outsider.radio.log.length, polls);
});

test("a crewmate's tap brings that one stop, and a quiet poll brings nothing", async (t) => {
  const { world, phone, birch } = await startDay(t);
  const member = await world.phoneOf('member');
  const replies = [];
  phone.onReply = (_request, { body }) => replies.push(JSON.parse(body));

  await world.clock.finish(member.crew.complete(birch));
  await world.clock.pass(MINUTE);

  assert.deepEqual(
    replies.map(({ user, days, stops }) => [
      user,
      days,
      stops.map(({ sequence, status }) => [sequence, status]),
    ]),
    [
      [undefined, [], [[2, 'completed']]],
      [undefined, [], []],
    ],
  );
});

test('no poll is held behind another app, but a push message still reads', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  phone.background();
  const requests = phone.radio.log.length;
  await world.office('PUT', '/cancel', { stopIds: [alder] });
  await world.clock.pass(10 * MINUTE);
  assert.deepEqual([phone.radio.log.length, todayOn(phone).length], [requests, 3]);

  await act.refetch();

  assert.equal(todayOn(phone).length, 2);
});

for (const [trouble, fate] of [
  ['stalls', FATES.replyStalls],
  ['is cut by a proxy', FATES.errorAfterCommit],
]) {
  test(`a poll that ${trouble} delays a change by about a minute at most, and alarms nobody`, async (t) => {
    const { world, phone, act, alder } = await startDay(t);
    phone.radio.fail(`/changes?today=${world.today}&hold=true`, fate);
    await act.refetch();
    const problems = new Set();
    phone.crew.store.subscribe(({ readProblem }) => problems.add(readProblem));

    await world.office('PUT', '/cancel', { stopIds: [alder] });
    await world.clock.pass(65_000);

    assert.deepEqual([todayOn(phone).length, [...problems]], [2, [null]]);
  });
}

test('a route that cannot be refreshed says since when, until it can', async (t) => {
  const { world, phone } = await startDay(t);
  phone.radio.fail('/changes', answering(500, 'internal'));
  await world.clock.pass(MINUTE);
  const { readAt } = phone.shown;
  await world.clock.pass(10 * MINUTE);
  assert.deepEqual([phone.shown.readProblem, phone.shown.readAt], [{ code: 'internal' }, readAt]);

  phone.radio.heal();
  await world.clock.pass(MINUTE + 1_000);
  assert.equal(phone.shown.readProblem, null);
});

test('a held poll gives nothing to a phone that was shut out meanwhile', async (t) => {
  const { world, phone, alder } = await startDay(t);
  const statuses = [];
  phone.onReply = ({ url }, { status }) => url.includes('/changes') && statuses.push(status);
  revokeAllTokens(world.business, world.user('lead').id);

  await world.office('PUT', `/stops/${alder}`, { accessNotes: 'New code' });
  await world.clock.pass(1_000);

  assert.deepEqual([statuses, phone.phase], [[401], 'signedOut']);
});

test('what today gains and loses is named until it is seen, across a restart', async (t) => {
  const { world, phone, act, alder } = await startDay(t);
  await move(world, alder, { date: addDays(world.today, 2) });
  await move(world, world.stop('Elm Crew Yard').id, { crewId: crewIdFor(world.business, 'Oak') });
  await world.clock.pass(1_000);
  await world.clock.finish(phone.launch());

  const { gained, lost } = phone.shown.routeNews;
  assert.deepEqual([namesOf(gained), namesOf(lost)], [['Elm Crew Yard'], ['Alder Court']]);
  await act.seeRouteNews();
  await world.clock.finish(phone.launch());
  assert.deepEqual(phone.shown.routeNews, { gained: [], lost: [], newCrewName: null });
});

test('a stop in hand keeps its photo and note when the office moves it away', async (t) => {
  const { world, phone, act, photo, alder } = await startDay(t);
  await move(world, alder, {
    date: addDays(world.today, 2),
    crewId: crewIdFor(world.business, 'Elm'),
  });
  await world.clock.pass(1_000);

  await photo(alder);
  await act.addNote(alder, 'Had begun');
  await world.clock.pass(1_000);

  const { photos, notes, status } = world.stop('Alder Court');
  assert.deepEqual(
    [photos.length, notes.length, status, phone.shown.unsent],
    [1, 1, 'scheduled', []],
  );
});

test("another crew's last visit shows without signal, preview included, on that property alone", async (t) => {
  const { world, phone, act, alder, picture } = await startDay(t);
  const photoId = await act.addPhoto(alder, 'after', picture);
  await act.addNote(alder, 'Dog out back');
  await act.complete(alder);
  const outsider = await world.phoneOf('other');
  const thumbnail = () => world.clock.finish(outsider.crew.thumbnailUri(photoId));
  await assert.rejects(thumbnail(), /otherCrewsPhoto/);

  const { propertyId } = (await world.office('GET', `/day?date=${world.today}`)).json().crews[0]
    .stops[0];
  const crewId = crewIdFor(world.business, 'Elm');
  await world.office('PUT', '/stops', { propertyId, crewId, date: addDays(world.today, 1) });
  await world.clock.pass(1_000);
  phone.kill();
  outsider.kill();
  await world.clock.pass(24 * HOUR);
  outsider.setSignal(false);
  await world.clock.finish(outsider.launch());

  const { date, status, notes, photoId: shown } = outsider.stop('Alder Court').lastVisit;
  assert.deepEqual(
    [date, status, notes[0].text, shown],
    [world.today, 'completed', 'Dog out back', photoId],
  );
  assert.match(await thumbnail(), /^data:image\/jpeg;base64,/);
});

test('a change of crew that lands while a poll is being answered is not missed', async (t) => {
  const { world, phone } = await startDay(t);
  const { db } = world.business;
  const { reading } = db;
  t.mock.method(db, 'reading', (work) => {
    db.reading.mock.restore();
    const elm = crewIdFor(world.business, 'Elm');
    db.run('UPDATE users SET crew_id = ? WHERE id = ?', elm, phone.shown.user.id);
    return reading(work);
  });

  await world.clock.pass(MINUTE);

  assert.deepEqual([phone.shown.user.crewName, todayOn(phone)], ['Elm', ['Elm Crew Yard']]);
});
