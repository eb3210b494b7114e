/** A gloved double tap must not fall through to whatever comes to lie under it. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../support/business.js';
import { LOOKS, optionsFor } from './support/look.js';
import { openPhone, SMALL_PHONE } from './support/phone.js';

const countingHandOffs = {
  beforeLoad: (page) =>
    page.addInitScript(() => {
      window.handOffs = 0;
      window.open = () => void window.handOffs++;
    }),
};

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
  const phone = await openPhone(t, server, 'member', SMALL_PHONE);
  await phone.openTab('Account');
  const request = phone.button('Request data deletion');
  await request.evaluate((button) => button.scrollIntoView({ block: 'end' }));

  await phone.doubleTap(request, { until: phone.button('Request deletion') });

  assert.ok(await phone.button('Request deletion').isVisible());
  assert.equal(await settled(phone, server), 0);
});

for (const [afterMs, handOffs] of [
  [400, 0],
  [450, 1],
]) {
  test(`a second tap ${afterMs} ms after Complete is ${handOffs ? 'a tap on' : 'not a tap on'} the next yard's Navigate`, async (t) => {
    const server = await startServer(t);
    const phone = await openPhone(t, server, 'member', countingHandOffs);
    await phone.openStop('Alder Court');
    await phone.takePhotos('after');

    await phone.doubleTap(phone.button('Complete'), {
      afterMs,
      until: phone.button('Undo'),
      across: 0.85,
    });

    assert.equal(await phone.page.evaluate(() => window.handOffs), handOffs);
    assert.equal(await settled(phone, server), 2);
    assert.equal(server.stop('Alder Court').status, 'completed');
  });
}

for (const [which, photo] of [
  ['the main action', null],
  ['a small button', 'before'],
]) {
  test(`Navigate hands off once as ${which}`, async (t) => {
    const phone = await openPhone(t, await startServer(t), 'member', countingHandOffs);
    await phone.openStop('Alder Court');
    if (photo) await phone.takePhotos(photo);

    await phone.doubleTap(phone.button('Navigate'), { afterMs: 400 });

    assert.equal(await phone.page.evaluate(() => window.handOffs), 1);
    await phone.isAt('Alder Court');
  });
}

for (const afterMs of [150, 600]) {
  test(`a second tap ${afterMs} ms after Move to After leaves the photo there`, async (t) => {
    const server = await startServer(t);
    const phone = await openPhone(t, server, 'member');
    await phone.openStop('Alder Court');
    await phone.takePhotos('before');
    await phone.page.getByRole('button', { name: 'Before photo 1' }).click();

    await phone.doubleTap(phone.button('Move to After'), {
      afterMs,
      until: phone.text('After photo 1'),
    });

    assert.equal(await settled(phone, server), 2);
    assert.equal(server.stop('Alder Court').photos[0].phase, 'after');
  });
}

for (const [look, settings] of Object.entries(LOOKS)) {
  test(`at ${look}, a slow double tap neither answers Complete's question nor undoes its answer`, async (t) => {
    const server = await startServer(t);
    const phone = await openPhone(t, server, 'member', optionsFor(settings));
    const [complete, anyway, undo] = ['stop.complete', 'stop.completeAnyway', 'action.undo'].map(
      (key) => phone.button(phone.say(key)),
    );
    const isAbove = (upper, lower) => upper.y + upper.height <= lower.y;
    await phone.tap(phone.say('today.nextStop'));

    const completeBox = await complete.boundingBox();
    await complete.click();
    assert.ok(isAbove(completeBox, await anyway.boundingBox()));
    await anyway.click();
    assert.ok(isAbove(await undo.boundingBox(), completeBox));
    await phone.tap(phone.say('photo.add.after'));
    await phone.button(phone.say('camera.take')).waitFor();
    assert.equal(await undo.count(), 0);
  });
}

test('the keyboard is never held up', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member');
  await phone.openStop('Alder Court');
  await phone.page.evaluate(() => (window.hasty = true));

  for (const name of ['Complete', 'Complete anyway']) await phone.button(name).press('Enter');

  await phone.sees('Completed Alder Court');
});
