import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hoursLine } from '../utils/words/hours.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Tap } from './Tap.js';
import { Text } from './Text.js';
import { GUTTER, TOUCH_SIZE, useLargeText, useTheme } from './theme.js';

/**
 * The user's own clock, on Today.
 * @param {object} props
 * @param {import('../utils/state/useHours.js').Hours} props.hours
 * @param {import('../utils/rules/hours.js').HoursEvent[]} props.events Each gets a button.
 * @param {() => void} props.onOpen
 */
export function HoursBar({ hours: { me, today, ask }, events, onOpen }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const tone = me.state === 'onBreak' ? 'caution' : 'plain';
  const line = hoursLine(t, me, today);
  const colors = { backgroundColor: tones[tone].ground, borderColor: tones.raised.ground };
  return (
    <View style={[styles.bar, colors]}>
      <Tap
        aria-label={`${t('hours.mine')}: ${line}`}
        onPress={onOpen}
        style={[styles.state, useLargeText() && styles.wholeLine]}
      >
        <Text kind="label" tone={tone}>
          {line}
        </Text>
        <Icon name="forward" tone={tone} size={16} />
      </Tap>
      {events.map((event) => (
        <Button
          compact
          key={event}
          tone={event === 'start' || event === 'resume' ? 'strong' : tone}
          label={t(`hours.event.${event}`)}
          onPress={() => ask(event)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
    borderBottomWidth: 2,
  },
  state: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: TOUCH_SIZE },
  wholeLine: { minWidth: '100%' },
});
