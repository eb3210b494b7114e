import { parentPort, workerData } from 'node:worker_threads';
import { shortestOrder } from './order.js';

/** @type {import('./inWorker.js').Question[]} */
const questions = workerData;

for (const { stops, weeks, ...day } of questions) {
  const numbered = stops.map((stop, index) => ({ ...stop, index }));
  const { order, late } = shortestOrder(numbered, {
    ...day,
    weeks: weeks.map((week) => week.map((index) => numbered[index])),
  });
  parentPort?.postMessage({
    order: order.map(({ index }) => index),
    late: late.map(({ index }) => index),
  });
}
