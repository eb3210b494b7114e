/** Turns a plan's steps into the edits that carry them out. */
import { editOf } from '../../schedule/edits.js';
import { entriesWhere, hasOwnPlace, sameRoute } from '../../schedule/entries.js';
import { detailsAfterCorrection } from '../../schedule/places.js';
import { newEntry } from './effects.js';
import { revisionOf } from './route.js';

/**
 * @import { Database } from '../../db/database.js'
 * @import { StopEdit } from '../../schedule/edits.js'
 * @import { Property } from '../../schedule/entries.js'
 * @import { Drafting, Step } from './route.js'
 */

/**
 * @param {string} id
 * @param {Step} step
 * @param {Drafting} drafting
 */
function editFor(id, step, drafting) {
  const { sequence } = step;
  if (step.kind !== 'load') {
    return step.kind === 'shift'
      ? editOf(step.entry, 'shift', { sequence })
      : editOf(step.entry, 'edit', { cancelled: 1 });
  }
  const { line } = step;
  const { entry, crewId, date } = line;
  if (!entry)
    return editOf(newEntry(id, line, drafting.properties.after(line)), 'add', { sequence });
  const { isRewritten, fields } = revisionOf(line, entry, drafting);
  const cancelled = entry.status === 'completed' ? entry.cancelled : 0;
  const edit = editOf(entry, sameRoute(line, entry) ? 'edit' : 'move', {
    crewId,
    date,
    sequence,
    cancelled,
  });
  return isRewritten ? Object.assign(edit, fields()) : edit;
}

/**
 * A customer whose name or street is corrected loses the old spelling on stops without a row too.
 * @param {Database} db
 * @param {Property[]} corrected
 * @param {Drafting} drafting
 * @returns {Map<string, StopEdit>}
 */
export function respellings(db, corrected, { properties, loading }) {
  const respelt = new Map(
    corrected
      .filter(({ id, key }) => properties.before(id).key !== key)
      .map((one) => [one.id, one]),
  );
  if (respelt.size === 0) return new Map();
  const withRow = new Set(Array.from(loading, ({ entry }) => entry?.id));
  const ids = JSON.stringify([...respelt.keys()]);
  const entries = entriesWhere(db, 'property_id IN (SELECT value FROM json_each(?))', ids).filter(
    (entry) => hasOwnPlace(entry) && !withRow.has(entry.id),
  );
  return new Map(
    entries.map((entry) => {
      const [before, after] = [properties.before(entry.propertyId), respelt.get(entry.propertyId)];
      const details = detailsAfterCorrection(entry, {
        name: before.customerName !== after?.customerName,
        address: before.streetLine !== after?.streetLine,
      });
      return [entry.id, editOf(entry, 'edit', { details: JSON.stringify(details) })];
    }),
  );
}

/**
 * @param {Drafting} drafting
 * @param {ReturnType<typeof respellings>} respelt
 * @returns {Iterable<StopEdit>}
 */
export function* stopEdits(drafting, respelt) {
  for (const [id, step] of drafting.steps) {
    const [edit, respelling] = [editFor(id, step, drafting), respelt.get(id)];
    yield respelling ? { ...edit, kind: 'edit', details: respelling.details } : edit;
  }
  for (const [id, edit] of respelt) if (!drafting.steps.has(id)) yield edit;
}
