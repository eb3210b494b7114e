/** The app's real session and outbox in Node, over real HTTP and in real time. */
import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import axios from 'axios';
import { nanoid } from 'nanoid';
import { systemClock } from '../../src/utils/rules/clock.js';
import { createSession } from '../../src/utils/state/session.js';
import { multipart } from './multipart.js';
import { until } from './until.js';

export async function startNodePhone(t, serverUrl, credentials) {
  const [stored, files] = [new Map(), new Map()];
  let secret = null;
  let announce;
  let skippedMs = 0;
  /** One pool of connections, as on a phone. Null is airplane mode. */
  let agent = new http.Agent({ keepAlive: true });
  function liveAgent() {
    if (!agent) throw new Error('Network Error');
    return agent;
  }

  let failedRequests = 0;
  async function counted(request) {
    const reply = await request.catch((error) => {
      // The app itself cancels a poll, and airplane mode cuts one.
      if (agent && !axios.isCancel(error)) failedRequests += 1;
      throw error;
    });
    if ((reply.statusCode ?? reply.status) !== 200) failedRequests += 1;
    return reply;
  }

  const photoFiles = {
    // A capture here is the picture's bytes, and its preview's.
    async save({ bytes, preview }, { photo, thumbnail }) {
      files.set(photo, bytes).set(thumbnail, preview);
      return { size: bytes.length, width: 1920, height: 1440 };
    },
    list: async () => [...files.keys()],
    remove: async (name) => void files.delete(name),
    uri: async (name) => (files.has(name) ? `file:///${name}` : null),
    async upload({ url, headers, fields, signal, ...upload }) {
      const parts = upload.files.map(({ field, name }) => [field, files.get(name)]);
      const { type, payload } = multipart(fields, parts);
      const options = {
        method: 'POST',
        agent: liveAgent(),
        signal,
        headers: { ...headers, 'content-type': type },
      };
      const request = http.request(url, options).end(payload);
      const response = await counted(once(request, 'response').then(([first]) => first));
      return { status: response.statusCode, body: await text(response) };
    },
  };
  const device = {
    serverUrl,
    appVersion: 'test',
    newId: nanoid,
    isInFront: () => true,
    photoFilesOf: () => photoFiles,
    watchForeground: () => () => {},
    watchNetwork: (watcher) => ((announce = watcher), () => {}),
    secrets: {
      read: async () => secret,
      write: async (value) => (secret = value),
      clear: async () => (secret = null),
    },
    storage: {
      getAllKeys: async () => [...stored.keys()],
      getMany: async (keys) =>
        Object.fromEntries(keys.map((key) => [key, stored.get(key) ?? null])),
      setMany: async (entries) => Object.entries(entries).forEach((entry) => stored.set(...entry)),
      removeMany: async (keys) => keys.forEach((key) => stored.delete(key)),
    },
  };
  const adapter = async (config) =>
    counted(axios.getAdapter('http')({ ...config, proxy: false, httpAgent: liveAgent() }));
  const clock = { ...systemClock, now: () => Date.now() + skippedMs };
  const session = createSession({ device, clock, adapter });
  t.after(() => session.close().then(() => agent?.destroy()));

  await session.open();
  await session.signIn(credentials);
  const { crew } = session.store.getState();
  const shown = crew.store.getState;
  await until(() => shown().readAt);

  return {
    crew,
    shown,
    fullPhotos: () => [...files].filter(([name]) => !name.endsWith('.thumb.jpg')),
    /** Of those that left the phone. */
    failedRequests: () => failedRequests,
    stops: () => shown().stopsByDate.get(shown().today),
    /** Moves the phone's clock on, so that its access token is as stale as after a day offline. */
    skipTime: (ms) => (skippedMs += ms),
    setSignal(connected) {
      agent?.destroy();
      agent = connected ? new http.Agent({ keepAlive: true }) : null;
      announce(connected);
    },
  };
}
