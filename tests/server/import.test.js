/** Loading a sheet through the API and the command line. */
import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { listHistory } from '../../server/schedule/history.js';
import { addDays } from '../../src/utils/rules/dates.js';
import { workbookOf } from '../sheet/workbooks.js';
import { signedInAs } from '../support/apiClient.js';
import { ROWS, scratchDir, seedBusiness, sheetOf, startServer } from '../support/business.js';
import { runCommand } from '../support/commandLine.js';
import { until } from '../support/until.js';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));

const [ALDER, BIRCH, CEDAR] = ROWS;
const FIR = { Customer: 'Fir Lane', Address: '78 Made-up Rd' };
const AS_SEEDED = ['Alder Court', 'Birch Library', 'Cedar Dental'];

const namesOn = (server) => server.route().map(({ customerName }) => customerName);
const allStops = ({ business }) => business.db.all('SELECT * FROM stops ORDER BY id');
const inSpanish = (today, customer) =>
  `Cuándo,Quiénes,Dueño,Dónde\n${today},Pino,${customer},5 Sample St`;
const SPANISH_NAMES = ['Date=Cuándo', 'Crew=Quiénes', 'Customer=Dueño', 'Address=Dónde'];

async function startOffice(t, options) {
  const server = await startServer(t, options);
  const admin = await signedInAs(server, 'admin');
  const put = (body, query = {}) =>
    admin.request(
      'PUT',
      `/office/sheet?${new URLSearchParams(query)}`,
      body,
      body instanceof FormData ? {} : { 'content-type': 'text/csv' },
    );
  return { ...server, admin, put };
}

function formOf(sheet, answers) {
  const form = new FormData();
  form.set('sheet', new Blob([sheet]));
  form.set('answers', JSON.stringify(answers));
  return form;
}

function fileWith(t, content) {
  const file = path.join(scratchDir(t), 'routes');
  writeFileSync(file, content);
  return file;
}

test('a sheet that raises no question loads at once, as a workbook too', async (t) => {
  const office = await startOffice(t);
  const rows = parse(
    sheetOf([
      ALDER,
      { ...BIRCH, Services: 'Rake' },
      CEDAR,
      { ...FIR, 'Job #': 40 },
      ...ROWS.slice(3),
    ]),
  );

  const { status, body } = await office.put(await workbookOf(rows));

  const counts = { stops: 6, routes: 3, added: 1, changed: 1, removed: 0 };
  assert.deepEqual(body, { ...body, ...counts, newCrews: [], ignoredColumns: ['Job #'] });
  assert.deepEqual([status, namesOn(office)], [200, [...AS_SEEDED, 'Fir Lane']]);
});

test('nothing loads while a question is open, and the query answers it', async (t) => {
  const office = await startOffice(t);
  const before = allStops(office);

  const { status, body } = await office.put(sheetOf([FIR]));

  assert.deepEqual([status, body.error.code, body.questions.length], [409, 'openQuestions', 3]);
  assert.match(body.error.message, /Alder Court.*Cedar Dental.*leftOut=keep or leftOut=cancel/s);
  assert.deepEqual(allStops(office), before);
  assert.equal((await office.put(sheetOf([FIR]), { leftOut: 'keep' })).body.added, 1);
  assert.deepEqual(namesOn(office).sort(), [...AS_SEEDED, 'Fir Lane']);
});

test('a preview changes nothing, and its questions can be answered one by one', async (t) => {
  const office = await startOffice(t);
  const before = allStops(office);
  const { id: alderId } = office.stop('Alder Court');
  const sheet = sheetOf([{ ...ALDER, Customer: 'Adler Court' }]);

  const { questions } = (await office.put(sheet, { preview: true })).body;
  const wanted = { 'Alder Court': 'same', 'Birch Library': 'keep', 'Cedar Dental': 'cancel' };
  const answers = Object.fromEntries(
    questions.map(({ id, stop }) => [id, wanted[stop.customerName]]),
  );
  const plan = (await office.put(formOf(sheet, answers), { preview: true })).body;
  assert.deepEqual([plan.openQuestions, plan.removed, allStops(office)], [0, 1, before]);
  await office.put(formOf(sheet, answers), { plan: plan.id });

  assert.deepEqual(namesOn(office).sort(), ['Adler Court', 'Birch Library']);
  assert.equal(office.stop('Adler Court').id, alderId);
});

test("a plan from before someone else's change is made again, not applied", async (t) => {
  const office = await startOffice(t);
  const sheet = sheetOf([ALDER, BIRCH]);
  const seen = (await office.put(sheet, { preview: true, leftOut: 'cancel' })).body;
  office.load([ALDER, BIRCH, CEDAR, FIR]);

  const { status, body } = await office.put(sheet, { plan: seen.id, leftOut: 'cancel' });

  assert.deepEqual([status, body.error.code, seen.removed, body.removed], [409, 'stalePlan', 1, 2]);
  assert.deepEqual(namesOn(office), [...AS_SEEDED, 'Fir Lane']);
});

test('chosen columns are remembered for that header once a sheet has loaded', async (t) => {
  const office = await startOffice(t);
  const chosen = SPANISH_NAMES.map((text) => ['column', text]);
  const sheet = inSpanish(office.today, 'Ada Example');

  await office.put(sheet, [...chosen, ['preview', 'true']]);
  const { problem, layout } = (await office.put(sheet, { preview: true })).body;
  assert.match(problem.message, /no Date or Crew or Customer or Address column/);
  assert.deepEqual(layout.columns[2], { label: 'Dueño', samples: ['Ada Example'] });
  await office.put(sheet, chosen);

  const later = await office.put(inSpanish(addDays(office.today, 7), 'Bo Example'));
  assert.equal(later.body.days[0].added[0].customerName, 'Bo Example');
});

test('bad input gets a clear refusal, and changes nothing', async (t) => {
  const office = await startOffice(t);
  const before = allStops(office);
  const workbook = await workbookOf(parse(sheetOf([FIR])));
  const tooLarge = 'x'.repeat(10 * 1024 * 1024 + 1);

  for (const [body, query, status, message] of [
    [sheetOf([FIR, { ...BIRCH, Minutes: 'soon' }]), {}, 422, /^Row 3.*Minutes/],
    [workbook.subarray(0, 900), {}, 422, /^The file is damaged/],
    [sheetOf([FIR]), { column: 'Customer=Client' }, 422, /no column "Client"/],
    [sheetOf([FIR]), { leftOut: 'maybe' }, 422, /^Left out: /],
    [formOf(sheetOf([FIR]), { any: 1 }), {}, 422, /^Answers: /],
    [new FormData(), {}, 422, /Send the file as text\/csv/],
    [tooLarge, {}, 413, /^This is over the limit of 10 MB\.$/],
    [formOf(tooLarge, {}), {}, 413, /^This is over the limit of 10 MB\.$/],
  ]) {
    const reply = await office.put(body, query);
    assert.match(reply.body.error.message, message);
    assert.equal(reply.status, status);
  }
  assert.deepEqual(allStops(office), before);
});

test('a database that fails in the worker is a failure of the request, and the next one works', async (t) => {
  const office = await startOffice(t);
  const { db } = office.business;
  const load = () => office.put(sheetOf([...ROWS, FIR]));

  db.exec(
    `CREATE TRIGGER broken BEFORE INSERT ON placements BEGIN SELECT RAISE(ABORT, 'Made to fail'); END`,
  );
  const { status, body } = await load();
  assert.deepEqual([status, body.error.code, namesOn(office)], [500, 'internal', AS_SEEDED]);

  db.exec('DROP TRIGGER broken');
  assert.equal((await load()).body.added, 1);
});

test('a sheet that outgrows the memory limit is refused, and the process lives to say so', (t) => {
  const rows = Array.from(
    { length: 50_000 },
    (_, n) => `2027-01-05,Crew ${n % 200},Yard ${n},${n} Sample St`,
  );
  const file = fileWith(t, ['Date,Crew,Customer,Address', ...rows].join('\n'));

  const { status, stderr } = spawnSync(
    process.execPath,
    ['--max-old-space-size=24', CLI, 'import', file, '--dry-run'],
    { encoding: 'utf8' },
  );

  assert.match(stderr, /^error: The sheet is too large to read at once/);
  assert.equal(status, 1);
});

test('only an administrator can load a sheet', async (t) => {
  const lead = await signedInAs(await startServer(t), 'lead');
  const reply = await lead.request('PUT', '/office/sheet', sheetOf([FIR]), {
    'content-type': 'text/csv',
  });
  assert.equal(reply.status, 403);
});

test('our own download loads back with no change, formula-like text included', async (t) => {
  const awkward = {
    Customer: "'=SUM(A1)",
    Address: '9 Sample St, Unit 4',
    City: 'Testville',
    State: 'OH',
    Zip: '44101',
    Phone: '+1 614 555 0123',
    Services: 'Rake, bag;',
    Instructions: '-Bag it\n-Blow',
    'Access notes': "''@gate",
    Price: '$40',
  };
  const office = await startOffice(t, { rows: [...ROWS, awkward] });
  const before = allStops(office);
  const download = (await office.admin.request('GET', '/office/schedule.csv')).body;

  const { summary } = (await office.put(download)).body;

  assert.equal(summary, 'Loaded 6 stops on 3 routes: 0 added, 0 changed, 0 removed.');
  assert.deepEqual(allStops(office), before);
  assert.equal(office.stop('=SUM(A1)').accessNotes, "'@gate");
});

test('the billing export loads back with no change, and exports the same again', async (t) => {
  const extras = { Price: '$40', By: 'Referral', 'By (sheet)': 'Flyer' };
  const office = await startOffice(t, { rows: ROWS.map((row) => ({ ...row, ...extras })) });
  const lead = await signedInAs(office, 'lead');
  const [alder, birch] = office.route();
  assert.equal(await lead.send('complete', alder), null);
  assert.equal(await lead.send('note', birch, { text: 'Dog is out' }), null);
  const range = new URLSearchParams({ from: alder.date, to: addDays(alder.date, 7) });
  const exported = async () =>
    (await office.admin.request('GET', `/office/visits.csv?${range}`)).body;
  const [before, csv] = [allStops(office), await exported()];
  assert.match(String(csv), /Dog is out.*Referral,Flyer/);

  const rows = parse(csv, { bom: true });
  const without = (name) => stringify(rows.map((row) => row.toSpliced(rows[0].indexOf(name), 1)));
  for (const sheet of [csv, without('Stop ID'), without('By')]) {
    const { loaded, added, changed, removed } = (await office.put(sheet)).body;

    assert.deepEqual([loaded, added, changed, removed], [true, 0, 0, 0]);
    assert.deepEqual(allStops(office), before);
    assert.deepEqual(await exported(), csv);
  }
});

test('import prints the plan, and without a terminal names the stops and the option', async (t) => {
  const seeded = await seedBusiness(t);
  const file = fileWith(t, sheetOf([{ ...ALDER, Customer: 'Adler Court' }, BIRCH, FIR]));
  const command = ['import', file, '--data', seeded.business.dir];

  const asked = runCommand(command);
  assert.equal(asked.status, 1);
  assert.match(asked.stdout, /add +Fir Lane, 78 Made-up Rd/);
  assert.match(asked.stderr, /Alder Court.*--similar same.*Cedar Dental.*--left-out keep/s);

  const answered = [...command, '--similar', 'same', '--left-out', 'cancel'];
  assert.match(runCommand([...answered, '--dry-run']).stderr, /cancel +Cedar Dental.*Would load/s);
  assert.deepEqual(namesOn(seeded), AS_SEEDED);

  assert.match(runCommand(answered).stdout, /cancel +Cedar Dental.*\nLoaded 3 stops on 1 route/s);
  assert.deepEqual(namesOn(seeded), ['Adler Court', 'Birch Library', 'Fir Lane']);
});

test('import --column is checked, used and remembered', (t) => {
  const data = path.join(scratchDir(t), 'data');
  const command = ['import', fileWith(t, inSpanish('2027-01-05', 'Ada Example')), '--data', data];

  assert.match(runCommand(command).stderr, /--column "Customer=Client Name".*"Cuándo", "Quiénes"/);
  const unknown = runCommand([...command, '--column', 'Customer=Nombre']);
  assert.match(unknown.stderr, /no column "Nombre"/);
  assert.deepEqual([unknown.status, existsSync(data)], [1, false]);

  const loaded = runCommand([...command, ...SPANISH_NAMES.flatMap((text) => ['--column', text])]);
  assert.match(loaded.stderr, /Customer is read from "Dueño"/);
  assert.equal(JSON.parse(runCommand([...command, '--dry-run']).stdout)[0].crew, 'Pino');
});

test('import loads a customer list from its start, for the crew that is named', async (t) => {
  const seeded = await seedBusiness(t);
  const list = 'Customer,Address,Frequency\nAda Example,5 Made-up Rd,Weekly on Friday';
  const command = ['import', fileWith(t, list), '--data', seeded.business.dir];
  const start = addDays(seeded.today, 10);

  assert.match(runCommand(command).stderr, /Choose a crew .* Pass --crew NAME/);
  assert.match(runCommand([...command, '--start', 'soon']).stderr, /Start: Write the day as in/);
  const { stdout } = runCommand([...command, '--start', start, '--crew', 'elm']);

  assert.match(
    stdout,
    /add +Ada Example, 5 Made-up Rd; every week on Friday with Elm.*1 plan added/s,
  );
  const { date } = seeded.stop('Ada Example');
  assert.ok(start <= date && date < addDays(start, 7), date);
});

test('a load that is sent again under its key gets the first reply, and has one author', async (t) => {
  const office = await startOffice(t);
  const headers = { 'content-type': 'text/csv', 'idempotency-key': 'made-up-key' };
  const send = () => office.admin.request('PUT', '/office/sheet', sheetOf([...ROWS, FIR]), headers);

  const [first, second] = await Promise.all([send(), send()]);

  assert.deepEqual(
    [first.body.added, second.body, (await send()).body],
    [1, first.body, first.body],
  );
  const [latest, seeded] = listHistory(office.business, { limit: 9 });
  assert.deepEqual(
    [latest.id, latest.author, latest.summary, seeded.author],
    [
      first.body.undo.changeId,
      'Test Admin',
      'Loaded a route sheet: 1 added, 0 changed, 0 removed.',
      null,
    ],
  );
});

const [DOWN, ENTER, CTRL_C] = ['\u001B[B', '\r', '\u0003'];

/** Runs import with its pipes passed off as a terminal. */
function importAtTerminal(t, { business }, rows) {
  const args = ['import', fileWith(t, sheetOf(rows)), '--data', business.dir];
  const asTerminal = 'data:text/javascript,process.stdin.isTTY = process.stdout.isTTY = true';
  const child = spawn(process.execPath, ['--import', asTerminal, CLI, ...args]);
  t.after(() => child.kill());
  const exited = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return {
    async answer(prompt, keys, meanwhile) {
      await until(() => prompt.test(output));
      output = '';
      meanwhile?.();
      child.stdin.write(keys);
    },
    async end() {
      await until(() => /Loaded \d|error: /.test(output));
      child.stdin.end();
      return { status: (await exited)[0], output };
    },
  };
}

test('at a terminal, import asks about each stop', async (t) => {
  const seeded = await seedBusiness(t);
  const terminal = importAtTerminal(t, seeded, [ALDER]);

  await terminal.answer(/One by one/, ENTER);
  await terminal.answer(/Birch Library.*Keep it/s, ENTER);
  await terminal.answer(/Cedar Dental.*Keep it/s, DOWN + ENTER);

  assert.equal((await terminal.end()).status, 0);
  assert.deepEqual(namesOn(seeded), ['Alder Court', 'Birch Library']);
});

test('at a terminal, a change meanwhile brings the questions back, and Ctrl+C loads nothing', async (t) => {
  const seeded = await seedBusiness(t);
  const terminal = importAtTerminal(t, seeded, [ALDER]);

  await terminal.answer(/One by one/, DOWN + DOWN + ENTER, () =>
    seeded.load([ALDER, BIRCH, CEDAR, FIR]),
  );
  await terminal.answer(/changed meanwhile.*Fir Lane.*One by one/s, CTRL_C);

  const { status, output } = await terminal.end();
  assert.match(output, /error: Nothing was loaded\./);
  assert.deepEqual([status, namesOn(seeded)], [1, [...AS_SEEDED, 'Fir Lane']]);
});
