/** What the preview of a route sheet shows for each crew's day. */
import { pick } from '../../forms/fields.js';
import { isOnRoute, routeKey } from '../../schedule/stopRecords.js';
import { named } from './findStops.js';
import { changesOf } from './threeWay.js';

/**
 * @import { MergeDay } from '../../forms/merge.js'
 * @import { ScheduledStop } from '../../forms/schedule.js'
 * @import { Route } from '../../schedule/stopRecords.js'
 * @import { Draft } from './Draft.js'
 * @import { Visit } from './findStops.js'
 * @import { Effect } from './mergeStop.js'
 */

/**
 * @param {Draft} draft
 * @param {Map<Visit, Effect | null>} effects
 * @param {ScheduledStop[]} cancelled
 * @param {(Route & { order: MergeDay['order'] })[]} routes Those that the sheet names.
 */
export function reportRoutes(draft, effects, cancelled, routes) {
  const { merge, today } = draft;
  const orders = new Map(routes.map((route) => [routeKey(route), route.order]));
  /** @type {Map<string, MergeDay>} */
  const days = new Map();
  /** @param {Route} route */
  function dayOf(route) {
    const key = routeKey(route);
    const day = days.get(key) ?? {
      date: route.date,
      crew: draft.crewName(route.crewId),
      added: [],
      changed: [],
      moved: [],
      cancelled: [],
      order: orders.get(key) ?? 'same',
    };
    days.set(key, day);
    return day;
  }

  for (const [visit, effect] of effects) {
    const { id = '', row, stop } = visit;
    const { customerName, streetLine } = visit.property ?? row;
    const one = { id, row: row.row, customerName, streetLine };
    if (effect?.verb === 'add') dayOf(visit).added.push(one);
    if (effect?.verb !== 'edit' || !stop) continue;
    const { fields, to } = effect;
    const { otherColumns = {}, ...shown } = fields;
    const changes = [
      ...(visit.changes ?? []),
      ...changesOf(stop, shown),
      ...changesOf(stop.otherColumns, otherColumns),
    ];
    if (to && !isOnRoute(stop)) dayOf(to).added.push(one);
    else if (to)
      dayOf(to).moved.push({ ...one, changes, from: pick(named(draft, stop), ['date', 'crew']) });
    else if (changes.length > 0) dayOf(stop).changed.push({ ...one, changes });
  }
  for (const stop of cancelled)
    dayOf(stop).cancelled.push(pick(stop, ['id', 'customerName', 'streetLine']));
  const reordered = routes.filter(({ order }) => order === 'replaced').map(dayOf);

  merge.days = [...days.values()].sort(
    (a, b) => a.date.localeCompare(b.date) || a.crew.localeCompare(b.crew),
  );
  /** @param {'added' | 'changed' | 'moved' | 'cancelled'} list */
  const count = (list) => merge.days.reduce((sum, day) => sum + day[list].length, 0);
  const dates = routes.map(({ date }) => date).sort();
  Object.assign(merge, {
    added: count('added'),
    changed: count('changed'),
    moved: count('moved'),
    removed: count('cancelled'),
    reordered: reordered.length,
    routes: routes.length,
    firstDate: dates.find((date) => date >= today) ?? dates[0] ?? null,
  });
}
