/** Taking a change back, while nothing has built on it. */
import { byId, grouped, idsOf, known } from '../../db/bulk.js';
import { Refusal } from '../../Refusal.js';
import { save } from '../edits.js';
import { followPlans } from '../followPlans.js';
import { conflictWith, editsAfter, historyEntry, mainEdits, undoneChanges } from '../history.js';
import { planIdsOf, plansOfProperties, plansWithIds } from '../plans.js';
import { isListed, isOnRoute, rowsAmong } from '../stopRecords.js';
import { asStops } from '../stops.js';
import { nameOrCount, namesIn } from '../wording.js';

/**
 * @import { Edit, Office } from '../edits.js'
 * @import { Result } from '../perform.js'
 * @import { StopRecord } from '../stopRecords.js'
 */

/** Stops go back before their plans, which then bring all of their visits into line. */
const KINDS_IN_ORDER = /** @type {const} */ ([
  'stop',
  'plan',
  'property',
  'order',
  'crew',
  'settings',
]);

/**
 * Finds the edits whose fields a later change has changed again, and gives that change for each.
 * @param {Office} office
 * @param {number} changeId
 * @param {Edit[]} edits
 */
function builtOn({ business }, changeId, edits) {
  const undone = undoneChanges(business);
  const standing = editsAfter(business, changeId).filter(
    (edit) => !edit.isUndo && !undone.has(edit.changeId),
  );
  const later = grouped(standing, ({ kind, id }) => `${kind} ${id}`);
  return new Map(
    edits.flatMap((edit) => {
      const theirs = later
        .get(`${edit.kind} ${edit.id}`)
        ?.find(
          ({ before }) =>
            'removed' in edit.before ||
            'removed' in before ||
            Object.keys(before).some((name) => name in edit.before),
        );
      return theirs ? [[edit, theirs.changeId]] : [];
    }),
  );
}

/**
 * A crew's work stands: a stop that it has finished since is left as it is.
 * @param {Edit} edit
 * @param {StopRecord} row
 * @param {string} at When the change was made.
 */
function isFinishedSince({ before }, { status, finishedAt }, at) {
  // Whose visit it was is no part of the crew's work.
  if (status === 'scheduled' || 'propertyId' in before) return false;
  const wouldLeaveRoute = 'placement' in before || 'removed' in before;
  return (
    wouldLeaveRoute || (status === 'completed' && 'cancelled' in before) || (finishedAt ?? '') > at
  );
}

/**
 * Refuses to take back a customer or a plan that has had a visit, or been given a job, since.
 * @param {Office} office
 * @param {Edit[]} edits They have been taken back.
 */
function refuseIfInUse({ business }, edits) {
  /** @param {Edit['kind']} wanted */
  const added = (wanted) =>
    edits.filter(({ kind, before }) => kind === wanted && before.removed).map(({ id }) => id);
  const rows = [
    ...rowsAmong(business, 'plan_id', added('plan')),
    ...rowsAmong(business, 'property_id', added('property')),
  ];
  const [inUse] = asStops(business, rows.filter(isListed));
  if (!inUse && plansOfProperties(business, added('property')).length === 0) return;
  throw new Refusal(
    'conflict',
    `${inUse?.customerName ?? 'A customer that it added'} has had a visit or a new job since, so this can no longer be undone. End the plans or cancel the stops instead.`,
  );
}

/**
 * @param {Office} office
 * @param {{ changeId: number }} form
 * @returns {Result & { placedIds?: string[] }} `placedIds` are the stops that are back on an earlier placement.
 */
export function undoChange(office, { changeId }) {
  const { business, today } = office;
  const { at, summary, undone, canUndo } = historyEntry(business, changeId);
  if (undone) return {};
  if (!canUndo) throw new Refusal('conflict', 'This change cannot be undone.');

  const edits = editsAfter(business, changeId - 1, changeId);
  const blocked = builtOn(office, changeId, edits);
  const blockers = mainEdits(edits).flatMap((edit) => blocked.get(edit) ?? []);
  if (blockers.length > 0)
    throw conflictWith(
      business,
      blockers.reduce((a, b) => Math.max(a, b)),
      'Undo that first.',
    );

  const byKind = grouped(
    edits.filter((edit) => !blocked.has(edit)),
    ({ kind }) => kind,
  );
  const stopEdits = byId(byKind.get('stop') ?? []);
  const rows = rowsAmong(business, 'id', stopEdits.keys());
  const finished = new Set(
    rows.filter((row) => isFinishedSince(/** @type {Edit} */ (stopEdits.get(row.id)), row, at)),
  );
  const restored = rows.filter((row) => !finished.has(row));
  byKind.set(
    'stop',
    restored.flatMap(({ id }) => stopEdits.get(id) ?? []),
  );
  for (const kind of KINDS_IN_ORDER) {
    save(
      office,
      kind,
      (byKind.get(kind) ?? []).map(({ id, before }) => ({ ...before, id })),
    );
  }
  // A stop that follows its plan again goes to where the plan has it now.
  const plans = plansWithIds(business, planIdsOf(restored));
  office.routes = office.routes.concat(
    followPlans(
      business,
      today,
      [...plans.values()].map((plan) => ({ plan, before: plan })),
    ),
  );
  refuseIfInUse(office, edits);

  const names = namesIn(business);
  const unchanged = asStops(business, [...finished]).map((stop) => ({
    ...names.stop(stop),
    reason: `It has been ${stop.status} since.`,
  }));
  if (office.edits.size === 0) return { unchanged };
  const now = byId(rowsAmong(business, 'id', idsOf(restored)));
  const stops = asStops(business, restored);
  const overdue = stops.filter((stop) => {
    const row = known(now, stop.id);
    const wasElsewhere = row.date !== stop.date || !isOnRoute(stop);
    return wasElsewhere && row.date < today && isOnRoute(row);
  });
  return {
    did: ['undo', 'Undid', `"${summary.slice(0, -1)}"`],
    undoes: changeId,
    stops: stops.map((stop) => ({ ...names.stop(stop), to: names.slot(known(now, stop.id)) })),
    unchanged,
    warnings:
      overdue.length > 0
        ? [`This puts ${nameOrCount(overdue)} on a day that has passed, and so under Not done.`]
        : [],
    placedIds: restored.filter(({ id }) => stopEdits.get(id)?.before.placement).map(({ id }) => id),
  };
}
