import { CellError } from './CellError.js';
import { meansNoValue, readLine } from './text.js';

/** @param {string} text */
export function readOrder(text) {
  if (meansNoValue(text)) return null;
  const [, digits] = /^#? ?(\d+(?:[.,]\d+)?(?:e\+?\d\d?)?)(?:\.|st|nd|rd|th)?$/i.exec(text) ?? [];
  if (!digits) {
    throw new CellError('is not a place in the route. Write a number, or choose no Route order.');
  }
  return Number(digits.replace(',', '.'));
}

/** @param {string} text */
export function readPhone(text) {
  if (meansNoValue(text)) return null;
  if (/^\d[.,]\d+e\+\d+$/i.test(text)) {
    throw new CellError('has lost digits. Format the column as text, and type it again.');
  }
  return readLine(text).replace(/^(\d+)[.,]0{1,2}$/, '$1');
}
