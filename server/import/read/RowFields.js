import { CellError } from './cells/CellError.js';
import { fieldName } from './fields.js';
import { SheetError } from './SheetError.js';
import { columnLabel, place, quoted } from './wording.js';

/**
 * @import { Field } from './fields.js'
 * @import { Column, Mapping } from './mapping.js'
 * @import { Row } from './readRows.js'
 */

/** @typedef {{ column: Column, text: string }} Cell */

/**
 * @template T
 * @typedef {Cell & { value: T }} Found
 */

/**
 * These take each column by itself, however they came by it.
 * @type {Field[]}
 */
const LIST_FIELDS = ['services', 'instructions', 'accessNotes', 'status', 'leaveOut', 'phone'];

/** Reads a row's values by what they mean, however many columns the sheet has for each. */
export class RowFields {
  /**
   * @param {Row} row
   * @param {Mapping} mapping
   */
  constructor(row, mapping) {
    this.row = row;
    this.mapping = mapping;
  }

  /**
   * Columns that the owner chose for one value are its parts, and come as one cell.
   * @param {Field} field
   * @returns {Cell[]}
   */
  filled(field) {
    const cells = [];
    for (const column of this.mapping.byField[field]) {
      const text = this.row.cells[column.index];
      if (text) cells.push({ column, text });
    }
    const areParts =
      cells.length > 1 && this.mapping.choices[field] && !LIST_FIELDS.includes(field);
    return areParts ? [{ ...cells[0], text: cells.map(({ text }) => text).join(' ') }] : cells;
  }

  /**
   * What the filled columns of a field hold.
   * @template T
   * @param {Field} field
   * @param {(text: string) => T | null} read
   * @returns {Found<T>[]}
   */
  all(field, read) {
    const found = [];
    for (const { column, text } of this.filled(field)) {
      try {
        const value = read(text);
        if (value !== null) found.push({ column, text, value });
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        throw new SheetError(`${place(this.row.number, column)}: ${quoted(text)} ${error.message}`);
      }
    }
    return found;
  }

  /**
   * The one value on which these cells agree.
   * @template T
   * @param {Found<T>[]} found
   * @param {(first: T, other: T) => boolean} [agree]
   * @returns {T | null}
   */
  agreed(found, agree = Object.is) {
    const first = found[0];
    const other = found.find(({ value }) => !agree(first.value, value));
    if (other) {
      throw new SheetError(
        `${place(this.row.number, first.column)}: ${quoted(first.text)} differs from ` +
          `${quoted(other.text)} in ${columnLabel(other.column)}, which means the same. ` +
          'Choose one of the two columns.',
        { needsColumns: true },
      );
    }
    return first?.value ?? null;
  }

  /**
   * @template T
   * @param {Field} field
   * @param {(text: string) => T | null} read
   */
  optional(field, read) {
    return this.agreed(this.all(field, read));
  }

  /**
   * @param {Field} field
   * @param {(text: string) => string} read
   */
  required(field, read) {
    return this.optional(field, read) || this.refuseEmpty(field);
  }

  /**
   * @param {Field} field
   * @returns {never}
   */
  refuseEmpty(field) {
    throw this.refusal([field], 'the cell is empty. Fill it in, or delete the row.');
  }

  /**
   * @param {Field[]} fields The first that the sheet has is blamed.
   * @param {string} problem
   */
  refusal(fields, problem) {
    const [column] = fields.flatMap((field) => this.mapping.byField[field]);
    const where = column
      ? place(this.row.number, column)
      : `Row ${this.row.number}, missing column ${fieldName(fields[0])}`;
    return new SheetError(`${where}: ${problem}`);
  }
}
