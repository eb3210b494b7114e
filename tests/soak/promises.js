/** What must hold, all along and once things calm down. It trusts the ledger, not the app. */
import assert from 'node:assert/strict';
import { addDays } from '../../src/utils/rules/dates.js';
import { stopSchema } from '../../src/utils/rules/snapshot.js';
import { NO_YARD } from '../../src/utils/rules/stops.js';
import { DAYS } from './officeSteps.js';
import { checkStatus, checkTime } from './truth.js';

const ITEM_TYPES = ['complete', 'skip', 'note', 'photo'];
const itemsOf = (stop) => [...stop.changes, ...stop.notes, ...stop.photos, ...stop.removedPhotos];

const operationsOf = ({ business }) =>
  business.db.all('SELECT body FROM operations').map(({ body }) => JSON.parse(body));
const hasFile = ({ business }, id) =>
  business.db.all('SELECT 1 FROM photos WHERE id = ? AND remote_handle NOTNULL', id).length > 0;

/** An erased user cannot sign in again, so their work depends on the token that the phone kept. */
export const isBeyondReach = (story, userId, phone) =>
  userId === story.erasedId && (story.tokenlessIds.has(userId) || phone.wasEverFull);

const isExcused = (story, tap) =>
  // A full phone gives up the files of its copies.
  (tap.isLostByServer && tap.type === 'photo' && tap.phone.wasEverFull) ||
  tap.discarded ||
  story.ledger.get(tap.target)?.discarded ||
  isBeyondReach(story, tap.userId, tap.phone);

function isShown(tap, stop) {
  if (tap.type === 'undo')
    return stop.changes.some(({ id, undone }) => id === tap.target && undone);
  if (tap.type === 'removePhoto') return !stop.photos.some(({ id }) => id === tap.target);
  return !ITEM_TYPES.includes(tap.type) || itemsOf(stop).some(({ id }) => id === tap.id);
}

/** Collects what breaks a promise while the schedule runs. */
export function watchPhone(world, phone, story, violations) {
  const { ledger } = story;
  let checked = null;

  function checkScreen({ user, unsent, stopsById }) {
    if (stopsById === checked) return;
    checked = stopsById;
    if (unsent.some(({ operation }) => (ledger.get(operation.id)?.userId ?? user.id) !== user.id)) {
      violations.add("A user sees another's unsent work");
    }
    const refused = unsent.filter(({ state }) => state === 'failed').map((one) => one.operation);
    if (!story.wasRestored && refused.some(({ type }) => type !== 'photo')) {
      violations.add(`Confirmed work was refused: ${JSON.stringify(unsent)}`);
    }
    for (const tap of ledger.values()) {
      const stop = tap.phone === phone && tap.userId === user.id && stopsById.get(tap.stopId);
      if (!stop || !tap.confirmed || isExcused(story, tap) || isShown(tap, stop)) continue;
      // After a restore it is out of sight until the phone has asked what the server lacks.
      if (tap.isLostByServer && phone.copyIds().includes(tap.id)) continue;
      // After a restore work may be refused, or give way to a new tap, but never in silence.
      if (story.wasRestored && (refused.some(({ id }) => id === tap.id) || tap.target)) continue;
      if (story.wasRestored && isDiscarded(phone, tap.id)) tap.discarded = true;
      else violations.add(`A confirmed ${tap.type} left the screen`);
    }
    for (const tap of story.wasRestored ? ledger.values() : []) {
      tap.discarded ||= isDiscarded(phone, tap.id);
    }
  }

  let userId;
  function follow({ phase, crew, problem }) {
    if (phase === 'signedIn') {
      phone.signedOutOnPurpose = false;
      userId = crew.store.getState().user.id;
      checkScreen(crew.store.getState());
      crew.store.subscribe((state) => phone.crew === crew && checkScreen(state));
    }
    if (phase === 'unopenable')
      violations.add(`The app could not open: ${JSON.stringify(problem)}`);
    if (
      phase === 'signedOut' &&
      !story.endedIds.has(userId) &&
      (problem || !phone.signedOutOnPurpose)
    ) {
      violations.add('A user was signed out, though no refresh was refused');
    }
  }
  phone.onLaunch = (session) => session.store.subscribe(follow);
  phone.onLaunch(phone.session);
  follow(phone.session.store.getState());

  phone.onRemove = (name) => {
    const id = name.replace(/\.jpg$/, '');
    const tap = ledger.get(id);
    if (!tap || isExcused(story, tap) || hasFile(world, id) || isDiscarded(phone, id)) return;
    if (tap.confirmed || phone.outboxKeys().some((key) => key.endsWith(id))) {
      violations.add('A photo file went before the server had it');
    }
  };
}

const isDiscarded = (phone, id) =>
  phone
    .outboxKeys()
    .some((key) => key.endsWith(id) && phone.storage.get(key).includes('"discarded"'));

export async function officeStops(world) {
  const crews = [];
  for (const day of [...DAYS, DAYS.at(-1) + 1]) {
    const reply = await world.office('GET', `/day?date=${addDays(world.today, day)}`);
    crews.push(...reply.json().crews);
  }
  return {
    onRoute: crews.flatMap((crew) => crew.stops),
    removed: crews.flatMap((crew) => crew.removedStops),
  };
}

async function checkPhoto(world, story, photo, stop) {
  const tap = story.ledger.get(photo.id);
  const mends = [...story.ledger.values()].filter(
    ({ target, isRecorded }) => target === tap.id && isRecorded,
  );
  const isRemoved = stop.removedPhotos.includes(photo);
  if (!tap.discarded) {
    assert.equal(
      isRemoved,
      mends.some(({ type }) => type === 'removePhoto'),
      'A removal did not hold',
    );
  }
  const switches = mends.filter(({ type }) => type === 'setPhase');
  const [last, ...others] = switches.reverse();
  const isClear =
    switches.every((one) => one.isTimeKnown()) &&
    others.every((one) => last.tappedAt - one.tappedAt > 200);
  if (!isRemoved && isClear) assert.equal(photo.phase, (last ?? tap).phase, 'The phase is wrong');

  if (isExcused(story, tap)) return;
  assert.equal(photo.received, 'full', "A photo's file never arrived");
  const stored = (await world.office('GET', `/photos/${tap.id}`)).rawPayload;
  assert.ok(stored.equals(tap.bytes), "A photo's bytes differ");
}

export async function checkServer(world, story, { onRoute, removed }) {
  const { ledger } = story;
  const stops = [...onRoute, ...removed];
  const operations = operationsOf(world);
  for (const { id } of operations) if (ledger.has(id)) ledger.get(id).isRecorded = true;
  const adminId = world.user('admin').id;

  for (const stop of stops) {
    for (const work of itemsOf(stop).filter(({ authorId }) => authorId !== adminId)) {
      const tap = ledger.get(work.id);
      assert.ok(tap, 'The server has work that nobody tapped');
      assert.ok(!tap.rejected, `The server has a ${tap.type} that the app said was not saved`);
      assert.deepEqual([stop.id, work.authorId, work.text], [tap.stopId, tap.userId, tap.text]);
      if (tap.type === 'skip') assert.equal(work.skipReason, `Other: ${tap.detail}`);
      if (tap.type === 'photo') await checkPhoto(world, story, work, stop);
      checkTime(world, ledger, work, stop);
    }
    checkStatus(story, stop, operations);
  }

  const shown = stops.flatMap(itemsOf);
  for (const tap of ledger.values()) {
    if (!tap.confirmed || isExcused(story, tap)) continue;
    assert.ok(tap.isRecorded, `A confirmed ${tap.type} is lost`);
    if (!ITEM_TYPES.includes(tap.type)) continue;
    const times = shown.filter(({ id }) => id === tap.id).length;
    assert.equal(times, 1, `A ${tap.type} does not show exactly once`);
  }
}

/** What the phone shows is what the office has, with no read asked for. */
export function checkRoute(phone, { onRoute }) {
  const { user, today, stopsById } = phone.shown;
  const common = (stop) => ({ ...stopSchema.parse(stop), ...NO_YARD, phones: [], proof: '' });
  const expected = onRoute.filter(
    ({ date, crewId }) => date >= addDays(today, -1) && crewId === user.crewId,
  );
  assert.deepEqual(
    [...stopsById.values()].map(common),
    expected.map(common),
    'The phone and the office disagree',
  );
}

/** For the user who is signed in, after their last read. */
export function checkLeftovers(phone) {
  const { user, unsent, stopsById, goneStops } = phone.shown;
  assert.deepEqual(unsent, [], 'Work is left unsent');
  assert.deepEqual(
    phone.outboxKeys().filter((key) => key.includes(user.id)),
    [],
    'Outbox entries are left over',
  );
  const thumbnails = [...stopsById.values(), ...goneStops.values()].flatMap(({ photos }) =>
    photos.map(({ id }) => `${user.id}/${id}.thumb.jpg`),
  );
  const kept = phone.copyIds().map((id) => `${user.id}/${id}.jpg`);
  const leftOver = [...phone.files.keys()].filter(
    (file) => file.startsWith(user.id) && ![...thumbnails, ...kept].includes(file),
  );
  assert.deepEqual(leftOver, [], 'Photo files are left over');
}

export function checkWiped(phone, userId) {
  const traces = [...phone.storage.keys(), ...phone.files.keys(), phone.secret ?? ''];
  assert.deepEqual(
    traces.filter((trace) => trace.includes(userId)),
    [],
    'An erased user is still on the phone',
  );
}
