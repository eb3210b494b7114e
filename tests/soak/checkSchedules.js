import assert from 'node:assert/strict';
import fc from 'fast-check';
import { changeUser } from '../../server/accounts/accounts.js';
import { createWorld, HOUR, MINUTE, MORNING, seedWorld } from '../simulation/world.js';
import { jpeg } from '../support/apiClient.js';
import { emailOf } from '../support/business.js';
import { withCleanUp } from '../support/withCleanUp.js';
import { ROWS } from './officeSteps.js';
import {
  checkLeftovers,
  checkRoute,
  checkServer,
  checkWiped,
  isBeyondReach,
  officeStops,
  watchPhone,
} from './promises.js';
import { schedules, USERS } from './schedules.js';
import { createSteps } from './steps.js';
import { followClock } from './trueClock.js';

const LONGER_THAN_ANY_BACKOFF = 12 * MINUTE;

/** Only a restore can take away what work depends on: a stop, a move, a role or an earlier tap. */
function canNeverBeSent(world, story, { state, operation, problem }) {
  if (state !== 'failed' || !story.wasRestored) return false;
  if (problem.code === 'unknownStop') {
    return world.business.db.all('SELECT 1 FROM stops WHERE id = ?', operation.stopId).length === 0;
  }
  return story.wasRearranged || !['complete', 'skip', 'note', 'photo'].includes(operation.type);
}

/** Ends every fault without telling the apps, and sees them recover by themselves. */
async function calmDown(world, phones, { story, pickUp }) {
  story.serverFullUntil = 0;
  for (const phone of phones) {
    Object.assign(phone, { diskFull: false, writesUntilKilled: Infinity });
    phone.radio.heal();
    await pickUp(phone);
  }
  await world.clock.pass(LONGER_THAN_ANY_BACKOFF);

  const office = await officeStops(world);
  for (const phone of phones.filter(({ shown }) => shown)) {
    const isSpentPhoto = ({ operation, problem }) =>
      operation.type === 'photo' && problem && problem.code !== 'unknownStop';
    const stuck = phone.shown.unsent.filter(
      (entry) =>
        entry.state === 'queued' || !(isSpentPhoto(entry) || canNeverBeSent(world, story, entry)),
    );
    assert.deepEqual(stuck, [], 'The queue did not drain by itself');
    if (phone.shown.unsent.length === 0) checkRoute(phone, office);
  }
}

/** Has each user take their turn on each phone, and deal with what is left in its queue. */
async function takeTurns(world, phones, story, users) {
  const { clock } = world;
  for (const who of users) {
    await changeUser(world.business, emailOf(who), { crew: 'Oak', active: true });
  }
  for (const phone of phones) {
    for (const who of users) {
      const { id } = world.user(who);
      const hasWork = [...phone.storage.keys()].some((key) => key.includes(id));
      if (phone.shown?.user.id !== id) {
        if (!hasWork) continue;
        phone.signedOutOnPurpose = true;
        await clock.finish(phone.session.signOut());
        await phone.signIn(who);
      }
      // A photo first, and then what was done to it.
      for (let round = 0; round < 2 && phone.shown.unsent.length > 0; round++) {
        await clock.finish(phone.crew.retryAll());
        await clock.pass(10_000);
      }
      for (const entry of phone.shown.unsent.filter((one) => canNeverBeSent(world, story, one))) {
        await clock.finish(phone.crew.discard(entry.operation.id));
        await clock.pass(1_000);
      }
      await clock.finish(phone.crew.refetch());
      checkLeftovers(phone);
    }
  }
  await clock.pass(1_000);
}

async function play(t, schedule, { seedDir, lastNight, picture }) {
  const start = MORNING + (schedule.startHour - 8) * HOUR;
  const world = await createWorld(t, { seedDir, start });
  const users = USERS.map((who) => [who, world.user(who).id]);
  const steps = createSteps(world, picture, lastNight);
  const { story } = steps;
  const violations = new Set();
  const phones = [];
  for (const [n, who] of USERS.entries()) {
    const phone = await world.phoneOf(who);
    Object.assign(phone, { who, trueClock: followClock(world, phone) });
    watchPhone(world, phone, story, violations);
    phone.trueClock.set(schedule.clockErrors[n]);
    await world.clock.pass(1);
    phone.foreground();
    phones.push(phone);
  }
  await world.clock.pass(500);

  for (const step of schedule.steps) await steps.take(step, phones);
  assert.deepEqual([...violations], []);
  await calmDown(world, phones, steps);
  for (const phone of story.erasedId ? phones : []) {
    const isReached = !isBeyondReach(story, story.erasedId, phone);
    if (isReached) checkWiped(phone, story.erasedId);
  }
  const remaining = users.filter(([, id]) => id !== story.erasedId).map(([who]) => who);
  await takeTurns(world, phones, story, remaining);

  const office = await officeStops(world);
  for (const phone of phones.filter(({ shown }) => shown)) checkRoute(phone, office);
  await checkServer(world, story, office);
  assert.deepEqual([...violations], []);
  return [...story.ledger.values()].filter((tap) => tap.confirmed).length;
}

/** Rejects with the smallest schedule that breaks a promise. Gives the count of confirmed taps. */
export function checkSchedules({ seed, count }) {
  return withCleanUp(async (run) => {
    // Last night's backup is from before today's sheet was loaded.
    const lastNight = await seedWorld(
      run,
      ROWS.filter(({ day }) => day < 0),
    );
    const morning = await createWorld(run, { seedDir: lastNight });
    morning.load(ROWS);
    const props = { lastNight, seedDir: await morning.backUp(), picture: await jpeg() };
    let confirmed = 0;

    const holds = async (schedule) => {
      confirmed += await withCleanUp((t) => play(t, schedule, props));
    };
    await fc.assert(fc.asyncProperty(schedules, holds), {
      seed,
      numRuns: count,
      includeErrorInReport: true,
    });
    return confirmed;
  });
}
