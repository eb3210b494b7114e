import { useRef, useState } from 'react';
import { Link } from 'react-router';
import { POSITIONS_PER_REQUEST } from '../../server/forms/lookups.js';
import { counted } from '../../server/forms/english.js';
import { useRead, useWrite } from '../api/queries.js';
import { request } from '../api/request.js';
import { FormDialog } from '../parts/Dialog.js';
import { tell } from '../parts/Message.js';
import { propertyPath } from '../customers/paths.js';
import { MAPBOX_TIMEOUT_MS } from './PositionField.js';

/** @param {number} count */
const addresses = (count) => (count === 1 ? '1 address' : `${count} addresses`);

/** Offers to look up the addresses of coming stops that the crews' maps cannot show. */
export function FindPositions() {
  /** @type {import('@tanstack/react-query').UseQueryResult<import('../../server/forms/lookups.js').Positions>} */
  const read = useRead('/positions');
  // Fixed when the question is put, so that no more is sent than it names.
  const [offered, setOffered] = useState(/** @type {string[] | null} */ (null));
  const { waiting = [], notFound = [] } = read.data ?? {};
  return (
    <>
      {waiting.length > 0 && (
        <div className="actions">
          <p className="quiet">The crews’ maps have no position for {addresses(waiting.length)}.</p>
          <button onClick={() => setOffered(waiting)}>Find positions</button>
        </div>
      )}
      {notFound.length > 0 && (
        <details>
          <summary>Mapbox was not sure of {addresses(notFound.length)}</summary>
          <p className="quiet">
            Correct an address to look it up again, or set its position on the day’s map.
          </p>
          <ul>
            {notFound.map(({ id, customerName, addressLine }) => (
              <li key={id}>
                <Link to={propertyPath(id)}>{customerName}</Link>, {addressLine}
              </li>
            ))}
          </ul>
        </details>
      )}
      {offered && <Question propertyIds={offered} onClose={() => setOffered(null)} />}
    </>
  );
}

/** @param {{ propertyIds: string[], onClose: () => void }} props */
function Question({ propertyIds, onClose }) {
  const [progress, setProgress] = useState({ sent: 0, found: 0, notFound: 0 });
  const isOpen = useRef(true);

  async function findTheRest() {
    let { sent, found, notFound } = progress;
    while (sent < propertyIds.length && isOpen.current) {
      const part = propertyIds.slice(sent, sent + POSITIONS_PER_REQUEST);
      const body = { propertyIds: part };
      const reply = await request('PUT', '/positions', body, { timeoutMs: MAPBOX_TIMEOUT_MS });
      sent += part.length;
      found += reply.found;
      notFound += reply.notFound;
      setProgress({ sent, found, notFound });
    }
    return { found, notFound };
  }

  const write = useWrite(findTheRest, {
    onSuccess({ found, notFound }) {
      const misses = notFound > 0 ? ` Mapbox was not sure of ${addresses(notFound)}.` : '';
      tell(`Found ${counted(found, 'position')}.${misses}`);
      if (isOpen.current) onClose();
    },
  });

  function leave() {
    isOpen.current = false;
    onClose();
  }

  return (
    <FormDialog
      title="Find positions"
      action={`Send ${addresses(propertyIds.length - progress.sent || propertyIds.length)}`}
      write={write}
      onSubmit={() => write.mutate()}
      onClose={leave}
    >
      <p>
        This sends <strong>{addresses(propertyIds.length)}</strong> to Mapbox, without names.{' '}
        <strong>Mapbox bills your account for each one</strong>, found or not, at its price for
        permanent geocoding.
      </p>
      <p>
        An address is sent only once, and only a confident match is kept. Navigate still goes by the
        address.
      </p>
      {(write.isPending || progress.sent > 0) && (
        <p role="status">
          {progress.sent} of {propertyIds.length} done.
        </p>
      )}
    </FormDialog>
  );
}
