/** Who is signed in. It opens that user's sync, and closes it when they leave. */
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { signedInSchema } from '../api/auth.js';
import { Failure, notSaved, problemOf } from '../rules/failure.js';
import { openCrewSync } from '../sync/crewSync.js';
import { rememberName, waitingWork } from '../sync/leftBehind.js';
import { CACHE_PREFIX, readCache, writeCache } from '../sync/routeCache.js';
import { emptySnapshot } from '../sync/snapshots.js';
import { removeUnder } from '../sync/storage.js';
import { createEndedSessions } from './endedSessions.js';
import { createSessionTools } from './sessionTools.js';
import { openVault } from './vault.js';

/**
 * @import { Problem } from '../rules/problems.js'
 * @import { Snapshot } from '../rules/snapshot.js'
 * @import { CrewSync } from '../sync/crewSync.js'
 * @import { WaitingWork } from '../sync/leftBehind.js'
 * @import { Access } from './sessionTools.js'
 * @import { Login } from './vault.js'
 * @typedef {{ phase: 'opening' }
 *   | { phase: 'unopenable', problem: Problem }
 *   | { phase: 'signedOut', problem: Problem | null, waiting: WaitingWork[] }
 *   | { phase: 'signedIn', crew: CrewSync }} SessionState
 */

/** @param {Parameters<typeof createSessionTools>[0]} options */
export function createSession(options) {
  const tools = createSessionTools(options);
  const { device, storage, transport, clockWatch, log } = tools;
  const store = createStore(() => /** @type {SessionState} */ ({ phase: 'opening' }));
  /** Sessions begin and end one at a time, so that an outbox never has two owners. */
  const inTurn = pLimit(1);
  /** @type {import('./vault.js').Vault} */
  let vault;
  const ended = createEndedSessions(tools, { vault: () => vault, inTurn, onProgress: recount });
  /** What stops the present user's sync and its watchers. */
  const stoppers = /** @type {(() => unknown)[]} */ ([]);
  let isCounting = false;

  /** @param {SessionState} state */
  function show(state) {
    log.note(state.phase, 'problem' in state ? (state.problem ?? undefined) : undefined);
    store.setState(state, true);
  }

  const stopSync = () => Promise.all(stoppers.splice(0).map((stop) => stop()));

  /**
   * @param {Login} login
   * @param {Snapshot} snapshot
   * @param {Access} [access]
   */
  async function begin(login, snapshot, access) {
    const crew = await openCrewSync(
      tools.forLogin(login, (problem) => end(login, problem), access),
      snapshot,
    );
    stoppers.push(
      device.watchNetwork(crew.networkChanged),
      device.watchForeground((inFront) => {
        crew.setInFront(inFront);
        if (inFront) crew.catchUp();
      }),
      crew.close,
    );
    crew.setInFront(device.isInFront());
    crew.catchUp();
    show({ phase: 'signedIn', crew });
  }

  /** Counts the work that waits, for Sign-in. Many calls in a row cost one count. */
  function recount() {
    if (isCounting) return;
    isCounting = true;
    inTurn(async () => {
      isCounting = false;
      if (store.getState().phase !== 'signedOut') return;
      store.setState({ waiting: await waitingWork(storage, ended.isBeingSent) });
    }).catch((error) => log.note('work not counted', problemOf(error)));
  }

  /**
   * Wipes the cached routes. The outbox stays, and is still sent.
   * @param {Problem | null} problem
   */
  async function leave(problem) {
    const state = store.getState();
    // Giving up the token or the cache ends the session; after a crash, the next start does the rest.
    await Promise.all([vault.present && vault.depart(vault.present), stopSync()]);
    await removeUnder(storage, CACHE_PREFIX);
    if (state.phase === 'signedIn') await rememberName(storage, state.crew.store.getState().user);
    const hasToken = (/** @type {string} */ id) =>
      vault.departed.some(({ userId }) => userId === id);
    show({ phase: 'signedOut', problem, waiting: await waitingWork(storage, hasToken) });
  }

  /** @param {() => Promise<void>} change */
  const changeSession = (change) =>
    inTurn(() =>
      change()
        .then(ended.restart)
        .catch((error) => show({ phase: 'unopenable', problem: problemOf(error) })),
    );

  /**
   * A late refusal must not end whichever session has begun since.
   * @param {Login | null} login
   * @param {Problem | null} problem
   */
  const end = (login, problem) =>
    changeSession(async () => {
      if (login && vault.present === login) await leave(problem);
    });

  /**
   * Signs in through any route that gives the sign-in reply.
   * @param {string} url
   * @param {object} data
   */
  async function signInWith(url, data) {
    const reply = await transport.call(signedInSchema, { method: 'POST', url, data });
    const { user, refreshToken, ...access } = reply;
    const login = { userId: user.id, refreshToken };
    await inTurn(async () => {
      await ended.stop();
      try {
        if (vault.present) await leave(null);
        if (!user.crewId) throw new Failure('refused', { code: 'noCrew' });
        const snapshot = emptySnapshot(user);
        // The token goes first, or a crash between the two would revive one that a full phone kept.
        await vault.save(login, vault.departed).catch(notSaved);
        await writeCache(storage, snapshot).catch(notSaved);
        await begin(login, snapshot, access);
      } catch (error) {
        // The session is of no use to its user, but it can still send their work.
        await vault.depart(login);
        throw error;
      } finally {
        await ended.restart();
      }
    });
  }

  return {
    store,
    log,
    call: transport.call,
    reach: transport.reach,
    signInWith,
    /** @param {{ email: string, password: string }} credentials */
    signIn: (credentials) => signInWith('/auth/sign-in', credentials),
    signOut: () => end(vault.present, null),
    close: () => inTurn(() => Promise.all([stopSync(), ended.stop()])),

    /** Resumes the stored session, with or without signal. */
    open: () =>
      changeSession(async () => {
        show({ phase: 'opening' });
        const [snapshot, opened] = await Promise.all([
          readCache(storage),
          openVault(device.secrets),
          clockWatch.load(),
          stopSync(),
          ended.stop(),
        ]);
        vault = opened;
        const { present } = vault;
        // On iOS the keychain outlives the app, so a token alone is no session.
        if (present && snapshot?.user.id === present.userId) await begin(present, snapshot);
        else await leave(null);
      }),
  };
}

/** @typedef {ReturnType<typeof createSession>} Session */
