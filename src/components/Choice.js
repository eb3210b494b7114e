import { StyleSheet, View } from 'react-native';
import { Tap } from './Tap.js';
import { Text } from './Text.js';
import { ROUND, TOUCH_SIZE, useTheme } from './theme.js';

/**
 * A switch between a few values, all of them in sight.
 * @template {string} Value
 * @param {object} props
 * @param {string} props.label
 * @param {{ value: Value, label: string }[]} props.options
 * @param {Value} props.value
 * @param {(value: Value) => unknown} props.onChange
 * @param {'plain' | 'header'} [props.tone] What it stands on.
 */
export function Choice({ label, options, value, onChange, tone = 'plain' }) {
  const { text, ground } = useTheme().tones[tone];
  return (
    <View role="radiogroup" aria-label={label} style={[styles.choice, { borderColor: text }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, { borderColor: ground }, chosen && { backgroundColor: text }]}
          >
            <Text kind="label" style={{ color: chosen ? ground : text }}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    borderWidth: 2,
    borderRadius: ROUND,
  },
  option: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_SIZE + 12,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: 11,
    borderWidth: 3,
    borderRadius: ROUND,
  },
});
