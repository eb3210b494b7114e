/** What must hold, all along and once things calm down. It trusts the ledger, not the app. */
import assert from 'node:assert/strict';
import { addDays } from '../../src/utils/rules/dates.js';
import { SLOWEST_MS } from '../simulation/radio.js';
import { DAYS } from './steps.js';

const LIST_OF = { complete: 'changes', skip: 'changes', note: 'notes', photo: 'photos' };

const isRecorded = ({ business }, id) =>
  business.db.all('SELECT 1 FROM operations WHERE id = ?', id).length > 0;

/** Collects what breaks a promise while the schedule runs. */
export function watchPhone(world, phone, { ledger, revoked }, violations) {
  function checkScreen({ user, unsent, stopsById }) {
    if (unsent.some(({ operation }) => ledger.get(operation.id).userId !== user.id)) {
      violations.add("A user sees another's unsent work");
    }
    for (const tap of ledger.values()) {
      const stop =
        tap.confirmed && tap.phone === phone && tap.userId === user.id && stopsById.get(tap.stopId);
      if (!stop) continue;
      const isShown =
        tap.type === 'undo'
          ? stop.changes.some(({ id, undone }) => id === tap.completionId && undone)
          : stop[LIST_OF[tap.type]].some(({ id }) => id === tap.id);
      if (!isShown) violations.add(`A confirmed ${tap.type} left the screen`);
    }
  }

  let userId;
  function follow({ phase, crew, expired }) {
    if (phase === 'signedIn') {
      phone.signedOutOnPurpose = false;
      userId = crew.store.getState().user.id;
      checkScreen(crew.store.getState());
      crew.store.subscribe((state) => phone.crew === crew && checkScreen(state));
    }
    if (phase === 'unopenable') violations.add('The app could not open');
    if (phase === 'signedOut' && !revoked.has(userId) && (expired || !phone.signedOutOnPurpose)) {
      violations.add('A user was signed out, though no refresh was refused');
    }
  }
  phone.onLaunch = (session) => session.store.subscribe(follow);
  phone.onLaunch(phone.session);
  follow(phone.session.store.getState());

  phone.onRemove = (name) => {
    const id = name.replace(/\.jpg$/, '');
    const isQueued = phone.outboxKeys().some((key) => key.endsWith(id));
    if ((isQueued || ledger.get(id)?.confirmed) && !isRecorded(world, id)) {
      violations.add('A photo file went before the server had it');
    }
  };
}

async function officeStops(world) {
  const crews = [];
  for (const day of DAYS) {
    const reply = await world.office('GET', `/day?date=${addDays(world.today, day)}`);
    crews.push(...reply.json().crews);
  }
  return {
    onRoute: crews.flatMap((crew) => crew.stops),
    removed: crews.flatMap((crew) => crew.removedStops),
  };
}

export async function checkServer(world, ledger) {
  const { onRoute, removed } = await officeStops(world);
  const stops = [...onRoute, ...removed];
  const adminId = world.user('admin').id;
  const shown = stops.flatMap((stop) =>
    [...stop.changes, ...stop.notes, ...stop.photos].map((work) => ({ ...work, stopId: stop.id })),
  );

  for (const work of shown.filter(({ authorId }) => authorId !== adminId)) {
    const tap = ledger.get(work.id);
    assert.ok(tap, 'The server has work that nobody tapped');
    assert.ok(!tap.rejected, `The server has a ${tap.type} that the app said was not saved`);
    assert.deepEqual([work.stopId, work.authorId], [tap.stopId, tap.userId]);
    assert.equal(work.text, tap.text);
    assert.equal(work.phase, tap.phase);
    if (tap.type === 'skip') assert.equal(work.skipReason, `Other: ${tap.detail}`);
    if (tap.type === 'photo') {
      const stored = (await world.office('GET', `/photos/${tap.id}`)).rawPayload;
      assert.ok(stored.equals(tap.bytes), "A photo's bytes differ");
    }
    const lateMs = Date.parse(work.at) - tap.tappedAt;
    assert.ok(Date.parse(work.at) <= world.clock.now(), 'A time lies in the future');
    assert.ok(
      world.aClockWasSet || (lateMs >= 0 && lateMs <= SLOWEST_MS + 1_000),
      `A time is ${lateMs} ms off`,
    );
  }

  const undone = new Set();
  for (const tap of ledger.values()) {
    if (tap.confirmed) assert.ok(isRecorded(world, tap.id), `A confirmed ${tap.type} is lost`);
    if (tap.type === 'undo' && isRecorded(world, tap.id)) undone.add(tap.completionId);
    if (tap.confirmed && tap.type in LIST_OF) {
      assert.equal(
        shown.filter(({ id }) => id === tap.id).length,
        1,
        `A ${tap.type} does not show exactly once`,
      );
    }
  }

  for (const { status, changes } of stops) {
    const standing = changes.filter(({ id }) => !undone.has(id));
    const latest = standing.sort((a, b) => a.at.localeCompare(b.at)).at(-1);
    assert.equal(status, latest?.status ?? 'scheduled', 'The later action did not win');
  }
}

/** For the user who is signed in, after their last read. */
export async function checkPhone(world, phone) {
  const { user, unsent, today, stopsById } = phone.shown;
  const expected = (await officeStops(world)).onRoute.filter(({ date }) => date >= today);
  assert.deepEqual(unsent, [], 'Work is left unsent');
  assert.deepEqual([...stopsById.values()], expected, 'The phone and the office disagree');
  assert.deepEqual(
    phone.outboxKeys().filter((key) => key.includes(user.id)),
    [],
    'Outbox entries are left over',
  );

  const thumbnails = expected.flatMap(({ photos }) =>
    photos.map(({ id }) => `${user.id}/${id}.thumb.jpg`),
  );
  const leftOver = [...phone.files.keys()].filter(
    (file) => file.startsWith(user.id) && !thumbnails.includes(file),
  );
  assert.deepEqual(leftOver, [], 'Photo files are left over');
}
