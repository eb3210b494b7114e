/** A merge in words, for a terminal or an error message. */
import { counted } from '../forms/english.js';
import { dayInWords } from '../schedule/calendar.js';

/** @import { FieldChange, Merge, MergeDay, MergePlan, Named, QuestionKind } from '../forms/merge.js' */

const QUESTIONS_LISTED = 50;

const ORDER_WORDS = {
  same: [],
  kept: ['  The present order stays, though the sheet has another.'],
  replaced: ["  The sheet's order replaces the present one."],
};

/** @param {Omit<Named, 'id'>} stop */
const named = ({ customerName, streetLine }) => `${customerName}, ${streetLine}`;

/** @param {FieldChange[]} changes */
const changesText = (changes) =>
  changes
    .map(({ field, from, to }) => `; ${field} ${JSON.stringify(from)} → ${JSON.stringify(to)}`)
    .join('');

/** @param {MergeDay} day */
const dayLines = ({ date, crew, added, changed, moved, cancelled, order }) => [
  `${date} ${crew}`,
  ...added.map((stop) => `  add     ${named(stop)}`),
  ...changed.map((stop) => `  change  ${named(stop)}${changesText(stop.changes)}`),
  ...moved.map(
    (stop) =>
      `  move    ${named(stop)}; from ${stop.from.date} ${stop.from.crew}${changesText(stop.changes)}`,
  ),
  ...cancelled.map((stop) => `  cancel  ${named(stop)}`),
  ...ORDER_WORDS[order],
];

/** @param {MergePlan} plan */
const planLine = ({ verb, crew, rhythm, dates, changes, ...customer }) =>
  `${verb.padEnd(8)}${named(customer)}; ${rhythm}${crew && ` with ${crew}`}` +
  `${dates.length > 0 ? `, on ${dates.join(', ')}` : ''}${changesText(changes)}`;

/** @param {{ row: number, reason: string }} leftOut */
export const leftOutLine = ({ row, reason }) => `Row ${row} is left out: ${reason}.`;

/** @param {Merge} merge */
export const mergeLines = ({ days, plans, corrected, leftOutRows, remarks }) => [
  ...days.flatMap(dayLines),
  ...plans.map(planLine),
  ...corrected.map(({ from, to }) => `Change the customer: ${from} → ${to}`),
  ...leftOutRows.map(leftOutLine),
  ...remarks,
];

/** @param {Merge} merge */
export function countsInWords({ kind, added, changed, moved, removed, ...merge }) {
  const withNoPlan = merge.plans.filter(({ crew }) => !crew).length;
  const counts = [
    `${kind === 'list' ? counted(added, 'plan') : added} added`,
    `${changed} changed`,
    moved > 0 && `${moved} moved`,
    `${removed} ${kind === 'list' ? 'ended' : 'removed'}`,
    withNoPlan > 0 && `${counted(withNoPlan, 'customer')} with no plan`,
    merge.reordered > 0 && `${counted(merge.reordered, 'route')} reordered`,
    merge.corrected.length > 0 && `${counted(merge.corrected.length, 'customer')} corrected`,
    merge.leftOutRows.length > 0 && `${counted(merge.leftOutRows.length, 'row')} left out`,
    merge.held > 0 && `${counted(merge.held, 'change')} held back`,
  ];
  return counts.filter(Boolean).join(', ');
}

/** @param {Merge & { loaded?: boolean }} merge */
export function summaryOf(merge) {
  const { loaded, kind, stops, routes, start, newCrews } = merge;
  const what =
    kind === 'list'
      ? `a list of ${counted(stops, 'row')}, from ${dayInWords(start ?? '')}`
      : `${counted(stops, 'stop')} on ${counted(routes, 'route')}`;
  // Named, because a misspelt crew would otherwise get stops that no phone shows.
  const crews = newCrews.length > 0 ? ` New crews: ${newCrews.join(', ')}.` : '';
  return `${loaded ? 'Loaded' : 'Would load'} ${what}: ${countsInWords(merge)}.${crews}`;
}

/**
 * @param {Merge} merge
 * @param {string} kind
 */
export const openQuestions = ({ questions }, kind) =>
  questions.filter((question) => question.kind === kind && !question.answer);

/**
 * Names the open questions, and how to answer.
 * @param {Merge} merge
 * @param {Record<QuestionKind, string>} remedies
 */
export function questionsText(merge, remedies) {
  const lines = Object.entries(remedies).flatMap(([kind, remedy]) => {
    const open = openQuestions(merge, kind);
    const unlisted = open.length - QUESTIONS_LISTED;
    return [
      ...open.slice(0, QUESTIONS_LISTED).map(({ text }) => `  ${text}`),
      ...(unlisted > 0 ? [`  And ${unlisted} more.`] : []),
      ...(open.length > 0 ? [remedy] : []),
    ];
  });
  const headline = `Nothing was loaded: answer ${counted(merge.openQuestions, 'question')}.`;
  return [headline, ...lines].join('\n');
}
