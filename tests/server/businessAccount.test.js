/** The business sign-in, against a real OpenID Connect provider. */
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { describe, test } from 'node:test';
import { nanoid } from 'nanoid';
import { changeUser, eraseUser, userByEmail } from '../../server/accounts/accounts.js';
import { verifiedEmail } from '../../server/services/openidClaims.js';
import { replyIn, RETURN_TO } from '../../src/utils/rules/businessSignIn.js';
import { challengeOf, newAttempt } from '../../src/utils/rules/pkce.js';
import { call } from '../support/apiClient.js';
import { emailOf, startServer } from '../support/business.js';
import { startWithOpenid } from '../support/openid.js';
import { chooseAtProvider } from '../support/openidVisit.js';

const BASE = '/auth/business';
const OFFICE = '/office/session/business';

const codeOf = ({ body }) => body.error?.code;
const follow = (url) => fetch(url, { redirect: 'manual' });

async function setUp(t, options) {
  const server = await startWithOpenid(t, options);
  const post = (path, body) => call(server.origin, 'POST', path, { body });

  async function start(fields) {
    const { state, codeVerifier } = newAttempt(nanoid);
    const codeChallenge = challengeOf(codeVerifier);
    const body = { returnTo: RETURN_TO.native, state, codeChallenge, ...fields };
    return { ...(await post(`${BASE}/start`, body)), state, codeVerifier };
  }

  /** As far as the link that opens the app. */
  async function visit(choice, beforeCallback) {
    const { body, state, codeVerifier } = await start();
    const callback = await chooseAtProvider(body.url, choice);
    await beforeCallback?.(callback);
    const link = (await follow(callback)).headers.get('location');
    return { callback, link, state, exchange: { code: replyIn(link)?.code, codeVerifier } };
  }

  const finish = (exchange, base = BASE) => post(`${base}/finish`, exchange);
  return {
    ...server,
    start,
    visit,
    finish,
    signIn: async (...steps) => finish((await visit(...steps)).exchange),
    links: () => server.business.db.all('SELECT subject FROM identities').length,
  };
}

test('it is offered only when it is set up, and half a set-up stops the server', async (t) => {
  const plain = await startServer(t);
  assert.deepEqual((await call(plain.origin, 'GET', BASE)).body, { available: false });
  assert.equal((await call(plain.origin, 'POST', `${BASE}/start`, { body: {} })).status, 404);
  assert.deepEqual((await call((await setUp(t)).origin, 'GET', BASE)).body, { available: true });

  const env = { OIDC_ISSUER: 'http://provider.test', OIDC_CLIENT_ID: 'id' };
  await assert.rejects(startServer(t, { env }), /also needs OIDC_CLIENT_SECRET/);
  await assert.rejects(startServer(t, { env: { ...env, OIDC_CLIENT_SECRET: 's' } }), /https/);
});

test('a verified email signs in, and no token travels in a URL', async (t) => {
  const { visit, finish, origin } = await setUp(t);
  const { link, state, exchange } = await visit(emailOf('lead'));
  assert.equal(link, `app.lawncarecrew://signed-in#code=${exchange.code}&state=${state}`);

  const { user, accessToken, refreshToken } = (await finish(exchange)).body;
  assert.equal(user.displayName, 'Test Lead');
  assert.ok(accessToken);
  const refresh = (token) =>
    call(origin, 'POST', '/auth/refresh', { body: { refreshToken: token } });
  assert.equal((await refresh(refreshToken)).status, 200);
  assert.equal((await refresh(exchange.code)).status, 401);
});

test('the provider is asked with PKCE, state and nonce, at the public address', async (t) => {
  const { start } = await setUp(t, { env: { PUBLIC_URL: 'https://crew.example.test/' } });
  const { body, state } = await start();
  const asked = Object.fromEntries(new URL(body.url).searchParams);

  assert.equal(asked.redirect_uri, 'https://crew.example.test/api/auth/business/callback');
  assert.equal(asked.code_challenge_method, 'S256');
  assert.ok(asked.nonce && asked.state && asked.state !== state);
});

test('after the first time, the subject counts and the email does not', async (t) => {
  const { signIn, provider } = await setUp(t);
  provider.people.lead.email = 'LEAD@example.test';
  assert.equal((await signIn('LEAD@example.test')).body.user.displayName, 'Test Lead');

  provider.people.lead = { email: 'renamed@example.test', email_verified: false };
  provider.people.successor = { email: emailOf('lead'), email_verified: true };

  assert.equal((await signIn('renamed@example.test')).body.user.displayName, 'Test Lead');
  assert.equal(codeOf(await signIn(emailOf('lead'))), 'signInRefused');
});

test('each way to be turned down has its own code, and links nothing', async (t) => {
  const { signIn, provider, business, links } = await setUp(t);
  provider.people.lead.email_verified = false;
  await changeUser(business, emailOf('member'), { active: false });

  assert.equal(codeOf(await signIn(emailOf('stranger'))), 'noAccount');
  assert.equal(codeOf(await signIn('Cancel')), 'signInCancelled');
  assert.equal(codeOf(await signIn(emailOf('lead'))), 'emailUnverified');
  assert.equal(codeOf(await signIn(emailOf('member'))), 'accountDeactivated');
  assert.equal(links(), 0);
});

test("the server's log says why an email was not taken as verified", async (t) => {
  const { signIn, provider, app } = await setUp(t);
  const logged = [];
  t.mock.method(app.log, 'child', () => app.log);
  t.mock.method(app.log, 'error', (text) => logged.push(text));
  provider.people.lead.email_verified = false;

  await signIn(emailOf('lead'));

  assert.match(logged.join(), /claim email_verified is false/);
});

test('erasing an account forgets its identity', async (t) => {
  const { signIn, business, links } = await setUp(t);
  await signIn(emailOf('member'));
  assert.equal(links(), 1);

  await eraseUser(business, userByEmail(business, emailOf('member')).id);

  assert.equal(links(), 0);
  assert.equal(codeOf(await signIn(emailOf('member'))), 'noAccount');
});

test('a code is good once, for two minutes, and only with its verifier', async (t) => {
  let skippedMs = 0;
  const { visit, finish } = await setUp(t, { now: () => Date.now() + skippedMs });
  const exchangeOf = async () => (await visit(emailOf('lead'))).exchange;

  const used = await exchangeOf();
  assert.equal((await finish(used)).status, 200);
  assert.equal(codeOf(await finish(used)), 'signInRefused');

  const stolen = await exchangeOf();
  assert.equal(codeOf(await finish({ ...stolen, codeVerifier: 'x'.repeat(43) })), 'signInRefused');
  assert.equal(codeOf(await finish(stolen)), 'signInRefused');

  const late = await exchangeOf();
  skippedMs = 120_000;
  assert.equal(codeOf(await finish(late)), 'signInRefused');
});

test('a callback with a wrong or used state leads nowhere', async (t) => {
  const { visit } = await setUp(t);
  const altered = await visit(emailOf('lead'), (url) => url.searchParams.set('state', 'wrong'));
  assert.equal(altered.link, null);

  const again = await follow((await visit(emailOf('lead'))).callback);
  assert.equal(again.status, 400);
  assert.match(await again.text(), /start again[^]*empieza de nuevo/);
});

test("the provider's code from another sign-in is refused", async (t) => {
  const { start, signIn } = await setUp(t);
  const other = await chooseAtProvider((await start()).body.url, emailOf('lead'));

  const swapped = (url) => url.searchParams.set('code', other.searchParams.get('code'));
  assert.equal(codeOf(await signIn(emailOf('member'), swapped)), 'signInRefused');
});

test('an ID token with another nonce is refused', async (t) => {
  const { start, finish } = await setUp(t);
  const { body, codeVerifier } = await start();
  const url = new URL(body.url);
  url.searchParams.set('nonce', 'another');

  const back = await follow(await chooseAtProvider(url, emailOf('lead')));
  const { code } = replyIn(back.headers.get('location'));
  assert.equal(codeOf(await finish({ code, codeVerifier })), 'signInRefused');
});

test('a foreign redirect is refused', async (t) => {
  const { start } = await setUp(t);
  for (const returnTo of ['https://other.test/', '//other.test', 'app.lawncarecrew://other', '']) {
    assert.equal((await start({ returnTo })).status, 422);
  }
});

test('only an administrator gets the office cookie', async (t) => {
  const { visit, finish } = await setUp(t);
  const enter = async (who) => finish((await visit(emailOf(who))).exchange, OFFICE);

  assert.match((await enter('admin')).headers.get('set-cookie'), /^office=.*HttpOnly/);
  const refused = await enter('lead');
  assert.deepEqual([refused.status, refused.headers.get('set-cookie')], [403, null]);
});

test('a wrong client secret is a refusal', async (t) => {
  const { signIn } = await setUp(t, { env: { OIDC_CLIENT_SECRET: 'mistyped' } });
  assert.equal(codeOf(await signIn(emailOf('lead'))), 'signInRefused');
});

describe('a provider that is down', { concurrency: true }, () => {
  for (const how of [503, 'drop', 'hang']) {
    test(`${how}, at the start`, async (t) => {
      const { start, provider, signIn } = await setUp(t);
      provider.fail('/', how);
      assert.equal(codeOf(await start()), 'providerDown');
      provider.fail();
      assert.equal((await signIn(emailOf('lead'))).status, 200);
    });

    for (const path of ['/token', '/me']) {
      test(`${how}, at ${path}`, async (t) => {
        const { signIn, provider } = await setUp(t);
        provider.fail(path, how);
        assert.equal(codeOf(await signIn(emailOf('lead'))), 'providerDown');
      });
    }
  }
});

test("Google's and Microsoft's claims are trusted only where they prove the address", () => {
  const google = 'https://accounts.google.com';
  const microsoft = 'https://login.microsoftonline.com/made-up-tenant/v2.0';
  const email = 'ana@example.test';
  const cases = [
    [google, { email: 'made.up@gmail.com', email_verified: true }, 'made.up@gmail.com'],
    [google, { email, email_verified: true, hd: 'example.test' }, email],
    [google, { email, email_verified: true }, null],
    [google, { email, email_verified: false, hd: 'example.test' }, null],
    [microsoft, { email, xms_edov: true }, email],
    [microsoft, { email, xms_edov: '1' }, email],
    [microsoft, { email, xms_edov: '0' }, null],
    [microsoft, { email, xms_edov: false, email_verified: true }, null],
    [microsoft, { email, preferred_username: email }, null],
    ['https://provider.test', { email, xms_edov: true }, null],
    ['https://provider.test', { email, email_verified: 'false' }, null],
    ['https://provider.test', { email: 'ana', email_verified: true }, null],
  ];
  for (const [issuer, claims, trusted] of cases) {
    assert.equal(verifiedEmail(issuer, claims).email, trusted, JSON.stringify([issuer, claims]));
  }
});

test("the app's challenge is the verifier's SHA-256 in base64url", () => {
  for (let n = 0; n < 50; n++) {
    const verifier = String(n).repeat(43).slice(0, 60);
    assert.equal(challengeOf(verifier), createHash('sha256').update(verifier).digest('base64url'));
  }
});
