export const phoneLocale = () => navigator.language;

/** @param {string} language */
export function declareLanguage(language) {
  document.documentElement.lang = language;
}
