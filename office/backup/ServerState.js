/** The server's backup, disk and clock, for an owner who never sees the machine. */
import moment from 'moment';
import { bytesInWords } from '../../server/forms/bytes.js';
import { counted } from '../../server/forms/english.js';
import { useRead } from '../api/queries.js';
import { dateAndTime } from '../dates.js';
import { Notice } from '../parts/Notice.js';
import './backup.css';

/** @import { ServerState } from '../../server/api/office/server.js' */

/** @returns {ServerState | undefined} */
export const useServerState = () =>
  /** @type {ServerState | undefined} */ (useRead('/server').data);

/** @param {ServerState} state */
function backupInWords({ backup }) {
  if (!backup) return 'No backup has been made yet';
  return `Last backup ${moment.duration(-backup.ageMs).humanize(true)}`;
}

/** @param {ServerState} state */
function warningsOf(state) {
  const { backup, isBackupLate, isDiskLow, freeBytes, clockAheadMs } = state;
  const clockError = moment.duration(clockAheadMs).humanize();
  return [
    isBackupLate && `${backupInWords(state)}. Have the server's nightly backup checked.`,
    backup &&
      backup.missingPhotos > 0 &&
      `The last backup found no file for ${counted(backup.missingPhotos, 'photo')}. Have the server's disk checked.`,
    isDiskLow &&
      `The server's disk has only ${bytesInWords(freeBytes)} left. When it is full, work waits on the phones. Have old photos pruned, or the disk made larger.`,
    clockAheadMs !== 0 &&
      `The server's clock is ${clockError} ${clockAheadMs > 0 ? 'ahead of' : 'behind'} the crews' phones. Have it put right: it dates their work.`,
  ].filter((text) => typeof text === 'string');
}

/** For the top of every view. It shows nothing while all is well. */
export function ServerWarnings() {
  const state = useServerState();
  return (
    state &&
    warningsOf(state).map((text) => (
      <Notice key={text} tone="caution">
        {text}
      </Notice>
    ))
  );
}

/** For the foot of every view. */
export function ServerFacts() {
  const state = useServerState();
  if (!state) return null;
  const { backup, freeBytes } = state;
  return (
    <footer className="server-facts facts quiet no-print">
      <span
        className={backup ? undefined : 'chip caution'}
        title={backup ? dateAndTime(backup.madeAt) : undefined}
      >
        {backupInWords(state)}
        {backup?.onSameDisk && ", on the server's own disk"}
      </span>
      <span>{`${bytesInWords(freeBytes)} free on the disk`}</span>
    </footer>
  );
}
