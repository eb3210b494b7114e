import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { messageOf } from '../rules/words.js';
import { useAction } from './useAction.js';

/**
 * A form that the server's own schema checks. A failed save keeps what was typed.
 * @template {import('react-hook-form').FieldValues} Values
 * @param {import('zod').ZodType<Values, any>} schema
 * @param {Record<string, string>} defaultValues
 * @param {(values: Values) => Promise<unknown>} save
 */
export function useSchemaForm(schema, defaultValues, save) {
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const { busy, run } = useAction();
  const checkAndSave = handleSubmit((values) =>
    save(values).catch((error) => setError('root', { message: messageOf(error) })),
  );

  return {
    control,
    submit: () => run(checkAndSave),
    setFocus,
    busy,
    failure: formState.errors.root?.message,
    isDirty: formState.isDirty,
  };
}
