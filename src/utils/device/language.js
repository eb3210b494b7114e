// Hermes has no Intl.PluralRules, and i18next would then pick plurals by a rule of its own.
import 'intl-pluralrules';
import { I18nManager, Platform, Settings } from 'react-native';

/** The phone's language and region, such as "es-MX". */
export function phoneLocale() {
  /** @type {string | null | undefined} */
  const locale =
    Platform.OS === 'ios'
      ? Settings.get('AppleLanguages')?.[0]
      : I18nManager.getConstants().localeIdentifier;
  return locale?.replace(/_/g, '-') ?? 'en-US';
}

/**
 * Tells screen readers the app's language. A phone's own readers go by the system's.
 * @type {(language: string) => void}
 */
export const declareLanguage = () => {};
