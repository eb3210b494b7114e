/** What must hold on a phone, all along and once things calm down. It trusts the ledger, not the app. */
import assert from 'node:assert/strict';
import { userById } from '../../server/accounts/accounts.js';
import { officeStops } from '../../server/reports/days.js';
import { stopsOnRoutes } from '../../server/schedule/stops.js';
import { workedDaysBetween } from '../../server/work/hours.js';
import { pinnedNotes } from '../../server/work/yards.js';
import { NO_YARD } from '../../server/work/stops.js';
import { addDays } from '../../src/utils/rules/dates.js';
import { WEEK_DAYS } from '../../src/utils/rules/limits.js';
import { stopSchema } from '../../src/utils/rules/snapshot.js';
import {
  amendsLostWork,
  isFileExcused,
  isOwed,
  isStranded,
  signedInBeforeRestore,
} from './excuses.js';
import { idsWithFile, recordedIds } from './serverSteps.js';
import { isAmended, isErased, itemsOf, ITEM_TYPES } from './truth.js';

/** The upload failed for as long as the spec lets it be tried, and was not refused. */
const isUploadSpent = ({ code }) =>
  ['noAnswer', 'strangeAnswer', 'diskFull', 'notSaved', 'test'].includes(code);
const includes = (items, id) => items.some((item) => item.id === id);

function isShown({ ledger }, tap, stop) {
  const { type, target } = tap;
  if (type === 'undo' || type === 'unskip') {
    return !stop.changes.some(({ id, undone }) => id === target && !undone);
  }
  if (type === 'removePhoto') return !includes(stop.photos, target);
  if (type === 'removeExtra') return !includes(stop.extraWork, target);
  if (type === 'unpin') return !includes(stop.pinnedNotes, target);
  if (type === 'extra' && isAmended(ledger, tap, 'removeExtra')) return true;
  return !ITEM_TYPES.includes(type) || includes(itemsOf(stop), tap.id);
}

/** Collects what breaks a promise while the schedule runs. */
export function watchPhone(world, phone, story, violations) {
  const { ledger } = story;
  let checked = null;

  function checkScreen({ user, unsent, stopsById, goneStops }) {
    if (stopsById === checked) return;
    checked = stopsById;
    for (const { operation, state, problem } of unsent) {
      const tap = ledger.get(operation.id);
      if (tap.userId !== user.id) violations.add("A user sees another's unsent work");
      // After a restore, what it amends may not be back yet, nor the person whose hours it is.
      const isTooEarly =
        ledger.get(tap.target)?.isLostByServer || story.lostUserIds.has(tap.personId);
      if (state === 'failed' && !isTooEarly && !(tap.type === 'photo' && isUploadSpent(problem))) {
        violations.add(`A confirmed ${tap.type} was refused: ${problem.code}`);
      }
    }
    for (const tap of ledger.values()) {
      if (tap.phone !== phone || tap.userId !== user.id || !tap.confirmed) continue;
      const stop = stopsById.get(tap.stopId) ?? goneStops.get(tap.stopId);
      if (!stop || tap.wasErased || isShown(story, tap, stop) || amendsLostWork(story, tap))
        continue;
      // After a restore it is out of sight until the phone has asked what the server lacks.
      if (tap.isLostByServer && phone.copyIds().includes(tap.id)) continue;
      const isWaiting = unsent.some(({ operation }) => operation.id === tap.id);
      if (isWaiting && ledger.get(tap.target)?.isLostByServer) continue;
      // A restore may undo the office's placing, which a session from before it still shows.
      const placed = signedInBeforeRestore(story, phone, user.id)
        ? story.everPlaced
        : story.placedOn;
      if (!placed.has(tap.stopId)) violations.add(`A confirmed ${tap.type} left the screen`);
    }
  }

  let userId;
  /** A session counts once the app has begun it, and dates from when the server gave it. */
  const grantedAt = {};
  phone.signedInAt = {};
  function follow({ phase, crew, problem }) {
    if (phase === 'signedIn') {
      phone.signedOutOnPurpose = false;
      userId = crew.store.getState().user.id;
      phone.signedInAt[userId] = grantedAt[userId] ?? 0;
      checkScreen(crew.store.getState());
      crew.store.subscribe((state) => phone.crew === crew && checkScreen(state));
    }
    if (phase === 'unopenable')
      violations.add(`The app could not open: ${JSON.stringify(problem)}`);
    if (
      phase === 'signedOut' &&
      !story.endedAt.has(userId) &&
      (problem || !phone.signedOutOnPurpose)
    ) {
      violations.add('A user was signed out, though no refresh was refused');
    }
  }
  const { onReply } = phone;
  phone.onReply = (request, reply) => {
    onReply(request, reply);
    if (!request.url.endsWith('/auth/sign-in') || !reply.body.includes('refreshToken')) return;
    grantedAt[JSON.parse(reply.body).user.id] = reply.servedAt;
  };
  phone.onLaunch = (session) => session.store.subscribe(follow);
  phone.onLaunch(phone.session);
  follow(phone.session.store.getState());

  phone.onRemove = (name) => {
    const tap = ledger.get(name.replace(/\.jpg$/, ''));
    if (tap?.type !== 'photo' || !tap.isSaved || tap.wasErased || isStranded(story, tap)) return;
    const isCopy = !phone.outboxKeys().some((key) => key.endsWith(tap.id));
    if (isCopy && phone.wasEverFull) tap.isFileGivenUp = true;
    else if (!idsWithFile(world).has(tap.id))
      violations.add('A photo file went before the server had it');
  };
}

/** What the phone shows is what the office has, with no read asked for. */
export function checkRoute({ business }, phone) {
  const { user, today, stopsById, workedDays } = phone.shown;
  const [from, to] = [addDays(today, -1), addDays(today, WEEK_DAYS - 1)];
  const pinned = pinnedNotes(business);
  const expected = officeStops(
    business,
    stopsOnRoutes(business, { crewId: user.crewId ?? '', from, to }),
  ).map((stop) => ({
    ...stop,
    pinnedNotes: pinned.filter(({ propertyId }) => propertyId === stop.propertyId),
  }));
  const common = (stop) => ({
    ...stopSchema.parse(stop),
    ...NO_YARD,
    pinnedNotes: stop.pinnedNotes.map(({ id }) => id),
    proof: '',
  });
  assert.deepEqual(
    [...stopsById.values()].map(common),
    expected.map(common),
    'The phone and the office disagree',
  );

  if (user.crewId === null) return;
  const own = (days) => days.filter(({ personId }) => personId === user.id);
  assert.deepEqual(
    own(workedDays),
    own(workedDaysBetween(business, { from: addDays(today, -WEEK_DAYS), to })),
    'The phone and the office disagree on hours',
  );
}

/** Once the faults have ended, the signed-in user's work arrives without anyone's help. */
export function checkDrained(world, phone, story) {
  const { user, unsent } = phone.shown;
  const isOpen = phone.signedInAt[user.id] > (story.endedAt.get(user.id) ?? -Infinity);
  assert.ok(isOpen, 'A phone goes on with a session that has ended');
  const { crewId, role } = userById(world.business, user.id);
  assert.deepEqual([user.crewId, user.role], [crewId, role], 'A phone has an old crew or role');
  const [recorded, withFile] = [recordedIds(world), idsWithFile(world)];
  const needsHelp = ({ state, operation, problem }) => {
    const tap = story.ledger.get(operation.id);
    // The spec leaves a spent upload to Retry, and lost work comes back when its author signs in.
    if (state !== 'failed') return false;
    if (tap.type === 'photo') return isUploadSpent(problem);
    return amendsLostWork(story, tap) || (tap.target && !recorded.has(tap.target));
  };
  assert.deepEqual(
    unsent.filter((entry) => !needsHelp(entry)),
    [],
    'The queue did not drain by itself',
  );
  for (const tap of story.ledger.values()) {
    if (tap.phone !== phone || tap.userId !== user.id || !isOwed(story, tap)) continue;
    const isUnsent = unsent.some(({ operation }) => operation.id === tap.id);
    if (isErased(story.ledger, tap)) {
      const isKept = !isUnsent && phone.files.has(`${user.id}/${tap.id}.jpg`);
      assert.ok(!isKept, 'An erased photo is still on the phone');
      continue;
    }
    const lacksFile = tap.type === 'photo' && !withFile.has(tap.id) && !isFileExcused(story, tap);
    assert.ok(
      isUnsent || (recorded.has(tap.id) && !lacksFile) || amendsLostWork(story, tap),
      `A confirmed ${tap.type} did not arrive by itself`,
    );
  }
  if (unsent.length === 0) checkRoute(world, phone);
}

/** For the user who is signed in, after their last read. */
export function checkOutboxEmpty(phone) {
  const { user, unsent } = phone.shown;
  assert.deepEqual(unsent, [], 'Work is left unsent');
  assert.deepEqual(
    phone.outboxKeys().filter((key) => key.includes(user.id)),
    [],
    'Outbox entries are left over',
  );
}

/** The signed-in user's photo files that nothing on the phone needs. */
export function leftOverFiles(phone) {
  const { user, stopsById, goneStops } = phone.shown;
  const thumbnails = [...stopsById.values(), ...goneStops.values()]
    .flatMap(({ photos, removedPhotos }) => [...photos, ...removedPhotos])
    .map(({ id }) => `${user.id}/${id}.thumb.jpg`);
  const kept = phone.copyIds().map((id) => `${user.id}/${id}.jpg`);
  return [...phone.files.keys()].filter(
    (file) => file.startsWith(user.id) && ![...thumbnails, ...kept].includes(file),
  );
}

export function checkWiped(phone, userId) {
  assert.deepEqual(phone.tracesOf(userId), [], 'An erased user is still on the phone');
}
