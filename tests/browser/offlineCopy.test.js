/** What the browser installs and keeps, with a proxy in between that can answer by itself. */
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import { test } from 'node:test';
import { startServer } from '../support/business.js';
import { installedApp, offlineCopyReady } from './support/installed.js';

/** Passes requests on, except for the paths that `answers` has a type and a body for. */
async function startProxy(t, server) {
  const answers = new Map();
  const proxy = http.createServer((request, response) => {
    const { url, method, headers } = request;
    if (answers.has(url)) {
      const [type, body] = answers.get(url);
      return response.writeHead(200, { 'content-type': type }).end(body);
    }
    const passed = http.request(server.origin + url, { method, headers }, (reply) =>
      reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
    );
    request.pipe(passed.on('error', () => response.destroy()));
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  t.after(() => proxy.close().closeAllConnections());
  return { origin: `http://127.0.0.1:${proxy.address().port}`, answers };
}

/** Fetches a new version, and gives the state in which its worker ends. */
const update = ({ page }) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    const ended = new Promise((resolve) => {
      registration.onupdatefound = () => {
        registration.installing.onstatechange = ({ target }) => resolve(target.state);
      };
    });
    await registration.update();
    return ended;
  });

test('a login page that answers during an update is not kept as the app', async (t) => {
  const proxy = await startProxy(t, await startServer(t));
  const open = installedApp(t, proxy);
  await offlineCopyReady(await open(null));
  let phone = await open(null);

  const worker = readFileSync('dist/sw.js', 'utf8');
  const nextWorker = worker.replace(/("index\.html",revision:")\w+/, '$1next');
  assert.notEqual(nextWorker, worker);
  proxy.answers.set('/index.html', ['text/html', '<h1>Log in to the Wi-Fi</h1>']);
  proxy.answers.set('/sw.js', ['text/javascript', nextWorker]);
  assert.equal(await update(phone), 'redundant');

  proxy.answers.delete('/index.html');
  assert.equal(await update(phone), 'installed');
  phone = await open(null);
  await phone.button('Sign in').waitFor();
});

test('the office installs as itself, beside the app', async (t) => {
  const server = await startServer(t);
  const { page } = await installedApp(t, server)(null);
  const devTools = await page.context().newCDPSession(page);

  for (const path of ['/', '/office']) {
    await page.goto(server.origin + path);
    const { manifest } = await devTools.send('Page.getAppManifest');
    const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
    assert.deepEqual([manifest.id, manifest.startUrl], Array(2).fill(server.origin + path));
    assert.deepEqual(installabilityErrors, []);
  }
});
