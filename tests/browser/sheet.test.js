/** The office's Sheet page. */
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDays } from '../../src/utils/rules/dates.js';
import { crewIdFor } from '../../server/accounts/crews.js';
import { stopsOnRoutes } from '../../server/schedule/stops.js';
import { workbookOf } from '../sheet/workbooks.js';
import { ROWS, sheetOf, startServer } from '../support/business.js';
import { openOffice } from './support/office.js';

const [ALDER, BIRCH, CEDAR] = ROWS;
const FIR = { Customer: 'Fir Lane', Address: '78 Made-up Rd' };

const namesOn = (server) => server.route().map(({ customerName }) => customerName);

async function openSheetPage(t) {
  const server = await startServer(t);
  const office = await openOffice(t, server);
  const { page } = office;
  const shows = (words) => page.getByText(words).first().waitFor();
  return {
    ...office,
    server,
    shows,
    answer: (customer, name) =>
      page.getByRole('radiogroup', { name: customer }).getByRole('radio', { name }).check(),
    async load() {
      await page.getByRole('button', { name: /^Load the (sheet|list)$/ }).click();
      await shows(/^Loaded /);
    },
  };
}

test('the changes are shown and the questions are answered one by one, before anything changes', async (t) => {
  const office = await openSheetPage(t);
  const cancelledRow = { Customer: 'Gone Away', Status: 'Canceled' };

  await office.upload(sheetOf([{ ...ALDER, Customer: 'Adler Court' }, FIR, cancelledRow]));
  await office.sees('Answer 3 questions first.');
  await office.sees('Row 4: Status is "Canceled"');
  assert.equal(await office.button('Load the sheet').isDisabled(), true);
  await office.answer('Adler Court', 'Same stop');
  await office.answer('Birch Library', 'Keep');
  await office.answer('Cedar Dental', 'Cancel');
  await office.shows(/^Would load 2 stops on 1 route: 1 added, .*1 removed/);
  await office.sees('1 cancelled');
  await office.checkAccess();
  assert.deepEqual(namesOn(office.server), ['Alder Court', 'Birch Library', 'Cedar Dental']);
  await office.load();

  assert.deepEqual(namesOn(office.server).sort(), ['Adler Court', 'Birch Library', 'Fir Lane']);
  await office.link('See the routes').click();
  await office.sees('Fir Lane');
});

test("after someone else's change, the preview is made again, and an answer for all does not reach the new stop", async (t) => {
  const office = await openSheetPage(t);
  await office.upload(sheetOf([ALDER]));
  await office.tap('Cancel it, for all');
  await office.shows('Ready to load. It cancels 2 stops.');

  office.server.load([ALDER, BIRCH, CEDAR, FIR]);
  await office.tap('Load the sheet');

  await office.shows(/the schedule changed after this/);
  await office.sees('Answer 1 question first.');
  assert.equal(namesOn(office.server).length, 4);
  await office.answer('Fir Lane', 'Keep');
  await office.load();
  assert.deepEqual(namesOn(office.server).sort(), ['Alder Court', 'Fir Lane']);
});

test("the owner matches a workbook's columns to the fields, once", async (t) => {
  const office = await openSheetPage(t);
  const workbookFor = (date, first) =>
    workbookOf([
      ['Cuándo', 'Team', 'First', 'Last', 'Street', 'Price'],
      [date, 'Pine', first, '<b>Example</b>', '5 Sample St', 40],
    ]);

  await office.upload(await workbookFor(addDays(office.server.today, 20), 'Ada'), 'week.xlsx');
  await office.shows(/week.xlsx was not loaded.*no Date or Customer column/);
  await office.choose('Date', 'Cuándo');
  await office.choose('Customer', 'First');
  await office.tap('Join another column to Customer');
  await office.choose('Customer, column 2', 'Last');
  await office.sees('Ada <b>Example</b>');
  await office.shows(/New crews: Pine/);
  await office.checkAccess();
  await office.load();

  await office.upload(await workbookFor(addDays(office.server.today, 50), 'Bo'), 'next-week.xlsx');
  await office.sees('Bo <b>Example</b>');
});

test('a bad sheet names its row and column, and unclear dates are asked about', async (t) => {
  const office = await openSheetPage(t);

  await office.upload(sheetOf([{ Customer: 'Yard', Latitude: 'north', Longitude: 1 }]));
  await office.shows(/routes.csv was not loaded.*Row 2.*Latitude/s);
  await office.upload('Date;Crew;Customer;Address\n01/02/2027;Oak;February Yard;1 Sample St');
  await office.tap('Day comes first');

  await office.shows(/^Monday, Feb 1/);
  await office.load();
});

test('a sheet of many routes is a short page, which can be narrowed and opened', async (t) => {
  const office = await openSheetPage(t);
  const rows = Array.from({ length: 600 }, (_, n) => ({
    day: 10 + Math.floor(n / 10),
    Crew: n % 2 ? 'Oak' : 'Elm',
    Customer: `Yard ${n}`,
    Address: `${n} Made-up Rd`,
  }));
  const routes = office.page.getByRole('region', { name: 'What will change' }).locator('summary');

  await office.upload(sheetOf(rows));
  await office.button('Show more routes (95 left)').waitFor();
  await office.choose('Routes of', 'Oak');
  await office.tap('Show more routes (35 left)');
  await routes.last().click();

  await office.sees('Yard 599');
  assert.equal(await routes.count(), 60);
});

test('a preview that could not be fetched can be tried again, with the answers kept', async (t) => {
  const office = await openSheetPage(t);
  await office.upload(sheetOf([ALDER]));
  await office.sees('Answer 2 questions first.');

  await office.server.setFault({ path: '/api/office/sheet', status: 503 });
  await office.tap('Keep it, for all');
  await office.button('Try again').waitFor();
  assert.equal(await office.button('Load the sheet').isDisabled(), true);
  await office.server.setFault();
  await office.tap('Try again');

  await office.sees('Ready to load.');
});

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'];
const listOf = (count, frequencyOf = () => 'Weekly') =>
  ['Customer,Address,Frequency,Weekday,Price']
    .concat(
      Array.from(
        { length: count },
        (_, n) => `Yard ${n},${n + 1} Made-up Rd,${frequencyOf(n)},${WEEKDAYS[n % 5]},$45`,
      ),
    )
    .join('\n');

/** How many visits a crew has in these days, counted from today. */
function visitsOf({ business, today }, crew, firstDay, lastDay) {
  const range = { from: addDays(today, firstDay), to: addDays(today, lastDay) };
  return stopsOnRoutes(business, { crewId: crewIdFor(business, crew), ...range }).length;
}

test('a list of 300 customers gets its crew and its start, and becomes a season', async (t) => {
  const office = await openSheetPage(t);
  await office.upload(listOf(300, (n) => (n < 100 ? 'Weekly' : 'Every other week')));
  await office.shows(/^Choose a crew/);
  await office.field('Crew').fill('Pine');
  await office.field('Start on').fill(addDays(office.server.today, 14));
  await office.sees('300 added');
  await office.checkAccess();
  await office.load();

  const visits = [
    [0, 13],
    [14, 27],
    [140, 153],
  ].map((days) => visitsOf(office.server, 'Pine', ...days));
  assert.deepEqual(visits, [0, 400, 400]);

  await office.tap('Undo');
  await office.button('Dismiss').waitFor();
  assert.equal(visitsOf(office.server, 'Pine', 0, 27), 0);
});

test("a list's unknown word is asked about once, and a load whose reply is lost happens once", async (t) => {
  const office = await openSheetPage(t);
  await office.upload(listOf(2, () => 'Regular').replace('Tue', 'Mon'));
  await office.field('Crew').fill('Pine');
  await office.sees('Answer 1 question first.');
  await office.answer('Regular', /every week/i);
  await office.sees('Ready to load.');

  const loseReply = async (route) => (await route.fetch(), route.abort());
  await office.page.route(/\/sheet\?plan=/, loseReply, { times: 1 });
  await office.tap('Load the list');
  await office.shows(/did not answer/);
  await office.load();

  await office.shows(/^Loaded .*2 plans added/);
  assert.equal(visitsOf(office.server, 'Pine', 7, 13), 2);
});

test('the owner picks the header row where a title passes for it', async (t) => {
  const office = await openSheetPage(t);
  const row = `${office.server.today},Pine,Ada Example,12 Sample St`;
  await office.upload(`Crew,Pine,Customer,All\nDate,Rig,Who,Where\n${row}`);
  await office.choose('Header row', 'Row 2: Date, Rig, Who');
  await office.shows(/Row 2: the header has no/);
  await office.choose('Crew', 'Rig');
  await office.choose('Customer', 'Who');
  await office.choose('Address', 'Where');
  await office.load();

  assert.equal(visitsOf(office.server, 'Pine', 0, 0), 1);
});
