/** Keeps a sheet, however large, from holding up the crews' requests or using up the memory. */
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Refusal } from '../Refusal.js';

/** @import { Job, Report } from './job.js' */

// Room for the worst case within the limits: 50,000 different customers, whose stops all change.
const MEMORY = { maxOldGenerationSizeMb: 160, maxYoungGenerationSizeMb: 8 };

const oneAtATime = pLimit(1);

/**
 * Each job gets a new thread, whose end gives its memory back.
 * @param {{ job: Job, asReply: boolean }} workerData
 */
const run = (workerData) =>
  oneAtATime(async () => {
    const script = new URL('worker.js', import.meta.url);
    const worker = new Worker(script, { workerData, resourceLimits: MEMORY });
    try {
      const [[result]] = await Promise.all([once(worker, 'message'), once(worker, 'exit')]);
      return result;
    } catch (error) {
      if (/** @type {NodeJS.ErrnoException} */ (error).code !== 'ERR_WORKER_OUT_OF_MEMORY')
        throw error;
      throw new Refusal(
        'invalid',
        'The sheet is too large to read at once. Split it, or delete its unused columns.',
      );
    }
  });

/**
 * @param {Job} job
 * @returns {Promise<Report>}
 */
export const reportFromWorker = (job) => run({ job, asReply: false });

/**
 * The reply comes as bytes, since a large plan would cost the server's thread time and memory.
 * @param {Job} job
 * @returns {Promise<ReturnType<typeof import('./reply.js').replyTo>>}
 */
export const replyFromWorker = (job) => run({ job, asReply: true });
