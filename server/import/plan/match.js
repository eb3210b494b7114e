/** Finds the stop that each row already is. Where that is not certain, it is a question. */
import { entriesByIds, isOnRoute, isScheduled, sameRoute } from '../../schedule/entries.js';
import { settledBefore } from './lines.js';
import { Pairing } from './Pairing.js';
import { findSimilar } from './similar.js';

/**
 * @import { Answers } from '../../forms/schedule.js'
 * @import { Database } from '../../db/database.js'
 * @import { Entry } from '../../schedule/entries.js'
 * @import { Line, NamedRoute } from './lines.js'
 * @typedef {{ id: string, entry: Entry, line?: Line, answer: Answer | null }} Doubt
 * @typedef {NonNullable<Answers['each']>[string]} Answer
 */

/**
 * Pairs by Stop ID, and then as the last load of the same rows did, so that loading a sheet twice
 * asks nothing.
 * @param {Database} db
 * @param {NamedRoute[]} routes
 * @param {Pairing} pairing
 * @param {string} today
 */
function pairByIds(db, routes, pairing, today) {
  const known = new Map(routes.flatMap(({ entries }) => entries.map((entry) => [entry.id, entry])));
  const elsewhere = routes
    .flatMap((route) => [
      ...route.lines.flatMap(({ row }) => row.stopId ?? []),
      ...(settledBefore(route)?.stopIds ?? []),
    ])
    .filter((id) => !known.has(id));
  for (const entry of entriesByIds(db, new Set(elsewhere))) known.set(entry.id, entry);

  for (const line of routes.flatMap(({ lines }) => lines)) {
    const entry = known.get(line.row.stopId ?? '');
    if (entry) pairing.add(line, entry);
  }
  for (const route of routes) {
    for (const [n, id] of settledBefore(route)?.stopIds.entries() ?? []) {
      const [line, entry] = [route.lines[n], known.get(id)];
      if (!entry || !isOnRoute(entry) || pairing.pairs.has(line) || pairing.taken.has(id)) continue;
      // One that has since gone to another route is asked about, if the row could bring it back.
      const cannotMove = entry.status === 'completed' || line.date < today;
      if (sameRoute(line, entry) ? entry.key === line.key : cannotMove) pairing.add(line, entry);
    }
  }
}

/**
 * The scheduled stops that have no row. Of a route that has only called-off rows, just theirs.
 * @param {NamedRoute} route
 * @param {Pairing} pairing
 */
function leftOutOf({ lines, calledOff, entries }, pairing) {
  const withoutRow = pairing.free(entries).filter(isOnRoute);
  if (lines.length > 0) return withoutRow.filter(isScheduled);
  const named = new Pairing();
  named.join(
    calledOff,
    withoutRow,
    ({ row }) => row.stopId ?? '',
    ({ id }) => id,
  );
  named.joinVisits(calledOff, withoutRow);
  return withoutRow.filter((entry) => isScheduled(entry) && named.taken.has(entry.id));
}

/**
 * @param {Answers} answers
 * @param {string} id
 * @param {Answer[]} choices
 * @param {Answer} [forAll]
 */
const answerTo = ({ each }, id, choices, forAll) =>
  choices.find((choice) => choice === each?.[id]) ?? forAll ?? null;

/**
 * Gives each line its stop, if it has one, and returns the questions that this took.
 * @param {Database} db
 * @param {NamedRoute[]} routes
 * @param {{ answers: Answers, today: string }} options
 * @returns {Doubt[]}
 */
export function matchLines(db, routes, { answers, today }) {
  const pairing = new Pairing();
  pairByIds(db, routes, pairing, today);
  for (const { lines, entries } of routes) pairing.joinVisits(lines, entries.filter(isOnRoute));

  /** @type {Map<string, Doubt>} */
  const asked = new Map();
  /** @type {(line: Line, entry: Entry) => Doubt} */
  const doubtOf = (line, entry) => {
    const id = ['similar', line.row.row, entry.id].join(':');
    return { id, entry, line, answer: answerTo(answers, id, ['same', 'new'], answers.similar) };
  };
  const loose = routes.flatMap(({ lines }) => pairing.loose(lines));
  // A row that is said not to be one stop may still be another.
  const similar = findSimilar(db, loose, routes, pairing, (line, entry) => {
    const doubt = doubtOf(line, entry);
    asked.set(doubt.id, doubt);
    return answers.each?.[doubt.id] !== 'new';
  });
  for (const [line, entry] of similar) {
    const { answer } = doubtOf(line, entry);
    line.undecided = answer === null;
    if (answer !== 'new') pairing.add(line, entry);
  }
  const doubts = [...asked.values()];
  doubts.sort((a, b) => (a.line?.row.row ?? 0) - (b.line?.row.row ?? 0));

  for (const route of routes) {
    const { lines, entries } = route;
    // A cancelled stop comes back with its notes and photos.
    pairing.joinVisits(
      lines,
      entries.filter((entry) => !isOnRoute(entry)),
    );
    for (const line of lines) line.entry = pairing.pairs.get(line);

    const keptBefore = new Set(settledBefore(route)?.keptIds);
    for (const entry of leftOutOf(route, pairing)) {
      const id = `leftOut:${entry.id}`;
      const forAll = answers.leftOut ?? (keptBefore.has(entry.id) ? 'keep' : undefined);
      doubts.push({ id, entry, answer: answerTo(answers, id, ['keep', 'cancel'], forAll) });
    }
  }
  return doubts;
}
