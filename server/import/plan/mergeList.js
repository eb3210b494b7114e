/** What a customer list does to the plans. */
import { isDeepStrictEqual } from 'node:util';
import { byId } from '../../db/bulk.js';
import { JOB_FIELD_NAMES, pick } from '../../forms/fields.js';
import { rhythmInWords } from '../../forms/rhythm.js';
import { Refusal } from '../../Refusal.js';
import { dayInWords, daysAfter, latest, requireComingDay } from '../../schedule/calendar.js';
import { anchored, occurrencesBetween } from '../../schedule/occurrences.js';
import { allPlans, newPlans } from '../../schedule/plans.js';
import { savePlans } from '../../schedule/savePlans.js';
import { rhythmChangeFrom } from '../../schedule/terms.js';
import { counted, placeInWords } from '../../schedule/wording.js';
import { recall, SOURCES } from '../memory.js';
import { lineOf, optionsOf, saidBy } from './Draft.js';
import { findCustomers } from './findCustomers.js';
import { findPlans } from './findPlans.js';
import { mergePlan } from './mergePlan.js';
import { withRhythms } from './unclearRhythms.js';
import { level } from './level.js';
import { mergeCustomers } from './mergeCustomers.js';

/**
 * @import { MergePlan } from '../../forms/merge.js'
 * @import { Rhythm } from '../../forms/rhythm.js'
 * @import { Plan, Property } from '../../forms/schedule.js'
 * @import { Remembered } from '../memory.js'
 * @import { Sheet, SheetRow } from '../read/readSheet.js'
 * @import { Draft } from './Draft.js'
 * @import { PlanLine } from './findPlans.js'
 */

const DATES_SHOWN = 3;
const KEEP_OR_END = optionsOf({ keep: 'Keep it', cancel: 'End it' });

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
  const known = new Set(lines.flatMap(({ property }) => property?.id ?? []));
  mergeCustomers(draft, lines, customers);

  /** @type {{ verb: MergePlan['verb'], place: Pick<Property, 'customerName' | 'streetLine'>, plan?: Plan, changes?: MergePlan['changes'] }[]} */
  const results = [];
  const marks = new Map(sheet.leftOutRows.map((mark) => [mark.row, mark]));
  const unwanted = [
    ...found.withoutRow.map((plan) => ({
      plan,
      place: /** @type {Property} */ (found.properties.get(plan.propertyId)),
      text: `The list leaves out ${found.inWords(plan)}.`,
      isMark: false,
    })),
    ...[...lines, ...aside].flatMap(({ row, plan }) => {
      const reason = row.rhythm === null ? 'it has no rhythm' : marks.get(row.row)?.reason;
      if (!plan || !reason || (plan.lastDay ?? start) < start) return [];
      return {
        plan,
        place: row,
        text: `Row ${row.row} gives ${placeInWords(row)} no plan: ${reason}.`,
        isMark: true,
      };
    }),
  ];
  for (const { plan, place, text, isMark } of unwanted) {
    const last = memory.get(plan.id);
    if (last?.gone === 'cancel') continue;
    const { leftOut } = draft.answers;
    // A plan that no list has made ends only if that very plan is asked about.
    const isHeld =
      leftOut === 'cancel' && isMark && !last?.key && !draft.answers.each?.[`leftOut:${plan.id}`];
    if (isHeld) draft.hold(`${text} No list made that plan.`);
    const forAll = isHeld ? 'keep' : (leftOut ?? last?.gone);
    const gone = /** @type {Remembered['gone']} */ (
      draft.ask(
        {
          id: `leftOut:${plan.id}`,
          kind: 'leftOut',
          text: `${text} Keep the plan, or end it?`,
          options: KEEP_OR_END,
        },
        forAll,
      )
    );
    if (!isHeld)
      draft.remember(SOURCES.plans, found.asGone(last ?? { id: plan.id, said: {} }, gone), last);
    if (gone === 'cancel')
      results.push({ verb: 'end', place, plan: { ...plan, lastDay: daysAfter(start, -1) } });
  }

  const withRhythm = rhythmChangeFrom(start);
  const adding = lines.filter((line) => {
    const { row, plan: old, property } = line;
    if (!row.rhythm && property && !known.has(property.id))
      results.push({ verb: 'add', place: row });
    if (!row.rhythm) return false;
    if (old) {
      const { plan, changes } = mergePlan(draft, line, old, { start, withRhythm });
      if (!isDeepStrictEqual(plan, old))
        results.push({ verb: 'change', place: row, plan, changes });
      return false;
    }
    if ((row.lastDay ?? start) >= start) return true;
    merge.leftOutRows.push({
      row: row.row,
      reason: `Its last day, ${dayInWords(row.lastDay ?? '')}, is before the start, so it makes no plan`,
    });
    return false;
  });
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
  const open = added.filter(
    ({ terms: [{ rhythm }] }, n) =>
      !adding[n].row.firstDay && rhythm.kind === 'weeks' && rhythm.everyWeeks > 1,
  );
  const saved = results.flatMap(({ plan }) => plan ?? []);
  const settled = new Map([...plans, ...byId(saved)]);
  for (const { id } of open) settled.delete(id);
  level(open, [...settled.values()], start);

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

  const occurrences = occurrencesBetween(start, daysAfter(start, 366));
  merge.plans = results.map(({ verb, place, plan, changes = [] }) => {
    const terms = plan?.terms.at(-1);
    return {
      ...{ verb, changes, ...pick(place, ['customerName', 'streetLine']) },
      crew: draft.crewName(terms?.crewId ?? ''),
      rhythm: terms ? rhythmInWords(terms.rhythm) : 'no plan',
      dates: plan ? occurrences(plan, DATES_SHOWN).map(({ due }) => due) : [],
    };
  });
  merge.remarks.push(...new Set(adding.flatMap(({ row }) => row.readAs ?? [])));
  if (open.length > 0) {
    merge.remarks.push(
      `The list does not say in which weeks ${counted(open.length, 'plan')} should fall, so each has the weeks in which its crew has least to do. A First day column settles it.`,
    );
  }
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
