/** The roles in which a phone's work can have been done, and the days that each covers. */
import { addDays } from '../../src/utils/rules/dates.js';
import { WEEK_DAYS } from '../../src/utils/rules/limits.js';
import { formerRolesOf, LATE_WORK_MS } from '../accounts/formerRoles.js';
import { businessDate } from '../db/settings.js';

/**
 * @import { User } from '../../src/utils/rules/snapshot.js'
 * @import { Session } from '../accounts/tokens.js'
 * @import { Business } from '../db/business.js'
 * @typedef {{ crewId: string, role: User['role'], days?: { from: string, to: string } }} Role
 */

/**
 * The days that a read at this time gives a phone: its own, and one more each way for time zones.
 * @param {Business} business
 * @param {number} [at]
 */
export function presentDays(business, at) {
  const today = businessDate(business, at);
  return { from: addDays(today, -2), to: addDays(today, WEEK_DAYS) };
}

/** @type {(role: Pick<Role, 'days'>, date: string) => boolean} */
export const covers = ({ days }, date) => !days || (date >= days.from && date <= days.to);

/**
 * A phone without signal cannot know that a role or a session has ended. So each still counts for
 * the days that the server last gave that phone, and for no others, whatever the phone says.
 * @param {Business} business
 * @param {{ user: User, session: Session }} caller
 * @param {number} at The tap's true time.
 * @param {string} [readAt] When the phone says that it had last read.
 * @returns {Role[]}
 */
export function rolesAt(business, { user, session }, at, readAt) {
  const former = formerRolesOf(business, user.id)
    .filter(({ crewId, endedAt, toldAt }) => {
      // A client that does not say what it knew loses nothing by a move to another crew.
      const wasMoved = user.crewId !== null && user.crewId !== crewId;
      const didNotKnow = readAt ? Date.parse(readAt) <= endedAt : wasMoved;
      const lateSince = user.crewId === null ? endedAt : (toldAt ?? Infinity);
      return (at < endedAt || didNotKnow) && business.now() <= lateSince + LATE_WORK_MS;
    })
    .map(({ crewId, role, endedAt, lastReads }) => {
      // A session that began later may be sending what the last one left on the phone.
      const lastRead =
        lastReads[session.id] ?? (Math.max(0, ...Object.values(lastReads)) || endedAt);
      return { crewId, role, days: presentDays(business, lastRead) };
    });
  if (user.crewId === null) return former;
  const { endedAt, seenAt } = session;
  const days = endedAt === null ? undefined : presentDays(business, seenAt ?? endedAt);
  return [{ crewId: user.crewId, role: user.role, days }, ...former];
}
