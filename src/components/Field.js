import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { TEXT_MAX_CHARACTERS } from '../utils/rules/limits.js';
import { characterCount } from '../utils/rules/operations.js';
import { Text, useTextStyle } from './Text.js';
import { MAIN_ACTION_SIZE, useTheme } from './theme.js';

/** @typedef {{ label: string, name: string, control: import('react-hook-form').Control<any, any, any> }} FieldProps */

/** @param {{ label: string, error?: string, children: import('react').ReactNode }} props */
export function Labelled({ label, error, children }) {
  return (
    <View style={styles.field}>
      <Text kind="strong">{label}</Text>
      {children}
      {!!error && (
        <Text kind="strong" tone="danger" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

/** @param {boolean} invalid */
export function useBoxStyle(invalid) {
  const { tones } = useTheme();
  const borderColor = tones[invalid ? 'danger' : 'plain'].text;
  return { ...styles.box, borderColor, backgroundColor: tones.plain.ground };
}

/**
 * A multiline field counts its characters. It never cuts pasted text; the form's rule says why not.
 * @param {FieldProps & import('react-native').TextInputProps} props
 */
export function Field({ label, name, control, ...input }) {
  const { field, fieldState } = useController({ name, control });
  const count = characterCount(field.value);
  return (
    <Labelled label={label} error={fieldState.error?.message}>
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        maxFontSizeMultiplier={2}
        style={[
          useTextStyle('body', 'plain'),
          useBoxStyle(fieldState.invalid),
          input.multiline && styles.tall,
        ]}
        {...input}
      />
      {input.multiline && (
        <Text
          kind="caption"
          tone={count > TEXT_MAX_CHARACTERS ? 'danger' : 'quiet'}
          style={styles.count}
        >
          {`${count} of ${TEXT_MAX_CHARACTERS}`}
        </Text>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: MAIN_ACTION_SIZE,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: 12,
  },
  tall: { height: 140, textAlignVertical: 'top' },
  count: { textAlign: 'right' },
});
