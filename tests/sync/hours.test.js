import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeUser } from '../../server/accounts/accounts.js';
import { writeSettings } from '../../server/db/settings.js';
import { listDeletionRequests } from '../../server/work/deletionRequests.js';
import { workedDaysBetween } from '../../server/work/hours.js';
import { utcTimestamp } from '../../src/utils/rules/dates.js';
import { hoursState, hoursTapOf, workedDays } from '../../src/utils/rules/hours.js';
import { actionsOf, DAY, HOUR, MINUTE, startDay } from '../simulation/world.js';
import { emailOf } from '../support/business.js';

/** Each tap is an event and its local time. Gives each day's date, break minutes and hours. */
const daysOf = (...taps) =>
  workedDays(
    taps.map((tap, id) => {
      const [event, time] = tap.split(' ');
      const tappedAt = `2027-${time}`;
      return hoursTapOf({ id, personId: 'a', event, tappedAt }, utcTimestamp(Date.parse(tappedAt)));
    }),
  ).map(({ date, breakMs, workedMs }) => [date, breakMs / MINUTE, workedMs && workedMs / HOUR]);

test('a day across midnight and a clock change counts its real length, on the date that it began', () => {
  assert.deepEqual(
    daysOf('start 11-06T22:00-05:00', 'start 11-07T00:10-05:00', 'end 11-07T04:00-06:00'),
    [['2027-11-06', 0, 7]],
  );
});

test('a day that was never ended stays open, and takes nothing from the next', () => {
  assert.deepEqual(
    daysOf('start 06-01T13:00Z', 'start 06-02T07:00Z', 'break 06-02T12:00Z', 'end 06-02T12:30Z'),
    [
      ['2027-06-01', 0, null],
      ['2027-06-02', 30, 5],
    ],
  );
  assert.deepEqual(daysOf('start 06-01T07:00Z', 'end 06-02T16:00Z'), [['2027-06-01', 0, null]]);
});

test("a lead and a member both tap without signal, and the member's time counts once", async (t) => {
  const { world, phone, act } = await startDay(t);
  const member = await world.phoneOf('member');
  const ids = ['lead', 'member'].map((who) => world.user(who).id);
  for (const one of [phone, member]) one.setSignal(false);
  for (const [event, minutes] of [
    ['start', 240],
    ['break', 30],
    ['resume', 210],
    ['end', 0],
  ]) {
    await act.recordHours(event, ids);
    await world.clock.pass(MINUTE);
    await actionsOf(world, member).recordHours(event);
    await world.clock.pass(Math.max(0, minutes - 1) * MINUTE);
  }
  for (const one of [member, phone]) one.setSignal(true);
  await world.clock.pass(MINUTE);

  const days = workedDaysBetween(world.business, { from: world.today, to: world.today });
  assert.deepEqual(
    days.map(({ personId, workedMs }) => [personId, Math.round(workedMs / MINUTE)]),
    ids.map((id) => [id, 450]),
  );
  assert.deepEqual([phone.shown.workedDays, member.shown.workedDays], [days, [days[1]]]);
  assert.deepEqual(listDeletionRequests(world.business), []);
});

test("phones hear of the setting and of a crewmate's start, and a forgotten day is off next morning", async (t) => {
  const { world, phone, act } = await startDay(t);
  const member = await world.phoneOf('member');
  const { id } = world.user('member');
  writeSettings(world.business, { trackHours: true });
  await actionsOf(world, member).recordHours('start');
  await world.clock.pass(1_000);
  const stateIn = (ms) => hoursState(phone.shown.workedDays, id, world.clock.now() + ms).state;

  assert.deepEqual(
    [phone.shown.settings.trackHours, stateIn(0), stateIn(DAY)],
    [true, 'working', 'off'],
  );
  await assert.rejects(act.recordHours('start', [id]), /hoursUnchanged/);
});

test('hours are for oneself, or by a lead for their own crew', async (t) => {
  const { world } = await startDay(t);
  const start = async (who, whom) =>
    (await world.apiOf(who))('hours', undefined, { event: 'start', personId: world.user(whom).id });

  assert.deepEqual(
    [
      await start('member', 'lead'),
      await start('other', 'member'),
      await start('nocrew', 'nocrew'),
    ],
    ['leadsHours', 'notOnCrew', 'noCrew'],
  );
});

test('a phone that knows its user has no crew confirms no hours', async (t) => {
  const { world, phone, act } = await startDay(t);
  await changeUser(world.business, emailOf('lead'), { crew: null });
  await world.clock.pass(MINUTE);

  await assert.rejects(act.recordHours('start'), /noCrew/);

  assert.deepEqual(phone.outboxKeys(), []);
});
