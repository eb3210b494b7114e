/** The catalogue in English alone, for the server, its commands and the office page. */
import { createInstance } from 'i18next';
import translation from '../../src/utils/words/en/index.js';

export const i18n = createInstance();
i18n.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // Nothing here becomes HTML, and what people typed is never read as a key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

export const english = i18n.t;

/**
 * Such as "1,200 stops".
 * @param {number} count
 * @param {string} noun
 */
export const counted = (count, noun) =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

/** @param {unknown} error */
export const messageOf = (error) => (error instanceof Error ? error.message : String(error));
