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
    [whole, { id: '../../somewhere-else' }, '422 id: Must be 16 to 64 letters, digits, _ or -'],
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
