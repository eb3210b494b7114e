/** The whole app, with its native device modules, against a real server. */
import { spawn } from 'node:child_process';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App.js';
import { device } from '../../src/utils/device/index.js';
import * as dates from '../../src/utils/rules/dates.js';
import { startServices } from '../../src/utils/state/services.js';
import { phone } from './phone.js';

const PATIENT = { timeout: 20_000 };
const PASSWORD = 'demo-password';
let server;
let services;

jest.setTimeout(90_000);

beforeEach(async () => {
  // Updates come from a real network, at times that no `act` could wrap.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  server = spawn(process.execPath, ['server/cli.js', 'demo', '--port', '0']);
  device.serverUrl = await new Promise((resolve) => {
    server.stdout.once('data', (text) => resolve(String(text).match(/http:[^\s]+\d/)[0]));
  });
});

afterEach(async () => {
  await stopServices();
  await new Promise((resolve) => server.once('exit', resolve).kill());
});

function launch() {
  services = startServices();
  render(<App services={services} />);
}

function stopServices() {
  services.toasts.clear();
  return services.session.close();
}

const quit = () => screen.unmountAsync().then(stopServices);

const sees = (text) => screen.findAllByText(text, {}, PATIENT);
const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }, PATIENT));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENT), text);
const photoFiles = () => phone.disk.filesIn(phone.disk.documents);

async function openFirstStop(who = 'lead') {
  launch();
  await type('Email', `${who}@demo.test`);
  await type('Password', PASSWORD);
  await tap('Sign in');
  await sees('0 of 8 done');
  await tap('Next stop');
}

async function takePhoto(phase) {
  await tap(`Add ${phase} photo`);
  await tap('Take photo');
  await sees(/· 1 of 10/);
  await tap('Done');
}

async function stopsOnServer() {
  const body = JSON.stringify({ email: 'member@demo.test', password: PASSWORD });
  const signIn = { method: 'POST', headers: { 'content-type': 'application/json' }, body };
  const { accessToken } = await (
    await fetch(`${device.serverUrl}/api/auth/sign-in`, signIn)
  ).json();
  const read = { headers: { authorization: `Bearer ${accessToken}` } };
  const url = `${device.serverUrl}/api/days?from=${dates.localDate(Date.now())}`;
  return (await (await fetch(url, read)).json()).days[0].stops;
}

test('a stop is navigated to, photographed and completed, with a haptic cue', async () => {
  await openFirstStop('member');
  await tap('Navigate');
  await takePhoto('after');
  await sees('Uploaded');
  const cuesBefore = phone.system.haptics.length;

  await tap('Complete');

  await sees('Completed Heron Pond Apartments');
  expect(phone.system.haptics).toHaveLength(cuesBefore + 1);
  expect(phone.system.openedUrls).toEqual([
    expect.stringContaining('120%20Sample%20St%2C%20Anytown'),
  ]);
  await waitFor(
    async () =>
      expect((await stopsOnServer())[0]).toMatchObject({
        status: 'completed',
        photos: [{ phase: 'after', width: expect.any(Number) }],
      }),
    PATIENT,
  );
  await waitFor(
    () => expect(photoFiles()).toEqual([expect.stringMatching(/thumb\.jpg$/)]),
    PATIENT,
  );
});

test("the app's storage folder moves in an update while photos wait", async () => {
  await openFirstStop();
  act(() => phone.network.setConnected(false));
  await takePhoto('before');
  await sees('Queued');
  await quit();

  phone.disk.moveContainer();
  launch();
  await tap('1 unsent');
  await sees('Offline — changes will sync.');
  act(() => phone.network.setConnected(true));

  await sees('Everything is sent.');
  expect((await stopsOnServer())[0].photos).toHaveLength(1);
});

test('work goes on syncing while Android has the screens unmounted', async () => {
  await openFirstStop();
  act(() => phone.network.setConnected(false));
  await takePhoto('before');
  await screen.unmountAsync();

  phone.network.setConnected(true);

  await waitFor(async () => expect((await stopsOnServer())[0].photos).toHaveLength(1), PATIENT);
  render(<App services={services} />);
  await sees('1 before · 0 after');
  await waitFor(
    () => expect(photoFiles()).toEqual([expect.stringMatching(/thumb\.jpg$/)]),
    PATIENT,
  );
});

test('a lead adds a note and skips, reads the week, and signs out', async () => {
  await openFirstStop();
  await tap('Note');
  await type('Note', 'Dog in the yard');
  await tap('Save note');
  await sees('Note saved');
  await tap('Skip');
  await tap('Choose a reason');
  await tap('Weather');
  await tap('Skip stop');
  await tap("Today's stops");
  await sees('0 of 8 done · 1 skipped');
  await waitFor(
    async () =>
      expect((await stopsOnServer())[0]).toMatchObject({
        skipReason: 'Weather',
        notes: [{ text: 'Dog in the yard' }],
      }),
    PATIENT,
  );

  await tap('Week', 'tab');
  await tap(/7 stops/);
  await sees('Foxglove Townhomes');
  await tap('Back');
  await tap('Account', 'tab');
  await tap('Sync queue');
  await sees('Everything is sent.');
  await tap('Back');
  await tap('Sign out');

  await sees('Password');
  expect([phone.keychain.entries.size, JSON.stringify([...phone.database.entries])]).toEqual([
    0,
    expect.not.stringContaining('2468'),
  ]);
});

test('a refused camera shows the explainer, which opens the settings', async () => {
  phone.camera.userAllows = false;
  await openFirstStop();

  await tap('Add before photo');
  await tap('Open settings');

  await waitFor(() => expect(phone.system.settingsOpened).toBeTruthy());
});

test('a locked keychain is an error to retry, and signs nobody out', async () => {
  await openFirstStop();
  await quit();
  phone.keychain.locked = true;

  launch();
  await sees(/couldn't start/);
  phone.keychain.locked = false;
  await tap('Try again');

  expect(await sees('0 of 8 done')).toHaveLength(1);
});

test('a completion re-renders its own row and no other', async () => {
  await openFirstStop();
  await tap('Back');
  await tap(/Old Mill Library/);
  await tap('Complete');
  // Each render of a stop formats its time window.
  const timeWindow = jest.spyOn(dates, 'timeWindow');

  await tap('Complete anyway');
  await tap("Today's stops");
  await sees('1 of 8 done');

  expect(new Set(timeWindow.mock.calls.map(([stop]) => stop.customerName))).toEqual(
    new Set(['Old Mill Library']),
  );
  timeWindow.mockRestore();
});
