/** Which column holds which field: the owner's choice where there is one, or else by its name. */
import { comparable, FIELD_KEYS, fieldName, meaningOf, REQUIRED_FIELDS } from './fields.js';
import { SheetError } from './SheetError.js';
import { columnLetter, quoted } from './wording.js';

/** @import { Field } from './fields.js' */

/**
 * @typedef {object} Column
 * @property {number} index
 * @property {string} name As the header has it.
 * @property {string} label The name, made unique within the sheet.
 */

/**
 * Column labels by field. An empty list means that no column holds the field.
 * @typedef {Partial<Record<Field, string[]>>} Choices
 */

/**
 * @typedef {object} Mapping
 * @property {Column[]} columns
 * @property {Record<Field, Column[]>} byField
 * @property {Choices} choices
 * @property {Field[]} missing The required fields that have no column.
 * @property {string[]} unknown The chosen labels that the header lacks.
 */

/**
 * A column that is chosen for something else goes on serving these: a sheet without customers'
 * names can use the address for both. Elsewhere the choice corrects the guess.
 * @type {Field[]}
 */
const SHARED_FIELDS = [...REQUIRED_FIELDS, 'street2', 'city', 'state', 'zip'];

/**
 * @param {string[]} texts Each is "Field=Column", or "Field=" for no column.
 * @returns {Choices}
 */
export function parseChoices(texts) {
  /** @type {Choices} */
  const choices = {};
  for (const text of texts) {
    const [, name = '', label = ''] = /^([^=]*)=(.*)$/s.exec(text) ?? [];
    const field = meaningOf(name)?.field;
    if (!field) {
      throw new SheetError(
        `${quoted(text)} names no field. Write it as "Customer=Client Name". ` +
          `The fields are ${FIELD_KEYS.map(fieldName).join(', ')}.`,
      );
    }
    choices[field] = [...(choices[field] ?? []), label.trim()].filter(Boolean);
  }
  return choices;
}

/**
 * @param {string[]} names
 * @returns {Column[]}
 */
const labelled = (names) =>
  names.map((name, index) => {
    const letter = `column ${columnLetter(index)}`;
    if (!name) return { index, name, label: `unnamed ${letter}` };
    return { index, name, label: names.indexOf(name) < index ? `${name} (${letter})` : name };
  });

/**
 * @param {Column[]} columns
 * @param {string} wanted
 */
const findColumn = (columns, wanted) =>
  columns.find(({ label }) => label === wanted) ??
  columns.find(({ label }) => comparable(label) === comparable(wanted));

/**
 * @param {string[]} names The header's cells.
 * @param {Choices} choices
 * @returns {Mapping}
 */
export function mapColumns(names, choices) {
  const columns = labelled(names);
  const meanings = names.map(meaningOf);
  const chosenLabels = Object.values(choices).flat();
  const taken = chosenLabels.map((label) => findColumn(columns, label));

  /** @param {Field} field */
  function columnsOf(field) {
    const chosen = choices[field];
    if (chosen) return [...new Set(chosen.flatMap((label) => findColumn(columns, label) ?? []))];
    const named = columns.filter(({ index }) => meanings[index]?.field === field);
    const rankOf = (/** @type {Column} */ { index }) => meanings[index]?.rank ?? 0;
    const best = Math.min(...named.map(rankOf));
    return named.filter(
      (column) =>
        rankOf(column) === best && (SHARED_FIELDS.includes(field) || !taken.includes(column)),
    );
  }

  const byField = /** @type {Mapping['byField']} */ (
    Object.fromEntries(FIELD_KEYS.map((field) => [field, columnsOf(field)]))
  );
  // Beside minutes, a bare Hours column is as vague as it is beside estimated hours.
  if (byField.minutes.length > 0 && !choices.hours) {
    byField.hours = byField.hours.filter(({ index }) => meanings[index]?.rank === 0);
  }
  return {
    columns,
    byField,
    choices,
    missing: REQUIRED_FIELDS.filter((field) => byField[field].length === 0),
    unknown: chosenLabels.filter((_label, n) => !taken[n]),
  };
}

/** @param {Mapping} mapping */
export function unusedColumns({ columns, byField }) {
  const used = Object.values(byField).flat();
  return columns.filter((column) => !used.includes(column));
}

/**
 * Choices are remembered under this. Empty cells at the header's end make no difference.
 * @param {string[]} names
 */
export const headerKey = (names) => names.map(comparable).join().replace(/,+$/, '');
