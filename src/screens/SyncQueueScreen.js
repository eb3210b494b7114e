import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../components/Button.js';
import { ConfirmSheet } from '../components/ConfirmSheet.js';
import { Message } from '../components/Message.js';
import { Notice } from '../components/Notice.js';
import { PageTitle } from '../components/Page.js';
import { QueueRow } from '../components/QueueRow.js';
import { Screen } from '../components/Screen.js';
import { useCrewSync, useFrame, useOutage, useServices, useSync } from '../utils/state/hooks.js';
import { useRetry } from '../utils/state/useRetry.js';
import { operationName } from '../utils/words/operations.js';
import { dotted } from '../utils/words/stops.js';

export function SyncQueueScreen() {
  const { t } = useTranslation();
  const crew = useCrewSync();
  const { toasts } = useServices();
  const retry = useRetry();
  const unsent = useSync((state) => [
    ...state.unsent.filter((entry) => entry.state === 'failed'),
    ...state.unsent.filter((entry) => entry.state !== 'failed'),
  ]);
  const outage = useOutage();
  const uploading = useSync((state) => state.uploading);
  const unreadableCount = useSync((state) => state.unreadableCount);
  const [discardId, setDiscardId] = useState('');
  // The question goes if its work is sent after all.
  const toDiscard = unsent.find(
    ({ operation, state }) => operation.id === discardId && state === 'failed',
  );

  const header = (
    <>
      <PageTitle
        above={unsent.length > 0 ? t('queue.toSend', { count: unsent.length }) : null}
        title={t('queue.title')}
      />
      {unreadableCount > 0 && (
        <Notice compact tone="danger">
          {t('queue.unreadable', { count: unreadableCount })}
        </Notice>
      )}
    </>
  );
  const allSent = (
    <Message icon="check" title={t('queue.allSent')} detail={t('queue.allSentDetail')} />
  );
  const footer = unsent.length > 0 && (
    <Button main tone="next" label={t('queue.retryAll')} onPress={() => retry()} />
  );
  return (
    <Screen {...useFrame()} footer={footer}>
      <FlashList
        data={unsent}
        keyExtractor={({ operation }) => operation.id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={header}
        ListEmptyComponent={unreadableCount === 0 ? allSent : null}
        tabIndex={0}
        renderItem={({ item }) => (
          <QueueRow
            entry={item}
            sentFraction={uploading[item.operation.id]}
            outage={outage}
            onRetry={retry}
            onDiscard={setDiscardId}
          />
        )}
      />
      {toDiscard && (
        <ConfirmSheet
          destructive
          question={t('queue.discardQuestion')}
          detail={t('queue.discardDetail', {
            what: dotted(operationName(t, toDiscard.operation), toDiscard.customerName),
          })}
          confirmLabel={t('queue.discardConfirm')}
          onConfirm={() => crew.discard(discardId).catch(toasts.showError)}
          onClose={() => setDiscardId('')}
        />
      )}
    </Screen>
  );
}
