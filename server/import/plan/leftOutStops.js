/** The stops that a route sheet leaves out or calls off. */
import { isOnRoute, routeKey } from '../../schedule/stopRecords.js';
import { slotInWords } from '../../schedule/wording.js';
import { SOURCES } from '../memory.js';
import { optionsOf } from './Draft.js';
import { named, slotKey, stopInWords } from './findStops.js';

/**
 * @import { ScheduledStop } from '../../forms/schedule.js'
 * @import { Remembered } from '../memory.js'
 * @import { Draft } from './Draft.js'
 * @import { Visit } from './findStops.js'
 */

const KEEP_OR_CANCEL = optionsOf({ keep: 'Keep it', cancel: 'Cancel it' });

/** @param {ScheduledStop} stop */
const isWaiting = (stop) => stop.status === 'scheduled' && isOnRoute(stop);

/**
 * Asks about the stops that have lost their rows, those that the sheet calls off, and any others on
 * a route whose rows are not those of last time.
 * @param {Draft} draft
 * @param {Visit[]} visits
 * @param {ReturnType<typeof import('./findStops.js').findStops>} found
 * @param {{ source: string, memory: Map<string, Remembered> }} earlier
 */
export function stopsToCancel(
  draft,
  visits,
  { withoutRow, hasLostItsRow, asGone },
  { source, memory },
) {
  const { leftOut } = draft.answers;
  const lostSlots = new Set(
    withoutRow.filter(isWaiting).flatMap(({ id }) => {
      const last = memory.get(id);
      return last && !last.gone ? slotKey(last.said) : [];
    }),
  );
  const redrawn = new Set(
    visits
      .filter(
        ({ row, base, mark }) =>
          !mark && source in SOURCES && (!base || lostSlots.has(slotKey(row))),
      )
      .map(routeKey),
  );
  /** @type {{ stop: ScheduledStop, mark?: Visit['mark'] }[]} */
  const doubtful = [
    ...visits.flatMap(({ stop, mark }) =>
      stop && mark?.status === 'calledOff' ? { stop, mark } : [],
    ),
    ...withoutRow
      .filter((stop) => hasLostItsRow(stop.id) || redrawn.has(routeKey(stop)))
      .map((stop) => ({ stop })),
  ];
  return doubtful.flatMap(({ stop, mark }) => {
    const last = memory.get(stop.id);
    if (!isWaiting(stop)) return [];
    // One that the office has brought back since stays.
    if (last?.gone === 'cancel') return [];
    const what = `${stopInWords(stop)}, for ${slotInWords(named(draft, stop))}`;
    // A column that did not count when the stop was loaded cancels it only if that very stop is asked about.
    const ignored = Object.keys(last?.said.otherColumns ?? {});
    const isNewMark =
      mark &&
      (!last || last.isPartial || ignored.some((label) => mark.reason.startsWith(`${label} is `)));
    const text = mark
      ? `Row ${mark.row} calls off ${what}: ${mark.reason}.`
      : `The sheet leaves out ${what}.`;
    const question = {
      id: `leftOut:${stop.id}`,
      text: `${text} Keep it, or cancel it?`,
      stop: named(draft, stop),
    };
    const isHeld = isNewMark && leftOut === 'cancel' && !draft.answers.each?.[question.id];
    if (isHeld) draft.hold(`${text} That column did not count when the stop was loaded.`);
    const gone = /** @type {Remembered['gone']} */ (
      draft.ask(
        { ...question, kind: 'leftOut', options: KEEP_OR_CANCEL },
        isHeld ? 'keep' : (leftOut ?? last?.gone),
      )
    );
    if (!isHeld && (last || mark || gone === 'cancel')) {
      const unknown = { id: stop.id, said: { date: stop.date }, ...(mark && { isPartial: true }) };
      draft.remember(source, asGone(last ?? unknown, gone), last);
    }
    return gone === 'cancel' ? stop : [];
  });
}
