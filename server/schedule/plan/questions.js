import { detailsOf, sameRoute } from '../entries.js';
import { placeInWords, slotInWords } from '../wording.js';

/**
 * @import { Question, Slot } from '../../../src/utils/rules/schedule.js'
 * @import { Property, Route } from '../entries.js'
 */

/**
 * @param {import('./match.js').Doubt} doubt
 * @param {Property} property Its stop's.
 * @param {(route: Route) => Slot} slotOf
 * @returns {Question}
 */
export function questionOf({ id, entry, line, answer }, property, slotOf) {
  const { customerName, streetLine, services } = { ...property, ...detailsOf(entry) };
  const stop = { id: entry.id, customerName, streetLine, ...slotOf(entry), status: entry.status };
  const work = services.length > 0 ? `, ${services.join(' and ')}` : '';
  const named = `${placeInWords(stop)}${work}`;
  if (!line) {
    const text = `The sheet leaves out ${named}, for ${slotInWords(stop)}. Keep it, or cancel it?`;
    return { id, kind: 'leftOut', text, stop, row: null, answer };
  }

  const { row: number, customerName: name, streetLine: street } = line.row;
  const row = { row: number, customerName: name, streetLine: street, ...slotOf(line) };
  const state = entry.status === 'scheduled' ? 'scheduled for' : `${entry.status} by`;
  const where = sameRoute(line, entry) ? 'that crew on that day' : slotInWords(stop);
  const text =
    `Row ${number}, ${placeInWords(row)} for ${slotInWords(row)}, resembles ${named}, ` +
    `${state} ${where}. Is it the same stop, or a new one?`;
  return { id, kind: 'similar', text, stop, row, answer };
}
