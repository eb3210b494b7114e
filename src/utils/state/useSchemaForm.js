import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { problemOf } from '../rules/failure.js';
import { problemText } from '../words/problems.js';
import { useAction } from './useAction.js';

/**
 * A form that the server's own schema checks. A failed save keeps what was typed.
 * @template {import('react-hook-form').FieldValues} Values
 * @param {import('zod').ZodType<Values, any>} schema
 * @param {Record<string, string>} defaultValues
 * @param {(values: Values) => Promise<unknown>} save
 */
export function useSchemaForm(schema, defaultValues, save) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, setFocus, setValue, subscribe } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const [problem, setProblem] = useState(
    /** @type {import('../rules/problems.js').Problem | null} */ (null),
  );
  const { busy, run } = useAction();

  function checkAndSave() {
    setProblem(null);
    return handleSubmit((values) => save(values).catch((error) => setProblem(problemOf(error))))();
  }

  return {
    control,
    submit: () => run(checkAndSave),
    setFocus,
    setValue,
    subscribe,
    busy,
    failure: problem && problemText(t, problem),
    isDirty: formState.isDirty,
  };
}
