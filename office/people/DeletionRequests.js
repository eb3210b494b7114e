import { request } from '../api/request.js';
import { dateAndTime } from '../dates.js';
import { ConfirmButton } from '../parts/ConfirmButton.js';
import { tell } from '../parts/Message.js';

/** @param {string} id */
async function erase(id) {
  const { purged } = await request('PUT', `/deletion-requests/${id}/done`);
  tell(
    purged
      ? 'The account is erased.'
      : 'The account is erased. A backup or another program is reading the database, so the name stays in its files until that read ends.',
  );
}

/** @param {{ requests: import('../../server/api/office/people.js').PeopleReply['deletionRequests'] }} props */
export function DeletionRequests({ requests }) {
  const open = requests.filter(({ state }) => state === 'open');
  if (open.length === 0) return null;

  return (
    <section className="notice caution" aria-label="Data deletion requests">
      <h2>Data deletion requests</h2>
      {open.map(({ id, displayName, email, createdAt }) => (
        <div key={id} className="actions">
          <p className="grow">{`${displayName} (${email}) asked on ${dateAndTime(createdAt)}.`}</p>
          <ConfirmButton
            label="Erase account"
            question={`Erase the name and sign-in of ${displayName}?`}
            detail="This cannot be undone. Their job records stay, unattributed. Their phone has seven days to send what it still holds, and then wipes itself."
            onConfirm={() => erase(id)}
          />
        </div>
      ))}
    </section>
  );
}
