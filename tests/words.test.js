/** The catalogues against each other, and against the code that reads them. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { operationSchema } from '../src/utils/rules/operationTable.js';
import { PHASES, SKIP_REASONS } from '../src/utils/rules/forms.js';
import { HOURS_EVENTS } from '../src/utils/rules/hours.js';
import { REFUSAL_STATUS } from '../src/utils/rules/problems.js';
import { ROLES } from '../src/utils/rules/snapshot.js';
import en from '../src/utils/words/en/index.js';
import es from '../src/utils/words/es/index.js';
import { operationName } from '../src/utils/words/operations.js';
import { skipLine, workloadLine } from '../src/utils/words/stops.js';
import { dateAndTime, longDate, timeSeenFrom, timeWindow } from '../src/utils/words/times.js';
import { wordsIn } from './support/words.js';

const PLURAL = /_(one|other)$/;

const flattened = (part, prefix = '') =>
  Object.entries(part).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattened(value, `${prefix}${name}.`),
  );
const [english, spanish] = [en, es].map((catalogue) => new Map(flattened(catalogue)));
const keys = new Set([...english.keys()].map((key) => key.replace(PLURAL, '')));

const source = ['src', 'server', 'office']
  .flatMap((dir) => readdirSync(dir, { recursive: true }).map((file) => path.join(dir, file)))
  .filter((file) => file.endsWith('.js') && !/words.(en|es)\b[^.]/.test(file))
  .concat('App.js', 'index.js', 'index.web.js')
  .map((file) => readFileSync(file, 'utf8'))
  .join('\n');

/** Each key that the code asks for, as a pattern: a key built at run time has wild parts. */
const asked = [...source.matchAll(/\b(?:t|english)\(\s*(['`])(.+?)\1/g)].map(([, , key]) => ({
  key,
  pattern: new RegExp(
    `^${key.replace(/\$\{.+?\}|\./g, (part) => (part === '.' ? '\\.' : '\\w+'))}$`,
  ),
}));

test('Spanish has every key of English, and no other', () => {
  assert.deepEqual([...spanish.keys()].sort(), [...english.keys()].sort());
});

test('a translation is not empty, and has the blanks of its English', () => {
  const blanksOf = (text) => [...new Set(text.match(/\{\{.+?\}\}/g))].sort();
  for (const [key, text] of spanish) {
    assert.ok(text.trim(), key);
    assert.deepEqual(blanksOf(text), blanksOf(english.get(key)), key);
  }
});

test('a plural has both of its forms', () => {
  for (const key of [...english.keys()].filter((one) => PLURAL.test(one))) {
    assert.ok(
      ['_one', '_other'].every((form) => english.has(key.replace(PLURAL, form))),
      key,
    );
  }
});

test('every key that the code asks for is there', () => {
  const missing = asked.filter(({ pattern }) => ![...keys].some((key) => pattern.test(key)));
  assert.deepEqual(
    missing.map(({ key }) => key),
    [],
  );
});

test('every key is used', () => {
  function isUsed(key) {
    const name = key.split('.').pop();
    if (key.startsWith('problems.')) return new RegExp(`\\b${name}\\b`).test(source);
    const isReadDirectly = source.includes(`'${key}'`) || source.includes(`es.${name}`);
    return isReadDirectly || asked.some(({ pattern }) => pattern.test(key));
  }
  assert.deepEqual(
    [...keys].filter((key) => !isUsed(key)),
    [],
  );
});

test('every code that the rules know has its words', () => {
  const thrown = [...source.matchAll(/Failure\('\w+', \{ code: '(\w+)'/g)].map(([, code]) => code);
  const variants = PHASES.flatMap((phase) => HOURS_EVENTS.map((event) => ({ phase, event })));
  const operations = operationSchema.options
    .map(({ shape }) => shape.type.value)
    .filter((type) => type !== 'reopen')
    .flatMap((type) =>
      variants.map((variant) => operationName((key) => key, { type, ...variant })),
    );
  const needed = [
    ...[...Object.keys(REFUSAL_STATUS), ...thrown].map((code) => `problems.${code}`),
    ...SKIP_REASONS.map((reason) => `skipReason.${reason}`),
    ...ROLES.map((role) => `role.${role}`),
    ...operations,
  ];
  assert.deepEqual(
    needed.filter((key) => !keys.has(key)),
    [],
  );
});

const window = (windowStart, windowEnd) => ({ windowStart, windowEnd });
const stopsOf = (...minutes) => minutes.map((estMinutes) => ({ estMinutes }));

for (const [line, args, ...expected] of [
  [longDate, ['2027-01-03'], 'Sunday, Jan 3', 'Domingo 3 de enero'],
  [longDate, ['2027-12-01'], 'Wednesday, Dec 1', 'Miércoles 1 de diciembre'],
  [dateAndTime, ['2027-09-30T00:05'], 'Sep 30, 12:05 AM', '30 de septiembre, 12:05 a.m.'],
  [timeSeenFrom, ['2027-01-05T23:59', '2027-01-05'], '11:59 PM', '11:59 p.m.'],
  [timeSeenFrom, ['2027-01-06T00:01', '2027-01-05'], 'Jan 6, 12:01 AM', '6 de enero, 12:01 a.m.'],
  [timeWindow, [window('07:00', '12:30')], '7:00 AM – 12:30 PM', '7:00 a.m. – 12:30 p.m.'],
  [timeWindow, [window('13:00', null)], 'From 1:00 PM', 'Desde 1:00 p.m.'],
  [timeWindow, [window(null, '09:00')], 'By 9:00 AM', 'Hasta 9:00 a.m.'],
  [workloadLine, [stopsOf(30)], '1 stop · 30 min', '1 parada · 30 min'],
  [workloadLine, [stopsOf(30, null)], '2 stops · at least 30 min', '2 paradas · al menos 30 min'],
  [workloadLine, [stopsOf(null, null)], '2 stops', '2 paradas'],
  [
    skipLine,
    [{ reason: 'weather', detail: '<b>hail</b>' }],
    'Weather: <b>hail</b>',
    'Mal clima: <b>hail</b>',
  ],
  [skipLine, [{ reason: 'flood', detail: '' }], 'flood', 'flood'],
]) {
  test(`${line.name} gives "${expected.join('" and "')}"`, () => {
    assert.deepEqual(
      ['en', 'es'].map((language) => line(wordsIn(language), ...args)),
      expected,
    );
  });
}
