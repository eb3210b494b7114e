import { hasPosition, metersBetween, withEnds } from './distance.js';

/**
 * @import { Ends, Place } from './distance.js'
 * @typedef {object} Timing
 * @property {number | null} [estMinutes]
 * @property {string | null} [windowStart] HH:mm. A crew that comes sooner waits.
 * @property {string | null} [windowEnd] HH:mm. The window is kept if work begins by then.
 * @typedef {Place & Timing} Stop
 * @typedef {Ends & { leaveAt?: string }} Day `leaveAt` is when the crew leaves its start, as HH:mm.
 *   Without it, that is 08:00, or sooner for an early window.
 * @typedef {{ times: number, visits: Uint8Array, drivesTo: Uint8Array }} Week
 */

/** Miles an hour as the crow flies, which is about 25 on a town's roads. */
export const DRIVING_MPH = 20;
const METERS_A_MINUTE = (DRIVING_MPH * 1609.344) / 60;
const USUAL_START = 8 * 60;
const EARLY_WINDOW_MINUTES = 120;

/** @param {string} time */
const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));

/**
 * A route as numbers, for measuring many orders of it quickly. An order is a list of places: 0 is
 * the start, 1 to `count` are the stops as they were given, and `count + 1` is the end.
 */
export class Route {
  /**
   * @param {Stop[]} stops
   * @param {Day} day
   * @param {Stop[][]} weeks The stops that each week visits.
   */
  constructor(stops, day, weeks) {
    const places = withEnds(stops, day);
    /** @type {Timing[]} */
    const timings = [{}, ...stops, {}];
    this.count = stops.length;
    this.size = places.length;
    this.given = Int32Array.from(places.keys());
    this.meters = new Int32Array(this.size ** 2);
    for (let a = 0; a < this.size; a++) {
      for (let b = 0; b < a; b++) {
        const meters = metersBetween(places[a], places[b]);
        this.meters[a * this.size + b] = this.meters[b * this.size + a] = meters;
      }
    }

    this.minutes = Float64Array.from(timings, ({ estMinutes }) => estMinutes ?? 0);
    this.opens = Float64Array.from(timings, ({ windowStart: at }) => (at ? minutesOf(at) : 0));
    this.closes = Float64Array.from(timings, ({ windowEnd: at }) =>
      at ? minutesOf(at) : Infinity,
    );
    this.hasWindows = stops.some(({ windowEnd }) => windowEnd);
    this.leaveAt = day.leaveAt ? minutesOf(day.leaveAt) : this.usualStart();

    /** @type {Map<string, Week>} */
    const distinct = new Map();
    for (const week of weeks) {
      const visited = new Set(week);
      const visits = Uint8Array.of(1, ...stops.map((stop) => +visited.has(stop)), 1);
      const drivesTo = Uint8Array.of(
        1,
        ...stops.map((s) => +(visited.has(s) && hasPosition(s))),
        1,
      );
      const key = visits.join('');
      distinct.set(key, { times: (distinct.get(key)?.times ?? 0) + 1, visits, drivesTo });
    }
    this.weeks = [...distinct.values()];
  }

  /** A crew leaves early for a window that closes early, but not for one that is open all day. */
  usualStart() {
    const inTimeForEach = this.opens.map((opens, place) => {
      const closes = this.closes[place];
      const arrival = opens > 0 ? Math.max(opens, closes - EARLY_WINDOW_MINUTES) : closes;
      const drive = Math.min(this.between(0, place) / METERS_A_MINUTE, EARLY_WINDOW_MINUTES);
      return Math.floor(arrival - drive);
    });
    return Math.min(USUAL_START, ...inTimeForEach);
  }

  /**
   * @param {number} a
   * @param {number} b
   */
  between(a, b) {
    return this.meters[a * this.size + b];
  }

  /**
   * Drives an order in one week, and returns the metres.
   * @param {Int32Array} order
   * @param {Week} week
   * @param {number[]} late Is given the places that are reached after their windows.
   */
  drive(order, { visits, drivesTo }, late) {
    let [meters, clock, here] = [0, this.leaveAt, 0];
    for (let n = 1; n < this.size; n++) {
      const place = order[n];
      if (!visits[place]) continue;
      if (drivesTo[place]) {
        const leg = this.between(here, place);
        meters += leg;
        clock += leg / METERS_A_MINUTE;
        here = place;
      }
      if (clock < this.opens[place]) clock = this.opens[place];
      if (clock > this.closes[place]) late.push(place);
      clock += this.minutes[place];
    }
    return meters;
  }

  /**
   * The metres of all weeks together, and the places that are late in any.
   * @param {Int32Array} order
   */
  measure(order) {
    /** @type {number[]} */
    const late = [];
    let meters = 0;
    for (const week of this.weeks) meters += week.times * this.drive(order, week, late);
    return { meters, late };
  }
}
