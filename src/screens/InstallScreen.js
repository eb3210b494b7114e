import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { InstallStep } from '../components/InstallStep.js';
import { Page, PageTitle } from '../components/Page.js';
import { Screen } from '../components/Screen.js';
import { Text } from '../components/Text.js';

/** @param {{ onContinue: () => void }} props */
export function InstallScreen({ onContinue }) {
  const { t } = useTranslation();
  const title = (
    <PageTitle title={t('install.title')}>
      <Text tone="header">{t('install.why')}</Text>
    </PageTitle>
  );
  return (
    <Screen>
      <Page title={title}>
        <InstallStep icon="share">{t('install.share')}</InstallStep>
        <InstallStep icon="addToHome">{t('install.add')}</InstallStep>
        <InstallStep icon="route">{t('install.open')}</InstallStep>
        <Text tone="quiet">{t('install.notListed')}</Text>
        <Button label={t('install.stay')} onPress={onContinue} />
      </Page>
    </Screen>
  );
}
