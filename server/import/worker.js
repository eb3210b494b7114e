import { parentPort, workerData } from 'node:worker_threads';
import { collectGarbage } from './collectGarbage.js';
import { runJob } from './job.js';
import { replyTo } from './reply.js';

const { job, asReply } = workerData;
const report = await runJob(job).catch(({ message, code, stack }) => {
  // libsql's errors would cross threads as plain objects, which Fastify sends with status 200.
  throw Object.assign(new Error(message), { code, stack });
});
collectGarbage();
if (asReply) {
  const reply = replyTo(job, report);
  parentPort?.postMessage(reply, [reply.json.buffer]);
} else {
  parentPort?.postMessage(report);
}
