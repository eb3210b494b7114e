import { LINE_MAX_CHARACTERS, NOTE_MAX_CHARACTERS } from '../../../forms/fields.js';
import { CellError } from '../SheetError.js';
import { count } from '../wording.js';

/** A control character, or the mark left where an earlier program lost a letter. */
const DAMAGE = /[^\P{Cc}\t\n]|\uFFFD/u;
const FORMULA_ERROR =
  /^#(N\/A|REF!|VALUE!|NAME\?|DIV\/0!|NUM!|ERROR!|NULL!|SPILL!|CALC!|NO RESULT!)$/;
/** Stands for a workbook's formula that was saved without its result. */
export const NO_RESULT = '#NO RESULT!';
const NO_VALUE = /^([-–—]+|#?n\/?a|none|null|nan|tbd|unknown|ningun[oa]|\?+)$/i;
const LIST_SEPARATOR = /[;|\n]/;
/** The commas of "1,5 yd" and "Mulch (brown, 3 yd)" do not end an item. */
const ITEM_BETWEEN_COMMAS = /(?:\([^()]*\)|\d,(?=\d)|[^,])+/g;

/** Exports, ours included, put an apostrophe before text that would be taken for a formula. */
const ESCAPED_FORMULA = /^'+[-=+@＝＋－＠]/;
/** Exports write ="0417" so that a spreadsheet keeps the zero. */
const FORMULA_OF_TEXT = /^="([^"]*)"$/;

/**
 * Makes text that looks the same be the same, and gives back what was protected from spreadsheets.
 * @param {string} cell
 */
export function tidy(cell) {
  const plain = /[^ -~]/.test(cell)
    ? cell
        .normalize()
        .replace(/[\u200B\uFEFF]/g, '')
        .replace(/\p{Zs}/gu, ' ')
        .trim()
    : cell.trim();
  return ESCAPED_FORMULA.test(plain) ? plain.slice(1) : plain.replace(FORMULA_OF_TEXT, '$1');
}

/** @param {string} text */
export const meansNoValue = (text) => NO_VALUE.test(text);

/** @param {string} text @param {number} maxCharacters */
function checked(text, maxCharacters) {
  if (text.length > maxCharacters) {
    throw new CellError(`is too long. Shorten it to ${count(maxCharacters)} characters.`);
  }
  if (DAMAGE.test(text)) throw new CellError('holds an unreadable character. Type it again.');
  if (FORMULA_ERROR.test(text)) throw new CellError('is a formula error. Type the value.');
  return text;
}

/** @param {string} text */
export const readNote = (text) => checked(text, NOTE_MAX_CHARACTERS);

/** @param {string} text */
export const readLine = (text) => checked(text, LINE_MAX_CHARACTERS).replace(/\s+/g, ' ');

/** @param {string} text */
export const readStreet = (text) =>
  readLine(checked(text, LINE_MAX_CHARACTERS).replace(/[\s,]*\n\s*/g, ', '));

/**
 * Undoes what a program that took the zip code for a number has added: 70820.0, or 70,820.
 * @param {string} text
 */
export const readZip = (text) =>
  readLine(text).replace(/^(\d{1,2})[,. ]?(\d{3})(?:[.,]0+)?$/, '$1$2');

/** @param {string} text */
export const splitServices = (text) =>
  (LIST_SEPARATOR.test(text) ? text.split(LIST_SEPARATOR) : (text.match(ITEM_BETWEEN_COMMAS) ?? []))
    .map((service) => service.trim())
    .filter(Boolean);
