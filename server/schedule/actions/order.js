import { ON_ROUTE } from '../storedStops.js';
import { Refusal } from '../../Refusal.js';
import { changeSchedule, editOf } from '../edits.js';
import { entriesWhere } from '../entries.js';
import { slotInWords } from '../wording.js';
import { namesFor } from './outcome.js';

/**
 * @param {import('./outcome.js').Office} office
 * @param {{ crewId: string, date: string, stopIds: string[], basedOn?: string[] }} form
 * @returns {import('./outcome.js').Result}
 */
export function reorderStops({ business }, { crewId, date, stopIds, basedOn }) {
  const present = entriesWhere(
    business.db,
    `crew_id = ? AND date = ? AND ${ON_ROUTE}`,
    crewId,
    date,
  );
  /** @param {string[]} ids */
  const isPresentOrder = (ids) =>
    ids.length === present.length && present.every(({ id }, n) => id === ids[n]);
  // A request that is sent again, after its reply was lost, is not stale.
  if (isPresentOrder(stopIds)) return {};

  const places = new Map(stopIds.map((id, n) => [id, n + 1]));
  const namesEveryStop =
    stopIds.length === present.length && present.every(({ id }) => places.has(id));
  if (!namesEveryStop || (basedOn && !isPresentOrder(basedOn))) {
    throw new Refusal('conflict', 'The route has changed. Look at it again, then reorder it.');
  }
  changeSchedule(business, {
    stops: present
      .filter(({ id, sequence }) => places.get(id) !== sequence)
      .map((entry) => editOf(entry, 'shift', { sequence: places.get(entry.id) })),
  });
  const slot = namesFor(business, []).slot({ crewId, date });
  return { did: ['reorder', 'Reordered', `the route of ${slotInWords(slot)}`] };
}
