import { useQuery } from '@tanstack/react-query';
import { Link, useParams } from 'react-router';
import { useRead } from '../api/queries.js';
import { dateAndTime } from '../dates.js';
import { tellFailure } from '../parts/Message.js';
import { Notice } from '../parts/Notice.js';
import { Loaded, Page } from '../parts/Page.js';
import { photoUrl } from '../stops/photos.js';
import { propertyPath } from '../customers/paths.js';
import { factsOf, proofPicture, statusOf, zoneOn } from './proofPicture.js';
import { saveFile } from './saveFile.js';
import './reports.css';

/** @import { Proof, ProofPhoto } from '../../server/forms/reports.js' */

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
      <button onClick={printWithPhotos}>Print</button>
      <SendButtons proof={read.data} />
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

/**
 * The file is made ahead, since a phone opens its share sheet only right after a tap.
 * @param {{ proof: Proof }} props
 */
function SendButtons({ proof }) {
  const { data: file, error } = useQuery({
    queryKey: ['proof picture', proof],
    queryFn: () => proofPicture(proof),
    meta: { follows: 'nothing' },
    staleTime: Infinity,
  });
  const canShare = file && navigator.canShare?.({ files: [file] });
  /** @param {File} ready */
  const share = (ready) =>
    navigator
      .share({ files: [ready] })
      .catch((failure) => failure.name === 'AbortError' || tellFailure(failure));
  return (
    <>
      <button
        className={canShare ? undefined : 'next'}
        disabled={!file && !error}
        onClick={() => (file ? saveFile(file) : tellFailure(error))}
      >
        Save
      </button>
      {canShare && (
        <button className="next" onClick={() => share(file)}>
          Share
        </button>
      )}
    </>
  );
}

/** @param {Proof} proof */
function ProofSheet(proof) {
  const { businessName, customerName, addressLine, date, photos } = proof;
  const [before, after] = ['before', 'after'].map((wanted) =>
    photos.filter(({ phase }) => phase === wanted),
  );
  // The more photos, the smaller, so that they all fit on one sheet of paper.
  const across = Math.ceil(Math.sqrt(Math.max(before.length, after.length, 1) / 2));
  return (
    <>
      {statusOf(proof) && <Notice tone="caution">{statusOf(proof)}</Notice>}
      <div>
        {businessName && <p className="proof-business">{businessName}</p>}
        <h2>{customerName}</h2>
        <p>{addressLine}</p>
      </div>
      <dl className="proof-facts">
        {factsOf(proof).map(([name, value]) => (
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
