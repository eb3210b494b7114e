import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PIN_ROOM } from '../../utils/rules/geography.js';
import { Icon } from '../Icon.js';
import { Tap } from '../Tap.js';
import { Text } from '../Text.js';
import { useTheme } from '../theme.js';

const SIZE = 38;
const BADGE_SIZE = 20;

const LOOKS = /** @type {const} */ ({
  next: { tone: 'next', badge: null },
  scheduled: { tone: 'plain', badge: null },
  completed: { tone: 'done', badge: 'check' },
  skipped: { tone: 'caution', badge: 'skip' },
});

/**
 * A numbered station on the map.
 * @param {object} props
 * @param {import('../../utils/rules/snapshot.js').Stop} props.stop
 * @param {boolean} props.isNext
 * @param {(stopId: string) => void} props.onOpen
 */
export function Pin({ stop, isNext, onOpen }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const state = isNext ? 'next' : stop.status;
  const { tone, badge } = LOOKS[state];
  const colors = {
    backgroundColor: tones[tone].ground,
    borderColor: tones[isNext ? 'plain' : tone].text,
  };
  return (
    <Tap
      aria-label={t('map.pin', {
        number: stop.sequence,
        name: stop.customerName,
        state: t(`map.state.${state}`),
      })}
      onPress={() => onOpen(stop.id)}
      style={styles.target}
    >
      <View style={[styles.station, isNext && styles.next, colors]}>
        <Text kind="label" tone={tone} numberOfLines={1}>
          {stop.sequence}
        </Text>
      </View>
      {badge && (
        <View style={[styles.badge, colors]}>
          <Icon name={badge} tone={tone} size={12} />
        </View>
      )}
    </Tap>
  );
}

/** @param {number} size */
const disc = (size) =>
  /** @type {const} */ ({
    alignItems: 'center',
    justifyContent: 'center',
    width: size,
    height: size,
    borderRadius: size / 2,
  });

const styles = StyleSheet.create({
  target: disc(PIN_ROOM),
  station: { ...disc(SIZE), borderWidth: 3 },
  next: { ...disc(PIN_ROOM), borderWidth: 5 },
  badge: { ...disc(BADGE_SIZE), position: 'absolute', top: -1, right: -1, borderWidth: 2 },
});
