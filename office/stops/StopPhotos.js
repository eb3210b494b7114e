import { ImageOff, Smartphone } from 'lucide-react';
import { useState } from 'react';
import { PHASES } from '../../src/utils/rules/forms.js';
import { photosIn } from '../../src/utils/rules/stops.js';
import { counted, english } from '../../server/forms/english.js';
import { request } from '../api/request.js';
import { ConfirmButton } from '../parts/ConfirmButton.js';
import { Dialog } from '../parts/Dialog.js';
import { whoAndWhen } from './lines.js';
import { photoUrl, thumbnailUrl } from './photos.js';

/** @import { Photo, Stop } from '../../src/utils/rules/snapshot.js' */

/** @param {{ photo: Photo, stop: Stop, name: string }} props */
function Thumbnail({ photo, stop, name }) {
  const title = whoAndWhen(photo, stop);
  if (photo.received === 'record' || photo.received === 'erased') {
    const [Icon, state] =
      photo.received === 'record' ? [Smartphone, 'On phone'] : [ImageOff, 'Erased'];
    return (
      <span className="thumbnail absent" title={title}>
        <Icon />
        <span className="unseen">{`${name}: `}</span>
        <span className="mark">{state}</span>
      </span>
    );
  }
  return (
    <a className="thumbnail" href={photoUrl(photo)} target="_blank" title={title}>
      <img src={thumbnailUrl(photo)} alt={name} loading="lazy" />
      {photo.received === 'preview' && <span className="mark">Preview</span>}
    </a>
  );
}

/** @param {{ stop: Stop }} props */
export function StopPhotos({ stop }) {
  if (stop.photos.length === 0) return null;
  return (
    <div
      className="stop-photos"
      role="group"
      aria-label={`Photos of ${stop.customerName}`}
      tabIndex={0}
    >
      {PHASES.map((phase) => {
        const photos = photosIn(stop, phase);
        const word = english(`phase.${phase}`);
        return (
          photos.length > 0 && (
            <figure key={phase}>
              <figcaption className="quiet">{`${word} · ${photos.length}`}</figcaption>
              <div>
                {photos.map((photo, n) => (
                  <Thumbnail
                    key={photo.id}
                    photo={photo}
                    stop={stop}
                    name={`${word} photo ${n + 1} of ${stop.customerName}`}
                  />
                ))}
              </div>
            </figure>
          )
        );
      })}
    </div>
  );
}

/**
 * Photos that the crew took off the stop.
 * @param {{ stop: Stop }} props
 */
export function RemovedPhotos({ stop }) {
  const [open, setOpen] = useState(false);
  const photos = stop.removedPhotos.filter(({ received }) => received !== 'erased');
  if (photos.length === 0 && !open) return null;
  return (
    <div>
      <button className="plain small" onClick={() => setOpen(true)}>
        <ImageOff /> {counted(photos.length, 'removed photo')}
      </button>
      {open && (
        <Dialog title={`Photos removed from ${stop.customerName}`} onClose={() => setOpen(false)}>
          <p className="quiet">The crew took these off the stop. They are in no proof or count.</p>
          {stop.removedPhotos.map((photo, n) => (
            <div key={photo.id} className="removed-photo actions">
              <Thumbnail photo={photo} stop={stop} name={`Removed photo ${n + 1}`} />
              <p className="grow">{whoAndWhen(photo, stop)}</p>
              {photo.received !== 'erased' && (
                <ConfirmButton
                  label="Erase"
                  question={`Erase this photo of ${stop.customerName} for good?`}
                  detail="Nobody can see it again, and this cannot be undone. Earlier backups keep their copy."
                  onConfirm={() => request('DELETE', `/photos/${photo.id}`)}
                />
              )}
            </div>
          ))}
          <div className="actions end">
            <button onClick={() => setOpen(false)}>Close</button>
          </div>
        </Dialog>
      )}
    </div>
  );
}
