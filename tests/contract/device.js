// The promises of src/utils/device/contracts.js, tested alike on a phone's modules and their twins.
import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';
import { photoContract } from './photos.js';

/**
 * How the contract reaches one platform. Each test gets a new device.
 * @typedef {object} Harness
 * @property {(action: (device: object, input: any) => any, input?: any) => Promise<any>} run
 *   A browser gets the action as source text, so it may use nothing but its arguments and globals.
 * @property {() => Promise<void>} restart Starts the app again, as after an update.
 * @property {() => Promise<void>} fillDisk
 * @property {() => Promise<void>} freeDisk
 * @property {(connected: boolean) => Promise<void>} setConnected
 * @property {() => Promise<void>} leaveAndReturn
 * @property {() => Promise<string[]>} openedUrls
 * @property {(bytes: Buffer) => Promise<unknown>} captureOf What the viewfinder would hand over.
 * @property {(uri: string) => Promise<Buffer | null>} read Takes a capture or a photo's uri.
 */

/** Waits up to five seconds for `read` to give `expected`. */
export async function eventually(read, expected) {
  const matches = async () => JSON.stringify(await read()) === JSON.stringify(expected);
  for (let tries = 0; tries < 250 && !(await matches()); tries += 1) await pause(20);
  assert.equal(JSON.stringify(await read()), JSON.stringify(expected));
}

/**
 * @param {(name: string, body: () => Promise<void>) => void} test
 * @param {Harness} harness
 */
export function deviceContract(test, harness) {
  const { run } = harness;
  const storedKeys = () => run(({ storage }) => storage.getAllKeys());

  test('storage keeps a batch as typed over a restart, and gives null for an unknown key', async () => {
    await run(({ storage }) => storage.setMany({ a: '"Zoë" <b>🌱', b: '' }));
    await harness.restart();
    assert.deepEqual(await run(({ storage }) => storage.getMany(['a', 'b', 'c'])), {
      a: '"Zoë" <b>🌱',
      b: '',
      c: null,
    });
  });

  test('storage removes only the keys it is given', async () => {
    await run(({ storage }) => storage.setMany({ a: '1', b: '2' }));
    await run(({ storage }) => storage.removeMany(['a', 'unknown']));
    assert.deepEqual(await storedKeys(), ['b']);
  });

  test('storage takes empty batches', async () => {
    await run(({ storage }) => storage.setMany({}));
    await run(({ storage }) => storage.removeMany([]));
    assert.deepEqual(await run(({ storage }) => storage.getMany([])), {});
  });

  test('storage rejects a batch on a full disk, and keeps none of it', async () => {
    await harness.fillDisk();
    await assert.rejects(run(({ storage }) => storage.setMany({ a: '1', b: 'x'.repeat(50_000) })));
    assert.deepEqual(await storedKeys(), []);
  });

  test('the secret is replaced, outlives a restart, stays out of storage and is cleared', async () => {
    const readSecret = () => run(({ secrets }) => secrets.read());
    assert.equal(await readSecret(), null);
    await run(({ secrets }) => secrets.write('first'));
    await run(({ secrets }) => secrets.write('second'));
    await harness.restart();
    assert.equal(await readSecret(), 'second');
    assert.deepEqual(await storedKeys(), []);
    await run(({ secrets }) => secrets.clear());
    await run(({ secrets }) => secrets.clear());
    assert.equal(await readSecret(), null);
  });

  test('ids differ, and are safe in a file name and a URL', async () => {
    const ids = await run(({ newId }) => Array.from({ length: 500 }, newId));
    assert.equal(new Set(ids).size, 500);
    for (const id of ids) assert.match(id, /^[\w-]{21}$/);
  });

  test('the server address is an origin', async () => {
    const serverUrl = await run((device) => device.serverUrl);
    assert.equal(serverUrl, new URL(serverUrl).origin);
  });

  test('a network watcher hears the present link, then each change, until it stops', async () => {
    const heard = (name) => run((_device, key) => globalThis.heard[key], name);
    await run(({ watchNetwork }) => {
      globalThis.heard = { stopped: [], kept: [] };
      globalThis.stops = ['stopped', 'kept'].map((key) =>
        watchNetwork((connected) => globalThis.heard[key].push(connected)),
      );
    });
    await eventually(() => heard('kept'), [true]);
    await harness.setConnected(false);
    await eventually(() => heard('kept'), [true, false]);
    await run(() => globalThis.stops[0]());
    await harness.setConnected(true);
    await eventually(() => heard('kept'), [true, false, true]);
    assert.deepEqual(await heard('stopped'), [true, false]);
    await run(() => globalThis.stops[1]());
  });

  test('a foreground watcher hears each leaving and return, until it stops', async () => {
    await run(({ watchForeground }) => {
      globalThis.inFront = [];
      globalThis.stopWatching = watchForeground((value) => globalThis.inFront.push(value));
    });
    await harness.leaveAndReturn();
    await run(() => globalThis.stopWatching());
    await harness.leaveAndReturn();
    assert.deepEqual(await run(() => globalThis.inFront), [false, true]);
  });

  test('the haptic cue does not throw', async () => {
    await assert.doesNotReject(run(({ signalSuccess }) => signalSuccess()));
  });

  test('text is unscaled by default', async () => {
    assert.equal(await run((device) => device.textScale), 1);
  });

  const addressLine = '12 Peña & Sons Rd #4, Austin';
  for (const [name, lat, lng, place] of [
    ['coordinates, latitude first', 30.27, -97.74, '30.27,-97.74'],
    ['a coordinate of 0', 0, 0, '0,0'],
    ['the whole address when there are no coordinates', null, null, addressLine],
    ['the address when one coordinate is missing', 30.27, null, addressLine],
  ]) {
    test(`directions go to ${name}`, async () => {
      await run(({ openDirections }, to) => openDirections(to), { lat, lng, addressLine });
      const [url] = await harness.openedUrls();
      assert.ok([...new URL(url).searchParams.values()].includes(place), url);
    });
  }

  photoContract(test, harness);
}
