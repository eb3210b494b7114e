import assert from 'node:assert/strict';
import { once } from 'node:events';
import { cpSync, existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import https from 'node:https';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import selfsigned from 'selfsigned';
import { localDate } from '../../src/utils/rules/dates.js';
import { call, jpeg, signedInAs } from '../support/apiClient.js';
import {
  credentialsOf,
  PASSWORD,
  ROWS,
  scratchDir,
  seedBusiness,
  sheetOf,
} from '../support/business.js';
import { runCommand, startCommand } from '../support/commandLine.js';
import { until } from '../support/until.js';

function fileWith(t, content) {
  const file = path.join(scratchDir(t), 'file');
  writeFileSync(file, content);
  return file;
}
const setFault = (origin, fault) =>
  fetch(`${origin}/faults`, {
    method: 'PUT',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(fault),
  });

test('demo serves both pages and its accounts, has the fault switch, and leaves nothing behind', async (t) => {
  const temp = scratchDir(t);
  const demo = await startCommand(t, ['demo', '--sheet', fileWith(t, sheetOf(ROWS))], {
    env: { TMPDIR: temp, TEMP: temp },
  });
  await until(() => demo.output().includes('Ctrl+C'));
  const body = { email: 'lead@demo.test', password: 'demo-password' };

  assert.match(demo.output(), /Loaded 5 stops.*lead@demo.*member@demo.*nocrew@demo.*admin@demo/s);
  assert.match(await (await fetch(demo.origin)).text(), /<title>Lawn Care Crew/);
  assert.match(await (await fetch(`${demo.origin}/office`)).text(), /<title>Office/);
  assert.equal(
    (await call(demo.origin, 'POST', '/auth/sign-in', { body })).body.user.crewName,
    'Oak',
  );
  await setFault(demo.origin, { status: 503, delayMs: 1 });
  assert.equal((await call(demo.origin, 'GET', '/health')).status, 503);
  assert.match(runCommand(['demo', '--port', demo.port]).stderr, /is in use/);

  assert.equal(readdirSync(temp).length, 1);
  await demo.stop('SIGINT');
  assert.deepEqual(readdirSync(temp), []);
});

test('serve starts a private folder, with no default account and no fault switch', async (t) => {
  const data = path.join(scratchDir(t), 'data');
  const { origin } = await startCommand(t, ['serve', '--data', data]);

  assert.equal(statSync(data).mode & 0o777, 0o700);
  assert.equal(runCommand(['user', 'list', '--data', data]).stdout, 'There is no account yet.\n');
  assert.equal((await setFault(origin, { status: 503 })).status, 404);
});

test('all traffic beyond loopback uses TLS', async (t) => {
  const serve = ['serve', '--data', scratchDir(t)];
  const refused = runCommand([...serve, '--host', '0.0.0.0']);
  assert.deepEqual([refused.status, /loopback only/.test(refused.stderr)], [1, true]);

  const pems = await selfsigned.generate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
  });
  const { origin } = await startCommand(t, [
    ...serve,
    '--cert',
    fileWith(t, pems.cert),
    '--key',
    fileWith(t, pems.private),
  ]);

  const [response] = await once(
    https.get(`${origin}/api/health`, { ca: pems.cert, servername: 'localhost' }),
    'response',
  );
  assert.deepEqual(await json(response), { service: 'lawn-care-crew' });
  await assert.rejects(fetch(`${origin.replace('https', 'http')}/api/health`));
});

test('import --dry-run prints the stops as JSON, and names an ignored column beside it', (t) => {
  const { stdout, stderr } = runCommand([
    'import',
    '--dry-run',
    fileWith(t, sheetOf([{ ...ROWS[1], Price: 40, 'Job #': 7 }])),
  ]);

  assert.deepEqual(JSON.parse(stdout), [
    {
      date: localDate(Date.now()),
      crew: 'Oak',
      customerName: 'Birch Library',
      addressLine: '34 Example Ave, Anytown',
      lat: null,
      lng: null,
      windowStart: null,
      windowEnd: null,
      services: ['Trim'],
      estMinutes: null,
      instructions: '',
      accessNotes: '',
      priceCents: 4000,
    },
  ]);
  assert.equal(stderr, 'Columns that were ignored: Job #.\n');
});

test('import asks where day and month are unclear, and loads once told', (t) => {
  const data = path.join(scratchDir(t), 'data');
  const command = [
    'import',
    fileWith(t, 'Date,Crew,Customer,Address\n01/02/2027,Oak,Yard,1 Sample St'),
    '--data',
    data,
  ];

  const unclear = runCommand(command);
  assert.deepEqual([unclear.status, existsSync(data)], [1, false]);
  assert.match(unclear.stderr, /--dates mdy/);

  assert.equal(
    runCommand([...command, '--dates', 'dmy']).stdout,
    '2027-02-01 Oak\n  add     Yard, 1 Sample St\n' +
      'Loaded 1 stop on 1 route: 1 added, 0 changed, 0 removed. New crews: Oak.\n',
  );
});

test('user adds, lists, changes and removes accounts while the server runs', async (t) => {
  const data = scratchDir(t);
  const { origin } = await startCommand(t, ['serve', '--data', data]);
  const user = (args, input) => runCommand(['user', ...args, '--data', data], input);
  const { email } = credentialsOf('lead');
  const signIn = async (password) =>
    (await call(origin, 'POST', '/auth/sign-in', { body: { email, password } })).status;
  const add = ['add', email, '--name', 'Test Lead', '--crew', 'Oak', '--role', 'lead', '--admin'];

  assert.match(user(add, 'short\n').stderr, /at least 8 characters/);
  user(add, `${PASSWORD}\n`);
  assert.match(user(add, PASSWORD).stderr, /already has an account/);
  user(['change', email, '--name', 'Renamed']);
  assert.match(user(['list']).stdout, /^lead@example.test +Renamed, lead on Oak, administrator\n$/);
  assert.equal(await signIn(PASSWORD), 200);

  user(['add', 'second@example.test', '--name', 'Second Admin', '--admin'], PASSWORD);
  assert.match(
    user(['change', email, '--no-crew', '--no-admin', '--password'], 'a new password').stdout,
    /Renamed, no crew\n/,
  );
  assert.deepEqual([await signIn(PASSWORD), await signIn('a new password')], [401, 200]);

  user(['remove', email]);
  assert.equal(await signIn('a new password'), 401);
  assert.match(user(['remove', email]).stderr, /No account has the email/);
  assert.match(runCommand(['user', 'list', '--data', `${data}-typo`]).stderr, /holds no business/);
});

test('a copy of the stopped data folder restores everything, sessions included', async (t) => {
  const { business, stop } = await seedBusiness(t);
  const original = await startCommand(t, ['serve', '--data', business.dir]);
  const lead = await signedInAs({ ...original, business }, 'lead');
  const bytes = await jpeg();
  const { id } = (await lead.upload(stop('Alder Court'), bytes)).body;
  await original.stop('SIGTERM');
  const copy = scratchDir(t);

  cpSync(business.dir, copy, { recursive: true });
  await startCommand(t, ['serve', '--data', copy], { port: original.port });

  assert.deepEqual((await lead.request('GET', `/photos/${id}`)).body, bytes);
});

test('a data folder from a newer release is refused', async (t) => {
  const { business } = await seedBusiness(t);
  business.db.run('PRAGMA user_version = 999');

  assert.match(
    runCommand(['user', 'list', '--data', business.dir]).stderr,
    /A newer release wrote/,
  );
});
