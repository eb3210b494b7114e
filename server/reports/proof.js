/** The proof of a visit. */
import { decidingChange } from '../../src/utils/rules/stops.js';
import { settingsOf } from '../db/settings.js';
import { pick } from '../forms/fields.js';
import { namesIn } from '../schedule/wording.js';
import { stopById } from '../work/stops.js';

/** @param {import('../../src/utils/rules/snapshot.js').Stop} stop */
export const keptPhotos = (stop) => stop.photos.filter(({ received }) => received !== 'erased');

/**
 * Only what a customer may see: each field is named here, so a new one never leaks.
 * @param {import('../db/business.js').Business} business
 * @param {string} stopId
 * @returns {import('../forms/reports.js').Proof}
 */
export function proofOf(business, stopId) {
  const stop = stopById(business, stopId);
  const enteredByOffice = stop.status === 'completed' && Boolean(decidingChange(stop)?.byOffice);
  return {
    ...pick(stop, ['propertyId', 'customerName', 'addressLine', 'date', 'services', 'status']),
    businessName: settingsOf(business).name,
    extraWork: stop.extraWork.map(({ service }) => service),
    completedAt: enteredByOffice ? null : stop.completedAt,
    enteredByOffice,
    crewName: namesIn(business).slot(stop).crew,
    photos: keptPhotos(stop).map((photo) => pick(photo, ['id', 'phase', 'at', 'received'])),
  };
}
