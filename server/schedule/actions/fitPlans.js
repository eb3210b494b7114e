/** Gives a plan that has changed its day or crew a place in its new route. */
import { byId, grouped, idsOf, known } from '../../db/bulk.js';
import { settingsOf } from '../../db/settings.js';
import { daysAfter, earliest } from '../calendar.js';
import { occurrencesBetween, termsOn } from '../occurrences.js';
import { plansWithIds } from '../plans.js';
import { propertiesWithIds, propertyIdsOf } from '../properties.js';
import { slotIn, weekdayKey } from '../slots.js';
import { orderWeekday, plansOnWeekday } from './order.js';

/**
 * @import { Plan } from '../../forms/schedule.js'
 * @import { Office } from '../edits.js'
 */

/** Long enough for a monthly plan to come round. */
const DAYS_LOOKED_AT = 62;

/**
 * Gives a function to call once these plans have been changed. Each then joins its new routes where
 * it fits best, but a weekday that has moved as a whole keeps its order.
 * @param {Office} office
 * @param {string[]} planIds
 * @param {string} from
 */
export function fittingPlans(office, planIds, from) {
  const { business } = office;
  const occurrences = occurrencesBetween(from, daysAfter(from, DAYS_LOOKED_AT));
  /** The weekdays on which the plans fall, each with its first date. */
  function weekdays() {
    const visits = [...plansWithIds(business, planIds).values()].flatMap((plan) =>
      occurrences(plan).map(({ crewId, due }) => ({ id: plan.id, crewId, date: due })),
    );
    return [...grouped(visits, weekdayKey)].map(([key, all]) => {
      const route = { crewId: all[0].crewId, date: earliest(...all.map(({ date }) => date)) };
      const plans = plansOnWeekday(business, route).filter(
        ({ lastDay }) => !lastDay || lastDay >= route.date,
      );
      return { id: key, route, plans, chosen: new Set(idsOf(all)) };
    });
  }
  const before = weekdays();
  const formerOrder = before.flatMap(({ plans }) => idsOf(plans));
  const wholeRoutes = before.filter(
    ({ plans, chosen }) => plans.length > 1 && plans.every(({ id }) => chosen.has(id)),
  );

  return () => {
    const { shop } = settingsOf(business);
    for (const { id: key, route, plans, chosen } of weekdays()) {
      const wereHere = byId(before).get(key)?.chosen;
      const arrived = plans
        .filter(({ id }) => chosen.has(id) && !wereHere?.has(id))
        .sort((a, b) => formerOrder.indexOf(a.id) - formerOrder.indexOf(b.id));
      if (arrived.length === 0) continue;
      const properties = propertiesWithIds(business, propertyIdsOf(plans));
      /** @param {Plan} plan */
      const asStop = (plan) => ({
        ...known(properties, plan.propertyId),
        ...termsOn(plan, route.date),
      });
      const order = plans.filter((plan) => !arrived.includes(plan));
      const isNewRoute = order.length === 0;
      for (const plan of arrived) {
        const keepsOrder = isNewRoute || wholeRoutes.some((whole) => whole.chosen.has(plan.id));
        const at = keepsOrder
          ? order.length
          : slotIn(order.map(asStop), asStop(plan), { shop }).index;
        order.splice(at, 0, plan);
      }
      orderWeekday(office, route, idsOf(order));
    }
  };
}
