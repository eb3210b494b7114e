import { createInstance } from 'i18next';
import en from '../../src/utils/words/en/index.js';
import es from '../../src/utils/words/es/index.js';

const i18n = createInstance();
i18n.init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The catalogue's `t`, fixed to one language. */
export const wordsIn = (language) => i18n.getFixedT(language);
