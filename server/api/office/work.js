/** The office's part in the crews' work. */
import { z } from 'zod';
import { valid } from '../../Refusal.js';
import { listMissingStops, placeWork } from '../../work/missingStops.js';
import { recordForOffice } from '../../work/operations.js';
import { recentRestore, reportsSince } from '../../work/refill.js';
import { pinnedNotes } from '../../work/yards.js';
import { callerOf } from '../callers.js';
import { idOf } from '../params.js';

const placeBody = z.object({ stopId: z.string() });

/** @param {import('../../db/business.js').Business} business */
export function refillState(business) {
  const restore = recentRestore(business);
  return {
    restore: restore && { at: restore.at, backupMadeAt: restore.backupMadeAt },
    people: restore ? reportsSince(business, restore.id) : [],
    missingStops: listMissingStops(business),
  };
}

/** @type {import('../../app.js').Routes} */
export async function workRoutes(app, { business }) {
  app.get('/office/refill', async () => refillState(business));

  app.put('/office/missing-stops/:id', async (request) => {
    placeWork(business, idOf(request), valid(placeBody, request.body).stopId);
    return {};
  });

  app.get('/office/properties/:id/pinned-notes', async (request) => {
    const id = idOf(request);
    return { notes: pinnedNotes(business).filter(({ propertyId }) => propertyId === id) };
  });

  app.delete('/office/pinned-notes/:id', async (request) => {
    const id = idOf(request);
    const { stopId } = pinnedNotes(business).find((note) => note.id === id) ?? {};
    if (stopId) recordForOffice(business, callerOf(request), { type: 'unpin', stopId, noteId: id });
    return {};
  });
}
