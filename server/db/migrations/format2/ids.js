/** How an id follows from a text. Ids are stored, so this is part of the format and never changes. */
import { createHash } from 'node:crypto';

/**
 * Shaped as a UUID of version 8, since 0.1.0's ids were UUIDs.
 * @param {string} seed
 * @param {number} [attempt]
 */
export function idFrom(seed, attempt = 0) {
  const hex = createHash('sha256')
    .update(JSON.stringify([seed, attempt]))
    .digest('hex');
  const [version, variant] = [`8${hex.slice(13, 16)}`, `8${hex.slice(17, 20)}`];
  return [hex.slice(0, 8), hex.slice(8, 12), version, variant, hex.slice(20, 32)].join('-');
}
