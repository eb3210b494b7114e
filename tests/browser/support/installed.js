/** A server that can be stopped, and a phone's browser that can be closed, each started again. */
import { buildApp } from '../../../server/app.js';
import { scratchDir, seedBusiness } from '../../support/business.js';
import { launchWithProfile } from './chromium.js';
import { openPhone, PHONE } from './phone.js';

export async function restartableServer(t, options) {
  const seeded = await seedBusiness(t, options);
  let app;
  /** `build` is another release's buildApp. */
  async function listen(port, build = buildApp) {
    app = await build(seeded.business);
    return app.listen({ host: '127.0.0.1', port });
  }
  const origin = await listen(0);
  const shutDown = () => app.close();
  t.after(shutDown);
  return {
    ...seeded,
    origin,
    shutDown,
    startUp: (build) => listen(Number(new URL(origin).port), build),
  };
}

/** Gives a function that starts the browser, after closing it if it is open. */
export function installedApp(t, server) {
  let context;
  t.after(() => context?.close());
  const profile = scratchDir(t);
  return async (who) => {
    await context?.close();
    context = await launchWithProfile(profile, PHONE);
    return openPhone(t, server, who, { context });
  };
}

export const offlineCopyReady = ({ page }) =>
  page.evaluate(async () => void (await navigator.serviceWorker.ready));
