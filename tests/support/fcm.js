/**
 * A loopback stand-in for Google's token endpoint and FCM's HTTP v1 API. It refuses what Firebase's
 * error-code page and REST reference say is refused. The real service has never been called.
 */
import { createVerify, generateKeyPairSync, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { z } from 'zod';

const PROJECT = 'made-up-project';
const EMAIL = 'sender@made-up-project.example.test';
const SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';
const TOKEN_AUDIENCE = 'https://oauth2.googleapis.com/token';
const RESERVED_KEY = /^(from$|message_type$|gcm|google)/;
const MAX_DATA_BYTES = 4096;

const strings = z.record(z.string(), z.string());
const requestSchema = z.strictObject({
  message: z.strictObject({
    token: z.string(),
    data: strings
      .refine((data) => !Object.keys(data).some((key) => RESERVED_KEY.test(key)), 'reserved key')
      .refine((data) => Buffer.byteLength(JSON.stringify(data)) <= MAX_DATA_BYTES, 'too big')
      .optional(),
    notification: strings.optional(),
    android: z
      .strictObject({
        priority: z.enum(['NORMAL', 'HIGH']).optional(),
        collapseKey: z.string().optional(),
        ttl: z
          .string()
          .regex(/^\d+s$/)
          .refine((ttl) => parseInt(ttl, 10) <= 2_419_200)
          .optional(),
      })
      .optional(),
    apns: z
      .strictObject({ headers: strings, payload: z.object({ aps: z.looseObject({}) }) })
      .refine(
        ({ headers }) =>
          headers['apns-push-type'] !== 'background' || headers['apns-priority'] === '5',
        'a background push must have priority 5',
      )
      .optional(),
  }),
});

const failure = (code, message, detail) => ({
  status: code,
  body: { error: { code, message, details: detail && [detail] } },
});

/** A reply for `fcm.failSends`, as FCM words its own errors. */
export const fcmError = (status, errorCode, message = errorCode) =>
  failure(status, message, {
    '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError',
    errorCode,
  });

const badRequest = (field, description) =>
  failure(400, `Invalid value at '${field}'`, {
    '@type': 'type.googleapis.com/google.rpc.BadRequest',
    fieldViolations: [{ field, description }],
  });

const fromJson = (json) => {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
};

function writeAccount(t) {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const folder = mkdtempSync(join(tmpdir(), 'fcm-'));
  t.after(() => rmSync(folder, { recursive: true, force: true }));
  const file = join(folder, 'service-account.json');
  const account = {
    type: 'service_account',
    project_id: PROJECT,
    client_email: EMAIL,
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  writeFileSync(file, JSON.stringify(account), { mode: 0o600 });
  return { file, publicKey };
}

/** `t` is anything with `after(cleanUp)`. Give the server `env`. */
export async function startFcm(t) {
  const { file, publicKey } = writeAccount(t);
  const accessTokens = new Set();
  const phoneTokens = new Map();
  const listeners = [];

  function grantAccess(body) {
    fcm.signIns += 1;
    if (fcm.failSignIns) return fcm.failSignIns;
    const form = new URLSearchParams(body);
    const [head, payload = '', signature = ''] = (form.get('assertion') ?? '').split('.');
    const claims = fromJson(Buffer.from(payload, 'base64url').toString()) ?? {};
    const accepted =
      form.get('grant_type') === 'urn:ietf:params:oauth:grant-type:jwt-bearer' &&
      createVerify('RSA-SHA256')
        .update(`${head}.${payload}`)
        .verify(publicKey, signature, 'base64url') &&
      claims.iss === EMAIL &&
      claims.aud === TOKEN_AUDIENCE &&
      claims.scope === SCOPE &&
      claims.exp * 1000 > Date.now();
    if (!accepted) {
      return { status: 400, body: { error: 'invalid_grant', error_description: 'Invalid JWT.' } };
    }
    const token = randomBytes(24).toString('hex');
    accessTokens.add(`Bearer ${token}`);
    return { status: 200, body: { access_token: token, expires_in: 3599, token_type: 'Bearer' } };
  }

  function send({ url, headers }, body) {
    fcm.attempts += 1;
    if (fcm.failSends) return fcm.failSends;
    if (!accessTokens.has(headers.authorization)) return failure(401, 'Invalid credentials.');
    if (url !== `/v1/projects/${PROJECT}/messages:send`) return failure(404, 'No such project.');
    const { data, error } = requestSchema.safeParse(fromJson(body));
    if (error) return badRequest(error.issues[0].path.join('.'), error.issues[0].message);

    const { message } = data;
    const state = phoneTokens.get(message.token);
    if (state === 'dead') return fcmError(404, 'UNREGISTERED');
    if (state === 'foreign') return fcmError(403, 'SENDER_ID_MISMATCH');
    if (!state) {
      const why = 'The registration token is not a valid FCM registration token';
      return fcmError(400, 'INVALID_ARGUMENT', why);
    }
    fcm.delivered.push(message);
    for (const listener of listeners) listener(message);
    return { status: 200, body: { name: `projects/${PROJECT}/messages/${fcm.delivered.length}` } };
  }

  const server = createServer(async (request, response) => {
    const body = await text(request).catch(() => '');
    const reply = request.url === '/token' ? grantAccess(body) : send(request, body);
    if (reply === 'hang') return;
    if (reply === 'drop') return request.socket.destroy();
    response.writeHead(reply.status, { 'content-type': 'application/json', ...reply.headers });
    if (reply.stall) response.write('{');
    else response.end(typeof reply.body === 'string' ? reply.body : JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;

  const fcm = {
    url,
    env: { FIREBASE_SERVICE_ACCOUNT: file, FIREBASE_URL: url },
    delivered: [],
    attempts: 0,
    signIns: 0,
    /** In place of the true answer: 'hang', 'drop', or `{ status, headers, body, stall }`. */
    failSends: null,
    failSignIns: null,

    /** A token as a phone would get it. One of another project is 'foreign'. */
    newToken(state = 'live') {
      const token = `${randomBytes(16).toString('base64url')}:${randomBytes(90).toString('base64url')}`;
      phoneTokens.set(token, state);
      return token;
    },
    unregister: (token) => phoneTokens.set(token, 'dead'),
    revokeAccess: () => accessTokens.clear(),
    onDelivery: (listener) => listeners.push(listener),
  };
  return fcm;
}
