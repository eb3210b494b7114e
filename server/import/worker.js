import { parentPort, workerData } from 'node:worker_threads';
import { runJob } from './job.js';

parentPort?.postMessage(await runJob(workerData));
