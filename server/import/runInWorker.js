/** Keeps a sheet, however large, from holding up the crews' requests or using up the memory. */
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

/** @import { Job, Report } from './job.js' */

const MEMORY = { maxOldGenerationSizeMb: 160, maxYoungGenerationSizeMb: 8 };

const oneAtATime = pLimit(1);

/** @type {Report} */
const TOO_LARGE = {
  layout: null,
  ignoredColumns: [],
  notices: [],
  problem: {
    code: 'invalid',
    message: 'The sheet is too large to read at once. Split it, or delete its unused columns.',
    needsColumns: false,
  },
};

/**
 * Each job gets a new thread, whose end gives all of its memory back.
 * @param {Job} job
 * @returns {Promise<Report>}
 */
export const runInWorker = (job) =>
  oneAtATime(async () => {
    const worker = new Worker(new URL('worker.js', import.meta.url), {
      workerData: job,
      resourceLimits: MEMORY,
    });
    try {
      const [[report]] = await Promise.all([once(worker, 'message'), once(worker, 'exit')]);
      return report;
    } catch (error) {
      const { code } = /** @type {NodeJS.ErrnoException} */ (error);
      if (code === 'ERR_WORKER_OUT_OF_MEMORY') return TOO_LARGE;
      throw error;
    }
  });
