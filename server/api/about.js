import { settingsOf } from '../db/settings.js';

/**
 * What the app may know before anyone has signed in.
 * @type {import('../app.js').Routes}
 */
export async function aboutRoutes(app, { business }) {
  app.get('/about', async () => ({ privacyUrl: settingsOf(business).privacyUrl }));
}
