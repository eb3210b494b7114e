import { Button } from '../components/Button.js';
import { Field } from '../components/Field.js';
import { Notice } from '../components/Notice.js';
import { Page, PageTitle } from '../components/Page.js';
import { RouteMark } from '../components/RouteMark.js';
import { Screen } from '../components/Screen.js';
import { Text } from '../components/Text.js';
import { signInForm } from '../utils/rules/operations.js';
import { useServices } from '../utils/state/hooks.js';
import { useSchemaForm } from '../utils/state/useSchemaForm.js';

/** @param {{ expired: boolean }} props */
export function SignInScreen({ expired }) {
  const { session } = useServices();
  const { control, submit, setFocus, busy, failure } = useSchemaForm(
    signInForm,
    { email: '', password: '' },
    session.signIn,
  );

  const title = (
    <PageTitle title="Lawn Care Crew">
      <Text tone="header">Use the account that your office gave you.</Text>
      <RouteMark />
    </PageTitle>
  );
  const footer = (
    <>
      {!!failure && (
        <Notice compact tone="danger">
          {failure}
        </Notice>
      )}
      <Button
        main
        tone="next"
        label={busy ? 'Signing in…' : 'Sign in'}
        disabled={busy}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Page isForm title={title}>
        {expired && (
          <Notice tone="caution">
            Your session has ended. Sign in again to send any work that is waiting.
          </Notice>
        )}
        <Field
          label="Email"
          name="email"
          control={control}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <Field
          label="Password"
          name="password"
          control={control}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      </Page>
    </Screen>
  );
}
