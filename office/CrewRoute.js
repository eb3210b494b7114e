import { progressLine } from '../src/utils/rules/words.js';
import { ConfirmButton } from './ConfirmButton.js';
import { StopEntry } from './StopEntry.js';

/** @param {{ crew: import('../server/api/office/schedule.js').CrewDay, date: string, change: import('./Office.js').Change }} props */
export function CrewRoute({ crew: { id, name, stops, removedStops }, date, change }) {
  /** @param {number} from @param {number} to */
  function move(from, to) {
    const stopIds = stops.map((stop) => stop.id);
    stopIds.splice(to, 0, ...stopIds.splice(from, 1));
    change('/order', { crewId: id, date, stopIds });
  }

  return (
    <section aria-label={name}>
      <div className="crew-title">
        <h2>{name}</h2>
        <p>{progressLine(stops)}</p>
      </div>
      <ol className="route">
        {stops.map((stop, n) => (
          <StopEntry key={stop.id} stop={stop} station={n + 1}>
            {stop.status !== 'scheduled' && (
              <ConfirmButton
                label="Reopen"
                question="Reopen this stop?"
                detail="It becomes scheduled again, and only the crew can complete it. Its photos and notes stay."
                onConfirm={() => change(`/stops/${stop.id}/reopen`)}
              />
            )}
            <button
              aria-label={`Move ${stop.customerName} earlier`}
              title="Move earlier"
              disabled={n === 0}
              onClick={() => move(n, n - 1)}
            >
              ↑
            </button>
            <button
              aria-label={`Move ${stop.customerName} later`}
              title="Move later"
              disabled={n + 1 === stops.length}
              onClick={() => move(n, n + 1)}
            >
              ↓
            </button>
          </StopEntry>
        ))}
      </ol>
      {removedStops.length > 0 && (
        <>
          <p className="notice caution">Work on stops that were removed from this route</p>
          <ul className="route">
            {removedStops.map((stop) => (
              <StopEntry key={stop.id} stop={stop} station="–" />
            ))}
          </ul>
        </>
      )}
    </section>
  );
}
