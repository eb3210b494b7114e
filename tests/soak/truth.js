/** Holds recorded times and statuses against what really happened. */
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { placementsOf } from '../../server/schedule/placements.js';
import { sameRoute } from '../../server/schedule/stopRecords.js';

const STATUS_TYPES = ['complete', 'skip', 'reopen'];
export const ITEM_TYPES = [...STATUS_TYPES, 'note', 'photo', 'extra'];

export const itemsOf = (stop) =>
  ['changes', 'notes', 'photos', 'removedPhotos', 'extraWork'].flatMap((list) => stop[list]);

/** Whether a tap of one of these types, which the phone saved, takes this one back. */
export const isAmended = (ledger, { id }, ...types) =>
  [...ledger.values()].some(
    (tap) => tap.target === id && types.includes(tap.type) && tap.isSaved && !tap.isAbsent,
  );

/** Whether the office has erased this photo, and no restore has undone that. */
export const isErased = (ledger, { id }) =>
  [...ledger.values()].some(({ byOffice, target }) => byOffice && target === id);

export function checkTime({ clock }, tap, at) {
  const offMs = Math.abs(Date.parse(at) - tap.tappedAt);
  assert.ok(Date.parse(at) <= clock.now(), 'A time lies in the future');
  assert.ok(offMs <= tap.timing.toleranceMs(), `A ${tap.type}'s time is ${offMs} ms off`);
}

/**
 * The number of the placement on which a change was made. After a restore the numbers that the
 * phone saw may mean something else, so the server's number is held against the crew and day.
 */
function placementOf({ business }, { wasRestored }, stop, tap) {
  if (stop.isMissing) return stop.placement;
  const { placement } = stop.changes.find(({ id }) => id === tap.id);
  const placements = placementsOf(business, stop.id);
  const { date, crewId } = placements[placement - 1];
  assert.deepEqual(
    [date, crewId],
    [tap.seen.date, tap.seen.crewId],
    `A ${tap.type} is on the wrong day or crew`,
  );
  if (wasRestored || tap.byOffice) return placement;
  // A stop that was last seen completed shows where it was done, with the number that is in force.
  return sameRoute(placements[tap.seen.placement - 1], tap.seen) ? tap.seen.placement : placement;
}

/** `taps` are those that were made on this stop, and each has had its time checked. */
export function checkStatus(world, story, stop, taps) {
  const changes = stop.changes.map(({ id, at, undone }) => {
    const tap = story.ledger.get(id);
    assert.equal(undone, isAmended(story.ledger, tap, 'undo', 'unskip'), 'An Undo did not hold');
    // A change is no older than the one that its author was looking at.
    const times = taps.filter((one) => one.tappedAt <= tap.tappedAt).map((one) => one.recordedAt);
    const time = Date.parse(at);
    assert.ok(time >= tap.recordedAt && time <= Math.max(...times), 'A change has the wrong time');
    return { ...tap, undone, time };
  });
  assert.ok(changes.every((one, n) => n === 0 || one.time >= changes[n - 1].time));

  const standing = changes.filter(({ undone }) => !undone);
  const since = standing.slice(standing.findLastIndex(({ type }) => type === 'reopen') + 1);
  const placements = since.map((tap) => placementOf(world, story, stop, tap));
  const done = since.find(({ type }) => type === 'complete');
  const isSkipped = placements.includes(stop.placement);
  assert.equal(
    stop.status,
    done ? 'completed' : isSkipped ? 'skipped' : 'scheduled',
    'The wrong action won',
  );
  // Work that waits to be placed is listed under the day and crew of its first piece.
  if (!done || stop.isMissing) return;
  assert.deepEqual(
    [stop.date, stop.crewId, stop.completedBy],
    [done.seen.date, done.seen.crewId, done.userId],
    'A completion is on the wrong day, crew or person',
  );
  const isOnlyOne = changes.filter(({ type }) => type === 'complete').length === 1;
  if (isOnlyOne && !done.byOffice && !isDeepStrictEqual(stop.services, done.servicesAtSave)) {
    assert.deepEqual(stop.services, done.seen.services, 'A completion has other services');
  }
}
