import fc from 'fast-check';
import { withCleanUp } from '../support/withCleanUp.js';
import { addCounts } from './counts.js';
import { play } from './play.js';
import { schedules } from './schedules.js';

const STUCK_MS = 120_000;

/** Leaves out runs of steps, ever shorter ones, for as long as the schedule still fails. */
async function shrink(attempt, failure) {
  let smallest = failure;
  for (const width of [16, 8, 4, 2, 1]) {
    for (let start = smallest.schedule.steps.length - width; start >= 0; start -= width) {
      const { schedule } = smallest;
      const tried = await attempt({ ...schedule, steps: schedule.steps.toSpliced(start, width) });
      if (tried.error) smallest = tried;
    }
  }
  return smallest;
}

/**
 * Plays a seed's schedules, or those that begin before the time `until`. Gives counts of what was
 * played, and each broken promise with the smallest schedule that was found to break it.
 */
export async function checkSchedules(morning, { seed, count, until = Infinity }) {
  async function attempt(schedule) {
    // It ends the process, since the server would be of no use to the next schedule.
    const watchdog = setTimeout(() => {
      throw new Error(`A schedule of seed ${seed} never ended: ${JSON.stringify(schedule)}`);
    }, STUCK_MS);
    const outcome = await withCleanUp((t) => play(t, schedule, morning)).then(
      (counts) => ({ counts }),
      (error) => ({ schedule, error }),
    );
    clearTimeout(watchdog);
    return outcome;
  }

  const [counts, violations] = [{}, []];
  for (const [n, schedule] of fc.sample(schedules, { seed, numRuns: count }).entries()) {
    if (Date.now() >= until) break;
    const outcome = await attempt(schedule);
    addCounts(counts, { schedules: 1, ...outcome.counts });
    if (!outcome.error) continue;
    const { error, schedule: smallest } = await shrink(attempt, outcome);
    violations.push(
      `Violation in schedule ${n + 1} of seed ${seed}: ${error.stack}\n${JSON.stringify(smallest)}`,
    );
  }
  return { counts, violations };
}
