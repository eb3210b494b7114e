import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { english } from '../../server/forms/english.js';
import { changePasswordForm, PASSWORD_MIN_CHARACTERS } from '../../src/utils/rules/passwords.js';
import { problemText } from '../../src/utils/words/problems.js';
import { useWrite } from '../api/queries.js';
import { request } from '../api/request.js';
import { FormDialog } from '../parts/Dialog.js';
import { closeDialog } from '../parts/DialogHost.js';
import { Field } from '../parts/Field.js';
import { tell } from '../parts/Message.js';

export function ChangePasswordDialog() {
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(changePasswordForm),
    defaultValues: { currentPassword: '', password: '' },
  });
  const write = useWrite((/** @type {object} */ fields) => request('PUT', '/password', fields), {
    onSuccess() {
      tell('Your password is changed, and your other devices are signed out.');
      closeDialog();
    },
  });

  /** @param {'currentPassword' | 'password'} name */
  function fieldProps(name) {
    const code = formState.errors[name]?.message;
    return { type: 'password', error: code && problemText(english, { code }), ...register(name) };
  }

  return (
    <FormDialog
      title="Change your password"
      action="Save password"
      write={write}
      onSubmit={handleSubmit((fields) => write.mutate(fields))}
      onClose={closeDialog}
    >
      <Field
        label="Current password"
        autoComplete="current-password"
        {...fieldProps('currentPassword')}
      />
      <Field
        label="New password"
        autoComplete="new-password"
        hint={`At least ${PASSWORD_MIN_CHARACTERS} characters.`}
        {...fieldProps('password')}
      />
    </FormDialog>
  );
}
