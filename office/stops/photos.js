import { API } from '../api/request.js';

/** @import { Photo, Stop } from '../../src/utils/rules/snapshot.js' */

/** @param {Pick<Photo, 'id'>} photo */
export const thumbnailUrl = ({ id }) => `${API}/photos/${id}/thumbnail`;

/**
 * The best picture that the server has.
 * @param {Pick<Photo, 'id' | 'received'>} photo
 */
export const photoUrl = (photo) =>
  photo.received === 'full' ? `${API}/photos/${photo.id}` : thumbnailUrl(photo);

/**
 * Those whose full file has not arrived.
 * @param {Stop[]} stops
 */
export const photosOnPhones = (stops) =>
  stops
    .flatMap(({ photos }) => photos)
    .filter(({ received }) => received === 'record' || received === 'preview');
