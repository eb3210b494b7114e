import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { Field } from '../components/Field.js';
import { LanguageSwitch } from '../components/LanguageSwitch.js';
import { Notice } from '../components/Notice.js';
import { Page, PageTitle } from '../components/Page.js';
import { RouteMark } from '../components/RouteMark.js';
import { Screen } from '../components/Screen.js';
import { Submit } from '../components/Submit.js';
import { Text } from '../components/Text.js';
import { signInForm } from '../utils/rules/forms.js';
import { useChooseLanguage, useServices } from '../utils/state/hooks.js';
import { useBusinessSignIn } from '../utils/state/useBusinessSignIn.js';
import { useLinks } from '../utils/state/useLinks.js';
import { useSchemaForm } from '../utils/state/useSchemaForm.js';
import { problemText } from '../utils/words/problems.js';

/**
 * @param {object} props
 * @param {import('../utils/rules/problems.js').Problem | null} props.ending Why the last session ended.
 * @param {import('../utils/sync/leftBehind.js').WaitingWork[]} props.waiting Each person's unsent work.
 */
export function SignInScreen({ ending, waiting }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const { control, submit, setFocus, busy, failure } = useSchemaForm(
    signInForm,
    { email: '', password: '' },
    session.signIn,
  );

  const title = (
    <PageTitle title={t('appName')}>
      <Text tone="header">{t('signIn.intro')}</Text>
      <RouteMark />
      <LanguageSwitch tone="header" onChange={useChooseLanguage()} />
    </PageTitle>
  );
  const { openPrivacyPolicy } = useLinks();
  const business = useBusinessSignIn();
  const refusal = business.problem ? problemText(t, business.problem) : failure;
  function signInWithPassword() {
    business.forgetProblem();
    return submit();
  }
  const footer = (
    <Submit
      label={busy ? t('signIn.busy') : t('signIn.submit')}
      busy={busy}
      failure={refusal}
      onPress={signInWithPassword}
    />
  );
  return (
    <Screen footer={footer}>
      <Page isForm title={title}>
        {ending && <Notice tone="caution">{problemText(t, ending)}</Notice>}
        {waiting.map(({ name, count, needsSignIn }, n) => (
          <Notice key={n} tone="caution" icon="upload">
            {needsSignIn
              ? t('signIn.waitsForOwner', { count, name: name ?? t('signIn.someone') })
              : t('signIn.beingSent', { count, name: name ?? t('signIn.someone') })}
          </Notice>
        ))}
        <Field
          label={t('signIn.email')}
          hint={t('signIn.emailHint')}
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
          label={t('signIn.password')}
          name="password"
          control={control}
          secureTextEntry
          autoComplete="current-password"
          autoCapitalize="none"
          enterKeyHint="go"
          onSubmitEditing={signInWithPassword}
        />
        {business.available && (
          <Button
            label={t('install.businessAccount')}
            disabled={business.busy}
            onPress={business.start}
          />
        )}
        {openPrivacyPolicy && <Button label={t('privacyPolicy')} onPress={openPrivacyPolicy} />}
      </Page>
    </Screen>
  );
}
