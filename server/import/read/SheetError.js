/** A refusal of a route sheet. Its message is written for the person who made the sheet. */
export class SheetError extends Error {
  /**
   * @param {string} message
   * @param {{ needsDateOrder?: boolean, needsColumns?: boolean }} [remedy]
   */
  constructor(message, { needsDateOrder = false, needsColumns = false } = {}) {
    super(message);
    this.name = 'SheetError';
    /** True when the sheet is refused because day and month cannot be told apart. */
    this.needsDateOrder = needsDateOrder;
    /** True when choosing a field's column would mend it. */
    this.needsColumns = needsColumns;
  }
}
