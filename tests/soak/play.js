/** Plays one schedule, lets things calm down, and rejects if a promise was broken. */
import assert from 'node:assert/strict';
import { changeUser } from '../../server/accounts/accounts.js';
import { idFrom } from '../../server/db/ids.js';
import { createWorld, HOUR, MINUTE, MORNING } from '../simulation/world.js';
import { emailOf } from '../support/business.js';
import { amendsLostWork } from './excuses.js';
import { USERS } from './morning.js';
import {
  checkDrained,
  checkOutboxEmpty,
  checkRoute,
  checkWiped,
  leftOverFiles,
  watchPhone,
} from './phoneChecks.js';
import { checkServer } from './serverChecks.js';
import { hasAccount } from './serverSteps.js';
import { createSteps, newStory } from './steps.js';
import { followSaves } from './tapSteps.js';
import { followClock } from './trueClock.js';

const LONGER_THAN_ANY_BACKOFF = 12 * MINUTE;
const LONGER_THAN_A_READ = 500;

/** Lets time pass until a check holds, in ever longer waits, and no longer than any backoff. */
async function eventually({ clock }, check) {
  const giveUpAt = clock.now() + LONGER_THAN_ANY_BACKOFF;
  for (let waitMs = 2_000; clock.now() < giveUpAt; waitMs *= 3) {
    await clock.pass(Math.min(waitMs, giveUpAt - clock.now()));
    try {
      return check();
    } catch {
      // Only the last look counts.
    }
  }
  // The wait may have ended just as a phone began its midnight read.
  await clock.pass(LONGER_THAN_A_READ);
  return check();
}

/** Ends every fault without telling the apps, and sees them recover by themselves. */
async function calmDown(world, phones, story, { pickUp }) {
  story.serverFullUntil = 0;
  story.redo?.();
  for (const phone of phones) {
    Object.assign(phone, { diskFull: false, writesUntilKilled: Infinity });
    phone.radio.heal();
    await pickUp(phone);
  }
  const allArrivedAt = Math.max(...phones.map(({ radio }) => radio.allArrivedAt));
  await world.clock.pass(Math.max(0, allArrivedAt - world.clock.now()));
  await eventually(world, () => {
    for (const phone of phones) {
      assert.ok(!phone.signingIn || phone.signingIn !== phone.session, 'A sign-in never ended');
      if (phone.shown) checkDrained(world, phone, story);
    }
  });
  if (!story.erased) return;
  // A phone on which someone else is signed in asks who was erased each time that it is opened.
  await eventually(world, () => {
    for (const phone of phones) phone.foreground();
    for (const phone of phones) checkWiped(phone, story.erased.userId);
  });
}

/** Has each user take their turn on each phone that holds work of theirs, and press Retry. */
async function takeTurns(world, phones, story, userIds) {
  const { clock } = world;
  const users = USERS.filter((who) => hasAccount(world, who));
  const hasWork = (phone, userId) =>
    phone.outboxKeys().some((key) => key.includes(userId)) ||
    [...story.ledger.values()].some(
      (tap) => tap.phone === phone && tap.userId === userId && tap.isLostByServer,
    );
  const turns = phones.flatMap((phone) =>
    users
      .filter((who) => phone.shown?.user.id === userIds[who] || hasWork(phone, userIds[who]))
      .map((who) => ({ phone, who })),
  );

  async function takeTurn({ phone, who }) {
    if (phone.shown?.user.id !== userIds[who]) {
      await changeUser(world.business, emailOf(who), { crew: 'Oak', active: true });
      phone.signedOutOnPurpose = true;
      await clock.finish(phone.session.signOut());
      await phone.signIn(who);
    }
    // A photo first, and then what was done to it.
    for (let round = 0; round < 2 && phone.shown.unsent.length > 0; round++) {
      await clock.finish(phone.crew.retryAll());
      await clock.pass(10_000);
    }
    return phone.shown.unsent.length === 0;
  }

  async function endTurn({ phone }) {
    if (phone.outboxKeys().length > 0) await clock.finish(phone.crew.refetch());
    checkOutboxEmpty(phone);
    if (leftOverFiles(phone).length === 0) return;
    // The files of a photo that was not saved may stay until the next start.
    await clock.finish(phone.launch());
    await clock.pass(2_000);
    assert.deepEqual(leftOverFiles(phone), [], 'Photo files are left over');
  }

  // One person's tap may amend another's, which is back only after that other's turn.
  const waiting = [];
  for (const turn of turns) {
    if (await takeTurn(turn)) await endTurn(turn);
    else waiting.push(turn);
  }
  for (const turn of waiting) {
    await takeTurn(turn);
    for (const { operation } of turn.phone.shown.unsent) {
      if (!amendsLostWork(story, story.ledger.get(operation.id))) continue;
      await clock.finish(turn.phone.crew.discard(operation.id));
    }
    await endTurn(turn);
  }
}

/** Gives counts of what the schedule came to. */
export async function play(t, schedule, morning) {
  const story = { ...newStory(), daysKept: schedule.daysKept };
  const { issuedIds } = story;
  const world = await createWorld(t, {
    server: morning.server,
    start: MORNING + (schedule.startHour - 8) * HOUR,
    // The same ids each time, so that a schedule plays the same way again.
    newId: () => issuedIds[issuedIds.push(idFrom('tap', issuedIds.length)) - 1],
  });
  const violations = new Set();
  const phones = [];
  const steps = createSteps(t, world, story, morning, phones);
  for (const [n, who] of ['lead', schedule.secondUser].entries()) {
    const phone = await world.phoneOf(who, { clockErrorMs: schedule.clockErrors[n] });
    Object.assign(phone, { who, trueClock: followClock(world, phone) });
    followSaves(phone, story);
    watchPhone(world, phone, story, violations);
    phones.push(phone);
  }

  for (const step of schedule.steps) await steps.take(step);
  assert.deepEqual([...violations], []);
  await calmDown(world, phones, story, steps);
  await takeTurns(world, phones, story, morning.userIds);
  await eventually(world, () => phones.forEach((phone) => phone.shown && checkRoute(world, phone)));
  const taps = [...story.ledger.values()];
  await checkServer(world, story);
  assert.deepEqual([...violations], []);

  const confirmed = taps.filter((tap) => tap.confirmed);
  return {
    taps: confirmed.length,
    photos: confirmed.filter(({ type }) => type === 'photo').length,
    refilled: confirmed.filter((tap) => tap.isLostByServer && tap.recordedAt).length,
    untimed: confirmed.filter((tap) => tap.timing.toleranceMs() === Infinity).length,
    excused: confirmed.filter((tap) => !tap.recordedAt).length,
  };
}
