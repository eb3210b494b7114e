/** Keeps a sheet, however large or odd, from holding up the crews' requests or the next sheet. */
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Refusal } from '../Refusal.js';

/** @import { Report, SheetJob } from './job.js' */

const MEMORY = { maxOldGenerationSizeMb: 448 };
/** Under nginx's 60 s, and several times what the largest sheet within the limits takes. */
const TIME_LIMIT_MS = 50_000;
const REMEDY = 'Split it, or copy its table into a new file.';

/** Two, so that a sheet that runs into the time limit keeps no other waiting. */
const inTurn = pLimit(2);

/**
 * Each job gets a new thread, whose end gives its memory back. A load is one transaction, so a
 * thread that is stopped midway has changed nothing.
 * @param {{ job: SheetJob, asReply: boolean }} workerData
 * @param {number} timeLimitMs
 */
async function run(workerData, timeLimitMs) {
  const script = new URL('worker.js', import.meta.url);
  const worker = new Worker(script, { workerData, resourceLimits: MEMORY });
  try {
    const [result] = await once(worker, 'message', { signal: AbortSignal.timeout(timeLimitMs) });
    return result;
  } catch (error) {
    const { code } = /** @type {NodeJS.ErrnoException} */ (error);
    if (code === 'ERR_WORKER_OUT_OF_MEMORY') {
      throw new Refusal('invalid', `The sheet is too large to read at once. ${REMEDY}`);
    }
    if (code !== 'ABORT_ERR') throw error;
    const limit = `${timeLimitMs / 1000} seconds`;
    throw new Refusal('invalid', `The sheet took more than ${limit}, so it was stopped. ${REMEDY}`);
  } finally {
    worker.terminate();
  }
}

/**
 * @param {SheetJob} job
 * @returns {Promise<Report>}
 */
export const reportFromWorker = (job, timeLimitMs = TIME_LIMIT_MS) =>
  inTurn(run, { job, asReply: false }, timeLimitMs);

/**
 * The reply comes as text, since taking over a large plan would hold up the server's thread.
 * @param {SheetJob} job
 * @returns {Promise<ReturnType<typeof import('./reply.js').replyTo>>}
 */
export const replyFromWorker = (job) => inTurn(run, { job, asReply: true }, TIME_LIMIT_MS);
