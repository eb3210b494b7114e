import moment from 'moment';
import { Link, useParams } from 'react-router';
import { useRead } from '../api/queries.js';
import { dateAndTime, fullDate } from '../dates.js';
import { Notice } from '../parts/Notice.js';
import { Loaded, Page } from '../parts/Page.js';
import { photoUrl } from '../stops/photos.js';
import { propertyPath } from './paths.js';
import './records.css';

/** @import { Proof, ProofPhoto } from '../../server/forms/records.js' */

/** A page for the customer's eyes. The server sends it no gate code, crew note or price. */
export function ProofPage() {
  const { id = '' } = useParams();
  /** @type {import('@tanstack/react-query').UseQueryResult<Proof>} */
  const read = useRead(`/stops/${encodeURIComponent(id)}/proof`);
  const actions = read.data && (
    <>
      <Link className="button" to={propertyPath(read.data.propertyId)}>
        All visits
      </Link>
      <button className="next" onClick={printWithPhotos}>
        Print
      </button>
    </>
  );
  return (
    <Page title="Proof of visit" narrow actions={actions}>
      <Loaded read={read}>{(proof) => <ProofSheet {...proof} />}</Loaded>
    </Page>
  );
}

async function printWithPhotos() {
  await Promise.allSettled([...document.images].map((image) => image.decode()));
  window.print();
}

/** @param {string} date */
const zoneOn = (date) =>
  new Intl.DateTimeFormat('en-US', { timeZoneName: 'long' })
    .formatToParts(moment(date).hour(12).toDate())
    .find(({ type }) => type === 'timeZoneName')?.value;

/** @param {Proof} props */
function ProofSheet({ customerName, addressLine, date, services, status, ...proof }) {
  const { completedAt, crewName, photos } = proof;
  const facts = [
    ['Visit', fullDate(date)],
    ['Services', services.join(', ')],
    ['Completed', completedAt && dateAndTime(completedAt)],
    ['Crew', crewName],
  ].filter(([, value]) => value);
  const [before, after] = ['before', 'after'].map((wanted) =>
    photos.filter(({ phase }) => phase === wanted),
  );
  // The more photos, the smaller, so that they all fit on one sheet of paper.
  const across = Math.ceil(Math.sqrt(Math.max(before.length, after.length, 1) / 2));
  return (
    <>
      {status !== 'completed' && (
        <Notice tone="caution">
          {status === 'skipped' ? 'This visit was skipped.' : 'This visit has not been completed.'}
        </Notice>
      )}
      <div>
        <h2>{customerName}</h2>
        <p>{addressLine}</p>
      </div>
      <dl className="proof-facts">
        {facts.map(([name, value]) => (
          <div key={name}>
            <dt className="quiet">{name}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
      <div className="proof-phases">
        <Phase title="Before" photos={before} across={across} />
        <Phase title="After" photos={after} across={across} />
      </div>
      <p className="quiet">Times are in {zoneOn(date)}.</p>
    </>
  );
}

/** @param {{ title: string, photos: ProofPhoto[], across: number }} props */
function Phase({ title, photos, across }) {
  return (
    <section aria-label={title}>
      <h3>{title}</h3>
      {photos.length === 0 && <p className="quiet">No photo.</p>}
      <div className="proof-photos" style={{ gridTemplateColumns: `repeat(${across}, 1fr)` }}>
        {photos.map((photo, n) => (
          <figure key={photo.id}>
            {photo.received === 'record' ? (
              <p className="quiet">Still on the crew’s phone</p>
            ) : (
              <img src={photoUrl(photo)} alt={`${title} photo ${n + 1}`} />
            )}
            <figcaption>
              {dateAndTime(photo.at)}
              {photo.received === 'preview' && ' (preview)'}
            </figcaption>
          </figure>
        ))}
      </div>
    </section>
  );
}
