import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button } from '../components/Button.js';
import { LanguageSwitch } from '../components/LanguageSwitch.js';
import { Message } from '../components/Message.js';
import { NewPasswordField } from '../components/NewPasswordField.js';
import { Notice } from '../components/Notice.js';
import { Page, PageTitle, Section } from '../components/Page.js';
import { Screen } from '../components/Screen.js';
import { Submit } from '../components/Submit.js';
import { Text } from '../components/Text.js';
import { choosePasswordForm } from '../utils/rules/passwords.js';
import { useChooseLanguage, useServices } from '../utils/state/hooks.js';
import { leadsToOffice, useInvitation } from '../utils/state/invitation.js';
import { useSchemaForm } from '../utils/state/useSchemaForm.js';
import { problemText } from '../utils/words/problems.js';

const DEAD_LINKS = ['linkInvalid', 'linkUsed', 'linkExpired'];

/** @param {{ title: string, above?: string | null }} props */
function Title({ title, above }) {
  return (
    <PageTitle above={above} title={title}>
      <LanguageSwitch tone="header" onChange={useChooseLanguage()} />
    </PageTitle>
  );
}

/**
 * @param {object} props
 * @param {import('../utils/rules/passwords.js').Invitee} props.invitee
 * @param {ReturnType<typeof useInvitation>} props.invitation
 */
function ChoosePassword({ invitee, invitation }) {
  const { t } = useTranslation();
  const session = useStore(useServices().session.store);
  const present = session.phase === 'signedIn' ? session.crew.store.getState().user : invitee;
  const form = useSchemaForm(choosePasswordForm, { password: '' }, ({ password }) =>
    invitation.accept(invitee, password),
  );

  const footer = (
    <Submit
      label={form.busy ? t('entry.saving') : t('entry.saveAndSignIn')}
      busy={form.busy}
      failure={form.failure}
      onPress={form.submit}
    />
  );
  const welcome = t('entry.welcome', { name: invitee.displayName });
  return (
    <Screen footer={footer}>
      <Page isForm title={<Title above={invitee.crewName} title={welcome} />}>
        {present.id !== invitee.id && !leadsToOffice(invitee) && (
          <Notice tone="caution">{t('entry.replacesUser', { name: present.displayName })}</Notice>
        )}
        <Text>{t('entry.choosePassword')}</Text>
        <Section title={t('entry.signInAs')}>
          <Text kind="heading">{invitee.email}</Text>
        </Section>
        <NewPasswordField control={form.control} onSubmit={form.submit} />
        {!!form.failure && <Button label={t('entry.leave')} onPress={invitation.leave} />}
      </Page>
    </Screen>
  );
}

/** @param {{ token: string }} props */
export function InvitationScreen({ token }) {
  const { t } = useTranslation();
  const invitation = useInvitation(token);
  const { state } = invitation;
  if (state.step === 'choosing') {
    return <ChoosePassword invitee={state.invitee} invitation={invitation} />;
  }

  const mayPass = state.step === 'refused' && !DEAD_LINKS.includes(state.problem.code);
  const footer = state.step !== 'checking' && (
    <>
      {mayPass && (
        <Button main tone="next" label={t('action.tryAgain')} onPress={invitation.checkAgain} />
      )}
      <Button
        main={!mayPass}
        tone={mayPass ? 'plain' : 'next'}
        label={t('entry.leave')}
        onPress={invitation.leave}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <Page title={<Title title={t('entry.invitation')} />}>
        {state.step === 'checking' && <Message title={t('entry.checking')} />}
        {state.step === 'refused' && (
          <Message icon="warning" title={problemText(t, state.problem)} />
        )}
        {state.step === 'savedWithoutCrew' && (
          <Message
            icon="check"
            title={t('entry.savedWithoutCrew')}
            detail={problemText(t, { code: 'noCrew' })}
          />
        )}
      </Page>
    </Screen>
  );
}
