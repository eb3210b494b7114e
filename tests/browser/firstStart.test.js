import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ROWS, scratchDir, sheetOf } from '../support/business.js';
import { startCommand } from '../support/commandLine.js';
import { until } from '../support/until.js';
import { inspector } from './support/look.js';
import { openPage } from './support/pages.js';
import { openPhone } from './support/phone.js';

const PHONE_PASSWORD = 'chosen on the phone';

test('an empty folder leads to a completed stop, with no command but serve', async (t) => {
  const server = await startCommand(t, ['serve', '--data', scratchDir(t)]);
  await until(() => /Setup: .*\n/.test(server.output()));
  const [, setupLink] = server.output().match(/Setup: +(\S+)/);

  const stranger = await openPage(t, `${server.origin}/office/setup`, {});
  await stranger.page.getByText('This link is not valid.').waitFor();
  assert.equal(await stranger.field('Password').count(), 0);

  const office = await openPage(t, setupLink, {});
  const follow = (name) => office.page.getByRole('link', { name, exact: true }).click();
  await office.field('Name').fill('Test Owner');
  await office.field('Email, user name or phone').fill('owner@example.test');
  await office.field('Password').fill('short');
  await office.tap('Create account');
  await office.sees('Use at least 8 characters');
  const { inspect, faults } = inspector('office', 44);
  await inspect(stranger, 'setup-refused');
  await inspect(office, 'setup');
  assert.deepEqual(faults, []);
  await office.field('Password').fill('chosen in the office');
  await office.tap('Create account');

  await follow('Load a sheet');
  await office.page.getByLabel('Upload a route sheet').setInputFiles({
    name: 'routes.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(sheetOf(ROWS)),
  });
  await office.page.getByRole('button', { name: /^Load / }).click();
  await office.page.getByText(/^Loaded 5 stops/).waitFor();

  await follow('Day');
  await follow('Add people');
  await office.tap('Add someone to Oak');
  await office.field('Name').fill('Test Newcomer');
  await office.field('Email, user name or phone').fill('(512) 555-0142');
  await office.tap('Add and invite');
  const invitation = await office.field('Link').inputValue();
  await office.tap('Done');

  const phone = await openPhone(t, { origin: invitation }, null);
  await phone.field('New password').fill(PHONE_PASSWORD);
  await phone.tap('Save and sign in');
  await phone.openTab('Account');
  await phone.tap('Sign out');
  await phone.field('Email').fill('512.555.0142');
  await phone.field('Password').fill(PHONE_PASSWORD);
  await phone.tap('Sign in');
  await phone.openStop('Alder Court');
  await phone.completeAnyway();

  await follow('Day');
  const stop = office.page.getByRole('listitem').filter({ hasText: 'Alder Court' });
  await stop.getByText(/Test Newcomer/).waitFor();
  assert.match(await stop.innerText(), /Completed/);

  await stranger.page.goto(setupLink);
  await stranger.sees('This business already has its administrator.');
});
