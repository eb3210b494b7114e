import { CellError } from './cells/CellError.js';
import { COLUMNS } from './columns.js';
import { SheetError } from './SheetError.js';
import { columnLabel, place, quoted } from './wording.js';

/**
 * @import { Column, ColumnKind } from './columns.js'
 * @import { Row } from './readRows.js'
 */

/**
 * @template T
 * @typedef {{ column: Column, text: string, value: T }} Found
 */

/** Reads a row's values by what they mean, however many columns the sheet has for each. */
export class RowFields {
  /**
   * @param {Row} row
   * @param {Map<ColumnKind, Column[]>} columnsByKind
   */
  constructor(row, columnsByKind) {
    this.row = row;
    this.columnsByKind = columnsByKind;
  }

  /** @param {ColumnKind} kind */
  columns(kind) {
    return this.columnsByKind.get(kind) ?? [];
  }

  /**
   * What the filled columns of a kind hold.
   * @template T
   * @param {ColumnKind} kind
   * @param {(text: string) => T | null} read
   * @returns {Found<T>[]}
   */
  all(kind, read) {
    const found = [];
    for (const column of this.columns(kind)) {
      const text = this.row.cells[column.index];
      try {
        const value = text ? read(text) : null;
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
   * @returns {T | null}
   */
  agreed(found) {
    const first = found[0];
    const other = found.find(({ value }) => value !== first.value);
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
   * @template T
   * @param {ColumnKind} kind
   * @param {(text: string) => T | null} read
   */
  optional(kind, read) {
    return this.agreed(this.all(kind, read));
  }

  /**
   * @param {ColumnKind} kind
   * @param {(text: string) => string} read
   */
  required(kind, read) {
    const value = this.optional(kind, read);
    if (!value) throw this.refusal([kind], 'the cell is empty. Fill it in, or delete the row.');
    return value;
  }

  /**
   * @param {ColumnKind[]} kinds the first that the sheet has is blamed
   * @param {string} problem
   */
  refusal(kinds, problem) {
    const [column] = kinds.flatMap((kind) => this.columns(kind));
    const where = column
      ? place(this.row.number, column)
      : `Row ${this.row.number}, missing column ${COLUMNS[kinds[0]].names[0]}`;
    return new SheetError(`${where}: ${problem}`);
  }
}
