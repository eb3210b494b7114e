/** Limits on guessing. A whole company signs in from the yard's one address. */
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { loginKey } from '../forms/logins.js';
import { existingUser } from '../accounts/accounts.js';
import { accountOpenedBy, storedPassword } from '../accounts/passwords.js';
import { hashOf } from '../accounts/tokens.js';
import { Refusal, refuse } from '../Refusal.js';

const WINDOW_S = 15 * 60;
const WRONG_PASSWORDS_PER_ACCOUNT = 10;
const WRONG_PASSWORDS_PER_ADDRESS = 300;
const WRONG_LINKS_PER_ADDRESS = 20;

/** @param {number} points */
const limiter = (points) => new RateLimiterMemory({ points, duration: WINDOW_S });

/** @param {{ msBeforeNext: number }} limit */
const tooMany = ({ msBeforeNext }) =>
  refuse('tooManyAttempts', { count: Math.ceil(msBeforeNext / 60_000) });

/**
 * Only an account's own wrong passwords ever lock it.
 * @param {import('../db/business.js').Business} business
 */
export function createPasswordCheck(business) {
  const byAccount = limiter(WRONG_PASSWORDS_PER_ACCOUNT);
  const byAddress = limiter(WRONG_PASSWORDS_PER_ADDRESS);

  /**
   * The user, or undefined for a wrong password.
   * @param {string} ip
   * @param {string} email
   * @param {string[]} passwords Any one of them may be the right one.
   */
  return async function userWithPassword(ip, email, passwords) {
    // The address is in the key so that a stranger cannot lock a crew member out, and the stored
    // hash so that a new password, whichever process sets it, lifts the lock.
    const account = `${ip} ${loginKey(email)} ${storedPassword(business, email)?.hash}`;
    // A try is charged first and refunded if right, so that a burst cannot slip through.
    await byAccount.consume(account).catch((limit) => Promise.reject(tooMany(limit)));
    let id;
    for (const password of passwords) id ??= await accountOpenedBy(business, { email, password });
    if (id) {
      const user = existingUser(business, id);
      await byAccount.delete(account);
      return user;
    }
    // An address that works through many names gets one try for each from then on.
    await byAddress.consume(ip).catch(async () => {
      throw tooMany(await byAccount.block(account, WINDOW_S));
    });
    return undefined;
  };
}

export function createLinkCheck() {
  const byAddress = limiter(WRONG_LINKS_PER_ADDRESS);
  const byLink = limiter(1);

  /**
   * Runs `check`, which refuses a link that is not good, unless the address has guessed too often.
   * @template Result
   * @param {string} ip
   * @param {string} token
   * @param {() => Result} check
   */
  return async function withinLimit(ip, token, check) {
    const limit = await byAddress.get(ip);
    if (limit?.remainingPoints === 0) throw tooMany(limit);
    try {
      return check();
    } catch (error) {
      if (error instanceof Refusal && error.code === 'linkInvalid') {
        // Opening one cut-off link again and again is a single guess.
        const { isFirstInDuration } = await byLink.penalty(`${ip} ${hashOf(token)}`);
        if (isFirstInDuration) await byAddress.penalty(ip);
      }
      throw error;
    }
  };
}
