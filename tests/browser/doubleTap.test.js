/** A gloved double tap must not fall through to whatever comes to lie under it. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../support/business.js';
import { until } from '../support/until.js';
import { openPhone } from './support/phone.js';

const SMALL = { viewport: { width: 360, height: 640 } };

/** Lets anything that a stray tap began reach the screen and the server. */
async function settled(phone, server) {
  await phone.page.reload();
  await phone.openTab('Account');
  await phone.sees('Nothing to send');
  return server.operationCount();
}

test('Cancel on "Discard what you entered?" does not skip the stop', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'lead');
  await phone.openStop('Alder Court');
  await phone.tap('Skip');
  await phone.tap('Choose a reason');
  await phone.tap('Weather');
  await phone.tap('Back');

  await phone.doubleTap(phone.button('Cancel'));

  await phone.sees('Skip this stop');
  assert.equal(await settled(phone, server), 0);
});

test('Save note does not complete the stop', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'lead');
  await phone.openStop('Alder Court');
  await phone.takePhotos('after');
  await phone.tap('Note');
  await phone.field('Note').fill('Dog in the yard');

  await phone.doubleTap(phone.button('Save note'), {
    until: phone.button('Complete'),
    across: 0.8,
  });

  assert.equal(await settled(phone, server), 2);
  assert.equal(server.stop('Alder Court').status, 'scheduled');
});

test('"Request data deletion" on a small phone does not answer its own question', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member', SMALL);
  await phone.openTab('Account');
  const request = phone.button('Request data deletion');
  await request.evaluate((button) => button.scrollIntoView({ block: 'end' }));

  await phone.doubleTap(request, { until: phone.button('Request deletion') });

  assert.ok(await phone.button('Request deletion').isVisible());
  assert.equal(await settled(phone, server), 0);
});

for (const [afterMs, status] of [
  [480, 'completed'],
  [900, 'scheduled'],
]) {
  test(`a second tap ${afterMs} ms after Next stop, where Undo comes to lie, leaves the stop ${status}`, async (t) => {
    const server = await startServer(t);
    const phone = await openPhone(t, server, 'member', {
      beforeLoad: (page) => page.clock.install(),
    });
    await phone.openStop('Alder Court');
    await phone.page.clock.pauseAt(Date.now() + 30_000);
    await phone.completeAnyway();
    await phone.tap('Back');

    await phone.doubleTap(phone.button('Next stop'), {
      afterMs,
      until: phone.button('Navigate'),
      across: 0.85,
    });

    await phone.page.clock.resume();
    assert.equal(await settled(phone, server), status === 'completed' ? 1 : 2);
    assert.equal(server.stop('Alder Court').status, status);
  });
}

test('Complete anyway does not go on to leave the stop, or to undo it', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member');
  await phone.openStop('Alder Court');
  await phone.tap('Complete');

  await phone.doubleTap(phone.button('Complete anyway'), {
    until: phone.button('Undo'),
    across: 0.85,
  });

  await until(() => server.stop('Alder Court').status === 'completed');
  assert.equal(await settled(phone, server), 1);
});

test('two quick taps on the shutter are two photos, and the keyboard is never held up', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member');
  await phone.openStop('Alder Court');
  await phone.tap('Add before photo');
  const shutter = phone.button('Take photo').and(phone.page.locator(':enabled'));

  await phone.doubleTap(shutter, {
    until: phone.page.locator('body', { has: shutter, hasText: 'Before · 1 of 10' }),
  });

  await phone.sees('Before · 2 of 10');
  await phone.page.evaluate(() => (window.hasty = true));
  for (const name of ['Done', 'Complete', 'Complete anyway'])
    await phone.button(name).press('Enter');
  await phone.sees('Completed Alder Court');
});
