/** What each customer owes for a range of days. */
import { grouped } from '../db/bulk.js';
import { pick } from '../forms/fields.js';
import { spellingKey } from '../schedule/spelling.js';
import { stopsOnDays } from '../schedule/stops.js';
import { extrasBetween } from '../work/extras.js';
import { withWork } from '../work/stops.js';
import { dayByDay } from './byDay.js';
import { moneyCell, reportFile } from './csv.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { Bill, BillLine, Range } from '../forms/reports.js'
 * @import { ScheduledStop } from '../forms/schedule.js'
 */

const CUSTOMER = /** @type {const} */ (['propertyId', 'customerName', 'streetLine', 'addressLine']);

/**
 * A completed stop never changes its day, so these can be read a day at a time.
 * @param {Business} business
 * @param {string} date
 */
export const completedOn = (business, date) =>
  business.db.reading(() =>
    withWork(
      business,
      stopsOnDays(business, { from: date, to: date }).filter(
        ({ status }) => status === 'completed',
      ),
    ),
  );

/**
 * Those that lack a price come first, and then they go by name. A house that was sold has a bill
 * for each owner, under the spelling of that owner's latest visit.
 * @param {Business} business
 * @param {Range} range
 * @returns {Promise<Bill[]>}
 */
export async function billsBetween(business, range) {
  /** @type {{ customer: Pick<ScheduledStop, (typeof CUSTOMER)[number]>, line: BillLine }[]} */
  const billed = [];
  for await (const date of dayByDay(range)) {
    for (const stop of completedOn(business, date)) {
      const what = stop.services.join(', ') || 'Visit';
      billed.push({
        customer: pick(stop, CUSTOMER),
        line: { stopId: stop.id, extraId: null, date, what, priceCents: stop.priceCents },
      });
    }
  }
  for (const { id, date, stop, service, priceCents } of business.db.reading(() =>
    extrasBetween(business, range),
  )) {
    billed.push({
      customer: pick(stop, CUSTOMER),
      line: { stopId: stop.id, extraId: id, date, what: service, priceCents },
    });
  }

  billed.sort((a, b) => Date.parse(a.line.date) - Date.parse(b.line.date));
  const owners = grouped(billed, ({ customer }) => customer.propertyId + spellingKey(customer));
  const bills = [...owners.values()].map((own) => {
    const lines = own.map(({ line }) => line);
    return {
      ...pick(own[own.length - 1].customer, ['propertyId', 'customerName', 'addressLine']),
      visits: lines.filter(({ extraId }) => !extraId).length,
      totalCents: lines.reduce((sum, { priceCents }) => sum + (priceCents ?? 0), 0),
      unpriced: lines.filter(({ priceCents }) => priceCents === null).length,
      lines,
    };
  });
  const { compare } = new Intl.Collator('en-US', { numeric: true });
  return bills.sort(
    (a, b) =>
      Math.sign(b.unpriced) - Math.sign(a.unpriced) || compare(a.customerName, b.customerName),
  );
}

/**
 * A customer with no price at all has no total, since 0.00 would read as nothing owed.
 * @param {Bill[]} bills
 */
export const totalsCsv = (bills) =>
  reportFile([
    ['Customer', 'Address', 'Visits', 'Total'],
    ...bills.map(({ customerName, addressLine, visits, totalCents, unpriced, lines }) => [
      ...[customerName, addressLine, visits],
      moneyCell(unpriced === lines.length ? null : totalCents),
    ]),
  ]);
