/** The app's session on the fake phone, without its screens, against a real server. */
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import { join } from 'node:path';
import { device } from '../../src/utils/device/index.js';
import { localTimestamp } from '../../src/utils/rules/dates.js';
import { cameraJpeg } from '../contract/pictures.js';
import { until } from '../support/until.js';
import { phone } from './phone.js';

const credentialsOf = (who) => ({ email: `${who}@example.test`, password: 'made-up-password' });

/** Points the app at a new server, and gives the way to stop it. */
export async function serveBusiness(env = {}) {
  const script = join(__dirname, 'serveBusiness.js');
  const server = spawn(process.execPath, [script, JSON.stringify(env)], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  device.serverUrl = String((await once(server.stdout, 'data'))[0]).trim();
  return async () => {
    server.stdin.end();
    await once(server, 'exit');
  };
}

async function send(method, path, body, headers) {
  const response = await fetch(device.serverUrl + path, {
    method,
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return response.json();
}

export const setFault = (fault = {}) => send('PUT', '/faults', fault);

/** Completes a stop from another of the crew's phones. */
export async function completeAsCrewmate(stopId) {
  const { accessToken } = await send('POST', '/api/auth/sign-in', credentialsOf('member'));
  const tappedAt = localTimestamp(Date.now());
  const operations = [{ id: randomUUID(), type: 'complete', stopId, tappedAt }];
  await send('POST', '/api/operations', { operations }, { authorization: `Bearer ${accessToken}` });
}

/** Moves a stop to another day, as the office does. */
export async function moveInOffice(move) {
  const { accessToken } = await send('POST', '/api/auth/sign-in', credentialsOf('admin'));
  await send('PUT', '/api/office/move', move, { authorization: `Bearer ${accessToken}` });
}

/** Signs in, and waits for the route. */
export async function signIn(session, who = 'lead') {
  await until(() => session.store.getState().phase === 'signedOut');
  await session.signIn(credentialsOf(who));
  const { crew } = session.store.getState();
  const state = crew.store.getState;
  await until(() => state().readAt && !state().fetching);
  return { crew, state, stopId: state().stopsByDate.get(state().today)[0].id };
}

export async function takePhoto(crew, stopId) {
  const capture = join(phone.disk.cache, `${randomUUID()}.jpg`);
  fs.writeFileSync(capture, await cameraJpeg({ width: 640, height: 480 }));
  await crew.addPhoto(stopId, 'after', capture);
}
