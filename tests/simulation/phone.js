/** The app's real session, API client and outbox, on a device that can fill up and be killed. */
import axios from 'axios';
import { createSession } from '../../src/utils/state/session.js';
import { credentialsOf } from '../support/business.js';
import { multipart } from '../support/multipart.js';
import { createRadio, FATES } from './radio.js';

// Uneven, so that writes which the app does not order itself overtake each other.
const DISK_DELAYS_MS = [3, 17, 1, 9, 28, 5, 12];

export function createPhone(world) {
  const { clock } = world;
  let diskCalls = 0;
  let running = null;
  let inFront = true;
  /** While the app is suspended: what it will do when it resumes. */
  let frozen = null;
  let sleptMs = 0;
  const whenAwake = (action) => (frozen ? frozen.push(action) : action());

  /** One run of the app. Once killed, nothing that it began ever calls back. */
  function startProcess() {
    const process = { networkWatchers: new Set(), foregroundWatchers: new Set() };
    const isAlive = () => running === process;
    const whileAlive = (start) =>
      new Promise((resolve, reject) => {
        const pass = (settle) => (outcome) => whenAwake(() => isAlive() && settle(outcome));
        if (isAlive()) start().then(pass(resolve), pass(reject));
      });

    async function read(work) {
      const delay = DISK_DELAYS_MS[diskCalls++ % DISK_DELAYS_MS.length];
      await whileAlive(() => new Promise((resolve) => clock.after(delay, resolve)));
      return whileAlive(async () => work());
    }
    const write = (work, { needsSpace = true } = {}) =>
      read(() => {
        if (phone.diskFull && needsSpace) throw new Error('No space left on device');
        work();
        if (--phone.writesUntilKilled === 0) phone.kill();
      });
    const free = (work) => write(work, { needsSpace: false });
    const exchange = (request) =>
      whileAlive(async () => {
        const sentAt = clock.now();
        const reply = await phone.radio.exchange(request);
        if (frozen) throw new Error('The system closed the socket');
        if (isAlive()) phone.onReply?.({ ...request, sentAt }, reply);
        return reply;
      });
    const watch = (watchers) => (watcher) => {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    };

    const device = {
      serverUrl: '',
      appVersion: 'test',
      isInFront: () => inFront,
      newId: world.newId,
      watchNetwork: watch(process.networkWatchers),
      watchForeground: watch(process.foregroundWatchers),
      storage: {
        getAllKeys: () => read(() => [...phone.storage.keys()].sort()),
        getMany: (keys) =>
          read(() => Object.fromEntries(keys.map((key) => [key, phone.storage.get(key) ?? null]))),
        setMany: (entries) =>
          write(() => {
            for (const [key, value] of Object.entries(entries)) {
              phone.storage.set(key, value);
              phone.onSave?.(key, value);
            }
          }),
        removeMany: (keys) => free(() => keys.forEach((key) => phone.storage.delete(key))),
      },
      secrets: {
        read: () => read(() => phone.secret),
        write: (secret) => write(() => (phone.secret = secret)),
        clear: () => free(() => (phone.secret = null)),
      },
      photoFilesOf(userId) {
        const folder = `${userId}/`;
        const bytesOf = (name) => phone.files.get(folder + name);
        return {
          // A capture here is the picture's bytes.
          async save(bytes, { photo, thumbnail }) {
            await write(() => phone.files.set(folder + photo, bytes));
            await write(() => phone.files.set(folder + thumbnail, bytes));
            return { size: bytes.length, width: 64, height: 48 };
          },
          list: () =>
            read(() =>
              [...phone.files.keys()]
                .filter((file) => file.startsWith(folder))
                .map((file) => file.slice(folder.length)),
            ),
          uri: (name) => read(() => (bytesOf(name) ? `file:///${folder}${name}` : null)),
          remove: (name) =>
            free(() => {
              phone.onRemove?.(name);
              phone.files.delete(folder + name);
            }),
          async upload({ files, fields, headers, ...request }) {
            const parts = await read(() => files.map(({ field, name }) => [field, bytesOf(name)]));
            if (parts.some(([, bytes]) => !bytes)) throw new Error('No such file');
            const { type, payload } = multipart(fields, parts);
            return exchange({
              ...request,
              method: 'POST',
              headers: { ...headers, 'content-type': type },
              payload,
            });
          },
        };
      },
    };

    async function adapter({ method, headers, data, signal, ...config }) {
      const request = {
        method,
        url: axios.getUri(config),
        headers: headers.toJSON(),
        payload: data,
        signal,
      };
      const { status, body } = await exchange(request);
      return { status, data: body };
    }
    const phoneClock = {
      now: () => clock.now() + phone.clockErrorMs,
      uptime: () => clock.now() - sleptMs,
      after(ms, action) {
        let isWanted = true;
        const cancel = clock.after(
          ms,
          () => void whenAwake(() => isWanted && isAlive() && action()),
        );
        return () => ((isWanted = false), cancel());
      },
    };
    return Object.assign(process, {
      session: createSession({ device, clock: phoneClock, adapter }),
    });
  }

  const phone = {
    radio: createRadio(world),
    storage: new Map(),
    files: new Map(),
    secret: null,
    diskFull: false,
    clockErrorMs: 0,
    writesUntilKilled: Infinity,

    get session() {
      return running?.session;
    },
    get phase() {
      return running?.session.store.getState().phase ?? 'killed';
    },
    /** The signed-in user's actions, and what their screens show. */
    get crew() {
      return running?.session.store.getState().crew;
    },
    get shown() {
      return phone.crew?.store.getState();
    },
    stop: (name) => [...phone.shown.stopsById.values()].find((stop) => stop.customerName === name),
    outboxKeys: () => [...phone.storage.keys()].filter((key) => key.startsWith('outbox/')),
    copyIds: () =>
      [...phone.storage.keys()]
        .filter((key) => key.startsWith('copy/'))
        .map((key) => key.split('/')[2]),
    tracesOf: (userId) =>
      [...phone.storage.keys(), ...phone.files.keys(), phone.secret ?? ''].filter((trace) =>
        trace.includes(userId),
      ),
    fullPhotos: () => [...phone.files.keys()].filter((file) => !file.endsWith('.thumb.jpg')),

    kill: () => (running = null),
    launch() {
      [inFront, frozen] = [true, null];
      running = startProcess();
      phone.onLaunch?.(running.session);
      return running.session.open();
    },
    foreground() {
      const resumed = frozen ?? [];
      sleptMs += frozen ? clock.now() - frozen.since : 0;
      [inFront, frozen] = [true, null];
      running?.foregroundWatchers.forEach((watcher) => watcher(true));
      for (const action of resumed) action();
    },
    background() {
      inFront = false;
      running?.foregroundWatchers.forEach((watcher) => watcher(false));
    },
    /** Until `foreground`, nothing of the app runs, its sockets die and its uptime stands still. */
    suspend() {
      if (frozen) return;
      phone.background();
      frozen = Object.assign([], { since: clock.now() });
    },
    get isSuspended() {
      return frozen !== null;
    },
    announce: (connected) =>
      whenAwake(() => running?.networkWatchers.forEach((watcher) => watcher(connected))),

    setSignal(connected) {
      phone.radio.fate = connected ? FATES.fine : FATES.requestLost;
      phone.announce(connected);
    },

    /** Signs in, and lets the first read arrive. */
    async signIn(who) {
      await clock.finish(phone.session.signIn(credentialsOf(who)));
      await clock.pass(1_000);
    },
  };
  return phone;
}
