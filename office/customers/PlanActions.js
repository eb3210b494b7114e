import { useToday } from '../dates.js';
import { showDialog } from '../parts/DialogHost.js';
import {
  ChangePlansDialog,
  EndDialog,
  NextSeasonDialog,
  PauseDialog,
  RaisePricesDialog,
  ResumeDialog,
} from './PlanDialogs.js';
import { hasEnded } from './planWords.js';

/**
 * A button for each action that applies to some of the plans.
 * @param {import('./PlanDialogs.js').Props} chosen
 */
export function PlanActions(chosen) {
  const today = useToday();
  const running = chosen.plans.filter((plan) => !hasEnded(plan, today));
  const actions = /** @type {const} */ ([
    ['Change', ChangePlansDialog, true],
    ['Pause', PauseDialog, running.length > 0],
    ['Resume', ResumeDialog, running.some(({ pauses }) => pauses.length > 0)],
    ['End', EndDialog, running.length > 0],
    ['Raise prices', RaisePricesDialog, chosen.plans.length > 1],
    ['Next season', NextSeasonDialog, chosen.plans.some(({ lastDay }) => lastDay)],
  ]);
  return actions
    .filter(([, , applies]) => applies)
    .map(([name, Dialog]) => (
      <button key={name} onClick={() => showDialog(<Dialog {...chosen} />)}>
        {name}
      </button>
    ));
}
