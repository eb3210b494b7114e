/**
 * The value in a JSON text, or null unless it is well-formed and fits the schema.
 * @template Value
 * @param {import('zod').ZodType<Value>} schema
 * @param {string | null | undefined} text
 * @returns {Value | null}
 */
export function parseJson(schema, text) {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return null;
  }
}
