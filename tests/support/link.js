// A loopback TCP proxy that behaves like one slow radio link.
//
// Modelled: one bit rate per direction shared by all connections, propagation delay,
// one round trip to open a connection, half-close, and back-pressure.
// Not modelled: loss, jitter, slow start, TLS and TCP/IP header bytes.
// The kernel's loopback buffers still take in a few MB ahead of the link, so time
// arrivals at the receiver, never write callbacks at the sender. Run the link in a
// process whose event loop is otherwise quiet.
import net from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const HOST = '127.0.0.1';
const SLICE_BYTES = 4096;

async function sleepUntil(time) {
  while (performance.now() < time) await sleep(Math.ceil(time - performance.now()));
}

/** One direction of the link: slices take turns, first come first served. */
class Wire {
  bytes = 0;
  #freeAt = 0;

  constructor(bitsPerSecond) {
    this.msPerByte = 8000 / bitsPerSecond;
  }

  /** Books wire time for a slice and returns when its last bit leaves. */
  book(length) {
    this.#freeAt = Math.max(this.#freeAt, performance.now()) + length * this.msPerByte;
    return this.#freeAt;
  }
}

function drained(socket) {
  return new Promise((resolve) => {
    const done = () => {
      socket.off('drain', done).off('close', done);
      resolve();
    };
    socket.on('drain', done).on('close', done);
  });
}

/** Carries `from` to `to` across `wire`; resolves once the end of stream is delivered. */
async function carry(from, to, wire, { delayMs, queueMs }) {
  let deliveries = Promise.resolve();
  const deliverAt = (time, action) => {
    deliveries = deliveries.then(() => sleepUntil(time)).then(() => to.destroyed || action());
  };

  for await (const chunk of from.iterator({ destroyOnReturn: false })) {
    for (let at = 0; at < chunk.length; at += SLICE_BYTES) {
      if (to.writableNeedDrain) await drained(to);
      if (to.destroyed) return;
      const slice = chunk.subarray(at, at + SLICE_BYTES);
      const leavesAt = wire.book(slice.length);
      deliverAt(leavesAt + delayMs, () => {
        wire.bytes += slice.length;
        to.write(slice);
      });
      await sleepUntil(leavesAt - queueMs);
    }
  }
  deliverAt(performance.now() + delayMs, () => to.end());
  await deliveries;
}

/**
 * @param {object} options
 * @param {number} options.targetPort port on 127.0.0.1 to forward to
 * @param {number} options.upBps      client to server, bits per second
 * @param {number} options.downBps    server to client, bits per second
 * @param {number} [options.rttMs]    round-trip delay when idle
 * @param {number} [options.queueMs]  how much traffic may wait at the bottleneck
 * @param {number} [options.port]     port to listen on; any free one by default
 */
export async function startLink({ targetPort, upBps, downBps, rttMs = 0, queueMs = 20, port = 0 }) {
  if (!(targetPort > 0 && upBps > 0 && downBps > 0 && rttMs >= 0 && queueMs > 0)) {
    throw new RangeError(
      'targetPort, upBps, downBps and queueMs must be positive, rttMs not negative',
    );
  }
  const up = new Wire(upBps);
  const down = new Wire(downBps);
  const timing = { delayMs: rttMs / 2, queueMs };
  const socketOptions = { allowHalfOpen: true, noDelay: true };
  const sockets = new Set();
  let connections = 0;

  const server = net.createServer(socketOptions, (client) => {
    connections += 1;
    const target = net.connect({ ...socketOptions, host: HOST, port: targetPort });
    const pair = [client, target];
    const abort = () => pair.forEach((socket) => socket.destroy());
    for (const socket of pair) {
      sockets.add(socket);
      socket.on('error', abort).on('close', () => sockets.delete(socket));
    }
    sleep(rttMs) // the TCP handshake
      .then(() =>
        Promise.all([carry(client, target, up, timing), carry(target, client, down, timing)]),
      )
      .catch(abort);
  });
  await new Promise((resolve, reject) => server.once('error', reject).listen(port, HOST, resolve));

  return {
    port: server.address().port,
    /** Bytes delivered so far in each direction, and connections opened. */
    stats: () => ({ upBytes: up.bytes, downBytes: down.bytes, connections }),
    /** Cuts every open connection and stops listening. */
    close() {
      for (const socket of sockets) socket.destroy();
      return new Promise((resolve) => server.close(resolve));
    },
  };
}
