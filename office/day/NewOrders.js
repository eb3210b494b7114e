/** Routes whose new order waits for an answer: this day only, or every week. They outlast the view. */
import moment from 'moment';
import { create } from 'zustand';
import { useScheduleWrite } from '../actions/useScheduleWrite.js';
import { shortDate } from '../dates.js';
import { WriteError } from '../parts/WriteError.js';

/**
 * @typedef {object} NewOrder
 * @property {string} crewId
 * @property {string} crewName
 * @property {string} date
 * @property {string[]} stopIds
 * @property {string[]} basedOn The order before the first move.
 */

const useNewOrders = create(() => /** @type {Record<string, NewOrder | undefined>} */ ({}));

/** @param {{ crewId: string, date: string }} route */
const keyOf = ({ crewId, date }) => `${crewId} ${date}`;

/** @param {{ crewId: string, date: string }} route */
export const useNewOrder = (route) => useNewOrders((orders) => orders[keyOf(route)]);

/** @param {NewOrder} order */
export function proposeOrder(order) {
  const isAsBefore = order.stopIds.join() === order.basedOn.join();
  useNewOrders.setState({ [keyOf(order)]: isAsBefore ? undefined : order });
}

export const forgetNewOrders = () => useNewOrders.setState({}, true);

/** @param {{ order: NewOrder }} props */
function OrderQuestion({ order }) {
  const { crewName, ...form } = order;
  const forget = () => useNewOrders.setState({ [keyOf(order)]: undefined });
  const write = useScheduleWrite('/order', forget);
  /** @param {boolean} everyWeek */
  const save = (everyWeek) => write.isPending || write.mutate({ ...form, everyWeek });
  return (
    <>
      <WriteError write={write} />
      <section className="action-bar actions" aria-label={`New order of ${crewName}`}>
        <div className="actions">
          <p role="status">{`Save ${crewName}'s new order for ${shortDate(order.date)}?`}</p>
        </div>
        <button aria-busy={write.isPending} onClick={() => save(false)}>
          This day only
        </button>
        <button aria-busy={write.isPending} onClick={() => save(true)}>
          {`Every ${moment(order.date).format('dddd')}`}
        </button>
        <button className="plain" onClick={forget}>
          Discard
        </button>
      </section>
    </>
  );
}

export const NewOrders = () =>
  Object.entries(useNewOrders()).map(
    ([key, order]) => order && <OrderQuestion key={key} order={order} />,
  );
