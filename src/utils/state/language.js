/** Sets up i18next's default instance as this module loads, in the phone's language. */
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { declareLanguage, phoneLocale } from '../device/language';
import en from '../words/en/index.js';
import es from '../words/es/index.js';

const phoneLanguage = () => (/^es\b/.test(phoneLocale()) ? 'es' : 'en');

i18next.on('languageChanged', declareLanguage);
i18next.use(initReactI18next).init({
  lng: phoneLanguage(),
  resources: { en: { translation: en }, es: { translation: es } },
  fallbackLng: 'en',
  initAsync: false,
  // Nothing here becomes HTML, and what people typed is never read as a key.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

/** @param {string | null} chosen Null follows the phone. */
export function speak(chosen) {
  const language = chosen ?? phoneLanguage();
  if (language !== i18next.language) i18next.changeLanguage(language);
}
