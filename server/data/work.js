/** Records operations, each at most once. */
import { addDays, dateOf, utcTimestamp } from '../../src/utils/rules/dates.js';
import { recordSchema } from '../../src/utils/rules/operations.js';
import { FUTURE_STOP, refusalOf } from '../../src/utils/rules/stops.js';
import { Refusal, valid } from '../Refusal.js';
import { mayWorkOn } from './accounts.js';
import { stopToJudge } from './stops.js';

/**
 * @import { Operation, PhotoOperation } from '../../src/utils/rules/operations.js'
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Business } from './business.js'
 * @typedef {PhotoOperation & { remoteHandle: string }} StoredPhoto
 * @typedef {{ user: User, receivedAt: number, sentAt?: string }} Sender
 *   `sentAt` is the phone's clock at the moment that the server's showed `receivedAt`.
 */

// Far beyond any real stop. It bounds the replay that every read does.
const OPERATIONS_PER_STOP = 500;

/** @param {Operation} operation @param {Sender} sender */
function trueTapTime({ tappedAt }, { receivedAt, sentAt }) {
  const clockError = sentAt ? Date.parse(sentAt) - receivedAt : 0;
  return utcTimestamp(Math.max(0, Math.min(Date.parse(tappedAt) - clockError, receivedAt)));
}

/**
 * Throws a Refusal unless the operation is allowed. False for a repeat, which needs no recording.
 * @param {Business} business
 * @param {Operation} operation
 * @param {User} user
 */
export function admit(business, operation, user) {
  const [known] = business.db.all(
    'SELECT user_id, body FROM operations WHERE id = ?',
    operation.id,
  );
  if (known) {
    if (known.user_id === user.id && known.body === JSON.stringify(operation)) return false;
    throw new Refusal('conflict', 'Different work was already recorded under this id.');
  }
  if (operation.type === 'deletionRequest') return true;
  // Only the office's own route can make one.
  if (operation.type === 'reopen') return true;

  const { stop, crewId } = stopToJudge(business, operation);
  if (!mayWorkOn(business, user, { crewId, date: stop.date })) {
    throw new Refusal('forbidden', "This stop is on another crew's route.");
  }
  // The phone decides what today is, up to the latest date that any time zone can have.
  const latestToday = addDays(dateOf(utcTimestamp(business.now())), 1);
  const refusal = stop.date > latestToday ? FUTURE_STOP : refusalOf(stop, operation, user);
  if (refusal) throw new Refusal('invalid', refusal);
  const [{ count }] = business.db.all(
    'SELECT count(*) AS count FROM operations WHERE stop_id = ?',
    stop.id,
  );
  if (count >= OPERATIONS_PER_STOP) {
    throw new Refusal(
      'invalid',
      `A stop holds at most ${OPERATIONS_PER_STOP} photos, notes and changes.`,
    );
  }
  return true;
}

/** @param {Business} business @param {Operation} operation @param {Sender} sender */
export function record(business, operation, sender) {
  business.db.transaction(() => {
    if (!admit(business, operation, sender.user)) return;
    business.db.run(
      'INSERT INTO operations (id, stop_id, user_id, at, body) VALUES (?, ?, ?, ?, ?)',
      operation.id,
      'stopId' in operation ? operation.stopId : null,
      sender.user.id,
      trueTapTime(operation, sender),
      JSON.stringify(operation),
    );
  });
}

/** One commit for the batch; a refusal stops no other. @param {Business} business @param {{ id: string }[]} records @param {Sender} sender */
export function recordBatch(business, records, sender) {
  return business.db.transaction(() =>
    records.map((input) => {
      try {
        record(business, valid(recordSchema, input), sender);
        return { id: input.id, refusal: null };
      } catch (error) {
        if (error instanceof Refusal) return { id: input.id, refusal: error.message };
        throw error;
      }
    }),
  );
}

/** @param {Business} business @param {string} id @returns {{ photo: StoredPhoto, crewId: string }} */
export function photoById({ db }, id) {
  const sql = `SELECT body, crew_id FROM operations JOIN stops ON stops.id = stop_id
    WHERE operations.id = ? AND body ->> 'type' = 'photo'`;
  const [row] = db.all(sql, id);
  if (!row) throw new Refusal('notFound', 'The server does not know this photo.');
  return { photo: JSON.parse(row.body), crewId: row.crew_id };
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
    WHERE stop_id IS NULL GROUP BY user_id ORDER BY createdAt`);
