/** Every view of the office page, at several sizes. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jpeg, signedInAs } from '../support/apiClient.js';
import { ROWS, startServer } from '../support/business.js';
import { inspector, optionsFor } from './support/look.js';
import { openOffice, TOUCH_SIZE } from './support/office.js';

const LOOKS = {
  'office-desk': { width: 1366, height: 768 },
  'office-tablet-dark': { width: 900, height: 768, colorScheme: 'dark' },
  'office-large-text': { width: 1024, height: 768, textScale: 2 },
  'office-320': { width: 320, height: 640 },
};

async function busyDay(t) {
  const rows = [...ROWS, { Customer: `Long ${'name'.repeat(20)}` }, { Customer: 'Old', day: -1 }];
  const server = await startServer(t, { rows });
  const lead = await signedInAs(server, 'lead');
  const [alder, birch] = server.route();
  await lead.upload(alder, await jpeg());
  await lead.send('photo', alder, { phase: 'after', size: 1, width: 1, height: 1 });
  await lead.send('complete', alder);
  await lead.send('note', alder, { text: 'Sprinkler head broken' });
  await lead.send('skip', birch, { reason: 'weather' });
  return server;
}

for (const [look, settings] of Object.entries(LOOKS)) {
  test(`every view fits and passes axe-core at ${look}`, async (t) => {
    const office = await openOffice(t, await busyDay(t), null, optionsFor(settings));
    const { page } = office;
    const { inspect, faults } = inspector(look, TOUCH_SIZE);
    async function check(state) {
      await office.text('Loading…').waitFor({ state: 'detached' });
      await inspect(office, state);
      const width = await page.evaluate(() => document.documentElement.scrollWidth);
      if (width > settings.width) faults.push(`${state}: scrolls sideways`);
    }

    await office.signIn('lead');
    await office.sees('Only an administrator can use the office.');
    await check('sign-in');
    await office.signIn('admin');
    await office.tick('Cedar Dental');
    await office.tap('Details of Cedar Dental');
    await check('day');
    for (const button of ['Repeat', 'Push the week', 'Add a stop', 'Edit Cedar Dental']) {
      await office.tap(button);
      await office.text('Working out what this will do…').waitFor({ state: 'detached' });
      await check(button);
      await office.tap('Back');
    }
    for (const link of ['Proof for Alder Court', 'Alder Court']) {
      await office.link(link).click();
      await office.button('Push the week').waitFor({ state: 'detached' });
      await check(link);
      await office.go('Day');
    }
    for (const view of [
      'Week',
      'Not done',
      'Customers',
      'Reports',
      'Sheet',
      'People',
      'History',
      'Settings',
    ]) {
      await office.go(view);
      await page.waitForURL(`**/${view.toLowerCase().replace(' ', '-')}`);
      await check(view);
    }

    assert.deepEqual(faults, []);
  });
}
