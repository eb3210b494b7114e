import { CellError } from './cells/CellError.js';
import { readNote } from './cells/text.js';
import { COLUMNS } from './columns.js';
import { SheetError } from './SheetError.js';
import { columnLabel, place, quoted } from './wording.js';

/**
 * @import { Column, ColumnKind } from './columns.js'
 * @import { Row } from './readRows.js'
 */

/**
 * @template T
 * @typedef {Partial<Record<ColumnKind, (text: string) => T | null>>} Readers
 */

/** Reads a row's values by what they mean, however many columns the sheet has for each. */
export class RowFields {
  /**
   * @param {Row} row
   * @param {Column[]} columns
   */
  constructor(row, columns) {
    this.row = row;
    this.columns = columns;
  }

  /**
   * @template T
   * @param {Readers<T>} readers
   */
  #values(readers) {
    const values = [];
    for (const column of this.columns) {
      const read = readers[column.kind];
      const text = this.row.cells[column.index];
      if (!read || !text) continue;
      try {
        const value = read(text);
        if (value !== null) values.push({ column, text, value });
      } catch (error) {
        if (!(error instanceof CellError)) throw error;
        throw new SheetError(`${place(this.row.number, column)}: ${quoted(text)} ${error.message}`);
      }
    }
    return values;
  }

  /**
   * The one value on which the filled columns agree.
   * @template T
   * @param {Readers<T>} readers
   * @returns {T | null}
   */
  optional(readers) {
    const values = this.#values(readers);
    const [first] = values;
    const other = values.find(({ value }) => value !== first.value);
    if (other) {
      throw new SheetError(
        `${place(this.row.number, first.column)}: ${quoted(first.text)} differs from ` +
          `${quoted(other.text)} in ${columnLabel(other.column)}, which means the same. ` +
          'Delete or rename one of the two columns.',
      );
    }
    return first?.value ?? null;
  }

  /**
   * @param {ColumnKind} kind
   * @param {(text: string) => string} read
   */
  required(kind, read) {
    const value = this.optional({ [kind]: read });
    if (!value) throw this.refusal([kind], 'the cell is empty. Fill it in, or delete the row.');
    return value;
  }

  /**
   * The distinct texts of all columns of a kind.
   * @param {ColumnKind} kind
   */
  notes(kind) {
    return this.#values({ [kind]: readNote }).filter(
      ({ value }, index, all) => all.findIndex((note) => note.value === value) === index,
    );
  }

  /**
   * @param {ColumnKind[]} kinds the first that the sheet has is blamed
   * @param {string} problem
   */
  refusal(kinds, problem) {
    const [column] = kinds.flatMap((kind) => this.columns.filter((each) => each.kind === kind));
    const where = column
      ? place(this.row.number, column)
      : `Row ${this.row.number}, missing column ${COLUMNS[kinds[0]].names[0]}`;
    return new SheetError(`${where}: ${problem}`);
  }
}
