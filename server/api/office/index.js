import { signedIn } from '../callers.js';
import { downloadRoutes } from './download.js';
import { liveRoutes } from './live.js';
import { peopleRoutes } from './people.js';
import { positionRoutes } from './positions.js';
import { reportRoutes } from './reports.js';
import { routeRoutes } from './routes.js';
import { scheduleRoutes } from './schedule.js';
import { serverRoutes } from './server.js';
import { sheetRoutes } from './sheet.js';
import { workRoutes } from './work.js';

const OFFICE_ROUTES = [
  liveRoutes,
  scheduleRoutes,
  routeRoutes,
  sheetRoutes,
  downloadRoutes,
  peopleRoutes,
  reportRoutes,
  positionRoutes,
  workRoutes,
  serverRoutes,
];

/** @type {import('../../app.js').Routes} */
export async function officeRoutes(app, { business, changes, env }) {
  app.addHook('onRequest', signedIn(business, { office: true }));
  for (const routes of OFFICE_ROUTES) await app.register(routes, { business, changes, env });
}
