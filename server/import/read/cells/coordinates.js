import { CellError } from './CellError.js';
import { meansNoValue } from './text.js';

const DEGREES = /^([-+−]?)(\d{1,3}(?:[.,]\d+)?(?:e[-+]?\d\d?)?) ?°? ?([NSEW]?)$/i;

/** @param {{ name: string, limit: number, hemispheres: string, example: string }} axis */
const coordinateReader =
  ({ name, limit, hemispheres, example }) =>
  (/** @type {string} */ text) => {
    if (meansNoValue(text)) return null;
    const [, sign, digits, letter = ''] = DEGREES.exec(text) ?? [];
    const hemisphere = letter.toUpperCase();
    const degrees = Number(digits?.replace(',', '.'));
    if (!(degrees <= limit) || !hemispheres.includes(hemisphere) || (sign && hemisphere)) {
      throw new CellError(
        `is not a ${name}. Write decimal degrees from -${limit} to ${limit}, such as ${example}.`,
      );
    }
    return /[-−SW]/.test(sign + hemisphere) ? 0 - degrees : degrees;
  };

export const readLatitude = coordinateReader({
  name: 'latitude',
  limit: 90,
  hemispheres: 'NS',
  example: '30.4515',
});

export const readLongitude = coordinateReader({
  name: 'longitude',
  limit: 180,
  hemispheres: 'EW',
  example: '-91.1871',
});
