import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useCrewSync } from './hooks.js';
import { useSchemaForm } from './useSchemaForm.js';

/**
 * A form on a screen of its own. It goes back once saved, and asks before it drops typed text.
 * Until then the text is kept as a draft, which outlasts an ended session or a closed app.
 * @template {import('react-hook-form').FieldValues} Values
 * @param {import('zod').ZodType<Values, any>} schema
 * @param {{ stopId: string, textField: string }} about
 * @param {(values: Values) => Promise<unknown>} save
 */
export function useStopForm(schema, { stopId, textField }, save) {
  const navigation = useNavigation();
  const crew = useCrewSync();
  const draftKey = `${stopId}/${textField}`;
  const saved = useRef(false);
  const [leaving, setLeaving] = useState(
    /** @type {{ discard: () => void, stay: () => void } | null} */ (null),
  );

  // A draft is a courtesy. If the phone is full, saving the form is what says so.
  const dropDraft = () => crew.saveDraft(draftKey, '').catch(() => {});

  const form = useSchemaForm(schema, { [textField]: '' }, async (values) => {
    await save(values);
    saved.current = true;
    dropDraft();
    navigation.goBack();
  });

  const { setValue, subscribe } = form;
  useEffect(() => {
    let typed = '';
    crew.readDraft(draftKey).then(
      (draft) => draft && !typed && setValue(textField, draft, { shouldDirty: true }),
      () => {},
    );
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (values[textField] === typed) return;
        typed = values[textField];
        crew.saveDraft(draftKey, typed).catch(() => {});
      },
    });
  }, [crew, draftKey, textField, setValue, subscribe]);

  usePreventRemove(form.isDirty, ({ data }) => {
    const leave = () => navigation.dispatch(data.action);
    if (saved.current) return leave();
    function discard() {
      dropDraft();
      leave();
    }
    setLeaving({ discard, stay: () => setLeaving(null) });
  });

  return { ...form, leaving };
}

/** @typedef {ReturnType<typeof useStopForm>} StopForm */
