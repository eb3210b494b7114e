/** What a row changes of the plan that it is. */
import { dayInWords, daysAfter, latest } from '../../schedule/calendar.js';
import { anchored, runsOn, termsOn } from '../../schedule/occurrences.js';
import { rhythmChangeFrom, withPause, withTerms } from '../../schedule/terms.js';
import { placeInWords } from '../../schedule/wording.js';
import { optionsOf } from './Draft.js';
import { changesOf, JOB_GROUPS, repeats, sidesInWords, valuesOf, verdictOn } from './threeWay.js';

/**
 * @import { Plan } from '../../forms/schedule.js'
 * @import { Draft } from './Draft.js'
 * @import { PlanLine } from './findPlans.js'
 * @import { Fields } from './threeWay.js'
 */

const GROUPS = [['rhythm'], ['crew'], ['lastDay'], ...JOB_GROUPS];
const STAY_OR_START = optionsOf({ office: 'Leave it ended', sheet: 'Start it again' });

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
 * The fields of a row that the plan takes.
 * @param {Draft} draft
 * @param {PlanLine} line
 * @param {Fields} present The plan's.
 * @param {string} start
 * @returns {Fields}
 */
function takenFrom(draft, line, present, start) {
  const { base, plan } = line;
  const comesBack = base?.gone === 'cancel';
  const row = comesBack ? { lastDay: null, ...line.row } : line.row;
  const sides = {
    row,
    present,
    base: { ...base?.said, ...(comesBack && { lastDay: present.lastDay }) },
    // A plan that no list has named yet is the office's own.
    isUnsure: !base,
  };
  const where = `Row ${row.row}, ${placeInWords(row)}`;
  let groups = GROUPS.filter((group) => verdictOn(group, sides));
  const disputed = groups.filter((group) => verdictOn(group, sides) === 'ask');
  if (disputed.length > 0) {
    const text = `${where}: ${sidesInWords(changesOf(present, valuesOf(row, disputed)))}`;
    const answer = draft.askWhich(`${row.row}:${plan?.id}`, text, line, disputed);
    if (answer !== 'sheet') groups = groups.filter((group) => !disputed.includes(group));
  }
  if (base && row.firstDay && !repeats(row, base.said, ['firstDay'])) groups.push(['firstDay']);
  const taken = valuesOf(row, groups);

  const begins = latest(start, taken.firstDay ?? start);
  const hasEnded = !('lastDay' in taken) && (present.lastDay ?? begins) < begins;
  if (!hasEnded || (row.lastDay ?? begins) < begins) return taken;
  // A row with news for a plan that has ended is most likely next season's.
  const ended = `plan ended on ${dayInWords(present.lastDay)}`;
  const answer =
    groups.length > 0 &&
    !disputed.flat().includes('lastDay') &&
    draft.askWhich(`${row.row}:ended:${plan?.id}`, `${where}: its ${ended}.`, line, groups, {
      options: STAY_OR_START,
    });
  if (answer === 'sheet') return { ...taken, lastDay: row.lastDay ?? null };
  draft.merge.leftOutRows.push({ row: row.row, reason: `Its ${ended}, and stays ended` });
  return {};
}

/**
 * @param {Draft} draft
 * @param {PlanLine} line
 * @param {Plan} old
 * @param {{ start: string, withRhythm: ReturnType<typeof rhythmChangeFrom> }} from
 */
export function mergePlan(draft, line, old, { start, withRhythm }) {
  const terms = termsOn(old, start);
  const present = {
    ...terms,
    crew: draft.crewName(terms.crewId),
    lastDay: old.lastDay,
    firstDay: old.terms[0].from,
  };
  const taken = takenFrom(draft, line, present, start);
  const { rhythm, crew, firstDay, lastDay = old.lastDay, ...job } = taken;
  const changes = changesOf(present, taken);

  let plan = old;
  const isRevived = old.lastDay && old.lastDay < start && lastDay !== old.lastDay;
  if ((firstDay && firstDay >= start) || isRevived)
    plan = beginningOn(plan, latest(start, firstDay ?? start), start);
  if (runsOn(old, start) && !runsOn(plan, start))
    changes.push({ field: 'No visits before', from: '', to: dayInWords(firstDay) });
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
  return { plan, changes };
}
