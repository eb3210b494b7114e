/** The rows of the table of customers: one for each plan, and one for a customer who has none. */
import { weekdaysOf } from '../forms/RhythmFields.js';
import { datesOf, dayNames, howOften } from './planWords.js';

/**
 * @import { Crew, CustomerRow, PlanToday } from '../../server/forms/schedule.js'
 * @typedef {object} Row
 * @property {string} id
 * @property {CustomerRow} customer
 * @property {PlanToday} [plan]
 * @property {string} crew
 * @property {string | null} nextVisit
 * @property {string} words What a search looks through.
 */

/** @param {string} text */
const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\p{M}'’]/gu, '')
    .toLowerCase();

const inOrder = new Intl.Collator('en-US', { numeric: true });

/** @type {Record<string, (row: Row) => string | number | null | undefined>} */
export const SORTS = {
  Customer: ({ customer }) => customer.customerName,
  Plan: ({ plan }) => plan && howOften(plan.rhythm).replace('Every week', 'Every 1 week'),
  Day: ({ plan }) => plan && weekdaysOf(plan.rhythm)[0],
  Crew: ({ crew }) => crew || null,
  Price: ({ plan }) => plan?.priceCents,
  'Next visit': ({ nextVisit }) => nextVisit,
};

/**
 * By name.
 * @param {CustomerRow[]} customers
 * @param {Crew[]} crews
 * @param {string} today
 * @returns {Row[]}
 */
export function rowsOf(customers, crews, today) {
  const crewNames = new Map(crews.map(({ id, name }) => [id, name]));
  return customers
    .toSorted((a, b) => inOrder.compare(a.customerName, b.customerName))
    .flatMap((customer) => {
      const { customerName, addressLine, phone, plans } = customer;
      return (plans.length > 0 ? plans : [undefined]).map((plan) => {
        const crew = crewNames.get(plan?.crewId ?? '') ?? '';
        const ofPlan = plan
          ? [howOften(plan.rhythm), dayNames(plan.rhythm), plan.services, datesOf(plan, today)]
          : ['No plan'];
        const words = plain([customerName, addressLine, phone, crew, ...ofPlan].join(' '));
        const { id, nextVisit } = plan ?? customer;
        return { id, customer, plan, crew, nextVisit, words };
      });
    });
}

/**
 * The rows that hold every word, in any case and with or without accents.
 * @param {Row[]} rows
 * @param {string} typed
 */
export function matching(rows, typed) {
  const wanted = plain(typed).split(/\s+/);
  return rows.filter(({ words }) => wanted.every((word) => words.includes(word)));
}

/**
 * Rows that have nothing in the column come last, whichever way it runs.
 * @param {Row[]} rows
 * @param {string} column
 * @param {boolean} backwards
 */
export function sorted(rows, column, backwards) {
  const keyed = rows.map((row) => ({ row, key: String(SORTS[column](row) ?? '') }));
  const direction = backwards ? -1 : 1;
  keyed.sort(
    (a, b) => Number(!a.key) - Number(!b.key) || direction * inOrder.compare(a.key, b.key),
  );
  return keyed.map(({ row }) => row);
}
