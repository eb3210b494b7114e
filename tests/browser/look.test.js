/**
 * Visits every screen and state, narrow and wide, with large text and in the dark. Each must pass
 * axe-core, clip nothing and keep its touch targets. SCREENSHOTS=dir saves a picture of each.
 */
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import axe from 'axe-core';
import { revokeAllTokens } from '../../server/data/tokens.js';
import { changeUser, userByEmail } from '../../server/data/accounts.js';
import { jpeg, signedInAs } from '../support/apiClient.js';
import { emailOf, ROWS, sheetOf, startServer } from '../support/business.js';
import { openOffice } from './support/office.js';
import { openPhone } from './support/phone.js';

const LONG_NAME = 'Fern Hollow Homeowners’ Association Clubhouse & Pool';
const rows = [...ROWS, { Customer: LONG_NAME, Services: 'Mow; Edge; Blow; Hedges; Leaf clean-up' }];

const LOOKS = {
  390: { width: 390, height: 780 },
  320: { width: 320, height: 568 },
  '320-large-text': { width: 320, height: 568, textScale: 2 },
  '390-large-text-dark': { width: 390, height: 780, textScale: 2, colorScheme: 'dark' },
};

const optionsFor = ({ textScale = 1, colorScheme, ...viewport }) => ({
  viewport,
  colorScheme,
  async beforeLoad(page) {
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });
  },
});

/** Runs in the page. */
function layoutFaults(touchSize) {
  const faults = [];
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  for (const element of document.body.querySelectorAll('*')) {
    const box = element.getBoundingClientRect();
    if (!element.checkVisibility() || element.closest('[aria-hidden=true]') || !box.width) continue;
    const name = element.ariaLabel ?? element.textContent;
    if (element.matches('button, [role=button], [role=tab], input:not([type=file])')) {
      if (Math.min(box.width, box.height) < touchSize - 0.5) faults.push(`small target: ${name}`);
    }
    if (![...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE)) continue;
    const offScreen = box.right > innerWidth + 1 && !scrollsSideways(element);
    const overflows = element.clientWidth > 0 && element.scrollWidth > element.clientWidth + 1;
    const squashed =
      element.matches('[dir]:not(textarea)') && element.scrollHeight > element.clientHeight + 4;
    if (offScreen || overflows || squashed) faults.push(`clipped: ${name}`);
  }
  return faults;
}

function inspector(look, touchSize) {
  const faults = [];
  async function inspect({ page }, state) {
    await page.evaluate(axe.source);
    const rules = { 'color-contrast-enhanced': { enabled: true } };
    const { violations } = await page.evaluate((options) => window.axe.run(options), { rules });
    const grave = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    const found = [
      ...grave.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
      ...(await page.evaluate(layoutFaults, touchSize)),
    ];
    faults.push(...found.map((fault) => `${state}: ${fault}`));
    const dir = process.env.SCREENSHOTS;
    if (dir) await page.screenshot({ path: path.join(dir, look, `${state}.png`) });
  }
  return { inspect, faults };
}

for (const [look, settings] of Object.entries(LOOKS)) {
  test(`every screen of the app holds at ${look}`, async (t) => {
    const server = await startServer(t, { rows });
    const phone = await openPhone(t, server, null, optionsFor(settings));
    const { tap, sees, page } = phone;
    const { inspect, faults } = inspector(look, 48);
    let step = 0;
    async function see(words, state) {
      await sees(words);
      await inspect(phone, `${String(++step).padStart(2, '0')}-${state}`);
    }

    await see('Email', 'sign-in');
    const fontSize = await phone
      .text('Email')
      .evaluate((label) => getComputedStyle(label).fontSize);
    assert.equal(fontSize, `${17 * (settings.textScale ?? 1)}px`);
    await phone.signIn('lead', 'not the password');
    await see('Email or password is wrong', 'sign-in-wrong');
    await server.setFault({ path: '/api/days', status: 503 });
    await phone.signIn('lead');
    await see("Couldn't load this day.", 'today-error');
    await phone.openTab('Week');
    await see("Couldn't load", 'week-error');
    await server.setFault({ path: '/api/days', delayMs: 15_000 });
    await page.reload();
    await see('Loading stops…', 'today-loading');
    await server.setFault();
    await page.reload();
    await see('0 of 4 done', 'today');

    await phone.openStop('Alder Court');
    await see('Gate code 2468', 'stop');
    await tap('Add before photo');
    await tap('Take photo');
    await see('Before · 1 of 10', 'camera');
    await tap('Done');
    await sees('Uploaded');
    await tap('Note');
    await phone.field('Note').fill('Sprinkler head by the drive leaks. '.repeat(15));
    await tap('Save note');
    await see('Keep it to 500 characters', 'note-too-long');
    await tap('Back');
    await see('Discard what you entered?', 'note-discard');
    await tap('Discard');
    await phone.setOffline(true);
    await phone.addNote('Sprinkler head by the drive leaks.');
    await phone.takePhotos('before');
    await phone.text('Queued').scrollIntoViewIfNeeded();
    await see('Queued', 'stop-photos');
    await tap('Complete');
    await see('No after photo — complete anyway?', 'stop-warning');
    await tap('Complete anyway');
    await see('Undo', 'stop-completed');
    await tap('Back');
    await see('3 unsent', 'today-offline');

    await phone.openStop('Birch Library');
    await tap('Skip');
    await tap('Choose a reason');
    await see('Out of time', 'skip-reasons');
    await tap('Other');
    await tap('Skip stop');
    await see('Say what the reason is', 'skip-needs-text');
    await phone.field('Details').fill('Street closed for a parade');
    await tap('Skip stop');
    await see('Skip reason', 'stop-skipped');
    await phone.takePhotos('after', 10);
    await tap('Add after photo');
    await see('Limit of 10 reached', 'camera-limit');
    await tap('Done');
    await tap('Back');

    await phone.openTab('Week');
    await see('The week ahead', 'week');
    await page.getByRole('button', { name: /1 stop · 45 min/ }).click();
    await see('Dogwood School', 'day');
    await phone.openStop('Dogwood School');
    await see('No photos', 'stop-read-only');
    await tap('Back');
    await tap('Back');

    await phone.openTab('Account');
    await see('Crew lead', 'account');
    await tap('Sign out');
    await see('Sign out anyway', 'account-sign-out');
    await tap('Cancel');
    await tap('Request data deletion');
    await see('Request deletion', 'account-deletion');
    await tap('Cancel');
    await tap('Sync queue');
    await see('Queued', 'queue');
    await server.setFault({ path: '/api/photos', delayMs: 15_000 });
    await phone.setOffline(false);
    await see('Uploading', 'queue-uploading');
    await server.setFault({ path: '/api/photos', status: 422 });
    await page.reload();
    await tap('11 unsent, 11 failed');
    await see('Retry', 'queue-failed');

    server.load([{ Customer: LONG_NAME }]);
    await server.setFault();
    await page.context().clearPermissions();
    await page.reload();
    await sees('1 of 3 done · 1 skipped');
    await tap('Next stop');
    await tap('Add after photo');
    await see('Camera access is off', 'camera-denied');
    await tap('Done');
    await see(LONG_NAME, 'stop-long-name');
    await page.evaluate(() => {
      const refuse = (name) => () => {
        throw new DOMException('The device said no.', name);
      };
      navigator.mediaDevices.getUserMedia = refuse('NotFoundError');
      IDBObjectStore.prototype.put = refuse('QuotaExceededError');
    });
    await tap('Add after photo');
    await see('No camera found', 'camera-missing');
    await tap('Done');
    await tap('Complete');
    await tap('Complete anyway');
    await see(/^Not saved/, 'stop-not-saved');
    server.business.db.run('UPDATE stops SET removed = 1');
    await phone.setOffline(true);
    await sees('Offline — changes will sync.');
    await phone.setOffline(false);
    await see('This stop is no longer on your route.', 'stop-removed');

    revokeAllTokens(server.business, userByEmail(server.business, emailOf('lead')).id);
    await page.reload();
    await see(
      'Your session has ended. Sign in again to send any work that is waiting.',
      'sign-in-expired',
    );
    await phone.signIn('member');
    await see('No stops scheduled today.', 'today-empty');
    await phone.openTab('Account');
    await tap('Sync queue');
    await see('Everything is sent.', 'queue-empty');
    await changeUser(server.business, emailOf('member'), { crew: null });
    await page.reload();
    await see("Your account isn't on a crew yet — ask your admin.", 'today-no-crew');
    await page.addInitScript(() => delete IDBObjectStore.prototype.get);
    await page.reload();
    await see('Try again', 'cannot-start');

    assert.deepEqual(faults, []);
  });
}

for (const [look, settings] of Object.entries({ desk: { width: 1280, height: 800 }, ...LOOKS })) {
  test(`the office page holds at ${look}`, async (t) => {
    const server = await startServer(t, { rows });
    const lead = await signedInAs(server, 'lead');
    await lead.upload(server.stop('Alder Court'), await jpeg(1));
    await lead.upload(server.stop('Alder Court'), await jpeg(2), { phase: 'after' });
    await lead.send('complete', server.stop('Alder Court'));
    await lead.send('skip', server.stop('Birch Library'), { reason: 'Weather' });
    await lead.send('note', server.stop('Cedar Dental'), { text: 'Sprinkler head leaks.' });
    await lead.send('deletionRequest');
    const office = await openOffice(t, server, null, optionsFor(settings));
    // Tall enough to picture the whole page.
    await office.page.setViewportSize({ width: settings.width, height: 2400 });
    const { inspect, faults } = inspector(look, 44);

    await office.signIn('lead');
    await office.sees('Only an administrator can use the office.');
    await inspect(office, 'office-sign-in');
    await office.signIn('admin');
    await office.upload(sheetOf(rows.filter(({ Customer }) => Customer !== 'Cedar Dental')));
    await office.sees('Work on stops that were removed from this route');
    await inspect(office, 'office');
    await office.button('Reopen').first().click();
    await inspect(office, 'office-confirm');
    await office.tap('Cancel');
    await office.tap('Previous day');
    await office.upload('Date,Crew,Customer,Address\n01/02/2030,Oak,Yard,1 Sample St');
    await office.sees('Month comes first');
    await inspect(office, 'office-empty');

    assert.deepEqual(faults, []);
  });
}
