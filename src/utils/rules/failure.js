/**
 * What a failed request means for the work that it carried:
 * - `offline`: the server is out of reach. Wait, and spend no retry.
 * - `busy`: the server is there, but timed out or failed. Try again on the backoff schedule.
 * - `refused`: the server said no. Show the reason; only Retry sends it again.
 * - `signedOut`: the session has ended. Hold the work for this user's next sign-in.
 * @typedef {'offline' | 'busy' | 'refused' | 'signedOut'} FailureKind
 */

export class Failure extends Error {
  /** @param {FailureKind} kind @param {string} message */
  constructor(kind, message) {
    super(message);
    this.kind = kind;
  }
}

/** Anything else that goes wrong, a full disk for one, is worth another try. @param {unknown} error */
export const kindOf = (error) => (error instanceof Failure ? error.kind : 'busy');
