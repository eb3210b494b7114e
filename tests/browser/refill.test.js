/** The office after a restore: which phones have reported, and work whose stop is gone. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { actionsOf, createWorld, MINUTE } from '../simulation/world.js';
import { jpeg } from '../support/apiClient.js';
import { ROWS, seedBusiness } from '../support/business.js';
import { openOffice } from './support/office.js';

test('the office sees who has reported, and places work whose stop is gone', async (t) => {
  const { business } = await seedBusiness(t);
  business.db.close();
  const world = await createWorld(t, { seedDir: business.dir, start: Date.now() });
  const backup = await world.backUp();
  world.load([...ROWS, { Customer: 'Fir <b>Bakery</b>', Address: '7 Example Ave' }]);
  const phone = await world.phoneOf('lead');
  const [act, { id }] = [actionsOf(world, phone), world.stop('Fir <b>Bakery</b>')];
  await act.addPhoto(id, 'after', await jpeg());
  await act.addNote(id, 'Back gate sticks');
  await act.complete(id);
  await world.clock.pass(1_000);
  await world.restore(backup);
  await world.clock.pass(MINUTE);
  await phone.signIn('lead');
  await world.clock.pass(MINUTE);
  phone.kill();
  const office = await openOffice(t, {
    origin: await world.app.listen({ host: '127.0.0.1', port: 0 }),
  });
  const { page } = office;

  await page.getByText('Work on 1 stop is waiting for you to place it.').waitFor();
  await office.link('See what is left').click();
  const row = (name) => page.getByRole('listitem').filter({ hasText: name });
  assert.match(await row('Test Lead').innerText(), /3 items that the backup lacked\s+All sent/);
  assert.match(await row('Test Member').innerText(), /Not signed in yet/);
  assert.match(await row('Fir <b>Bakery</b>').innerText(), /Completed at[^]*Back gate sticks/);
  await office.checkAccess();

  await office.tap('Place on a visit');
  await office.choose('Visit', 'Birch Library, 34 Example Ave');
  await office.checkAccess();
  await office.confirm('Place work');

  await page.getByText('The work is on the visit to Birch Library.').waitFor();
  const { status, notes, photos } = world.stop('Birch Library');
  assert.deepEqual([status, notes.length, photos.length], ['completed', 1, 1]);
  assert.equal(await page.getByText('Work to place').count(), 0);
});
