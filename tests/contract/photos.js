import assert from 'node:assert/strict';
import sharp from 'sharp';
import { cameraJpeg, quantisationAt, quantisationOf } from './pictures.js';
import { withReceiver } from './receiver.js';

const LARGE = { width: 2592, height: 1944 };

/**
 * @param {(name: string, body: () => Promise<void>) => void} test
 * @param {import('./device.js').Harness} harness
 */
export function photoContract(test, harness) {
  const call = (method, args = [], userId = 'ana') =>
    harness.run(({ photoFilesOf }, to) => photoFilesOf(to.userId)[to.method](...to.args), {
      userId,
      method,
      args,
    });
  const capture = async (picture = LARGE) => harness.captureOf(await cameraJpeg(picture));
  const save = (from, id = 'p') =>
    call('save', [from, { photo: `${id}.jpg`, thumbnail: `${id}.thumb.jpg` }]);
  const list = async () => (await call('list')).sort();
  const bytesOf = async (name) => harness.read(await call('uri', [name]));
  const shapeOf = async (name) => {
    const { format, width, height } = await sharp(await bytesOf(name)).metadata();
    return `${format} ${width}x${height}`;
  };

  /** `abort` is 'before' the upload, or once its body is 'sent'. */
  const upload = (url, abort) =>
    harness.run(
      async ({ photoFilesOf }, given) => {
        const aborter = new AbortController();
        const progress = [];
        if (given.abort === 'before') aborter.abort();
        const reply = await photoFilesOf('ana').upload({
          files: [{ field: 'photo', name: 'p.jpg' }],
          url: given.url,
          headers: { 'X-Token': 'secret' },
          fields: { id: 'p', lat: '0', note: 'Zoë' },
          signal: aborter.signal,
          onProgress(fraction) {
            progress.push(fraction);
            if (given.abort === 'sent' && fraction === 1) aborter.abort();
          },
        });
        return { ...reply, progress };
      },
      { url, abort },
    );

  test('a capture becomes a 1920 px photo and a 320 px thumbnail', async () => {
    const saved = await save(await capture());
    assert.deepEqual(saved, { size: (await bytesOf('p.jpg')).length, width: 1920, height: 1440 });
    assert.equal(await shapeOf('p.jpg'), 'jpeg 1920x1440');
    assert.equal(await shapeOf('p.thumb.jpg'), 'jpeg 320x240');
  });

  test('a photo is saved at quality 80 of 100', async () => {
    await save(await capture());
    assert.deepEqual(quantisationOf(await bytesOf('p.jpg')), await quantisationAt(80));
  });

  test('a small capture is not enlarged', async () => {
    await save(await capture({ width: 640, height: 480 }));
    assert.equal(await shapeOf('p.jpg'), 'jpeg 640x480');
  });

  test('a capture tagged as turned is stored upright', async () => {
    await save(await capture({ ...LARGE, turned: true }));
    assert.equal(await shapeOf('p.jpg'), 'jpeg 1440x1920');
    assert.equal(await shapeOf('p.thumb.jpg'), 'jpeg 240x320');
  });

  test("the camera's make and position are dropped", async () => {
    const taken = await capture();
    assert.ok((await sharp(await harness.read(taken)).metadata()).exif.includes('Test camera'));
    await save(taken);
    for (const name of await list()) {
      assert.equal((await sharp(await bytesOf(name)).metadata()).exif, undefined);
    }
  });

  test('the temporary capture is deleted once it is saved', async () => {
    const taken = await capture();
    await save(taken);
    assert.equal(await harness.read(taken), null);
  });

  test('a second photo is saved although the folder exists', async () => {
    await save(await capture(), 'a');
    await save(await capture(), 'b');
    assert.deepEqual(await list(), ['a.jpg', 'a.thumb.jpg', 'b.jpg', 'b.thumb.jpg']);
  });

  test('a capture that is no picture is refused, and leaves nothing', async () => {
    const taken = await harness.captureOf(Buffer.from('not a picture'));
    await assert.rejects(save(taken));
    assert.deepEqual(await list(), []);
    assert.equal(await harness.read(taken), null);
  });

  test('a save on a full disk rejects, and leaves no empty or cut file', async () => {
    const taken = await capture();
    await harness.fillDisk();
    await assert.rejects(save(taken));
    assert.deepEqual(await list(), []);
  });

  test('a failed save keeps the capture for a caller that will try again', async () => {
    const taken = await capture();
    await harness.fillDisk();
    const names = { photo: 'p.jpg', thumbnail: 'p.thumb.jpg' };
    await assert.rejects(call('save', [taken, names, { willRetry: true }]));
    await harness.freeDisk();
    await save(taken);
    assert.equal(await shapeOf('p.jpg'), 'jpeg 1920x1440');
  });

  test("one user never sees or removes another's photos", async () => {
    await save(await capture());
    assert.deepEqual(await call('list', [], 'ben'), []);
    assert.equal(await call('uri', ['p.jpg'], 'ben'), null);
    await call('remove', ['p.jpg'], 'ben');
    assert.deepEqual(await list(), ['p.jpg', 'p.thumb.jpg']);
  });

  test('removing deletes that one file, and a missing file is no error', async () => {
    await save(await capture());
    const uri = await call('uri', ['p.jpg']);
    await call('remove', ['p.jpg']);
    await call('remove', ['p.jpg']);
    assert.deepEqual(await list(), ['p.thumb.jpg']);
    assert.equal(await call('uri', ['p.jpg']), null);
    assert.equal(await harness.read(uri), null);
  });

  test("a waiting photo still shows and uploads after an update moves the app's folder", () =>
    withReceiver(async ({ url, posts }) => {
      const { size } = await save(await capture());
      await harness.restart();
      assert.equal(await shapeOf('p.thumb.jpg'), 'jpeg 320x240');
      await upload(`${url}/201`);
      assert.equal(posts[0].parts.at(-1)[1].size, size);
    }));

  test('an upload sends the headers, the fields and then the whole file', () =>
    withReceiver(async ({ url, posts }) => {
      await save(await capture());
      const { status, body } = await upload(`${url}/201`);
      assert.deepEqual({ status, body }, { status: 201, body: '{"said":"Olá 🌱"}' });

      const [{ headers, parts }] = posts;
      const [name, file] = parts.pop();
      assert.equal(headers['x-token'], 'secret');
      assert.equal(parts.join(' '), 'id,p lat,0 note,Zoë');
      assert.deepEqual([name, file.type], ['photo', 'image/jpeg']);
      assert.ok((await bytesOf('p.jpg')).equals(Buffer.from(await file.arrayBuffer())));
    }));

  test('upload progress rises to 1', () =>
    withReceiver(async ({ url }) => {
      await save(await capture());
      const { progress } = await upload(`${url}/201`);
      assert.ok(progress.every((fraction, index) => fraction >= (progress[index - 1] ?? 0)));
      assert.equal(progress.at(-1), 1);
    }));

  for (const status of [401, 422, 500]) {
    test(`an upload answered ${status} resolves with that status, and keeps its file`, () =>
      withReceiver(async ({ url }) => {
        await save(await capture());
        assert.equal((await upload(`${url}/${status}`)).status, status);
        assert.deepEqual(await list(), ['p.jpg', 'p.thumb.jpg']);
      }));
  }

  test('an upload rejects when the connection drops', () =>
    withReceiver(async ({ url }) => {
      await save(await capture());
      await assert.rejects(upload(`${url}/drop`));
    }));

  test('a stalled upload rejects when it is aborted', () =>
    withReceiver(async ({ url }) => {
      await save(await capture());
      await assert.rejects(upload(`${url}/stall`, 'sent'));
    }));

  test('an upload aborted before it starts sends nothing', () =>
    withReceiver(async ({ url, posts }) => {
      await save(await capture());
      await assert.rejects(upload(`${url}/201`, 'before'));
      assert.equal(posts.length, 0);
    }));

  test('an upload of a missing file rejects, and sends no empty part', () =>
    withReceiver(async ({ url, posts }) => {
      await assert.rejects(upload(`${url}/201`), /no longer on this device/);
      assert.equal(posts.length, 0);
    }));
}
