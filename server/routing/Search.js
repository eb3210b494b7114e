/**
 * An iterated local search: shake the order a little, mend it with small moves, and keep the best
 * seen. Its one move lifts a run of stops and puts it down elsewhere, or turned round, or both,
 * which covers what are known as 2-opt, Or-opt and the double bridge.
 *
 * It counts its own steps and draws from a fixed seed, so no clock or machine changes its answer.
 */

/** @import { Route } from './Route.js' */

const NEIGHBOURS = 8;
const LONGEST_RUN = 3;
const LONGEST_SHAKE = 30;
const ROUNDS_A_STOP = 25;
/** Windows block many moves, so even a short route needs this many rounds. */
const LEAST_ROUNDS_WITH_WINDOWS = 2000;
/** This ends the search of a very long route, after a second or two. */
const MAX_STEPS = 100e6;
/** Windows make each move slow to judge, so a short route gets only this many steps per pair of stops. */
const STEPS_A_PAIR = 8_000;
const LEAST_STEPS = 4e6;
const STEPS_A_MOVE = 6;
/** The search goes on from an order that is this many average legs longer than the best. */
const SLACK_LEGS = 1;

// A missed window outweighs any distance, and being worse than the given order outweighs both.
const MISSED = 1e9;
const WORSE = 1e13;

export class Search {
  /** @param {Route} route */
  constructor(route) {
    this.route = route;
    this.order = route.given.slice();
    this.indexOf = route.given.slice();
    this.neighbours = Array.from(route.given, (place) => nearestTo(place, route));
    this.before = route.weeks.map((week) => {
      /** @type {number[]} */
      const late = [];
      const meters = route.drive(route.given, week, late);
      return { week, meters, wasLate: route.given.map((place) => +late.includes(place)) };
    });
    /** The places whose legs have changed since moves were last tried around them. */
    this.waiting = Array.from(route.given);
    this.isWaiting = new Uint8Array(route.size).fill(1);
    this.trial = route.given.slice();
    this.seed = 1;
    this.steps = 0;
    this.maxSteps = Math.min(MAX_STEPS, Math.max(LEAST_STEPS, STEPS_A_PAIR * route.count ** 2));
    /** While mending, this is kept up to date only where there are windows. */
    this.cost = this.costOf(this.order);
  }

  /** The best order found, which is the given one unless another is better. */
  run() {
    const { route, order } = this;
    const least = route.hasWindows ? LEAST_ROUNDS_WITH_WINDOWS : 0;
    const rounds = Math.max(least, route.count * ROUNDS_A_STOP);
    const [best, kept] = [order.slice(), order.slice()];
    let [bestCost, keptCost] = [this.cost, Infinity];
    for (let round = 0; route.count > 1 && round < rounds && this.steps < this.maxSteps; round++) {
      if (round > 0) this.shake();
      this.mend();
      const cost = this.costOf(order);
      if (cost < bestCost) {
        best.set(order);
        bestCost = cost;
      }
      const slack = (SLACK_LEGS * (bestCost % MISSED)) / route.count;
      if (cost <= keptCost || cost <= bestCost + slack) {
        kept.set(order);
        keptCost = cost;
      } else {
        order.set(kept);
        for (let n = 0; n < route.size; n++) this.indexOf[order[n]] = n;
      }
    }
    return best;
  }

  /** @param {Int32Array} order */
  costOf(order) {
    let cost = 0;
    for (const { week, meters: metersBefore, wasLate } of this.before) {
      /** @type {number[]} */
      const late = [];
      const meters = this.route.drive(order, week, late);
      cost += week.times * meters + (meters > metersBefore ? WORSE : 0);
      for (const place of late) cost += wasLate[place] ? week.times * MISSED : WORSE;
      this.steps += order.length;
    }
    return cost;
  }

  /**
   * A whole number from 0 to just under `limit`, by Park and Miller's generator.
   * @param {number} limit
   */
  random(limit) {
    this.seed = (this.seed * 48271) % 2147483647;
    return this.seed % limit;
  }

  /** With windows, a better order is often several moves away, or runs the other way round. */
  shake() {
    const { count, hasWindows } = this.route;
    do {
      const first = 1 + this.random(count - 1);
      const last = first + this.random(Math.min(LONGEST_SHAKE, count - first));
      const after = last + 1 + this.random(Math.min(LONGEST_SHAKE, count - last));
      this.move(first, last, after, this.random(2) === 0);
      if (hasWindows && this.random(8) === 0) this.move(1, count, 0, true);
    } while (hasWindows && this.random(2) === 0);
    if (hasWindows) this.cost = this.costOf(this.order);
  }

  /** Makes moves until none helps. */
  mend() {
    do {
      while (this.waiting.length > 0) {
        const place = /** @type {number} */ (this.waiting.pop());
        this.isWaiting[place] = 0;
        if (this.shortenLeg(place, 1) || this.shortenLeg(place, -1)) this.wake(place);
      }
    } while (this.route.hasWindows && this.steps < this.maxSteps && this.bringLateStopForward());
  }

  /**
   * Tries to join a place to a nearer one than it has on one side.
   * @param {number} place
   * @param {number} side 1 for the leg after it, and -1 for the leg before.
   */
  shortenLeg(place, side) {
    const { route, indexOf } = this;
    const at = indexOf[place];
    if (at + side < 0 || at + side >= route.size) return false;
    let longestLeg = 0;
    for (const { drivesTo } of route.weeks) {
      if (!drivesTo[place]) continue;
      const next = this.order[this.seek(at + side, side, drivesTo)];
      longestLeg = Math.max(longestLeg, route.between(place, next));
    }
    for (const neighbour of this.neighbours[place]) {
      if (route.between(place, neighbour) >= longestLeg) break;
      const to = indexOf[neighbour];
      const from = Math.min(at, to) + (side > 0 ? 1 : 0);
      if (this.tryMove(from, from + Math.abs(at - to) - 1, from - 1, true)) return true;
      for (let more = 0; more < LONGEST_RUN; more++) {
        const first = side > 0 ? at - more : at;
        if (to >= first && to <= first + more) break;
        if (this.tryMove(first, first + more, to, side > 0)) return true;
        if (this.tryMove(first, first + more, to - 1, side < 0)) return true;
      }
    }
    return false;
  }

  /** Moves one late stop to its best earlier place, even though that adds distance. */
  bringLateStopForward() {
    if (this.cost < MISSED) return false;
    const { late } = this.route.measure(this.order);
    if (late.length === 0) return false;
    const at = this.indexOf[late[this.random(late.length)]];
    let [bestAfter, bestCost] = [-1, this.cost];
    for (let after = 0; after < at - 1; after++) {
      const cost = this.costAfter(at, at, after, false);
      if (cost < bestCost) [bestAfter, bestCost] = [after, cost];
    }
    if (bestAfter < 0) return false;
    this.move(at, at, bestAfter, false);
    this.cost = bestCost;
    return true;
  }

  /**
   * Makes a move if it saves distance at no cost in windows.
   * @type {(...move: Move) => boolean}
   */
  tryMove(first, last, after, turned) {
    const { count, hasWindows } = this.route;
    if (first < 1 || last > count || after < 0 || after > count) return false;
    if (after >= first && after <= last) return false;
    if (this.metersAdded(first, last, after, turned) >= 0) return false;
    if (hasWindows) {
      const cost = this.costAfter(first, last, after, turned);
      if (cost >= this.cost) return false;
      this.cost = cost;
    }
    this.move(first, last, after, turned);
    return true;
  }

  /**
   * A move changes at most three legs in each week, so only those are measured.
   * @type {(...move: Move) => number}
   */
  metersAdded(first, last, after, turned) {
    const { route, order } = this;
    let added = 0;
    for (const { drivesTo, times } of route.weeks) {
      this.steps += STEPS_A_MOVE;
      const headAt = this.seek(first, 1, drivesTo);
      if (headAt > last) continue;
      const head = order[headAt];
      const tail = order[this.seek(last, -1, drivesTo)];
      const oldLeft = order[this.seek(first - 1, -1, drivesTo)];
      const oldRight = order[this.seek(last + 1, 1, drivesTo)];
      let left = order[this.seek(after, -1, drivesTo)];
      let right = order[this.seek(after + 1, 1, drivesTo)];
      if (left === tail) left = oldLeft;
      if (right === head) right = oldRight;
      const saved =
        route.between(oldLeft, head) + route.between(tail, oldRight) + route.between(left, right);
      const spent =
        route.between(oldLeft, oldRight) +
        route.between(left, turned ? tail : head) +
        route.between(turned ? head : tail, right);
      added += times * (spent - saved);
    }
    return added;
  }

  /**
   * The first index from `at`, going one way, whose place a week drives to. The ends always are.
   * @param {number} at
   * @param {number} step
   * @param {Uint8Array} drivesTo
   */
  seek(at, step, drivesTo) {
    while (!drivesTo[this.order[at]]) at += step;
    return at;
  }

  /** @type {(...move: Move) => number} */
  costAfter(first, last, after, turned) {
    this.trial.set(this.order);
    rearrange(this.trial, first, last, after, turned);
    return this.costOf(this.trial);
  }

  /** @type {(...move: Move) => void} */
  move(first, last, after, turned) {
    const { order, indexOf } = this;
    for (const at of [first - 1, first, last, last + 1, after, after + 1]) this.wake(order[at]);
    rearrange(order, first, last, after, turned);
    const end = Math.max(last, after);
    for (let n = Math.min(first, after + 1); n <= end; n++) indexOf[order[n]] = n;
  }

  /** @param {number} place */
  wake(place) {
    if (this.isWaiting[place]) return;
    this.isWaiting[place] = 1;
    this.waiting.push(place);
  }
}

/**
 * The run at indexes `first` to `last` goes to just behind the place now at index `after`.
 * @typedef {[first: number, last: number, after: number, turned: boolean]} Move
 */

/** @type {(order: Int32Array, ...move: Move) => void} */
function rearrange(order, first, last, after, turned) {
  // Two runs side by side change places when each is reversed, and then both together.
  if (!turned) reverse(order, first, last);
  if (after > last) {
    reverse(order, last + 1, after);
    reverse(order, first, after);
  } else {
    reverse(order, after + 1, first - 1);
    reverse(order, after + 1, last);
  }
}

/** @type {(order: Int32Array, first: number, last: number) => void} */
function reverse(order, first, last) {
  for (; first < last; first++, last--) {
    const place = order[first];
    order[first] = order[last];
    order[last] = place;
  }
}

/**
 * The nearest places among those driven to in the same week, nearest first.
 * @param {number} place
 * @param {Route} route
 */
function nearestTo(place, route) {
  const weeks = route.weeks.filter(({ drivesTo }) => drivesTo[place]);
  return Array.from(route.given)
    .filter((other) => other !== place && weeks.some(({ drivesTo }) => drivesTo[other]))
    .sort((a, b) => route.between(place, a) - route.between(place, b))
    .slice(0, NEIGHBOURS);
}
