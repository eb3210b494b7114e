const STATUS = {
  unauthorized: 401,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  tooLarge: 413,
  invalid: 422,
  dateOrderUnclear: 422,
  tooManyAttempts: 429,
};

/** A deliberate no, in words meant for whoever asked. */
export class Refusal extends Error {
  /** @param {keyof typeof STATUS} code @param {string} message */
  constructor(code, message) {
    super(message);
    this.code = code;
    this.statusCode = STATUS[code];
  }
}

/**
 * @template Value
 * @param {import('zod').ZodType<Value>} schema
 * @param {unknown} input
 */
export function valid(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw new Refusal('invalid', path.length > 0 ? `${path.join('.')}: ${message}` : message);
}
