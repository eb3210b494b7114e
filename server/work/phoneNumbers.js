import { findPhoneNumbersInText } from 'libphonenumber-js';

/** @import { Stop } from '../../src/utils/rules/snapshot.js' */

// The library reads what follows a comma as an extension, where a sheet means another number.
const SEPARATORS = /[,;]/g;
// The library misses seven digits with no area code, numbers with only spaces between them, and a
// number from outside North America that lacks its country code. These are dialled as written.
const LOCAL_NUMBER =
  /(?<!\d)(\(?0\d{1,4}\)?([ .-]?\d){6,8}|(\d{3}[ .\u2010-\u2015-]?){1,2}\d{4})(?!\d)/g;

/**
 * Each number in a cell that may also hold names, extensions and opening hours.
 * @param {string} cell
 * @returns {Stop['phones']}
 */
export function phoneNumbersIn(cell) {
  if (cell === '') return [];
  let rest = cell.replace(SEPARATORS, '|');
  const whole = findPhoneNumbersInText(rest, { defaultCountry: 'US', extended: true }).map(
    ({ number, startsAt, endsAt }) => {
      rest = rest.slice(0, startsAt).padEnd(endsAt, '|') + rest.slice(endsAt);
      const text = cell.slice(startsAt, endsAt);
      // No country code is added, since the business may be in another country.
      const hasCountry = text.includes('+') || number.countryCallingCode !== '1';
      return { startsAt, text, number: hasCountry ? number.number : number.nationalNumber };
    },
  );
  const local = [...rest.matchAll(LOCAL_NUMBER)].map(({ 0: text, index }) => ({
    startsAt: index,
    text,
    number: text.replace(/\D/g, ''),
  }));
  return [...whole, ...local]
    .sort((a, b) => a.startsAt - b.startsAt)
    .filter(({ number }, n, all) => all.findIndex((one) => one.number === number) === n)
    .map(({ text, number }) => ({ text, number }));
}
