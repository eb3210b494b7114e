/** What the office's actions share: finding what was chosen, and saying what was left. */
import { listCrews } from '../../accounts/crews.js';
import { grouped } from '../../db/bulk.js';
import { CUSTOMER_FIELD_NAMES, pick } from '../../forms/fields.js';
import { Refusal } from '../../Refusal.js';
import { dayInWords, earliest, latest } from '../calendar.js';
import { differing, editCustomers } from '../changes.js';
import { save } from '../edits.js';
import { hasEndedBy, isPausedOn } from '../occurrences.js';
import { planIdsOf, plansWithIds } from '../plans.js';
import { newProperties, propertiesAt, propertyById, propertyIdsOf } from '../properties.js';
import { isOnRoute } from '../stopRecords.js';
import { stopsOfProperties } from '../stops.js';
import { namesIn, placeInWords } from '../wording.js';

/**
 * @import { Business } from '../../db/business.js'
 * @import { Customer } from '../../forms/fields.js'
 * @import { ScheduledStop } from '../../forms/schedule.js'
 * @import { Office } from '../edits.js'
 */

/**
 * @param {Business} business
 * @param {string} id
 */
export function crewById(business, id) {
  const crew = listCrews(business).find((one) => one.id === id);
  if (!crew) throw new Refusal('notFound', 'The server does not know this crew.');
  return crew;
}

/**
 * The customer that a form names. A typed one who is known already, in any spelling, is that
 * customer, and gains what was missing. Any other is added.
 * @param {Office} office
 * @param {Partial<Customer> & { propertyId?: string }} form
 */
export function customerFor(office, form) {
  const { business } = office;
  if (form.propertyId) return propertyById(business, form.propertyId);
  const typed = {
    customerName: '',
    streetLine: '',
    locality: '',
    ...pick(form, CUSTOMER_FIELD_NAMES),
  };
  const [found] = propertiesAt(business, [typed]);
  if (found.length === 0) return save(office, 'property', newProperties(business, [typed]))[0];
  if (found.length > 1) {
    const towns = found.map(({ locality }) => locality || 'no town').join('; ');
    throw new Refusal(
      'invalid',
      `More than one customer is ${placeInWords(typed)}: ${towns}. Choose one, or give the town.`,
    );
  }
  const [property] = found;
  const missing = CUSTOMER_FIELD_NAMES.filter(
    (name) => typed[name] && (!property[name] || name === 'phone'),
  );
  const fields = differing(pick(typed, missing), property);
  // A town that was missing does not move the place.
  editCustomers(office, [
    {
      id: property.id,
      fields: { ...(fields.locality && pick(property, ['lat', 'lng'])), ...fields },
      pastToo: true,
    },
  ]);
  return propertyById(business, property.id);
}

/**
 * Parts the stops that an action takes from those that it leaves, with the reason.
 * @param {Business} business
 * @param {ScheduledStop[]} stops
 * @param {(stop: ScheduledStop) => string | false} reasonToLeave
 */
export function sortOut(business, stops, reasonToLeave) {
  const names = namesIn(business);
  const reasons = stops.map(reasonToLeave);
  return {
    taken: stops.filter((_, n) => !reasons[n]),
    unchanged: reasons.flatMap((reason, n) => (reason ? { ...names.stop(stops[n]), reason } : [])),
  };
}

/**
 * Names each customer who has two visits on one of these days, or a visit that its plan excludes.
 * @param {Business} business
 * @param {{ propertyId: string, date: string }[]} visits
 */
export function visitWarnings(business, visits) {
  if (visits.length === 0) return [];
  /** @type {(visit: { propertyId: string, date: string }) => string} */
  const keyOf = ({ propertyId, date }) => propertyId + date;
  const dates = [...new Set(visits.map(({ date }) => date))];
  const range = { from: earliest(...dates), to: latest(...dates) };
  const wanted = new Set(visits.map(keyOf));
  const stops = stopsOfProperties(business, propertyIdsOf(visits), range).filter(
    (stop) => isOnRoute(stop) && wanted.has(keyOf(stop)),
  );
  const plans = plansWithIds(business, planIdsOf(stops));

  return [...grouped(stops, keyOf).values()].flatMap((alike) => {
    const [{ customerName, date, planId }] = alike;
    const day = dayInWords(date);
    if (alike.length > 1) return `${customerName} has more than one visit on ${day}.`;
    const plan = plans.get(planId ?? '');
    if (!plan) return [];
    if (isPausedOn(plan, date)) return `${customerName}'s plan is paused on ${day}.`;
    return hasEndedBy(plan, date) ? `${customerName}'s plan has ended by ${day}.` : [];
  });
}
