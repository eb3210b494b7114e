/** The browser build at /, and the office page at /office. */
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { mapOrigins } from './services/mapbox.js';

const PAGES_DIR = fileURLToPath(new URL('../dist', import.meta.url));

/** @type {import('./app.js').Routes} */
export async function pageRoutes(app, { env }) {
  const sources = ["'self'", 'blob:', 'data:', ...mapOrigins(env)];
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: { imgSrc: sources, connectSrc: sources, upgradeInsecureRequests: null },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(staticFiles, { root: PAGES_DIR, wildcard: false });
  for (const url of ['/office', '/office/*']) {
    app.get(url, (_request, reply) => reply.sendFile('office/index.html'));
  }
}
