/** The session's cookie is hidden from scripts, so only the server's answers tell of it. */
import { create } from 'zustand';

// Tells a session that ended from a first visit, which needs no explanation.
const HAD_SESSION = 'office.hadSession';

export const useSession = create(() => ({ signedIn: true, whyEnded: '' }));

let signIns = 0;

export const sessionNumber = () => signIns;

export function sessionStarted() {
  signIns += 1;
  useSession.setState({ signedIn: true, whyEnded: '' });
}

export function sessionWorks() {
  if (useSession.getState().signedIn) localStorage.setItem(HAD_SESSION, 'yes');
}

/** @param {string} why */
export function sessionEnded(why) {
  if (!useSession.getState().signedIn) return;
  useSession.setState({ signedIn: false, whyEnded: localStorage.getItem(HAD_SESSION) ? why : '' });
}

export function signedOut() {
  localStorage.removeItem(HAD_SESSION);
  sessionEnded('');
}
