/** All the work that need not be on the server in the end, and why the product cannot bring it. */

export const signedInBeforeRestore = (story, phone, userId) =>
  phone.signedInAt[userId] <= story.restoredAt;

/**
 * A restore ends every session, and an erased person can never sign in again. So their phone wipes
 * the copies that it had not yet sent again, and whatever it has no session left to send.
 */
export const isStranded = (story, { userId, phone, isLostByServer }) =>
  userId === story.erased?.userId &&
  (isLostByServer || signedInBeforeRestore(story, phone, userId));

/** A photo that the office has erased is not to come back after a restore. */
export const isExcused = (story, tap) =>
  (isStranded(story, tap) && !story.erased.heldIds.has(tap.id)) ||
  (tap.wasErased && tap.isLostByServer);

/** The work that must be on the server. */
export const isOwed = (story, tap) => (tap.confirmed || tap.isSaved) && !isExcused(story, tap);

/** A full phone gives up the files of its copies, to make room for new work. */
export const isFileExcused = (story, tap) =>
  (tap.isLostByServer && (tap.isFileGivenUp || tap.wasErased)) || isStranded(story, tap);

/** A tap has nothing to amend if that work is excused. It then stays in the queue, with the reason. */
export function amendsLostWork(story, tap) {
  const target = story.ledger.get(tap?.target);
  return target !== undefined && isExcused(story, target);
}
