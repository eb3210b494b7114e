/** The business sign-in through the system browser, against the connected demo. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import App from '../../App.js';
import { device } from '../../src/utils/device/index.js';
import { startServices } from '../../src/utils/state/services.js';
import { english } from '../../server/forms/english.js';
import { chooseAtProvider } from '../support/openidVisit.js';
import { phone } from './phone.js';

const PATIENT = { timeout: 20_000 };
let demo;
let services;

jest.setTimeout(90_000);

beforeAll(async () => {
  demo = spawn(process.execPath, ['tests/support/connectedDemo.js', '--port', '0']);
  device.serverUrl = await new Promise((resolve) => {
    createInterface(demo.stdout).on('line', (line) => {
      if (line.startsWith('App:')) resolve(line.match(/http:\S+\d/)[0]);
    });
  });
});
afterAll(() => (demo.kill(), once(demo, 'exit')));

beforeEach(() => {
  // Updates come from a real network, at times that no `act` could wrap.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  launch();
});
afterEach(quit);

function launch() {
  services = startServices();
  render(<App services={services} />);
}

async function quit() {
  await cleanupAsync();
  await services.session.close();
}

const sees = (text) => screen.findAllByText(text, {}, PATIENT);

/** Gives the link with which the system browser would open the app. */
async function signInAtProvider(email) {
  const name = 'Sign in with your business account';
  fireEvent.press(await screen.findByRole('button', { name }, PATIENT));
  await waitFor(() => expect(phone.system.openedUrls).toHaveLength(1), PATIENT);
  phone.system.setAppState('background');
  const callback = await chooseAtProvider(phone.system.openedUrls[0], email);
  return (await fetch(callback, { redirect: 'manual' })).headers.get('location');
}

test('the redirect opens the app and signs in', async () => {
  const link = await signInAtProvider('lead@demo.test');
  expect(link).toMatch(/^app\.lawncarecrew:\/\/signed-in#/);

  phone.system.setAppState('active');
  phone.system.deliverUrl(link);

  await sees(/^0 of \d+ done/);
});

test('it signs in though the phone ended the app meanwhile', async () => {
  const link = await signInAtProvider('lead@demo.test');
  await quit();

  phone.system.initialUrl = link;
  phone.system.setAppState('active');
  launch();

  await sees(/^0 of \d+ done/);
});

test('coming back without a link cancels, and the sign-in can still be finished', async () => {
  const link = await signInAtProvider('member@demo.test');

  phone.system.setAppState('active');
  await sees(english('problems.signInCancelled'));

  phone.system.deliverUrl(link.replace(/state=.*/, 'state=another'));
  await sees(english('problems.signInRefused'));

  phone.system.deliverUrl(link);
  await sees(/^0 of \d+ done/);
});
