import { detailsOf, sameRoute } from '../../schedule/entries.js';
import { placeInWords, slotInWords } from '../../schedule/wording.js';

/**
 * @import { Question, Slot } from '../../forms/schedule.js'
 * @import { Property, Route } from '../../schedule/entries.js'
 */

/**
 * Its text is joined from a list, which leaves one string in memory and not all of its parts.
 * @param {import('./match.js').Doubt} doubt
 * @param {Property} property Its stop's.
 * @param {(route: Route) => Slot} slotOf
 * @returns {Question}
 */
export function questionOf({ id, entry, line, answer }, property, slotOf) {
  const details = detailsOf(entry);
  const { customerName = property.customerName, streetLine = property.streetLine } = details;
  const { date, status } = entry;
  const stop = { id: entry.id, customerName, streetLine, date, crew: slotOf(entry).crew, status };
  const named = [placeInWords(stop), details.services.join(' and ')].filter(Boolean).join(', ');
  if (!line) {
    const text = [
      `The sheet leaves out ${named}, for ${slotInWords(stop)}.`,
      'Keep it, or cancel it?',
    ];
    return { id, kind: 'leftOut', text: text.join(' '), stop, row: null, answer };
  }

  const row = {
    row: line.row.row,
    customerName: line.row.customerName,
    streetLine: line.row.streetLine,
    date: line.date,
    crew: slotOf(line).crew,
  };
  const text = [
    `Row ${row.row}, ${placeInWords(row)} for ${slotInWords(row)}, resembles ${named},`,
    status === 'scheduled' ? 'scheduled for' : `${status} by`,
    `${sameRoute(line, entry) ? 'that crew on that day' : slotInWords(stop)}.`,
    'Is it the same stop, or a new one?',
  ];
  return { id, kind: 'similar', text: text.join(' '), stop, row, answer };
}
