/** The demo, with a sign-in provider and stand-ins for Mapbox and Firebase, all on loopback. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { call } from './apiClient.js';
import { startFcm } from './fcm.js';
import { startMapbox } from './mapbox.js';
import { peopleAt, startOpenid } from './openid.js';
import { withCleanUp } from './withCleanUp.js';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));

const people = {
  ...peopleAt((who) => `${who}@demo.test`),
  unverified: { email: 'unverified@demo.test', email_verified: false },
};

/** A browser gets no Firebase messages, so a made-up phone of the crew prints its own. */
async function printMessages(origin, fcm) {
  const credentials = { email: 'member@demo.test', password: 'demo-password' };
  const { body } = await call(origin, 'POST', '/auth/sign-in', { body: credentials });
  fcm.onDelivery(({ data }) =>
    console.log(`Firebase, to a made-up phone: ${JSON.stringify(data)}`),
  );
  await call(origin, 'PUT', '/push-token', {
    headers: { authorization: `Bearer ${body.accessToken}` },
    body: { token: fcm.newToken() },
  });
}

process.exitCode = await withCleanUp(async (t) => {
  const [openid, mapbox, fcm] = await Promise.all([
    startOpenid(t, people),
    startMapbox(t),
    startFcm(t),
  ]);
  const demo = spawn(process.execPath, [CLI, 'demo', ...process.argv.slice(2)], {
    env: { ...process.env, ...openid.env, ...mapbox.env, ...fcm.env, PUBLIC_URL: '' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => demo.kill(signal));

  const closed = once(demo, 'close');

  console.log('The sign-in provider, Mapbox and Firebase are stand-ins on this computer.\n');
  for await (const line of createInterface(demo.stdout)) {
    const [, origin] = line.match(/^App: +(\S+)\/$/) ?? [];
    if (origin) {
      openid.register(origin);
      await printMessages(origin, fcm);
    }
    console.log(line);
  }
  const [status] = await closed;
  return status ?? 0;
});
