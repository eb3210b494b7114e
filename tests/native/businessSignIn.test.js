/** The business sign-in through iOS's sheet and Android's browser, against the connected demo. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout as pause } from 'node:timers/promises';
import { cleanupAsync, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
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

/** Gives the link with which the provider's page, whose address `shownUrl` gives, would end. */
async function signInAtProvider(email, shownUrl) {
  const name = 'Sign in with your business account';
  fireEvent.press(await screen.findByRole('button', { name }, PATIENT));
  await waitFor(() => expect(shownUrl()).toBeDefined(), PATIENT);
  const callback = await chooseAtProvider(shownUrl(), email);
  return (await fetch(callback, { redirect: 'manual' })).headers.get('location');
}

const seesToday = () => sees(/^\d+ of \d+ done/);

function testTheSheet() {
  const { signInSheet, system } = phone;

  test('the sheet signs in, also after a visit to an authenticator, and Safari never opens', async () => {
    const link = await signInAtProvider('lead@demo.test', signInSheet.url);
    system.setAppState('background');
    system.setAppState('active');
    await pause(1_200);
    expect(screen.queryByText(english('problems.signInCancelled'))).toBeNull();

    signInSheet.redirectTo(link);

    await seesToday();
    expect(system.openedUrls).toEqual([]);
  });

  test('closing the sheet cancels, and a second try signs in', async () => {
    await signInAtProvider('member@demo.test', signInSheet.url);
    signInSheet.cancel();
    await sees(english('problems.signInCancelled'));

    signInSheet.redirectTo(await signInAtProvider('member@demo.test', signInSheet.url));
    await seesToday();
  });
}

function testTheBrowser() {
  const { system } = phone;

  async function signInInBrowser(email) {
    const link = await signInAtProvider(email, () => system.openedUrls[0]);
    system.setAppState('background');
    return link;
  }

  test('the redirect opens the app and signs in', async () => {
    const link = await signInInBrowser('lead@demo.test');
    expect(link).toMatch(/^app\.lawncarecrew:\/\/signed-in#/);

    system.setAppState('active');
    system.deliverUrl(link);

    await seesToday();
  });

  test('it signs in though the phone ended the app meanwhile', async () => {
    const link = await signInInBrowser('lead@demo.test');
    await quit();

    system.initialUrl = link;
    system.setAppState('active');
    launch();

    await seesToday();
  });

  test('coming back without a link cancels, and the sign-in can still be finished', async () => {
    const link = await signInInBrowser('member@demo.test');

    system.setAppState('active');
    await sees(english('problems.signInCancelled'));

    system.deliverUrl(link.replace(/state=.*/, 'state=another'));
    await sees(english('problems.signInRefused'));

    system.deliverUrl(link);
    await seesToday();
  });
}

Platform.select({ ios: testTheSheet, android: testTheBrowser })();
