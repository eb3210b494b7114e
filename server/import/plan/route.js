/** What a sheet does to one route. */
import { detailsOf, isOnRoute, sameRoute } from '../../schedule/entries.js';
import { revise } from './effects.js';
import { orderRoute } from './order.js';

/**
 * @import { Plan, PlanDay, Slot, Visit } from '../../forms/schedule.js'
 * @import { SheetRoute } from '../../schedule/edits.js'
 * @import { Entry, Route } from '../../schedule/entries.js'
 * @import { Line, NamedRoute } from './lines.js'
 */

/**
 * What is to happen to a stop. It is far smaller than its edit, which is made only to be staged.
 * @typedef {{ sequence: number } & (
 *   { kind: 'load', line: Line } | { kind: 'cancel' | 'shift', entry: Entry })} Step
 */

/**
 * What the planning of each route reads, and adds to.
 * @typedef {object} Drafting
 * @property {(route: Route) => Slot} slotOf
 * @property {(line: Line) => string} idOf
 * @property {ReturnType<typeof import('./properties.js').planProperties>} properties
 * @property {(keyof Visit)[]} absentFields
 * @property {Set<Line>} loading
 * @property {Set<string>} leaving Stops that move to another route.
 * @property {Map<string, string | null>} leftOut The answer for each stop that has no row.
 * @property {Map<string, Step>} steps By stop id.
 * @property {Plan['leftOutRows']} leftOutRows
 */

/**
 * @param {Line} line
 * @param {Entry} entry
 * @param {Drafting} drafting
 */
export const revisionOf = (line, entry, { properties, absentFields }) =>
  revise(
    line,
    entry,
    { before: properties.before(entry.propertyId), after: properties.after(line) },
    absentFields,
  );

/**
 * @param {Line} line
 * @param {PlanDay} day
 * @param {Drafting} drafting
 * @returns {boolean} Whether its stop has to be written.
 */
function reportLine(line, day, drafting) {
  const { entry } = line;
  const { row, customerName, streetLine } = line.row;
  const id = drafting.idOf(line);
  if (!entry || (sameRoute(line, entry) && !isOnRoute(entry))) {
    day.added.push({ id, row, customerName, streetLine });
    return true;
  }

  const { changes, refusedFields, isRewritten } = revisionOf(line, entry, drafting);
  if (!sameRoute(line, entry)) {
    day.moved.push({ id, row, customerName, streetLine, changes, from: drafting.slotOf(entry) });
    return true;
  }
  if (refusedFields.length > 0) {
    const reason =
      `${customerName} was ${entry.status}, so its record stays as it is ` +
      `(the row differs in ${refusedFields.join(', ')}). To go again, add a stop.`;
    drafting.leftOutRows.push({ row, reason });
  }
  if (changes.length > 0) day.changed.push({ id, row, customerName, streetLine, changes });
  else day.unchanged += 1;
  return isRewritten;
}

/**
 * @param {NamedRoute} route
 * @param {Drafting} drafting
 */
export function draftRoute(route, drafting) {
  const { idOf, slotOf, properties, loading, leaving, leftOut, steps } = drafting;
  /** @type {PlanDay} */
  const day = {
    ...slotOf(route),
    ...{ added: [], changed: [], moved: [], cancelled: [], unchanged: 0, order: 'same' },
  };
  const lines = route.lines.filter((line) => loading.has(line));
  for (const line of lines) {
    if (!reportLine(line, day, drafting)) continue;
    steps.set(idOf(line), { kind: 'load', line, sequence: line.entry?.sequence ?? 0 });
  }

  for (const entry of route.entries.filter(({ id }) => leftOut.get(id) === 'cancel')) {
    const place = { ...properties.before(entry.propertyId), ...detailsOf(entry) };
    day.cancelled.push({
      id: entry.id,
      customerName: place.customerName,
      streetLine: place.streetLine,
    });
    steps.set(entry.id, { kind: 'cancel', entry, sequence: entry.sequence });
  }

  const staying = route.entries
    .filter((entry) => isOnRoute(entry) && !leaving.has(entry.id))
    .filter(({ id }) => leftOut.get(id) !== 'cancel');
  const stayingIds = staying.map(({ id }) => id);
  const { order, ids } = orderRoute(stayingIds, lines.map(idOf), route.lastSheet?.stopIds ?? []);
  day.order = order;
  if (order === 'replaced' || ids.length > staying.length) {
    const entries = new Map(staying.map((entry) => [entry.id, entry]));
    for (const [n, id] of ids.entries()) {
      const [step, entry] = [steps.get(id), entries.get(id)];
      if (step) step.sequence = n + 1;
      else if (entry && entry.sequence !== n + 1) {
        steps.set(id, { kind: 'shift', entry, sequence: n + 1 });
      }
    }
  }

  /** @type {SheetRoute} */
  const record = {
    crewId: route.crewId,
    date: route.date,
    digest: route.digest,
    stopIds: route.lines.map(idOf),
    keptIds: stayingIds.filter((id) => leftOut.get(id) === 'keep'),
  };
  return { day, record, lostOrder: order === 'replaced' ? stayingIds : [] };
}
