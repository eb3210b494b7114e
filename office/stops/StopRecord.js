import { ClipboardList, KeyRound, MessageSquareText, SkipForward } from 'lucide-react';
import { decidingChange } from '../../src/utils/rules/stops.js';
import { english } from '../../server/forms/english.js';
import { authorOf, changeLine, skipLine } from '../../src/utils/words/stops.js';
import { timeSeenFrom } from '../../src/utils/words/times.js';
import { RemovedPhotos } from './StopPhotos.js';

/**
 * @param {object} props
 * @param {import('lucide-react').LucideIcon} props.icon
 * @param {string} props.label
 * @param {string} props.text
 * @param {string} [props.by]
 * @param {string} [props.className]
 */
function Fact({ icon: Icon, label, text, by, className = '' }) {
  if (!text) return null;
  return (
    <p className={`fact ${className}`}>
      <Icon />
      <span>
        <b>{label}</b> <span className="typed">{text}</span>{' '}
        {by && <span className="quiet">{by}</span>}
      </span>
    </p>
  );
}

/**
 * What the crew wrote, and once unfolded, what it was told.
 * @param {object} props
 * @param {import('../../src/utils/rules/snapshot.js').Stop} props.stop
 * @param {boolean} props.unfolded
 * @param {import('react').ReactNode} props.children What can be done about a skip.
 */
export function StopRecord({ stop, unfolded, children }) {
  const deciding = decidingChange(stop);
  const earlier = stop.changes.filter((change) => change !== deciding && !change.undone);
  return (
    <div className="stop-record">
      {unfolded && (
        <div className="briefing">
          <Fact icon={KeyRound} label="Gate notes" text={stop.accessNotes} />
          <Fact icon={ClipboardList} label="Instructions" text={stop.instructions} />
          {!stop.accessNotes && !stop.instructions && <p>No gate notes or instructions.</p>}
        </div>
      )}
      {stop.skip && (
        <div className="actions">
          <Fact
            icon={SkipForward}
            label="Reason"
            text={skipLine(english, stop.skip)}
            className="reason"
          />
          {children}
        </div>
      )}
      {stop.notes.map((note) => (
        <Fact
          key={note.id}
          icon={MessageSquareText}
          label="Note"
          text={note.text}
          by={`${authorOf(english, note)}, ${timeSeenFrom(english, note.at, stop.date)}`}
          className="note"
        />
      ))}
      {earlier.map((change) => (
        <p key={change.id} className="quiet typed">
          {`Earlier: ${changeLine(english, change, stop.date)}`}
          {change.skip && ` (${skipLine(english, change.skip)})`}
        </p>
      ))}
      <RemovedPhotos stop={stop} />
    </div>
  );
}
