import { useEffect, useState } from 'react';
import { useCrewSync } from './hooks.js';
import { useScreenForm } from './useScreenForm.js';

// A draft is a courtesy. If the phone is full, saving the form is what says so.
const ignore = () => {};

/**
 * A form about a stop. Each field is kept as a draft, which outlasts an ended session or a closed
 * app. Drafts go by the field's name, so two of these forms must not share one.
 * @template {import('react-hook-form').FieldValues} Values
 * @param {import('zod').ZodType<Values, any>} schema
 * @param {{ stopId: string, fields: string[] }} about
 * @param {(values: Values) => Promise<unknown>} save
 */
export function useStopForm(schema, { stopId, fields }, save) {
  const crew = useCrewSync();
  const [blank] = useState(() => Object.fromEntries(fields.map((name) => [name, ''])));
  const dropDrafts = () =>
    fields.forEach((name) => crew.saveDraft(`${stopId}/${name}`, '').catch(ignore));
  const form = useScreenForm(schema, blank, save, dropDrafts);

  const { setValue, subscribe } = form;
  useEffect(() => {
    const entered = { ...blank };
    for (const name of Object.keys(blank)) {
      crew.readDraft(`${stopId}/${name}`).then((draft) => {
        if (draft && !entered[name]) setValue(name, draft, { shouldDirty: true });
      }, ignore);
    }
    return subscribe({
      formState: { values: true },
      callback({ values }) {
        for (const name of Object.keys(blank).filter((one) => values[one] !== entered[one])) {
          entered[name] = values[name];
          crew.saveDraft(`${stopId}/${name}`, entered[name]).catch(ignore);
        }
      },
    });
  }, [crew, stopId, blank, setValue, subscribe]);

  return form;
}
