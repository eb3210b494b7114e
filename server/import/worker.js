import { parentPort, workerData } from 'node:worker_threads';
import { runJob } from './job.js';
import { replyTo } from './reply.js';

const { job, asReply } = workerData;
const report = await runJob(job);
if (asReply) {
  const reply = replyTo(job, report);
  parentPort?.postMessage(reply, [reply.json.buffer]);
} else {
  parentPort?.postMessage(report);
}
