/** The browser build as an installed app. */
import assert from 'node:assert/strict';
import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { build } from 'vite';
import { scratchDir, startServer, yards } from '../support/business.js';
import { until } from '../support/until.js';
import { firstLoad } from './support/firstLoad.js';
import { installedApp, offlineCopyReady, restartableServer } from './support/installed.js';
import { openPhone } from './support/phone.js';
import { inSight } from './support/sight.js';

const OFFLINE = 'Offline — changes will sync.';
const NOT_THE_APP = /(^|\/)(api|office|map)/;

const arrived = (server) =>
  server.route().map(({ status, photos }) => [status, ...photos.map(({ received }) => received)]);

/** This release again, built with a mark by which a page can be told apart. */
async function nextRelease(t) {
  const dir = scratchDir(t);
  for (const part of ['package.json', 'server', 'src']) {
    cpSync(part, path.join(dir, part), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(dir, 'node_modules'));
  const mark = {
    name: 'mark',
    transform: (code, id) => (id.endsWith('/App.js') ? `${code};window.isNext = true;` : null),
  };
  await build({ plugins: [mark], build: { outDir: path.join(dir, 'dist'), emptyOutDir: true } });
  return (await import(pathToFileURL(path.join(dir, 'server/app.js')))).buildApp;
}

test('Chromium finds it installable, and it asks to keep its storage once signed in', async (t) => {
  const phone = await installedApp(t, await startServer(t))(null);
  await phone.page.evaluate(() => {
    const persist = navigator.storage.persist.bind(navigator.storage);
    navigator.storage.persist = () => ((window.askedToPersist = true), persist());
  });
  await offlineCopyReady(phone);
  const devTools = await phone.page.context().newCDPSession(phone.page);
  assert.deepEqual(await devTools.send('Page.getInstallabilityErrors'), {
    installabilityErrors: [],
  });

  await phone.signIn('member');
  await phone.page.waitForFunction(() => window.askedToPersist);
});

test('the first load is at most 500 kB, and only hashed files are cached for good', async (t) => {
  const files = await firstLoad(await startServer(t));

  const total = files.reduce((sum, { bytes }) => sum + bytes, 0);
  assert.ok(total <= 500_000, `${total} bytes`);
  for (const { name, headers, bytes } of files) {
    assert.doesNotMatch(name, NOT_THE_APP);
    const caching = name.startsWith('assets/') ? /immutable/ : /^no-cache\b/;
    assert.match(headers['cache-control'], caching, name);
    if (name.endsWith('.js') && bytes > 1024) assert.equal(headers['content-encoding'], 'gzip');
  }
});

test('the worker keeps the app, and nothing of the API or the office', async (t) => {
  const server = await restartableServer(t);
  const open = installedApp(t, server);
  await offlineCopyReady(await open('lead'));
  const phone = await open();
  await phone.openStop('Alder Court');
  await phone.takePhotos('before');
  await until(() => arrived(server)[0].includes('full'));
  await phone.page.goto(`${server.origin}/office`);
  await phone.sees('Sign in to the office');

  const kept = await phone.page.evaluate(async () => {
    const all = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(all.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  assert.ok(kept.includes('/index.html'));
  assert.deepEqual(
    kept.filter((name) => NOT_THE_APP.test(name)),
    [],
  );
});

test('a whole day is worked with the server stopped and the browser restarted', async (t) => {
  const server = await restartableServer(t, { rows: yards(6) });
  const open = installedApp(t, server);
  let phone = await open('lead');
  await phone.sees('0 of 6 done');
  await offlineCopyReady(phone);
  await server.shutDown();

  for (const n of [1, 2, 3, 4, 5]) {
    if (n === 1 || n === 4) phone = await open();
    await phone.openStop(`Yard ${n}`);
    await phone.takePhotos('before');
    await phone.takePhotos('after');
    if (n === 2) await phone.addNote('Sprinkler head broken');
    await phone.tap('Complete');
    await phone.sees(`Completed Yard ${n}`);
    await phone.tap('Back');
  }
  await phone.openStop('Yard 6');
  await phone.skip('Gate locked');
  await phone.sees('Skipped Yard 6');
  await phone.tap('Back');
  await phone.sees('17 unsent');
  await phone.sees(OFFLINE);
  assert.equal(server.operationCount(), 0);

  phone = await open();
  await phone.tap('17 unsent');
  await server.startUp();

  await phone.sees('Everything is sent.');
  assert.deepEqual(arrived(server), [...Array(5).fill(['completed', 'full', 'full']), ['skipped']]);
  assert.equal(server.stop('Yard 2').notes[0].text, 'Sprinkler head broken');
  assert.equal(server.operationCount(), 17);
});

test('an open app offers a new version on Today, and keeps the waiting work', async (t) => {
  const [server, next] = await Promise.all([restartableServer(t), nextRelease(t)]);
  const open = installedApp(t, server);
  await offlineCopyReady(await open('lead'));
  const phone = await open();
  const { page } = phone;
  await phone.openStop('Alder Court');
  await phone.tap(phone.say('stop.addNote'));
  await phone.field('Note').fill('Typed during the upgrade');

  await server.shutDown();
  await server.startUp(next);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await until(() =>
    page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)),
  );
  await server.shutDown();

  await phone.tap('Save note');
  await phone.takePhotos('after');
  await phone.tap('Complete');
  await phone.tap('Back');
  await phone.sees('3 unsent');
  assert.equal(await page.evaluate(() => window.isNext), undefined);

  await inSight(phone.text('A new version is ready.'));
  await phone.tap('Update');
  await until(() => page.evaluate(() => window.isNext).catch(() => false));
  await phone.tap('3 unsent');
  await server.startUp(next);

  await phone.sees('Everything is sent.');
  assert.deepEqual(arrived(server)[0], ['completed', 'full']);
  assert.equal(server.stop('Alder Court').notes[0].text, 'Typed during the upgrade');
});

test('the shutter is off while the camera is muted, and photos are its whole frame', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member');
  const tell = (event) =>
    phone.page
      .locator('video')
      .evaluate(
        (video, name) => video.srcObject.getTracks()[0].dispatchEvent(new Event(name)),
        event,
      );
  await phone.openStop('Alder Court');
  await phone.tap('Add before photo');
  await until(() => phone.button('Take photo').isEnabled());

  await tell('mute');
  await until(() => phone.button('Take photo').isDisabled());
  await tell('unmute');
  await phone.tap('Take photo');

  await until(() => arrived(server)[0].includes('full'));
  const [{ width, height }] = server.stop('Alder Court').photos;
  assert.deepEqual([width, height], [1920, 1440]);
});
