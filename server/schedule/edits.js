/** Every write of the office goes through `save`, which notes how each thing was, for Undo. */
import { isDeepStrictEqual } from 'node:util';
import { crewNamed, listCrews, nameCrew } from '../accounts/crews.js';
import { byId, idsOf } from '../db/bulk.js';
import { chosenSettings, writeSettings } from '../db/settings.js';
import { Refusal } from '../Refusal.js';
import { daysAfter, datesBetween, weekdayOf } from './calendar.js';
import { followPlans } from './followPlans.js';
import { routesVisiting } from './log.js';
import { ordersWithIds, readOrderId, writeOrders } from './orders.js';
import { plansWithIds, writePlans } from './plans.js';
import { propertiesWithIds, propertyIdsOf, writeProperties } from './properties.js';
import { laidOutUntil, moveToPlansProperty, recordsWithIds, writeRecords } from './stopRecords.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { Crew, Plan, Property } from '../forms/schedule.js'
 * @import { Settings } from '../forms/settings.js'
 * @import { Order } from './orders.js'
 * @import { Route, StopRecord } from './stopRecords.js'
 */

/**
 * One change of the office, while it is being made.
 * @typedef {object} Office
 * @property {Business} business
 * @property {string} today
 * @property {string | null} authorId
 * @property {Map<string, Edit>} edits
 * @property {Route[]} routes Those that phones must read again.
 */

/**
 * @typedef {{ property: Property, plan: Plan, stop: StopRecord, order: Order, crew: Crew,
 *   settings: { id: string } & Partial<Settings> }} Things
 * @typedef {{ kind: keyof Things, id: string, before: Record<string, any> }} Edit
 *   `before` holds the fields that changed. What was added was `removed` before.
 */

/**
 * @template Thing
 * @typedef {object} Kind
 * @property {(office: Office, ids: string[]) => Map<string, Thing>} read
 * @property {(office: Office, things: Thing[], before: Map<string, Thing>) => Route[]} write
 */

/**
 * What decides the crews and days of a plan's visits.
 * @param {Plan} plan
 */
export const calendarOf = ({ terms, lastDay, pauses, removed }) =>
  JSON.stringify([
    ...[terms[0].from, lastDay, pauses, removed],
    terms.flatMap(({ from, rhythm, crewId }, n) =>
      n > 0 && crewId === terms[n - 1].crewId && isDeepStrictEqual(rhythm, terms[n - 1].rhythm)
        ? []
        : [from, rhythm, crewId],
    ),
  ]);

/** @type {{ [Name in keyof Things]: Kind<Things[Name]> }} */
const KINDS = {
  property: {
    read: ({ business }, ids) => propertiesWithIds(business, ids),
    write({ business }, properties) {
      writeProperties(business, properties);
      return routesVisiting(business, idsOf(properties));
    },
  },
  plan: {
    read: ({ business }, ids) => plansWithIds(business, ids),
    write({ business, today }, plans, former) {
      writePlans(business, plans);
      const changes = plans.map((plan) => ({
        plan,
        before: former.get(plan.id) ?? { ...plan, removed: true },
      }));
      const withOtherDays = changes.filter(
        ({ plan, before }) => calendarOf(plan) !== calendarOf(before),
      );
      const handedOver = changes.filter(
        ({ plan, before }) => plan.propertyId !== before.propertyId,
      );
      moveToPlansProperty(
        business,
        handedOver.map(({ plan }) => plan),
      );
      const propertyIds = propertyIdsOf(plans);
      return [
        ...routesVisiting(business, propertyIds),
        ...followPlans(business, today, withOtherDays),
      ];
    },
  },
  stop: {
    read: ({ business, today }, ids) => byId(recordsWithIds(business, ids, today)),
    write({ business }, records, former) {
      // A visit that is not stored yet is stored as its plan has it first, so that Undo can go back.
      const until = laidOutUntil(business);
      const before = records.flatMap(({ id }) => former.get(id) ?? []);
      writeRecords(
        business,
        before.filter(({ planId, date }) => planId && date > until),
      );
      writeRecords(business, records);
      return [...before, ...records];
    },
  },
  order: {
    read: ({ business }, ids) => byId(ordersWithIds(business, ids)),
    write({ business, today }, orders) {
      writeOrders(business, orders);
      const near = datesBetween(daysAfter(today, -1), laidOutUntil(business));
      return orders.flatMap(({ id }) => {
        const { crewId, weekday, date: from } = readOrderId(id);
        const dates = weekday
          ? near.filter((date) => weekdayOf(date) === weekday && date >= from)
          : [from];
        return dates.map((date) => ({ crewId, date }));
      });
    },
  },
  crew: {
    read: ({ business }) => byId(listCrews(business)),
    write({ business }, crews) {
      for (const { id, name } of crews) {
        if ((crewNamed(business, name)?.id ?? id) !== id)
          throw new Refusal(
            'conflict',
            `Another crew is named ${name} now. Rename that one first.`,
          );
        nameCrew(business, id, name);
      }
      return [];
    },
  },
  settings: {
    read: ({ business }, ids) =>
      new Map(ids.map((id) => [id, { ...chosenSettings(business), id }])),
    write({ business }, [{ id: _, ...settings }]) {
      writeSettings(business, settings);
      return [];
    },
  },
};

/**
 * Changes these fields of things that exist, and adds whole those that do not.
 * @template {keyof Things} Name
 * @param {Office} office
 * @param {Name} kind
 * @param {({ id: string } & Partial<Things[Name]>)[]} changes
 * @param {Map<string, Things[Name]>} [present] The things as they are, if the caller has just read them.
 * @returns {Things[Name][]} Those that are now different.
 */
export function save(office, kind, changes, present) {
  if (changes.length === 0) return [];
  /** @type {Kind<any>} */
  const { read, write } = KINDS[kind];
  const former = present ?? read(office, idsOf(changes));
  const changed = changes.flatMap((change) => {
    const { id } = change;
    const old = former.get(id);
    const differing = Object.entries(old ? change : {}).filter(
      ([name, value]) => !isDeepStrictEqual(value, old[name]),
    );
    if (old && differing.length === 0) return [];
    const before = old
      ? Object.fromEntries(differing.map(([name]) => [name, old[name] ?? null]))
      : { removed: true };
    const key = `${kind} ${id}`;
    const earlier = office.edits.get(key)?.before;
    office.edits.set(key, {
      kind,
      id,
      before: earlier?.removed ? earlier : { ...before, ...earlier },
    });
    return { ...old, ...change };
  });
  if (changed.length > 0) office.routes = office.routes.concat(write(office, changed, former));
  return changed;
}
