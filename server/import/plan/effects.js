/** What one row does to its stop. */
import { detailsOf, hasOwnPlace, isScheduled, sameRoute } from '../../schedule/entries.js';
import { samePosition } from '../../schedule/places.js';
import { slotInWords } from '../../schedule/wording.js';
import { ownPlaceOf, sharesNameOrStreet } from './properties.js';

/**
 * @import { FieldChange, Slot, Visit } from '../../forms/schedule.js'
 * @import { Entry, Place, Property } from '../../schedule/entries.js'
 * @import { Line } from './lines.js'
 */

/**
 * @param {FieldChange[]} changes
 * @param {string} field
 * @param {string | number | null} from
 * @param {string | number | null} to
 */
function compare(changes, field, from, to) {
  if (from !== to) changes.push({ field, from: String(from ?? ''), to: String(to ?? '') });
}

/** @param {Place} place */
const positionOf = ({ lat, lng }) => (lat === null ? '' : `${lat}, ${lng}`);

/**
 * @param {Property} before
 * @param {Property} after
 */
export function placeChanges(before, after) {
  /** @type {FieldChange[]} */
  const changes = [];
  compare(changes, 'Customer', before.customerName, after.customerName);
  compare(changes, 'Address', before.addressLine, after.addressLine);
  if (!samePosition(before, after))
    compare(changes, 'Position', positionOf(before), positionOf(after));
  compare(changes, 'Phone', before.phone, after.phone);
  return changes;
}

/**
 * @param {Visit} before
 * @param {Visit} after
 */
function visitChanges(before, after) {
  /** @type {FieldChange[]} */
  const changes = [];
  compare(changes, 'Window start', before.windowStart, after.windowStart);
  compare(changes, 'Window end', before.windowEnd, after.windowEnd);
  compare(changes, 'Services', before.services.join('; '), after.services.join('; '));
  compare(changes, 'Minutes', before.estMinutes, after.estMinutes);
  compare(changes, 'Instructions', before.instructions, after.instructions);
  compare(changes, 'Access notes', before.accessNotes, after.accessNotes);
  return changes;
}

/**
 * @param {Visit} visit
 * @returns {Visit}
 */
const visitIn = ({ windowStart, windowEnd, services, estMinutes, instructions, accessNotes }) => ({
  windowStart,
  windowEnd,
  services,
  estMinutes,
  instructions,
  accessNotes,
});

/**
 * @param {Visit} visit
 * @param {Partial<Place>} ownPlace
 */
const detailsAsJson = (visit, ownPlace) => JSON.stringify(Object.assign(visitIn(visit), ownPlace));

/** @param {[column: string, text: string][]} cells */
const extrasAsJson = (cells) =>
  JSON.stringify(Object.fromEntries(cells.filter(([, text]) => text)));

/**
 * @param {string} id
 * @param {Line} line
 * @param {Property} property
 * @returns {Entry}
 */
export const newEntry = (id, line, property) => ({
  id,
  propertyId: property.id,
  key: line.key,
  crewId: line.crewId,
  date: line.date,
  sequence: 0,
  details: detailsAsJson(line.row, ownPlaceOf(line, property)),
  extras: extrasAsJson(Object.entries(line.row.extras)),
  placement: 1,
  cancelled: 0,
  status: 'scheduled',
});

/**
 * Why a row can do nothing at all to the stop that it is, if so.
 * @param {Line} line
 * @param {Entry} entry
 * @param {Slot} slot Where the stop is.
 * @param {string} today
 */
export function reasonToPassOver(line, entry, slot, today) {
  const { customerName } = line.row;
  if (!isScheduled(entry) && !sharesNameOrStreet(line.key, entry.key)) {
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
 * @param {(keyof Visit)[]} absentFields
 */
export function revise(line, entry, { before, after }, absentFields) {
  const stored = detailsOf(entry);
  const asked = visitIn(line.row);
  for (const field of absentFields) Object.assign(asked, { [field]: stored[field] });
  const differences = visitChanges(stored, asked);
  /** @type {Map<string, string>} */
  const extras = new Map(Object.entries(JSON.parse(entry.extras)));
  for (const [column, text] of Object.entries(line.row.extras)) {
    compare(differences, column, extras.get(column) ?? '', text);
    extras.set(column, text);
  }

  const isFinished = !isScheduled(entry) && sameRoute(line, entry);
  const taken = isFinished ? [] : differences;
  const ownPlace = ownPlaceOf(line, after);
  const shown = { ...after, ...ownPlace };
  /** @param {Property} property */
  const withOldDetails = (property) => (hasOwnPlace(entry) ? { ...property, ...stored } : property);
  const isRewritten =
    after.id !== before.id ||
    taken.length > 0 ||
    placeChanges(withOldDetails(after), shown).length > 0;
  return {
    changes: placeChanges(withOldDetails(before), shown).concat(taken),
    refusedFields: isFinished ? differences.map(({ field }) => field) : [],
    isRewritten,
    fields: () => ({
      propertyId: after.id,
      details: detailsAsJson(isFinished ? stored : asked, ownPlace),
      extras: isFinished ? entry.extras : extrasAsJson([...extras]),
    }),
  };
}
