/** The business's settings, and the date that they make it. */

/**
 * @import { Settings } from '../forms/settings.js'
 * @import { Business } from './business.js'
 */

/** @type {Settings} */
const DEFAULTS = {
  name: '',
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  workingDays: [1, 2, 3, 4, 5],
  dayHours: 8,
  shop: null,
  trackHours: false,
  privacyUrl: '',
};

/**
 * Only those that someone has set.
 * @param {Business} business
 * @returns {Partial<Settings>}
 */
export const chosenSettings = ({ db }) =>
  JSON.parse(db.all('SELECT json_group_object(name, json(value)) AS json FROM settings')[0].json);

/**
 * @param {Business} business
 * @returns {Settings}
 */
export const settingsOf = (business) => ({ ...DEFAULTS, ...chosenSettings(business) });

/**
 * @param {Business} business
 * @param {Partial<Settings>} settings One that is null goes back to its default.
 */
export function writeSettings({ db }, settings) {
  for (const [name, value] of Object.entries(settings)) {
    if (value === null) db.run('DELETE FROM settings WHERE name = ?', name);
    else db.run('REPLACE INTO settings (name, value) VALUES (?, ?)', name, JSON.stringify(value));
  }
}

/**
 * Making a format costs far more than using one.
 * @type {Map<string, Intl.DateTimeFormat>}
 */
const dateFormats = new Map();

/**
 * The date in the business's time zone.
 * @param {Business} business
 * @param {number} [at]
 */
export function businessDate(business, at = business.now()) {
  const { timeZone } = settingsOf(business);
  // Canada writes dates as YYYY-MM-DD.
  const format = dateFormats.get(timeZone) ?? new Intl.DateTimeFormat('en-CA', { timeZone });
  dateFormats.set(timeZone, format);
  return format.format(at);
}
