/** After a restore: the work that needs a stop, and which phones have sent their work back. */
import { Link } from 'react-router';
import { counted } from '../../server/forms/english.js';
import { utcTimestamp } from '../../src/utils/rules/dates.js';
import { dotted } from '../../src/utils/words/stops.js';
import { dateAndTime, shortDate, timeOn } from '../dates.js';
import { showDialog } from '../parts/DialogHost.js';
import { Loaded, Page } from '../parts/Page.js';
import { StopPhotos } from '../stops/StopPhotos.js';
import { AddMissingStopDialog } from './AddMissingStopDialog.js';
import { PlaceDialog } from './PlaceDialog.js';
import { hasReported, useRefill } from './useRefill.js';
import './refill.css';

/** @import { MissingStop, Refill } from './useRefill.js' */

/** @param {number} time */
const when = (time) => dateAndTime(utcTimestamp(time));

/** @param {{ stop: MissingStop }} props */
function UnplacedWork({ stop }) {
  const { customerName, addressLine, date, crewName, completedAt, skipReason } = stop;
  return (
    <li className="unplaced">
      <div>
        <h3>{customerName}</h3>
        <p className="quiet">{dotted(addressLine, shortDate(date), crewName)}</p>
        {completedAt && <p>{`Completed at ${timeOn(date, completedAt)}`}</p>}
        {skipReason && <p>{`Skipped: ${skipReason}`}</p>}
        {stop.extraWork.map(({ id, service }) => (
          <p key={id} className="typed">{`Extra work: ${service}`}</p>
        ))}
        {stop.notes.map(({ id, text }) => (
          <p key={id} className="typed">{`Note: ${text}`}</p>
        ))}
      </div>
      <StopPhotos stop={stop} />
      <div className="actions">
        <button className="next" onClick={() => showDialog(<PlaceDialog missing={stop} />)}>
          Place on a visit
        </button>
        <button onClick={() => showDialog(<AddMissingStopDialog missing={stop} />)}>
          Add the stop
        </button>
      </div>
    </li>
  );
}

/** @param {{ person: Refill['people'][number] }} props */
function PersonsPhones({ person }) {
  const { displayName, crewName, phones } = person;
  /** @param {'missing' | 'waiting'} count */
  const total = (count) => phones.reduce((sum, phone) => sum + phone[count], 0);
  const [tone, state] = hasReported(person)
    ? ['done', 'All sent']
    : ['caution', phones.length > 0 ? `${total('waiting')} to send` : 'Not signed in yet'];
  return (
    <li className="actions">
      <div className="grow">
        <h3>{displayName}</h3>
        <p className="quiet">
          {dotted(
            crewName,
            phones.length > 1 ? counted(phones.length, 'phone') : null,
            phones.length > 0 ? `Reported ${when(phones[0].at)}` : null,
            total('missing') > 0
              ? `${counted(total('missing'), 'item')} that the backup lacked`
              : null,
          )}
        </p>
      </div>
      <span className={`chip ${tone}`}>{state}</span>
    </li>
  );
}

/** @param {Refill} props */
function WhatIsLeft({ restore, people, missingStops }) {
  if (!restore && missingStops.length === 0) {
    return <p className="empty">The server has not been restored lately, and no work waits.</p>;
  }
  return (
    <>
      {restore && (
        <p>
          {`The server was restored on ${when(restore.at)}`}
          {restore.backupMadeAt !== null && `, from the backup of ${when(restore.backupMadeAt)}`}.
          The phones send back the work that was done since. What the office changed since has to be
          entered again.
        </p>
      )}
      {missingStops.length > 0 && (
        <section className="stack" aria-label="Work to place">
          <h2>Work to place</h2>
          <p>
            These stops were added after the backup. If one came from a sheet, load that sheet again
            and its work returns by itself. Otherwise add the stop, and place the work on it.
          </p>
          <ul className="refill-list">
            {missingStops.map((stop) => (
              <UnplacedWork key={stop.id} stop={stop} />
            ))}
          </ul>
        </section>
      )}
      {restore && (
        <section className="stack" aria-label="Phones">
          <h2>Phones</h2>
          <p>
            Have everyone sign in again, on each phone that they have used. If someone is missing
            here, add them in <Link to="/office/people">People</Link> with the login that they had.
          </p>
          <ul className="refill-list">
            {people
              .toSorted((a, b) => Number(hasReported(a)) - Number(hasReported(b)))
              .map((person) => (
                <PersonsPhones key={person.id} person={person} />
              ))}
          </ul>
        </section>
      )}
    </>
  );
}

export function RefillPage() {
  const refill = useRefill();
  return (
    <Page title="After the restore" narrow>
      <Loaded read={refill}>{(state) => <WhatIsLeft {...state} />}</Loaded>
    </Page>
  );
}
