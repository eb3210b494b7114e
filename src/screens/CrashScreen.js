import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { Message } from '../components/Message.js';
import { Page, PageTitle } from '../components/Page.js';
import { Screen } from '../components/Screen.js';
import { useHandOff } from '../utils/state/useHandOff.js';

/**
 * Stands in for screens that threw. The sync lives outside React, and goes on behind it.
 * @param {import('react-error-boundary').FallbackProps} props
 */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const { shareLog } = useHandOff();
  return (
    <Screen
      footer={<Button main tone="next" label={t('action.tryAgain')} onPress={resetErrorBoundary} />}
    >
      <Page title={<PageTitle title={t('appName')} />}>
        <Message icon="warning" title={t('crash.title')} detail={t('crash.detail')}>
          <Button label={t('log.share')} icon="share" onPress={shareLog} />
        </Message>
      </Page>
    </Screen>
  );
}
