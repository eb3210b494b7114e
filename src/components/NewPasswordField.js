import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PASSWORD_MIN_CHARACTERS } from '../utils/rules/passwords.js';
import { Button } from './Button.js';
import { Field } from './Field.js';

/**
 * It can be shown, which catches a typo with less work than typing it twice.
 * @param {{ control: import('./Field.js').FieldProps['control'], onSubmit: () => void }} props
 */
export function NewPasswordField({ control, onSubmit }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(false);
  return (
    <View style={styles.field}>
      <Field
        label={t('entry.newPassword')}
        hint={t('entry.passwordHint', { min: PASSWORD_MIN_CHARACTERS })}
        name="password"
        control={control}
        secureTextEntry={!shown}
        autoComplete="new-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={onSubmit}
      />
      <Button
        label={shown ? t('entry.hidePassword') : t('entry.showPassword')}
        style={styles.toggle}
        onPress={() => setShown(!shown)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 10 }, toggle: { alignSelf: 'flex-start' } });
