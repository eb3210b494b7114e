import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button.js';
import { useSystemBack } from './systemBack';
import { lastTapY, Tap } from './Tap.js';
import { Text } from './Text.js';
import { GUTTER, MAIN_ACTION_SIZE, ROUND, useLargeText, useTheme } from './theme.js';

const GAP = 12;

/**
 * The room to leave under the buttons. Where the confirmation would come to lie under the finger
 * that opened the sheet, it lifts Cancel to that spot, so that a slow double tap does no harm.
 * @param {number} least
 */
function useRoomBelow(least) {
  const { height } = useWindowDimensions();
  const [fingerY] = useState(lastTapY);
  const confirmHeight = MAIN_ACTION_SIZE * (useLargeText() ? 2 : 1);
  const cancelTop = least + MAIN_ACTION_SIZE;
  const finger = height - (fingerY ?? height);
  const isOnConfirm = finger > cancelTop && finger < cancelTop + confirmHeight + GAP * 2;
  return isOnConfirm ? finger - MAIN_ACTION_SIZE / 2 : least;
}

/**
 * A question at the bottom edge. Cancel lies lowest, nearest the thumb.
 * @param {object} props
 * @param {string} props.question
 * @param {string} [props.detail]
 * @param {string} props.confirmLabel
 * @param {boolean} [props.destructive]
 * @param {boolean} [props.disabled] The answer is not complete yet.
 * @param {import('react').ReactNode} [props.children]
 * @param {() => unknown} props.onConfirm
 * @param {() => void} props.onClose Called on either answer.
 */
export function ConfirmSheet(props) {
  const { question, detail, confirmLabel, destructive, disabled, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const { ground } = useTheme().tones.plain;
  const insets = useSafeAreaInsets();
  const paddingBottom = useRoomBelow(insets.bottom + 10);
  useSystemBack(onClose);

  function confirm() {
    onClose();
    onConfirm();
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={question}
      onRequestClose={onClose}
    >
      <View style={styles.backdrop}>
        <Tap
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.outside, { minHeight: insets.top + GUTTER }]}
        />
        <View
          style={[
            styles.sheet,
            {
              backgroundColor: ground,
              paddingBottom,
              paddingLeft: insets.left + GUTTER,
              paddingRight: insets.right + GUTTER,
            },
          ]}
        >
          <ScrollView tabIndex={0} contentContainerStyle={styles.words}>
            <Text kind="heading" role="heading">
              {question}
            </Text>
            {!!detail && <Text>{detail}</Text>}
            {props.children}
          </ScrollView>
          <Button
            main
            label={confirmLabel}
            tone={destructive ? 'danger' : 'next'}
            disabled={disabled}
            onPress={confirm}
          />
          <Button main label={t('action.cancel')} onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'rgba(0, 0, 0, 0.7)' },
  outside: { flexGrow: 1 },
  sheet: {
    flexShrink: 1,
    gap: GAP,
    paddingTop: 24,
    borderTopLeftRadius: ROUND,
    borderTopRightRadius: ROUND,
  },
  words: { gap: 8, paddingBottom: 8 },
});
