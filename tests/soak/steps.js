/** Carries out a schedule's steps, and keeps the story of what was tapped and what happened. */
import { FATES } from '../simulation/radio.js';
import { credentialsOf } from '../support/business.js';
import { officeSteps } from './officeSteps.js';
import { tapSteps } from './tapSteps.js';

export function createSteps(world, picture, lastNight) {
  const { clock } = world;
  const story = {
    /** Every tap, by the id that the phone gave it. */
    ledger: new Map(),
    /** The users whose sessions the office ended, and those whose phones may have lost the token. */
    endedIds: new Set(),
    tokenlessIds: new Set(),
    erasedId: null,
    wasRestored: false,
    wasRearranged: false,
    serverFullUntil: 0,
  };

  world.onServerStart = () => {
    const { db } = world.business;
    const { run } = db;
    db.run = (sql, ...parameters) => {
      if (clock.now() >= story.serverFullUntil || !sql.startsWith('INSERT INTO operations'))
        return run(sql, ...parameters);
      throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
    };
  };
  world.onServerStart();

  function signIn(phone, who) {
    const { session } = phone;
    if (phone.phase !== 'signedOut' || phone.signingIn === session) return;
    phone.signingIn = session;
    // A failed sign-in is shown to the user, who tries again at a later step.
    session
      .signIn(credentialsOf(who))
      .catch(() => {})
      .then(() => (phone.signingIn = null));
  }

  const steps = {
    ...tapSteps(world, story, picture),
    ...officeSteps(world, story, lastNight),

    foreground: ({ phone }) => phone.foreground(),
    suspend({ phone }) {
      phone.trueClock.sleep();
      phone.suspend();
    },
    async changeUser({ phone, to }) {
      phone.who = to;
      phone.signedOutOnPurpose = true;
      if (phone.phase === 'signedIn') phone.session.signOut();
      await clock.pass(200);
      signIn(phone, to);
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
    fillServer: ({ forMs }) => (story.serverFullUntil = clock.now() + forMs),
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
    signIn(phone, phone.who);
    await clock.pass(400);
  }

  async function take(step, phones) {
    const phone = phones[step.phone];
    if (phone) await pickUp(phone);
    await steps[step.name]({ ...step, phone });
    await clock.pass(step.pause);
  }

  return { take, pickUp, story };
}
