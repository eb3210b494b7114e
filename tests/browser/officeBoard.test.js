/** The office's day: finding it, reading it and ordering it. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import moment from 'moment';
import { addDays } from '../../src/utils/rules/dates.js';
import { jpeg, signedInAs } from '../support/apiClient.js';
import { startServer, yards } from '../support/business.js';
import { until } from '../support/until.js';
import { openOffice } from './support/office.js';
import { loadedWidth } from './support/pages.js';

const DESK = { viewport: { width: 1366, height: 768 } };
const heading = (date) => moment(date).format('dddd, MMM D, YYYY');
const routeOf = (server) => server.route().map(({ customerName }) => customerName);
const yardsIn = (...numbers) => numbers.map((n) => `Yard ${n}`);
const hasRoute = (server, names) => until(() => routeOf(server).join() === names.join());

async function middleOf(element) {
  const { x, y, width, height } = await element.boundingBox();
  return [x + width / 2, y + height / 2];
}

test("ten crews' progress, skips and notes are all on the first screen", async (t) => {
  const crews = ['Oak', ...Array.from({ length: 9 }, (_, n) => `Crew ${n}`)];
  const rows = crews.flatMap((Crew) =>
    yards(15).map(({ Customer }) => ({ Crew, Customer: `${Crew} ${Customer}` })),
  );
  const server = await startServer(t, { rows });
  const office = await openOffice(t, server, 'admin', DESK);
  const lead = await signedInAs(server, 'lead');
  await lead.send('complete', server.stop('Oak Yard 1'));
  await lead.send('skip', server.stop('Oak Yard 2'), { reason: 'weather' });
  await lead.send('note', server.stop('Oak Yard 3'), { text: 'Dog out back' });

  const cards = office.page.getByRole('navigation', { name: "Crews' progress" });
  await cards.getByRole('link', { name: '1 note' }).waitFor();
  await cards.getByRole('link', { name: 'Oak 1 of 15 done' }).waitFor();
  const { y, height } = await cards.boundingBox();
  assert.equal(await cards.getByRole('listitem').count(), 10);
  assert.ok(y + height < DESK.viewport.height);

  await office.link('1 skipped').click();
  await office.page.waitForURL(/crew=.*show=attention/);
  await office.page.reload();
  await office.sees('Dog out back');
  assert.deepEqual(await office.names(), ['Oak Yard 2', 'Oak Yard 3']);
  await office.tick('all');
  await office.sees('2 stops ticked');
});

test("on a phone, the first screen has a crew's yard and finish, and a whole stop", async (t) => {
  const server = await startServer(t, { rows: yards(27, { Minutes: 30 }) });
  const viewport = { width: 390, height: 664 };
  const office = await openOffice(t, server, 'admin', { viewport });
  const card = office.page.locator('.crew-card');
  await card.getByText('First: Yard 1').waitFor();
  await card.getByText('27 stops · 13 h 30').waitFor();
  const { y, height } = await office.entry('Yard 1').first().boundingBox();
  assert.ok(y + height < viewport.height);

  const lead = await signedInAs(server, 'lead');
  await lead.send('complete', server.stop('Yard 1'));
  await card.getByText('Next: Yard 2').waitFor();
  await lead.upload(server.stop('Yard 3'), await jpeg(), { phase: 'before' });
  await card.getByText('At Yard 3').waitFor();
  await card.getByText(/^Finish about .*[05] [AP]M$/).waitFor();
});

test("a stop's gate notes are folded until they are asked for", async (t) => {
  const office = await openOffice(t, await startServer(t), 'admin', DESK);
  await office.sees('Alder Court');
  assert.equal(await office.text('Gate code 2468').count(), 0);

  await office.tap('Details of Alder Court');

  await office.sees('Gate code 2468');
});

for (const width of [390, 1280]) {
  test(`the next day's arrow stays under the finger at ${width} px`, async (t) => {
    const server = await startServer(t);
    const office = await openOffice(t, server, 'admin', { viewport: { width, height: 700 } });
    await office.sees('Alder Court');
    const spot = await middleOf(office.button('Next day'));

    for (let days = 1; days <= 7; days++) {
      await office.page.mouse.click(...spot);
      await office.sees(heading(addDays(server.today, days)));
    }
  });
}

test('the day lives in the URL, with Back and Today', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  await office.tick('Alder Court');

  await office.tap('Next day');
  await office.sees('Dogwood School');
  assert.equal(await office.button('Move').count(), 0);
  await office.page.reload();
  await office.sees(heading(addDays(server.today, 1)));
  await office.tap('Today');
  await office.sees('Alder Court');
  await office.page.goBack();
  await office.sees('Dogwood School');
  assert.equal(await office.field('Day').inputValue(), addDays(server.today, 1));

  await office.page.goto(`${server.origin}/office?date=2027-02-31&show=nonsense`);
  await office.sees(heading(server.today));
  await office.page.goto(`${server.origin}/office/nowhere`);
  await office.sees('There is nothing at this address');
});

for (const [pace, delay] of [
  ['quickly', 0],
  ['slowly', 600],
]) {
  test(`typing 01052031 ${pace} into the day field opens January 5`, async (t) => {
    const office = await openOffice(t, await startServer(t), 'admin', { locale: 'en-US' });
    await office.sees('Alder Court');

    await office.field('Day').pressSequentially('01052031', { delay });

    await office.sees('Sunday, Jan 5, 2031');
  });
}

test('at midnight a page on today moves on, and one on another day stays', async (t) => {
  const server = await startServer(t);
  const time = moment(server.today).hour(23).minute(50).toDate();
  const office = await openOffice(t, server, 'admin', {
    beforeLoad: (page) => page.clock.install({ time }),
  });
  await office.page.goto(`${server.origin}/office?date=${server.today}`);
  await office.sees('Alder Court');

  await office.page.clock.fastForward('15:00');
  await office.sees('Dogwood School');
  await office.tap('Previous day');
  await office.sees('Alder Court');
  await office.page.clock.fastForward('24:00:00');

  await office.sees(heading(server.today));
});

test('quick clicks on one arrow keep moving the same stop', async (t) => {
  const rows = yards(5).map((row, n) => ({ ...row, Instructions: 'Long line. '.repeat(n * 9) }));
  const server = await startServer(t, { rows });
  const office = await openOffice(t, server, 'admin', DESK);
  await office.button('Move Yard 4 earlier').scrollIntoViewIfNeeded();

  await office.page.mouse.dblclick(...(await middleOf(office.button('Move Yard 4 earlier'))));

  await hasRoute(server, yardsIn(1, 4, 2, 3, 5));
  assert.deepEqual(await office.names(), yardsIn(1, 4, 2, 3, 5));
});

test('the keyboard carries a stop along the route, and is told where it is', async (t) => {
  const server = await startServer(t, { rows: yards(4) });
  const office = await openOffice(t, server);
  await office.button('Move Yard 1 later').focus();

  for (let n = 0; n < 4; n++) await office.page.keyboard.press('Enter');

  await hasRoute(server, yardsIn(2, 3, 4, 1));
  await office.sees('Yard 1 is stop 4 of 4.');
});

test('a stop is dragged to its new place', async (t) => {
  const server = await startServer(t, { rows: yards(4) });
  const office = await openOffice(t, server, 'admin', DESK);
  const grip = (name) => middleOf(office.entry(name).getByTitle('Drag to reorder'));
  const { mouse } = office.page;
  const [from, to] = [await grip('Yard 3'), await grip('Yard 1')];

  await mouse.move(...from);
  await mouse.down();
  await mouse.move(...to, { steps: 12 });
  await office.page.locator('.dragged').waitFor();
  await mouse.up();

  await hasRoute(server, yardsIn(3, 1, 2, 4));
});

test("a reorder on a stale page does not overwrite another administrator's", async (t) => {
  const server = await startServer(t, { rows: yards(3) });
  const first = await openOffice(t, server);
  const second = await openOffice(t, server, 'admin', {
    beforeLoad: (page) => page.route('**/api/office/changes', () => {}),
  });
  await second.sees('Yard 1');
  await first.tap('Move Yard 1 later');
  await hasRoute(server, yardsIn(2, 1, 3));

  await second.tap('Move Yard 3 earlier');

  await second.page.getByRole('alert').waitFor();
  await until(async () => (await second.names()).join() === yardsIn(2, 1, 3).join());
  assert.deepEqual(routeOf(server), yardsIn(2, 1, 3));
});

test('arriving photos move no button, and notes none from under the pointer', async (t) => {
  const server = await startServer(t, { rows: yards(15) });
  const office = await openOffice(t, server, 'admin', DESK);
  const lead = await signedInAs(server, 'lead');
  const arrow = office.button('Move Yard 4 earlier');
  await arrow.waitFor();
  const before = await middleOf(arrow);

  for (let n = 0; n < 9; n++) await lead.upload(server.stop('Yard 1'), await jpeg(n));
  await lead.send('complete', server.stop('Yard 1'));
  await office.entry('Yard 1').getByText('Completed').waitFor();
  assert.deepEqual(await middleOf(arrow), before);

  await arrow.hover();
  const [, pointerY] = await middleOf(arrow);
  await lead.send('note', server.stop('Yard 2'), { text: 'One\nTwo\nThree' });
  await office.page.getByText('Three').waitFor();
  await until(async () => Math.abs((await middleOf(arrow))[1] - pointerY) <= 1);
});

test('a photo shows from its record on, and is marked until its full file is there', async (t) => {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  const member = await signedInAs(server, 'member');
  const stop = server.stop('Alder Court');
  const entry = office.entry('Alder Court');
  const file = await jpeg(1, 640, 480);
  const photo = member.operation('photo', stop, {
    phase: 'before',
    size: file.length,
    width: 640,
    height: 480,
  });

  assert.deepEqual(await member.sendBatch([photo]), [null]);
  await entry.getByText('On phone').waitFor();
  await office.sees("1 photo still on Test Member's phone");

  const previews = new FormData();
  previews.set('batch', JSON.stringify({ operations: [photo] }));
  previews.set(photo.id, new Blob([await jpeg(1, 320, 240)]), 'preview.jpg');
  await member.request('POST', '/previews', previews);
  await entry.getByText('Preview').waitFor();
  assert.equal(await loadedWidth(entry.getByAltText('Before photo 1 of Alder Court')), 320);
  await office.checkAccess();

  await member.upload(stop, file, { id: photo.id, takenAt: photo.tappedAt });
  await entry.getByText('Preview').waitFor({ state: 'detached' });
  assert.equal(await office.page.getByText(/still on/).count(), 0);
  const [full] = await Promise.all([
    office.page.waitForEvent('popup'),
    entry.locator('img').click(),
  ]);
  assert.equal(await loadedWidth(full.locator('img')), 640);
});

test('a removed photo can still be seen, and then erased for good', async (t) => {
  const server = await startServer(t);
  const member = await signedInAs(server, 'member');
  await member.upload(server.stop('Alder Court'), await jpeg());
  const [{ id }] = server.stop('Alder Court').photos;
  await member.send('removePhoto', server.stop('Alder Court'), { photoId: id });
  const office = await openOffice(t, server);

  await office.tap('1 removed photo');
  assert.equal(await loadedWidth(office.page.getByAltText('Removed photo 1')), 320);
  await office.checkAccess();
  await office.tap('Erase');
  await office.tap('Yes, erase');

  await office.sees('Erased');
  await office.tap('Close');
  assert.equal(await office.page.getByText(/removed photo/).count(), 0);
  const admin = await signedInAs(server, 'admin');
  assert.notEqual((await admin.request('GET', `/office/photos/${id}`)).status, 200);
});

test('a name leads to its property, and a completed visit to its proof', async (t) => {
  const server = await startServer(t);
  await (await signedInAs(server, 'member')).send('complete', server.stop('Alder Court'));
  const office = await openOffice(t, server);
  const title = (name) => office.page.getByRole('heading', { level: 1, name }).waitFor();

  await office.link('Birch Library').click();
  await title('Birch Library');
  await office.page.goBack();
  await office.link('Proof for Alder Court').click();

  await office.page.waitForURL(`**/visits/${server.stop('Alder Court').id}`);
  await office.page.getByText('12 Sample St, Anytown').waitFor();
});
