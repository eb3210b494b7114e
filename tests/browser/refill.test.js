/** A restore, as the crew and the office see it. */
import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { test } from 'node:test';
import { localDate } from '../../src/utils/rules/dates.js';
import { actionsOf, createWorld, DAY, MINUTE } from '../simulation/world.js';
import { jpeg, signedInAs } from '../support/apiClient.js';
import { ROWS, scratchDir, seedBusiness } from '../support/business.js';
import { runCommand, startCommand } from '../support/commandLine.js';
import { until } from '../support/until.js';
import { openOffice } from './support/office.js';
import { openPhone } from './support/phone.js';

test('the data folder is lost at three, and the phone brings the day back', async (t) => {
  const { business, today } = await seedBusiness(t);
  business.db.close();
  const [data, backup] = [['--data', business.dir], scratchDir(t)];
  assert.equal(runCommand(['backup', backup, ...data]).status, 0);
  const server = await startCommand(t, ['serve', ...data]);
  async function mownYard() {
    const lead = await signedInAs(server, 'lead');
    const firstStop = async () =>
      (await lead.request('GET', `/days?from=${today}`)).body.days[0].stops[0];
    await until(async () => {
      const { status, photos } = await firstStop();
      return status === 'completed' && photos[0]?.received === 'full';
    });
    const { changes, photos } = await firstStop();
    const picture = (await lead.request('GET', `/photos/${photos[0].id}/photo.json`)).body;
    return { changes, photos, picture };
  }
  const phone = await openPhone(t, server, 'member');
  await phone.openStop('Alder Court');
  await phone.takePhotos('after');
  await phone.tap('Complete');
  const before = await mownYard();
  await phone.page.reload();
  await phone.sees('1 of 3 done');

  await server.stop('SIGKILL');
  rmSync(business.dir, { recursive: true });
  assert.equal(runCommand(['restore', backup, ...data]).status, 0);
  await startCommand(t, ['serve', ...data], { port: server.port });
  await phone.page.reload();
  await phone.signIn('member');

  await phone.sees('1 of 3 done');
  assert.deepEqual(await mownYard(), before);
});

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

test('"Add the stop" names the customer, and does not bill a visit that was skipped', async (t) => {
  const start = Date.now() - DAY;
  const { business } = await seedBusiness(t, { now: () => start });
  business.db.close();
  const world = await createWorld(t, { seedDir: business.dir, start });
  const backup = await world.backUp();
  world.load([...ROWS, { Customer: 'Fir Bakery', Address: '7 Example Ave', City: 'Anytown' }]);
  const phone = await world.phoneOf('lead');
  const [act, { id }] = [actionsOf(world, phone), world.stop('Fir Bakery')];
  await act.addNote(id, 'Back gate sticks');
  await act.skip(id, { reason: 'weather', detail: '' });
  await world.clock.pass(1_000);
  await world.restore(backup);
  await world.clock.pass(MINUTE);
  await phone.signIn('lead');
  await world.clock.pass(MINUTE);
  phone.kill();
  await world.clock.pass(DAY);
  const office = await openOffice(t, {
    origin: await world.app.listen({ host: '127.0.0.1', port: 0 }),
  });
  await office.link('See what is left').click();

  await office.tap('Add the stop');
  await office.confirm('Add stop');
  await office.page.getByRole('dialog').waitFor({ state: 'hidden' });
  await office.tap('Place on a visit');
  await office.confirm('Place work');

  await office.page.getByText('The work is on the visit to Fir Bakery.').waitFor();
  const { crews } = (await world.office('GET', `/day?date=${localDate(Date.now())}`)).json();
  const [{ addressLine, status, notes }] = crews.flatMap(({ stops }) =>
    stops.filter(({ customerName }) => customerName === 'Fir Bakery'),
  );
  assert.deepEqual([addressLine, status, notes.length], ['7 Example Ave, Anytown', 'scheduled', 1]);
});
