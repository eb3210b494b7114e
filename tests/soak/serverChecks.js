/** What the server and the office's pages must hold in the end. It trusts the ledger, not the server. */
import assert from 'node:assert/strict';
import { stopsWithIds } from '../../server/schedule/stops.js';
import { pinnedNotes } from '../../server/work/yards.js';
import { amendsLostWork, isFileExcused, isOwed } from './excuses.js';
import { checkStatus, checkTime, isAmended, isErased, itemsOf, ITEM_TYPES } from './truth.js';

const TAP_FIELDS = ['type', 'stopId', 'text', 'pinned', 'detail', 'service', 'personId', 'event'];

/** The phones' work on a stop that was missing goes to the visit that the office chose for it. */
const stopIdOf = ({ placedOn }, { stopId, byOffice }) =>
  (!byOffice && placedOn.get(stopId)) || stopId;

/** Each operation was tapped, by that person, at that time and with that content. */
function checkOperations(world, story) {
  const { ledger } = story;
  const rows = world.business.db.all('SELECT id, user_id, at, body FROM operations');
  for (const { id, user_id, at, body } of rows) {
    const [tap, operation] = [ledger.get(id), JSON.parse(body)];
    assert.ok(tap, 'The server has work that nobody tapped');
    assert.ok(!tap.rejected, `The server has a ${tap.type} that the app said was not saved`);
    assert.equal(user_id, tap.userId, `A ${tap.type} has the wrong author`);
    // A second restore undoes the office's placing, and an amendment then goes back with its work.
    const { stopId: namedId } = ledger.get(tap.target) ?? {};
    if (story.everPlaced.has(namedId) && operation.stopId === namedId) tap.stopId = namedId;
    for (const name of TAP_FIELDS) assert.equal(operation[name], tap[name], `Wrong ${name}`);
    checkTime(world, tap, at);
    tap.recordedAt = Date.parse(at);
  }
  for (const tap of ledger.values()) {
    const mayBeMissing = !isOwed(story, tap) || amendsLostWork(story, tap);
    assert.ok(tap.recordedAt || mayBeMissing, `A confirmed ${tap.type} is lost`);
    tap.isAbsent = !tap.recordedAt;
  }
}

async function checkPhoto(world, story, photo, stop) {
  const tap = story.ledger.get(photo.id);
  const isRemoved = stop.removedPhotos.includes(photo);
  assert.equal(isRemoved, isAmended(story.ledger, tap, 'removePhoto'), 'A removal did not hold');

  // Each time has been checked, so their order decides. Of two at the same time, either may win.
  const switches = [...story.ledger.values()].filter(
    ({ type, target, recordedAt }) => type === 'setPhase' && target === tap.id && recordedAt,
  );
  const lastAt = Math.max(...switches.map(({ recordedAt }) => recordedAt));
  const last = switches.length > 0 ? switches.filter((one) => one.recordedAt === lastAt) : [tap];
  assert.ok(isRemoved || last.some(({ phase }) => phase === photo.phase), 'The phase is wrong');

  if (isErased(story.ledger, tap)) return assert.equal(photo.received, 'erased');
  if (photo.received !== 'full' && isFileExcused(story, tap)) return;
  assert.equal(photo.received, 'full', "A photo's file never arrived");
  const stored = (await world.office('GET', `/photos/${tap.id}`)).rawPayload;
  assert.ok(stored.equals(tap.bytes), "A photo's bytes differ");
}

/** The stops of every day that has work, and those whose work waits to be placed. */
async function stopsInOffice(world, story, taps) {
  const stopIds = taps.map((tap) => stopIdOf(story, tap)).filter(Boolean);
  const dates = stopsWithIds(world.business, [...new Set(stopIds)]).map(({ date }) => date);
  const stops = story.wasRestored ? (await world.office('GET', '/refill')).json().missingStops : [];
  for (const stop of stops) stop.isMissing = true;
  for (const date of new Set(dates)) {
    const { crews } = (await world.office('GET', `/day?date=${date}`)).json();
    stops.push(...crews.flatMap((crew) => [...crew.stops, ...crew.removedStops]));
  }
  return stops;
}

export async function checkServer(world, story) {
  const { ledger } = story;
  checkOperations(world, story);
  const taps = [...ledger.values()].filter(({ recordedAt }) => recordedAt);
  const stops = await stopsInOffice(world, story, taps);
  const pinnedIds = pinnedNotes(world.business).map(({ id }) => id);

  for (const stop of stops) {
    const own = taps.filter((tap) => stopIdOf(story, tap) === stop.id);
    for (const work of itemsOf(stop)) {
      const tap = ledger.get(work.id);
      assert.ok(own.includes(tap), `A ${tap.type} is on the wrong stop`);
      assert.deepEqual([work.authorId, work.text], [tap.userId, tap.text]);
      if (tap.type === 'skip') assert.equal(work.skipReason, `Other: ${tap.detail}`);
      if (tap.type === 'photo') await checkPhoto(world, story, work, stop);
      if (tap.type === 'note' && !stop.isMissing) {
        const isPinned = tap.pinned && !isAmended(ledger, tap, 'unpin');
        assert.equal(pinnedIds.includes(tap.id), isPinned, 'A pin or its removal did not hold');
      }
      if (!stop.changes.includes(work)) assert.equal(Date.parse(work.at), tap.recordedAt);
    }
    checkStatus(world, story, stop, own);
  }

  const shown = stops.flatMap(itemsOf);
  for (const tap of taps.filter(({ type }) => ITEM_TYPES.includes(type))) {
    const times = shown.filter(({ id }) => id === tap.id).length;
    const expected = isAmended(ledger, tap, 'removeExtra') ? 0 : 1;
    assert.equal(times, expected, `The office sees a ${tap.type} ${times} times`);
  }
}
