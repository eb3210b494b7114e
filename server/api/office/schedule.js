/** The office's routes for days, customers, plans, the history and the settings. */
import { z } from 'zod';
import { listCrews } from '../../accounts/crews.js';
import { chosenSettings, settingsOf } from '../../db/settings.js';
import { PAST_DAYS_AT_FIRST, PAST_DAYS_MAX, SEARCH_MAX_CHARACTERS } from '../../forms/lookups.js';
import * as forms from '../../forms/schedule.js';
import { settingsForm } from '../../forms/settings.js';
import { crewsOnDay, customerRecord, notDone } from '../../reports/days.js';
import { addCrew, renameCrew } from '../../schedule/actions/crews.js';
import { addCustomer, editCustomer, joinCustomers } from '../../schedule/actions/customers.js';
import { bringBackStops, cancelStops, moveChosen } from '../../schedule/actions/move.js';
import { reorderStops } from '../../schedule/actions/order.js';
import * as plans from '../../schedule/actions/plans.js';
import { pushWeek } from '../../schedule/actions/pushWeek.js';
import { repeatStops } from '../../schedule/actions/repeat.js';
import { changeSettings } from '../../schedule/actions/settings.js';
import { editStop } from '../../schedule/actions/stops.js';
import { customerRows, searchCustomers } from '../../schedule/customers.js';
import { listHistory } from '../../schedule/history.js';
import { allProperties } from '../../schedule/properties.js';
import { hasStops, usualServices } from '../../schedule/stops.js';
import {
  addOrRecordStop,
  completeStop,
  reopenStop,
  undoWithWork,
} from '../../work/officeActions.js';
import { listDeletionRequests } from '../../work/deletionRequests.js';
import { officeRouter } from './changes.js';

const HISTORY_PAGE = 100;

const noQuery = z.object({});
const dayQuery = z.object({ date: z.iso.date('Choose a day.') });
const searchQuery = z.object({ q: z.string().max(SEARCH_MAX_CHARACTERS) });
const historyQuery = z.object({ before: z.coerce.number().int().optional() });
const customerQuery = z.object({
  until: z.iso.date('Choose a day.').optional(),
  days: z.coerce.number().int().min(1).max(PAST_DAYS_MAX).default(PAST_DAYS_AT_FIRST),
});

/** @type {import('../../app.js').Routes} */
export async function scheduleRoutes(app, { business }) {
  const { change, view } = officeRouter(app, business);

  view('day', dayQuery, ({ date }) => ({
    date,
    crews: crewsOnDay(business, date),
    deletionRequests: listDeletionRequests(business),
  }));
  view('not-done', noQuery, ({ today }) => notDone(business, today));
  change('stops', forms.addStopForm, addOrRecordStop);
  change('stops/:id', forms.editStopForm, editStop);
  change('stops/:id/complete', forms.completeForm, completeStop);
  change('stops/:id/reopen', z.unknown(), reopenStop);
  change('move', forms.moveForm, moveChosen);
  change('cancel', forms.stopsForm, cancelStops);
  change('bring-back', forms.stopsForm, bringBackStops);
  change('repeat', forms.repeatForm, repeatStops);
  change('push-week', forms.pushWeekForm, pushWeek);
  change('order', forms.orderForm, reorderStops);

  view('customers', noQuery, ({ today }) => ({
    customers: customerRows(business, allProperties(business), today),
    usualServices: usualServices(business),
  }));
  view('properties', searchQuery, ({ q, today }) => searchCustomers(business, q, today));
  view('properties/:id', customerQuery, (query, id) => customerRecord(business, id, query));
  change('properties', forms.addCustomerForm, addCustomer);
  change('properties/:id', forms.editCustomerForm, editCustomer);
  change('join', forms.joinForm, joinCustomers);

  change('plans', forms.addPlanForm, plans.addPlan);
  change('plans/change', forms.changePlansForm, plans.changePlans);
  change('plans/pause', forms.pauseForm, plans.pausePlans);
  change('plans/resume', forms.plansForm, plans.resumePlans);
  change('plans/end', forms.endPlansForm, plans.endPlans);
  change('plans/raise-prices', forms.raisePricesForm, plans.raisePrices);
  change('plans/next-season', forms.nextSeasonForm, plans.startNextSeason);

  view('crews', noQuery, () => ({ crews: listCrews(business), hasStops: hasStops(business) }));
  change('crews', forms.crewForm, addCrew);
  change('crews/:id', forms.crewForm, renameCrew);

  view('history', historyQuery, ({ before }) => {
    const changes = listHistory(business, { before, limit: HISTORY_PAGE + 1 });
    return { changes: changes.slice(0, HISTORY_PAGE), more: changes.length > HISTORY_PAGE };
  });
  change('undo', forms.undoForm, undoWithWork);

  view('settings', noQuery, () => ({
    ...settingsOf(business),
    timeZoneChosen: 'timeZone' in chosenSettings(business),
  }));
  change('settings', settingsForm, (office, form) => ({
    ...changeSettings(office, form),
    ...settingsOf(business),
  }));
}
