/** What a row changes of the stop that it is. */
import { isDeepStrictEqual } from 'node:util';
import { idFrom } from '../../db/ids.js';
import { pick } from '../../forms/fields.js';
import { dayInWords } from '../../schedule/calendar.js';
import { differing, stopSeed } from '../../schedule/changes.js';
import { isOnRoute } from '../../schedule/stopRecords.js';
import { placeInWords, slotInWords } from '../../schedule/wording.js';
import { optionsOf } from './Draft.js';
import { named } from './findStops.js';
import { DETAIL_GROUPS } from './mergeCustomers.js';
import { changesOf, JOB_GROUPS, sidesInWords, valuesOf, verdictOn } from './threeWay.js';

/**
 * @import { OwnFields, ScheduledStop } from '../../forms/schedule.js'
 * @import { Route } from '../../schedule/stopRecords.js'
 * @import { Draft } from './Draft.js'
 * @import { Visit } from './findStops.js'
 * @typedef {{ verb: 'add' } | { verb: 'edit', fields: OwnFields, to: Route | null }} Effect
 */

const ROUTE_GROUPS = [['date'], ['crew']];

/**
 * What a row's stop is compared with. A row that is new to a stop which has left the row's route
 * does not take it back there.
 * @param {Visit} visit
 * @param {ScheduledStop} stop
 */
function baseOf(visit, stop) {
  const { row, base, saidSame } = visit;
  if (base?.isPartial && stop.id === idFrom(stopSeed(visit, row, row))) {
    return { ...pick(row, ['services', 'windowStart', 'windowEnd']), ...base.said };
  }
  const isPlansDay = stop.planId && !stop.moved && stop.date === visit.date;
  return (
    base?.said ??
    (saidSame || isPlansDay || row.stopId === stop.id ? {} : pick(row, ['date', 'crew']))
  );
}

/**
 * @param {Draft} draft
 * @param {Visit} visit
 * @param {ScheduledStop} stop
 * @returns {Effect | null}
 */
export function mergeStop(draft, visit, stop) {
  const { row, base, saidSame } = visit;
  const present = { ...stop, crew: draft.crewName(stop.crewId) };
  const sides = { row, present, base: baseOf(visit, stop) };
  const ownDetails = DETAIL_GROUPS.filter(([name]) => stop.thisVisitOnly.includes(name));
  const verdicts = new Map(
    [...ROUTE_GROUPS, ...JOB_GROUPS, ...ownDetails].flatMap((group) => {
      const isUnsure = base?.isPartial || stop.thisVisitOnly.includes(group[0]);
      // That it is the same stop, on another day or crew, has just been answered.
      const verdict =
        saidSame && ROUTE_GROUPS.includes(group)
          ? verdictOn(group, { row, present })
          : verdictOn(group, { ...sides, isUnsure });
      return verdict ? [[group, verdict]] : [];
    }),
  );
  let groups = [...verdicts.keys()];
  const isMove = () => ROUTE_GROUPS.some((group) => groups.includes(group));
  const slot = slotInWords(present);
  /** @param {string} reason */
  function leaveOut(reason) {
    draft.merge.leftOutRows.push({ row: row.row, reason });
    return null;
  }
  if (groups.includes(ROUTE_GROUPS[0]) && visit.date < draft.today) {
    return leaveOut(
      `${dayInWords(visit.date)} has passed, so ${stop.customerName} stays with ${slot}`,
    );
  }
  if (isMove() && saidSame && stop.status === 'completed') {
    return leaveOut(`${stop.customerName} was completed by ${slot}`);
  }

  const isOff = !isOnRoute(stop);
  let comesBack = isOff && base?.gone === 'cancel';
  const isFinished = stop.status !== 'scheduled' && !(saidSame && isMove());
  const isOverruled = isFinished || (isOff && !comesBack);
  const disputed = groups.filter((group) => isOverruled || verdicts.get(group) === 'ask');
  if (disputed.length > 0 || (isOff && !base)) {
    const state = isOff
      ? 'cancelled for'
      : stop.status === 'scheduled'
        ? 'scheduled for'
        : `${stop.status} by`;
    const isSecondVisit = stop.status === 'completed' && isMove();
    const sheet = isSecondVisit
      ? 'Add another visit'
      : isOff
        ? 'Bring it back'
        : "Take the sheet's";
    const answer = draft.askWhich(
      `${row.row}:${stop.id}`,
      `Row ${row.row}, ${placeInWords(stop)}, is ${state} ${slot}. ${sidesInWords(changesOf(present, valuesOf(row, disputed)))}`.trim(),
      visit,
      disputed,
      { options: optionsOf({ office: 'Leave it as it is', sheet }), stop: named(draft, stop) },
    );
    if (answer !== 'sheet') groups = groups.filter((group) => !disputed.includes(group));
    else if (isSecondVisit) return { verb: 'add' };
    else comesBack = isOff;
  }

  const { date = stop.date, crew = present.crew, ...fields } = valuesOf(row, groups);
  if (!isOverruled || comesBack) Object.assign(fields, visit.own);
  const otherColumns = {
    ...stop.otherColumns,
    ...differing(row.otherColumns, base?.said.otherColumns ?? {}),
  };
  if (!isOff && !isDeepStrictEqual(otherColumns, stop.otherColumns))
    fields.otherColumns = otherColumns;
  const to = comesBack || isMove() ? { date, crewId: draft.giveWorkTo(draft.crewId(crew)) } : null;
  return to || Object.keys(fields).length > 0 || visit.changes
    ? { verb: 'edit', fields, to }
    : null;
}
