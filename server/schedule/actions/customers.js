/** Adding a customer, changing one, and joining two. */
import { CUSTOMER_FIELD_NAMES, labelOf, pick } from '../../forms/fields.js';
import { differing, editCustomers, PLACE, without } from '../changes.js';
import { save } from '../edits.js';
import { hasEndedBy } from '../occurrences.js';
import { plansOfProperties } from '../plans.js';
import { propertiesAt, propertyById } from '../properties.js';
import { rowsAmong } from '../stopRecords.js';
import { asStops, formerPlaceOf } from '../stops.js';
import { counted } from '../../forms/english.js';
import { namesIn, placeInWords } from '../wording.js';
import { customerFor } from './choices.js';

/**
 * @import { Customer } from '../../forms/fields.js'
 * @import { ScheduledStop } from '../../forms/schedule.js'
 * @import { Office } from '../edits.js'
 * @import { Result } from '../perform.js'
 */

const inList = new Intl.ListFormat('en-US');

/**
 * Such as "the phone and access notes".
 * @param {object} fields
 */
export const fieldsInWords = (fields) =>
  `the ${inList.format(Object.keys(fields).map((name) => (name === 'customerName' ? 'name' : labelOf(name).toLowerCase())))}`;

/**
 * @param {Office} office
 * @param {Partial<Customer>} form
 * @returns {Result & { propertyId: string }}
 */
export function addCustomer(office, form) {
  const property = customerFor(office, form);
  const isNew = office.edits.get(`property ${property.id}`)?.before.removed;
  if (isNew) return { did: ['add', 'Added', placeInWords(property)], propertyId: property.id };
  const { warnings = [], ...changed } = editCustomer(
    office,
    { ...pick(form, ['accessNotes']), pastToo: true },
    property.id,
  );
  return {
    ...(office.edits.size > 0 && { did: ['update', 'Updated', placeInWords(property)] }),
    ...changed,
    warnings: [`${placeInWords(property)} is a customer already.`, ...warnings],
    propertyId: property.id,
  };
}

/**
 * @param {Office} office
 * @param {Partial<Customer> & { pastToo: boolean }} form
 * @param {string} id
 * @param {Partial<Customer>} [shown] What the form showed, where a visit has values of its own.
 * @returns {Result}
 */
export function editCustomer(office, { pastToo, ...form }, id, shown) {
  const { business, today } = office;
  const fields = differing(pick(form, CUSTOMER_FIELD_NAMES), shown ?? propertyById(business, id));
  if (Object.keys(fields).length === 0) return {};
  const position =
    fields.lat === undefined && fields.lng === undefined ? {} : pick(form, ['lat', 'lng']);
  const replaced = editCustomers(office, [{ id, fields: { ...fields, ...position }, pastToo }]);

  const property = propertyById(business, id);
  const isOfPlace = ['customerName', 'streetLine', 'locality'].some((name) => name in fields);
  const reach = pastToo ? ', on past visits too' : ', from now on';
  const coming = asStops(
    business,
    replaced.filter(({ date }) => date >= today),
  );
  const others = propertiesAt(business, [property])[0].filter((one) => one.id !== id);
  return {
    did: [
      'change',
      'Changed',
      `${fieldsInWords(fields)} of ${placeInWords(property)}${isOfPlace ? reach : ''}`,
    ],
    stops: coming.map(namesIn(business).stop),
    warnings: [
      ...(coming.length > 0
        ? [`This replaces what was set for ${counted(coming.length, 'single visit')}.`]
        : []),
      ...(isOfPlace && others.length > 0
        ? ['Another customer has this name and address. If they are one, join them.']
        : []),
    ],
  };
}

/**
 * Corrects the name or address that a visit has from before its house was sold, on every visit that
 * shares it. The present customer stays as it is.
 * @param {Office} office
 * @param {Partial<Customer>} form
 * @param {ScheduledStop} stop
 * @returns {Result | null} Null for a visit of the present customer.
 */
export function correctFormerPlace(office, form, stop) {
  const property = propertyById(office.business, stop.propertyId);
  const [row] = rowsAmong(office.business, 'id', [stop.id]);
  const place = row && formerPlaceOf(row, property);
  if (!place) return null;
  const fields = differing(pick(form, PLACE), stop);
  if (Object.keys(fields).length === 0) return {};
  const former = property.former.map((one) =>
    one.place === place ? { ...one, place: { ...place, ...fields } } : one,
  );
  save(office, 'property', [{ id: property.id, former }]);
  save(office, 'stop', [{ id: row.id, own: without(row.own, Object.keys(fields)) }]);
  return {
    did: [
      'change',
      'Changed',
      `${fieldsInWords(fields)} of ${placeInWords(stop)}, on past visits only`,
    ],
  };
}

/**
 * The customer that stays takes the other's plans and visits, and whatever it lacks of its details.
 * @param {Office} office
 * @param {{ propertyId: string, intoId: string }} form
 * @returns {Result}
 */
export function joinCustomers(office, { propertyId, intoId }) {
  const { business, today } = office;
  const [leaving, staying] = [propertyId, intoId].map((id) => propertyById(business, id));
  const plans = plansOfProperties(business, [propertyId]);
  const areBothServed = [plans, plansOfProperties(business, [intoId])].every((some) =>
    some.some((plan) => !hasEndedBy(plan, today)),
  );
  const stops = rowsAmong(business, 'property_id', [propertyId]);
  const lacking = CUSTOMER_FIELD_NAMES.filter((name) => !staying[name]);
  save(office, 'property', [
    { id: propertyId, removed: true, joinedTo: intoId },
    {
      id: intoId,
      ...pick(leaving, lacking),
      otherColumns: { ...leaving.otherColumns, ...staying.otherColumns },
    },
  ]);
  const joined = propertyById(business, intoId);
  save(
    office,
    'stop',
    stops.map((stop) => {
      // If either house has changed hands, a visit keeps the owner for whom it was made.
      const place = formerPlaceOf(stop, leaving) ?? pick(joined, PLACE);
      const own = { ...differing(place, formerPlaceOf(stop, joined) ?? joined), ...stop.own };
      return { id: stop.id, propertyId: intoId, own };
    }),
  );
  save(
    office,
    'plan',
    plans.map(({ id }) => ({ id, propertyId: intoId })),
  );

  const lost = /** @type {const} */ (['phone', 'accessNotes']).filter(
    (name) => leaving[name] && staying[name] && leaving[name] !== staying[name],
  );
  return {
    did: [
      'join',
      'Joined',
      `${placeInWords(leaving)}, with its ${counted(plans.length, 'plan')} and its visits, to ${placeInWords(staying)}`,
    ],
    warnings: [
      ...lost.map(
        (name) => `${labelOf(name)}: "${staying[name]}" stays, and "${leaving[name]}" goes.`,
      ),
      ...(areBothServed
        ? ['Both have a plan, and both plans go on. End one if they are the same job.']
        : []),
    ],
  };
}
