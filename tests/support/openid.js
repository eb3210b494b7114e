/** A real OpenID Connect provider on loopback, with made-up people and a page to choose one. */
import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import Provider from 'oidc-provider';
import { createMemoryAdapter } from 'oidc-provider/lib/adapters/memory_adapter.js';
import { emailOf, startServer } from './business.js';

const CLIENT = { client_id: 'lawn-care-crew', client_secret: 'made-up-secret' };
const LIFETIME_S = 600;

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** People by subject, each with a verified address. */
export const peopleAt = (addressOf) =>
  Object.fromEntries(
    ['lead', 'member', 'nocrew', 'admin', 'stranger'].map((who) => [
      who,
      { email: addressOf(who), email_verified: true },
    ]),
  );

const choicePage = (people) => `<!doctype html>
  <html lang="en"><meta name="viewport" content="width=device-width"><link rel="icon" href="data:,">
  <title>Made-up provider</title>
  <body style="font: 18px/2.5 system-ui; margin: 24px"><h1>Made-up provider</h1><p>Sign in as:</p>
  ${Object.entries(people)
    .map(([subject, { email }]) => `<a href="?as=${subject}">${email}</a><br>`)
    .join('')}
  <a href="?cancel">Cancel</a>`;

function createProvider(issuer, people, origin) {
  return new Provider(issuer, {
    clients: [{ ...CLIENT, redirect_uris: [`${origin}/api/auth/business/callback`] }],
    adapter: createMemoryAdapter(),
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    cookies: { keys: [randomUUID()] },
    claims: { email: ['email', 'email_verified'] },
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map((k) => [k, LIFETIME_S]),
    ),
    findAccount: (_context, sub) => ({ accountId: sub, claims: () => ({ sub, ...people[sub] }) }),
  });
}

async function interact(provider, people, request, response) {
  const query = new URL(request.url, provider.issuer).searchParams;
  const finish = (result) => provider.interactionFinished(request, response, result);
  if (query.has('cancel')) return finish({ error: 'access_denied' });
  const accountId = query.get('as');
  if (!accountId) return response.setHeader('content-type', 'text/html').end(choicePage(people));
  const grant = new provider.Grant({ accountId, clientId: CLIENT.client_id });
  grant.addOIDCScope('openid email');
  return finish({ login: { accountId }, consent: { grantId: await grant.save() } });
}

/**
 * Call `register(origin)` once the server's address is known.
 * `fail(path, how)` makes addresses that begin so answer with a status, 'hang' or 'drop'.
 */
export async function startOpenid(t, people) {
  let provider;
  let fault = {};
  const server = createServer((request, response) => {
    if (fault.path && request.url.startsWith(fault.path)) {
      if (fault.how === 'drop') request.socket.destroy();
      else if (fault.how !== 'hang') response.writeHead(fault.how).end('Made-up outage');
    } else if (request.url.startsWith('/interaction/')) {
      interact(provider, people, request, response).catch((error) =>
        response.writeHead(400).end(error.message),
      );
    } else {
      provider.callback()(request, response);
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close().closeAllConnections());
  const issuer = `http://127.0.0.1:${server.address().port}`;
  return {
    issuer,
    people,
    env: {
      OIDC_ISSUER: issuer,
      OIDC_CLIENT_ID: CLIENT.client_id,
      OIDC_CLIENT_SECRET: CLIENT.client_secret,
    },
    register: (origin) => void (provider = createProvider(issuer, people, origin)),
    fail: (path, how) => void (fault = { path, how }),
  };
}

/** The test server with a provider that knows its people, and one stranger. */
export async function startWithOpenid(t, options) {
  const provider = await startOpenid(t, peopleAt(emailOf));
  const server = await startServer(t, { ...options, env: { ...provider.env, ...options?.env } });
  provider.register(server.origin);
  return { ...server, provider };
}
