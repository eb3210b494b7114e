/** How a reply changes the snapshot, and what that means for today's route. */
import { addDays, utcTimestamp } from '../rules/dates.js';

/** @import { Changes, GoneStop, Snapshot, Stop, User } from '../rules/snapshot.js' */

/**
 * What a phone knows before its first read.
 * @param {User} user
 * @returns {Snapshot}
 */
export const emptySnapshot = (user) => ({
  user,
  settings: { trackHours: false, privacyUrl: '', usualServices: [] },
  people: [],
  hours: [],
  days: [],
  goneStops: [],
  readAt: null,
  seenRoute: null,
});

/**
 * Today's route as it stands, for comparing later ones with.
 * @param {Pick<Snapshot, 'user' | 'days'>} snapshot
 * @param {string} today
 * @returns {Snapshot['seenRoute']}
 */
export function routeAsSeen({ user, days }, today) {
  const stops = days.find(({ date }) => date === today)?.stops;
  if (!stops) return null;
  const names = stops.map(({ id, customerName }) => ({ id, customerName }));
  return { date: today, crewId: user.crewId, stops: names };
}

/**
 * The stops that a crew may have in hand, and that are no longer on its route, each with the cause.
 * @param {Snapshot} before
 * @param {Pick<Snapshot, 'user' | 'days'>} after
 * @param {string} today
 * @returns {Snapshot['goneStops']}
 */
function goneStopsOf(before, { user, days }, today) {
  /** @param {{ date: string }} one */
  const isInHand = ({ date }) => date === today || date === addDays(today, -1);
  const presentIds = new Set(
    days.flatMap(({ stops }) => stops.filter(isInHand).map(({ id }) => id)),
  );
  const moves = days.flatMap(({ movedAway }) => movedAway);

  /**
   * @param {Stop | GoneStop} stop
   * @returns {GoneStop['gone']}
   */
  function causeOf(stop) {
    const move = moves.find(({ id }) => id === stop.id);
    if (move) return { cause: 'moved', date: move.date, crewName: move.crewName };
    if ('gone' in stop && stop.gone.cause === 'crewChanged') return stop.gone;
    return user.crewId === before.user.crewId
      ? { cause: 'cancelled', date: stop.date, crewName: null }
      : { cause: 'crewChanged', date: stop.date, crewName: user.crewName };
  }

  return [...before.goneStops, ...before.days.flatMap(({ stops }) => stops)]
    .filter((stop) => isInHand(stop) && !presentIds.has(stop.id))
    .map((stop) => ({ wasMember: before.user.role === 'member', ...stop, gone: causeOf(stop) }));
}

/**
 * Days and stops that the reply does not name keep their identity.
 * @param {Snapshot} snapshot
 * @param {Changes} changes
 * @param {string} today
 * @returns {Snapshot}
 */
export function withChanges(snapshot, changes, today) {
  const { user = snapshot.user, settings = snapshot.settings } = changes;
  const { people = snapshot.people, hours = snapshot.hours } = changes;
  const changed = new Map(changes.stops.map((stop) => [stop.id, stop]));
  const days = changes.user
    ? changes.days
    : snapshot.days.map((old) => {
        const day = changes.days.find(({ date }) => date === old.date) ?? old;
        if (!day.stops.some(({ id }) => changed.has(id))) return day;
        return { ...day, stops: day.stops.map((stop) => changed.get(stop.id) ?? stop) };
      });
  return {
    user,
    settings,
    people,
    hours,
    days,
    goneStops: goneStopsOf(snapshot, { user, days }, today),
    readAt: utcTimestamp(changes.repliedAt),
    seenRoute:
      snapshot.seenRoute?.date === today
        ? snapshot.seenRoute
        : (routeAsSeen(snapshot, today) ?? routeAsSeen({ user, days }, today)),
  };
}

/**
 * What today's route has gained and lost since the crew last said that it had seen it.
 * @param {Snapshot} snapshot
 * @param {string} today
 */
export function routeNewsOf(snapshot, today) {
  const { user, seenRoute } = snapshot;
  const present = routeAsSeen(snapshot, today)?.stops ?? [];
  const { stops: seen = present, crewId = user.crewId } =
    seenRoute?.date === today ? seenRoute : {};
  if (crewId !== user.crewId) return { gained: [], lost: [], newCrewName: user.crewName };
  /** @type {(stops: typeof seen, others: typeof seen) => typeof seen} */
  const without = (stops, others) => stops.filter(({ id }) => !others.some((one) => one.id === id));
  return { gained: without(present, seen), lost: without(seen, present), newCrewName: null };
}

/** @param {Changes} changes */
export const erasedPhotoIds = ({ days, stops }) =>
  [...days.flatMap((day) => day.stops), ...stops]
    .flatMap(({ removedPhotos }) => removedPhotos)
    .filter(({ received }) => received === 'erased')
    .map(({ id }) => id);
