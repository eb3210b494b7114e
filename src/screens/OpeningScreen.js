import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { Message } from '../components/Message.js';
import { Page, PageTitle } from '../components/Page.js';
import { Screen } from '../components/Screen.js';
import { problemText } from '../utils/words/problems.js';

/**
 * Shown while the phone's data opens, or with the reason that it cannot.
 * @param {{ problem?: import('../utils/rules/problems.js').Problem, onRetry: () => void }} props
 */
export function OpeningScreen({ problem, onRetry }) {
  const { t } = useTranslation();
  const retry = <Button main tone="next" label={t('action.tryAgain')} onPress={onRetry} />;
  return (
    <Screen footer={problem && retry}>
      <Page title={<PageTitle title={t('appName')} />}>
        {problem ? (
          <Message icon="warning" title={t('opening.failed')} detail={problemText(t, problem)} />
        ) : (
          <Message title={t('opening.wait')} />
        )}
      </Page>
    </Screen>
  );
}
