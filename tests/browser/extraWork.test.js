/** A lead records work beyond the plan, for the office to price. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startServer } from '../support/business.js';
import { until } from '../support/until.js';
import { openPhone } from './support/phone.js';

const extrasAt = (server) => server.stop('Alder Court').extraWork;

for (const locale of ['en-US', 'es-MX']) {
  test(`without signal, a usual service and one in words with a photo are added: ${locale}`, async (t) => {
    const server = await startServer(t);
    const phone = await openPhone(t, server, 'lead', { locale });
    const tap = (key) => phone.tap(phone.say(key));
    await phone.openStop('Alder Court');
    await phone.setOffline(true);

    await tap('extra.title');
    // Mow and Edge are this visit's own services.
    assert.deepEqual(await phone.page.getByRole('radio').allTextContents(), ['Trim']);
    await phone.choose('Trim');
    await tap('extra.save');
    await phone.hasInSight(phone.say('extra.saved', { name: 'Alder Court' }));
    await tap('extra.title');
    await phone.field(phone.say('extra.service')).fill('Hedges too, told her $60');
    await tap('extra.addPhoto');
    await tap('camera.take');
    await phone.page.getByRole('img', { name: phone.say('extra.photo') }).waitFor();
    await tap('extra.save');

    await phone.sees('Hedges too, told her $60');
    // The hedge's photo is not the lawn's after photo.
    await phone.mainAction().getByText(phone.say('stop.navigate')).waitFor();
    await phone.setOffline(false);
    await until(() => extrasAt(server).length === 2 && server.stop('Alder Court').photos[0]);
    assert.deepEqual(
      Object.fromEntries(extrasAt(server).map(({ service, photoId }) => [service, photoId])),
      { Trim: null, 'Hedges too, told her $60': server.stop('Alder Court').photos[0].id },
    );
  });
}

test('extra work needs a service, keeps its draft and photo over a restart, and can be removed', async (t) => {
  const server = await startServer(t);
  const phone = await openPhone(t, server, 'lead');
  await phone.openStop('Alder Court');
  await phone.tap('Extra work');
  await phone.tap('Save extra work');
  await phone.hasInSight('Choose a service, or say what you did');
  await phone.field('What you did').fill('Gutters');
  await phone.tap('Add a photo');
  await phone.tap('Take photo');
  const photo = phone.page.getByRole('img', { name: 'Photo of the extra work' });
  await photo.waitFor();
  await until(() => server.stop('Alder Court').photos[0]?.received === 'full');

  await phone.page.reload();
  await phone.openStop('Alder Court');
  await phone.tap('Extra work');
  await photo.waitFor();
  await phone.tap('Save extra work');
  await until(() => extrasAt(server)[0]?.photoId);

  const member = await openPhone(t, server, 'member');
  await member.openStop('Alder Court');
  await member.sees('Gutters');
  assert.equal(await member.button('Extra work').or(member.button('Remove')).count(), 0);

  await phone.tap('Remove');
  await phone.tap('Remove extra work');
  await until(() => extrasAt(server).length === 0);
});
