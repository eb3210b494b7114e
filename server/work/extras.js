/** Extra work: what a lead added to a stop, which the office prices. */
import { byId, readEach } from '../db/bulk.js';
import { moneyInWords } from '../forms/fields.js';
import { Refusal } from '../Refusal.js';
import { dayInWords, daysAfter } from '../schedule/calendar.js';
import { editStops } from '../schedule/changes.js';
import { placementsOf } from '../schedule/placements.js';
import { stopsWithIds } from '../schedule/stops.js';
import { recordForOffice } from './operations.js';
import { stopById, withWork } from './stops.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { ScheduledStop } from '../forms/schedule.js'
 * @import { Office } from '../schedule/edits.js'
 * @import { Result } from '../schedule/perform.js'
 */

/**
 * The extra work of some days. Each belongs to the day that its stop was on when it was added, so
 * moving an unfinished stop never bills it a second time.
 * @param {Business} business
 * @param {{ from: string, to: string }} range
 */
export function extrasBetween(business, { from, to }) {
  // None is recorded before its day, in any time zone.
  const sql =
    "SELECT id, stop_id, placement FROM operations WHERE type = 'extra' AND stop_id IS NOT NULL AND at >= ?";
  const dated = business.db
    .all(sql, daysAfter(from, -1))
    .map((row) => ({
      id: row.id,
      stopId: row.stop_id,
      date: placementsOf(business, row.stop_id)[row.placement - 1].date,
    }))
    .filter(({ date }) => from <= date && date <= to);
  const stops = byId(
    withWork(
      business,
      stopsWithIds(
        business,
        dated.map(({ stopId }) => stopId),
      ),
    ),
  );
  return dated.flatMap(({ id, stopId, date }) => {
    const stop = stops.get(stopId);
    const extra = stop?.extraWork.find((one) => one.id === id);
    return stop && extra ? { ...extra, date, stop, priceCents: stop.extraPrices[id] ?? null } : [];
  });
}

/**
 * @param {Business} business
 * @param {string} stopId
 * @param {string} extraId
 */
function chosenExtra(business, stopId, extraId) {
  const stop = stopById(business, stopId);
  const extra = stop.extraWork.find(({ id }) => id === extraId);
  if (!extra) throw new Refusal('notFound', 'This extra work has been taken off the stop.');
  return {
    stop,
    inWords: `"${extra.service}" for ${stop.customerName} on ${dayInWords(stop.date)}`,
  };
}

/** @type {(office: Office, stop: ScheduledStop, extraId: string, priceCents: number | null) => unknown} */
const savePrice = (office, { id, extraPrices }, extraId, priceCents) =>
  editStops(office, [{ id, fields: { extraPrices: { ...extraPrices, [extraId]: priceCents } } }]);

/** @type {(office: Office, form: { extraId: string, priceCents: number | null }, stopId: string) => Result} */
export function priceExtra(office, { extraId, priceCents }, stopId) {
  const { stop, inWords } = chosenExtra(office.business, stopId, extraId);
  if ((stop.extraPrices[extraId] ?? null) === priceCents) return {};
  savePrice(office, stop, extraId, priceCents);
  return {
    did:
      priceCents === null
        ? ['clear', 'Cleared', `the price of ${inWords}`]
        : ['price', 'Priced', `${inWords} at ${moneyInWords(priceCents)}`],
  };
}

/** @type {(office: Office, form: { service: string, priceCents: number | null }, stopId: string) => Result} */
export function addExtra(office, { service, priceCents }, stopId) {
  const { business, today } = office;
  if (stopById(business, stopId).date > today)
    throw new Refusal('invalid', 'This stop is on a later day. Change its services instead.');
  const extraId =
    recordForOffice(business, { id: office.authorId ?? '' }, { type: 'extra', stopId, service }) ??
    '';
  const { stop, inWords } = chosenExtra(business, stopId, extraId);
  savePrice(office, stop, extraId, priceCents);
  return { did: ['add', 'Added', inWords] };
}

/**
 * The office's own extra work always has an entry among its stop's prices, if only an empty one. An
 * Undo that takes the entry away has undone the adding, so the work goes too.
 * @param {Office} office
 * @param {string[]} stopIds
 */
export function removeUndoneExtras(office, stopIds) {
  const sql = `SELECT json_array(id, stop_id) AS json FROM operations
    WHERE stop_id IN (SELECT value FROM json_each(?)) AND type = 'extra' AND by_office`;
  for (const [extraId, stopId] of readEach(office.business.db, sql, stopIds)) {
    const { extraWork, extraPrices } = stopById(office.business, stopId);
    if (extraWork.some(({ id }) => id === extraId) && !(extraId in extraPrices))
      removeExtra(office, { extraId }, stopId);
  }
}

/** @type {(office: Office, form: { extraId: string }, stopId: string) => Result} */
export function removeExtra(office, { extraId }, stopId) {
  const { business } = office;
  const { inWords } = chosenExtra(business, stopId, extraId);
  recordForOffice(
    business,
    { id: office.authorId ?? '' },
    { type: 'removeExtra', stopId, extraId },
  );
  return { did: ['remove', 'Removed', inWords] };
}
