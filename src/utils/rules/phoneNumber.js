const DIGIT_RUN = /\+?\(?\d[\d\s().\-\u2010-\u2015]*/g;
const FEWEST_DIGITS = 7;
const WHOLE_DIGITS = 10;
const MOST_DIGITS = 15;

/**
 * The first phone number in a cell, ready for a tel: link, or null. A cell may also hold a name,
 * an extension or a second number, and their digits must not be dialled with it.
 * @param {string} text
 */
export function numberToDial(text) {
  for (const run of text.match(DIGIT_RUN) ?? []) {
    const isInternational = run.startsWith('+');
    let digits = '';
    for (const group of run.match(/\d+/g) ?? []) {
      const isWhole = digits.length >= WHOLE_DIGITS && !isInternational && !digits.startsWith('0');
      if (!isWhole) digits += group;
    }
    if (digits.length >= FEWEST_DIGITS && digits.length <= MOST_DIGITS) {
      return isInternational ? `+${digits}` : digits;
    }
  }
  return null;
}
