/** The proof of a visit. */
import { namesIn } from '../schedule/wording.js';
import { stopById } from '../work/stops.js';

/**
 * @import { Proof } from '../forms/records.js'
 * @import { Business } from '../db/business.js'
 */

/**
 * Only what a customer may see: each field is named here, so a new one never leaks.
 * @param {Business} business
 * @param {string} stopId
 * @returns {Proof}
 */
export function proofOf(business, stopId) {
  const stop = stopById(business, stopId);
  return {
    propertyId: stop.propertyId,
    customerName: stop.customerName,
    addressLine: stop.addressLine,
    date: stop.date,
    services: stop.services,
    status: stop.status,
    completedAt: stop.completedAt,
    crewName: namesIn(business).slot(stop).crew,
    photos: keptPhotos(stop).map(({ id, phase, at, received }) => ({ id, phase, at, received })),
  };
}

/** @param {import('../../src/utils/rules/snapshot.js').Stop} stop */
export const keptPhotos = (stop) => stop.photos.filter(({ received }) => received !== 'erased');
