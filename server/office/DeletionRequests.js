import { dateAndTime } from '../../src/utils/rules/dates.js';

/** @param {{ requests: import('../api/office.js').DeletionRequest[], change: import('./Office.js').Change }} props */
export function DeletionRequests({ requests, change }) {
  const open = requests.filter(({ state }) => state === 'open');
  if (open.length === 0) return null;

  /** @param {import('../api/office.js').DeletionRequest} request */
  function erase({ id, displayName }) {
    const question =
      `Erase the name, email and sign-in of ${displayName}? This cannot be undone. ` +
      'Their job records stay, unattributed. Work still waiting on their phone can no longer be sent.';
    if (window.confirm(question)) change(`/deletion-requests/${id}/done`);
  }

  return (
    <section className="notice caution deletions" aria-label="Data deletion requests">
      <h2>Data deletion requests</h2>
      {open.map((request) => (
        <p key={request.id} className="actions">
          {`${request.displayName} (${request.email}) asked on ${dateAndTime(request.createdAt)}.`}
          <button onClick={() => erase(request)}>Erase account</button>
        </p>
      ))}
    </section>
  );
}
