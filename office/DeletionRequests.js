import { dateAndTime } from '../src/utils/rules/dates.js';
import { ConfirmButton } from './ConfirmButton.js';

/** @param {{ requests: import('../server/api/office/schedule.js').DeletionRequest[], change: import('./Office.js').Change }} props */
export function DeletionRequests({ requests, change }) {
  const open = requests.filter(({ state }) => state === 'open');
  if (open.length === 0) return null;

  return (
    <section className="notice caution deletions" aria-label="Data deletion requests">
      <h2>Data deletion requests</h2>
      {open.map((request) => (
        <div key={request.id} className="actions">
          {`${request.displayName} (${request.email}) asked on ${dateAndTime(request.createdAt)}.`}
          <ConfirmButton
            label="Erase account"
            question={`Erase the name, email and sign-in of ${request.displayName}?`}
            detail="This cannot be undone. Their job records stay, unattributed. Work that still waits on their phone can no longer be sent."
            onConfirm={() => change(`/deletion-requests/${request.id}/done`)}
          />
        </div>
      ))}
    </section>
  );
}
