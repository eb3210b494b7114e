import http from 'node:http';
import { DeviceEventEmitter, Platform } from 'react-native';
import { eventSource, system } from './system.js';

const CHUNK_BYTES = 10_240;
const inFlight = new Set();
let connected = true;
let switchedOff = false;

/** The phone's link. Requests are real, and only ever go to loopback. */
export const network = {
  /** Each request that got a reply, with its own body. */
  answered: [],

  /** @param {boolean | null} value Null is a link that the system cannot judge yet. */
  setConnected(value) {
    connected = value;
    if (value === false) inFlight.forEach((request) => request.destroy(new Error('Link lost')));
    if (Platform.OS === 'ios' && system.appState === 'background') return;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', linkState());
  },

  isDown: () => connected === false,

  /** A request that ended after its test file would fail whichever file runs next. */
  switchOff() {
    switchedOff = true;
    inFlight.forEach((request) => request.destroy());
  },

  reset() {
    inFlight.forEach((request) => request.destroy(new Error('Test ended')));
    network.answered = [];
    network.setConnected(true);
  },
};

/** Only Android judges reachability itself. On iOS, NetInfo's JavaScript wants to probe for it. */
const linkState = () => ({
  type: connected ? 'cellular' : connected === null ? 'unknown' : 'none',
  isConnected: connected,
  details: null,
  ...(Platform.OS === 'android' && { isInternetReachable: Boolean(connected) }),
});

export const netInfoModule = {
  ...eventSource,
  configure() {},
  getCurrentState: async () => linkState(),
};

/** For the other fakes: one HTTP exchange over the link. */
export function exchange({
  method,
  url,
  headers,
  body,
  signal,
  onSent = () => {},
  onResponse = () => {},
  onReceived = () => {},
}) {
  return new Promise((resolve, fail) => {
    if (switchedOff) return;
    const reject = (error) => switchedOff || fail(error);
    if (connected === false) throw new Error('The Internet connection appears to be offline.');
    if (!['127.0.0.1', 'localhost'].includes(new URL(url).hostname)) {
      throw new Error(`${url} is not on loopback.`);
    }
    const request = http.request(url, {
      method,
      headers: { ...headers, ...(body.length > 0 && { 'content-length': body.length }) },
      signal,
      agent: false,
    });
    inFlight.add(request);
    request.on('close', () => inFlight.delete(request));
    request.on('error', reject);
    request.on('response', (response) => {
      const { statusCode: status } = response;
      network.answered.push({ url, body, status });
      onResponse({ status, headers: response.headers });
      response
        .map((chunk) => {
          onReceived(chunk);
          return chunk;
        })
        .toArray()
        .then((chunks) => ({ status, headers: response.headers, body: Buffer.concat(chunks) }))
        .then(resolve, reject);
    });
    for (let start = 0; start < body.length; start += CHUNK_BYTES) {
      const end = Math.min(start + CHUNK_BYTES, body.length);
      request.write(body.subarray(start, end), (error) => error || onSent(end));
    }
    request.end();
  });
}
