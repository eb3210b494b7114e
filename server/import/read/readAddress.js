/** An address comes whole, in parts, or both at once. Each part ends up in it once. */
import { readLine, readStreet, readZip } from './cells/text.js';

/** A spreadsheet takes their zip codes for numbers and drops the zero. */
const STATES_WITH_LEADING_ZERO =
  /^(CT|MA|ME|NH|NJ|PR|RI|VI|VT|Connecticut|Massachusetts|Maine|New (Hampshire|Jersey)|Rhode Island|Vermont)$/i;
const COUNTRY = /,? (USA?|United States|Canada)$/i;
/** What may follow the city: a state, a zip or both. */
const REGION = /^(?:,? ([a-z][a-z. ]*?))??(?:,? (\d{5}(?:-\d{4})?|[a-z]\d[a-z] ?\d[a-z]\d))?$/i;

/** @param {(string | null | undefined)[]} parts @param {string} separator */
const joinFilled = (parts, separator) => parts.filter(Boolean).join(separator);

/** @param {string} text @param {string} end */
const endsWith = (text, end) => text.toLowerCase().endsWith(end.toLowerCase());

/** @param {string} whole @param {string} street */
const beginsWithStreet = (whole, street) =>
  whole.toLowerCase().startsWith(street.toLowerCase()) &&
  /^([, ]|$)/.test(whole.slice(street.length));

/**
 * Takes a whole address apart at its city. Without a comma before the city or a zip after it, the
 * name belongs to the street: "12 Dayton Ct" in Dayton.
 * @param {string} text
 * @param {string} city
 */
function splitAtCity(text, city) {
  const lowerCase = text.toLowerCase();
  const name = ` ${city.toLowerCase()}`;
  for (let at = lowerCase.indexOf(name); at > 0; at = lowerCase.indexOf(name, at + 1)) {
    const [region, state = '', zip = ''] =
      REGION.exec(text.slice(at + name.length).replace(COUNTRY, '')) ?? [];
    const afterComma = text[at - 1] === ',';
    if (
      zip ||
      (afterComma && (region === '' || /^(, [A-Z][a-z]+|,? [A-Z]{2})$/.test(region ?? '')))
    ) {
      return { street: text.slice(0, afterComma ? at - 1 : at), state, zip };
    }
  }
  return null;
}

/** @param {string} text @param {string} state @param {string} zip */
function endsInRegion(text, state, zip) {
  const [, before, ownZip] = /^(.*,.*) (\d{5})(?:-\d{4})?$/.exec(text.replace(COUNTRY, '')) ?? [];
  return ownZip && (zip ? zip.startsWith(ownZip) : endsWith(before, ` ${state}`));
}

/** @param {import('./RowCells.js').RowCells} cells */
export function readAddress(cells) {
  const streets = cells.all('street', readStreet).sort((a, b) => b.value.length - a.value.length);
  const written = cells.agreed(streets, beginsWithStreet) ?? cells.refuseEmpty('street');
  const unit = cells.one('street2', readStreet);
  const city = cells.one('city', readLine);
  const state = cells.one('state', readLine) ?? '';
  const digits = cells.one('zip', readZip) ?? '';
  const lostZero = STATES_WITH_LEADING_ZERO.test(state) && /^\d{3,4}$/.test(digits);
  const zip = lostZero ? digits.padStart(5, '0') : digits;

  const whole = city ? splitAtCity(written, city) : null;
  const street = whole?.street ?? written;
  // A unit of digits alone may only look like the end of "100 Route 4".
  const hasUnit = unit && endsWith(street, /^\d+$/.test(unit) ? `, ${unit}` : ` ${unit}`);
  const streetLine = joinFilled([street, hasUnit ? null : unit], ', ');
  // The post's name for a town is not always the one in the City column.
  if (!whole && endsInRegion(street, state, zip)) return { streetLine, locality: '' };

  const region = joinFilled([state || whole?.state, zip || whole?.zip], ' ');
  const cityHasRegion = endsInRegion(`${streetLine}, ${city}`, state, zip);
  const locality = joinFilled([city, cityHasRegion ? null : region], ', ');
  return { streetLine, locality: cells.has('city', 'state', 'zip') ? locality : undefined };
}
