/** Calls the API as any program would, without the app's code. */
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { localTimestamp } from '../../src/utils/rules/dates.js';
import { credentialsOf } from './business.js';

/** Another seed gives another picture. */
export function jpeg(seed = 0, width = 64, height = 48) {
  const background = { r: (seed * 37) % 256, g: 140, b: (seed * 11) % 256 };
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

export async function call(origin, method, path, { body, headers } = {}) {
  const isJson = body?.constructor === Object;
  const response = await fetch(`${origin}/api${path}`, {
    method,
    headers: { ...(isJson && { 'content-type': 'application/json' }), ...headers },
    body: isJson ? JSON.stringify(body) : body,
  });
  const answersJson = response.headers.get('content-type').includes('json');
  const content = answersJson ? await response.json() : Buffer.from(await response.arrayBuffer());
  return { status: response.status, headers: response.headers, body: content };
}

export async function signedInAs({ origin, business }, who) {
  const session = (await call(origin, 'POST', '/auth/sign-in', { body: credentialsOf(who) })).body;
  const authorization = `Bearer ${session.accessToken}`;
  const request = (method, path, body, headers) =>
    call(origin, method, path, { body, headers: { authorization, ...headers } });
  const now = () => localTimestamp(business.now());
  const operation = (type, stop, fields) => ({
    id: randomUUID(),
    type,
    stopId: stop?.id,
    tappedAt: now(),
    ...fields,
  });
  const sendBatch = async (operations, sentAt) =>
    (await request('POST', '/operations', { operations, sentAt })).body.results.map(
      ({ refusal }) => refusal,
    );

  return {
    ...session,
    request,
    operation,
    /** Gives each operation's refusal, or null. */
    sendBatch,
    send: async (type, stop, fields) => (await sendBatch([operation(type, stop, fields)]))[0],
    upload(stop, bytes, fields) {
      const form = new FormData();
      const all = { id: randomUUID(), stopId: stop.id, phase: 'before', takenAt: now(), ...fields };
      for (const [name, value] of Object.entries(all)) form.set(name, value);
      form.set('photo', new Blob([bytes], { type: 'image/jpeg' }), 'photo.jpg');
      return request('POST', '/photos', form);
    },
  };
}
