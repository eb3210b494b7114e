/** The HTTP server: the API under /api, and the two pages. */
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import Fastify from 'fastify';
import { aboutRoutes } from './api/about.js';
import { authRoutes } from './api/auth.js';
import { businessAccountRoutes } from './api/businessAccount.js';
import { copyRoutes } from './api/copies.js';
import { crewRoutes } from './api/crew.js';
import { sendError } from './api/errors.js';
import { addFaultSwitch } from './api/faults.js';
import { linkRoutes } from './api/links.js';
import { mapRoutes } from './api/map.js';
import { officeRoutes } from './api/office/index.js';
import { photoRoutes } from './api/photos.js';
import { pushRoutes } from './api/push.js';
import { uploadRoutes } from './api/uploads.js';
import { followChanges } from './work/changes.js';
import { pageRoutes } from './api/pages.js';
import { Refusal, refuse } from './Refusal.js';
import { layOutVisits } from './schedule/followPlans.js';

/**
 * @import { Business } from './db/business.js'
 * @typedef {{ business: Business, changes: import('./work/changes.js').ChangeFeed, env: NodeJS.ProcessEnv }} Context
 * @typedef {import('fastify').FastifyPluginAsync<Context>} Routes
 */

const IDLE_CONNECTION_MS = 120_000;
const OLDEST_WIRE_VERSION = 1;

const ROUTES = [
  aboutRoutes,
  authRoutes,
  linkRoutes,
  businessAccountRoutes,
  crewRoutes,
  copyRoutes,
  uploadRoutes,
  photoRoutes,
  mapRoutes,
  pushRoutes,
  officeRoutes,
];

/**
 * @param {Business} business
 * @param {object} [options]
 * @param {{ cert: Buffer, key: Buffer }} [options.tls]
 * @param {boolean} [options.faultSwitch]
 * @param {NodeJS.ProcessEnv} [options.env] The outside services' settings.
 */
export async function buildApp(business, { tls, faultSwitch = false, env = {} } = {}) {
  const app = Fastify({
    ...(tls && { https: tls }),
    // Without a certificate the server is on loopback, where only a TLS proxy reaches it.
    trustProxy: tls ? false : 'loopback',
    connectionTimeout: IDLE_CONNECTION_MS,
    forceCloseConnections: true,
    logger: { level: 'error', stream: process.stderr },
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal('notFound', 'There is nothing at this address.');
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(cookie);
  if (faultSwitch) addFaultSwitch(app);

  const changes = followChanges(business);
  app.addHook('onClose', async () => changes.close());
  const context = { business, changes, env };
  await app.register(pageRoutes, context);
  await app.register(
    async (api) => {
      // The pages' policy headers would triple the size of a poll's reply, and mean nothing here.
      api.addHook('onRequest', async ({ headers }, reply) => {
        reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' });
        if (Number(headers['x-wire-version'] ?? 1) < OLDEST_WIRE_VERSION) throw refuse('updateApp');
        business.db.requireInPlace();
      });
      api.addHook('onRequest', async ({ log }) => {
        try {
          layOutVisits(business);
        } catch (error) {
          // The visits are laid out a week further than phones read, so a full disk stops nobody.
          log.warn(error);
        }
      });
      api.get('/health', async () => ({ service: 'lawn-care-crew' }));
      for (const routes of ROUTES) await api.register(routes, context);
    },
    { prefix: '/api' },
  );
  return app;
}
