/** The orange button leads a crew through its day, and every other order stays one tap a step. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer, yards } from '../support/business.js';
import { until } from '../support/until.js';
import { openPhone, SMALL_PHONE } from './support/phone.js';
import { inSight } from './support/sight.js';

const GATE = 'Gate code 2468. Latch it behind you, because the dog gets out.';
const route = (count) =>
  yards(count, { City: 'Anytown', Services: 'Mow; Edge', Minutes: 30, 'Access notes': GATE });

/** A small phone that counts its taps and scrolls, and keeps the map app's links to itself. */
const smallPhone = (locale) => ({
  ...SMALL_PHONE,
  locale,
  beforeLoad: (page) =>
    page.addInitScript(() => {
      window.counts = { taps: 0, scrolls: 0, handOffs: 0 };
      window.open = () => void window.counts.handOffs++;
      addEventListener('click', () => window.counts.taps++, true);
      addEventListener(
        'scroll',
        ({ target }) => {
          // Today keeps its next stop in view by itself, behind the stop's screen.
          if (target.checkVisibility() && target.scrollTop > 0) window.counts.scrolls++;
        },
        true,
      );
    }),
});

/** Touches the main action where it lies, once it has this name. Nothing scrolls it into view. */
async function follow(phone, key) {
  const button = phone.mainAction().and(phone.button(phone.say(key)));
  await button.and(phone.page.locator(':enabled')).waitFor();
  await inSight(button);
  const { x, y, width, height } = await button.boundingBox();
  await phone.page.touchscreen.tap(x + width / 2, y + height / 2);
}

const SIX_TAPS = [
  'stop.navigate',
  'photo.add.before',
  'camera.take',
  'photo.add.after',
  'camera.take',
  'stop.complete',
];

for (const [locale, offline] of [
  ['en-US', false],
  ['es-MX', true],
]) {
  test(`25 stops with two photos each take 151 taps and no scroll: ${locale}, ${offline ? 'offline' : 'online'}`, async (t) => {
    const server = await startServer(t, { rows: route(25) });
    const phone = await openPhone(t, server, 'lead', smallPhone(locale));
    await phone.row('Yard 1').first().waitFor();
    await phone.setOffline(offline);
    await phone.page.evaluate(() => (window.counts = { taps: 0, scrolls: 0, handOffs: 0 }));

    await follow(phone, 'today.nextStop');
    for (const { customerName } of server.route()) {
      await phone.isAt(customerName);
      await phone.hasInSight(GATE);
      for (const key of SIX_TAPS) {
        if (key !== 'camera.take') await phone.hasInSight(phone.say('stop.complete'));
        await follow(phone, key);
      }
    }

    await phone.hasInSight(phone.say('stop.toToday'));
    assert.deepEqual(await phone.page.evaluate(() => window.counts), {
      taps: 151,
      scrolls: 0,
      handOffs: 25,
    });
    await phone.setOffline(false);
    for (const { customerName } of server.route()) {
      const arrived = () =>
        server.stop(customerName).photos.filter(({ received }) => received === 'full');
      await until(() => arrived().length === 2);
      assert.deepEqual(new Set(arrived().map(({ phase }) => phase)), new Set(['before', 'after']));
    }
    await until(() => server.route().every(({ status }) => status === 'completed'));
  });
}

test('after two yards without a before photo, the main action leaves it out until one is taken', async (t) => {
  const phone = await openPhone(
    t,
    await startServer(t, { rows: route(5) }),
    'member',
    smallPhone(),
  );
  await follow(phone, 'today.nextStop');
  for (const yard of ['Yard 1', 'Yard 2']) {
    await phone.isAt(yard);
    await follow(phone, 'stop.navigate');
    await phone.mainAction().getByText('Add before photo').waitFor();
    await phone.takePhotos('after');
    await follow(phone, 'stop.complete');
  }

  await phone.isAt('Yard 3');
  for (const key of SIX_TAPS.toSpliced(1, 2)) await follow(phone, key);

  await phone.isAt('Yard 4');
  await phone.takePhotos('before');
  for (const key of SIX_TAPS.slice(3)) await follow(phone, key);
  await phone.isAt('Yard 5');
  await follow(phone, 'stop.navigate');
  await phone.mainAction().getByText('Add before photo').waitFor();
});

test('a restart on the way to a yard does not ask to navigate again', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member', smallPhone());
  await follow(phone, 'today.nextStop');
  await follow(phone, 'stop.navigate');
  await phone.mainAction().getByText('Add before photo').waitFor();

  await phone.page.reload();

  await follow(phone, 'today.nextStop');
  await phone.mainAction().getByText('Add before photo').waitFor();
});

test('Complete leads down the list, then to a stop that was left for later, then to Today', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member', smallPhone());
  await phone.openStop('Birch Library');

  for (const next of ['Cedar Dental', 'Alder Court']) {
    await phone.completeAnyway();
    await phone.isAt(next);
  }
  await phone.completeAnyway();

  await phone.sees('Stop 1 · 3 of 3 done');
  await follow(phone, 'stop.toToday');
  await phone.row('Cedar Dental').getByText('Completed').waitFor();
});

test('Undo at the next yard leads back to the one that it reopens', async (t) => {
  const phone = await openPhone(t, await startServer(t), 'member', smallPhone());
  await phone.openStop('Alder Court');
  await phone.completeAnyway();
  await phone.isAt('Birch Library');
  await phone.hasInSight('Completed Alder Court');

  await phone.tap('Undo');

  await phone.isAt('Alder Court');
  await phone.hasInSight('Completion undone: Alder Court');
  await phone.sees('Scheduled');
});

test("today's stop can be worked when it is opened through Week", async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'member');
  await phone.openTab('Week');
  await phone.page.getByRole('button', { name: /Today, .*3 stops/ }).click();
  await phone.openStop('Birch Library');

  await phone.completeAnyway();

  await until(() => server.stop('Birch Library').status === 'completed');
});
