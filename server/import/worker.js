import { parentPort, workerData } from 'node:worker_threads';
import { runJob } from './job.js';
import { replyTo } from './reply.js';

const { job, asReply } = workerData;
try {
  const report = runJob(job);
  parentPort?.postMessage(asReply ? replyTo(job, report) : report);
} catch (error) {
  // libsql's errors would cross threads as plain objects, which Fastify sends with status 200.
  const { message, code, stack } = /** @type {NodeJS.ErrnoException} */ (error);
  throw Object.assign(new Error(message), { code, stack });
}
