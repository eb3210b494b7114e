/** Compares what a row says with what it last said, and with what the schedule has now. */
import { nameKey } from '../../accounts/crews.js';
import { labelOf, moneyInWords, servicesKey } from '../../forms/fields.js';
import { rhythmInWords } from '../../forms/rhythm.js';
import { dayInWords } from '../../schedule/calendar.js';

/**
 * @import { FieldChange } from '../../forms/merge.js'
 * @typedef {Record<string, any>} Fields
 * @typedef {string[]} Group Fields that change only together.
 */

export const JOB_GROUPS = [
  ['services'],
  ['estMinutes'],
  ['windowStart', 'windowEnd'],
  ['instructions'],
  ['priceCents'],
];

/** @type {Record<string, (value: any) => string>} */
const IN_WORDS = {
  services: (services) => services.join('; '),
  priceCents: moneyInWords,
  rhythm: rhythmInWords,
  date: dayInWords,
  firstDay: dayInWords,
  lastDay: dayInWords,
};

/** @type {(fields: Fields, name: string) => string} */
export const textOf = (fields, name) =>
  (fields[name] ?? null) === null ? '' : (IN_WORDS[name] ?? String)(fields[name]);

/** @type {(one: Fields, other: Fields, name: string) => boolean} */
function isSameField(one, other, name) {
  const [a, b] = [one[name], other[name]];
  if (a === b) return true;
  // A spreadsheet saves only the decimals that it shows. These are about a yard.
  if ((name === 'lat' || name === 'lng') && a && b) return Math.abs(a - b) < 1e-5;
  if (name === 'crew') return nameKey(a ?? '') === nameKey(b ?? '');
  return name !== 'date' && textOf(one, name) === textOf(other, name);
}

/** @type {(one: Fields, other: Fields, group: Group) => boolean} */
export const agree = (one, other, group) => group.every((name) => isSameField(one, other, name));

/**
 * A job that names no service may be any.
 * @type {(one: Fields, other: Fields) => boolean}
 */
export function shareAService(one, other) {
  const [some, others] = [one, other].map(({ services = [] }) =>
    servicesKey({ services }).split(';'),
  );
  return !some[0] || !others[0] || some.some((service) => others.includes(service));
}

/** @type {(fields: Fields, group: Group) => boolean} */
export const isBlank = (fields, group) => group.every((name) => !textOf(fields, name));

/** @type {(fields: Fields | undefined, group: Group) => fields is Fields} */
export const has = (fields, group) => fields?.[group[0]] !== undefined;

/**
 * Whether a row repeats itself. 417 for 0417 is a spreadsheet's doing, and no edit.
 * @type {(row: Fields, base: Fields | undefined, group: Group) => boolean}
 */
export const repeats = (row, base, group) =>
  has(base, group) &&
  (agree(row, base, group) ||
    (/^0\d+$/.test(base[group[0]]) && row[group[0]] === String(Number(base[group[0]]))));

/**
 * @param {Group} group
 * @param {{ row: Fields, base?: Fields, present: Fields, isUnsure?: boolean }} sides `isUnsure` says
 *   that, where the base lacks the field, the present value may be an edit of the office's.
 * @returns {'take' | 'ask' | null}
 */
export function verdictOn(group, { row, base, present, isUnsure }) {
  if (!has(row, group) || agree(row, present, group) || repeats(row, base, group)) return null;
  if (has(base, group)) return agree(base, present, group) ? 'take' : 'ask';
  if (isBlank(row, group)) return null;
  return isUnsure && !isBlank(present, group) ? 'ask' : 'take';
}

/** @type {(fields: Fields, groups: Group[]) => Fields} */
export const valuesOf = (fields, groups) =>
  Object.fromEntries(groups.flat().map((name) => [name, fields[name]]));

/** @type {(present: Fields, next: Fields) => FieldChange[]} */
export const changesOf = (present, next) =>
  Object.keys(next)
    .filter((name) => !isSameField(present, next, name))
    .map((name) => ({ field: labelOf(name), from: textOf(present, name), to: textOf(next, name) }));

/**
 * Such as: Price is "$45.00" in the sheet and "$50.00" here.
 * @param {FieldChange[]} changes
 */
export const sidesInWords = (changes) =>
  changes
    .map(({ field, from, to }) => {
      const [sheet, here] = [to, from].map((text) => (text ? `"${text}"` : 'empty'));
      return `${field} is ${sheet} in the sheet and ${here} here.`;
    })
    .join(' ');
