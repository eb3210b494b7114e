import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { version } from '../../package.json';
import { Button } from '../components/Button.js';
import { ConfirmSheet } from '../components/ConfirmSheet.js';
import { LanguageSwitch } from '../components/LanguageSwitch.js';
import { Notice } from '../components/Notice.js';
import { Page, PageTitle, Section } from '../components/Page.js';
import { Screen } from '../components/Screen.js';
import { Text } from '../components/Text.js';
import {
  useChooseLanguage,
  useCrewSync,
  useFrame,
  useOutage,
  useServices,
  useSync,
  useUnsent,
} from '../utils/state/hooks.js';
import { useAction } from '../utils/state/useAction.js';
import { useHandOff } from '../utils/state/useHandOff.js';
import { useLinks } from '../utils/state/useLinks.js';

/** @param {import('../utils/state/routes.js').ScreenProps<'Account'>} props */
export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useSync((state) => state.user);
  const tracksHours = useSync(({ settings }) => settings.trackHours);
  const { count } = useUnsent();
  const { shareLog } = useHandOff();
  const { openOffice, openPrivacyPolicy } = useLinks();

  return (
    <Screen {...useFrame()}>
      <Page title={<PageTitle above={user.email} title={user.displayName} />}>
        <Section title={t('account.crew')}>
          <Text kind="heading">{user.crewName ?? t('account.noCrew')}</Text>
        </Section>
        <Section title={t('account.role')}>
          <Text kind="heading">{t(`role.${user.role}`)}</Text>
        </Section>
        <Section title={count > 0 ? t('queue.toSend', { count }) : t('queue.nothingToSend')}>
          <Button
            main
            tone="strong"
            label={t('queue.title')}
            icon="upload"
            onPress={() => navigation.navigate('SyncQueue')}
          />
        </Section>
        {tracksHours && (
          <Section title={t('hours.title')}>
            <Button
              label={t('hours.mine')}
              icon="clock"
              onPress={() => navigation.navigate('Hours')}
            />
          </Section>
        )}
        {user.isAdmin && (
          <Section title={t('account.administrator')}>
            <Button label={t('account.office')} onPress={openOffice} />
          </Section>
        )}
        <Section title={t('language.title')}>
          <LanguageSwitch onChange={useChooseLanguage()} />
        </Section>
        <Section title={t('account.access')}>
          <Button
            label={t('entry.changePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SignOut />
          <DataDeletion />
          {openPrivacyPolicy && <Button label={t('privacyPolicy')} onPress={openPrivacyPolicy} />}
        </Section>
        <Section title={t('account.version', { version })}>
          <Button label={t('log.share')} icon="share" onPress={shareLog} />
          <Text kind="caption" tone="quiet">
            {t('log.about')}
          </Text>
        </Section>
      </Page>
    </Screen>
  );
}

function SignOut() {
  const { t } = useTranslation();
  const { session } = useServices();
  const outage = useOutage();
  const { count, failed } = useUnsent();
  const { run, busy } = useAction();
  const [asking, setAsking] = useState(false);

  async function askOrSignOut() {
    // A link can hang with no sign of it, and signing in again needs the server.
    if (outage || count > 0 || (await session.reach.check())) setAsking(true);
    else await session.signOut();
  }
  const warnings = [
    outage && t(`account.signOutDuring.${outage}`),
    count > failed && t('account.signOutUnsentDetail'),
    failed > 0 && t('account.signOutFailed', { count: failed }),
  ].filter(Boolean);
  return (
    <>
      <Button label={t('account.signOut')} disabled={busy} onPress={() => run(askOrSignOut)} />
      {asking && (
        <ConfirmSheet
          destructive
          question={
            count > 0 ? t('account.signOutUnsent', { count }) : t('account.signOutQuestion')
          }
          detail={warnings.join('\n\n')}
          confirmLabel={t('account.signOutAnyway')}
          onConfirm={session.signOut}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function DataDeletion() {
  const { t } = useTranslation();
  const crew = useCrewSync();
  const { toasts } = useServices();
  const request = useSync((state) => state.deletionRequest);
  const { run } = useAction();
  const [asking, setAsking] = useState(false);

  async function requestDeletion() {
    await crew.requestDeletion();
    toasts.show({ message: t('account.deletionRequested') });
  }

  if (request) {
    return (
      <Notice {...(request === 'sent' ? SENT_LOOK : WAITING_LOOK)}>
        {t(`account.deletionState.${request}`)}
      </Notice>
    );
  }
  return (
    <>
      <Button label={t('account.deletion')} tone="danger" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmSheet
          destructive
          question={t('account.deletionQuestion')}
          detail={t('account.deletionDetail')}
          confirmLabel={t('account.deletionConfirm')}
          onConfirm={() => run(requestDeletion)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

const SENT_LOOK = /** @type {const} */ ({ tone: 'raised', icon: 'check' });
const WAITING_LOOK = /** @type {const} */ ({ tone: 'caution', icon: 'clock' });
