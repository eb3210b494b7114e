/** Who is signed in. Opens that user's sync, and finishes each session that has ended. */
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createAuthorizer, signedInSchema } from '../api/auth.js';
import { createCrewApi, fetchErased } from '../api/crewApi.js';
import { createTransport } from '../api/transport.js';
import { Failure, notSaved, problemOf } from '../rules/failure.js';
import { createClockWatch } from '../sync/clockWatch.js';
import { createCopies } from '../sync/copies.js';
import { openCrewSync } from '../sync/crewSync.js';
import { finishEndedSession } from '../sync/endedSession.js';
import { rememberName, usersOnPhone, waitingWork, wipeUser } from '../sync/leftBehind.js';
import { createLog } from '../sync/log.js';
import { CACHE_PREFIX, readCache, writeCache } from '../sync/routeCache.js';
import { emptySnapshot } from '../sync/snapshots.js';
import { removeUnder } from '../sync/storage.js';
import { openVault } from './vault.js';

/**
 * @import { Problem } from '../rules/problems.js'
 * @import { Snapshot } from '../rules/snapshot.js'
 * @import { CrewSync } from '../sync/crewSync.js'
 * @import { EndedSession } from '../sync/endedSession.js'
 * @import { WaitingWork } from '../sync/leftBehind.js'
 * @import { Login } from './vault.js'
 * @typedef {Parameters<typeof createAuthorizer>[0]['access']} Access
 * @typedef {{ phase: 'opening' }
 *   | { phase: 'unopenable', problem: Problem }
 *   | { phase: 'signedOut', problem: Problem | null, waiting: WaitingWork[] }
 *   | { phase: 'signedIn', crew: CrewSync }} SessionState
 */

/** How often a signed-out phone asks whether someone whose work it holds has been erased. */
const LOOK_AGAIN_MS = 60_000;

/**
 * @param {object} options
 * @param {import('../device/contracts.js').Device} options.device
 * @param {import('../rules/clock.js').Clock} options.clock
 * @param {import('axios').AxiosAdapter} [options.adapter]
 */
export function createSession({ device, clock, adapter }) {
  const { newId, serverUrl, appVersion } = device;
  const copies = createCopies(device, clock);
  /** @type {typeof device.storage} */
  const storage = {
    getAllKeys: () => device.storage.getAllKeys(),
    getMany: (keys) => device.storage.getMany(keys),
    removeMany: (keys) => device.storage.removeMany(keys),
    setMany: (entries) => copies.withRoom(() => device.storage.setMany(entries)),
  };
  const transport = createTransport({ serverUrl, appVersion, clock, adapter });
  const clockWatch = createClockWatch({ clock, storage, newId });
  const log = createLog(clock);
  const store = createStore(() => /** @type {SessionState} */ ({ phase: 'opening' }));
  /** Sessions begin and end one at a time, so that an outbox never has two owners. */
  const inTurn = pLimit(1);
  /** @type {import('./vault.js').Vault} */
  let vault;
  /** What stops each thing that is running: the sync, the ended sessions and their watchers. */
  const running = /** @type {(() => unknown)[]} */ ([]);
  const finishing = /** @type {(() => unknown)[]} */ ([]);
  let ended = /** @type {EndedSession[]} */ ([]);
  const erasedIds = /** @type {Set<string>} */ (new Set());
  let isCounting = false;

  /** @param {SessionState} state */
  function show(state) {
    log.note(state.phase, 'problem' in state ? (state.problem ?? undefined) : undefined);
    store.setState(state, true);
  }

  /** @param {(() => unknown)[]} stops */
  const stopAll = (stops) => Promise.all(stops.splice(0).map((stop) => stop()));

  /**
   * @param {Login} login
   * @param {(problem: Problem) => unknown} onEnded
   * @param {Access} [access]
   */
  function toolsFor({ userId, refreshToken }, onEnded, access) {
    const files = device.photoFilesOf(userId);
    const authorizer = createAuthorizer({ transport, clock, refreshToken, access, onEnded });
    const api = createCrewApi({ transport, authorizer, uploader: files.upload });
    return { authorizer, api, storage, files, copies, clock, clockWatch, log, newId };
  }

  /**
   * @param {Login} login
   * @param {Snapshot} snapshot
   * @param {Access} [access]
   */
  async function begin(login, snapshot, access) {
    const crew = await openCrewSync(
      toolsFor(login, (problem) => end(login, problem), access),
      snapshot,
    );
    running.push(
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

  /** @param {Login} login */
  const forget = (login) =>
    inTurn(async () => {
      if (!vault.departed.includes(login)) return;
      const others = vault.departed.filter((other) => other !== login);
      await vault.save(vault.present, others);
      await resumeEnded();
    });

  /** A user's outbox goes with their newest session, present or departed. */
  async function resumeEnded() {
    await stopAll(finishing);
    ended = [];
    for (const [n, login] of vault.departed.entries()) {
      const newer = [vault.present, ...vault.departed.slice(n + 1)];
      // A refusal takes a round trip, so it cannot come before `session` is set.
      const tools = toolsFor(login, (problem) => session.shutOut(problem));
      /** @type {EndedSession} */
      const session = await finishEndedSession(tools, {
        userId: newer.some((other) => other?.userId === login.userId) ? null : login.userId,
        authorizer: tools.authorizer,
        isKnownErased: erasedIds.has(login.userId),
        onProgress: recount,
        onDone: () => forget(login),
      });
      ended.push(session);
      finishing.push(device.watchNetwork(session.networkChanged), session.close);
    }
    recount();
    finishing.push(watchLeftBehind());
  }

  /** Looks once, and goes on looking while nobody is signed in. Gives a way to stop. */
  function watchLeftBehind() {
    let cancelTimer = () => {};
    function look() {
      cancelTimer();
      if (!vault.present) cancelTimer = clock.after(LOOK_AGAIN_MS, look);
      wipeErased().catch((error) => log.note('erased accounts not checked', problemOf(error)));
    }
    look();
    const unwatch = device.watchForeground((inFront) => inFront && look());
    return () => [cancelTimer(), unwatch()];
  }

  /** The office may have erased someone whose work is still on this phone. */
  async function wipeErased() {
    const userIds = (await usersOnPhone(storage)).filter(
      (id) => id !== vault.present?.userId && !isBeingSent(id),
    );
    if (userIds.length === 0) return;
    await copies.keepWithinLimits();
    for (const id of await fetchErased(transport, userIds)) {
      erasedIds.add(id);
      await inTurn(async () => {
        // A session that was shut out may now send its work, and wipes the rest itself.
        if (ended.some(({ userId }) => userId === id)) return resumeEnded();
        await wipeUser({ storage, copies, files: device.photoFilesOf(id) }, id);
        recount();
      });
    }
  }

  /** @param {string} id */
  const isBeingSent = (id) => ended.some((one) => one.userId === id && !one.isShutOut());

  /** A burst of progress costs one count. */
  function recount() {
    if (isCounting) return;
    isCounting = true;
    inTurn(async () => {
      isCounting = false;
      if (store.getState().phase !== 'signedOut') return;
      store.setState({ waiting: await waitingWork(storage, isBeingSent) });
    }).catch((error) => log.note('work not counted', problemOf(error)));
  }

  /**
   * Wipes the cached routes. The outbox stays, and is still sent.
   * @param {Problem | null} problem
   */
  async function leave(problem) {
    const { present, departed } = vault;
    const state = store.getState();
    // Giving up the token is what ends the session; after a crash, the next start does the rest.
    await Promise.all([present && vault.save(null, [...departed, present]), stopAll(running)]);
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
        .then(resumeEnded)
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
      await stopAll(finishing);
      try {
        if (vault.present) await leave(null);
        if (!user.crewId) throw new Failure('refused', { code: 'noCrew' });
        const snapshot = emptySnapshot(user);
        await writeCache(storage, snapshot).catch(notSaved);
        await vault.save(login, vault.departed).catch(notSaved);
        await begin(login, snapshot, access);
      } catch (error) {
        // The session is of no use to its user, but it can still send their work.
        await vault.save(null, [...vault.departed, login]);
        throw error;
      } finally {
        await resumeEnded();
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
    close: () => inTurn(() => Promise.all([stopAll(running), stopAll(finishing)])),

    /** Resumes the stored session, with or without signal. */
    open: () =>
      changeSession(async () => {
        show({ phase: 'opening' });
        const [snapshot, opened] = await Promise.all([
          readCache(storage),
          openVault(device.secrets),
          clockWatch.load(),
          stopAll(running),
          stopAll(finishing),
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
