import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, describe, test } from 'node:test';
import { deviceContract, eventually } from '../contract/device.js';
import { servePage } from '../contract/servePage.js';
import { launchChromium } from './support/chromium.js';

let site;
let page;

before(async () => (site = await servePage()));
after(() => site.server.close());

/** Gives each test of the enclosing suite a new profile, in a browser started with `args`. */
function inChromium(args) {
  let browser;
  before(async () => (browser = await launchChromium(args)));
  after(() => browser.close());
  beforeEach(async () => {
    page = await (await browser.newContext()).newPage();
    await page.goto(site.url);
  });
  afterEach(() => page.context().close());
}

const devTools = async (method, params) =>
  (await page.context().newCDPSession(page)).send(method, params);
const setHidden = (hidden) => page.evaluate((value) => window.setHidden(value), hidden);
const cameraState = (key) => () => page.evaluate((name) => window.camera[name], key);
const liveTracks = () =>
  page.evaluate(() => window.camera.tracks.filter((track) => track.readyState === 'live').length);

describe('the browser twins', () => {
  inChromium();

  /** The file that each captured frame was made from. A frame that is closed has no width. */
  const sources = new Map();

  deviceContract(test, {
    run: async (action, input) =>
      (await page.evaluateHandle(() => window.device)).evaluate(action, input),
    restart: () => page.reload(),
    fillDisk: () => devTools('Storage.overrideQuotaForOrigin', { origin: site.url, quotaSize: 1 }),
    freeDisk: () => devTools('Storage.overrideQuotaForOrigin', { origin: site.url }),
    setConnected: (connected) => page.context().setOffline(!connected),
    async leaveAndReturn() {
      await setHidden(true);
      await setHidden(false);
    },
    openedUrls: () => page.evaluate(() => window.openedUrls),
    async captureOf(bytes) {
      const frame = await page.evaluateHandle(
        // Bytes that are no picture stand for a frame that has been lost.
        async (dataUrl) =>
          createImageBitmap(await (await fetch(dataUrl)).blob()).catch(async () => {
            const lost = await createImageBitmap(new ImageData(1, 1));
            lost.close();
            return lost;
          }),
        `data:image/jpeg;base64,${bytes.toString('base64')}`,
      );
      sources.set(frame, bytes);
      return frame;
    },
    async read(uri) {
      if (sources.has(uri))
        return (await uri.evaluate(({ width }) => width)) ? sources.get(uri) : null;
      const bytes = await page.evaluate(async (url) => {
        const response = await fetch(url).catch(() => null);
        return response && new Uint8Array(await response.arrayBuffer());
      }, uri);
      return bytes && Buffer.from(bytes);
    },
  });

  test('storage and photo files go on after the browser has closed their databases', async () => {
    const found = await page.evaluate(async () => {
      const { storage, photoFilesOf } = window.device;
      const files = photoFilesOf('ana');
      const canvas = new OffscreenCanvas(40, 30);
      canvas.getContext('2d');
      const takePhoto = async (photo) =>
        files.save(await createImageBitmap(canvas), {
          photo,
          thumbnail: 'small',
        });
      // As on an iPhone, no event says that this has happened.
      const closeAll = () => window.connections.forEach((connection) => connection.close());

      await Promise.all([storage.setMany({ before: '1', gone: '1' }), takePhoto('before')]);
      closeAll();
      await Promise.all([
        storage.setMany({ after: 'first' }),
        storage.setMany({ after: 'second' }),
        storage.removeMany(['gone']),
        takePhoto('after'),
      ]);
      closeAll();
      return [await storage.getMany(['before', 'after', 'gone']), await files.list()];
    });
    assert.deepEqual(found, [
      { before: '1', after: 'second', gone: null },
      ['after', 'before', 'small'],
    ]);
  });

  test('storage and photo files wait for the disk, so that a power cut takes nothing back', async () => {
    const durabilities = await page.evaluate(async () => {
      const seen = {};
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (value, key) {
        seen[key] = this.transaction.durability;
        return put.call(this, value, key);
      };
      const frame = await createImageBitmap(new ImageData(40, 30));
      await window.device.photoFilesOf('ana').save(frame, { photo: 'full', thumbnail: 'small' });
      await window.device.storage.setMany({ entry: '1' });
      return seen;
    });
    assert.deepEqual(durabilities, { full: 'strict', small: 'strict', entry: 'strict' });
  });

  test('storage reads what earlier releases stored through async-storage', async () => {
    const found = await page.evaluate(async () => {
      await window.createAsyncStorage('lawn-care-crew').setMany({ waiting: 'work' });
      return window.device.storage.getMany(['waiting']);
    });
    assert.deepEqual(found, { waiting: 'work' });
  });

  test('on an iPhone, Navigate, Text and Call open no window, and Navigate uses Apple Maps', async () => {
    const userAgent = 'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) Mobile/15E148';
    const links = await page.evaluate(async (value) => {
      Object.defineProperty(navigator, 'userAgent', { value });
      await window.device.openDirections({ lat: null, lng: null, addressLine: '1 Oak & Elm #2' });
      await window.openContact('sms', '+15125550100');
      await window.openContact('tel', '+15125550100');
      return { inPlace: window.followedInPlace, inWindows: window.openedUrls };
    }, userAgent);
    assert.deepEqual(links, {
      inPlace: [
        'maps://?daddr=1%20Oak%20%26%20Elm%20%232&dirflg=d',
        'sms:+15125550100',
        'tel:+15125550100',
      ],
      inWindows: [],
    });
  });

  test('NetInfo sends no probe', async () => {
    const probed = await page.evaluate(async () => {
      const urls = [];
      window.fetch = async (url) => urls.push(url);
      await new Promise(window.device.watchNetwork);
      return urls;
    });
    assert.deepEqual(probed, []);
  });

  test("text follows the browser's text size", async () => {
    await devTools('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await page.reload();
    assert.equal(await page.evaluate(() => window.device.textScale), 2);
  });

  test('opening settings rejects with where to look', async () => {
    await assert.rejects(
      page.evaluate(() => window.device.openSettings()),
      /browser's settings/,
    );
  });
});

describe('the browser viewfinder', () => {
  inChromium(['--use-fake-device-for-media-stream', '--deny-permission-prompts']);

  async function showReady() {
    await page.context().grantPermissions(['camera']);
    await page.evaluate(() => window.showCamera());
    await eventually(cameraState('readyCount'), 1);
  }

  test('captures a frame that can be saved at 1920 px', async () => {
    await showReady();
    const saved = await page.evaluate(async () => {
      const capture = await window.camera.ref.current.capture();
      return window.device.photoFilesOf('ana').save(capture, { photo: 'p', thumbnail: 't' });
    });
    assert.equal(saved.width, 1920);
  });

  test('is denied without permission, and notices a later grant', async () => {
    await page.evaluate(() => window.showCamera());
    await eventually(cameraState('access'), 'denied');
    await page.context().grantPermissions(['camera']);
    await eventually(cameraState('access'), 'granted');
  });

  test('stops in the background, and is ready again on return', async () => {
    await showReady();
    await setHidden(true);
    await eventually(liveTracks, 0);
    await eventually(cameraState('stoppedCount'), 1);
    await setHidden(false);
    await eventually(cameraState('readyCount'), 2);
    assert.equal(await liveTracks(), 1);
  });

  test('stops when it leaves the screen', async () => {
    await showReady();
    await page.evaluate(() => window.hideCamera());
    await eventually(liveTracks, 0);
  });

  test('reports a camera that is unplugged', async () => {
    await showReady();
    await page.evaluate(() => window.camera.tracks.at(-1).dispatchEvent(new Event('ended')));
    await eventually(cameraState('errors'), ['The camera stopped.']);
  });
});

describe('a browser with no camera', () => {
  inChromium(['--use-fake-device-for-media-stream=device-count=0']);

  test('says that the camera is missing', async () => {
    await page.context().grantPermissions(['camera']);
    await page.evaluate(() => window.showCamera());
    await eventually(cameraState('access'), 'missing');
  });
});
