import {
  ClipboardList,
  KeyRound,
  MessageSquareText,
  Pencil,
  Plus,
  SkipForward,
} from 'lucide-react';
import { decidingChange } from '../../src/utils/rules/stops.js';
import { english } from '../../server/forms/english.js';
import { skipLine } from '../../src/utils/words/stops.js';
import { changeLine, isOffRoute, ownChanges, whoAndWhen } from './lines.js';
import { RemovedPhotos } from './StopPhotos.js';

/**
 * @param {object} props
 * @param {import('lucide-react').LucideIcon} props.icon
 * @param {string} props.label
 * @param {string} props.text
 * @param {string} [props.by]
 * @param {string} [props.className]
 */
export function Fact({ icon: Icon, label, text, by, className = '' }) {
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
 * @param {import('../../server/forms/schedule.js').OfficeStop} props.stop
 * @param {boolean} props.unfolded
 * @param {import('react').ReactNode} props.children What can be done about a skip.
 */
export function StopRecord({ stop, unfolded, children }) {
  // A cancelled stop's status line is not a crew's, so a skip before it counts as earlier.
  const deciding = isOffRoute(stop) ? undefined : decidingChange(stop);
  const earlier = stop.changes.filter((change) => change !== deciding && !change.undone);
  return (
    <div className="stop-record">
      <Fact icon={Pencil} label="This visit only:" text={ownChanges(stop)} className="own" />
      {unfolded && (
        <div className="briefing">
          <Fact icon={KeyRound} label="Access notes" text={stop.accessNotes} />
          <Fact icon={ClipboardList} label="Instructions" text={stop.instructions} />
          {!stop.accessNotes && !stop.instructions && <p>No access notes or instructions.</p>}
        </div>
      )}
      {stop.skip && deciding && (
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
          by={whoAndWhen(note, stop)}
          className="note"
        />
      ))}
      {stop.extraWork.map((extra) => (
        <Fact
          key={extra.id}
          icon={Plus}
          label="Extra work"
          text={extra.service}
          by={whoAndWhen(extra, stop)}
          className="note"
        />
      ))}
      {earlier.map((change) => (
        <p key={change.id} className="quiet typed">
          {`Earlier: ${changeLine(change, stop)}`}
          {change.skip && ` (${skipLine(english, change.skip)})`}
        </p>
      ))}
      <RemovedPhotos stop={stop} />
    </div>
  );
}
