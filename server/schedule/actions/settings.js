import { save } from '../edits.js';
import { fieldsInWords } from './customers.js';

/**
 * @param {import('../edits.js').Office} office
 * @param {Partial<import('../../forms/settings.js').Settings>} form
 * @returns {import('../perform.js').Result}
 */
export function changeSettings(office, form) {
  save(office, 'settings', [{ ...form, id: '' }]);
  const [edit] = office.edits.values();
  return edit
    ? { did: ['change', 'Changed', `${fieldsInWords(edit.before)} in the settings`] }
    : {};
}
