import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet.js';
import { Page, PageTitle } from './Page.js';
import { Screen } from './Screen.js';
import { Submit } from './Submit.js';

/**
 * The frame of a form on a screen of its own.
 * @param {object} props
 * @param {Omit<Parameters<typeof Screen>[0], 'children'>} props.frame
 * @param {import('../utils/state/useScreenForm.js').ScreenForm} props.form
 * @param {string} props.title
 * @param {string} props.about Whose stop or account it is.
 * @param {string} props.submitLabel
 * @param {import('react').ReactNode} props.children
 */
export function FormScreen({ frame, form, title, about, submitLabel, children }) {
  const { t } = useTranslation();
  const footer = (
    <Submit label={submitLabel} busy={form.busy} failure={form.failure} onPress={form.submit} />
  );
  return (
    <Screen {...frame} footer={footer}>
      <Page isForm title={<PageTitle above={about} title={title} />}>
        {children}
      </Page>
      {form.leaving && (
        <ConfirmSheet
          destructive
          question={t('form.discardQuestion')}
          confirmLabel={t('action.discard')}
          onConfirm={form.leaving.discard}
          onClose={form.leaving.stay}
        />
      )}
    </Screen>
  );
}
