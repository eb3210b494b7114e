import moment from 'moment';
import { CellError } from './cells/CellError.js';
import { dateReadings, notADate } from './cells/dates.js';
import { RowFields } from './RowFields.js';
import { SheetError } from './SheetError.js';
import { place, quoted } from './wording.js';

/**
 * @import { DateOrder, Readings } from './cells/dates.js'
 * @import { Mapping } from './mapping.js'
 * @import { Row } from './readRows.js'
 */

/** @typedef {Readings & { text: string, place: string }} DateCell */

const ORDER_IN_WORDS = { mdy: 'month first', dmy: 'day first' };

/** @param {string | null} date */
const inWords = (date) => moment.utc(date).format('MMMM D, YYYY');

/**
 * One date that can be read only one way, such as 3/15/2027, settles the whole sheet.
 * @param {DateCell[]} cells
 * @returns {DateOrder}
 */
function orderShownBy(cells) {
  const monthFirst = cells.find(({ mdy, dmy }) => mdy && !dmy);
  const dayFirst = cells.find(({ mdy, dmy }) => dmy && !mdy);
  if (monthFirst && dayFirst) {
    throw new SheetError(
      `${monthFirst.place}: ${quoted(monthFirst.text)} has the month first. ` +
        `${dayFirst.place}: ${quoted(dayFirst.text)} has the day first. ` +
        'Write all dates the same way.',
    );
  }
  if (dayFirst) return 'dmy';

  const unclear = !monthFirst && cells.find(({ mdy, dmy }) => mdy !== dmy);
  if (unclear) {
    throw new SheetError(
      `${unclear.place}: day and month cannot be told apart. ${quoted(unclear.text)} is ` +
        `${inWords(unclear.mdy)} with the month first, or ${inWords(unclear.dmy)} with the day first.`,
      { needsDateOrder: true },
    );
  }
  return 'mdy';
}

/**
 * Reads every date of a sheet in the same order of day and month.
 * @param {Row[]} rows
 * @param {Mapping} mapping
 * @param {DateOrder} [statedOrder]
 * @returns {(text: string) => string}
 */
export function dateReaderFor(rows, mapping, statedOrder) {
  /** @type {Map<string, DateCell>} */
  const distinct = new Map();
  for (const row of rows) {
    for (const { column, text } of new RowFields(row, mapping).filled('date')) {
      if (!distinct.has(text)) {
        distinct.set(text, { text, place: place(row.number, column), ...dateReadings(text) });
      }
    }
  }
  const order = statedOrder ?? orderShownBy([...distinct.values()]);

  return (text) => {
    const readings = distinct.get(text);
    if (readings?.[order]) return readings[order];
    if (!readings?.mdy && !readings?.dmy) throw notADate(text);
    throw new CellError(
      `is not a date with the ${ORDER_IN_WORDS[order]}. Correct it, or choose the other order.`,
    );
  };
}
