/** Keeps a sheet, however large, from holding up the crews' requests or using up the memory. */
import { once } from 'node:events';
import { MessageChannel, receiveMessageOnPort, Worker } from 'node:worker_threads';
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
    const { port1: reports, port2: port } = new MessageChannel();
    const worker = new Worker(new URL('worker.js', import.meta.url), {
      workerData: { job, port },
      transferList: [port],
      resourceLimits: MEMORY,
    });
    try {
      // Unpacked only now, so that two copies of a large plan are never in memory together.
      await once(worker, 'exit');
      return receiveMessageOnPort(reports)?.message;
    } catch (error) {
      const { code } = /** @type {NodeJS.ErrnoException} */ (error);
      if (code === 'ERR_WORKER_OUT_OF_MEMORY') return TOO_LARGE;
      throw error;
    } finally {
      reports.close();
    }
  });
