/**
 * Text as a search compares it: without case, accents or apostrophes, and with one space before
 * each word.
 * @param {string} text
 */
export const searchText = (text) =>
  ` ${text}`
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trimEnd();
