import { MessageSquareText, SkipForward, Smartphone } from 'lucide-react';
import { Link } from 'react-router';
import { counted } from '../../server/forms/english.js';
import { presentYard } from '../../server/forms/presentYard.js';
import { summarize } from '../../src/utils/rules/stops.js';
import { timeOn, useNow } from '../dates.js';
import { photosOnPhones } from '../stops/photos.js';
import { expectedFinish, workloadOf } from './progress.js';
import { useDayView } from './useDayView.js';

/** @import { CrewDay, OfficeStop } from '../../server/forms/schedule.js' */

// An estimate to the minute would promise too much.
const ROUNDING_MS = 5 * 60_000;

/**
 * Two lines: where the crew is, and when it ends.
 * @param {OfficeStop[]} stops
 * @param {{ date: string, today: string, now: number }} when
 */
function outlookOf(stops, { date, today, now }) {
  const yard = presentYard(stops);
  if (!yard) {
    const end = stops
      .flatMap(({ updatedAt }) => updatedAt ?? [])
      .sort()
      .at(-1);
    return end ? ['No stop is left', `Finished at ${timeOn(date, end)}`] : ['No stops'];
  }
  const open = stops.filter(({ status }) => status === 'scheduled');
  if (date < today) return [`${counted(open.length, 'stop')} not done`];
  if (open.length === stops.length && !yard.since) {
    return [`First: ${yard.stop.customerName}`, workloadOf(stops)];
  }
  const finish = date === today ? expectedFinish(stops, now) : null;
  return [
    `${yard.since ? 'At' : 'Next:'} ${yard.stop.customerName}`,
    finish
      ? `Finish about ${timeOn(date, Math.ceil(finish / ROUNDING_MS) * ROUNDING_MS)}`
      : `${counted(open.length, 'stop')} to go`,
  ];
}

/** @param {{ crew: CrewDay }} props */
function CrewCard({ crew: { id, name, stops, removedStops } }) {
  const { crew: chosen, date, today, linkTo } = useDayView();
  const now = useNow();
  const { completed, skipped, total } = summarize(stops);
  const notes = [...stops, ...removedStops].flatMap((stop) => stop.notes).length;
  const unsent = photosOnPhones([...stops, ...removedStops]).length;
  const attention = { to: linkTo({ crew: id, show: 'attention' }), preventScrollReset: true };
  return (
    <li className="crew-card">
      <Link
        to={linkTo({ crew: id === chosen ? '' : id, show: '' })}
        aria-current={id === chosen}
        preventScrollReset
      >
        <b>{name}</b> <span>{`${completed} of ${total} done`}</span>
      </Link>
      <div className="progress" aria-hidden>
        <span className="completed" style={{ flexGrow: completed }} />
        <span className="skipped" style={{ flexGrow: skipped }} />
        <span style={{ flexGrow: total - completed - skipped }} />
      </div>
      <div>
        {outlookOf(stops, { date, today, now }).map((line) => (
          <p key={line}>{line}</p>
        ))}
      </div>
      <div className="crew-news">
        {skipped > 0 && (
          <Link className="chip caution" {...attention}>
            <SkipForward /> {`${skipped} skipped`}
          </Link>
        )}
        {notes > 0 && (
          <Link className="chip" {...attention}>
            <MessageSquareText /> {counted(notes, 'note')}
          </Link>
        )}
        {unsent > 0 && (
          <span className="chip" title="Photos still on phones">
            <Smartphone /> {unsent}
            <span className="unseen"> still on phones</span>
          </span>
        )}
      </div>
    </li>
  );
}

/**
 * Every crew at a glance. Choosing one shows its route alone, and choosing it again shows all.
 * @param {{ crews: CrewDay[] }} props
 */
export function CrewCards({ crews }) {
  return (
    <nav aria-label="Crews' progress">
      <ul className="crew-cards">
        {crews.map((crew) => (
          <CrewCard key={crew.id} crew={crew} />
        ))}
      </ul>
    </nav>
  );
}
