import assert from 'node:assert/strict';
import fc from 'fast-check';
import { changeUser } from '../../server/data/accounts.js';
import { createWorld, HOUR, MINUTE, MORNING, seedWorld } from '../simulation/world.js';
import { jpeg } from '../support/apiClient.js';
import { emailOf } from '../support/business.js';
import { withCleanUp } from '../support/withCleanUp.js';
import { checkPhone, checkServer, watchPhone } from './promises.js';
import { schedules, USERS } from './schedules.js';
import { createSteps, ROWS } from './steps.js';

const LONGER_THAN_ANY_BACKOFF = 15 * MINUTE;

/** Ends every fault without telling the apps, then has each user take their turn on each phone. */
async function calmDown(world, phones, steps) {
  const { clock } = world;
  steps.freeServer();
  for (const who of USERS) await changeUser(world.business, emailOf(who), { crew: 'Oak' });
  for (const phone of phones) {
    Object.assign(phone, { diskFull: false, writesUntilKilled: Infinity });
    phone.radio.heal();
    if (phone.phase === 'killed') phone.launch();
  }
  await clock.pass(LONGER_THAN_ANY_BACKOFF);

  for (const phone of phones) {
    const stuck = phone.shown?.unsent.filter(
      ({ state, operation }) => state !== 'failed' || operation.type !== 'photo',
    );
    assert.deepEqual(stuck ?? [], [], 'The queue did not drain by itself');
    phone.foreground();
    await clock.pass(1_000);
    const stays = USERS.find((who) => world.user(who).id === phone.shown?.user.id);
    for (const who of new Set([stays ?? USERS[0], ...USERS])) {
      if (who !== stays) {
        phone.signedOutOnPurpose = true;
        await clock.finish(phone.session.signOut());
        await phone.signIn(who);
      }
      for (const { operation } of phone.shown.unsent) {
        if (operation.type === 'photo') phone.crew.retry(operation.id);
      }
      await clock.pass(MINUTE);
      await clock.finish(phone.crew.refetch());
      await checkPhone(world, phone);
    }
  }
  for (const phone of phones) {
    await clock.finish(phone.crew.refetch());
    await checkPhone(world, phone);
  }
}

/** Rejects with the smallest schedule that breaks a promise. Gives the count of confirmed taps. */
export function checkSchedules({ seed, count }) {
  return withCleanUp(async (run) => {
    const [seedDir, picture] = await Promise.all([seedWorld(run, ROWS), jpeg()]);
    let confirmed = 0;

    const play = (schedule) =>
      withCleanUp(async (t) => {
        const world = await createWorld(t, {
          seedDir,
          start: MORNING + (schedule.startHour - 8) * HOUR,
        });
        const steps = createSteps(world, picture);
        const violations = new Set();
        const phones = [];
        for (const [n, who] of USERS.entries()) {
          const phone = await world.phoneOf(who);
          Object.assign(phone, { who, clockErrorMs: schedule.clockErrors[n] });
          watchPhone(world, phone, steps, violations);
          phone.foreground();
          phones.push(phone);
        }
        await world.clock.pass(500);

        for (const step of schedule.steps) await steps.take(step, phones);
        assert.deepEqual([...violations], []);
        await calmDown(world, phones, steps);
        await checkServer(world, steps.ledger);
        assert.deepEqual([...violations], []);
        confirmed += [...steps.ledger.values()].filter((tap) => tap.confirmed).length;
      });

    await fc.assert(fc.asyncProperty(schedules, play), {
      seed,
      numRuns: count,
      includeErrorInReport: true,
    });
    return confirmed;
  });
}
