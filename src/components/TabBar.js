import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from './Icon.js';
import { Tap } from './Tap.js';
import { Text } from './Text.js';
import { MAIN_ACTION_SIZE, ROUND, useTheme } from './theme.js';

/** @type {Record<string, import('./Icon.js').IconName>} */
const ICONS = { Today: 'route', Week: 'week', Account: 'account' };

/**
 * Taller than the stock bar, and it grows with the text.
 * @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props
 */
export function TabBar({ state, navigation }) {
  const insets = useSafeAreaInsets();
  const { t } = useTranslation();
  const { tones } = useTheme();
  const clearance = {
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View role="tablist" style={[styles.bar, { backgroundColor: tones.raised.ground }, clearance]}>
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        return (
          <Tap
            key={key}
            role="tab"
            aria-label={t(`tab.${name}`)}
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, selected && { backgroundColor: tones.strong.ground }]}>
              <Icon name={ICONS[name]} tone={selected ? 'strong' : 'raised'} size={22} />
            </View>
            <Text kind="label">{t(`tab.${name}`)}</Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  tab: {
    flex: 1,
    alignItems: 'center',
    minHeight: MAIN_ACTION_SIZE,
    paddingTop: 6,
    paddingBottom: 4,
  },
  pill: { paddingHorizontal: 20, paddingVertical: 4, borderRadius: ROUND },
});
