/** A customer's and a job's fields, to and from the text that a form holds. */
import { centsOf, FIELDS } from '../../server/forms/fields.js';

/** @import { FieldValues } from 'react-hook-form' */

/**
 * @param {string} name
 * @param {any} value
 */
export function textOf(name, value) {
  if (value === null || value === undefined) return '';
  if (name === 'priceCents') return (value / 100).toFixed(2);
  return name === 'services' ? value.join('; ') : String(value);
}

/**
 * @param {readonly string[]} names
 * @param {FieldValues} [thing] Without it, every field is empty.
 */
export const textsOf = (names, thing = {}) =>
  Object.fromEntries(names.map((name) => [name, textOf(name, thing[name])]));

/**
 * The customer's and the job's fields among a form's values, as the server takes them.
 * @param {FieldValues} values
 */
export const fieldsIn = (values) =>
  Object.fromEntries(
    Object.entries(values)
      .filter(([name]) => Object.hasOwn(FIELDS, name))
      .map(([name, text]) => [name, name === 'priceCents' ? centsOf(text) : text]),
  );

/**
 * Without the fields that were left empty.
 * @param {FieldValues} values
 */
export const filledIn = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== ''));

/**
 * The fields that differ from when the form opened. Sending only those undoes nobody else's edit.
 * @param {FieldValues} values
 * @param {FieldValues} firstValues
 */
export const changedIn = (values, firstValues) =>
  Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(firstValues[name]),
    ),
  );
