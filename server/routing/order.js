/** Putting stops in order. Nothing here reads the database, so it can run on any thread. */
import { hasPosition, metersBetween, withEnds } from './distance.js';
import { Route } from './Route.js';
import { Search } from './Search.js';

/**
 * @import { Ends, Place } from './distance.js'
 * @import { Day, Stop } from './Route.js'
 */

/**
 * The order that misses the fewest windows, and the shortest such, as far as the search finds. In
 * no week is it longer than the given order, or late for a stop which that reached in time.
 *
 * For a standing order, `weeks` lists the stops that each week visits, and the metres are those of
 * all weeks together. Stops with no position go last, unless a window needs them sooner.
 * @template {Stop} S
 * @param {S[]} stops
 * @param {Day & { weeks?: S[][] }} [options]
 * @returns {{ order: S[], meters: number, metersBefore: number, late: S[], unplaced: S[] }}
 */
export function shortestOrder(stops, { weeks = [stops], ...day } = {}) {
  const route = new Route(stops, day, weeks);
  const search = new Search(route);
  let best = search.run();

  const isChanged = best.some((place, n) => place !== n);
  for (const [n, stop] of stops.entries()) {
    if (!isChanged || hasPosition(stop)) continue;
    const others = best.filter((place) => place !== n + 1).slice(0, -1);
    const moved = Int32Array.of(...others, n + 1, route.count + 1);
    if (search.costOf(moved) <= search.costOf(best)) best = moved;
  }

  const places = Array.from(best.slice(1, -1));
  const { meters, late } = route.measure(best);
  return {
    order: places.map((place) => stops[place - 1]),
    meters,
    metersBefore: route.measure(route.given).meters,
    late: places.filter((place) => late.includes(place)).map((place) => stops[place - 1]),
    unplaced: stops.filter((stop) => !hasPosition(stop)),
  };
}

/**
 * Where one more stop fits best: the index to insert it at, and the distance that it adds. Fewer
 * missed windows come before a shorter drive, and of equal places the last is taken.
 * @param {Stop[]} stops
 * @param {Stop} stop
 * @param {Day} [day]
 * @returns {{ index: number, addedMeters: number, addedLate: number }}
 */
export function bestSlot(stops, stop, day = {}) {
  const all = [...stops, stop];
  const route = new Route(all, day, [all, stops]);
  const [withIt, without] = route.weeks;
  /** @type {number[]} */
  const lateBefore = [];
  const metersBefore = route.drive(route.given, without, lateBefore);

  const order = route.given.slice();
  const slots = [];
  for (let index = stops.length; index >= 0; index--) {
    /** @type {number[]} */
    const late = [];
    // Rounding each leg can make a stop that lies on the way seem to save a metre.
    const addedMeters = Math.max(0, route.drive(order, withIt, late) - metersBefore);
    slots.push({ index, addedMeters, addedLate: late.length - lateBefore.length });
    [order[index], order[index + 1]] = [order[index + 1], order[index]];
  }
  return slots.sort((a, b) => a.addedLate - b.addedLate || a.addedMeters - b.addedMeters)[0];
}

/**
 * The length of a route as it stands, passing over stops with no position.
 * @param {Place[]} stops
 * @param {Ends} [ends]
 */
export const metersOf = (stops, ends = {}) =>
  withEnds(stops.filter(hasPosition), ends).reduce(
    (meters, place, n, places) => meters + metersBetween(places[n - 1], place),
    0,
  );
