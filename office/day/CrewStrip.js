import { MessageSquareText, SkipForward, Smartphone } from 'lucide-react';
import { Link } from 'react-router';
import { summarize } from '../../src/utils/rules/stops.js';
import { counted } from '../../server/forms/english.js';
import { photosOnPhones } from '../stops/photos.js';
import { useDayView } from './useDayView.js';

/** @import { CrewDay } from '../../server/forms/schedule.js' */

/** @param {{ crew: CrewDay }} props */
function CrewSummary({ crew: { name, stops, removedStops } }) {
  const { completed, skipped, total } = summarize(stops);
  const notes = [...stops, ...removedStops].flatMap((stop) => stop.notes).length;
  const unsent = photosOnPhones([...stops, ...removedStops]).length;
  return (
    <>
      <span className="strip-title">
        <b>{name}</b> <span>{`${completed} of ${total} done`}</span>
      </span>
      <span className="strip-line" aria-hidden>
        {stops.map(({ id, status }) => (
          <span key={id} className={status} />
        ))}
      </span>
      <span className="strip-news">
        {skipped > 0 && (
          <span className="chip caution">
            <SkipForward /> {`${skipped} skipped`}
          </span>
        )}
        {notes > 0 && (
          <span className="chip">
            <MessageSquareText /> {counted(notes, 'note')}
          </span>
        )}
        {unsent > 0 && (
          <span className="chip" title="Photos still on phones">
            <Smartphone /> {unsent}
            <span className="unseen"> still on phones</span>
          </span>
        )}
      </span>
    </>
  );
}

/**
 * Every crew at a glance. Choosing one shows its route alone, and choosing it again shows all.
 * @param {{ crews: CrewDay[] }} props
 */
export function CrewStrip({ crews }) {
  const { crew: chosen, linkTo } = useDayView();
  return (
    <nav className="strip" aria-label="Crews' progress">
      {crews.map((crew) => (
        <Link
          key={crew.id}
          to={linkTo({ crew: crew.id === chosen ? '' : crew.id })}
          aria-current={crew.id === chosen}
          preventScrollReset
        >
          <CrewSummary crew={crew} />
        </Link>
      ))}
    </nav>
  );
}
