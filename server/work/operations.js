/** Records operations, each at most once. */
import { randomUUID } from 'node:crypto';
import { addDays, dateOf, utcTimestamp } from '../../src/utils/rules/dates.js';
import {
  contextSchema,
  definitionOf,
  meaningOf,
  operationSchema,
  refusalOf,
  targetOf,
} from '../../src/utils/rules/operationTable.js';
import { decidingChange } from '../../src/utils/rules/stops.js';
import { Refusal, refuse, valid } from '../Refusal.js';
import { placementsOf } from '../schedule/stops.js';
import { accountsWhere } from '../accounts/accounts.js';
import { standingsAt } from '../accounts/standings.js';
import { settle, stopById, stopToJudge } from './stops.js';
import { trueTapTime } from './tapTime.js';

/**
 * @import { HoursOperation, Operation, StopOperation, TapContext } from '../../src/utils/rules/operationTable.js'
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from '../db/business.js'
 * @typedef {import('./tapTime.js').Delivery & { user: User }} Sender
 * @typedef {{ type?: unknown, context?: unknown }} Input An operation as it arrived.
 * @typedef {{ operation: Operation, userId: string, at: number, placement: number, services?: string[], byOffice?: boolean }} Admitted
 */

// Far beyond any real stop. It bounds the replay that every read does.
const OPERATIONS_PER_STOP = 500;

/**
 * The phone decides what today is, up to the latest date that any time zone can have.
 * @param {Business} business
 */
const latestToday = ({ now }) => addDays(dateOf(utcTimestamp(now())), 1);

/**
 * The placement that the work was done on: the one on screen, or else the latest that had begun.
 * @param {Business} business
 * @param {StopOperation} operation
 * @param {TapContext} context
 * @param {User} user
 * @param {number} at
 */
function judge(business, operation, context, user, at) {
  const stop = stopToJudge(business, operation.stopId, targetOf(operation));
  const standings = standingsAt(business, user, at, context.readAt);
  const theirs = placementsOf(business, stop.id).flatMap((placement) => {
    const { crewId, date } = placement;
    const roles = standings
      .filter((one) => one.crewId === crewId && date <= (one.lastDate ?? date))
      .map(({ role }) => role);
    return roles.length > 0
      ? { ...placement, role: roles.includes('lead') ? 'lead' : roles[0] }
      : [];
  });
  if (theirs.length === 0) throw refuse('otherCrew');

  const begun = theirs
    .filter(({ date }) => date <= dateOf(operation.tappedAt) && date <= latestToday(business))
    .sort(
      (a, b) =>
        a.date.localeCompare(b.date) ||
        Number(a.number === stop.placement) - Number(b.number === stop.placement),
    );
  const onScreen = begun.filter(({ number }) => number === context.placement);
  const verdicts = [...onScreen, ...begun.reverse()].map(({ number, date, role }) => ({
    number,
    refusal: refusalOf({ ...stop, date }, operation, { id: user.id, role }),
  }));
  const placement = verdicts.find(({ refusal }) => !refusal);
  if (!placement) throw refuse(verdicts[0]?.refusal ?? 'futureStop');

  const counting = 'SELECT count(*) AS count FROM operations WHERE stop_id = ?';
  if (business.db.all(counting, stop.id)[0].count >= OPERATIONS_PER_STOP) {
    throw refuse('stopFull', { limit: OPERATIONS_PER_STOP });
  }
  return placement.number;
}

/**
 * @param {Business} business
 * @param {HoursOperation} operation
 * @param {TapContext} context
 * @param {User} user
 * @param {number} at
 */
function judgeHours(business, { personId }, context, user, at) {
  const roles = standingsAt(business, user, at, context.readAt);
  if (roles.length === 0) throw refuse('noCrew');
  if (personId === user.id) return;
  const led = roles.filter(({ role }) => role === 'lead').map(({ crewId }) => crewId);
  if (led.length === 0) throw refuse('leadsHours');
  const [person] = accountsWhere(business, 'users.id = ?', personId);
  const crews = person ? standingsAt(business, person.user, at, context.readAt) : [];
  if (!crews.some(({ crewId }) => led.includes(crewId))) throw refuse('notOnCrew');
}

/**
 * A completion keeps the services that its crew saw, unless it finds the stop completed already.
 * @param {Business} business
 * @param {string} stopId
 * @param {TapContext} context
 */
function servicesDone(business, stopId, context) {
  const stop = stopById(business, stopId);
  return stop.status === 'completed' ? stop.services : context.services;
}

/**
 * Throws a Refusal unless the operation is allowed. Null for a repeat, which needs no recording.
 * @param {Business} business
 * @param {Input} input
 * @param {Sender} sender
 * @returns {Admitted | null}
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
  const placement = 'stopId' in operation ? judge(business, operation, context, user, at) : 0;
  if (operation.type === 'hours') judgeHours(business, operation, context, user, at);
  const services =
    operation.type === 'complete' ? servicesDone(business, operation.stopId, context) : undefined;
  return { operation, userId: user.id, at, placement, services };
}

/**
 * @param {Business} business
 * @param {Admitted} admitted
 */
function store(business, { operation, userId, at, placement, services, byOffice }) {
  const stopId = 'stopId' in operation ? operation.stopId : null;
  business.db.run(
    `INSERT INTO operations (id, stop_id, user_id, at, placement, services, body, by_office)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    ...[operation.id, stopId, userId, utcTimestamp(at), placement],
    ...[services ? JSON.stringify(services) : null, JSON.stringify(operation), byOffice ? 1 : 0],
  );
  if (stopId && definitionOf(operation)?.changesStatus) settle(business, stopId);
}

/**
 * @param {Business} business
 * @param {Input} input
 * @param {Sender} sender
 */
export function record(business, input, sender) {
  business.db.transaction(() => {
    const admitted = admit(business, input, sender);
    if (admitted) store(business, admitted);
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
 * @param {User} admin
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
    store(business, { operation, userId: admin.id, at, placement: stop.placement, byOffice: true });
    return operation.id;
  });
}

/**
 * Each person's first request. It is done once their account is erased.
 * @param {Business} business
 * @returns {{ id: string, userId: string, createdAt: string, state: 'open' | 'done',
 *   displayName: string | null, email: string | null }[]}
 */
export const listDeletionRequests = ({ db }) =>
  db.all(`
    SELECT operations.id, user_id AS userId, min(at) AS createdAt, display_name AS displayName, email,
      iif(email IS NULL, 'done', 'open') AS state
    FROM operations JOIN users ON users.id = user_id
    WHERE type = 'deletionRequest' GROUP BY user_id ORDER BY createdAt`);
