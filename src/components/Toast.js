import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button.js';
import { Text } from './Text.js';
import { GUTTER, TOUCH_SIZE, useTheme } from './theme.js';

const DOUBLE_TAP_MS = 400;

/** It can appear under the thumb that has just confirmed, so it sits out a double tap. @param {{ onPress: () => unknown }} props */
function UndoButton({ onPress }) {
  const [armed, setArmed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setArmed(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button label="Undo" disabled={!armed} onPress={onPress} style={styles.undo} />;
}

/** @param {{ toast: import('../utils/state/toasts.js').Toast }} props */
export function Toast({ toast: { message, isError, undo } }) {
  const tone = isError ? 'danger' : 'strong';
  const { ground } = useTheme().tones[tone];
  return (
    <View role={isError ? 'alert' : 'status'} style={[styles.toast, { backgroundColor: ground }]}>
      <Text kind="label" tone={tone} style={styles.message}>
        {message}
      </Text>
      {undo && <UndoButton onPress={undo} />}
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
    paddingVertical: 8,
  },
  message: { flex: 1 },
  undo: { minWidth: 96 },
});
