import { workerData } from 'node:worker_threads';
import { runJob } from './job.js';

workerData.port.postMessage(await runJob(workerData.job));
