/** Runs the search on a thread of its own, so that no crew waits for it. */
import { createHash } from 'node:crypto';
import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';

/**
 * @import { Day, Stop } from './Route.js'
 * @typedef {Day & { stops: Stop[], weeks: number[][] }} Question Each week lists indexes of `stops`.
 * @typedef {{ order: number[], late: number[] }} Answer Indexes of the question's stops.
 */

const ANSWERS_KEPT = 20_000;

/** @param {Question} question */
const keyOf = (question) => createHash('sha256').update(JSON.stringify(question)).digest('base64');

/**
 * Remembers its answers, so that a change after its preview, and a preview that is left open, cost
 * no second search.
 */
export function routeSearcher() {
  /** @type {Map<string, Answer>} */
  const answers = new Map();
  const inTurn = pLimit(1);

  /**
   * @param {Question[]} questions
   * @param {AbortSignal} signal
   */
  async function search(questions, signal) {
    if (answers.size > ANSWERS_KEPT) answers.clear();
    const open = questions.filter((question) => !answers.has(keyOf(question)));
    if (open.length === 0) return;
    const keys = open.map(keyOf).reverse();
    const worker = new Worker(new URL('worker.js', import.meta.url), { workerData: open });
    try {
      for await (const [answer] of on(worker, 'message', { signal })) {
        answers.set(/** @type {string} */ (keys.pop()), answer);
        if (keys.length === 0) return;
      }
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      worker.terminate();
    }
  }

  return {
    /**
     * Answers as many of these as it can before the signal.
     * @type {typeof search}
     */
    search: (questions, signal) => inTurn(search, questions, signal),

    /**
     * Null until every one has been searched.
     * @param {Question[]} questions
     */
    answersTo(questions) {
      const found = questions.flatMap((question) => answers.get(keyOf(question)) ?? []);
      return found.length === questions.length ? found : null;
    },
  };
}
