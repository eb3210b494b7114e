/** What a row changes of the plan that it is. */
import { daysAfter, latest } from '../../schedule/calendar.js';
import { anchored, termsOn } from '../../schedule/occurrences.js';
import { rhythmChangeFrom, withPause, withTerms } from '../../schedule/terms.js';
import { placeInWords } from '../../schedule/wording.js';
import { changesOf, JOB_GROUPS, repeats, sidesInWords, valuesOf, verdictOn } from './threeWay.js';

/**
 * @import { Plan } from '../../forms/schedule.js'
 * @import { Draft } from './Draft.js'
 * @import { PlanLine } from './findPlans.js'
 */

const GROUPS = [['rhythm'], ['crew'], ['lastDay'], ...JOB_GROUPS];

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
export function mergePlan(draft, line, old, { start, withRhythm }) {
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
