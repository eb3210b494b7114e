/** The stops that a route sheet leaves out or calls off. */
import { isOnRoute, routeKey } from '../../schedule/stopRecords.js';
import { SOURCES } from '../memory.js';
import { named, slotKey, stopAndSlotInWords } from './findStops.js';

/**
 * @import { ScheduledStop } from '../../forms/schedule.js'
 * @import { Remembered } from '../memory.js'
 * @import { Draft } from './Draft.js'
 * @import { Visit } from './findStops.js'
 */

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
  { withoutRow, hasLostItsRow, covers, asGone },
  { source, memory },
) {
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
    const what = stopAndSlotInWords(draft, stop);
    // A column that did not count when the stop was loaded cancels it only if that very stop is asked about.
    const ignored = Object.keys(last?.said.otherColumns ?? {});
    const isNewMark =
      mark &&
      (!last || last.isPartial || ignored.some((label) => mark.reason.startsWith(`${label} is `)));
    const text = mark
      ? `Row ${mark.row} calls off ${what}: ${mark.reason}.`
      : `The sheet leaves out ${what}.`;
    const doubt = mark
      ? isNewMark && 'That column did not count when the stop was loaded.'
      : !redrawn.has(routeKey(stop)) &&
        !covers(last?.said) &&
        'The sheet may be meant for other crews or days.';
    const gone = draft.askToKeep({ id: stop.id, last, text, doubt }, named(draft, stop));
    if (gone && (last || mark || gone === 'cancel')) {
      const unknown = { id: stop.id, said: { date: stop.date }, ...(mark && { isPartial: true }) };
      draft.remember(source, asGone(last ?? unknown, gone), last);
    }
    return gone === 'cancel' ? stop : [];
  });
}
