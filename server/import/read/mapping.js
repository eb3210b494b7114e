/** Which column holds which field: the owner's choice where there is one, or else by its name. */
import { comparable, FIELD_KEYS, FIELDS_OF, labelOf } from './columnNames.js';
import { meaningOf, REQUIRED_FIELDS } from './columnNames.js';
import { SheetError } from './SheetError.js';
import { columnLetter, quoted } from './wording.js';

/**
 * @import { SheetKind } from '../../forms/sheet.js'
 * @import { Field } from './columnNames.js'
 */

/**
 * `name` is as the header has it, and `label` is that name made unique within the sheet.
 * @typedef {{ index: number, name: string, label: string }} Column
 */

/**
 * Column labels by field. An empty list means that no column holds the field.
 * @typedef {Partial<Record<Field, string[]>>} Choices
 */

/**
 * @typedef {object} Mapping
 * @property {SheetKind} kind
 * @property {Column[]} columns
 * @property {Record<Field, Column[]>} byField
 * @property {Partial<Record<Field, Column[]>>} fallbacks For a row whose own cell is empty.
 * @property {Choices} choices
 * @property {Field[]} missing The required fields that have no column.
 * @property {string[]} unknown The chosen labels that the header lacks.
 */

/**
 * A column that is chosen for something else goes on serving these: a sheet without customers'
 * names can use the address for both. Elsewhere the choice corrects the guess.
 * @type {Field[]}
 */
const SHARED_FIELDS = ['date', 'crew', 'customer', 'street', 'street2', 'city', 'state', 'zip'];
/** @type {Field[]} */
const FIELDS_THAT_FALL_BACK = ['customer', 'street', 'phone'];
/** How much of an earlier header a sheet must have, for that header's choices to hold. */
const SAME_HEADER_SHARE = 0.75;

/** @param {string[]} texts Each is "Field=Column", or "Field=" for no column. */
export function parseChoices(texts) {
  /** @type {Choices} */
  const choices = {};
  for (const text of texts) {
    const [, name = '', label = ''] = /^([^=]*)=(.*)$/s.exec(text) ?? [];
    const field = (meaningOf(name, 'route') ?? meaningOf(name, 'list'))?.field;
    if (!field) {
      throw new SheetError(
        `${quoted(text)} names no field. Write it as "Customer=Client Name". ` +
          `The fields are ${FIELD_KEYS.map(labelOf).join(', ')}.`,
      );
    }
    choices[field] = [...(choices[field] ?? []), label.trim()].filter(Boolean);
  }
  return choices;
}

/** @param {string[]} names @returns {Column[]} */
const labelled = (names) =>
  names.map((name, index) => {
    const letter = `column ${columnLetter(index)}`;
    if (!name) return { index, name, label: `unnamed ${letter}` };
    return { index, name, label: names.indexOf(name) < index ? `${name} (${letter})` : name };
  });

/** @param {Column[]} columns @param {string} wanted */
const findColumn = (columns, wanted) =>
  columns.find(({ label }) => label === wanted) ??
  columns.find(({ label }) => comparable(label) === comparable(wanted));

/**
 * A Frequency column makes a customer list, unless the rows have dates of their own: an export of
 * visits may well say how often each comes round. A vague name, such as Schedule, is not enough
 * beside any column that may hold those dates.
 * @param {string[]} names
 * @param {Choices} choices
 * @returns {SheetKind}
 */
function kindOf(names, choices) {
  const meanings = names.map((name) => meaningOf(name, 'route'));
  const rankOf = (/** @type {Field} */ field) =>
    Math.min(...meanings.map((meaning) => (meaning?.field === field ? meaning.rank : Infinity)));
  if (choices.date?.length) return 'route';
  if (choices.frequency) return choices.frequency.length > 0 ? 'list' : 'route';
  const [date, frequency] = [choices.date ? Infinity : rankOf('date'), rankOf('frequency')];
  return (frequency === 0 ? date > 0 : frequency < Infinity && date === Infinity)
    ? 'list'
    : 'route';
}

/**
 * @param {string[]} names The header's cells.
 * @param {Choices} choices
 * @returns {Mapping}
 */
export function mapColumns(names, choices) {
  const kind = kindOf(names, choices);
  const columns = labelled(names);
  const meanings = names.map((name) => meaningOf(name, kind));
  const rankOf = (/** @type {Column} */ { index }) => meanings[index]?.rank ?? 0;
  const chosenLabels = Object.values(choices).flat();
  const taken = chosenLabels.map((label) => findColumn(columns, label));

  const byField = /** @type {Mapping['byField']} */ ({});
  /** @type {Mapping['fallbacks']} */
  const fallbacks = {};
  for (const field of FIELD_KEYS) {
    const chosen = choices[field]?.flatMap((label) => findColumn(columns, label) ?? []);
    const named = columns
      .filter((column) => meanings[column.index]?.field === field)
      .filter((column) => SHARED_FIELDS.includes(field) || !taken.includes(column))
      .sort((a, b) => rankOf(a) - rankOf(b));
    const best = named.filter((column) => rankOf(column) === rankOf(named[0]));
    // Two names that only resemble a field's are too weak a reason to demand that they agree.
    const guessed = best.length > 1 && rankOf(best[0]) > 0 ? [best[0]] : best;
    byField[field] = FIELDS_OF[kind].includes(field) ? [...new Set(chosen ?? guessed)] : [];
    if (!chosen && FIELDS_THAT_FALL_BACK.includes(field)) {
      fallbacks[field] = named.slice(guessed.length);
    }
  }
  if (kind === 'route') byField.frequency = [];
  // Beside minutes, a bare Hours column is as vague as it is beside estimated hours.
  if (byField.minutes.length > 0 && !choices.hours) {
    byField.hours = byField.hours.filter((column) => rankOf(column) === 0);
  }
  // Beside a whole name, its parts are only something to fall back on.
  for (const part of /** @type {const} */ (['firstName', 'lastName'])) {
    if (byField.customer.length > 0 && !choices[part]) fallbacks[part] = byField[part].splice(0);
  }

  const hasName = byField.firstName.length + byField.lastName.length > 0;
  const missing = REQUIRED_FIELDS[kind].filter(
    (field) => byField[field].length === 0 && !(field === 'customer' && hasName),
  );
  const unknown = chosenLabels.filter((_label, n) => !taken[n]);
  return { kind, columns, byField, fallbacks, choices, missing, unknown };
}

/**
 * Choices are remembered under this. Empty cells at the header's end make no difference.
 * @param {string[]} names
 */
export const headerKey = (names) => names.map(comparable).join().replace(/,+$/, '');

/**
 * The choices for the latest of the earlier headers that are most like this one, so that adding,
 * moving or dropping a column loses no choice but that column's own.
 * @param {string[]} names
 * @param {Map<string, Choices>} [remembered]
 * @returns {Choices}
 */
export function rememberedFor(names, remembered = new Map()) {
  const present = new Set(names.map(comparable));
  let best = { likeness: 0, choices: {} };
  for (const [key, choices] of remembered) {
    const earlier = new Set(key.split(',').map(comparable));
    const shared = [...earlier].filter((name) => present.has(name)).length;
    const likeness = shared / (earlier.size + present.size - shared);
    const isSame = shared >= earlier.size * SAME_HEADER_SHARE && likeness > 1 / 2;
    // Our own download resembles many headers, and needs none of their choices.
    if (earlier.has('stopid') !== present.has('stopid')) continue;
    if (isSame && likeness >= best.likeness) best = { likeness, choices };
  }
  const columns = labelled(names);
  const isThere = (/** @type {string} */ label) => findColumn(columns, label);
  return Object.fromEntries(
    Object.entries(best.choices).filter(([, labels]) => labels.every(isThere)),
  );
}
