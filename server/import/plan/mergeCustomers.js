/** What a sheet changes of its customers' names, addresses, phones and gate notes. */
import { isDeepStrictEqual } from 'node:util';
import { grouped } from '../../db/bulk.js';
import { addressOf, pick } from '../../forms/fields.js';
import { editCustomers } from '../../schedule/changes.js';
import { editsAfter } from '../../schedule/history.js';
import { inOtherTowns, spellingKey, streetSpelling } from '../../schedule/spelling.js';
import { placeInWords } from '../../schedule/wording.js';
import { SOURCES } from '../memory.js';
import { saveProperties } from './Draft.js';
import { addCustomers } from './findCustomers.js';
import {
  agree,
  changesOf,
  has,
  isBlank,
  repeats,
  sidesInWords,
  valuesOf,
  verdictOn,
} from './threeWay.js';

/**
 * @import { Property } from '../../forms/schedule.js'
 * @import { Remembered } from '../memory.js'
 * @import { Draft } from './Draft.js'
 * @import { Line } from './lines.js'
 * @import { Fields, Group } from './threeWay.js'
 */

const PLACE_GROUPS = [['customerName'], ['streetLine'], ['locality']];
/** A single visit may have these of its own. */
export const DETAIL_GROUPS = [['lat', 'lng'], ['phone'], ['accessNotes']];

/**
 * Whether a row has anything new to say of these fields. An empty cell says something only where
 * it used to hold a phone or gate notes.
 * @param {Line} line
 * @param {Group} group
 * @param {Property} property
 */
function speaksOf({ row, key, base, stop, corrects }, group, property) {
  if (!has(row, group) || repeats(row, base?.said, group)) return false;
  const [name] = group;
  if (DETAIL_GROUPS.includes(group)) {
    if (stop?.thisVisitOnly.includes(name)) return false;
    return !isBlank(row, group) || (name !== 'lat' && has(base?.said, group));
  }
  if (isBlank(row, group) || (stop && agree(row, stop, group))) return false;
  const givesLess = [',', ' '].some((next) => property.locality.startsWith(row.locality + next));
  if (name === 'locality' && givesLess) return false;
  return corrects || agree(row, property, group) || key === spellingKey(property);
}

/**
 * Gives a function that finds what a customer's fields were before the office first changed them.
 * It stands in for the base where no sheet has named them yet.
 * @param {Draft} draft
 */
function firstValues({ business }) {
  /** @type {Map<string, { before: Fields }[]> | undefined} */
  let edits;
  /** @param {string} id */
  return (id) => {
    edits ??= grouped(
      editsAfter(business, 0).filter(({ kind }) => kind === 'property'),
      (edit) => edit.id,
    );
    return Object.assign({}, ...(edits.get(id) ?? []).map(({ before }) => before));
  };
}

/**
 * The row for the latest day speaks for the customer, and one that disagrees for its own visit.
 * @param {Draft} draft
 * @param {Property} property
 * @param {Line[]} lines By date.
 * @param {{ last?: Remembered, first: ReturnType<typeof firstValues>, isNew: boolean }} earlier
 */
function mergeOne(draft, property, lines, { last, first, isNew }) {
  /** @type {{ fields: Fields, said: Fields, pastToo: boolean }} */
  const result = { fields: {}, said: {}, pastToo: true };
  for (const group of isNew ? DETAIL_GROUPS : [...PLACE_GROUPS, ...DETAIL_GROUPS]) {
    const isDetail = DETAIL_GROUPS.includes(group);
    const speaking = lines.filter((line) => speaksOf(line, group, property));
    const filled = speaking.filter(({ row }) => !isBlank(row, group));
    const latest = filled.at(-1) ?? speaking.at(-1);
    if (!latest) continue;
    const { row, stop } = latest;
    const isPast = (row.date ?? draft.today) < draft.today;
    // Last month's sheet may well hold last month's gate code.
    const isOutdated = isDetail && isPast && !isBlank(property, group);
    const base =
      [latest.base?.said, last?.said].find((said) => has(said, group) && !isBlank(said, group)) ??
      (isBlank(property, group) || agree(row, property, group) ? undefined : first(property.id));
    const isUnsure = latest.base?.isPartial || last?.isPartial;
    let verdict = isOutdated ? null : verdictOn(group, { row, base, present: property, isUnsure });

    const values = valuesOf(row, [group]);
    const changes = changesOf(property, values);
    let answer = null;
    if (verdict === 'ask') {
      const text = `Row ${row.row}, ${placeInWords(property)}: ${sidesInWords(changes)}`;
      answer = draft.askWhich(`${row.row}:${group[0]}:${property.id}`, text, speaking, [group]);
      verdict = answer === 'sheet' ? 'take' : null;
    }
    if (!isOutdated && answer !== 'held') Object.assign(result.said, values);
    if (verdict) {
      Object.assign(result.fields, values);
      if (!isNew) latest.changes = [...(latest.changes ?? []), ...changes];
      // A coming visit's new name or address may be a sale or a move, which leaves past visits alone.
      const isComing = !isPast && (stop?.status ?? 'scheduled') === 'scheduled';
      const isElsewhere =
        latest.key !== spellingKey(property) ||
        inOtherTowns({ locality: row.locality ?? '' }, property);
      if (!isDetail && isComing && isElsewhere) result.pastToo = false;
    }
    for (const line of isDetail ? filled : []) {
      const isStale = repeats(line.row, base, group) && !agree(line.row, property, group);
      if (isOutdated || (!isStale && !agree(line.row, row, group))) {
        line.own = { ...line.own, ...valuesOf(line.row, [group]) };
      }
    }
  }
  return result;
}

/** @type {(property: Property, fields: Fields) => string} */
const described = (property, fields) =>
  [
    property.customerName,
    addressOf(property),
    ...changesOf(
      {},
      valuesOf(
        property,
        DETAIL_GROUPS.filter((group) => has(fields, group)),
      ),
    ).map(({ field, to }) => `${field.toLowerCase()} ${to}`),
  ].join(', ');

/**
 * Leaves each line with its customer as that will be.
 * @param {Draft} draft
 * @param {Line[]} lines
 * @param {Map<string, Remembered>} memory Of customers, by id and spelling key.
 * @param {{ isDownload?: boolean }} [options] A download's edits are the office's own, so they leave
 *   the base of the owner's other sheets as it is.
 */
export function mergeCustomers(draft, lines, memory, { isDownload } = {}) {
  const added = new Set(addCustomers(draft, lines).map(({ id }) => id));
  const lastOf = new Map(Array.from(memory.values(), (one) => [one.id.split(' ')[0], one]));
  const first = firstValues(draft);
  /** @type {Property[]} */
  const fresh = [];
  /** @type {Parameters<typeof editCustomers>[1]} */
  const edited = [];

  for (const group of grouped(lines, ({ property }) => property?.id).values()) {
    group.sort((a, b) => (a.row.date ?? '').localeCompare(b.row.date ?? ''));
    const { row, key, ...line } = group[group.length - 1];
    const property = /** @type {Property} */ (line.property);
    const [id, isNew] = [`${property.id} ${key}`, added.has(property.id)];
    const last = memory.get(id) ?? lastOf.get(property.id);
    const { fields, said, pastToo } = mergeOne(draft, property, group, { last, first, isNew });
    const next = { ...property, ...fields };
    for (const one of group) one.property = next;
    if (!isDownload) {
      const place = !memory.has(id) && pick(row, ['customerName', 'streetLine', 'locality']);
      draft.remember(
        SOURCES.customers,
        { ...last, id, key, said: { ...last?.said, ...place, ...said } },
        last,
      );
    }

    if (isNew) {
      fresh.push(next);
      continue;
    }
    if (Object.keys(fields).length > 0) {
      draft.merge.corrected.push({
        from: described(property, fields),
        to: described(next, fields),
      });
      // A town that was missing, or a zip, does not move the place.
      const stays =
        streetSpelling(next.streetLine) === streetSpelling(property.streetLine) &&
        !inOtherTowns(next, property);
      if (fields.locality && stays) Object.assign(fields, pick(next, ['lat', 'lng']));
    }
    const otherColumns = { ...property.otherColumns, ...(!row.date && row.otherColumns) };
    if (!isDeepStrictEqual(otherColumns, property.otherColumns)) fields.otherColumns = otherColumns;
    if (Object.keys(fields).length > 0) edited.push({ id: property.id, fields, pastToo });
  }
  draft.willWrite(saveProperties, fresh);
  draft.willWrite(editCustomers, edited);
}
