/** A phone's Firebase token is a column of its session, and so ends when that does. */

/** @import { Business } from '../db/business.js' */

/**
 * A phone has one token, whoever signs in on it, so the token leaves any earlier session.
 * @param {Business} business
 * @param {string} sessionId
 * @param {string} pushToken
 */
export function setPushToken(business, sessionId, pushToken) {
  business.db.transaction(() => {
    dropPushToken(business, pushToken);
    business.db.run('UPDATE tokens SET push_token = ? WHERE hash = ?', pushToken, sessionId);
  });
}

/**
 * @param {Business} business
 * @param {string} pushToken
 */
export function dropPushToken({ db }, pushToken) {
  db.run('UPDATE tokens SET push_token = NULL WHERE push_token = ?', pushToken);
}

/**
 * @param {Business} business
 * @param {string} crewId
 * @returns {{ sessionId: string, pushToken: string }[]}
 */
export const phonesOfCrew = ({ db, now }, crewId) =>
  db.all(
    `SELECT tokens.hash AS sessionId, tokens.push_token AS pushToken
     FROM users JOIN tokens ON tokens.user_id = users.id
     WHERE users.crew_id = ? AND users.deactivated_at IS NULL AND users.erased_at IS NULL
       AND tokens.push_token IS NOT NULL AND tokens.expires_at > ?`,
    crewId,
    now(),
  );
