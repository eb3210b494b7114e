/** Carries out a schedule's steps, and keeps the ledger of what was tapped and what was confirmed. */
import { changeUser } from '../../server/data/accounts.js';
import { revokeAllTokens } from '../../server/data/tokens.js';
import { localDate } from '../../src/utils/rules/dates.js';
import { FATES } from '../simulation/radio.js';
import { credentialsOf, emailOf, yards } from '../support/business.js';
import { STOPS_A_DAY } from './schedules.js';

/** From yesterday on, since a wrong clock can show either neighbour of today. */
export const DAYS = [-1, 0, 1, 2];
export const ROWS = DAYS.flatMap((day) => yards(STOPS_A_DAY, { day }));

export function createSteps(world, picture) {
  const { clock, business } = world;
  /** Every tap, by the id that the phone gave it. */
  const ledger = new Map();
  const revoked = new Set();

  /** Taps are not awaited, so they overlap with each other and with every fault. */
  function tap(phone, expected, action) {
    phone.lastId = null;
    const saving = action(phone.crew);
    const id = phone.lastId;
    const entry = { ...expected, id, phone, userId: phone.shown.user.id, tappedAt: clock.now() };
    if (id) ledger.set(id, entry);
    saving.then(
      () => (entry.confirmed = true),
      () => (entry.rejected = true),
    );
    return entry;
  }

  const onStop = (step) => (fields) => {
    const { shown } = fields.phone;
    const stops = shown?.stopsByDate.get(shown.today) ?? [];
    if (stops.length > 0) return step({ ...fields, stopId: stops[fields.stop % stops.length].id });
  };
  const complete = ({ phone, stopId }) =>
    tap(phone, { type: 'complete', stopId }, (crew) => crew.complete(stopId));

  async function officeRoute() {
    const date = localDate(clock.now());
    const [crew] = (await world.office('GET', `/day?date=${date}`)).json().crews;
    return { date, crewId: crew.id, stops: crew.stops };
  }

  let serverFullUntil = 0;
  const { run } = business.db;
  business.db.run = (sql, ...parameters) => {
    if (clock.now() >= serverFullUntil || !sql.startsWith('INSERT INTO operations'))
      return run(sql, ...parameters);
    throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
  };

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
    complete: onStop(complete),
    completeThenUndo: onStop(async ({ phone, stopId, afterMs }) => {
      const { crew } = phone;
      const completion = complete({ phone, stopId });
      await clock.pass(afterMs);
      if (!completion.confirmed || phone.crew !== crew) return;
      tap(phone, { type: 'undo', stopId, completionId: completion.id }, () =>
        crew.undo(stopId, completion.id),
      );
    }),
    skip: onStop(({ phone, stopId }) => {
      const form = { reason: 'Other', detail: `Reason ${ledger.size}` };
      tap(phone, { type: 'skip', stopId, ...form }, (crew) => crew.skip(stopId, form));
    }),
    note: onStop(({ phone, stopId }) => {
      const text = `Note ${ledger.size} <b>é🌱</b>`;
      tap(phone, { type: 'note', stopId, text }, (crew) => crew.addNote(stopId, text));
    }),
    photo: onStop(({ phone, stopId, phase }) => {
      // Bytes after a JPEG's end leave it valid, and make each photo its own.
      const bytes = Buffer.concat([picture, Buffer.from(`${ledger.size}`)]);
      tap(phone, { type: 'photo', stopId, phase, bytes }, (crew) =>
        crew.addPhoto(stopId, phase, bytes),
      );
    }),
    requestDeletion: ({ phone }) =>
      phone.crew && tap(phone, { type: 'deletionRequest' }, (crew) => crew.requestDeletion()),

    foreground: ({ phone }) => phone.foreground(),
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
      phone.diskFull = true;
      clock.after(forMs, () => (phone.diskFull = false));
    },
    setClock({ phone, errorMs }) {
      phone.clockErrorMs = errorMs;
      world.aClockWasSet = true;
    },

    fillServer: ({ forMs }) => (serverFullUntil = clock.now() + forMs),
    expireAccessTokens: () => business.db.run("DELETE FROM tokens WHERE kind = 'access'"),
    revokeSessions({ who }) {
      revoked.add(world.user(who).id);
      revokeAllTokens(business, world.user(who).id);
    },
    moveToOtherCrew: ({ who }) => changeUser(business, emailOf(who), { crew: 'Elm' }),
    async reorder({ stop }) {
      const { stops, ...route } = await officeRoute();
      const ids = stops.map(({ id }) => id);
      await world.office('PUT', '/order', {
        ...route,
        stopIds: [...ids.slice(stop), ...ids.slice(0, stop)],
      });
    },
    async reopen({ stop }) {
      const finished = (await officeRoute()).stops.filter(({ status }) => status !== 'scheduled');
      if (finished.length === 0 || clock.now() < serverFullUntil) return;
      await world.office('PUT', `/stops/${finished[stop % finished.length].id}/reopen`);
    },
    loadSheetWithout: ({ stop }) =>
      world.load(ROWS.filter(({ Customer }) => Customer !== `Yard ${stop + 1}`)),
  };

  async function take(step, phones) {
    const phone = phones[step.phone];
    // Whoever picks up a phone opens the app, and signs in if it asks.
    if (phone?.phase === 'killed') {
      phone.launch();
      await clock.pass(150);
    }
    if (phone?.phase === 'signedOut') {
      signIn(phone, phone.who);
      await clock.pass(400);
    }
    await steps[step.name]({ ...step, phone });
    await clock.pass(step.pause);
  }

  return { take, ledger, revoked, freeServer: () => (serverFullUntil = 0) };
}
