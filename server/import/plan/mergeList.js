/** What a customer list does to the plans. */
import { isDeepStrictEqual } from 'node:util';
import { byId, grouped } from '../../db/bulk.js';
import { JOB_FIELD_NAMES, pick, servicesKey } from '../../forms/fields.js';
import { rhythmInWords } from '../../forms/rhythm.js';
import { Refusal } from '../../Refusal.js';
import { dayInWords, daysAfter, latest, requireComingDay } from '../../schedule/calendar.js';
import { anchored, occurrencesBetween, termsOn } from '../../schedule/occurrences.js';
import { allPlans, newPlans } from '../../schedule/plans.js';
import { propertiesWithIds } from '../../schedule/properties.js';
import { savePlans } from '../../schedule/savePlans.js';
import { rhythmChangeFrom, withPause, withTerms } from '../../schedule/terms.js';
import { counted, placeInWords } from '../../schedule/wording.js';
import { recall, SOURCES } from '../memory.js';
import { earlierSheets, lineOf, optionsOf, pairUp, saidBy } from './Draft.js';
import { findCustomers, shareNameOrStreet } from './findCustomers.js';
import { level } from './level.js';
import { mergeCustomers } from './mergeCustomers.js';
import {
  agree,
  changesOf,
  JOB_GROUPS,
  repeats,
  sidesInWords,
  valuesOf,
  verdictOn,
} from './threeWay.js';

/**
 * @import { MergePlan } from '../../forms/merge.js'
 * @import { Rhythm } from '../../forms/rhythm.js'
 * @import { Plan, Property } from '../../forms/schedule.js'
 * @import { Remembered, Said } from '../memory.js'
 * @import { Sheet, SheetRow } from '../read/readSheet.js'
 * @import { Draft, Line } from './Draft.js'
 * @typedef {Line & { plan?: Plan, isUndecided?: boolean }} PlanLine
 */

const GROUPS = [['rhythm'], ['crew'], ['lastDay'], ...JOB_GROUPS];
const DATES_SHOWN = 3;
const SAME_OR_NEW = optionsOf({ same: 'The same plan', new: 'A new plan' });
const KEEP_OR_END = optionsOf({ keep: 'Keep it', cancel: 'End it' });

/**
 * Asks once for each wording that gives no rhythm, and remembers the answer.
 * @param {Draft} draft
 * @param {SheetRow[]} rows
 * @returns {SheetRow[]} Without those whose question is open.
 */
function withRhythms(draft, rows) {
  const memory = recall(draft.business, SOURCES.words);
  /** @type {Map<string | undefined, Rhythm | null | undefined>} */
  const meanings = new Map();
  for (const [id, [{ row, unclear }, ...others]] of grouped(rows, (one) =>
    one.unclear?.text.toLowerCase(),
  )) {
    if (!id || !unclear) continue;
    const hasDays = unclear.weekdays.length > 0;
    /** @type {Rhythm[]} */
    const rhythms = (hasDays ? [1, 2, 3, 4] : [1, 2]).flatMap((everyWeeks) =>
      (hasDays ? [unclear.weekdays] : [[1], [2], [3], [4], [5], [6]]).map((weekdays) => ({
        kind: /** @type {const} */ ('weeks'),
        everyWeeks,
        weekdays,
      })),
    );
    /** @type {(rhythm?: Rhythm | null) => string} */
    const answerOf = (rhythm) => (rhythm ? rhythmInWords(rhythm) : 'no plan');
    const options = [...rhythms, null]
      .map(answerOf)
      .map((answer) => ({ answer, label: answer[0].toUpperCase() + answer.slice(1) }));
    const where = `Row ${row}${others.length > 0 ? ` and ${others.length} more` : ''}`;
    const text = `${where}: "${unclear.text}" ${unclear.reason}. How often is it?`;
    const last = memory.get(id);
    const answer = draft.ask(
      { id: `rhythm:${id}`, kind: 'rhythm', text, options },
      last && answerOf(last.said.rhythm),
    );
    if (!answer) continue;
    const rhythm = rhythms.find((one) => answerOf(one) === answer) ?? null;
    meanings.set(id, rhythm);
    draft.remember(SOURCES.words, { id, said: { rhythm } }, last);
  }
  return rows
    .map((row) =>
      row.unclear ? { ...row, rhythm: meanings.get(row.unclear.text.toLowerCase()) } : row,
    )
    .filter(({ rhythm }) => rhythm !== undefined);
}

/** @type {(one: Said, other: Said) => boolean} */
function shareAService(one, other) {
  const [some, others] = [one, other].map(({ services = [] }) =>
    servicesKey({ services }).split(';'),
  );
  return !some[0] || !others[0] || some.some((service) => others.includes(service));
}

/** @type {((one: Said, other: Said) => boolean)[]} */
const LIKENESSES = [
  (a, b) => agree(a, b, ['services', 'rhythm']),
  (a, b) => agree(a, b, ['services']),
  shareAService,
];

/**
 * Gives each line its plan and its base, if it has them.
 * @param {Draft} draft
 * @param {PlanLine[]} lines
 * @param {{ plans: Map<string, Plan>, memory: Map<string, Remembered>, start: string }} known
 */
function findPlans(draft, lines, { plans, memory, start }) {
  /** @type {Map<string, PlanLine>} */
  const pairs = new Map();
  const running = [...plans.values()].filter(({ lastDay }) => (lastDay ?? start) >= start);
  /** @type {[(line: PlanLine) => string, (plan: Plan) => string]} */
  const byCustomer = [({ property }) => property?.id ?? '', ({ propertyId }) => propertyId];
  const remembered = [...plans.values()].filter(({ id }) => memory.has(id));
  pairUp(
    pairs,
    lines,
    remembered,
    byCustomer,
    LIKENESSES.map(
      (isLike) =>
        ({ row }, { id }) =>
          isLike(row, memory.get(id)?.said ?? {}),
    ),
  );
  pairUp(
    pairs,
    lines,
    running,
    byCustomer,
    LIKENESSES.map(
      (isLike) =>
        ({ row }, plan) =>
          isLike(row, termsOn(plan, start)),
    ),
  );

  const paired = new Set(pairs.values());
  const free = running.filter(({ id }) => !pairs.has(id));
  const properties = propertiesWithIds(
    draft.business,
    free.map(({ propertyId }) => propertyId),
  );
  /** @param {Plan} plan */
  function inWords(plan) {
    const { services, rhythm } = termsOn(plan, start);
    const customer = placeInWords(/** @type {Property} */ (properties.get(plan.propertyId)));
    return [customer, services.join(' and '), rhythmInWords(rhythm)].filter(Boolean).join(', ');
  }
  const freeAt = grouped(free, ({ propertyId }) => propertyId);
  const listed = free.filter(({ id }) => memory.has(id));
  for (const line of lines.filter((one) => !paired.has(one) && one.row.rhythm)) {
    const { row, key, property } = line;
    const plan = property
      ? freeAt.get(property.id)?.find(({ id }) => !pairs.has(id))
      : listed.find(
          ({ id }) => !pairs.has(id) && shareNameOrStreet(key, memory.get(id)?.key ?? ''),
        );
    if (!plan) continue;
    const text = `Row ${row.row}, ${[placeInWords(row), ...(row.services ?? [])].join(', ')}, resembles the plan of ${inWords(plan)}. Is it the same plan, or a new one?`;
    const answer = draft.ask(
      { id: `similar:${row.row}:${plan.id}`, kind: 'similar', text, options: SAME_OR_NEW },
      draft.answers.similar,
    );
    if (answer === 'new') continue;
    pairs.set(
      plan.id,
      Object.assign(line, {
        isUndecided: !answer,
        corrects: !property,
        property: properties.get(plan.propertyId),
      }),
    );
  }
  for (const [id, line] of pairs)
    Object.assign(line, { plan: plans.get(id), base: memory.get(id) });

  const sheets = earlierSheets(
    running.flatMap(({ id }) => memory.get(id) ?? []),
    pairs,
    lines,
  );
  const withoutRow = free.filter(
    ({ id }) => !pairs.has(id) && sheets.edited.has(memory.get(id)?.sheet ?? ''),
  );
  return { withoutRow, inWords, properties, ...sheets };
}

/**
 * A plan that is to begin, or begin again, on another day. The time before it is a pause.
 * @param {Plan} plan
 * @param {string} day
 * @param {string} start
 */
function beginningOn(plan, day, start) {
  if (plan.terms[0].from >= start && (plan.lastDay ?? day) >= day) {
    const terms = [
      { ...termsOn(plan, day), from: day },
      ...plan.terms.slice(1).filter(({ from }) => from > day),
    ];
    return { ...plan, terms };
  }
  const pause = {
    from: plan.lastDay && plan.lastDay < day ? daysAfter(plan.lastDay, 1) : start,
    to: daysAfter(day, -1),
  };
  return pause.from <= pause.to ? withPause(plan, pause) : plan;
}

/**
 * @param {Draft} draft
 * @param {PlanLine} line
 * @param {Plan} old
 * @param {{ start: string, withRhythm: ReturnType<typeof rhythmChangeFrom> }} from
 */
function mergePlan(draft, line, old, { start, withRhythm }) {
  const { base } = line;
  const comesBack = base?.gone === 'cancel';
  const row = comesBack ? { lastDay: null, ...line.row } : line.row;
  const terms = termsOn(old, start);
  const present = {
    ...terms,
    crew: draft.crewName(terms.crewId),
    lastDay: old.lastDay,
    firstDay: old.terms[0].from,
  };
  // A plan that no list has named yet is the office's own.
  const sides = {
    row,
    present,
    base: { ...base?.said, ...(comesBack && { lastDay: old.lastDay }) },
    isUnsure: !base,
  };
  let groups = GROUPS.filter((group) => verdictOn(group, sides));
  const disputed = groups.filter((group) => verdictOn(group, sides) === 'ask');
  if (disputed.length > 0) {
    const text = `Row ${row.row}, ${placeInWords(row)}: ${sidesInWords(changesOf(present, valuesOf(row, disputed)))}`;
    const answer = draft.askWhich(`${row.row}:${old.id}`, text);
    if (answer === 'held') line.held = [...(line.held ?? []), ...disputed.flat()];
    if (answer !== 'sheet') groups = groups.filter((group) => !disputed.includes(group));
  }

  const values = valuesOf(row, groups);
  const { rhythm, crew, lastDay = old.lastDay, ...job } = values;
  const firstDay = base && !repeats(row, base.said, ['firstDay']) ? row.firstDay : null;
  let plan = old;
  const isRevived = old.lastDay && old.lastDay < start && lastDay !== old.lastDay;
  if ((firstDay && firstDay >= start) || isRevived)
    plan = beginningOn(plan, latest(start, firstDay ?? start), start);
  // Visits before the start are not the list's to take away.
  if (lastDay !== old.lastDay)
    plan = { ...plan, lastDay: lastDay && latest(lastDay, daysAfter(start, -1)) };
  // Next season's list leaves the rest of this season as it is.
  const from = firstDay && old.lastDay && firstDay > latest(old.lastDay, start) ? firstDay : start;
  plan = withTerms(plan, from, () => ({
    ...job,
    ...(crew && { crewId: draft.giveWorkTo(draft.crewId(crew)) }),
  }));
  if (rhythm || firstDay) {
    plan = (from === start ? withRhythm : rhythmChangeFrom(from))(plan, (was) =>
      firstDay ? anchored({ ...(rhythm ?? was), inWeekOf: undefined }, firstDay) : rhythm,
    );
  }
  return { plan, changes: changesOf(present, { ...values, ...(firstDay && { firstDay }) }) };
}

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
  draft.steps.push((office) => savePlans(office, saved));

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
