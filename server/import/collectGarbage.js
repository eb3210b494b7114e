import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

// A worker cannot be started with this flag. Set later, it reaches only new contexts.
setFlagsFromString('--expose-gc');

/**
 * Frees this thread's garbage now. Left to itself, V8 keeps what one step of a large sheet has
 * finished with until the next step has taken as much again.
 * @type {() => void}
 */
export const collectGarbage = runInNewContext('gc');
