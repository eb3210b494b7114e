/**
 * What a failed request means for the work that it carried:
 * - `offline`: the server is out of reach. Wait, and spend no retry.
 * - `busy`: the server is there, but timed out or failed. Try again on the backoff schedule.
 * - `refused`: the answer is no. Show the reason; only Retry sends it again.
 * - `signedOut`: the session has ended. Hold the work for this user's next sign-in.
 * @typedef {'offline' | 'busy' | 'refused' | 'signedOut'} FailureKind
 * @import { Problem } from './problems.js'
 */

export class Failure extends Error {
  /**
   * @param {FailureKind} kind
   * @param {Problem} problem
   * @param {ErrorOptions} [options]
   */
  constructor(kind, problem, options) {
    super(problem.code, options);
    this.kind = kind;
    this.problem = problem;
  }
}

/**
 * Anything else that goes wrong is worth another try.
 * @param {unknown} error
 */
export const kindOf = (error) => (error instanceof Failure ? error.kind : 'busy');

/**
 * @param {unknown} error
 * @returns {Problem}
 */
export const problemOf = (error) =>
  error instanceof Failure
    ? error.problem
    : {
        code: 'unexpected',
        params: { detail: error instanceof Error ? error.message : `${error}` },
      };

/**
 * For a write to the phone's own storage that failed.
 * @param {unknown} cause
 * @returns {never}
 */
export function notSaved(cause) {
  throw new Failure('busy', { code: 'notSaved' }, { cause });
}
