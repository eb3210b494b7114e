import { mapboxOf } from '../services/mapbox.js';
import { signedIn } from './callers.js';

/** @type {import('../app.js').Routes} */
export async function mapRoutes(app, { business, env }) {
  const mapbox = mapboxOf(env);
  app.get('/map', { onRequest: signedIn(business) }, async () => ({ mapbox }));
}
