/** Hours in the app: a member's own day, a lead's crew, and each person's week. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeSettings } from '../../server/db/settings.js';
import { startServer, yards } from '../support/business.js';
import { linesOf } from './support/pages.js';
import { openPhone, SMALL_PHONE } from './support/phone.js';
import { sharedClock } from './support/phoneScenes.js';
import { inSight } from './support/sight.js';

/** A Wednesday. */
const SEVEN_AM = new Date(2027, 5, 9, 7).getTime();

async function startMorning(t, options) {
  const scene = await sharedClock(t, SEVEN_AM, options);
  writeSettings(scene.server.business, { trackHours: true });
  const open = async (who, more) => {
    const phone = await openPhone(t, scene.server, who, {
      ...scene.options,
      ...SMALL_PHONE,
      ...more,
    });
    await myHours(phone).waitFor();
    return phone;
  };
  return { ...scene, open };
}

const myHours = ({ page, say }) => page.getByRole('button', { name: `${say('hours.mine')}:` });
const confirm = ({ page }, name) => page.getByRole('dialog').getByRole('button', { name }).click();
const ticks = ({ page }) => page.getByRole('checkbox');

test('hours show only once the office has turned them on', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'lead');
  await phone.sees('0 of 3 done');
  assert.equal(await phone.button('Start day').count(), 0);
  await phone.openTab('Account');
  await phone.sees('Crew lead');
  assert.equal(await phone.button('My hours').count(), 0);

  writeSettings(server.business, { trackHours: true });

  await phone.button('My hours').waitFor();
  await phone.openTab('Today');
  await inSight(phone.button('Start day'));
  assert.equal(await phone.page.getByTestId('main-action').innerText(), 'Next stop');
});

for (const locale of ['en-US', 'es-MX']) {
  test(`a member's day with a break is kept without signal, and reaches another phone (${locale})`, async (t) => {
    const { open, passMinutes } = await startMorning(t, { rows: yards(1) });
    const phone = await open('member', { locale });
    const { say } = phone;
    await phone.setOffline(true);

    await phone.tap(say('hours.event.start'));
    await phone.button(say('hours.event.break')).waitFor();
    await passMinutes(phone, 240);
    await phone.tap(say('hours.event.break'));
    await phone.button(say('hours.event.resume')).waitFor();
    await passMinutes(phone, 30);
    await phone.tap(say('hours.event.resume'));
    await phone.openStop('Yard 1');
    await phone.completeAnyway();
    await phone.tap(say('action.back'));
    await passMinutes(phone, 245);
    await phone.page.getByTestId('main-action').click();
    await phone.sees(say('hours.endQuestion'));
    await confirm(phone, say('hours.event.end'));

    const length = say('hours.length', { hours: 8, minutes: '05' });
    await inSight(phone.text(say('hours.state.ended', { length })));
    await phone.tap(say('today.unsent', { count: 5 }));
    for (const event of ['start', 'break', 'resume', 'end'])
      await phone.sees(say(`operation.hours.${event}`));
    await phone.setOffline(false);
    await phone.sees(say('queue.allSent'));
    const other = await open('member');
    await myHours(other).click();
    await other.sees('Wednesday, Jun 9');
    await other.sees(/^7:0\d AM – 3:3\d PM · 30 min break$/);
    assert.equal(await other.text(length).count(), 2);
  });
}

test('a lead ticks who is aboard, and a member who started by themselves is not counted twice', async (t) => {
  const { open, passMinutes } = await startMorning(t);
  const [lead, member] = [await open('lead'), await open('member')];
  await member.setOffline(true);
  await member.tap('Start day');
  await member.button('Break').waitFor();
  await passMinutes([lead, member], 10);

  await lead.tap('Start day');
  assert.deepEqual(await linesOf(ticks(lead)), ['Test Lead', 'Test Member']);
  assert.equal(await lead.page.getByRole('checkbox', { checked: true }).innerText(), 'Test Lead');
  await ticks(lead).last().click();
  await confirm(lead, 'Start day');
  await inSight(lead.text('Day started: Test Lead, Test Member'));
  await member.setOffline(false);
  await member.button('1 unsent').waitFor({ state: 'detached' });
  await passMinutes([lead, member], 470);
  await lead.tap('End day');
  await confirm(lead, 'End day');

  await lead.sees('7 h 50 today');
  await member.sees('8 h 00 today');
});

test('a lead starts a latecomer on the Hours screen, and must tick them first', async (t) => {
  const { open } = await startMorning(t);
  const lead = await open('lead');
  await lead.tap('Start day');
  await confirm(lead, 'Start day');
  await lead.button('Break').waitFor();
  await myHours(lead).click();
  await lead.sees('Not started');

  await lead.tap('Start day');
  assert.equal(
    await lead.page.getByRole('dialog').getByRole('button', { name: 'Start day' }).isDisabled(),
    true,
  );
  await ticks(lead).click();
  await confirm(lead, 'Start day');

  await lead.sees(/^Since 7:0\d AM$/);
});

test('a slow double tap on End day ends nothing', async (t) => {
  const server = await startServer(t, { rows: yards(1, { day: 1 }) });
  writeSettings(server.business, { trackHours: true });
  const phone = await openPhone(t, server, 'member', SMALL_PHONE);
  await phone.tap('Start day');
  const question = phone.text('End your day now?');

  await phone.doubleTap(phone.page.getByTestId('main-action'), { afterMs: 600, until: question });

  await question.waitFor({ state: 'detached' });
  await phone.tap('Break');
  await phone.sees(/^Break since/);
});

test('a day that was never ended is flagged the next morning, and not guessed', async (t) => {
  const { open, passMinutes } = await startMorning(t);
  const phone = await open('member');
  await phone.tap('Start day');
  await phone.button('Break').waitFor();

  await passMinutes(phone, 24 * 60);
  await phone.page.reload();

  await phone.button('Start day').waitFor();
  await myHours(phone).click();
  await inSight(phone.text('Never ended, so not counted. Tell the office.'));
  await phone.sees('0 h 00');
});
