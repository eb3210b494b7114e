/** Decides whether a phone's operation is allowed, and on which crew and day it was done. */
import { addDays, dateAt, dateOf, utcTimestamp } from '../../src/utils/rules/dates.js';
import { COPIES_KEPT_MS, WEEK_DAYS } from '../../src/utils/rules/limits.js';
import { refusalOf, targetOf } from '../../src/utils/rules/operationTable.js';
import { accountsWhere } from '../accounts/accounts.js';
import { formerRolesOf } from '../accounts/formerRoles.js';
import { lastRestore } from '../db/backups.js';
import { businessDate } from '../db/settings.js';
import { refuse } from '../Refusal.js';
import { placementsOf } from '../schedule/placements.js';
import { sameRoute } from '../schedule/stopRecords.js';
import { stopsWithIds } from '../schedule/stops.js';
import { findMissingStop } from './missingStops.js';
import { readProof } from './proofs.js';
import { recentRestore } from './refill.js';
import { covers, rolesAt } from './roles.js';
import { stopToJudge, storedWork } from './stops.js';

/**
 * @import { HoursOperation, StopOperation, TapContext } from '../../src/utils/rules/operationTable.js'
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @import { MissingStop } from './missingStops.js'
 * @typedef {Parameters<typeof rolesAt>[1] & { context: TapContext, at: number }} Tap
 * @typedef {ReturnType<typeof readProof>} Proof
 * @typedef {{ crewId: string, date: string, role: User['role'], number?: number, isGenuine?: boolean }} Place
 */

// Far beyond any real stop. It bounds the replay that every read does.
const OPERATIONS_PER_STOP = 500;

/**
 * The phone decides what today is, up to the latest date that any time zone can have.
 * @param {Business} business
 */
export const latestToday = ({ now }) => addDays(dateOf(utcTimestamp(now())), 1);

/**
 * The role, crew and day that a tap's proof gives it, if a restore may have forgotten them.
 * @param {Business} business
 * @param {Proof} proof
 * @returns {Place[]}
 */
function provenPlaces(business, proof) {
  if (!proof?.isGenuine || !proof.isBeforeRestore) return [];
  const restore = recentRestore(business);
  if (!restore) return [];
  const backupDate = businessDate(business, restore.backupMadeAt ?? restore.at - COPIES_KEPT_MS);
  return proof.date >= addDays(backupDate, -WEEK_DAYS) ? [proof] : [];
}

/**
 * The stop's placements that the user can have worked on: the one on screen, and then the latest.
 * Each sort outranks those before it.
 * @param {Business} business
 * @param {{ id: string, placement: number }} stop
 * @param {Tap} tap
 * @param {Proof} shown A placement's number alone can mislead, since a completed stop is shown where
 *   it was done, whichever is in force.
 * @returns {Place[]}
 */
function knownPlaces(business, stop, tap, shown) {
  const roles = rolesAt(business, tap, tap.at, tap.context.readAt);
  /** @type {(test: (place: Place) => boolean) => (a: Place, b: Place) => number} */
  const first = (test) => (a, b) => Number(test(b)) - Number(test(a));
  return placementsOf(business, stop.id)
    .flatMap((place) => {
      const held = roles.filter((one) => one.crewId === place.crewId && covers(one, place.date));
      const { role } = held.find((one) => one.role === 'lead') ?? held[0] ?? {};
      return role ? { ...place, role } : [];
    })
    .reverse()
    .sort(first(({ number }) => number === stop.placement))
    .sort((a, b) => b.date.localeCompare(a.date))
    .sort(first(({ number }) => number === tap.context.placement))
    .sort(first((place) => shown !== null && sameRoute(place, shown)));
}

/**
 * A backup from before 0.3.0 has another key, so for a while the user's own crew stands in for a
 * proof. The office sees such work before it counts.
 * @param {Business} business
 * @param {Tap} tap
 * @param {Proof} proof
 * @returns {Place[]}
 */
function missingPlaces(business, { user }, proof) {
  if (proof?.isGenuine) return [proof];
  if (!proof || !user.crewId || !recentRestore(business)) throw refuse('unknownStop');
  return [{ crewId: user.crewId, role: user.role, date: proof.date }];
}

/**
 * The office may have placed work on another visit, where a crew then amended it. A second restore
 * undoes that placing, and the amendment then goes with the work, to the stop that the work named.
 * @param {Business} business
 * @param {StopOperation} operation
 */
function stopOfAmendedWork(business, operation) {
  const work = storedWork(business, targetOf(operation));
  // A note can be unpinned from any visit to its yard.
  if (!work || work.type === 'note') return undefined;
  const wasLost =
    work.receivedAt >= (lastRestore(business)?.at ?? Infinity) ||
    findMissingStop(business, work.namedId) !== undefined;
  return wasLost ? work.namedId : undefined;
}

/**
 * Throws a Refusal unless the operation is allowed.
 * @param {Business} business
 * @param {StopOperation} operation
 * @param {Tap} tap
 * @returns {{ stopId: string, place: Place, missing?: MissingStop }}
 */
export function judgeStopWork(business, operation, tap) {
  const proof = readProof(business, tap.user, operation.stopId, tap.context.proof);
  const proven = provenPlaces(business, proof);
  const id = (proven.length > 0 && stopOfAmendedWork(business, operation)) || operation.stopId;
  const wasMissing = ![undefined, id].includes(
    findMissingStop(business, id)?.placedOn ?? undefined,
  );
  const [scheduled] = wasMissing ? [] : stopsWithIds(business, [id]);
  const places = scheduled
    ? [...proven, ...knownPlaces(business, scheduled, tap, proof)]
    : missingPlaces(business, tap, proof);
  if (places.length === 0) throw refuse('otherCrew');

  const stop = stopToJudge(business, scheduled ?? { id }, targetOf(operation));
  const verdicts = places
    .filter(({ date }) => date <= dateOf(operation.tappedAt) && date <= latestToday(business))
    .map((place) => ({
      place,
      refusal: refusalOf({ ...stop, date: place.date }, operation, {
        ...tap.user,
        role: place.role,
      }),
    }));
  const { place } = verdicts.find(({ refusal }) => !refusal) ?? {};
  if (!place) throw refuse(verdicts[0]?.refusal ?? 'futureStop');

  const onStop = scheduled ? 'stop_id = ?' : "stop_id IS NULL AND body ->> 'stopId' = ?";
  const [{ count }] = business.db.all(
    `SELECT count(*) AS count FROM operations WHERE ${onStop}`,
    id,
  );
  if (count >= OPERATIONS_PER_STOP) throw refuse('stopFull', { limit: OPERATIONS_PER_STOP });

  const { customerName = '', addressLine = '' } = tap.context;
  const missing = scheduled ? undefined : { ...place, id, customerName, addressLine };
  return { stopId: id, place, missing };
}

/**
 * Throws a Refusal unless the hours are the user's own, or those of someone on a crew that they lead.
 * @param {Business} business
 * @param {HoursOperation} operation
 * @param {Tap} tap
 */
export function judgeHours(business, { personId, tappedAt }, tap) {
  const { user, context, at } = tap;
  const [person] = accountsWhere(business, 'users.id = ?', personId);
  if (!person) throw refuse('notOnCrew');
  if (provenPlaces(business, readProof(business, user, personId, context.proof)).length > 0) return;

  const date = dateAt(utcTimestamp(at), tappedAt);
  const roles = rolesAt(business, tap, at, context.readAt).filter((role) => covers(role, date));
  if (roles.length === 0) throw refuse('noCrew');
  if (personId === user.id) return;
  const led = roles.filter(({ role }) => role === 'lead').map(({ crewId }) => crewId);
  if (led.length === 0) throw refuse('leadsHours');
  // The lead's phone may have gone on listing someone for as long as it holds days.
  const former = formerRolesOf(business, personId).filter(
    ({ endedAt }) => date <= addDays(businessDate(business, endedAt), WEEK_DAYS),
  );
  const crews = person.deactivatedAt === null ? [person.user, ...former] : former;
  if (!crews.some(({ crewId }) => led.includes(crewId ?? ''))) throw refuse('notOnCrew');
}
