import { useRead } from '../api/queries.js';
import { useServerState } from '../backup/ServerState.js';
import { dateAndTime } from '../dates.js';
import { showDialog } from '../parts/DialogHost.js';
import { Notice } from '../parts/Notice.js';
import { Loaded, Page } from '../parts/Page.js';
import { CrewActions, CrewNameDialog } from './CrewDialogs.js';
import { DeletionRequests } from './DeletionRequests.js';
import { AddPersonDialog } from './PersonDialogs.js';
import { PersonRow } from './PersonRow.js';
import './people.css';

/**
 * @import { PeopleReply } from '../../server/api/office/people.js'
 * @import { Person } from '../../server/accounts/people.js'
 */

/**
 * @param {Person} one
 * @param {Person} other
 */
const leadsFirstByName = (one, other) =>
  Number(other.role === 'lead') - Number(one.role === 'lead') ||
  one.displayName.localeCompare(other.displayName);

/** @param {PeopleReply} reply */
function groupsOf({ people, crews }) {
  const sorted = people.toSorted(leadsFirstByName);
  /** @param {string | null} id */
  const on = (id) => sorted.filter(({ active, crewId }) => active && crewId === id);
  const others = [
    { id: 'none', name: 'On no crew', members: on(null) },
    { id: 'left', name: 'Deactivated', members: sorted.filter(({ active }) => !active) },
  ];
  return [
    ...crews.map((crew) => ({ ...crew, members: on(crew.id), isCrew: true })),
    ...others
      .filter(({ members }) => members.length > 0)
      .map((group) => ({ ...group, isCrew: false })),
  ];
}

function RestoreNotice() {
  const restoredAt = useServerState()?.restoredAt;
  return (
    restoredAt && (
      <Notice tone="caution">
        {`A backup was restored on ${dateAndTime(restoredAt)}. Deactivate anyone here who has left. If someone is missing, add them with the login that they had, and their work comes back.`}
      </Notice>
    )
  );
}

export function PeoplePage() {
  /** @type {import('@tanstack/react-query').UseQueryResult<PeopleReply>} */
  const read = useRead('/people');
  /** @param {string | null} crewId */
  const addTo = (crewId) =>
    showDialog(<AddPersonDialog crews={read.data?.crews ?? []} crewId={crewId} />);

  const addButtons = (
    <>
      <button onClick={() => showDialog(<CrewNameDialog />)}>Add a crew</button>
      <button className="next" disabled={!read.data} onClick={() => addTo(null)}>
        Add someone
      </button>
    </>
  );
  return (
    <Page title="People" actions={addButtons}>
      <Loaded read={read}>
        {(reply) => (
          <>
            <RestoreNotice />
            <DeletionRequests requests={reply.deletionRequests} />
            {groupsOf(reply).map(({ id, name, members, isCrew }) => (
              <section key={id} className="people" aria-labelledby={`people-${id}`}>
                <div className="crew-title">
                  <h2 id={`people-${id}`}>{name}</h2>
                  {isCrew && (
                    <CrewActions crew={{ id, name }} isOnlyCrew={reply.crews.length === 1} />
                  )}
                </div>
                {members.length === 0 && (
                  <p className="actions">
                    Nobody is on this crew yet.
                    <button className="plain" onClick={() => addTo(id)}>
                      {`Add someone to ${name}`}
                    </button>
                  </p>
                )}
                <ul>
                  {members.map((person) => (
                    <PersonRow
                      key={person.id}
                      person={person}
                      crews={reply.crews}
                      isCaller={person.id === reply.callerId}
                    />
                  ))}
                </ul>
              </section>
            ))}
          </>
        )}
      </Loaded>
    </Page>
  );
}
