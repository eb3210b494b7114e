/**
 * Looks after what earlier users have left on this phone. It sends the work of each session that
 * has ended, and wipes the data of anyone whom the office has erased.
 */
import { fetchErased } from '../api/crewApi.js';
import { problemOf } from '../rules/failure.js';
import { finishEndedSession } from '../sync/endedSession.js';
import { usersOnPhone, wipeUser } from '../sync/leftBehind.js';

/**
 * @import { EndedSession } from '../sync/endedSession.js'
 * @import { Login, Vault } from './vault.js'
 */

/** How often a signed-out phone asks whether someone whose work it holds has been erased. */
const LOOK_AGAIN_MS = 60_000;

/**
 * @param {import('./sessionTools.js').SessionTools} tools
 * @param {object} options
 * @param {() => Vault} options.vault
 * @param {import('p-limit').LimitFunction} options.inTurn Shared with signing in and out.
 * @param {() => void} options.onProgress
 */
export function createEndedSessions(tools, { vault, inTurn, onProgress }) {
  const { device, clock, storage, copies, transport, log } = tools;
  let sessions = /** @type {EndedSession[]} */ ([]);
  const erasedIds = /** @type {Set<string>} */ (new Set());
  const stoppers = /** @type {(() => unknown)[]} */ ([]);

  const stop = () => Promise.all(stoppers.splice(0).map((stopOne) => stopOne()));

  /** @param {string} id */
  const isBeingSent = (id) => sessions.some((one) => one.userId === id && !one.isShutOut());

  /** @param {Login} login */
  const forget = (login) =>
    inTurn(async () => {
      const { present, departed } = vault();
      if (!departed.includes(login)) return;
      const others = departed.filter((other) => other !== login);
      await vault().save(present, others);
      await restart();
    });

  /** Call it in turn, after the vault has changed. A user's newest session gets their outbox. */
  async function restart() {
    await stop();
    sessions = [];
    const { present, departed } = vault();
    for (const [n, login] of departed.entries()) {
      const newer = [present, ...departed.slice(n + 1)];
      // A refusal takes a round trip, so it cannot come before `session` is set.
      const ownTools = tools.forLogin(login, (problem) => session.shutOut(problem));
      /** @type {EndedSession} */
      const session = await finishEndedSession(ownTools, {
        userId: newer.some((other) => other?.userId === login.userId) ? null : login.userId,
        authorizer: ownTools.authorizer,
        isKnownErased: erasedIds.has(login.userId),
        onProgress,
        onDone: () => forget(login),
      });
      sessions.push(session);
      stoppers.push(device.watchNetwork(session.networkChanged), session.close);
    }
    onProgress();
    stoppers.push(watchForErasures());
  }

  /** Looks once, and goes on looking while nobody is signed in. Gives a way to stop. */
  function watchForErasures() {
    let cancelTimer = () => {};
    function look() {
      cancelTimer();
      if (!vault().present) cancelTimer = clock.after(LOOK_AGAIN_MS, look);
      wipeErased().catch((error) => log.note('erased accounts not checked', problemOf(error)));
    }
    look();
    const unwatch = device.watchForeground((inFront) => inFront && look());
    return () => [cancelTimer(), unwatch()];
  }

  async function wipeErased() {
    const userIds = (await usersOnPhone(storage)).filter(
      (id) => id !== vault().present?.userId && !isBeingSent(id),
    );
    if (userIds.length === 0) return;
    await copies.keepWithinLimits();
    for (const id of await fetchErased(transport, userIds)) {
      erasedIds.add(id);
      await inTurn(async () => {
        // A session that was shut out may now send its work, and wipes the rest itself.
        if (sessions.some(({ userId }) => userId === id)) return restart();
        await wipeUser({ storage, copies, files: device.photoFilesOf(id) }, id);
        onProgress();
      });
    }
  }

  return { restart, stop, isBeingSent };
}
