/** How far a crew is through its day, from nothing but the taps and photos that it has sent. */
import { counted } from '../../server/forms/english.js';
import { presentYard } from '../../server/forms/presentYard.js';
import { summarize } from '../../src/utils/rules/stops.js';
import { dotted } from '../../src/utils/words/stops.js';
import { duration } from '../dates.js';

/** @import { Stop } from '../../src/utils/rules/snapshot.js' */

const MINUTE_MS = 60_000;
const COMPLETIONS_FOR_A_PACE = 3;
// Outside these limits, the crew ticked yards off together or took a long break.
const FASTEST_PACE = 0.5;
const SLOWEST_PACE = 2;

/**
 * "27 stops · 13 h 15". A total that leaves out stops without an estimate says so.
 * @param {Stop[]} stops
 */
export function workloadOf(stops) {
  const { total, minutes, unestimated } = summarize(stops);
  const length = `${unestimated > 0 ? 'at least ' : ''}${duration(minutes)}`;
  return dotted(counted(total, 'stop'), unestimated < total && length);
}

/**
 * When the open stops will be done, at the pace that the crew has kept so far, which includes its
 * driving. A stop without an estimate counts as an average one.
 * @param {Stop[]} stops
 * @param {number} now
 * @returns {number | null} Null when no stop has an estimate.
 */
export function expectedFinish(stops, now) {
  const { total, minutes, unestimated } = summarize(stops);
  if (unestimated === total) return null;
  const average = minutes / (total - unestimated);
  /** @param {Stop[]} some */
  const estimateOf = (some) =>
    some.reduce((sum, { estMinutes }) => sum + (estMinutes ?? average), 0) * MINUTE_MS;

  const done = stops
    .flatMap((stop) => (stop.completedAt ? { stop, at: Date.parse(stop.completedAt) } : []))
    .sort((a, b) => a.at - b.at);
  let pace = 1;
  if (done.length >= COMPLETIONS_FOR_A_PACE) {
    const taken = done[done.length - 1].at - done[0].at;
    const measured = taken / estimateOf(done.slice(1).map(({ stop }) => stop));
    pace = Math.min(Math.max(measured, FASTEST_PACE), SLOWEST_PACE);
  }

  const yard = presentYard(stops);
  const spent = yard?.since ? Math.min(now - yard.since, estimateOf([yard.stop]) * pace) : 0;
  return now + estimateOf(stops.filter(({ status }) => status === 'scheduled')) * pace - spent;
}
