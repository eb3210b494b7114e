import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button.js';
import { ButtonRow } from './ButtonRow.js';
import { Text } from './Text.js';
import { TOUCH_SIZE } from './theme.js';

/** @typedef {Pick<Parameters<typeof Button>[0], 'label' | 'icon' | 'onPress'>} Action */

/**
 * Every step of a visit is one tap away. The next is the main action, with the others above it.
 * @param {object} props
 * @param {import('../utils/state/useVisit.js').Visit} props.visit
 * @param {boolean} props.isOpen
 * @param {() => void} props.onToday
 */
export function VisitButtons({ visit, isOpen, onToday }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const hasAfterPhoto = visit.step === 'complete';
  if (asking && (!isOpen || hasAfterPhoto)) setAsking(false);

  /** @type {Record<typeof visit.step, Action>} */
  const steps = {
    navigate: { label: t('stop.navigate'), icon: 'navigate', onPress: visit.navigate },
    before: {
      label: t('photo.add.before'),
      icon: 'camera',
      onPress: () => visit.openCamera('before'),
    },
    after: {
      label: t('photo.add.after'),
      icon: 'camera',
      onPress: () => visit.openCamera('after'),
    },
    complete: {
      label: t('stop.complete'),
      icon: 'check',
      onPress: hasAfterPhoto ? visit.complete : () => setAsking(true),
    },
  };
  /** @type {Action} */
  const onward = visit.hasNextStop
    ? { label: t('today.nextStop'), onPress: visit.toNextStop }
    : { label: t('stop.toToday'), onPress: onToday };
  const main = isOpen ? steps[visit.step] : onward;
  const others = Object.values(steps).filter((step) => step !== (isOpen ? main : steps.complete));

  // The question takes the place of the button that raised it, so a second tap answers nothing.
  if (asking) {
    return (
      <>
        <View role="alert" style={styles.question}>
          <Text kind="barTitle">{t('stop.noAfterPhoto')}</Text>
        </View>
        <ButtonRow>
          <Button main label={t('action.cancel')} onPress={() => setAsking(false)} />
          <Button main tone="next" label={t('stop.completeAnyway')} onPress={visit.complete} />
        </ButtonRow>
      </>
    );
  }
  return (
    <>
      <View style={styles.others}>
        {others.map(({ label, onPress }) => (
          <Button small key={label} label={label} onPress={onPress} style={styles.other} />
        ))}
      </View>
      <Button main tone="next" {...main} />
    </>
  );
}

const styles = StyleSheet.create({
  question: { justifyContent: 'center', minHeight: TOUCH_SIZE },
  others: { flexDirection: 'row', gap: 6 },
  other: { flex: 1 },
});
