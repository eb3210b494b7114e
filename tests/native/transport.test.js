// axios over React Native's own XMLHttpRequest, which reports progress only if it is asked to.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { z } from 'zod';
import { createTransport } from '../../src/utils/api/transport.js';
import { createVirtualClock } from '../simulation/virtualClock.js';
import { until } from '../support/until.js';

let server;
beforeEach(() => once((server = createServer()).listen(0, '127.0.0.1'), 'listening'));
afterEach(() => server.close().closeAllConnections());

test('a reply that trickles in is waited for, and its accents survive the pieces', async () => {
  const clock = createVirtualClock(0);
  const waitsBegun = jest.spyOn(clock, 'after').mock.calls;
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  const transport = createTransport({ serverUrl, appVersion: 'test', clock });
  const reply = transport.call(z.string(), { url: '/slow', stallMs: 20_000 });
  const [, response] = await once(server, 'request');

  const bytes = Buffer.from('"Peña"');
  for (const piece of [bytes.subarray(0, 2), bytes.subarray(2, 4), bytes.subarray(4)]) {
    await clock.pass(15_000);
    const before = waitsBegun.length;
    response.write(piece);
    await until(() => waitsBegun.length > before);
  }
  response.end();

  expect(await reply).toBe('Peña');
});
