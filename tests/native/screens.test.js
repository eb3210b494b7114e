/** The whole app, with its native device modules, against a real server. */
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { I18nManager, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import App from '../../App.js';
import { device } from '../../src/utils/device/index.js';
import { localDate } from '../../src/utils/rules/dates.js';
import { startServices } from '../../src/utils/state/services.js';
import * as times from '../../src/utils/words/times.js';
import { i18nModule } from './fakes/system.js';
import { serveBusiness } from './liveSession.js';
import { phone } from './phone.js';

const PATIENT = { timeout: 20_000 };
const PASSWORD = 'made-up-password';
let stopServer;
let services;

jest.setTimeout(90_000);

beforeEach(async () => {
  // Updates come from a real network, at times that no `act` could wrap.
  global.IS_REACT_ACT_ENVIRONMENT = false;
  stopServer = await serveBusiness();
});

afterEach(async () => {
  await stopServices();
  await stopServer();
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
  await type('Email', `${who}@example.test`);
  await type('Password', PASSWORD);
  await tap('Sign in');
  await sees('0 of 3 done');
  await tap('Next stop');
}

async function takePhoto(phase) {
  await tap(`Add ${phase} photo`);
  await tap('Take photo');
  await sees(/· 1 photo/);
}

async function stopsOnServer() {
  const body = JSON.stringify({ email: 'member@example.test', password: PASSWORD });
  const signIn = { method: 'POST', headers: { 'content-type': 'application/json' }, body };
  const { accessToken } = await (
    await fetch(`${device.serverUrl}/api/auth/sign-in`, signIn)
  ).json();
  const read = { headers: { authorization: `Bearer ${accessToken}` } };
  const url = `${device.serverUrl}/api/days?from=${localDate(Date.now())}`;
  return (await (await fetch(url, read)).json()).days[0].stops;
}

test('a stop is navigated to, photographed and completed, with a haptic cue', async () => {
  await openFirstStop('member');
  await tap('Navigate');
  await takePhoto('after');
  await sees('Uploaded');
  const cuesBefore = phone.system.haptics.length;

  await tap('Complete');

  await sees('Completed Alder Court');
  expect(phone.system.haptics).toHaveLength(cuesBefore + 1);
  expect(phone.system.openedUrls).toEqual([expect.stringContaining('30.25,-97.75')]);
  await waitFor(
    async () =>
      expect((await stopsOnServer())[0]).toMatchObject({
        status: 'completed',
        photos: [{ phase: 'after', width: expect.any(Number) }],
      }),
    PATIENT,
  );
  // The photo stays beside its thumbnail until a backup holds it.
  expect(photoFiles()).toHaveLength(2);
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
  // The photo stays beside its thumbnail until a backup holds it.
  expect(photoFiles()).toHaveLength(2);
});

test('a lead adds a note and skips, reads the week, and signs out', async () => {
  await openFirstStop();
  await tap('Note');
  await type('Note', 'Dog in the yard');
  await tap('Save note');
  await sees('Note saved for Alder Court');
  await tap('Skip');
  await tap('Choose a reason');
  await tap('Weather');
  await tap('Skip stop');
  await sees('Skipped Alder Court');
  await tap('Back');
  await sees('0 of 3 done · 1 skipped');
  await waitFor(
    async () =>
      expect((await stopsOnServer())[0]).toMatchObject({
        skipReason: 'Weather',
        notes: [{ text: 'Dog in the yard' }],
      }),
    PATIENT,
  );

  await tap('Week', 'tab');
  await tap(/1 stop/);
  await sees('Dogwood School');
  await tap('Back');
  await tap('Account', 'tab');
  await tap('Sync queue');
  await sees('Everything is sent.');
  await tap('Back');
  await tap('Sign out');

  await sees('Password');
  expect(JSON.stringify([...phone.database.entries])).not.toContain('2468');
  // The token goes once the server has revoked it.
  await waitFor(() => expect(phone.keychain.entries.size).toBe(0), PATIENT);
});

test('a refused camera shows the explainer, which opens the settings', async () => {
  phone.camera.userAllows = false;
  await openFirstStop();

  await tap('Add before photo');
  await tap('Open settings');

  await waitFor(() => expect(phone.system.settingsOpened).toBeTruthy());
});

test('a keychain that cannot be read for the moment signs nobody out', async () => {
  await openFirstStop();
  await quit();
  // Android has no locked state, and the app reads a second time by itself.
  Object.assign(phone.keychain, Platform.OS === 'ios' ? { locked: true } : { hiccups: 1 });

  launch();
  if (Platform.OS === 'ios') {
    await sees(/couldn't start/);
    phone.keychain.locked = false;
    await tap('Try again');
  }

  expect(await sees('0 of 3 done')).toHaveLength(1);
});

test('a completion re-renders its own row and the next stop, and no other', async () => {
  await openFirstStop();
  await tap('Back');
  await tap(/Birch Library/);
  await tap('Complete');
  // Each render of a stop formats its time window.
  const timeWindow = jest.spyOn(times, 'timeWindow');

  await tap('Complete anyway');
  await sees('Stop 3 · 1 of 3 done');
  await tap('Back');
  await sees('1 of 3 done');

  expect(new Set(timeWindow.mock.calls.map(([, stop]) => stop.customerName))).toEqual(
    new Set(['Birch Library', 'Cedar Dental']),
  );
  timeWindow.mockRestore();
});

test('the shutter is dead while the camera is interrupted or stopped', async () => {
  await openFirstStop();
  await tap('Add before photo');
  const shutter = (disabled) =>
    screen.findByRole('button', { name: 'Take photo', disabled }, PATIENT);
  await shutter(false);

  phone.camera.interrupt();
  fireEvent.press(await shutter(true));
  phone.camera.endInterruption();
  await shutter(false);
  phone.system.setAppState('background');
  fireEvent.press(await shutter(true));
  phone.system.setAppState('active');
  await tap('Take photo');

  await sees('Before · 1 photo');
  expect(phone.camera.captures).toHaveLength(1);
});

test('Back, pressed twice in mid-capture, keeps the photo and leaves only the camera', async () => {
  await openFirstStop();
  await tap('Add before photo');
  let release;
  phone.camera.shutterLag = new Promise((resolve) => (release = resolve));
  await tap('Take photo');

  await tap('Back');
  await tap('Back');
  expect(phone.camera.running).toBe(true);
  release();

  await sees('Before · 1 photo');
  await sees('Uploaded');
  expect(phone.camera.running).toBe(false);
});

test('a camera that fails to start can be tried again', async () => {
  phone.camera.startError = new Error('In use by another app');
  await openFirstStop();
  await tap('Add before photo');
  await sees('The camera stopped');
  phone.camera.startError = null;

  await tap('Try again');
  await tap('Take photo');

  expect(await sees('Before · 1 photo')).toHaveLength(1);
});

test.each(['Note', 'Skip', 'Extra work'])(
  '%s cannot be swiped back, which would raise its sheet',
  async (name) => {
    await openFirstStop();
    const swipeable = () =>
      screen.UNSAFE_getAllByType('RNSScreen').map(({ props }) => props.gestureEnabled !== false);

    await tap(name);

    await sees(/^(Save note|Skip stop|Save extra work)$/);
    expect(swipeable().pop()).toBe(false);
  },
);

test('screens, sheets and the tab bar keep clear of a notch at the side', async () => {
  const upright = useSafeAreaInsets.getMockImplementation();
  const insets = { top: 0, bottom: 0, left: 47, right: 23 };
  useSafeAreaInsets.mockImplementation(() => insets);
  const clearanceOf = (element) => {
    const { paddingLeft = 0, paddingRight = 0 } = StyleSheet.flatten(element.props.style) ?? {};
    return paddingLeft >= insets.left && paddingRight >= insets.right;
  };
  const isClear = (element) =>
    !!element && element.type !== 'Modal' && (clearanceOf(element) || isClear(element.parent));
  try {
    await openFirstStop();
    await tap('Note');
    await type('Note', 'Dog');
    await tap('Back');
    expect(isClear((await sees('Discard'))[0])).toBe(true);
    await tap('Discard');
    expect(isClear((await sees('Navigate'))[0])).toBe(true);
    await tap('Back');
    expect(isClear((await sees('Week'))[0])).toBe(true);
  } finally {
    useSafeAreaInsets.mockImplementation(upright);
  }
});

test('a second touch on the spot of Complete does not answer the question that it raised', async () => {
  await openFirstStop();
  const stopwatch = jest.spyOn(performance, 'now').mockReturnValue(0);
  const touch = async (name) =>
    fireEvent.press(await screen.findByRole('button', { name }), {
      nativeEvent: { pageX: 280, pageY: 700 },
    });

  await touch('Complete');
  await touch('Cancel');
  expect(screen.getByText('Complete anyway')).toBeTruthy();
  stopwatch.mockReturnValue(1_000);
  await touch('Cancel');

  stopwatch.mockRestore();
  await waitFor(() => expect(screen.queryByText('Complete anyway')).toBeNull());
});

test("the app follows the phone's language, until another is chosen", async () => {
  phone.system.locale = 'es-MX';
  // React Native took Android's language as this file loaded, as it does when the app starts.
  jest.spyOn(I18nManager, 'getConstants').mockImplementation(i18nModule.getConstants);
  launch();
  await sees('Contraseña');

  await tap('English', 'radio');
  await sees('Password');
  await quit();
  launch();

  expect(await sees('Password')).toHaveLength(1);
});

test("Call and Text open the phone's own apps, or say that there is none", async () => {
  await openFirstStop();
  const [{ number }] = (await stopsOnServer())[0].phones;

  await tap('Call');
  await tap('Text');

  expect(phone.system.openedUrls).toEqual([`tel:${number}`, `sms:${number}`]);
  phone.system.opensLinks = false;
  await tap('Call');
  await sees('No app on this phone can do that.');
});

test('Account hands the log to the share sheet', async () => {
  await openFirstStop();
  await tap('Back');
  await tap('Account', 'tab');

  await tap('Share the log');

  await waitFor(() => expect(phone.system.shared).toHaveLength(1));
  expect(phone.system.shared[0]).not.toMatch(/\b2468\b|Alder Court/);
});
