import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { Message } from '../components/Message.js';
import { Page, PageTitle } from '../components/Page.js';
import { Screen } from '../components/Screen.js';
import { useHandOff } from '../utils/state/useHandOff.js';

/**
 * Shown while the phone's data opens, or when it cannot. The reason is the system's own English, so
 * it goes to the log.
 * @param {{ failed?: boolean, onRetry: () => void }} props
 */
export function OpeningScreen({ failed, onRetry }) {
  const { t } = useTranslation();
  const { shareLog } = useHandOff();
  const retry = <Button main tone="next" label={t('action.tryAgain')} onPress={onRetry} />;
  return (
    <Screen footer={failed && retry}>
      <Page title={<PageTitle title={t('appName')} />}>
        {failed ? (
          <Message icon="warning" title={t('opening.failed')} detail={t('opening.advice')}>
            <Button label={t('log.share')} icon="share" onPress={shareLog} />
          </Message>
        ) : (
          <Message title={t('opening.wait')} />
        )}
      </Page>
    </Screen>
  );
}
