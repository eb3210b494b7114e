import { Button } from '../components/Button.js';
import { Message } from '../components/Message.js';
import { Page, PageTitle } from '../components/Page.js';
import { Screen } from '../components/Screen.js';

/** Shown while the phone's data opens, or with the reason that it cannot. @param {{ problem?: string, onRetry: () => void }} props */
export function OpeningScreen({ problem, onRetry }) {
  return (
    <Screen footer={problem && <Button main tone="next" label="Try again" onPress={onRetry} />}>
      <Page title={<PageTitle title="Lawn Care Crew" />}>
        {problem ? (
          <Message
            icon="warning"
            title="The app couldn't start. Unsent work is kept."
            detail={problem}
          />
        ) : (
          <Message title="Opening…" />
        )}
      </Page>
    </Screen>
  );
}
