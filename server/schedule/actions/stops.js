/** Adding a stop, and editing one. */
import { CUSTOMER_FIELD_NAMES, JOB_FIELD_NAMES, pick, servicesKey } from '../../forms/fields.js';
import { Refusal } from '../../Refusal.js';
import { dayInWords, daysAfter, latest, refuseFarDay, requireComingDay } from '../calendar.js';
import { addStops, differing, editStops, orderDays, without } from '../changes.js';
import { save } from '../edits.js';
import { plansWithIds } from '../plans.js';
import { savePlans } from '../savePlans.js';
import { recordsWithIds, rowsAmong } from '../stopRecords.js';
import { asStops, chosenStops, stopsOnRoutes } from '../stops.js';
import { withTerms } from '../terms.js';
import { namesIn, slotInWords } from '../wording.js';
import { crewById, customerFor, visitWarnings } from './choices.js';
import { correctFormerPlace, editCustomer, fieldsInWords } from './customers.js';
import { placedAfter } from './order.js';
import { plansOutcome } from './plansOutcome.js';

/**
 * @import { z } from 'zod'
 * @import { Job } from '../../forms/fields.js'
 * @import { addStopForm, editStopForm, ScheduledStop } from '../../forms/schedule.js'
 * @import { Office } from '../edits.js'
 * @import { Result } from '../perform.js'
 */

/**
 * @param {Office} office
 * @param {z.output<typeof addStopForm>} form
 * @returns {Result & Required<Pick<Result, 'stops'>>}
 */
export function addStop(office, form) {
  const { business, today } = office;
  const { date, crewId, after, done } = form;
  (done ? refuseFarDay : requireComingDay)(date, today);
  crewById(business, crewId);
  const { id: propertyId } = customerFor(office, form);
  const fields = {
    ...pick(form, JOB_FIELD_NAMES),
    ...(form.accessNotes && pick(form, ['accessNotes'])),
  };
  const [id] = addStops(office, [{ propertyId, crewId, date, fields }]);
  if (after !== undefined) {
    const ids = stopsOnRoutes(business, { crewId, from: date, to: date }).map((one) => one.id);
    orderDays(office, [{ crewId, date, stopIds: placedAfter(ids, id, after) }]);
  }
  const stop = namesIn(business).stop(chosenStops(business, [id])[0]);
  return {
    did: ['add', 'Added', `${stop.customerName} for ${slotInWords(stop)}`],
    stops: [stop],
    warnings: visitWarnings(business, [{ propertyId, date }]),
  };
}

/**
 * Changes a job from this visit on: in its plan, or for a one-off on the customer's later one-offs
 * for the same services. The hour of the mowing says nothing about the watering.
 * @param {Office} office
 * @param {ScheduledStop} stop
 * @param {Partial<Job>} fields
 * @returns {Result}
 */
function editFromHere(office, stop, fields) {
  const { business, today } = office;
  const isWaiting = stop.status === 'scheduled';
  const [plan] = plansWithIds(business, [stop.planId ?? '']).values();
  if (plan) {
    const from = latest(today, isWaiting ? stop.date : daysAfter(stop.date, 1));
    const [record] = recordsWithIds(business, [stop.id], today);
    if (isWaiting)
      save(office, 'stop', [{ id: stop.id, own: without(record.own, Object.keys(fields)) }]);
    const changed = withTerms(plan, from, () => fields);
    savePlans(office, [changed]);
    if (isWaiting) editStops(office, [{ id: stop.id, fields }]);
    return plansOutcome(office, [changed], from, () => `Changes ${fieldsInWords(fields)}.`);
  }
  const condition = "date > ? AND plan_id IS NULL AND status = 'scheduled' AND NOT removed";
  const later = asStops(
    business,
    rowsAmong(business, 'property_id', [stop.propertyId], condition, stop.date),
  );
  const alike = [
    ...(isWaiting ? [stop] : []),
    ...later.filter((one) => servicesKey(one) === servicesKey(stop)),
  ];
  editStops(
    office,
    alike.map(({ id }) => ({ id, fields })),
  );
  return { stops: alike.map(namesIn(business).stop) };
}

/** @type {(first: Result['did'], second: Result['did']) => Result['did']} */
const bothDone = (first, second) =>
  first && second ? [first[0], first[1], `${first[2]}, and ${second[2]}`] : (first ?? second);

/**
 * The name, address and phone are always the customer's. Gate notes and the job are this visit's
 * alone, unless `laterToo` gives the notes to the customer and the job to the plan.
 * @param {Office} office
 * @param {z.output<typeof editStopForm>} form
 * @param {string} stopId
 * @returns {Result}
 */
export function editStop(office, { laterToo, pastToo, ...form }, stopId) {
  const { business, today } = office;
  const [stop] = chosenStops(business, [stopId]);
  const named = namesIn(business).stop(stop);
  const isFinished = stop.status !== 'scheduled';
  const { accessNotes, ...ofCustomer } = pick(form, CUSTOMER_FIELD_NAMES);
  const job = differing(pick(form, JOB_FIELD_NAMES), stop);
  const ofVisit = laterToo ? job : { ...job, ...differing({ accessNotes }, stop) };

  const tooLate = isFinished && Object.keys(ofVisit).some((name) => name !== 'priceCents');
  const reason = `It is ${stop.status}, so only its price and its customer's details can be corrected.`;
  if (tooLate && !laterToo) throw new Refusal('conflict', reason);

  const former = correctFormerPlace(office, ofCustomer, stop);
  const present = editCustomer(
    office,
    {
      ...(former ? pick(ofCustomer, ['phone']) : ofCustomer),
      ...(laterToo && { accessNotes }),
      pastToo: pastToo ?? (isFinished || stop.date < today),
    },
    stop.propertyId,
    stop,
  );
  const customer = { ...present, did: bothDone(former?.did, present.did) };
  const fields = Object.keys(ofVisit);
  if (fields.length === 0) return { ...customer, stops: customer.did ? [named] : [] };

  if (!laterToo || (isFinished && 'priceCents' in job)) {
    editStops(office, [{ id: stopId, fields: laterToo ? pick(job, ['priceCents']) : ofVisit }]);
  }
  const later = laterToo ? editFromHere(office, stop, job) : {};
  const visit = `${stop.customerName}'s visit on ${dayInWords(stop.date)}`;
  const coming = `${stop.customerName}'s visits from ${dayInWords(latest(today, stop.date))} on`;
  // The visits between a past one and today stay as they were, so the summary leaves them out.
  const isPastEdited = stop.date < today && office.edits.has(`stop ${stopId}`);
  const which = laterToo ? (isPastEdited ? `${visit} and of ${coming}` : coming) : visit;
  return {
    ...(office.edits.size > 0 && {
      did: bothDone(['change', 'Changed', `${fieldsInWords(ofVisit)} of ${which}`], customer.did),
    }),
    stops: [named],
    ...later,
    unchanged: [...(tooLate ? [{ ...named, reason }] : []), ...(later.unchanged ?? [])],
    warnings: [...(customer.warnings ?? []), ...(later.warnings ?? [])],
  };
}
