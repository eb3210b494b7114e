import { request } from '../api/request.js';
import { businessTime, dateAndTime, shortDate } from '../dates.js';
import { ConfirmButton } from '../parts/ConfirmButton.js';
import { tell } from '../parts/Message.js';
import { eraseAccount } from './eraseAccount.js';

// The app tells whoever asks that the office answers within this time.
const DAYS_TO_ANSWER = 30;

/** @param {string} askedAt */
const lastDayToAnswer = (askedAt) =>
  shortDate(businessTime(askedAt).add(DAYS_TO_ANSWER, 'days').format('YYYY-MM-DD'));

/** @param {string} id */
async function decline(id) {
  await request('PUT', `/deletion-requests/${id}/declined`);
  tell('The request is declined. The account stays as it is.');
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
          <p className="grow">{`${displayName} (${email}) asked on ${dateAndTime(createdAt)}. Answer by ${lastDayToAnswer(createdAt)}.`}</p>
          <div className="actions">
            <ConfirmButton
              label="Decline"
              question={`Decline the request of ${displayName}?`}
              detail="Do this only if they asked by mistake. Their account stays, and they can ask again."
              danger={false}
              onConfirm={() => decline(id)}
            />
            <ConfirmButton
              label="Erase account"
              question={`Erase the name and sign-in of ${displayName}?`}
              detail="This cannot be undone. Their job records stay, unattributed. Their phone has seven days to send what it still holds, and then wipes itself."
              onConfirm={() => eraseAccount('PUT', `/deletion-requests/${id}/done`)}
            />
          </div>
        </div>
      ))}
    </section>
  );
}
