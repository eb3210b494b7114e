import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { operationName } from '../utils/words/operations.js';
import { problemText } from '../utils/words/problems.js';
import { dotted } from '../utils/words/stops.js';
import { dateAndTime } from '../utils/words/times.js';
import { Button } from './Button.js';
import { ButtonRow } from './ButtonRow.js';
import { UploadChip } from './Chip.js';
import { ProgressBar } from './ProgressBar.js';
import { Text } from './Text.js';
import { GUTTER, useTheme } from './theme.js';

/**
 * @param {object} props
 * @param {import('../utils/sync/outbox.js').Entry} props.entry
 * @param {number | undefined} props.sentFraction
 * @param {'offline' | 'serverDown' | null} props.outage
 * @param {(id: string) => unknown} props.onRetry
 * @param {(id: string) => unknown} props.onDiscard
 */
function Row({ entry, sentFraction, outage, onRetry, onDiscard }) {
  const { t } = useTranslation();
  const { ground } = useTheme().tones.raised;
  const { operation, customerName, problem } = entry;
  const title = operationName(t, operation);
  const isFailed = entry.state === 'failed';
  const isUploading = sentFraction !== undefined;
  const retry = () => onRetry(operation.id);
  return (
    <View style={[styles.row, { borderColor: ground }]}>
      <View style={styles.title}>
        <Text kind="heading">{title}</Text>
        <UploadChip state={isFailed ? 'failed' : isUploading ? 'uploading' : 'queued'} />
      </View>
      <Text kind="caption" tone="quiet">
        {dotted(customerName, dateAndTime(t, operation.tappedAt))}
      </Text>
      {operation.type === 'note' && <Text>{operation.text}</Text>}
      {operation.type === 'extra' && <Text>{operation.service}</Text>}
      {isUploading && (
        <ProgressBar label={t('queue.progress', { what: title })} fraction={sentFraction} />
      )}
      {problem && !isUploading && (
        <Text kind="strong" tone={isFailed ? 'danger' : 'caution'}>
          {problemText(t, problem)}
        </Text>
      )}
      {outage && !isFailed && !isUploading && (
        <Text tone="quiet">{t(`queue.waitsFor.${outage}`)}</Text>
      )}
      {problem && !isUploading && !isFailed && !outage && (
        <Button label={t('queue.sendNow')} onPress={retry} />
      )}
      {isFailed && (
        <ButtonRow>
          <Button
            label={t('action.discard')}
            tone="danger"
            onPress={() => onDiscard(operation.id)}
          />
          <Button label={t('queue.retry')} onPress={retry} />
        </ButtonRow>
      )}
    </View>
  );
}

export const QueueRow = memo(Row);

const styles = StyleSheet.create({
  row: { gap: 6, padding: GUTTER, borderBottomWidth: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 10 },
});
