/** @import { CrewSync } from '../sync/crewSync.js' */

/**
 * Runs `begin` for each session, and what it returns when that session is over.
 * @param {import('./session.js').Session} session
 * @param {(crew: CrewSync) => () => void} begin
 */
export function whileSignedIn({ store }, begin) {
  /** @type {{ crew: CrewSync, end: () => void } | null} */
  let current = null;

  function follow() {
    const state = store.getState();
    const crew = state.phase === 'signedIn' ? state.crew : undefined;
    if (crew === current?.crew) return;
    current?.end();
    current = crew ? { crew, end: begin(crew) } : null;
  }

  store.subscribe(follow);
  follow();
}
