/** The app's side of signing in with the business account. */
import { createStore } from 'zustand/vanilla';
import {
  attemptSchema,
  BUSINESS_SIGN_IN,
  availableSchema,
  replyIn,
  startedSchema,
} from '../rules/businessSignIn.js';
import { Failure, problemOf } from '../rules/failure.js';
import { parseJson } from '../rules/json.js';
import { challengeOf, newAttempt } from '../rules/pkce.js';

// Stored, because the browser's page unloads and a phone may end the app in the meantime.
const ATTEMPT_KEY = 'businessSignIn';

/**
 * @param {Pick<import('./services.js').Services, 'session' | 'device'>} services
 * @param {typeof import('../device/signInLinks.js').signInLinks} links
 */
export function createBusinessSignIn({ session, device }, links) {
  const { storage } = device;
  const store = createStore(() => ({
    available: false,
    busy: false,
    problem: /** @type {ReturnType<typeof problemOf> | null} */ (null),
  }));
  let steps = Promise.resolve();

  /**
   * One step at a time: a link and the app's return to the front arrive together.
   * @param {() => Promise<unknown>} step
   */
  const inTurn = (step) =>
    (steps = steps.then(step).then(
      () => store.setState({ busy: false }),
      (error) => store.setState({ busy: false, problem: problemOf(error) }),
    ));

  /** Without signal it stays as it was: the password form says what is wrong. */
  const askIfAvailable = () =>
    session
      .call(availableSchema, { method: 'GET', url: BUSINESS_SIGN_IN })
      .then(({ available }) => store.setState({ available }))
      .catch(() => {});

  async function leave() {
    store.setState({ busy: true, problem: null });
    const attempt = newAttempt(device.newId);
    const { url } = await session.call(startedSchema, {
      method: 'POST',
      url: `${BUSINESS_SIGN_IN}/start`,
      data: {
        returnTo: links.returnTo,
        state: attempt.state,
        codeChallenge: challengeOf(attempt.codeVerifier),
      },
    });
    await storage.setMany({ [ATTEMPT_KEY]: JSON.stringify(attempt) });
    const sheet = await links.open(url);
    if (sheet) await comeBack(sheet.link);
  }

  /** @param {string | null} link */
  async function comeBack(link) {
    const attempt = parseJson(attemptSchema, (await storage.getMany([ATTEMPT_KEY]))[ATTEMPT_KEY]);
    if (!attempt) return;
    const reply = replyIn(link);
    if (!reply) {
      // Said once. The attempt stays good, since the user may yet go back and finish it.
      if (attempt.abandoned) return;
      await storage.setMany({ [ATTEMPT_KEY]: JSON.stringify({ ...attempt, abandoned: true }) });
      throw new Failure('refused', { code: 'signInCancelled' });
    }
    if (reply.state !== attempt.state) throw new Failure('refused', { code: 'signInRefused' });
    store.setState({ busy: true, problem: null });
    await storage.removeMany([ATTEMPT_KEY]);
    await session.signInWith(`${BUSINESS_SIGN_IN}/finish`, {
      code: reply.code,
      codeVerifier: attempt.codeVerifier,
    });
  }

  return {
    store,
    start: () => inTurn(leave),
    forgetProblem: () => store.setState({ problem: null }),

    /** For as long as Sign-in is on screen. */
    watch() {
      askIfAvailable();
      const unwatch = [
        device.watchNetwork((connected) => connected && askIfAvailable()),
        device.watchForeground((inFront) => inFront && askIfAvailable()),
        links.watch((link) => inTurn(() => comeBack(link))),
      ];
      return () => unwatch.forEach((stop) => stop());
    },
  };
}
