/** Plans: the customers' standing orders. */
import { byId, readEach, readJson, writeEach } from '../db/bulk.js';
import { unusedIds } from '../db/ids.js';
import { servicesKey } from '../forms/fields.js';
import { Refusal } from '../Refusal.js';
import { newPlan } from './terms.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { Plan } from '../forms/schedule.js'
 */

/** @param {{ planId: string | null }[]} stops */
export const planIdsOf = (stops) => stops.flatMap(({ planId }) => planId ?? []);

/**
 * In the order in which they were made, ended ones included.
 * @param {Business} business
 * @returns {Plan[]}
 */
export const allPlans = ({ db }) =>
  readJson(db, 'SELECT body AS json FROM plans ORDER BY rowid').filter(({ removed }) => !removed);

/**
 * @param {Business} business
 * @param {Iterable<string>} ids
 * @returns {Map<string, Plan>}
 */
export const plansWithIds = ({ db }, ids) =>
  byId(
    readEach(
      db,
      'SELECT body AS json FROM plans WHERE id IN (SELECT value FROM json_each(?))',
      new Set(ids),
    ),
  );

/**
 * @param {Business} business
 * @param {Iterable<string>} propertyIds
 * @returns {Plan[]}
 */
export const plansOfProperties = ({ db }, propertyIds) =>
  readEach(
    db,
    'SELECT body AS json FROM plans WHERE property_id IN (SELECT value FROM json_each(?)) ORDER BY rowid',
    new Set(propertyIds),
  ).filter(({ removed }) => !removed);

/**
 * Refuses an id that no plan has.
 * @param {Business} business
 * @param {string[]} ids
 */
export function chosenPlans(business, ids) {
  const plans = [...plansWithIds(business, ids).values()].filter(({ removed }) => !removed);
  if (plans.length === new Set(ids).size) return plans;
  throw new Refusal('notFound', 'The server does not know this plan.');
}

/**
 * New plans, not yet saved.
 * @param {Business} business
 * @param {Omit<Parameters<typeof newPlan>[0], 'id'>[]} plans
 */
export function newPlans({ db }, plans) {
  const seeds = plans.map(
    ({ propertyId, services = [] }) => `${propertyId} ${servicesKey({ services })}`,
  );
  const ids = unusedIds(db, 'plans', seeds);
  return plans.map((plan, n) => newPlan({ ...plan, id: ids[n] }));
}

/**
 * @param {Business} business
 * @param {Plan[]} plans
 */
export const writePlans = ({ db }, plans) =>
  writeEach(
    db,
    `INSERT INTO plans (id, property_id, body)
    SELECT value ->> 'id', value ->> 'propertyId', value FROM json_each(?) WHERE TRUE
    ON CONFLICT DO UPDATE SET property_id = excluded.property_id, body = excluded.body`,
    plans,
  );

/**
 * Each plan's number in the order in which they were made.
 * @param {Business} business
 * @param {Iterable<string>} ids
 * @returns {Map<string, number>}
 */
export const planNumbers = ({ db }, ids) =>
  new Map(
    readEach(
      db,
      'SELECT json_array(id, rowid) AS json FROM plans WHERE id IN (SELECT value FROM json_each(?))',
      ids,
    ),
  );
