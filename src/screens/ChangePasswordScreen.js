import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Field } from '../components/Field.js';
import { FormScreen } from '../components/FormScreen.js';
import { NewPasswordField } from '../components/NewPasswordField.js';
import { Text } from '../components/Text.js';
import { Failure, problemOf } from '../utils/rules/failure.js';
import { changePasswordForm } from '../utils/rules/passwords.js';
import { useCrewSync, useFrame, useServices, useSync } from '../utils/state/hooks.js';
import { useScreenForm } from '../utils/state/useScreenForm.js';

/** The server may have taken the new password, and it answers a repeat as it did the first time. */
const LOST_REPLIES = ['unreachable', 'noAnswer'];

/** @param {unknown} error */
function explainLostReply(error) {
  const mayBeLost = LOST_REPLIES.includes(problemOf(error).code);
  throw mayBeLost ? new Failure('busy', { code: 'passwordUnconfirmed' }) : error;
}

export function ChangePasswordScreen() {
  const { t } = useTranslation();
  const crew = useCrewSync();
  const { toasts } = useServices();
  const login = useSync(({ user }) => user.email);
  const empty = { currentPassword: '', password: '' };
  const form = useScreenForm(changePasswordForm, empty, async (data) => {
    await crew
      .call(z.object({}), { method: 'POST', url: '/auth/password', data })
      .catch(explainLostReply);
    toasts.show({ message: t('entry.passwordChanged') });
  });
  return (
    <FormScreen
      frame={useFrame()}
      form={form}
      title={t('entry.changePassword')}
      about={login}
      submitLabel={t('entry.savePassword')}
    >
      <Field
        label={t('entry.currentPassword')}
        name="currentPassword"
        control={form.control}
        secureTextEntry
        autoComplete="current-password"
        autoCapitalize="none"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <NewPasswordField control={form.control} onSubmit={form.submit} />
      <Text tone="quiet">{t('entry.changeHint')}</Text>
    </FormScreen>
  );
}
