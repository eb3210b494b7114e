import { StyleSheet, View } from 'react-native';
import { STATUS_WORDS } from '../utils/rules/words.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { ROUND, useTheme } from './theme.js';

/** @typedef {{ label: string, icon: import('./Icon.js').IconName, tone: import('./theme.js').Tone }} ChipProps */

/** @param {ChipProps} props */
function Chip({ label, icon, tone }) {
  const { text, ground } = useTheme().tones[tone];
  return (
    <View style={[styles.chip, { backgroundColor: ground, borderColor: text }]}>
      <Icon name={icon} tone={tone} size={15} />
      <Text kind="caption" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const STATUS_LOOKS = /** @type {const} */ ({
  scheduled: { icon: 'clock', tone: 'raised' },
  completed: { icon: 'check', tone: 'done' },
  skipped: { icon: 'skip', tone: 'caution' },
});

/** @param {{ status: import('../utils/rules/snapshot.js').Status }} props */
export const StatusChip = ({ status }) => (
  <Chip label={STATUS_WORDS[status]} {...STATUS_LOOKS[status]} />
);

const UPLOAD_LOOKS = /** @type {const} */ ({
  queued: { label: 'Queued', icon: 'clock', tone: 'caution' },
  uploading: { label: 'Uploading', icon: 'upload', tone: 'raised' },
  uploaded: { label: 'Uploaded', icon: 'check', tone: 'done' },
  failed: { label: 'Failed', icon: 'warning', tone: 'danger' },
});

/** @typedef {keyof typeof UPLOAD_LOOKS} UploadState */

/** @param {{ state: UploadState }} props */
export const UploadChip = ({ state }) => <Chip {...UPLOAD_LOOKS[state]} />;

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: ROUND,
  },
});
