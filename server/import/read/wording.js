const QUOTED_CHARACTERS = 40;

/** @typedef {{ index: number, name?: string }} NamedColumn */

/** @param {number} number */
export const count = (number) => number.toLocaleString('en-US');

/**
 * Text from the sheet, made short and safe to print on a terminal.
 * @param {string} text
 */
export function excerpt(text) {
  const start = text.slice(0, QUOTED_CHARACTERS).replace(/\p{Cc}/gu, ' ');
  return text.length > QUOTED_CHARACTERS ? `${start}…` : start;
}

/** @param {string} text */
export const quoted = (text) => `"${excerpt(text)}"`;

/**
 * A to Z, then AA, as a spreadsheet labels its columns.
 * @param {number} index
 * @returns {string}
 */
export const columnLetter = (index) =>
  (index < 26 ? '' : columnLetter(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

/** @param {NamedColumn} column */
export const columnLabel = ({ index, name }) =>
  `column ${columnLetter(index)}${name ? ` (${excerpt(name)})` : ''}`;

/**
 * @param {number} rowNumber
 * @param {NamedColumn} column
 */
export const place = (rowNumber, column) => `Row ${rowNumber}, ${columnLabel(column)}`;
