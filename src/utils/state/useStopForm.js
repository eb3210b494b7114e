import { useEffect } from 'react';
import { useCrewSync } from './hooks.js';
import { useScreenForm } from './useScreenForm.js';

// A draft is a courtesy. If the phone is full, saving the form is what says so.
const ignore = () => {};

/**
 * A form about a stop. Its text is kept as a draft, which outlasts an ended session or a closed app.
 * @template {import('react-hook-form').FieldValues} Values
 * @param {import('zod').ZodType<Values, any>} schema
 * @param {{ stopId: string, textField: string }} about
 * @param {(values: Values) => Promise<unknown>} save
 */
export function useStopForm(schema, { stopId, textField }, save) {
  const crew = useCrewSync();
  const draftKey = `${stopId}/${textField}`;
  const dropDraft = () => crew.saveDraft(draftKey, '').catch(ignore);
  const form = useScreenForm(schema, { [textField]: '' }, save, dropDraft);

  const { setValue, subscribe } = form;
  useEffect(() => {
    let typed = '';
    crew.readDraft(draftKey).then((draft) => {
      if (draft && !typed) setValue(textField, draft, { shouldDirty: true });
    }, ignore);
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        if (values[textField] === typed) return;
        typed = values[textField];
        crew.saveDraft(draftKey, typed).catch(ignore);
      },
    });
  }, [crew, draftKey, textField, setValue, subscribe]);

  return form;
}
