/** How a reply changes the snapshot, and what that means for today's route. */
import { utcTimestamp } from '../rules/dates.js';

/** @import { Changes, Snapshot } from '../rules/snapshot.js' */

/**
 * Today's route as it stands, for comparing later ones with.
 * @param {Pick<Snapshot, 'days'>} snapshot
 * @param {string} today
 * @returns {Snapshot['seenRoute']}
 */
export function routeAsSeen({ days }, today) {
  const stops = days.find(({ date }) => date === today)?.stops;
  return stops
    ? { date: today, stops: stops.map(({ id, customerName }) => ({ id, customerName })) }
    : null;
}

/**
 * Days and stops that the reply does not name keep their identity.
 * @param {Snapshot} snapshot
 * @param {Changes} changes
 * @param {string} today
 * @returns {Snapshot}
 */
export function withChanges(snapshot, changes, today) {
  const changed = new Map(changes.stops.map((stop) => [stop.id, stop]));
  const days = changes.user
    ? changes.days
    : snapshot.days.map((old) => {
        const day = changes.days.find(({ date }) => date === old.date) ?? old;
        if (!day.stops.some(({ id }) => changed.has(id))) return day;
        return { ...day, stops: day.stops.map((stop) => changed.get(stop.id) ?? stop) };
      });
  return {
    user: changes.user ?? snapshot.user,
    days,
    readAt: utcTimestamp(changes.repliedAt),
    seenRoute:
      snapshot.seenRoute?.date === today
        ? snapshot.seenRoute
        : (routeAsSeen(snapshot, today) ?? routeAsSeen({ days }, today)),
  };
}

/**
 * What today's route has gained and lost since the crew last said that it had seen it.
 * @param {Snapshot} snapshot
 * @param {string} today
 */
export function routeNewsOf(snapshot, today) {
  const present = routeAsSeen(snapshot, today)?.stops ?? [];
  const seen = snapshot.seenRoute?.date === today ? snapshot.seenRoute.stops : present;
  /** @type {(stops: typeof seen, others: typeof seen) => typeof seen} */
  const without = (stops, others) => stops.filter(({ id }) => !others.some((one) => one.id === id));
  return { gained: without(present, seen), lost: without(seen, present) };
}
