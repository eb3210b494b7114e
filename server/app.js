/** The HTTP server: the API under /api, the browser build at / and the office page at /office. */
import { EventEmitter } from 'node:events';
import { fileURLToPath } from 'node:url';
import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import Fastify from 'fastify';
import { authRoutes } from './api/auth.js';
import { crewRoutes } from './api/crew.js';
import { sendError } from './api/errors.js';
import { addFaultSwitch } from './api/faults.js';
import { officeRoutes } from './api/office.js';
import { photoRoutes } from './api/photos.js';
import { Refusal } from './Refusal.js';

/**
 * @import { Business } from './data/business.js'
 * @typedef {import('fastify').FastifyPluginAsync<{ business: Business, changes: EventEmitter }>} Routes
 */

const PAGES_DIR = fileURLToPath(new URL('../dist', import.meta.url));
const IDLE_CONNECTION_MS = 120_000;

/**
 * @param {Business} business
 * @param {{ tls?: { cert: Buffer, key: Buffer }, faultSwitch?: boolean }} [options]
 */
export async function buildApp(business, { tls, faultSwitch = false } = {}) {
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

  const local = ["'self'", 'blob:', 'data:'];
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: { imgSrc: local, connectSrc: local, upgradeInsecureRequests: null },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(cookie);
  if (faultSwitch) addFaultSwitch(app);

  await app.register(staticFiles, { root: PAGES_DIR, wildcard: false });
  for (const url of ['/office', '/office/']) {
    app.get(url, (_request, reply) => reply.sendFile('server/office/index.html'));
  }

  // One listener for each open office page.
  const changes = new EventEmitter().setMaxListeners(0);
  await app.register(
    async (api) => {
      api.addHook('onRequest', async (_request, reply) => {
        reply.header('cache-control', 'no-store');
      });
      api.get('/health', async () => ({ service: 'lawn-care-crew' }));
      for (const routes of [authRoutes, crewRoutes, photoRoutes, officeRoutes]) {
        await api.register(routes, { business, changes });
      }
    },
    { prefix: '/api' },
  );
  return app;
}
