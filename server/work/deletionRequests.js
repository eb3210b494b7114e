/** People's requests to have their account erased, which their phones send as operations. */

/**
 * @import { Business } from '../db/business.js'
 * @typedef {{ id: string, userId: string, createdAt: string, state: 'open' | 'done',
 *   displayName: string | null, email: string | null }} DeletionRequest
 */

const IS_REQUEST = "type = 'deletionRequest'";
const IS_UNDECLINED = `${IS_REQUEST}
  AND operations.id NOT IN (SELECT request_id FROM declined_deletions)`;

/**
 * Each person's first request that was not declined. It is done once their account is erased.
 * @param {Business} business
 * @returns {DeletionRequest[]}
 */
export const listDeletionRequests = ({ db }) =>
  db.all(`
    SELECT operations.id, user_id AS userId, min(at) AS createdAt, display_name AS displayName, email,
      iif(erased_at IS NULL, 'open', 'done') AS state
    FROM operations JOIN users ON users.id = user_id
    WHERE ${IS_UNDECLINED} GROUP BY user_id ORDER BY createdAt`);

/**
 * @param {Business} business
 * @param {string} userId
 */
export const hasAskedForDeletion = (business, userId) =>
  listDeletionRequests(business).some((request) => request.userId === userId);

/**
 * Declines this request with its repeats. Declining it again leaves a later request open.
 * @param {Business} business
 * @param {string} id
 * @returns {boolean} False if there is no such request.
 */
export function declineDeletionRequest({ db }, id) {
  db.run(
    `INSERT INTO declined_deletions (request_id, user_id) SELECT id, user_id FROM operations
    WHERE ${IS_UNDECLINED} AND user_id = (SELECT user_id FROM operations WHERE id = ? AND ${IS_UNDECLINED})`,
    id,
  );
  return db.all('SELECT 1 FROM declined_deletions WHERE request_id = ?', id).length > 0;
}
