/** The browser build at /, and the office page at /office. */
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import { mapOrigins } from '../services/mapbox.js';

const PAGES_DIR = fileURLToPath(new URL('../../dist', import.meta.url));
const HASHED_DIR = path.join(PAGES_DIR, 'assets', path.sep);

/**
 * A file whose name holds its hash never changes. The rest name those files, so they are checked.
 * @param {string} file
 */
function cachingOf(file) {
  if (file.startsWith(HASHED_DIR)) return 'public, max-age=31536000, immutable';
  // The installed app keeps a page only if its checksum is right, so no proxy may add to it.
  return file.endsWith('.html') ? 'no-cache, no-transform' : 'no-cache';
}

/** @type {import('../app.js').Routes} */
export async function pageRoutes(app, { env }) {
  const sources = ["'self'", 'blob:', 'data:', ...mapOrigins(env)];
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: { imgSrc: sources, connectSrc: sources, upgradeInsecureRequests: null },
    },
    strictTransportSecurity: { includeSubDomains: false },
    // A Mapbox token that is restricted to this site needs to see the origin.
    referrerPolicy: { policy: 'strict-origin' },
  });
  await app.register(staticFiles, {
    root: PAGES_DIR,
    wildcard: false,
    cacheControl: false,
    setHeaders: (reply, file) => reply.header('cache-control', cachingOf(file)),
  });
  for (const url of ['/office', '/office/*']) {
    app.get(url, (_request, reply) => reply.sendFile('office/index.html'));
  }
}
