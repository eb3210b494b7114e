import { Check, SkipForward } from 'lucide-react';
import { showDialog } from '../parts/DialogHost.js';
import { PositionDialog } from '../positions/PositionDialog.js';
import { RouteLines } from './RouteLines.js';

/**
 * @import { Position } from '../../server/forms/routes.js'
 * @import { CrewDay, OfficeStop } from '../../server/forms/schedule.js'
 */

const TOUCH_SIZE = 44;
const LOOKS = {
  scheduled: { tone: '', badge: null },
  completed: { tone: 'done', badge: <Check /> },
  skipped: { tone: 'caution', badge: <SkipForward /> },
};

/**
 * @param {OfficeStop} stop
 * @returns {stop is OfficeStop & Position}
 */
const isPlaced = (stop) => stop.lat !== null;

/** @param {OfficeStop} stop */
const correct = (stop) => showDialog(<PositionDialog stop={stop} />);

/** @param {OfficeStop} stop */
function pinOf(stop) {
  const { id, sequence, customerName, status } = stop;
  const { tone, badge } = LOOKS[status];
  return (
    <button
      key={id}
      className="plain icon"
      aria-label={`Stop ${sequence}, ${customerName}, ${status}`}
      title={customerName}
      onClick={() => correct(stop)}
    >
      <span className={`pin ${tone}`}>
        {sequence}
        {badge}
      </span>
    </button>
  );
}

/**
 * One crew's day, with the stops that have no position listed under it.
 * @param {{ crew: CrewDay }} props
 */
export function DayMap({ crew }) {
  const placed = crew.stops.filter(isPlaced);
  const unplaced = crew.stops.filter((stop) => stop.lat === null);
  return (
    <div className="stack day-map">
      {placed.length > 0 && (
        <div>
          <RouteLines
            label={`Map of ${crew.name}'s route`}
            stops={placed}
            pinOf={pinOf}
            pinRoom={TOUCH_SIZE}
          />
          <p className="quiet">
            The lines are straight, not roads. Choose a stop to correct its position.
          </p>
        </div>
      )}
      {unplaced.length > 0 && (
        <div>
          <h3>Not on the map</h3>
          <ul className="unplaced">
            {unplaced.map((stop) => (
              <li key={stop.id}>
                <span>
                  <strong>
                    {stop.sequence}. {stop.customerName}
                  </strong>{' '}
                  <span className="quiet">{stop.addressLine}</span>
                </span>
                <button
                  aria-label={`Set position of ${stop.customerName}`}
                  onClick={() => correct(stop)}
                >
                  Set position
                </button>
              </li>
            ))}
          </ul>
        </div>
      )}
    </div>
  );
}
