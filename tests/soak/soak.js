/** npm run soak -- COUNT [SEED] plays COUNT schedules, in batches that share out the cores. */
import { execFile } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { promisify } from 'node:util';
import pLimit from 'p-limit';

const BATCH = 250;
const BATCH_PROGRAM = `
  import { checkSchedules } from ${JSON.stringify(new URL('checkSchedules.js', import.meta.url))};
  console.log(await checkSchedules(JSON.parse(process.argv[1])));`;

const [count = 1_000, firstSeed = Date.now() % 1e9] = process.argv.slice(2).map(Number);
if (!Number.isInteger(count) || count < 1 || !Number.isInteger(firstSeed)) {
  console.error('Usage: npm run soak -- COUNT [SEED]');
  process.exit(2);
}

const batches = Array.from({ length: Math.ceil(count / BATCH) }, (_, n) => ({
  seed: firstSeed + n,
  count: Math.min(BATCH, count - n * BATCH),
}));
let played = 0;
let confirmedTaps = 0;

async function play(batch) {
  if (process.exitCode) return;
  try {
    const args = ['--input-type=module', '--eval', BATCH_PROGRAM, JSON.stringify(batch)];
    const { stdout } = await promisify(execFile)(process.execPath, args);
    confirmedTaps += Number(stdout);
    played += batch.count;
    console.log(`${played} of ${count} schedules`);
  } catch (error) {
    console.error(
      `${error.stderr}\nViolation. To see it again: npm run soak -- ${batch.count} ${batch.seed}`,
    );
    process.exitCode = 1;
  }
}

const onAFreeCore = pLimit(availableParallelism());
await Promise.all(batches.map((batch) => onAFreeCore(play, batch)));

if (!process.exitCode) {
  console.log(
    `No violation in ${count} schedules with ${confirmedTaps} confirmed taps, from seed ${firstSeed}.`,
  );
}
