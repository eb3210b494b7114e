/**
 * Visits every screen and state of the app in both languages, narrow and wide, with large text and
 * in the dark. SCREENSHOTS=dir saves a picture of each.
 */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { changeUser } from '../../server/accounts/accounts.js';
import { writeSettings } from '../../server/db/settings.js';
import { emailOf, ROWS } from '../support/business.js';
import { inspector, LOOKS, optionsFor } from './support/look.js';
import { openPhone } from './support/phone.js';
import { endSession, failReads, moveStop, serverWithLastVisit } from './support/phoneScenes.js';

const LONG_NAME = 'Fern Hollow Homeowners’ Association Clubhouse & Pool';
const rows = [
  { ...ROWS[0], Phone: '(512) 555-0100 or 512-555-0101' },
  ...ROWS.slice(1),
  {
    Customer: LONG_NAME,
    Address: '9 Fern Way',
    Services: 'Mow; Edge; Blow; Hedges; Leaf clean-up',
  },
];

async function signingIn({ phone, server, see, tap, settings }) {
  const { page, say } = phone;
  await see(say('signIn.email'), 'sign-in');
  const label = phone.text(say('signIn.email'));
  const fontSize = await label.evaluate((element) => getComputedStyle(element).fontSize);
  assert.equal(fontSize, `${17 * (settings.textScale ?? 1)}px`);
  await tap('signIn.submit');
  await see(say('problems.emailMissing'), 'sign-in-empty');
  await phone.signIn('lead', 'not the password');
  await see(say('problems.wrongPassword'), 'sign-in-wrong');
  await server.setFault({ path: '/api/changes', status: 503 });
  await phone.signIn('lead');
  await see(say('route.notLoaded'), 'today-error');
  await phone.openTab(say('tab.Week'));
  await see(say('week.notLoaded'), 'week-error');
  await server.setFault({ path: '/api/changes', delayMs: 15_000 });
  await page.reload();
  await see(say('route.loading'), 'today-loading');
  await server.setFault();
  await page.reload();
  await see(say('route.done', { completed: 0, total: 4 }), 'today');
  await phone.choose(say('today.map'));
  await see(say('map.notOnMap'), 'today-map');
  await phone.choose(say('today.list'));
}

async function workingAStop({ phone, see, scrollTo, tap }) {
  const { page, say } = phone;
  await tap('today.nextStop');
  await see('Gate code 2468', 'stop');
  await scrollTo('Sprinkler head broken, dog out back', 'stop-last-visit');
  await scrollTo(say('stop.call'), 'stop-contact');
  await tap('photo.add.before');
  await see(say('camera.takeSeveral'), 'camera');
  await tap('camera.takeSeveral');
  await page
    .getByRole('img', { name: say('camera.lastShot') })
    .locator('img')
    .waitFor();
  await see(say('camera.done'), 'camera-several');
  await tap('camera.done');
  await phone.sees(say('upload.uploaded'));
  await page.getByRole('button', { name: say('photo.name.before', { number: 1 }) }).click();
  await see(say('photo.moveTo.after'), 'photo');
  await tap('photo.remove');
  await see(say('photo.removeQuestion'), 'photo-remove');
  await tap('action.cancel');
  await tap('action.back');

  await tap('extra.title');
  await phone.choose('Hedges');
  await see(say('extra.usual'), 'extra-work');
  await tap('extra.save');
  await scrollTo(say('extra.remove'), 'stop-extra-work');

  await phone.addNote('Sprinkler head by the drive leaks. '.repeat(15));
  await see(say('problems.textTooLong'), 'note-too-long');
  await tap('action.back');
  await see(say('form.discardQuestion'), 'note-discard');
  await tap('action.discard');
  await phone.setOffline(true);
  await tap('stop.addNote');
  await phone.field(say('note.label')).fill('Sprinkler head by the drive leaks.');
  await page.getByRole('checkbox').click();
  await see(say('note.pin'), 'note-pinned');
  await tap('note.save');
  await scrollTo(say('note.unpin'), 'stop-notes');
  await phone.takePhotos('before');
  await scrollTo(say('upload.queued'), 'stop-photos');
  await tap('stop.complete');
  await see(say('stop.noAfterPhoto'), 'stop-warning');
  await tap('stop.completeAnyway');
  await see(say('action.undo'), 'stop-completed');
  await tap('action.back');
  await see(say('today.unsent', { count: 3 }), 'today-offline');
}

async function skippingAStop({ phone, see, scrollTo, tap }) {
  const { say } = phone;
  await tap('today.nextStop');
  await tap('stop.skip');
  await tap('skip.choose');
  await see(say('skipReason.outOfTime'), 'skip-reasons');
  await tap('skipReason.other');
  await tap('skip.submit');
  await see(say('problems.detailMissing'), 'skip-needs-text');
  await phone.field(say('skip.details')).fill('Street closed for a parade');
  await tap('skip.submit');
  await scrollTo(say('stop.unskip'), 'stop-skipped');
  await phone.takePhotos('after', 10);
  await tap('photo.add.after');
  await see(say('problems.photoLimit', { limit: 10 }), 'camera-limit');
  await tap('camera.done');
  await phone.button(say('photo.more')).scrollIntoViewIfNeeded();
  await see(say('upload.queued'), 'stop-ten-photos');
  await tap('action.back');
}

async function weekAndAccount({ phone, see, scrollTo, tap }) {
  const { page, say } = phone;
  await phone.openTab(say('tab.Week'));
  await see(say('week.title'), 'week');
  await page.getByRole('button', { name: /· 45 min/ }).click();
  await see('Dogwood School', 'day');
  await phone.openStop('Dogwood School');
  await see(say('stop.noServices'), 'stop-read-only');
  await tap('action.back');
  await tap('action.back');

  await phone.openTab(say('tab.Account'));
  await see(say('role.lead'), 'account');
  await scrollTo(say('log.about'), 'account-end');
  await tap('entry.changePassword');
  await see(say('entry.currentPassword'), 'change-password');
  await tap('action.back');
  await tap('account.signOut');
  await see(say('account.signOutAnyway'), 'account-sign-out');
  await tap('action.cancel');
  await tap('account.deletion');
  await see(say('account.deletionConfirm'), 'account-deletion');
  await tap('account.deletionConfirm');
  await scrollTo(say('account.deletionState.waiting'), 'account-deletion-waiting');
}

async function troubleSending({ phone, server, see, scrollTo, tap }) {
  const { page, say } = phone;
  await tap('queue.title');
  await see(say('upload.queued'), 'queue');
  await server.setFault({ path: '/api/photos', delayMs: 15_000 });
  await phone.setOffline(false);
  await see(say('upload.uploading'), 'queue-uploading');
  await server.setFault({ path: '/api/photos', status: 503 });
  await page.reload();
  await phone.tap(say('today.unsent', { count: 11 }));
  await see(say('queue.sendNow'), 'queue-waiting');
  await server.setFault({ path: '/api/photos', status: 422 });
  await tap('queue.retryAll');
  await see(say('queue.retry'), 'queue-failed');
  await phone.button(say('action.discard')).first().click();
  await see(say('queue.discardConfirm'), 'queue-discard');
  await tap('action.cancel');
  await tap('action.back');
  await phone.sees(
    `${say('today.unsent', { count: 11 })}, ${say('upload.failedCount', { count: 11 })}`,
  );
  await scrollTo(say('today.notSent'), 'today-failed');
  await phone.openStop('Alder Court');
  await scrollTo(say('queue.title'), 'stop-refused');
  await tap('action.back');
}

async function troubleOnThePhone({ phone, server, see, scrollTo, tap }) {
  const { page, say } = phone;
  await moveStop(server, 'Cedar Dental', { day: 2 });
  await scrollTo(say('action.gotIt'), 'today-news');
  await tap('action.gotIt');
  await failReads(server, 500);
  await see(new RegExp(`^${say('route.staleSince', { time: '' })}`), 'today-stale');
  await server.setFault();

  await page.context().clearPermissions();
  await page.reload();
  await tap('today.nextStop');
  await tap('photo.add.after');
  await see(say('camera.trouble.denied.title'), 'camera-denied');
  await tap('camera.done');
  await scrollTo(LONG_NAME, 'stop-long-name');
  await page.evaluate(() => {
    const refuse = (name) => () => {
      throw new DOMException('The device said no.', name);
    };
    const { put } = IDBObjectStore.prototype;
    window.makeRoom = () => (IDBObjectStore.prototype.put = put);
    navigator.mediaDevices.getUserMedia = refuse('NotFoundError');
    IDBObjectStore.prototype.put = refuse('QuotaExceededError');
  });
  await tap('photo.add.after');
  await see(say('camera.trouble.missing.title'), 'camera-missing');
  await tap('camera.done');
  await tap('stop.complete');
  await tap('stop.completeAnyway');
  await see(say('problems.notSaved'), 'stop-not-saved');
  await page.evaluate(() => void window.makeRoom());
  await moveStop(server, LONG_NAME, { crew: 'Elm' });
  await see(new RegExp(say('news.givenAway', { crew: 'Elm' })), 'stop-removed');
}

async function emptyStates({ phone, server, see, tap }) {
  const { page, say } = phone;
  await endSession(server, phone, 'lead');
  await see(say('problems.sessionEnded'), 'sign-in-expired');
  await changeUser(server.business, emailOf('member'), { crew: 'Pine' });
  await phone.signIn('member');
  await see(say('today.empty'), 'today-empty');
  await phone.openTab(say('tab.Account'));
  await tap('queue.title');
  await see(say('queue.allSent'), 'queue-empty');
  await changeUser(server.business, emailOf('member'), { crew: null });
  await page.reload();
  await see(say('problems.noCrew'), 'today-no-crew');
  // In one step, since a read in between would crash Today and take the tab away.
  await page.getByRole('tab', { name: say('tab.Week') }).evaluate((tab) => {
    delete Date.prototype.getDay;
    tab.click();
  });
  await see(say('crash.title'), 'crash');
  await page.addInitScript(() => delete IDBObjectStore.prototype.get);
  await page.reload();
  await see(say('opening.failed'), 'cannot-start');
}

async function keepingHours({ phone, server, see, scrollTo, tap }) {
  const { page, say } = phone;
  const confirm = (key) =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: say(key) })
      .click();
  writeSettings(server.business, { trackHours: true });
  await scrollTo(say('hours.event.start'), 'today-hours');
  await tap('hours.event.start');
  await see(say('hours.who.start'), 'hours-aboard');
  await confirm('hours.event.start');
  await scrollTo(say('hours.event.end'), 'today-working');
  await tap('hours.event.break');
  await scrollTo(say('hours.event.resume'), 'today-break');
  await tap('hours.event.end');
  await see(say('hours.endQuestion'), 'hours-end');
  await confirm('hours.event.end');
  await page.getByRole('button', { name: say('hours.mine') }).click();
  await see(say('hours.crew'), 'hours');
  await scrollTo(say('hours.mistakes'), 'hours-week');
  await tap('action.back');
  writeSettings(server.business, { trackHours: false });
}

const TOUR = [
  signingIn,
  keepingHours,
  workingAStop,
  skippingAStop,
  weekAndAccount,
  troubleSending,
  troubleOnThePhone,
  emptyStates,
];

for (const [look, settings] of Object.entries(LOOKS)) {
  test(`every screen of the app holds at ${look}`, async (t) => {
    const server = await serverWithLastVisit(t, rows);
    writeSettings(server.business, { privacyUrl: 'https://example.test/privacy' });
    const phone = await openPhone(t, server, null, optionsFor(settings));
    const { inspect, faults } = inspector(look, 48);
    let step = 0;
    async function see(words, state) {
      await phone.sees(words);
      await inspect(phone, `${String(++step).padStart(2, '0')}-${state}`);
    }
    async function scrollTo(words, state) {
      await phone.text(words).first().scrollIntoViewIfNeeded();
      await see(words, state);
    }
    const tap = (key) => phone.tap(phone.say(key));

    for (const leg of TOUR) await leg({ phone, server, settings, see, scrollTo, tap });

    assert.deepEqual(faults, []);
  });
}
