import { useState } from 'react';
import { version } from '../../package.json';
import { Button } from '../components/Button.js';
import { ConfirmSheet } from '../components/ConfirmSheet.js';
import { Page, PageTitle, Section } from '../components/Page.js';
import { Screen } from '../components/Screen.js';
import { Text } from '../components/Text.js';
import { counted } from '../utils/rules/words.js';
import { useCrewSync, useFrame, useServices, useSync, useUnsent } from '../utils/state/hooks.js';
import { useAction } from '../utils/state/useAction.js';

const ROLE_WORDS = { member: 'Crew member', lead: 'Crew lead' };

/** @param {import('../utils/state/routes.js').ScreenProps<'Account'>} props */
export function AccountScreen({ navigation }) {
  const crew = useCrewSync();
  const { session, toasts } = useServices();
  const user = useSync((state) => state.user);
  const { count } = useUnsent();
  const { run } = useAction();
  const [asking, setAsking] = useState(/** @type {'signOut' | 'deletion' | null} */ (null));

  async function requestDeletion() {
    await crew.requestDeletion();
    toasts.show({ message: 'Data deletion requested' });
  }

  return (
    <Screen {...useFrame()}>
      <Page title={<PageTitle above={user.email} title={user.displayName} />}>
        <Section title="Crew">
          <Text kind="heading">{user.crewName ?? 'None'}</Text>
        </Section>
        <Section title="Role">
          <Text kind="heading">{ROLE_WORDS[user.role]}</Text>
        </Section>
        <Section title={count > 0 ? `${counted(count, 'item')} to send` : 'Nothing to send'}>
          <Button
            main
            tone="strong"
            label="Sync queue"
            icon="upload"
            onPress={() => navigation.navigate('SyncQueue')}
          />
        </Section>
        <Button
          label="Sign out"
          onPress={() => (count > 0 ? setAsking('signOut') : session.signOut())}
        />
        <Button label="Request data deletion" tone="danger" onPress={() => setAsking('deletion')} />
        <Text kind="caption" tone="quiet">{`Version ${version}`}</Text>
      </Page>
      {asking === 'signOut' && (
        <ConfirmSheet
          destructive
          question={`Sign out with ${counted(count, 'unsent item')}?`}
          detail="Unsent work stays on this phone, and reaches the office only after you sign in here again."
          confirmLabel="Sign out anyway"
          onConfirm={session.signOut}
          onClose={() => setAsking(null)}
        />
      )}
      {asking === 'deletion' && (
        <ConfirmSheet
          destructive
          question="Ask the office to delete your data?"
          detail="The office will erase your name, email and sign-in. The business keeps its job records, photos and notes, without your name on them."
          confirmLabel="Request deletion"
          onConfirm={() => run(requestDeletion)}
          onClose={() => setAsking(null)}
        />
      )}
    </Screen>
  );
}
