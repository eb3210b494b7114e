import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { ROUND, useTheme } from './theme.js';

/** @typedef {{ label: string, icon: import('./Icon.js').IconName, tone: import('./theme.js').Tone }} ChipProps */

/** @param {ChipProps} props */
export function Chip({ label, icon, tone }) {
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
export function StatusChip({ status }) {
  const { t } = useTranslation();
  return <Chip label={t(`status.${status}`)} {...STATUS_LOOKS[status]} />;
}

const UPLOAD_LOOKS = /** @type {const} */ ({
  queued: { icon: 'clock', tone: 'caution' },
  uploading: { icon: 'upload', tone: 'raised' },
  uploaded: { icon: 'check', tone: 'done' },
  failed: { icon: 'warning', tone: 'danger' },
  /** Still on a crewmate's phone. */
  elsewhere: { icon: 'clock', tone: 'raised' },
});

/** @typedef {keyof typeof UPLOAD_LOOKS} UploadState */

/** @param {{ state: UploadState }} props */
export function UploadChip({ state }) {
  const { t } = useTranslation();
  return <Chip label={t(`upload.${state}`)} {...UPLOAD_LOOKS[state]} />;
}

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
