import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { changedIn } from './typed.js';

/**
 * @import { FieldValues } from 'react-hook-form'
 * @import { ZodType } from 'zod'
 */

/**
 * A form whose request is checked by the server's own schema, with each error beside its field.
 * @param {ZodType | ((values: FieldValues) => ZodType)} schema
 * @param {FieldValues} firstValues What the controls hold at first.
 * @param {(values: FieldValues, changed: FieldValues) => object} bodyOf Makes the request from what
 *   the controls hold.
 */
export function useCheckedForm(schema, firstValues, bodyOf) {
  const [defaultValues] = useState(firstValues);

  /** @param {FieldValues} values */
  function check(values) {
    const changed = changedIn(values, defaultValues);
    const body = bodyOf(values, changed);
    const { error } = (typeof schema === 'function' ? schema(values) : schema).safeParse(body);
    const issues = error?.issues ?? [];
    const errors = issues.toReversed().map(({ path, message }) => {
      const name = path.findLast((part) => Object.hasOwn(values, part)) ?? 'root';
      return [name, { type: 'schema', message }];
    });
    return {
      changed,
      body: issues.length > 0 ? null : body,
      problem: issues.at(0)?.message,
      errors: Object.fromEntries(errors),
    };
  }

  const form = useForm({
    defaultValues,
    mode: 'onTouched',
    resolver(values) {
      const { body, errors } = check(values);
      return body ? { values, errors: {} } : { values: {}, errors };
    },
  });
  const values = form.watch();
  const { changed, body, problem } = check(values);
  return { form, values, changed, isDirty: Object.keys(changed).length > 0, body, problem };
}

/** @typedef {ReturnType<typeof useCheckedForm>} CheckedForm */
