import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import sharp from 'sharp';
import { localTimestamp } from '../../src/utils/rules/dates.js';
import { jpeg, signedInAs } from '../support/apiClient.js';
import { startServer } from '../support/business.js';

async function start(t) {
  const server = await startServer(t);
  const photoFiles = () =>
    fs
      .readdirSync(server.business.dir, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile() && !entry.name.startsWith('business.db'))
      .map(({ name }) => path.extname(name));
  return {
    server,
    photoFiles,
    lead: await signedInAs(server, 'lead'),
    stop: server.stop('Alder Court'),
  };
}

test('a photo is stored byte for byte, once, however often it is sent', async (t) => {
  const { server, lead, stop, photoFiles } = await start(t);
  const bytes = await jpeg(1, 1920, 1440);
  const fields = {
    id: randomUUID(),
    takenAt: localTimestamp(Date.now()),
  };

  const replies = await Promise.all([1, 2, 3].map(() => lead.upload(stop, bytes, fields)));

  const { remoteHandle } = replies[0].body;
  assert.deepEqual(
    replies.map(({ body }) => body),
    Array(3).fill({ id: fields.id, size: bytes.length, remoteHandle }),
  );
  assert.deepEqual(
    server.stop('Alder Court').photos.map(({ width, height }) => [width, height]),
    [[1920, 1440]],
  );
  assert.equal((await lead.upload(stop, await jpeg(2), fields)).status, 409);
  assert.deepEqual((await lead.request('GET', `/photos/${fields.id}`)).body, bytes);
  assert.deepEqual(photoFiles(), ['.jpg', '.jpg']);
});

test('an upload that is empty, not a whole JPEG or over 10 MB is refused with the reason', async (t) => {
  const { server, lead, stop, photoFiles } = await start(t);
  const whole = await jpeg(1, 800, 600);
  const padded = (size) => Buffer.concat([whole], size);
  const notJpeg = '422 The photo is not a whole JPEG of at most 50 megapixels.';
  const cases = [
    [Buffer.alloc(0), {}, '422 The photo is empty.'],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), {}, notJpeg],
    [await sharp(whole).png().toBuffer(), {}, notJpeg],
    [whole.subarray(0, whole.length / 2), {}, notJpeg],
    [padded(10 * 1024 * 1024 + 1), {}, '413 The photo is over 10 MB.'],
    [padded(30 * 1024 * 1024), {}, '413 The photo is over 10 MB.'],
    [whole, { id: '../../somewhere-else' }, '422 Id: Must be 16 to 64 letters, digits, _ or -'],
    [
      whole,
      { stopId: server.stop('Dogwood School').id },
      '422 This stop is on a later day, so it cannot be changed yet.',
    ],
  ];

  for (const [bytes, fields, expected] of cases) {
    const { status, body } = await lead.upload(stop, bytes, fields);
    assert.equal(`${status} ${body.error?.message}`, expected);
  }

  assert.deepEqual([server.operationCount(), photoFiles()], [0, []]);
  assert.equal((await lead.upload(stop, padded(10 * 1024 * 1024))).status, 200);
});

test('a full disk is an error that keeps no part of the photo', async (t) => {
  const { server, lead, stop, photoFiles } = await start(t);
  server.app.log.level = 'silent';
  const bytes = Buffer.concat([await jpeg()], 5_000_000);
  const noSpace = (...args) =>
    args.at(-1)(Object.assign(new Error('no space left'), { code: 'ENOSPC' }));
  t.mock.method(fs, 'write', noSpace);
  t.mock.method(fs, 'writev', noSpace);

  const { status, body } = await lead.upload(stop, bytes);

  assert.deepEqual(
    [status, body.error.code, server.operationCount(), photoFiles()],
    [507, 'diskFull', 0, []],
  );
  t.mock.restoreAll();
  assert.equal((await lead.upload(stop, bytes)).status, 200);
});

const recordOf = (lead, stop, bytes) =>
  lead.operation('photo', stop, { phase: 'before', size: bytes.length, width: 64, height: 48 });

function sendPreviews(lead, previews) {
  const form = new FormData();
  form.set('batch', JSON.stringify({ operations: previews.map(([record]) => record) }));
  for (const [{ id }, bytes] of previews) form.set(id, new Blob([bytes]), 'preview.jpg');
  return lead.request('POST', '/previews', form);
}

test('the office has a photo from its record on: first its preview, and then the photo', async (t) => {
  const { server, lead, stop } = await start(t);
  const admin = await signedInAs(server, 'admin');
  const [bytes, preview] = [await jpeg(1, 800, 600), await jpeg(2)];
  const record = recordOf(lead, stop, bytes);
  async function seen() {
    const get = (size) => admin.request('GET', `/office/photos/${record.id}${size}`);
    const replies = [await get('/thumbnail'), await get('')];
    const caching = replies.map(
      ({ status, headers }) => `${status} ${headers.get('cache-control').split(',')[0]}`,
    );
    return [server.stop('Alder Court').photos[0].received, ...caching];
  }

  await lead.sendBatch([record]);
  assert.deepEqual(await seen(), ['record', '404 no-store', '404 no-store']);
  await sendPreviews(lead, [[record, preview]]);
  assert.deepEqual(await seen(), ['preview', '200 private', '404 no-store']);
  await lead.upload(stop, bytes, { id: record.id, takenAt: record.tappedAt });
  assert.deepEqual(await seen(), ['full', '200 private', '200 private']);
  assert.equal(server.operationCount(), 1);
});

test("a preview that is no small JPEG, or is for someone else's photo, is dropped alone", async (t) => {
  const { server, lead, stop } = await start(t);
  const member = await signedInAs(server, 'member');
  const small = await jpeg();
  const theirs = recordOf(member, stop, small);
  await member.sendBatch([theirs]);
  const previews = [
    Buffer.from('<svg/>'),
    await jpeg(1, 4000, 3000),
    Buffer.concat([small], 200_000),
    small,
  ];

  const { status } = await sendPreviews(lead, [
    [theirs, small],
    ...previews.map((bytes) => [recordOf(lead, stop, small), bytes]),
  ]);

  assert.deepEqual(
    [status, ...server.stop('Alder Court').photos.map(({ received }) => received)],
    [200, 'record', 'record', 'record', 'record', 'preview'],
  );
});

test('an erased photo leaves the disk, stays gone when it is sent again, and spares its twin', async (t) => {
  const { server, lead, stop, photoFiles } = await start(t);
  const admin = await signedInAs(server, 'admin');
  const bytes = await jpeg();
  const fields = { id: randomUUID(), takenAt: localTimestamp(Date.now()) };
  await lead.upload(stop, bytes, fields);
  const twin = (await lead.upload(stop, bytes)).body;

  assert.equal((await lead.request('DELETE', `/office/photos/${twin.id}`)).status, 403);
  await admin.request('DELETE', `/office/photos/${twin.id}`);
  assert.deepEqual((await admin.request('GET', `/office/photos/${fields.id}`)).body, bytes);
  await admin.request('DELETE', `/office/photos/${fields.id}`);

  assert.equal((await lead.upload(stop, bytes, fields)).status, 200);
  const { photos, removedPhotos } = server.stop('Alder Court');
  assert.deepEqual(
    [photos, removedPhotos.map(({ received }) => received), photoFiles()],
    [[], ['erased', 'erased'], []],
  );
});

for (const message of ['VipsJpeg: Insufficient memory (case 4)', 'Input file is missing: upload']) {
  test(`the server's own trouble is no verdict on a photo: ${message}`, async (t) => {
    const { server, lead, stop } = await start(t);
    server.app.log.level = 'silent';
    const bytes = await jpeg();
    t.mock.method(sharp.prototype, 'toBuffer', () => Promise.reject(new Error(message)));

    assert.equal((await lead.upload(stop, bytes)).status, 500);
    t.mock.restoreAll();
    assert.equal((await lead.upload(stop, bytes)).status, 200);
  });
}

test('large pictures are decoded one at a time, which bounds the memory', async (t) => {
  const { lead, stop } = await start(t);
  const bytes = await jpeg(1, 3000, 2000);
  const { toBuffer } = sharp.prototype;
  let [decoding, most] = [0, 0];
  t.mock.method(sharp.prototype, 'toBuffer', function counted() {
    most = Math.max(most, ++decoding);
    return toBuffer.call(this).finally(() => (decoding -= 1));
  });

  const replies = await Promise.all([1, 2, 3, 4].map(() => lead.upload(stop, bytes)));

  assert.deepEqual([most, ...replies.map(({ status }) => status)], [1, 200, 200, 200, 200]);
});
