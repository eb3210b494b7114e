/** Records operations, each at most once. */
import { randomUUID } from 'node:crypto';
import { utcTimestamp } from '../../src/utils/rules/dates.js';
import {
  contextSchema,
  definitionOf,
  operationSchema,
  targetOf,
} from '../../src/utils/rules/operationTable.js';
import { decidingChange } from '../../src/utils/rules/stops.js';
import { Refusal, refuse, valid } from '../Refusal.js';
import { judgeHours, judgeStopWork, latestToday } from './judge.js';
import { noteMissingStop } from './missingStops.js';
import { placementAt, scheduledStop, settle, stopById, storedWork } from './stops.js';
import { trueTapTime } from './tapTime.js';
import { logYard } from './yards.js';

/**
 * @import { Operation } from '../../src/utils/rules/operationTable.js'
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Session } from '../accounts/tokens.js'
 * @import { Business } from '../db/business.js'
 * @typedef {import('./tapTime.js').Arrival & { user: User, session: Session }} Sender
 * @typedef {{ type?: unknown, context?: unknown }} Input An operation as it arrived.
 */

/**
 * Equal for a repeat, whichever release wrote it. A photo's width and height are left out, since
 * the phone and the server measure them apart. So is an amendment's stop, which follows its work's.
 * @param {unknown} operation
 */
function meaningOf(operation) {
  const parsed = operationSchema.parse(operation);
  const leftOut = { width: 0, height: 0, ...(targetOf(parsed) && { stopId: '' }) };
  return JSON.stringify({ ...parsed, tappedAt: Date.parse(parsed.tappedAt), ...leftOut });
}

/**
 * Throws a Refusal unless the operation is allowed. Null for a repeat, which needs no recording.
 * @param {Business} business
 * @param {Input} input
 * @param {Sender} sender
 */
export function admit(business, input, sender) {
  const { user } = sender;
  const definition = definitionOf(input);
  if (!definition || definition.officeOnly) throw refuse('unknownType');
  /** @type {Operation} */
  const operation = valid(definition.schema, input);

  const sql = 'SELECT user_id, body FROM operations WHERE id = ?';
  const [known] = business.db.all(sql, operation.id);
  if (known) {
    const isRepeat = meaningOf(JSON.parse(known.body)) === meaningOf(operation);
    if (isRepeat && known.user_id === user.id) return null;
    throw refuse('idTaken');
  }

  const context = valid(contextSchema, input.context ?? {});
  const at = trueTapTime(operation.tappedAt, context, sender);
  const tap = { ...sender, context, at };
  if (operation.type === 'hours') judgeHours(business, operation, tap);
  if (!('stopId' in operation)) return { operation, context, at, where: null };
  const { stopId, ...where } = judgeStopWork(business, operation, tap);
  return { operation: { ...operation, stopId }, context, at, where };
}

/**
 * @param {Business} business
 * @param {Operation} operation
 * @param {object} row
 * @param {string} row.userId
 * @param {number} row.at
 * @param {string} [row.stopId]
 * @param {number} [row.placement]
 * @param {string[]} [row.services]
 * @param {boolean} [row.byOffice]
 * @param {import('./judge.js').Place} [row.waitsAt] Where it was done, while its stop is missing.
 */
function store(business, operation, row) {
  const { userId, at, stopId, placement = 0, services, byOffice, waitsAt } = row;
  const body = JSON.stringify({ ...operation, waitsAt });
  business.db.run(
    `INSERT INTO operations
      (id, stop_id, user_id, at, received_at, placement, services, by_office, body)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    ...[operation.id, stopId ?? null, userId, utcTimestamp(at), business.now(), placement],
    ...[services ? JSON.stringify(services) : null, byOffice ? 1 : 0, body],
  );
  if (stopId && definitionOf(operation)?.changesStatus) settle(business, stopId);
  const note = operation.type === 'unpin' && storedWork(business, operation.noteId);
  if (note && note.stopId && note.stopId !== stopId) logYard(business, note.stopId);
}

/**
 * A completion keeps its time and the services that its crew saw. One that finds the stop completed
 * already changes no services, and can be the earlier one only if its author had not seen the other.
 * @param {Business} business
 * @param {string} stopId
 * @param {number} at
 * @param {import('../../src/utils/rules/operationTable.js').TapContext} context
 */
function completionFacts(business, stopId, at, { services, readAt }) {
  const stop = stopById(business, stopId);
  const first = stop.status === 'completed' && decidingChange(stop);
  if (!first) return { at, services };
  const sql = 'SELECT received_at AS arrivedAt FROM operations WHERE id = ?';
  const [{ arrivedAt }] = business.db.all(sql, first.id);
  const wasUnseen = readAt !== undefined && Date.parse(readAt) <= arrivedAt;
  return { at: wasUnseen ? at : Math.max(at, Date.parse(first.at)), services: stop.services };
}

/**
 * @param {Business} business
 * @param {Input} input
 * @param {Sender} sender
 */
export function record(business, input, sender) {
  business.db.transaction(() => {
    const admitted = admit(business, input, sender);
    if (!admitted) return;
    const { operation, context, at, where } = admitted;
    const row = { userId: sender.user.id, at };
    const seen = operation.type === 'complete' ? context.services : undefined;
    if (!where || where.missing || !('stopId' in operation)) {
      store(business, operation, { ...row, services: seen, waitsAt: where?.place });
      if (where?.missing) noteMissingStop(business, where.missing);
      return;
    }
    const { stopId, type } = operation;
    const placement =
      where.place.number ?? placementAt(business, scheduledStop(business, stopId), where.place);
    const facts = type === 'complete' ? completionFacts(business, stopId, at, context) : {};
    store(business, operation, { ...row, stopId, placement, ...facts });
  });
}

/**
 * One commit for the batch; a refusal stops no other.
 * @param {Business} business
 * @param {(Input & { id: string })[]} inputs
 * @param {Sender} sender
 */
export function recordBatch(business, inputs, sender) {
  return business.db.transaction(() =>
    inputs.map((input) => {
      try {
        record(business, input, sender);
        return { id: input.id, refusal: null };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { id: input.id, refusal: error.message, code: error.code, params: error.params };
      }
    }),
  );
}

/**
 * The office's own work on a stop, on the placement in force. Asking for the status that a stop
 * already has changes nothing.
 * @param {Business} business
 * @param {Pick<User, 'id'>} admin
 * @param {{ stopId: string } & ({ type: 'reopen' | 'complete' } | { type: 'removePhoto', photoId: string } |
 *   { type: 'unpin', noteId: string } | { type: 'extra', service: string } |
 *   { type: 'removeExtra', extraId: string })} action
 * @returns {string | undefined} The operation's id.
 */
export function recordForOffice(business, admin, action) {
  return business.db.transaction(() => {
    const stop = stopById(business, action.stopId);
    if (action.type === 'reopen' && stop.status === 'scheduled') return;
    if (action.type === 'complete' && stop.status === 'completed') return;
    if (action.type === 'complete' && stop.date > latestToday(business)) throw refuse('futureStop');
    const at = business.now();
    const follows = decidingChange(stop)?.id ?? null;
    const tap = { id: randomUUID(), tappedAt: utcTimestamp(at), follows };
    const operation = valid(operationSchema, { ...action, ...tap });
    store(business, operation, {
      userId: admin.id,
      stopId: stop.id,
      at,
      placement: stop.placement,
      byOffice: true,
    });
    return operation.id;
  });
}
