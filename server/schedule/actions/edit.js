/** Adding a stop, editing one, and correcting a customer. */
import { isDeepStrictEqual } from 'node:util';
import { addressOf, BACKWARD_WINDOW, localityOf, windowRunsForward } from '../../forms/schedule.js';
import { Refusal } from '../../Refusal.js';
import { refusePastDay } from '../calendar.js';
import { changeSchedule, editOf } from '../edits.js';
import {
  BLANK_VISIT,
  chosenEntries,
  detailsOf,
  entriesWhere,
  propertiesBy,
  propertyById,
  servicesKey,
  VISIT_FIELDS,
} from '../entries.js';
import { stopSeed, unusedIds } from '../../db/ids.js';
import { corrected, detailsAfterCorrection, inOtherTowns, newProperty } from '../places.js';
import { spellingKey } from '../spelling.js';
import { placeInWords, slotInWords, stopCount } from '../wording.js';
import { doubleVisitWarnings } from './doubles.js';
import { crewById, namesFor } from './outcome.js';

/**
 * @import { z } from 'zod'
 * @import { addStopForm, editStopForm, placeForm, Visit } from '../../forms/schedule.js'
 * @import { Business } from '../../db/business.js'
 * @import { Entry, Property } from '../entries.js'
 * @import { Office, Result } from './outcome.js'
 * @typedef {Partial<z.output<typeof placeForm>>} PlaceFields
 */

/**
 * The visit's fields that a form gives, and that differ from these.
 * @param {Partial<Visit>} form
 * @param {Partial<Visit>} [present]
 * @returns {Partial<Visit>}
 */
const visitFieldsOf = (form, present = {}) =>
  Object.fromEntries(
    VISIT_FIELDS.filter(
      (field) => form[field] !== undefined && !isDeepStrictEqual(form[field], present[field]),
    ).map((field) => [field, form[field]]),
  );

/**
 * A typed customer who is known already, in any spelling, is that customer.
 * @param {Business} business
 * @param {PlaceFields} form
 * @returns {{ property: Property, own?: object }} `own` is an address for this stop alone.
 */
function typedProperty({ db }, { customerName = '', streetLine = '', locality = '', phone }) {
  const place = { customerName, streetLine, addressLine: addressOf(streetLine, locality) };
  const key = spellingKey(place);
  const [found] = propertiesBy(db, 'spelling_key', [key]);
  const known = found ?? newProperty(unusedIds(db, 'properties', [key])[0], key, place);
  const property = { ...known, phone: phone || known.phone };
  if (inOtherTowns(place, known)) {
    return { property, own: { streetLine, addressLine: place.addressLine, lat: null, lng: null } };
  }
  return { property: locality && !localityOf(known) ? corrected(property, place) : property };
}

/**
 * @param {Office} office
 * @param {z.output<typeof addStopForm>} form
 * @returns {Result}
 */
export function addStop({ business, today }, form) {
  const { db } = business;
  const { date, crewId } = form;
  refusePastDay(date, today);
  const crew = crewById(business, crewId).name;
  const { property, own } = form.propertyId
    ? { property: propertyById(db, form.propertyId), own: undefined }
    : typedProperty(business, form);

  const [latest] = db.all(
    `SELECT details ->> 'accessNotes' AS accessNotes FROM stops
    WHERE property_id = ? ORDER BY date DESC LIMIT 1`,
    property.id,
  );
  const details = { ...BLANK_VISIT, ...(!own && latest), ...visitFieldsOf(form), ...own };
  const [id] = unusedIds(db, 'stops', [stopSeed(form, property.key, details)]);
  changeSchedule(business, {
    properties: form.propertyId ? [] : [property],
    stops: [
      {
        ...{ id, crewId, date, propertyId: property.id, details: JSON.stringify(details) },
        ...{ kind: 'add', extras: '{}', placement: 1, cancelled: 0, status: 'scheduled' },
        sequence: null,
      },
    ],
  });
  const { customerName, streetLine } = property;
  const stops = [{ id, customerName, streetLine, crew, date }];
  return {
    did: ['add', 'Added', `${customerName} for ${slotInWords({ crew, date })}`],
    stops,
    warnings: doubleVisitWarnings(business, stops),
  };
}

/**
 * Corrects a customer on every visit, finished ones too. A correction that makes the customer the
 * same as another joins the two.
 * @param {Office} office
 * @param {string} id
 * @param {PlaceFields} form
 * @param {Entry} [seenOn] The stop whose form this is, since it may have a spelling of its own.
 * @returns {Result}
 */
export function correctProperty({ business }, id, form, seenOn) {
  const { db } = business;
  const property = propertyById(db, id);
  const seen = { ...property, ...(seenOn && detailsOf(seenOn)) };
  const { customerName = seen.customerName, streetLine = seen.streetLine } = form;
  const { locality = localityOf(seen), phone = seen.phone } = form;
  const name = customerName !== seen.customerName;
  const address = streetLine !== seen.streetLine || locality !== localityOf(seen);
  if (!name && !address && phone === seen.phone) return {};

  const fields = {
    phone,
    ...(name && { customerName }),
    ...(address && { streetLine, addressLine: addressOf(streetLine, locality) }),
  };
  const next = corrected(property, fields);
  const [other] = [...propertiesBy(db, 'spelling_key', [next.key])].filter((one) => one.id !== id);
  const kept = other ? corrected(other, { ...fields, phone: phone || other.phone }) : next;
  changeSchedule(business, {
    properties: [kept],
    stops: entriesWhere(db, 'property_id = ?', id).flatMap((entry) => {
      const details = detailsAfterCorrection(entry, { name, address });
      if (!other && isDeepStrictEqual(details, detailsOf(entry))) return [];
      return editOf(entry, 'edit', { propertyId: kept.id, details: JSON.stringify(details) });
    }),
  });
  return {
    did: ['correct', 'Corrected', `${placeInWords(kept)} on every visit`],
    warnings: other ? ['That customer is already known, so the visits of both are joined.'] : [],
  };
}

/**
 * Access notes belong to the place, so they reach all of its later visits. The rest reaches those
 * for the same services: the hour of the mowing says nothing about the watering.
 * @param {Business} business
 * @param {Entry} first
 * @param {Partial<Visit>} fields
 */
function laterVisits({ db }, first, fields) {
  const services = servicesKey(detailsOf(first));
  const waiting = `property_id = ? AND date >= ? AND stops.id <> ? AND status = 'scheduled' AND NOT cancelled`;
  return entriesWhere(db, waiting, first.propertyId, first.date, first.id).map((entry) => {
    const isAlike = entry.date > first.date && servicesKey(detailsOf(entry)) === services;
    return { entry, fields: isAlike ? fields : { accessNotes: fields.accessNotes } };
  });
}

/**
 * @param {Office} office
 * @param {string} stopId
 * @param {z.output<typeof editStopForm>} form
 * @returns {Result}
 */
export function editStop(office, stopId, form) {
  const { business } = office;
  const [seen] = chosenEntries(business.db, [stopId]);
  const correction = correctProperty(office, seen.propertyId, form, seen);
  const [first] = chosenEntries(business.db, [stopId]);
  const fields = visitFieldsOf(form, detailsOf(first));
  const hasVisitFields = Object.keys(fields).length > 0;
  const isFinished = first.status !== 'scheduled';
  const reason = `It is ${first.status}, so only its customer's name, address and phone can be corrected.`;
  if (hasVisitFields && isFinished && !form.laterToo) throw new Refusal('conflict', reason);

  const edited = [
    ...(isFinished ? [] : [{ entry: first, fields }]),
    ...(form.laterToo ? laterVisits(business, first, fields) : []),
  ].flatMap(({ entry, fields: given }) => {
    const present = detailsOf(entry);
    const details = { ...present, ...visitFieldsOf(given) };
    if (!windowRunsForward(details)) throw new Refusal('invalid', BACKWARD_WINDOW);
    return isDeepStrictEqual(details, present)
      ? []
      : { ...entry, details: JSON.stringify(details) };
  });
  const names = namesFor(business, [first]);
  const stop = names.stop(first);
  if (edited.length > 0) {
    changeSchedule(business, { stops: edited.map((entry) => editOf(entry, 'edit', {})) });
  }

  const unchanged = hasVisitFields && isFinished ? [{ ...stop, reason }] : [];
  if (edited.length === 0) return { ...correction, unchanged, stops: correction.did ? [stop] : [] };
  const also = correction.did ? `, with the customer's details on every visit` : '';
  const what = `${stopCount(edited.length)} of ${stop.customerName}${also}`;
  return {
    ...correction,
    did: ['change', 'Changed', what],
    stops: edited.map(names.stop),
    unchanged,
  };
}
