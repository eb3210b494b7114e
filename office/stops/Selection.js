import { BringBackDialog, CancelDialog, MoveDialog, RepeatDialog } from '../actions/ChosenStops.js';
import { useToday } from '../dates.js';
import { showDialog } from '../parts/DialogHost.js';
import { Ticks } from '../parts/Ticks.js';
import { isOffRoute } from './lines.js';

/** @import { OfficeStop } from '../../server/forms/schedule.js' */

/**
 * Offers only what applies to some of the stops.
 * @param {import('../actions/ChosenStops.js').Props} chosen
 */
function StopActions(chosen) {
  const today = useToday();
  const unfinished = chosen.stops.filter(({ status }) => status !== 'completed');
  const actions = /** @type {const} */ ([
    ['Move', MoveDialog, unfinished.length > 0],
    ['Cancel', CancelDialog, unfinished.some(({ cancelled }) => !cancelled)],
    ['Bring back', BringBackDialog, unfinished.some((one) => one.cancelled && one.date >= today)],
    ['Repeat', RepeatDialog, chosen.stops.some((one) => !isOffRoute(one))],
  ]);
  return actions
    .filter(([, , applies]) => applies)
    .map(([name, Dialog]) => (
      <button key={name} onClick={() => showDialog(<Dialog {...chosen} />)}>
        {name}
      </button>
    ));
}

/**
 * Stops that can be ticked, to move, cancel, bring back or repeat.
 * @param {{ stops: OfficeStop[], children: import('react').ReactNode }} props
 */
export function Selection({ stops, children }) {
  return (
    <Ticks
      items={stops}
      noun="stop"
      actions={(ticked, more) => <StopActions stops={ticked} {...more} />}
    >
      {children}
    </Ticks>
  );
}
