import { useContext, useEffect, useEffectEvent, useRef } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { TEXT_MAX_CHARACTERS } from '../utils/rules/limits.js';
import { characterCount } from '../utils/rules/forms.js';
import { problemText } from '../utils/words/problems.js';
import { ScrollToContext } from './Page.js';
import { Text, useTextStyle } from './Text.js';
import { MAIN_ACTION_SIZE, useTheme } from './theme.js';

/**
 * @typedef {object} FieldProps
 * @property {string} label
 * @property {string} [hint]
 * @property {string} name
 * @property {import('react-hook-form').Control<any, any, any>} control
 */

/**
 * A field's label and error. The error stands above the field, where no keyboard covers it, and a
 * refused form scrolls to its first one.
 * @param {FieldProps & { children: import('react').ReactNode }} props
 */
export function Labelled({ label, hint, name, control, children }) {
  const { t } = useTranslation();
  const { errors, submitCount } = useFormState({ control });
  const code = errors[name]?.message;
  const box = useRef(/** @type {View | null} */ (null));
  const scrollTo = useContext(ScrollToContext);

  const showIfFirstError = useEffectEvent(() => {
    if (Object.keys(errors)[0] === name && box.current) scrollTo(box.current);
  });
  useEffect(() => showIfFirstError(), [submitCount]);

  return (
    <View ref={box} style={styles.field}>
      <View>
        <Text kind="strong">{label}</Text>
        {!!hint && (
          <Text kind="caption" tone="quiet">
            {hint}
          </Text>
        )}
      </View>
      {typeof code === 'string' && (
        <Text kind="strong" tone="danger" role="alert">
          {problemText(t, { code })}
        </Text>
      )}
      {children}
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
export function Field({ label, hint, name, control, ...input }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name, control });
  const count = characterCount(field.value);
  return (
    <Labelled label={label} hint={hint} name={name} control={control}>
      <TextInput
        ref={field.ref}
        aria-label={label}
        accessibilityHint={hint}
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
          {t('form.length', { length: count, limit: TEXT_MAX_CHARACTERS })}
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
