/** An address comes whole, in parts, or both at once. Each part ends up in it once. */
import { readLine, readStreet, readZip } from './cells/text.js';

/** A spreadsheet takes their zip codes for numbers and drops the zero. */
const STATES_WITH_LEADING_ZERO =
  /^(CT|MA|ME|NH|NJ|PR|RI|VI|VT|Connecticut|Massachusetts|Maine|New (Hampshire|Jersey)|Rhode Island|Vermont)$/i;
const COUNTRY = /,? (USA?|United States|Canada)$/i;
/** What may follow the city: a state, a zip or both. */
const REGION = /^(,? [a-z][a-z. ]*?)??(,? (\d{5}(-\d{4})?|[a-z]\d[a-z] ?\d[a-z]\d))?$/i;

/**
 * @param {(string | null)[]} parts
 * @param {string} separator
 */
const joinFilled = (parts, separator) => parts.filter(Boolean).join(separator);

/**
 * @param {string} text
 * @param {string} end
 */
const endsWith = (text, end) => text.toLowerCase().endsWith(end.toLowerCase());

/**
 * @param {string} whole
 * @param {string} street
 */
const beginsWithStreet = (whole, street) =>
  whole.toLowerCase().startsWith(street.toLowerCase()) &&
  /^([, ]|$)/.test(whole.slice(street.length));

/**
 * Where the city begins in a whole address. "12 Lake Washington" in Washington has none.
 * @param {string} text
 * @param {string} city
 * @param {string} state
 * @returns {{ street: string, region: string } | null}
 */
function splitAtCity(text, city, state) {
  const lowerCase = text.toLowerCase();
  const name = ` ${city.toLowerCase()}`;
  // The city may have its state's name, as New York has.
  for (let at = lowerCase.indexOf(name); at > 0; at = lowerCase.indexOf(name, at + 1)) {
    const rest = text.slice(at + name.length).replace(COUNTRY, '');
    const match = REGION.exec(rest);
    const afterComma = text[at - 1] === ',';
    const isCertain = match?.[2] || (state && endsWith(rest, ` ${state}`));
    if (match && (isCertain || (afterComma && /^(,|$)/.test(rest)))) {
      return { street: text.slice(0, afterComma ? at - 1 : at), region: rest.replace(/^,? /, '') };
    }
  }
  return null;
}

/**
 * Adds the state and the zip to text that may end with them already.
 * @param {string} text
 * @param {string} state
 * @param {string} zip
 */
function withRegion(text, state, zip) {
  const bare = text.replace(COUNTRY, '');
  const [, ownZip] = / (\d{5})(?:-\d{4})?$/.exec(bare) ?? [];
  const beforeZip = bare.replace(/ [\d-]{5,10}$/, '');
  const hasState = state && endsWith(beforeZip, `, ${state}`);
  if (ownZip && (hasState || zip.startsWith(ownZip))) return text;
  if (hasState) return joinFilled([bare, zip], ' ');
  return joinFilled([text, joinFilled([state, zip], ' ')], ', ');
}

/** @param {import('./RowFields.js').RowFields} fields */
export function readAddress(fields) {
  const streets = fields.all('street', readStreet).sort((a, b) => b.value.length - a.value.length);
  const written = fields.agreed(streets, beginsWithStreet) || fields.refuseEmpty('street');
  const unit = fields.optional('street2', readStreet);
  const city = fields.optional('city', readLine);
  const state = fields.optional('state', readLine) ?? '';
  const digits = fields.optional('zip', readZip) ?? '';
  const lostZero = STATES_WITH_LEADING_ZERO.test(state) && /^\d{3,4}$/.test(digits);
  const zip = lostZero ? digits.padStart(5, '0') : digits;

  const whole = city ? splitAtCity(written, city, state) : null;
  const street = whole?.street ?? written;
  // A unit of digits alone may only look like the end of "100 Route 4".
  const hasUnit = unit && endsWith(street, /^\d+$/.test(unit) ? `, ${unit}` : ` ${unit}`);
  const streetLine = joinFilled([street, hasUnit ? null : unit], ', ');
  // Where the columns have both state and zip, the whole address has nothing to add.
  const ownRegion = state && zip ? null : (whole?.region ?? null);
  const place = joinFilled([streetLine, city, ownRegion], ', ');
  return { streetLine, addressLine: withRegion(place, state, zip) };
}
