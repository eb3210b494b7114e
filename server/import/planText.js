/** A plan in words, for a terminal or an error message. */
import { counted } from '../forms/english.js';

/** @import { FieldChange, Plan, PlanDay, PlanStop, Question } from '../forms/schedule.js' */

const QUESTIONS_LISTED = 50;

const ORDER_WORDS = {
  same: [],
  kept: ["  The office's order stays, though the sheet has another."],
  replaced: ["  The sheet's order replaces the present one."],
};

/** @param {PlanStop} stop */
const named = ({ customerName, streetLine }) => `${customerName}, ${streetLine}`;

/** @param {FieldChange[]} changes */
const changesText = (changes) =>
  changes
    .map(({ field, from, to }) => `; ${field} ${JSON.stringify(from)} → ${JSON.stringify(to)}`)
    .join('');

/** @param {PlanDay} day */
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

/** @param {{ row: number, reason: string }} leftOut */
export const leftOutLine = ({ row, reason }) => `Row ${row} is left out: ${reason}.`;

/** @param {Plan} plan */
export const planLines = ({ days, corrected, leftOutRows }) => [
  ...days.flatMap(dayLines),
  ...corrected.map(({ from, to }) => `Correct, for all its visits: ${from} → ${to}`),
  ...leftOutRows.map(leftOutLine),
];

/** @param {Plan & { loaded?: boolean }} plan */
export function summaryOf({ loaded, stops, routes, added, changed, moved, removed, ...plan }) {
  const counts = [
    `${added} added`,
    `${changed} changed`,
    moved > 0 && `${moved} moved`,
    `${removed} removed`,
    plan.reordered > 0 && `${counted(plan.reordered, 'route')} reordered`,
    plan.corrected.length > 0 && `${counted(plan.corrected.length, 'customer')} corrected`,
    plan.leftOutRows.length > 0 && `${counted(plan.leftOutRows.length, 'row')} left out`,
  ];
  // Named, because a misspelt crew would otherwise get stops that no phone shows.
  const newCrews = plan.newCrews.length > 0 ? ` New crews: ${plan.newCrews.join(', ')}.` : '';
  return (
    `${loaded ? 'Loaded' : 'Would load'} ${counted(stops, 'stop')} on ${counted(routes, 'route')}: ` +
    `${counts.filter(Boolean).join(', ')}.${newCrews}`
  );
}

/**
 * @param {Plan} plan
 * @param {Question['kind']} kind
 */
export const openQuestions = ({ questions }, kind) =>
  questions.filter((question) => question.kind === kind && !question.answer);

/**
 * Names the stops in question, and how to answer.
 * @param {Plan} plan
 * @param {Record<Question['kind'], string>} remedies
 */
export function questionsText(plan, remedies) {
  const kinds = /** @type {Question['kind'][]} */ (Object.keys(remedies));
  const lines = kinds.flatMap((kind) => {
    const open = openQuestions(plan, kind);
    const unlisted = open.length - QUESTIONS_LISTED;
    return [
      ...open.slice(0, QUESTIONS_LISTED).map(({ text }) => `  ${text}`),
      ...(unlisted > 0 ? [`  And ${unlisted} more.`] : []),
      ...(open.length > 0 ? [remedies[kind]] : []),
    ];
  });
  return [`Nothing was loaded: answer ${counted(plan.openQuestions, 'question')}.`, ...lines].join(
    '\n',
  );
}
