import { clockTime, timeWindow } from '../src/utils/rules/dates.js';
import { PHASES } from '../src/utils/rules/operations.js';
import { decidingChange, photosIn } from '../src/utils/rules/stops.js';
import {
  authorOf,
  changeLine,
  PHASE_WORDS,
  STATUS_WORDS,
  statusLine,
} from '../src/utils/rules/words.js';
import { API } from './request.js';

/** @import { Stop } from '../src/utils/rules/snapshot.js' */

const STATUS_SIGNS = { scheduled: '○', completed: '✓', skipped: '»' };

/** @param {{ stop: Stop, phase: import('../src/utils/rules/operations.js').Phase }} props */
function Photos({ stop, phase }) {
  const photos = photosIn(stop, phase);
  if (photos.length === 0) return null;
  return (
    <figure>
      <figcaption className="quiet">{PHASE_WORDS[phase]}</figcaption>
      {photos.map((photo, n) => (
        <a
          key={photo.id}
          href={`${API}/photos/${photo.id}`}
          target="_blank"
          title={`${authorOf(photo)}, ${clockTime(photo.at)}`}
        >
          <img
            src={`${API}/photos/${photo.id}/thumbnail`}
            alt={`${PHASE_WORDS[phase]} photo ${n + 1} of ${stop.customerName}`}
            loading="lazy"
          />
        </a>
      ))}
    </figure>
  );
}

/** @param {{ stop: Stop, station: number | string, children?: import('react').ReactNode }} props */
export function StopEntry({ stop, station, children }) {
  const deciding = decidingChange(stop.changes);
  const overruled = stop.changes.filter((change) => change !== deciding && !change.undone);
  return (
    <li className={stop.status}>
      <span className="station" aria-hidden>
        {station}
      </span>
      <div className="stop">
        <div className="stop-title">
          <h3>{stop.customerName}</h3>
          <div className="actions">{children}</div>
        </div>
        <p className="quiet">
          {[stop.streetLine, timeWindow(stop), stop.services.join(', ')]
            .filter(Boolean)
            .join(' · ')}
        </p>
        <p>
          <span className="chip">
            <span aria-hidden>{STATUS_SIGNS[stop.status]}</span> {STATUS_WORDS[stop.status]}
          </span>{' '}
          {statusLine(stop)}
        </p>
        {stop.skipReason && <p className="typed">{stop.skipReason}</p>}
        {overruled.map((change) => (
          <p key={change.id} className="quiet typed">
            {`Earlier: ${changeLine(change)}${change.skipReason ? ` (${change.skipReason})` : ''}`}
          </p>
        ))}
        {stop.notes.map((note) => (
          <blockquote key={note.id}>
            <p className="typed">{note.text}</p>
            <p className="quiet">{`${authorOf(note)}, ${clockTime(note.at)}`}</p>
          </blockquote>
        ))}
        <div className="photos">
          {PHASES.map((phase) => (
            <Photos key={phase} stop={stop} phase={phase} />
          ))}
        </div>
      </div>
    </li>
  );
}
