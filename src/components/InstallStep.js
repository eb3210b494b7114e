import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { TOUCH_SIZE, useTheme } from './theme.js';

/**
 * One step of the install guide, beside the icon to look for.
 * @param {{ icon: import('./Icon.js').IconName, children: string }} props
 */
export function InstallStep({ icon, children }) {
  const { ground } = useTheme().tones.raised;
  return (
    <View style={styles.step}>
      <View style={[styles.station, { backgroundColor: ground }]}>
        <Icon name={icon} tone="raised" />
      </View>
      <Text kind="strong">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  station: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
  },
});
