/** The proof and the export, in Chromium against the real server. */
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { addDays } from '../../src/utils/rules/dates.js';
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
  return { server, visit, office, page: office.page, look };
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

test('the export downloads a range, and explains a wrong one or a failure', async (t) => {
  const { server, office, page, look } = await start(t);
  await office.go('Reports');
  await office.field('First day').fill(addDays(server.today, 30));
  await office.tap('Download CSV');
  await office.sees('The last day is before the first. Swap them.');
  await office.field('First day').fill('2020-01-01');
  await office.tap('Download CSV');
  await office.sees('An export covers at most one year. Split the range.');
  await look('export');

  await office.tap('This week');
  await page.route('**/visits.csv*', (route) => route.abort(), { times: 1 });
  await office.tap('Download CSV');
  await office.sees('The export did not arrive whole. Try again.');

  const [download] = await Promise.all([page.waitForEvent('download'), office.tap('Download CSV')]);
  await office.sees(`Downloaded ${download.suggestedFilename()}.`);
  const text = await readFile(await download.path(), 'utf8');
  assert.equal(text[0], '\uFEFF');
  assert.deepEqual(
    parse(text, { bom: true, columns: true }).map((row) => [row.Customer, row.Status, row.Price]),
    [
      [NAME, 'Completed', '45.00'],
      ['Other yard', 'Scheduled', ''],
    ],
  );
});
