import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button.js';
import { Text } from './Text.js';
import { GUTTER, TOUCH_SIZE, useTheme } from './theme.js';

/** @param {{ toast: import('../utils/state/toasts.js').Toast }} props */
export function Toast({ toast: { message, isError, undo } }) {
  const { t } = useTranslation();
  const tone = isError ? 'danger' : 'strong';
  const { ground } = useTheme().tones[tone];
  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.toast, { backgroundColor: ground }]}>
      <Text kind="label" tone={tone} style={styles.message}>
        {message}
      </Text>
      {undo && <Button compact label={t('action.undo')} onPress={undo} style={styles.undo} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: GUTTER,
    paddingVertical: 4,
  },
  message: { flex: 1, minWidth: 0 },
  undo: { minWidth: 96 },
});
