import { labelOf } from '../../server/forms/fields.js';
import { Notice } from '../parts/Notice.js';
import { textOf } from './typed.js';

/**
 * What someone else has made of the fields of an open form.
 * @template {Record<string, any>} Thing
 * @param {{ names: readonly string[], shown: Thing, now?: Thing }} props
 */
export function ChangedSince({ names, shown, now = shown }) {
  const lines = names
    .filter((name) => textOf(name, shown[name]) !== textOf(name, now[name]))
    .map((name) => `${labelOf(name)}: ${textOf(name, now[name]) || 'nothing'}`);
  if (lines.length === 0) return null;
  return <Notice tone="caution">{['Changed since you opened this:', ...lines].join('\n')}</Notice>;
}
