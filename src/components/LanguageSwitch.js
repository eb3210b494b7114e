import { useTranslation } from 'react-i18next';
import { Choice } from './Choice.js';

/** Each language goes by its own name, which its readers can find in any other. */
const LANGUAGES = /** @type {{ value: 'en' | 'es', label: string }[]} */ ([
  { value: 'en', label: 'English' },
  { value: 'es', label: 'Español' },
]);

/** @param {{ onChange: (language: 'en' | 'es') => unknown, tone?: 'plain' | 'header' }} props */
export function LanguageSwitch({ onChange, tone }) {
  const { t, i18n } = useTranslation();
  return (
    <Choice
      label={t('language.title')}
      options={LANGUAGES}
      value={/** @type {'en' | 'es'} */ (i18n.language)}
      onChange={onChange}
      tone={tone}
    />
  );
}
