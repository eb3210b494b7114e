import { arrayMove } from '@dnd-kit/sortable';
import { useState } from 'react';
import { useWrite } from '../api/queries.js';
import { changeSchedule } from '../api/schedule.js';
import { dismissMessage, tellFailure } from '../parts/Message.js';

/**
 * A route's order, which shows a move at once. Moves are sent in turn, each with the order that it
 * was made on, so that the server can refuse one made on a stale page.
 * @param {import('../../server/forms/schedule.js').CrewDay} crew
 * @param {string} date
 */
export function useRouteOrder(crew, date) {
  const [unsaved, setUnsaved] = useState(/** @type {string[] | null} */ (null));
  const write = useWrite(
    (/** @type {object} */ order) => changeSchedule('/order', { crewId: crew.id, date, ...order }),
    { scope: { id: crew.id }, onError: tellFailure },
  );

  /** @param {{ id: string }} stop */
  const rank = ({ id }) => (unsaved?.includes(id) ? unsaved.indexOf(id) : crew.stops.length);
  const stops = crew.stops.toSorted((a, b) => rank(a) - rank(b));
  const ids = stops.map(({ id }) => id);

  /**
   * @param {string} id
   * @param {number} to
   */
  function move(id, to) {
    const from = ids.indexOf(id);
    if (from < 0 || to < 0 || to >= ids.length || to === from) return;
    const stopIds = arrayMove(ids, from, to);
    if (write.isError) dismissMessage();
    setUnsaved(stopIds);
    write.mutate({ stopIds, basedOn: ids }, { onSettled: () => setUnsaved(null) });
  }

  return { stops, ids, move };
}
