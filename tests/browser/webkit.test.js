/**
 * The engine of an iPhone's browser. Its automation keeps storage in memory, so this loads the page
 * again where the Chromium tests restart the browser. The camera is WebKit's own test pattern.
 */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { credentialsOf } from '../support/business.js';
import { until } from '../support/until.js';
import { restartableServer } from './support/installed.js';
import { openWebKit } from './support/webkit.js';

const skip = process.platform !== 'linux' && 'WebKitGTK runs on Linux only';

/** Runs in the page, so that it is left in the middle of a read of each of the app's databases. */
async function keepReading() {
  for (const { name } of await indexedDB.databases()) {
    const opening = indexedDB.open(name);
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const [store] = opening.result.objectStoreNames;
    (function read() {
      const transaction = opening.result.transaction(store);
      transaction.objectStore(store).count();
      transaction.oncomplete = read;
    })();
  }
}

test(
  'sign-in, an offline start, a stored photo and a completion in WebKit',
  { skip },
  async (t) => {
    const server = await restartableServer(t);
    const browser = await openWebKit(t);
    const { email, password } = credentialsOf('member');
    async function startAgain() {
      await browser.evaluate(keepReading);
      await browser.open('about:blank');
      await browser.open(server.origin);
    }

    await browser.open(server.origin);
    await browser.type('@autocomplete="username"', email);
    await browser.type('@type="password"', password);
    await browser.tap('Sign in');
    await browser.sees('0 of 3 done');
    await browser.evaluate(() => navigator.serviceWorker.ready.then(() => true));
    await server.shutDown();

    await startAgain();
    await browser.tap('Next stop');
    await browser.tap('Add after photo');
    await browser.tap('Take photo');
    await browser.sees('After · 1 photo');
    await browser.tap('Complete');
    await browser.sees('Completed Alder Court');

    await startAgain();
    await browser.sees('1 of 3 done');
    await browser.sees('2 unsent');
    await browser.tapText('Alder Court');
    await until(() =>
      browser.evaluate(() => document.querySelector('img[src^="blob:"]')?.naturalWidth === 320),
    );
    await browser.tap('Back');
    await browser.tap('2 unsent');
    await server.startUp();

    await browser.sees('Everything is sent.');
    const { status, photos } = server.stop('Alder Court');
    assert.deepEqual([status, photos[0].received, photos[0].width], ['completed', 'full', 1920]);
  },
);
