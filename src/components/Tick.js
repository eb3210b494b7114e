import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon.js';
import { Tap } from './Tap.js';
import { Text } from './Text.js';
import { MAIN_ACTION_SIZE, useTheme } from './theme.js';

/**
 * A checkbox whose whole line can be tapped.
 * @param {{ label: string, value: boolean, onChange: (value: boolean) => void }} props
 */
export function Tick({ label, value, onChange }) {
  const { text, ground } = useTheme().tones.plain;
  return (
    <Tap role="checkbox" aria-checked={value} onPress={() => onChange(!value)} style={styles.line}>
      <View style={[styles.box, { borderColor: text, backgroundColor: value ? text : ground }]}>
        {value && <Icon name="check" tone="strong" size={22} />}
      </View>
      <Text kind="strong">{label}</Text>
    </Tap>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: MAIN_ACTION_SIZE },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 34,
    height: 34,
    borderWidth: 3,
    borderRadius: 8,
  },
});
