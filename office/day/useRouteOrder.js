import { arrayMove } from '@dnd-kit/sortable';
import { useState } from 'react';
import { useWrite } from '../api/queries.js';
import { changeSchedule } from '../api/schedule.js';
import { dismissMessage, tellFailure } from '../parts/Message.js';
import { proposeOrder, useNewOrder } from './NewOrders.js';

/**
 * A route's order, which shows a move at once. Where the route has plans, the moves wait for the
 * answer to "this day only, or every week". Otherwise they are sent in turn. Either way they carry
 * the order that they were made on, so that the server can refuse those made on a stale page.
 * @param {import('../../server/forms/schedule.js').CrewDay} crew
 * @param {string} date
 */
export function useRouteOrder(crew, date) {
  const route = { crewId: crew.id, date };
  const waiting = useNewOrder(route);
  const [sent, setSent] = useState(/** @type {string[] | null} */ (null));
  const write = useWrite(
    (/** @type {object} */ order) => changeSchedule('/order', { ...route, ...order }),
    { scope: { id: crew.id }, onError: tellFailure },
  );

  const unsaved = waiting?.stopIds ?? sent;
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
    if (waiting || stops.some(({ planId }) => planId)) {
      proposeOrder({ ...route, crewName: crew.name, stopIds, basedOn: waiting?.basedOn ?? ids });
      return;
    }
    if (write.isError) dismissMessage();
    setSent(stopIds);
    write.mutate({ stopIds, basedOn: ids }, { onSettled: () => setSent(null) });
  }

  return { stops, ids, move };
}
