/** Plays random schedules, in batches that share out the cores, and reports every violation. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import path from 'node:path';
import { InvalidArgumentError, program } from 'commander';
import { addCounts } from './counts.js';

/** Each batch has a seed of its own, counted up from the first. */
const BATCH = 250;
/** Code that has run for a while is faster, but closed databases keep some of their memory. */
const BATCHES_PER_PLAYER = 8;
/** No power cut is played, so the data may as well be in memory, where a flush costs nothing. */
const MEMORY_DISK = '/dev/shm';

function wholeNumber(text) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Give a whole number above 0.');
  return Number(text);
}

program
  .name('npm run soak --')
  .argument('[count]', 'how many schedules to play', wholeNumber, 1_000)
  .argument('[seed]', 'the first seed', wholeNumber, Date.now() % 1e9)
  .option('--minutes <number>', 'begin no schedule after this long', wholeNumber)
  .option('--cores <number>', 'how many to use', wholeNumber, availableParallelism())
  .parse();
const [count, firstSeed] = program.processedArgs;
const { minutes, cores } = program.opts();
const until = minutes && Date.now() + minutes * 60_000;

const batches = Array.from({ length: Math.ceil(count / BATCH) }, (_, n) => ({
  seed: firstSeed + n,
  count: Math.min(BATCH, count - n * BATCH),
  until,
}));
const hasWork = () => batches.length > 0 && !(Date.now() >= until);
const totals = { schedules: 0, violations: 0 };
let lastSeed = firstSeed;

const scratch = mkdtempSync(path.join(existsSync(MEMORY_DISK) ? MEMORY_DISK : tmpdir(), 'soak-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true, maxRetries: 3 }));
process.on('SIGINT', () => process.exit(130));

function report({ counts, violations }) {
  for (const violation of violations) console.log(`${violation}\n`);
  addCounts(totals, { ...counts, violations: violations.length });
  const spent = (process.uptime() / 60).toFixed(1);
  console.log(`${totals.schedules} of ${count} in ${spent} min, ${totals.violations} violations`);
}

async function runPlayer() {
  const player = fork(new URL('player.js', import.meta.url), {
    env: { ...process.env, TMPDIR: scratch },
    // Every core has a player, so helper threads would only take turns with them.
    execArgv: ['--max-semi-space-size=64', '--single-threaded-gc', '--no-flush-bytecode'],
  });
  const ended = once(player, 'exit');
  for (let n = 0; n < BATCHES_PER_PLAYER && player.connected && hasWork(); n++) {
    const batch = batches.shift();
    lastSeed = batch.seed;
    player.send(batch);
    const crash = ended.then(([code, signal]) => [
      { violations: [`Violation in seed ${batch.seed}: the player ended with ${signal ?? code}.`] },
    ]);
    report((await Promise.race([once(player, 'message'), crash]))[0]);
  }
  if (player.connected) player.disconnect();
  await ended;
}

async function keepOneCoreBusy() {
  while (hasWork()) await runPlayer();
}
await Promise.all(Array.from({ length: cores }, keepOneCoreBusy));

const { schedules, violations, taps, photos, refilled, untimed, excused, cpuMs } = totals;
console.log(
  `${violations} violations in ${schedules} schedules, from the seeds ${firstSeed} to ${lastSeed}. ` +
    `Of ${taps} confirmed taps, ${photos} were photos, ${refilled} were sent again after a restore, ` +
    `${untimed} had a time that no phone could know, and ${excused} were excused. ` +
    `A schedule took ${Math.round(cpuMs / schedules)} ms of CPU.`,
);
process.exitCode = violations > 0 ? 1 : 0;
