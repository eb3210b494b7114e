/** Keeps a sheet, however large, from holding up the crews' requests or using up the memory. */
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { Refusal } from '../Refusal.js';
import { collectGarbage } from './collectGarbage.js';

/** @import { Job, Report } from './job.js' */

// Room for the worst case within the limits: 50,000 different customers, whose stops all change.
const MEMORY = { maxOldGenerationSizeMb: 160, maxYoungGenerationSizeMb: 8 };

const oneAtATime = pLimit(1);

/**
 * Each job gets a new thread, whose end gives its memory back.
 * @param {{ job: Job, asReply: boolean }} workerData
 * @param {ArrayBuffer[]} [transferList]
 */
const run = (workerData, transferList) =>
  oneAtATime(async () => {
    // The pieces of the upload, and the last reply.
    collectGarbage();
    const script = new URL('worker.js', import.meta.url);
    const worker = new Worker(script, { workerData, transferList, resourceLimits: MEMORY });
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
 * For the same reason the file is handed over, which leaves `job.bytes` empty.
 * @param {Job} job
 * @returns {Promise<ReturnType<typeof import('./reply.js').replyTo>>}
 */
export function replyFromWorker(job) {
  const { buffer, byteLength } = job.bytes;
  // A small file shares its memory with other buffers.
  const own = buffer.byteLength === byteLength ? [/** @type {ArrayBuffer} */ (buffer)] : [];
  return run({ job, asReply: true }, own);
}
