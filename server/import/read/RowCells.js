import { meansNoValue } from './cells/text.js';
import { labelOf } from './columnNames.js';
import { CellError, SheetError } from './SheetError.js';
import { columnLabel, place, quoted } from './wording.js';

/**
 * @import { Field } from './columnNames.js'
 * @import { Column, Mapping } from './mapping.js'
 * @typedef {{ column: Column, text: string }} Cell
 */

/** @template Value @typedef {Cell & { value: Value }} Found */

/**
 * In these, a word such as "none" or "TBD" is kept as text, where no other column says more.
 * @type {Field[]}
 */
const TEXT_FIELDS = ['crew', 'customer', 'street', 'services', 'instructions', 'accessNotes'];
/**
 * Several columns that were chosen for one of these are a list, and not the parts of one value.
 * @type {Field[]}
 */
const LIST_FIELDS = ['services', 'instructions', 'accessNotes', 'status', 'leaveOut', 'phone'];

/** Reads a row's values by what they mean, however many columns the sheet has for each. */
export class RowCells {
  /**
   * @param {import('./openSheet.js').Row} row
   * @param {Mapping} mapping
   */
  constructor(row, mapping) {
    this.row = row;
    this.mapping = mapping;
  }

  /** Whether the sheet has a column for any of these. @param {Field[]} fields */
  has(...fields) {
    return fields.some((field) => this.mapping.byField[field].length > 0);
  }

  /**
   * The cells that say something. An empty one, or a word for nothing, gives way to a fallback.
   * @param {Field} field
   * @returns {Cell[]}
   */
  filled(field) {
    const { byField, fallbacks, choices } = this.mapping;
    const cellsOf = (/** @type {Column[]} */ columns = []) =>
      columns.map((column) => ({ column, text: this.row.cells[column.index] ?? '' }));
    const saysSomething = (/** @type {Cell} */ { text }) => text && !meansNoValue(text);

    const own = cellsOf(byField[field]).filter(saysSomething);
    if (own.length > 1 && choices[field] && !LIST_FIELDS.includes(field)) {
      return [{ ...own[0], text: own.map(({ text }) => text).join(' ') }];
    }
    if (own.length > 0) return own;
    const fallback = cellsOf(fallbacks[field]).find(saysSomething);
    if (fallback) return [fallback];
    return TEXT_FIELDS.includes(field) ? cellsOf(byField[field]).filter(({ text }) => text) : [];
  }

  /**
   * What each filled column of a field holds.
   * @template Value
   * @param {Field} field
   * @param {(text: string) => Value | null} read
   * @returns {Found<Value>[]}
   */
  all(field, read) {
    return this.filled(field).flatMap(({ column, text }) => {
      try {
        const value = read(text);
        return value === null ? [] : [{ column, text, value }];
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        throw new SheetError(`${place(this.row.number, column)}: ${quoted(text)} ${error.message}`);
      }
    });
  }

  /**
   * The one value on which these cells agree.
   * @template Value
   * @param {Found<Value>[]} found
   * @param {(first: Value, other: Value) => boolean} [agree]
   * @returns {Value | null}
   */
  agreed(found, agree = Object.is) {
    const [first] = found;
    const other = found.find(({ value }) => !agree(first.value, value));
    if (!other) return first?.value ?? null;
    throw new SheetError(
      `${place(this.row.number, first.column)}: ${quoted(first.text)} differs from ` +
        `${quoted(other.text)} in ${columnLabel(other.column)}, which means the same. ` +
        'Choose one of the two columns.',
      { needs: 'columns' },
    );
  }

  /** @template Value @param {Field} field @param {(text: string) => Value | null} read */
  one(field, read) {
    return this.agreed(this.all(field, read));
  }

  /** @param {Field} field @returns {never} */
  refuseEmpty(field) {
    throw this.refusal([field], 'the cell is empty. Fill it in, or delete the row.');
  }

  /**
   * @param {Field[]} fields The first that the sheet has is blamed.
   * @param {string} problem
   */
  refusal(fields, problem) {
    const [column] = fields.flatMap((field) => this.mapping.byField[field]);
    const { number } = this.row;
    const where = column ? place(number, column) : `Row ${number}, ${labelOf(fields[0])}`;
    return new SheetError(`${where}: ${problem}`);
  }
}
