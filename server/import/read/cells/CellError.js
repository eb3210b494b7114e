/** What is wrong with a cell and how to fix it, worded to follow the cell's quoted text. */
export class CellError extends Error {}
