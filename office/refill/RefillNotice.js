import { Link, useMatch } from 'react-router';
import { counted } from '../../server/forms/english.js';
import { useNow } from '../dates.js';
import { Notice } from '../parts/Notice.js';
import { hasReported, useRefill } from './useRefill.js';

const PATH = '/office/refill';
/** Someone who never uses a phone must not keep the notice up for weeks. */
const REMIND_OF_PHONES_MS = 4 * 86_400_000;

/** For the top of every view. It shows nothing unless a restore has left something to do. */
export function RefillNotice() {
  const { restore, people = [], missingStops = [] } = useRefill().data ?? {};
  const isRecent = useNow() < (restore?.at ?? 0) + REMIND_OF_PHONES_MS;
  const awaited = isRecent ? people.filter((person) => !hasReported(person)) : [];
  if (useMatch(PATH) || awaited.length + missingStops.length === 0) return null;
  const text =
    missingStops.length > 0
      ? `Work on ${counted(missingStops.length, 'stop')} is waiting for you to place it.`
      : `${people.length - awaited.length} of ${people.length} people's phones have sent their work back.`;
  return (
    <Notice tone="caution">
      <div className="actions">
        <p className="grow">{`The server was restored from a backup. ${text}`}</p>
        <Link className="button" to={PATH}>
          See what is left
        </Link>
      </div>
    </Notice>
  );
}
