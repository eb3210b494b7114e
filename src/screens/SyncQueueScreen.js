import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { Message } from '../components/Message.js';
import { Notice } from '../components/Notice.js';
import { PageTitle } from '../components/Page.js';
import { QueueRow } from '../components/QueueRow.js';
import { Screen } from '../components/Screen.js';
import { counted } from '../utils/rules/words.js';
import { useCrewSync, useFrame, useServices, useSync } from '../utils/state/hooks.js';

export function SyncQueueScreen() {
  const crew = useCrewSync();
  const { toasts } = useServices();
  const unsent = useSync((state) => [
    ...state.unsent.filter((entry) => entry.state === 'failed'),
    ...state.unsent.filter((entry) => entry.state !== 'failed'),
  ]);
  const uploading = useSync((state) => state.uploading);
  const unreadableCount = useSync((state) => state.unreadableCount);
  const retry = useCallback(
    (/** @type {string} */ id) => crew.retry(id).catch(toasts.showError),
    [crew, toasts],
  );

  const header = (
    <>
      <PageTitle
        above={unsent.length > 0 ? `${counted(unsent.length, 'item')} to send` : null}
        title="Sync queue"
      />
      {unreadableCount > 0 && (
        <Notice compact tone="danger">
          {`This version can't read ${counted(unreadableCount, 'saved item')}. Nothing was deleted. Update the app, or tell the office.`}
        </Notice>
      )}
    </>
  );
  const allSent = (
    <Message icon="check" title="Everything is sent." detail="The office has all of your work." />
  );
  return (
    <Screen {...useFrame()}>
      <FlashList
        data={unsent}
        keyExtractor={({ operation }) => operation.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={unreadableCount === 0 ? allSent : null}
        tabIndex={0}
        renderItem={({ item }) => (
          <QueueRow entry={item} sentFraction={uploading[item.operation.id]} onRetry={retry} />
        )}
      />
    </Screen>
  );
}
