/** The reports and the proof, in Chromium against the real server. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import sharp from 'sharp';
import { addDays, localTimestamp } from '../../src/utils/rules/dates.js';
import { jpeg, signedInAs } from '../support/apiClient.js';
import { startServer } from '../support/business.js';
import { openOffice } from './support/office.js';
import { loadedWidth } from './support/pages.js';

const NAME = 'José <b>Núñez</b>';
const YARD = {
  Customer: NAME,
  Address: '12 Peña Blvd',
  City: 'Anytown',
  Services: 'Mow; Edge',
  'Access notes': 'Gate code 2468',
  Price: '45.00',
};
const WEEKS = [-8, -7, -6, -5, -4, -3, -2, -1, 0, 1, 2, 3, 4];

async function start(t, photosPerPhase = 1) {
  const rows = [...WEEKS.map((week) => ({ ...YARD, day: week * 7 })), { Customer: 'Other yard' }];
  const server = await startServer(t, { rows });
  const lead = await signedInAs(server, 'lead');
  const visit = server.stop(NAME);
  for (let n = 0; n < photosPerPhase * 2; n++) {
    const picture = await (n % 3 === 2 ? jpeg(n, 480, 640) : jpeg(n, 640, 480));
    await lead.upload(visit, picture, { phase: n % 2 ? 'after' : 'before' });
  }
  await lead.send('note', visit, { text: 'Rude dog' });
  await lead.send('complete', visit);
  const office = await openOffice(t, server);
  const look = async (state) => {
    await office.checkAccess();
    const dir = process.env.SCREENSHOTS;
    if (dir) await office.page.screenshot({ path: `${dir}/records/${state}.png`, fullPage: true });
  };
  return { server, lead, visit, office, page: office.page, look };
}

for (const photosPerPhase of [0, 2, 8, 10]) {
  test(`a proof with ${photosPerPhase} photos a side prints on one page`, async (t) => {
    const { office, page, look } = await start(t, photosPerPhase);
    await page.getByRole('link', { name: `Proof for ${NAME}` }).click();
    await office.sees('12 Peña Blvd, Anytown');
    await office.sees('Mow, Edge');
    await office.sees(/^\w{3} \d+, \d{4}, \d+:\d\d [AP]M$/);
    assert.doesNotMatch(await page.locator('main').innerText(), /2468|Rude|45\.00/);

    const photos = (name) => page.getByRole('region', { name }).getByRole('img');
    for (const phase of ['Before', 'After']) {
      assert.equal(await photos(phase).count(), photosPerPhase);
      for (const photo of await photos(phase).all()) assert.ok((await loadedWidth(photo)) >= 480);
    }
    const [before, after] = await Promise.all(
      ['Before', 'After'].map((name) => page.getByRole('region', { name }).boundingBox()),
    );
    assert.ok(before.y === after.y && before.x + before.width <= after.x);
    await look(`proof-${photosPerPhase}`);
    const margin = { top: '0.5in', bottom: '0.5in', left: '0.5in', right: '0.5in' };
    for (const format of ['Letter', 'A4']) {
      const pdf = await page.pdf({ format, margin });
      assert.equal(pdf.toString('latin1').match(/\/Type \/Page\b/g).length, 1, format);
    }
  });
}

test('the proof of a visit that is not completed says so', async (t) => {
  const { server, office, page } = await start(t);
  await page.goto(`${server.origin}/office/visits/${server.stop('Other yard').id}`);
  await office.sees('This visit has not been completed.');
});

async function downloaded(office, button) {
  const [download] = await Promise.all([office.page.waitForEvent('download'), office.tap(button)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

const rowsOf = ({ bytes }) => parse(bytes, { bom: true, columns: true });

test("a proof carries the business's name, and is saved or shared as one picture", async (t) => {
  const { server, visit, office, page } = await start(t, 2);
  await (
    await signedInAs(server, 'admin')
  ).request('PUT', '/office/settings', { name: 'Sample <i>Lawns</i>' });
  // Chromium on a computer has no share sheet.
  await page.addInitScript(() =>
    Object.assign(navigator, {
      canShare: () => true,
      share: async ({ files }) => (window.shared = files.map(({ name }) => name)),
    }),
  );
  await page.setViewportSize({ width: 390, height: 800 });
  await page.goto(`${server.origin}/office/visits/${visit.id}`);
  await page.getByRole('main').getByText('Sample <i>Lawns</i>').waitFor();

  const { name, bytes } = await downloaded(office, 'Save');
  await office.tap('Share');

  assert.deepEqual(await page.evaluate(() => window.shared), [name]);
  const { format, width, height } = await sharp(bytes).metadata();
  assert.deepEqual([format, width, height > 2 * 540], ['jpeg', 1600, true]);
  if (process.env.SCREENSHOTS)
    await sharp(bytes).toFile(`${process.env.SCREENSHOTS}/records/file.png`);
});

test('the export downloads a range, and explains a wrong one or a failure', async (t) => {
  const { server, office, page, look } = await start(t);
  await office.go('Reports');
  await office.link('Export').click();
  await office.field('First day').fill(addDays(server.today, 30));
  await office.sees('The last day is before the first. Swap them.');
  await office.field('First day').fill('2020-01-01');
  await office.sees('A report covers at most one year. Split the range.');

  await office.choose('Period', 'This week');
  await look('export');
  await page.route('**/visits.csv*', (route) => route.abort(), { times: 1 });
  await office.tap('Download visits');
  await office.sees('The file did not arrive whole. Try again.');

  const file = await downloaded(office, 'Download visits');
  await office.sees(`Downloaded ${file.name}.`);
  assert.deepEqual(
    rowsOf(file).map((row) => [row.Customer, row.Status, row.Price]),
    [
      [NAME, 'Completed', '45.00'],
      ['Other yard', 'Scheduled', ''],
    ],
  );
  assert.equal(
    rowsOf(await downloaded(office, 'Download as CSV'))[0]['Access notes'],
    'Gate code 2468',
  );
  assert.match((await downloaded(office, 'Download for Excel')).name, /\.xlsx$/);
});

test("the office prices a lead's extra work, and downloads the totals", async (t) => {
  const { lead, visit, office, page, look } = await start(t);
  await lead.send('extra', visit, { service: 'Hedges <b>' });
  await office.go('Reports');
  await office.sees('The totals leave out 1 line with no price. Those are listed first.');
  await look('billing');

  await page.getByRole('button', { name: /^Set price for Hedges <b>/ }).click();
  await office.field('Price').fill('$60.10');
  await office.sees(/This will price "Hedges <b>" .* at \$60.10/);
  await office.confirm('Save');

  await page.getByText('$105.10').first().waitFor();
  assert.deepEqual(rowsOf(await downloaded(office, 'Download totals')), [
    { Customer: NAME, Address: '12 Peña Blvd, Anytown', Visits: '1', Total: '105.10' },
  ]);
  await office.link('Yards').click();
  await office.sees('0 visits, 1 left out');
  await look('yards');
});

test('a day that was never ended is flagged, and its correction keeps what was tapped', async (t) => {
  const { server, lead, office, page, look } = await start(t, 0);
  const date = addDays(server.today, -1);
  const tappedAt = localTimestamp(new Date(`${date}T07:00`).getTime());
  assert.equal(
    await lead.send('hours', null, { personId: lead.user.id, event: 'start', tappedAt }),
    null,
  );
  await page.goto(`${server.origin}/office/reports?show=Hours&from=${date}&to=${date}`);
  await office.sees('Never ended');

  await page.getByRole('button', { name: /^Correct Test Lead/ }).click();
  await office.field('End').fill('15:30');
  await office.sees(/This will correct hours/);
  await office.confirm('Save');

  await office.sees('Tapped: 7:00 AM – ?');
  await office.sees(/^Test Admin, .*: 7:00 AM – 3:30 PM$/);
  await look('hours');
  assert.equal(rowsOf(await downloaded(office, 'Download hours'))[0].Hours, '8.50');
});
