/** One of soak.js's processes. It plays each batch that it is sent, and answers with the outcome. */
import { on } from 'node:events';
import { withCleanUp } from '../support/withCleanUp.js';
import { checkSchedules } from './checkSchedules.js';
import { prepareMorning } from './morning.js';

const batches = on(process, 'message', { close: ['disconnect'] });
let reportedMs = 0;

function cpuMsSinceLastReport() {
  const { user, system } = process.cpuUsage();
  const ms = (user + system) / 1_000 - reportedMs;
  reportedMs += ms;
  return ms;
}

await withCleanUp(async (t) => {
  const morning = await prepareMorning(t);
  for await (const [batch] of batches) {
    const { counts, violations } = await checkSchedules(morning, batch);
    process.send({ counts: { ...counts, cpuMs: cpuMsSinceLastReport() }, violations });
  }
});
