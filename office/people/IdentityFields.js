import { Field } from '../parts/Field.js';

/**
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn<any, any, any>} props.form
 * @param {boolean} [props.own] The browser fills in, and remembers, only one's own.
 */
export function IdentityFields({ form: { register, getFieldState, formState }, own = false }) {
  return (
    <>
      <Field
        label="Name"
        autoComplete={own ? 'name' : 'off'}
        error={getFieldState('name', formState).error?.message}
        {...register('name')}
      />
      <Field
        label="Email, user name or phone"
        hint={`What ${own ? 'you' : 'they'} sign in with. Nothing is sent to it.`}
        autoComplete={own ? 'username' : 'off'}
        autoCapitalize="none"
        spellCheck={false}
        error={getFieldState('email', formState).error?.message}
        {...register('email')}
      />
    </>
  );
}
