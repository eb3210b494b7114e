/** A refusal of a sheet. Its message is written for the person who made the sheet. */
export class SheetError extends Error {
  name = 'SheetError';

  /**
   * @param {string} message
   * @param {{ needs?: 'dateOrder' | 'columns' }} [remedy] The owner's choice that would mend it.
   */
  constructor(message, { needs } = {}) {
    super(message);
    this.needs = needs;
  }
}

/** What is wrong with a cell and how to fix it, worded to follow the cell's quoted text. */
export class CellError extends Error {}
