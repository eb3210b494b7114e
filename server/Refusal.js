import { REFUSAL_STATUS } from '../src/utils/rules/problems.js';
import { english } from './forms/english.js';
import { labelOf } from './forms/fields.js';
import { problemText } from '../src/utils/words/problems.js';

/** @import { Problem, RefusalCode } from '../src/utils/rules/problems.js' */

const STATUS = {
  ...REFUSAL_STATUS,
  unauthorized: 401,
  forbidden: 403,
  notFound: 404,
  conflict: 409,
  tooLarge: 413,
  invalid: 422,
  dateOrderUnclear: 422,
  folderGone: 503,
};

/** Parts of a request that only hold other fields, and have no label of their own. */
const CONTAINERS = ['operations', 'plan'];

/** A deliberate no, in words meant for whoever asked. */
export class Refusal extends Error {
  /**
   * @param {keyof typeof STATUS} code
   * @param {string} message
   * @param {Problem['params']} [params]
   */
  constructor(code, message, params) {
    super(message);
    this.code = code;
    this.params = params;
    this.statusCode = STATUS[code];
  }
}

/**
 * A refusal that the app can put into the crew's language.
 * @param {RefusalCode} code
 * @param {Problem['params']} [params]
 */
export const refuse = (code, params) =>
  new Refusal(code, problemText(english, { code, params }), params);

/**
 * @template Value
 * @param {import('zod').ZodType<Value>} schema
 * @param {unknown} input
 */
export function valid(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  // The app's forms give a problem code in place of a message.
  const text = /^\w+$/.test(message) ? problemText(english, { code: message, message }) : message;
  const names = path.filter((step) => typeof step === 'string');
  const name = names.find((one) => !CONTAINERS.includes(one)) ?? names[0];
  throw new Refusal('invalid', name ? `${labelOf(name)}: ${text}` : text);
}
