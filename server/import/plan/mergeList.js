/** What a customer list does to the plans. */
import { isDeepStrictEqual } from 'node:util';
import { byId, known } from '../../db/bulk.js';
import { JOB_FIELD_NAMES, pick } from '../../forms/fields.js';
import { rhythmInWords } from '../../forms/rhythm.js';
import { Refusal } from '../../Refusal.js';
import { dayInWords, daysAfter, latest, requireComingDay } from '../../schedule/calendar.js';
import { anchored, occurrencesBetween, termsOn } from '../../schedule/occurrences.js';
import { allPlans, newPlans } from '../../schedule/plans.js';
import { savePlans } from '../../schedule/savePlans.js';
import { rhythmChangeFrom } from '../../schedule/terms.js';
import { counted } from '../../forms/english.js';
import { placeInWords } from '../../schedule/wording.js';
import { recall, SOURCES } from '../memory.js';
import { lineOf, saidBy } from './lines.js';
import { findCustomers } from './findCustomers.js';
import { findPlans } from './findPlans.js';
import { mergePlan } from './mergePlan.js';
import { withRhythms } from './unclearRhythms.js';
import { keepWeeks, level } from './level.js';
import { askAboutDoubles, singleVisitsAt } from './singleVisits.js';
import { mergeCustomers } from './mergeCustomers.js';

/**
 * @import { MergePlan } from '../../forms/merge.js'
 * @import { Rhythm } from '../../forms/rhythm.js'
 * @import { Plan, Property } from '../../forms/schedule.js'
 * @import { Remembered } from '../memory.js'
 * @import { Sheet, SheetRow } from '../read/readSheet.js'
 * @import { Draft } from './Draft.js'
 * @import { PlanLine } from './findPlans.js'
 * @typedef {{ verb: MergePlan['verb'], place: Pick<Property, 'customerName' | 'streetLine'>,
 *   plan?: Plan, changes?: MergePlan['changes'] }} Result
 */

const DATES_SHOWN = 3;

/**
 * @param {Draft} draft
 * @param {SheetRow} row
 * @param {string} [crew] For rows that name none.
 */
function crewIdOf(draft, row, crew) {
  const name = row.crew ?? crew ?? (draft.crews.size === 1 ? [...draft.crewNames.values()][0] : '');
  if (name.trim()) return draft.giveWorkTo(draft.crewId(name.trim()));
  throw new Refusal(
    'invalid',
    `Choose a crew for the rows that name none, such as row ${row.row}.`,
  );
}

/**
 * Asks about the plans that have lost their rows, and those whose rows now give no plan.
 * @param {Draft} draft
 * @param {PlanLine[]} lines
 * @param {{ sheet: Sheet, found: ReturnType<typeof findPlans>, memory: Map<string, Remembered>,
 *   start: string }} known
 * @returns {Result[]}
 */
function plansToEnd(draft, lines, { sheet, found, memory, start }) {
  const reasons = new Map(sheet.leftOutRows.map(({ row, reason }) => [row, reason]));
  const crews = new Set(lines.flatMap(({ plan }) => (plan ? termsOn(plan, start).crewId : [])));
  const unwanted = [
    ...found.withoutRow.map((plan) => ({
      plan,
      place: known(found.properties, plan.propertyId),
      text: `The list leaves out ${found.inWords(plan)}.`,
      doubt: !crews.has(termsOn(plan, start).crewId) && 'It has no plan of that crew.',
    })),
    ...lines.flatMap(({ row, plan }) => {
      const reason = row.rhythm === null ? 'it has no rhythm' : reasons.get(row.row);
      if (!plan || !reason || (plan.lastDay ?? start) < start) return [];
      const text = `Row ${row.row} gives ${placeInWords(row)} no plan: ${reason}.`;
      const doubt = !memory.get(plan.id)?.key && 'No list made that plan.';
      return { plan, place: row, text, doubt };
    }),
  ];
  return unwanted.flatMap(({ plan, place, text, doubt }) => {
    const { id } = plan;
    const last = memory.get(id);
    const gone = draft.askToKeep({ id, last, text, doubt });
    if (gone) draft.remember(SOURCES.plans, found.asGone(last ?? { id, said: {} }, gone), last);
    if (gone !== 'cancel') return [];
    return { verb: 'end', place, plan: { ...plan, lastDay: daysAfter(start, -1) } };
  });
}

/**
 * @param {Draft} draft
 * @param {Result[]} results
 * @param {string} start
 */
function report(draft, results, start) {
  const { merge } = draft;
  const occurrences = occurrencesBetween(start, daysAfter(start, 366));
  merge.plans = results.map(({ verb, place, plan, changes = [] }) => {
    const terms = plan?.terms.at(-1);
    return {
      verb,
      changes,
      ...pick(place, ['customerName', 'streetLine']),
      crew: draft.crewName(terms?.crewId ?? ''),
      rhythm: terms ? rhythmInWords(terms.rhythm) : 'no plan',
      dates: plan ? occurrences(plan, DATES_SHOWN).map(({ due }) => due) : [],
    };
  });
  /** @param {MergePlan['verb']} wanted */
  const count = (wanted) => results.filter(({ verb, plan }) => plan && verb === wanted).length;
  const [firstDate = null] = merge.plans.flatMap(({ dates }) => dates).sort();
  Object.assign(merge, {
    start,
    firstDate,
    added: count('add'),
    changed: count('change'),
    removed: count('end'),
  });
}

/**
 * @param {Draft} draft
 * @param {Sheet} sheet
 * @param {{ start?: string, crew?: string }} options
 */
export function mergeList(draft, sheet, { start = draft.today, crew }) {
  const { business, merge } = draft;
  requireComingDay(start, draft.today);
  const [plans, memory] = [byId(allPlans(business)), recall(business, SOURCES.plans)];
  const customers = recall(business, SOURCES.customers);
  /** @type {PlanLine[]} */
  const rows = withRhythms(draft, sheet.rows).map(lineOf);
  // A row whose rhythm is in question, or that the list marks as inactive, has not left the list.
  const others = [
    ...sheet.rows.filter((row) => row.unclear && !rows.some((line) => line.row.row === row.row)),
    ...sheet.leftOutRows.flatMap(({ fields }) => fields ?? []),
  ];
  /** @type {PlanLine[]} */
  const aside = others.map((row) => lineOf({ ...row, rhythm: undefined }));
  findCustomers(draft, [...rows, ...aside], customers);
  const found = findPlans(draft, [...rows, ...aside], { plans, memory, start });
  const lines = rows.filter(({ isUndecided }) => !isUndecided);
  const knownIds = new Set(lines.flatMap(({ property }) => property?.id ?? []));
  mergeCustomers(draft, lines, customers);

  /** @type {Result[]} */
  const results = plansToEnd(draft, [...lines, ...aside], { sheet, found, memory, start });

  const withRhythm = rhythmChangeFrom(start);
  /** @type {PlanLine[]} */
  const adding = [];
  for (const line of lines) {
    const { row, plan: old, property } = line;
    if (!row.rhythm) {
      if (property && !knownIds.has(property.id)) results.push({ verb: 'add', place: row });
    } else if (old) {
      const { plan, changes } = mergePlan(draft, line, old, { start, withRhythm });
      if (!isDeepStrictEqual(plan, old))
        results.push({ verb: 'change', place: row, plan, changes });
    } else if (row.lastDay && row.lastDay < start) {
      const reason = `Its last day, ${dayInWords(row.lastDay)}, is before the start, so it makes no plan`;
      merge.leftOutRows.push({ row: row.row, reason });
    } else adding.push(line);
  }
  const added = newPlans(
    business,
    adding.map(({ row, property }) => ({
      ...pick(row, [...JOB_FIELD_NAMES, 'lastDay']),
      propertyId: property?.id ?? '',
      crewId: crewIdOf(draft, row, crew),
      firstDay: latest(start, row.firstDay ?? start),
      rhythm: anchored(/** @type {Rhythm} */ (row.rhythm), row.firstDay ?? start),
    })),
  );
  added.forEach((plan, n) =>
    results.push({ verb: 'add', place: adding[n].row, plan: (adding[n].plan = plan) }),
  );
  const visitsAt = singleVisitsAt(draft, added, start);
  const open = added.filter(
    (plan, n) => !adding[n].row.firstDay && !keepWeeks(plan, visitsAt(plan), start),
  );
  const saved = results.flatMap(({ plan }) => plan ?? []);
  const settled = new Map([...plans, ...byId(saved)]);
  for (const { id } of open) settled.delete(id);
  level(open, [...settled.values()], start);
  askAboutDoubles(draft, added, visitsAt);

  for (const line of lines) {
    const { plan, key, base, row } = line;
    if (plan && row.rhythm)
      draft.remember(
        SOURCES.plans,
        { id: plan.id, key, said: saidBy(line), sheet: found.sheetFor(base) },
        base,
      );
  }
  draft.willWrite(savePlans, saved);

  report(draft, results, start);
  merge.remarks.push(...new Set(adding.flatMap(({ row }) => row.readAs ?? [])));
  if (open.length > 0) {
    merge.remarks.push(
      `The list does not say in which weeks ${counted(open.length, 'plan')} should fall, so each has the weeks in which its crew has least to do. A First day column settles it.`,
    );
  }
}
