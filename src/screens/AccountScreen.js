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
  useServices,
  useSync,
  useUnsent,
} from '../utils/state/hooks.js';
import { useAction } from '../utils/state/useAction.js';
import { useHandOff } from '../utils/state/useHandOff.js';

/** @param {import('../utils/state/routes.js').ScreenProps<'Account'>} props */
export function AccountScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useSync((state) => state.user);
  const { count } = useUnsent();
  const { shareLog } = useHandOff();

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
        <Section title={t('language.title')}>
          <LanguageSwitch onChange={useChooseLanguage()} />
        </Section>
        <Section title={t('account.access')}>
          <Button
            label={t('entry.changePassword')}
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <SignOut unsentCount={count} />
          <DataDeletion />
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

/** @param {{ unsentCount: number }} props */
function SignOut({ unsentCount: count }) {
  const { t } = useTranslation();
  const { session } = useServices();
  const online = useSync((state) => state.online);
  const [asking, setAsking] = useState(false);
  const warnings = [
    !online && t('account.signOutOfflineDetail'),
    count > 0 && t('account.signOutUnsentDetail'),
  ].filter(Boolean);
  return (
    <>
      <Button
        label={t('account.signOut')}
        onPress={() => (warnings.length > 0 ? setAsking(true) : session.signOut())}
      />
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
