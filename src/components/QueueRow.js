import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { dateAndTime } from '../utils/rules/dates.js';
import { PHASE_WORDS } from '../utils/rules/words.js';
import { Button } from './Button.js';
import { UploadChip } from './Chip.js';
import { ProgressBar } from './ProgressBar.js';
import { Text } from './Text.js';
import { GUTTER, useTheme } from './theme.js';

const RECORD_WORDS = {
  complete: 'Completion',
  undo: 'Undone completion',
  skip: 'Skip',
  note: 'Note',
  deletionRequest: 'Data deletion request',
};

/**
 * @param {object} props
 * @param {import('../utils/sync/outbox.js').Entry} props.entry
 * @param {number | undefined} props.sentFraction
 * @param {(id: string) => unknown} props.onRetry
 */
function Row({ entry: { operation, customerName, state, reason }, sentFraction, onRetry }) {
  const { ground } = useTheme().tones.raised;
  const title =
    operation.type === 'photo'
      ? `${PHASE_WORDS[operation.phase]} photo`
      : RECORD_WORDS[operation.type];
  const sending = sentFraction === undefined ? 'queued' : 'uploading';
  return (
    <View style={[styles.row, { borderColor: ground }]}>
      <View style={styles.title}>
        <Text kind="heading">{title}</Text>
        <UploadChip state={state === 'failed' ? 'failed' : sending} />
      </View>
      <Text kind="caption" tone="quiet">
        {[customerName, dateAndTime(operation.tappedAt)].filter(Boolean).join(' · ')}
      </Text>
      {operation.type === 'note' && <Text>{operation.text}</Text>}
      {sentFraction !== undefined && (
        <ProgressBar label={`${title} upload`} fraction={sentFraction} />
      )}
      {state === 'failed' && (
        <>
          <Text kind="strong" tone="danger">
            {reason}
          </Text>
          <Button label="Retry" onPress={() => onRetry(operation.id)} />
        </>
      )}
    </View>
  );
}

export const QueueRow = memo(Row);

const styles = StyleSheet.create({
  row: { gap: 6, padding: GUTTER, borderBottomWidth: 2 },
  title: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 10 },
});
