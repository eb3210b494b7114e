import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSchemaForm } from './useSchemaForm.js';

/**
 * A form on a screen of its own: it goes back once saved, and asks before it drops typed text.
 * @template {import('react-hook-form').FieldValues} Values
 * @param {import('zod').ZodType<Values, any>} schema
 * @param {Record<string, string>} defaultValues
 * @param {(values: Values) => Promise<unknown>} save
 * @param {() => unknown} [onDone] Called when what was typed has been saved or discarded.
 */
export function useScreenForm(schema, defaultValues, save, onDone) {
  const navigation = useNavigation();
  const saved = useRef(false);
  const [leaving, setLeaving] = useState(
    /** @type {{ discard: () => void, stay: () => void } | null} */ (null),
  );

  const form = useSchemaForm(schema, defaultValues, async (values) => {
    await save(values);
    saved.current = true;
    onDone?.();
    navigation.goBack();
  });

  usePreventRemove(form.isDirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (saved.current) return leave();
    function discard() {
      onDone?.();
      leave();
    }
    setLeaving({ discard, stay: () => setLeaving(null) });
  });

  return { ...form, leaving };
}

/** @typedef {ReturnType<typeof useScreenForm>} ScreenForm */
