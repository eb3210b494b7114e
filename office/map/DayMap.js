import { Check, SkipForward } from 'lucide-react';
import { showDialog } from '../parts/DialogHost.js';
import { PositionDialog } from '../positions/PositionDialog.js';
import { RouteLines } from './RouteLines.js';

/**
 * @import { Position } from '../../server/forms/routes.js'
 * @import { CrewDay, OfficeStop } from '../../server/forms/schedule.js'
 */

/** Thumb-sized pins would hide the route on a phone, so they are small, and a list offers each too. */
const PIN_ROOM = 24;
const LOOKS = {
  scheduled: { tone: '', icon: null },
  completed: { tone: 'done', icon: <Check /> },
  skipped: { tone: 'caution', icon: <SkipForward /> },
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
  const { tone, icon } = LOOKS[status];
  return (
    <span
      key={id}
      className={`pin pressable ${tone}`}
      role="img"
      aria-label={`Stop ${sequence}, ${customerName}, ${status}`}
      title={customerName}
      onClick={() => correct(stop)}
    >
      {icon ?? sequence}
    </span>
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
        <div className="stack">
          <RouteLines
            label={`Map of ${crew.name}'s route`}
            stops={placed}
            pinOf={pinOf}
            pinRoom={PIN_ROOM}
          />
          <div className="actions">
            <p className="quiet grow">The lines are straight, not roads.</p>
            <select
              aria-label="Correct a position"
              value=""
              onChange={({ target }) => correct(placed[Number(target.value)])}
            >
              <option value="">Correct a position…</option>
              {placed.map(({ id, sequence, customerName }, n) => (
                <option key={id} value={n}>
                  {sequence}. {customerName}
                </option>
              ))}
            </select>
          </div>
        </div>
      )}
      {unplaced.length > 0 && (
        <div>
          <strong>Not on the map</strong>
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
