import moment from 'moment';
import { dateReadings, whyNotADate } from './cells/dates.js';
import { CellError, SheetError } from './SheetError.js';
import { place, quoted } from './wording.js';

/**
 * @import { DateOrder, Readings } from './cells/dates.js'
 * @typedef {Readings & { text: string, place: string }} DateCell
 */

const YEARS_AHEAD = 2;
const DATE_FIELDS = /** @type {const} */ (['date', 'firstDay', 'lastDay']);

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
  const unclear = !monthFirst && !dayFirst && cells.find(({ mdy, dmy }) => mdy !== dmy);
  if (!unclear) return dayFirst ? 'dmy' : 'mdy';
  throw new SheetError(
    `${unclear.place}: day and month cannot be told apart. ${quoted(unclear.text)} is ` +
      `${inWords(unclear.mdy)} with the month first, or ${inWords(unclear.dmy)} with the day first.`,
    { needs: 'dateOrder' },
  );
}

/**
 * Makes the function that reads every date of a sheet in the same order of day and month.
 * @param {import('./RowCells.js').RowCells[]} rows
 * @param {{ dates?: DateOrder, today?: string }} options
 * @returns {(text: string) => string}
 */
export function dateReaderFor(rows, { dates, today }) {
  /** @type {Map<string, DateCell>} */
  const distinct = new Map();
  for (const cells of rows) {
    for (const { column, text } of DATE_FIELDS.flatMap((field) => cells.filled(field))) {
      if (distinct.has(text)) continue;
      distinct.set(text, { text, place: place(cells.row.number, column), ...dateReadings(text) });
    }
  }
  const order = dates ?? orderShownBy([...distinct.values()]);
  const latest = moment.utc(today).add(YEARS_AHEAD, 'years').format('YYYY-MM-DD');

  return (text) => {
    const { mdy, dmy } = distinct.get(text) ?? {};
    const date = order === 'mdy' ? mdy : dmy;
    if (date && date <= latest) return date;
    if (date) throw new CellError(`is more than ${YEARS_AHEAD} years ahead. Check the year.`);
    if (!mdy && !dmy) throw new CellError(whyNotADate(text));
    const first = order === 'mdy' ? 'month' : 'day';
    throw new CellError(
      `is not a date with the ${first} first. Correct it, or choose the other order.`,
    );
  };
}
