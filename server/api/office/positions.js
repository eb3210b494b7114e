import pLimit from 'p-limit';
import { z } from 'zod';
import { settingsOf } from '../../db/settings.js';
import { POSITIONS_PER_REQUEST } from '../../forms/lookups.js';
import { findPositions, missingPositions } from '../../schedule/positions.js';
import { Refusal, valid } from '../../Refusal.js';
import { officeToday } from '../../schedule/calendar.js';
import { geocode, mapboxOf } from '../../services/mapbox.js';

const GEOCODING_TIMEOUT_MS = 30_000;

const todayQuery = z.object({ today: z.iso.date().optional() });
const findBody = z.object({ propertyIds: z.array(z.string()).max(POSITIONS_PER_REQUEST) });
const addressBody = z.object({ address: z.string().trim().min(1, 'Enter an address.') });

/** @type {import('../../app.js').Routes} */
export async function positionRoutes(app, { business, env }) {
  const mapbox = mapboxOf(env);
  // Two administrators who press at once must not pay twice.
  const inTurn = pLimit(1);

  /** @param {string[]} addresses */
  function lookUp(addresses) {
    if (!mapbox) throw new Refusal('conflict', 'The server has no MAPBOX_TOKEN.');
    const patience = new AbortController();
    const stopWaiting = business.clock.after(GEOCODING_TIMEOUT_MS, () => patience.abort());
    return geocode(mapbox, addresses, patience.signal).finally(stopWaiting);
  }

  app.get('/office/positions', async ({ query }) => {
    const today = officeToday(business, valid(todayQuery, query).today);
    if (!mapbox) return { available: false, waiting: [], notFound: [] };
    return { available: true, ...missingPositions(business, today) };
  });

  app.put('/office/positions', async ({ body }) => {
    const { propertyIds } = valid(findBody, body);
    return inTurn(() => findPositions(business, propertyIds, lookUp));
  });

  app.put('/office/positions/of-address', async ({ body }) => {
    const { address } = valid(addressBody, body);
    return { position: (await lookUp([address])).get(address) ?? null };
  });

  app.get('/office/map', async () => ({ mapbox, shop: settingsOf(business).shop }));
}
