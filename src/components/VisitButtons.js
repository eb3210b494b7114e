import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button.js';
import { Text } from './Text.js';
import { TOUCH_SIZE } from './theme.js';

/** @typedef {Pick<Parameters<typeof Button>[0], 'label' | 'icon' | 'onPress'>} Action */

/**
 * Every step of a visit is one tap away. The next is the main action, with the others above it.
 * @param {object} props
 * @param {import('../utils/state/useVisit.js').Visit} props.visit
 * @param {() => void} props.onToday
 */
export function VisitButtons({ visit, onToday }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const needsAsking = visit.others.includes('complete') && !visit.hasAfterPhoto;
  if (asking && !needsAsking) setAsking(false);

  /** @type {Record<typeof visit.main, Action>} */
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
      onPress: needsAsking ? () => setAsking(true) : visit.complete,
    },
    onward: visit.hasNextStop
      ? { label: t('today.nextStop'), onPress: visit.toNextStop }
      : { label: t('stop.toToday'), onPress: onToday },
  };

  // The question takes the place of the button that raised it, so a second tap answers nothing.
  if (asking) {
    return (
      <>
        <View role="alert" style={styles.question}>
          <Text kind="barTitle">{t('stop.noAfterPhoto')}</Text>
        </View>
        <View style={styles.row}>
          <Button main compact label={t('action.cancel')} onPress={() => setAsking(false)} />
          <Button
            main
            compact
            tone="next"
            label={t('stop.completeAnyway')}
            onPress={visit.complete}
            style={styles.share}
          />
        </View>
      </>
    );
  }
  return (
    <>
      <View style={styles.row}>
        {visit.others.map((step) => (
          <Button
            small
            key={step}
            label={steps[step].label}
            onPress={steps[step].onPress}
            style={styles.share}
          />
        ))}
      </View>
      <Button main tone="next" {...steps[visit.main]} />
    </>
  );
}

const styles = StyleSheet.create({
  question: { justifyContent: 'center', minHeight: TOUCH_SIZE },
  row: { flexDirection: 'row', gap: 6 },
  share: { flex: 1 },
});
