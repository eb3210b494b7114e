/** Customers as the office's lists show them. */
import { grouped, idsOf } from '../db/bulk.js';
import {
  addressOf,
  BLANK_JOB,
  CUSTOMER_FIELD_NAMES,
  JOB_FIELD_NAMES,
  pick,
} from '../forms/fields.js';
import { hasEndedBy, termsOn } from './occurrences.js';
import { plansOfProperties } from './plans.js';
import { searchProperties } from './properties.js';
import { ON_ROUTE, rowsWhere } from './stopRecords.js';
import { comingRecords } from './stops.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { CustomerRow, Match, Property } from '../forms/schedule.js'
 */

const MATCHES_SHOWN = 20;

/** @param {Property} property */
const customerOf = (property) => ({
  ...pick(property, [...CUSTOMER_FIELD_NAMES, 'id', 'otherColumns']),
  addressLine: addressOf(property),
});

/**
 * @param {Business} business
 * @param {Property[]} properties
 * @param {string} today
 * @returns {CustomerRow[]}
 */
export function customerRows(business, properties, today) {
  const ids = idsOf(properties);
  const plans = grouped(plansOfProperties(business, ids), ({ propertyId }) => propertyId);
  const coming = grouped(comingRecords(business, ids, today, 1), ({ propertyId }) => propertyId);
  return properties.map((property) => {
    const visits = coming.get(property.id) ?? [];
    return {
      ...customerOf(property),
      nextVisit: visits[0]?.date ?? null,
      plans: (plans.get(property.id) ?? []).map((plan) => {
        const { from, ...terms } = termsOn(plan, today);
        return {
          ...terms,
          ...pick(plan, ['id', 'lastDay']),
          firstDay: plan.terms[0].from,
          pauses: plan.pauses.filter(({ to }) => to >= today),
          later: plan.terms.filter((one) => one.from > from),
          nextVisit: visits.find(({ planId }) => planId === plan.id)?.date ?? null,
        };
      }),
    };
  });
}

/**
 * The customers that match some words, each with its usual job: its plan's, or its latest visit's.
 * @param {Business} business
 * @param {string} query
 * @param {string} today
 * @returns {{ properties: Match[], more: boolean }}
 */
export function searchCustomers(business, query, today) {
  const found = searchProperties(business, query, MATCHES_SHOWN + 1);
  const plans = plansOfProperties(business, idsOf(found));
  /** @type {(propertyId: string, until: string) => import('./stopRecords.js').StopRecord | undefined} */
  const latestVisit = (propertyId, until) =>
    rowsWhere(
      business,
      `id = (SELECT id FROM stops WHERE property_id = ? AND date <= ? AND ${ON_ROUTE} ORDER BY date DESC LIMIT 1)`,
      propertyId,
      until,
    )[0];
  const properties = found.slice(0, MATCHES_SHOWN).map((property) => {
    const own = plans.filter(({ propertyId }) => propertyId === property.id);
    const plan = own.find((one) => !hasEndedBy(one, today)) ?? own.at(-1);
    const job = plan
      ? termsOn(plan, today)
      : { ...BLANK_JOB, ...latestVisit(property.id, '9999')?.own };
    return {
      ...customerOf(property),
      ...pick(job, JOB_FIELD_NAMES),
      lastDate: latestVisit(property.id, today)?.date ?? null,
    };
  });
  return { properties, more: found.length > MATCHES_SHOWN };
}
