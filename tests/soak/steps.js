/** Carries out a schedule's steps, and keeps the story of what was tapped and what happened. */
import { FATES } from '../simulation/radio.js';
import { DAY, MINUTE } from '../simulation/world.js';
import { credentialsOf } from '../support/business.js';
import { officeSteps } from './officeSteps.js';
import { hasAccount, serverSteps } from './serverSteps.js';
import { tapSteps } from './tapSteps.js';

export const newStory = () => ({
  /** Every tap, by its operation's id. */
  ledger: new Map(),
  /** Every id that a phone has asked for. */
  issuedIds: [],
  /** When each user's sessions were last ended, by the office or by a restore. */
  endedAt: new Map(),
  /** The user whom the office erased, and the operations that the server held at that time. */
  erased: null,
  wasRestored: false,
  restoredAt: -Infinity,
  /** The users whom a restore has lost, and the office has had to add again. */
  lostUserIds: new Set(),
  /** What the office has yet to do again after a restore. */
  redo: null,
  /** For each stop that a restore lost, the visit that the office has put its work on. */
  placedOn: new Map(),
  /** The same stops, with those whose placing a later restore has undone. */
  everPlaced: new Set(),
  stopsAdded: 0,
  /** The disk is full only for the phones, so that the office's steps take effect. */
  serverFullUntil: 0,
  isOfficeAtWork: false,
});

export function createSteps(t, world, story, morning, phones) {
  const { clock } = world;
  const startedAt = clock.now();

  function signIn(phone) {
    const { session, who } = phone;
    if (phone.phase !== 'signedOut' || phone.signingIn === session) return;
    if (!hasAccount(world, who)) return;
    phone.signingIn = session;
    // A failed sign-in is shown to the user, who tries again at a later step.
    session
      .signIn(credentialsOf(who))
      .catch(() => {})
      .then(() => (phone.signingIn = null));
  }

  function suspend({ phone }) {
    phone.trueClock.sleep();
    phone.suspend();
  }

  const steps = {
    ...tapSteps(world, story, morning),
    ...officeSteps(world, story, morning),
    ...serverSteps(t, world, story, morning),

    foreground: ({ phone }) => phone.foreground(),
    suspend,
    wait: ({ forMs }) => clock.pass(forMs),
    pocketPhones({ forMs }) {
      for (const phone of phones) suspend({ phone });
      // Work is taken in late for a week, and the schedules stay well within that.
      return clock.pass(clock.now() - startedAt < 2 * DAY ? forMs : MINUTE);
    },
    async changeUser({ phone, to }) {
      phone.who = to;
      phone.signedOutOnPurpose = true;
      if (phone.phase === 'signedIn') phone.session.signOut();
      await clock.pass(200);
      signIn(phone);
    },
    kill: ({ phone }) => phone.kill(),
    killAfterWrites: ({ phone, writes }) => (phone.writesUntilKilled = writes),
    failRequests: ({ phone, path, fate, times }) => phone.radio.fail(path, FATES[fate], times),
    loseSignal({ phone, fate, announced }) {
      phone.radio.fate = FATES[fate];
      if (announced) phone.announce(false);
    },
    regainSignal({ phone, announced }) {
      phone.radio.fate = FATES.fine;
      if (announced) phone.announce(true);
    },
    fillPhone({ phone, forMs }) {
      phone.diskFull = phone.wasEverFull = true;
      clock.after(forMs, () => (phone.diskFull = false));
    },
    setClock: ({ phone, errorMs }) => phone.trueClock.set(errorMs),
    setClockWhileClosed({ phone, errorMs, isKilled }) {
      if (isKilled) phone.kill();
      else suspend({ phone });
      phone.trueClock.set(errorMs);
    },
  };

  /** Whoever picks up a phone opens the app, and signs in if it asks. */
  async function pickUp(phone) {
    const wasOpen = phone.phase !== 'killed' && !phone.isSuspended;
    if (phone.phase === 'killed') {
      phone.trueClock.restart();
      phone.launch();
    } else if (phone.isSuspended) {
      phone.trueClock.sleep();
      phone.foreground();
    }
    if (!wasOpen) await clock.pass(150);
    if (phone.phase !== 'signedOut') return;
    signIn(phone);
    await clock.pass(400);
  }

  async function take(step) {
    const phone = phones[step.phone];
    if (phone) await pickUp(phone);
    story.isOfficeAtWork = !phone && !['wait', 'pocketPhones'].includes(step.name);
    await steps[step.name]({ ...step, phone });
    story.isOfficeAtWork = false;
    await clock.pass(step.pause);
  }

  return { take, pickUp };
}
