/** How far a crew has come on today's route. */
import { settingsOf } from '../db/settings.js';
import { lastTouched, presentYard } from '../forms/presentYard.js';
import { minutesAt } from '../schedule/week.js';
import { withWork } from './stops.js';

/**
 * The stop that a crew is at or driving to, and when it should leave it. The time comes from the
 * crew's own taps and not from the clock, so the same work always gives the same answer.
 * @type {import('../schedule/routesToShorten.js').StopInHand}
 */
export function stopInHand(business, route) {
  const stops = withWork(business, route);
  const latest = Math.max(0, ...stops.map(lastTouched));
  const yard = latest > 0 && presentYard(stops);
  if (!yard) return null;
  const leaves = new Date((yard.since ?? latest) + minutesAt(yard.stop) * 60_000);
  const { timeZone } = settingsOf(business);
  return {
    id: yard.stop.id,
    leaveAt: leaves.toLocaleTimeString('en-GB', { timeZone, timeStyle: 'short' }),
  };
}
