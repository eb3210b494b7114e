import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Tap } from './Tap.js';
import { Text } from './Text.js';
import { ROUND, TOUCH_SIZE, useTheme } from './theme.js';

/**
 * A form's choice of one value, with every option in sight on as many lines as they need.
 * @param {import('./Field.js').FieldProps & { options: { value: string, label: string }[] }} props
 */
export function Options({ label, name, control, options }) {
  const { field } = useController({ name, control });
  const { tones } = useTheme();
  return (
    <View style={styles.field}>
      <Text kind="strong">{label}</Text>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => {
          const chosen = option.value === field.value;
          const tone = chosen ? 'strong' : 'plain';
          const colors = { backgroundColor: tones[tone].ground, borderColor: tones.plain.text };
          return (
            <Tap
              key={option.value}
              role="radio"
              aria-checked={chosen}
              onPress={() => field.onChange(option.value)}
              style={[styles.option, colors]}
            >
              <Text kind="label" tone={tone}>
                {option.label}
              </Text>
            </Tap>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    justifyContent: 'center',
    minHeight: TOUCH_SIZE,
    maxWidth: '100%',
    paddingHorizontal: 16,
    borderWidth: 2,
    borderRadius: ROUND,
  },
});
