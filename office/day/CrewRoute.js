import { MapPin, Smartphone } from 'lucide-react';
import { memo, useState } from 'react';
import { counted, english } from '../../server/forms/english.js';
import { authorOf } from '../../src/utils/words/stops.js';
import { DayMap } from '../map/DayMap.js';
import { photosOnPhones } from '../stops/photos.js';
import { Tick } from '../parts/Ticks.js';
import { StopEntry } from '../stops/StopEntry.js';
import { workloadOf } from './progress.js';
import { SortableRoute } from './SortableRoute.js';
import { useDayView } from './useDayView.js';

/** @import { CrewDay, OfficeStop } from '../../server/forms/schedule.js' */

/** @param {{ stops: OfficeStop[] }} props */
function StillOnPhones({ stops }) {
  const photos = photosOnPhones(stops);
  const authors = new Map(photos.map((photo) => [photo.authorId, authorOf(english, photo)]));
  return [...authors].map(([id, name]) => {
    const count = photos.filter(({ authorId }) => authorId === id).length;
    return (
      <p key={id} className="fact">
        <Smartphone /> {`${counted(count, 'photo')} still on ${name}'s phone`}
      </p>
    );
  });
}

/** @param {{ crew: CrewDay }} props */
function Route({ crew }) {
  const { date, show, filter } = useDayView();
  const [showsMap, setShowsMap] = useState(false);
  const stops = crew.stops.filter(filter.keeps);
  const removed = crew.removedStops.filter(filter.keeps);
  if (stops.length + removed.length === 0) return null;
  return (
    <section aria-label={crew.name}>
      <div className="route-title">
        <Tick items={stops} label={`Tick all of ${crew.name}`} />
        <h2>{crew.name}</h2>
        <p className="grow">{workloadOf(crew.stops)}</p>
        <StillOnPhones stops={[...crew.stops, ...crew.removedStops]} />
        <button
          className="plain small"
          aria-label={`Map of ${crew.name}`}
          aria-expanded={showsMap}
          onClick={() => setShowsMap(!showsMap)}
        >
          <MapPin /> Map
        </button>
      </div>
      {showsMap && <DayMap crew={crew} />}
      {show ? (
        <ol className="route">
          {stops.map((stop) => (
            <StopEntry key={stop.id} stop={stop} station={stop.sequence} />
          ))}
        </ol>
      ) : (
        <SortableRoute crew={crew} date={date} />
      )}
      {removed.length > 0 && (
        <>
          <div className="cancelled-title">
            <Tick
              items={removed}
              label={`Tick the cancelled stops of ${crew.name}`}
            >{`${removed.length} cancelled`}</Tick>
          </div>
          <ul className="route cancelled">
            {removed.map((stop) => (
              <StopEntry key={stop.id} stop={stop} />
            ))}
          </ul>
        </>
      )}
    </section>
  );
}

/** A read keeps the objects that did not change, so one crew's news draws only its own route. */
export const CrewRoute = memo(Route);
