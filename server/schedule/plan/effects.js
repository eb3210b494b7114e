/** What one row does to its stop. */
import { detailsOf, sameRoute, VISIT_FIELDS } from '../entries.js';
import { samePosition } from '../places.js';
import { slotInWords } from '../wording.js';
import { ownPlaceOf, sharesNameOrStreet } from './properties.js';

/**
 * @import { FieldChange, Slot, Visit } from '../../../src/utils/rules/schedule.js'
 * @import { Details, Entry, Property } from '../entries.js'
 * @import { Line } from './lines.js'
 * @typedef {Partial<Property & Details>} Shown
 */

/** @type {Record<string, (stop: Shown) => unknown>} */
const SHOWN_AS = {
  Customer: (stop) => stop.customerName,
  Address: (stop) => stop.addressLine,
  Position: ({ lat, lng }) => (typeof lat === 'number' ? `${lat}, ${lng}` : ''),
  Phone: (stop) => stop.phone,
  'Window start': (stop) => stop.windowStart,
  'Window end': (stop) => stop.windowEnd,
  Services: (stop) => stop.services?.join('; '),
  Minutes: (stop) => stop.estMinutes,
  Instructions: (stop) => stop.instructions,
  'Access notes': (stop) => stop.accessNotes,
};
const SHOWN_FIELDS = Object.entries(SHOWN_AS);

/**
 * @param {Shown} before
 * @param {Shown} after
 */
export function changesBetween(before, after) {
  /** @type {FieldChange[]} */
  const changes = [];
  for (const [field, show] of SHOWN_FIELDS) {
    if (field === 'Position' && samePosition(before, after)) continue;
    const [from, to] = [String(show(before) ?? ''), String(show(after) ?? '')];
    if (from !== to) changes.push({ field, from, to });
  }
  return changes;
}

/**
 * @param {(field: keyof Visit) => Visit} sourceOf
 * @returns {Visit}
 */
const visitFrom = (sourceOf) =>
  /** @type {Visit} */ (
    Object.fromEntries(VISIT_FIELDS.map((field) => [field, sourceOf(field)[field]]))
  );

/**
 * @param {Line} line
 * @param {Property} property
 */
export const newDetails = (line, property) => ({
  ...visitFrom(() => line.row),
  ...ownPlaceOf(line, property),
});

/** @param {[column: string, text: string][]} cells */
export const extrasAsJson = (cells) =>
  JSON.stringify(Object.fromEntries(cells.filter(([, text]) => text)));

/**
 * Why a row can do nothing at all to the stop that it is, if so.
 * @param {Line} line
 * @param {Entry} entry
 * @param {Slot} slot Where the stop is.
 * @param {string} today
 */
export function reasonToPassOver(line, entry, slot, today) {
  const { customerName } = line.row;
  if (entry.status !== 'scheduled' && !sharesNameOrStreet(line.key, entry.key)) {
    return `Its Stop ID is that of another customer's stop, which was ${entry.status}.`;
  }
  if (sameRoute(line, entry)) {
    const isClosed = entry.cancelled && entry.status === 'skipped';
    return isClosed ? `${customerName} was skipped, and then cancelled.` : null;
  }
  if (entry.status === 'completed') return `${customerName} was completed by ${slotInWords(slot)}.`;
  return line.date < today
    ? `The row's day has passed, so ${customerName} stays with ${slotInWords(slot)}.`
    : null;
}

/**
 * A finished visit stays what it was, though its customer may be corrected. A skipped one that
 * moves is scheduled again, and so takes the whole row.
 * @param {Line} line
 * @param {Entry} entry
 * @param {{ before: Property, after: Property }} property
 * @param {string[]} absentFields
 */
export function revise(line, entry, { before, after }, absentFields) {
  const { row } = line;
  const stored = detailsOf(entry);
  const isFinished = entry.status !== 'scheduled' && sameRoute(line, entry);
  const asked = visitFrom((field) => (absentFields.includes(field) ? stored : row));
  const details = { ...(isFinished ? visitFrom(() => stored) : asked), ...ownPlaceOf(line, after) };

  /** @type {Map<string, string>} */
  const extras = new Map(Object.entries(JSON.parse(entry.extras)));
  const extraChanges = Object.entries(row.extras)
    .map(([field, to]) => ({ field, from: extras.get(field) ?? '', to }))
    .filter(({ from, to }) => from !== to);
  const taken = isFinished ? [] : extraChanges;
  for (const { field, to } of taken) extras.set(field, to);

  const shown = { ...after, ...details };
  const refused = isFinished
    ? [
        ...changesBetween(
          visitFrom(() => stored),
          asked,
        ),
        ...extraChanges,
      ]
    : [];
  const isRewritten =
    after.id !== before.id ||
    taken.length > 0 ||
    changesBetween({ ...after, ...stored }, shown).length > 0;
  return {
    changes: [...changesBetween({ ...before, ...stored }, shown), ...taken],
    refusedFields: refused.map(({ field }) => field),
    rewritten: isRewritten && {
      propertyId: after.id,
      details: JSON.stringify(details),
      extras: extrasAsJson([...extras]),
    },
  };
}
