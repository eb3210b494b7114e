import { setTimeout as sleep } from 'node:timers/promises';

// Generous: it only ends a test that would otherwise hang. Speed is for the benchmarks.
const GIVE_UP_MS = 30_000;

export async function until(condition) {
  const deadline = performance.now() + GIVE_UP_MS;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`Never became true: ${condition}`);
    await sleep(10);
  }
}
