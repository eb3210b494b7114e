/** The office's week, Shorten, and the best slots for a new visit. */
import { z } from 'zod';
import { shortenForm, slotsForm } from '../../forms/routes.js';
import { valid } from '../../Refusal.js';
import { routeSearcher } from '../../routing/inWorker.js';
import { shorten } from '../../schedule/actions/shorten.js';
import { officeToday } from '../../schedule/calendar.js';
import { offerSlots } from '../../schedule/slots.js';
import { weekOf } from '../../schedule/week.js';
import { stopInHand } from '../../work/progress.js';
import { askedBy, officeRouter } from './changes.js';

const weekQuery = z.object({ date: z.iso.date('Choose a day.').optional() });

/** @type {import('../../app.js').Routes} */
export async function routeRoutes(app, { business }) {
  const { view } = officeRouter(app, business);
  const searcher = routeSearcher();

  view('week', weekQuery, ({ date, today }) => weekOf(business, date ?? today));

  app.put('/office/shorten', async (request) => {
    const form = valid(shortenForm, request.body);
    return shorten(business, askedBy(request, request.body), form, { searcher, stopInHand });
  });

  // It changes nothing. It is a PUT so that a customer's position stays out of a proxy's log.
  app.put('/office/slots', async (request) => {
    const form = valid(slotsForm, request.body);
    const today = officeToday(business, askedBy(request, null).today);
    return business.db.reading(() => ({ slots: offerSlots(business, today, form) }));
  });
}
