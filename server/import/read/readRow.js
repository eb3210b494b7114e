/** Reads one row's cells as a customer, a job, and when that job is done. */
import { windowRunsForward } from '../../forms/fields.js';
import { dateReadings, splitDateAndTime } from './cells/dates.js';
import * as numbers from './cells/numbers.js';
import { readRhythm } from './cells/rhythm.js';
import { readLine, readNote, splitServices } from './cells/text.js';
import { readTime, readWindow } from './cells/times.js';
import { comparable } from './columnNames.js';
import { readAddress } from './readAddress.js';

/**
 * @import { Field } from './columnNames.js'
 * @import { RowCells } from './RowCells.js'
 */

/** An amount that follows a service, as in "Mow ($45.00)", "Mow - $45" or "Mulch (3, $60)". */
const PRICE_IN_SERVICE =
  / ?[-–:@=,]? ?\$ ?(\d+(?:,\d+)*(?:\.\d\d?)?)(?![.,]?\d| ?(?:\/|per |an? |ea))/g;
/** What programs write as the last day of a plan that has none. */
const NO_END = /^(ongoing|no end( date)?|never|open)$|\b(2099|2999|9999)\b/i;

/** @param {RowCells} cells */
function readName(cells) {
  const parts = [cells.one('firstName', readLine), cells.one('lastName', readLine)];
  const name = cells.one('customer', readLine) ?? parts.filter(Boolean).join(' ');
  return name || cells.refuseEmpty('customer');
}

/** @param {RowCells} cells */
function readPosition(cells) {
  if (!cells.has('lat', 'lng')) return {};
  const lat = cells.one('lat', numbers.readLatitude);
  const lng = cells.one('lng', numbers.readLongitude);
  // Exports write 0, 0 for an address that they could not place.
  if (!lat && !lng) return { lat: null, lng: null };
  if (lat !== null && lng !== null) return { lat, lng };
  throw cells.refusal(
    [lat === null ? 'lat' : 'lng'],
    'a position needs latitude and longitude. Fill in both, or neither.',
  );
}

/**
 * Reads a time that may come with a date. A job that ends on another day has no end on this one.
 * @param {string | undefined} date
 */
const timeOn = (date) => (/** @type {string} */ text) => {
  const { day, time } = splitDateAndTime(text);
  const { mdy, dmy } = dateReadings(day);
  if (!mdy && !dmy) return readTime(text);
  return time && (mdy === date || dmy === date) ? readTime(time) : null;
};

/** @param {RowCells} cells @param {string | undefined} date */
function readTimes(cells, date) {
  /** @param {Field} field @param {0 | 1} end */
  const timeIn = (field, end) =>
    cells.agreed([
      ...cells.all(field, timeOn(date)),
      ...cells.all('window', (text) => readWindow(text)[end]),
    ]);
  const windowStart =
    timeIn('windowStart', 0) ??
    cells.one('date', (text) => (splitDateAndTime(text).time ? timeOn(date)(text) : null));
  const windowEnd = timeIn('windowEnd', 1);
  if (!windowStart && !cells.has('window', 'windowStart', 'windowEnd')) return {};
  // Calendars write an event that lasts all day as from midnight to midnight.
  if (windowStart === '00:00' && ['00:00', '23:59'].includes(windowEnd ?? '00:00')) {
    return { windowStart: null, windowEnd: null };
  }
  if (windowRunsForward({ windowStart, windowEnd })) return { windowStart, windowEnd };
  throw cells.refusal(
    ['windowEnd', 'window'],
    `the window ends at ${windowEnd}, before it starts at ${windowStart}. Check AM and PM.`,
  );
}

/**
 * Text from a further column keeps that column's name, as "0417" means little without "Gate code".
 * @param {RowCells} cells
 * @param {'instructions' | 'accessNotes'} field
 */
function readNotes(cells, field) {
  const [firstColumn] = cells.mapping.byField[field];
  return cells
    .all(field, readNote)
    .filter(({ text }, index, notes) => notes.findIndex((other) => other.text === text) === index)
    .map(({ column, text }) => (column === firstColumn ? text : `${column.name}: ${text}`))
    .join('\n');
}

/**
 * Services reach the phones and the customer's proof, so their amounts are taken out and become
 * the price. Those of our own download are as the office typed them, and stay so.
 * @param {RowCells} cells
 */
function readServicesAndPrice(cells) {
  const isOurs = cells.filled('stopId').length > 0;
  const listed = cells.all('services', (text) => {
    const amounts = isOurs ? [] : [...readNote(text).matchAll(PRICE_IN_SERVICE)];
    const words =
      amounts.length > 0 ? text.replace(PRICE_IN_SERVICE, '').replace(/ ?\(\)/g, '') : text;
    const cents = amounts.map(([, amount]) => numbers.readPrice(amount) ?? 0);
    return { words: readNote(words), cents };
  });
  const services = listed.flatMap(({ column, value: { words } }) =>
    // An invoice's line carries its quantity, which says nothing when it is one.
    splitServices(
      comparable(column.name) === 'lineitems' ? words.replace(/ \(1(\.0+)?\)/g, '') : words,
    ),
  );
  const amounts = listed.flatMap(({ value }) => value.cents);
  const total = amounts.length > 0 ? amounts.reduce((sum, cents) => sum + cents) : undefined;
  return {
    services: cells.has('services') ? [...new Set(services)] : undefined,
    priceCents: cells.has('price')
      ? (cells.one('price', numbers.readPrice) ?? total ?? null)
      : total,
  };
}

/** @param {RowCells} cells @param {(text: string) => string} readDate */
function readPlan(cells, readDate) {
  const firstDay = cells.one('firstDay', readDate);
  const lastDay = cells.one('lastDay', (text) => (NO_END.test(text) ? null : readDate(text)));
  if (firstDay && lastDay && lastDay < firstDay) {
    throw cells.refusal(['lastDay'], `the last day, ${lastDay}, is before the first, ${firstDay}.`);
  }
  const frequency = cells.one('frequency', readLine) ?? '';
  return {
    ...readRhythm({ frequency, weekday: cells.one('weekday', readLine) ?? '', firstDay }),
    firstDay: cells.has('firstDay') ? firstDay : undefined,
    lastDay: cells.has('lastDay') ? lastDay : undefined,
  };
}

/**
 * @param {RowCells} cells
 * @param {(text: string) => string} readDate
 * @param {import('./mapping.js').Column[]} otherColumns
 * @returns {import('./readSheet.js').SheetRow}
 */
export function readRow(cells, readDate, otherColumns) {
  const isList = cells.mapping.kind === 'list';
  /** @template Value @param {Field[]} fields @param {Value} value */
  const ifThere = (fields, value) => (cells.has(...fields) ? value : undefined);

  const date = isList ? undefined : (cells.one('date', readDate) ?? cells.refuseEmpty('date'));
  const row = {
    row: cells.row.number,
    date,
    stopId: cells.one('stopId', readLine) ?? undefined,
    downloadId: cells.one('downloadId', readLine) ?? undefined,
    crew: cells.one('crew', readLine) ?? (isList ? undefined : cells.refuseEmpty('crew')),
    order: cells.one('order', numbers.readOrder) ?? undefined,
    customerName: readName(cells),
    ...readAddress(cells),
    ...readPosition(cells),
    phone: ifThere(['phone'], cells.all('phone', numbers.readPhone)[0]?.value ?? ''),
    accessNotes: ifThere(['accessNotes'], readNotes(cells, 'accessNotes')),
    ...readServicesAndPrice(cells),
    estMinutes: ifThere(
      ['minutes', 'hours'],
      cells.agreed([
        ...cells.all('minutes', numbers.readMinutes),
        ...cells.all('hours', numbers.readHoursAsMinutes),
      ]),
    ),
    ...readTimes(cells, date),
    instructions: ifThere(['instructions'], readNotes(cells, 'instructions')),
    ...(isList && readPlan(cells, readDate)),
    otherColumns: Object.fromEntries(
      otherColumns.map(({ index, label }) => [label, cells.row.cells[index] ?? '']),
    ),
  };
  // An absent field must not overwrite anything when the row is spread.
  const entries = Object.entries(row).filter(([, value]) => value !== undefined);
  return /** @type {typeof row} */ (Object.fromEntries(entries));
}
