// The native side of React Native's XMLHttpRequest and FileReader, which axios uses on a phone.
import { StringDecoder } from 'node:string_decoder';
import { DeviceEventEmitter, Platform } from 'react-native';
import { exchange } from './network.js';
import { eventSource } from './system.js';

const aborters = new Map();
const blobs = new Map();
let lastId = 0;

function encode(id, { headers, body }, responseType) {
  if (responseType !== 'blob') return body.toString(responseType === 'base64' ? 'base64' : 'utf8');
  blobs.set(String(id), body);
  return { blobId: String(id), offset: 0, size: body.length, type: headers['content-type'] };
}

async function send(id, { method, url, headers, data, responseType, incrementalUpdates, timeout }) {
  const emit = (event, ...values) => DeviceEventEmitter.emit(event, [id, ...values]);
  const aborter = new AbortController();
  aborters.set(id, aborter);
  const timer = timeout > 0 ? setTimeout(() => aborter.abort('timeout'), timeout) : undefined;
  const { signal } = aborter;
  const body = Buffer.from(data.string ?? '');
  // Text that is reported in pieces is not reported again whole.
  const inPieces = incrementalUpdates && responseType === 'text';
  const decoder = new StringDecoder();
  let received = 0;
  let total = -1;
  const progress = {
    onSent: (sent) => emit('didSendNetworkData', sent, body.length),
    onResponse(reply) {
      total = Number(reply.headers['content-length'] ?? -1);
      emit('didReceiveNetworkResponse', reply.status, reply.headers, url);
    },
    onReceived(chunk) {
      received += chunk.length;
      if (inPieces) emit('didReceiveNetworkIncrementalData', decoder.write(chunk), received, total);
      else if (incrementalUpdates) emit('didReceiveNetworkDataProgress', received, total);
    },
  };
  await exchange({ method, url, headers, body, signal, ...progress }).then(
    (reply) => {
      if (!inPieces) emit('didReceiveNetworkData', encode(id, reply, responseType));
      emit('didCompleteNetworkResponse', null, false);
    },
    (error) => emit('didCompleteNetworkResponse', error.message, signal.reason === 'timeout'),
  );
  clearTimeout(timer);
  aborters.delete(id);
}

export const networkingModule = {
  ...eventSource,
  sendRequest: Platform.select({
    ios(query, onId) {
      onId(++lastId);
      send(lastId, query);
    },
    android(method, url, id, headers, data, responseType, incrementalUpdates, timeout) {
      send(id, {
        method,
        url,
        headers: Object.fromEntries(headers),
        data,
        responseType,
        incrementalUpdates,
        timeout,
      });
    },
  }),
  abortRequest: (id) => aborters.get(id)?.abort(),
};

export const fileReaderModule = {
  readAsText: async ({ blobId }) => blobs.get(blobId).toString(),
  readAsDataURL: async ({ blobId, type }) =>
    `data:${type};base64,${blobs.get(blobId).toString('base64')}`,
};
