/** Brings the cache of 0.1.0, which had no version, to format 2. */
import { z } from 'zod';
import { skipReasonNamed } from '../rules/forms.js';

const object = z.record(z.string(), z.any());

export const headFromFormat1 = object.transform(
  (user) =>
    /** @type {any} */ ({
      format: 2,
      user,
      dayKeys: [0, 1, 2, 3, 4, 5, 6].map((n) => `cache/day/${n}`),
      readAt: null,
      seenRoute: null,
    }),
);

/** @param {Record<string, any>} holder A stop or a change, with a reason such as "Weather: Hail". */
function skipOf({ skipReason }) {
  if (!skipReason) return null;
  const [name, ...detail] = skipReason.split(': ');
  return { reason: skipReasonNamed(name), detail: detail.join(': ') };
}

const stop = z
  .looseObject({ changes: z.array(object), photos: z.array(object) })
  .transform((old) => ({
    ...old,
    phone: '',
    positionFound: false,
    placement: 1,
    cancelled: false,
    lastVisit: null,
    skip: skipOf(old),
    changes: old.changes.map((change) => ({ ...change, placement: 1, skip: skipOf(change) })),
    photos: old.photos.map((photo) => ({ ...photo, phaseAt: null, received: 'full' })),
    removedPhotos: [],
  }));

export const dayFromFormat1 = /** @type {z.ZodType<any>} */ (
  z.object({ date: z.string(), stops: z.array(stop) })
);
