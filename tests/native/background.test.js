// Work goes on behind Navigate: the real session and server, over the fake of the system's side.
import { setTimeout as sleep } from 'node:timers/promises';
import { createBackgroundTime } from '../../src/utils/device/backgroundTime.js';
import { speak } from '../../src/utils/state/language.js';
import { sendInBackground } from '../../src/utils/state/sendInBackground.js';
import { startServices } from '../../src/utils/state/services.js';
import { createVirtualClock } from '../simulation/virtualClock.js';
import { until } from '../support/until.js';
import { serveBusiness, setFault, signIn, takePhoto } from './liveSession.js';
import { phone } from './phone.js';

const { background, network, system } = phone;
const NOTICE = { title: 'Title', text: 'Text' };
const onError = jest.fn();
// As in the app, there is one for the life of the process.
const backgroundTime = createBackgroundTime(onError);

/** Long enough for the fake service to come up, had it been asked for. */
const settle = () => sleep(30);

afterEach(async () => {
  backgroundTime.release();
  await settle();
  onError.mockClear();
});

describe('time in the background', () => {
  async function hold() {
    backgroundTime.hold(NOTICE);
    await until(() => background.held);
  }

  test('is asked for once, however often it is wanted', async () => {
    await hold();
    await hold();
    system.setAppState('inactive');
    system.setAppState('active');
    await settle();
    expect(background.starts).toHaveLength(1);
  });

  test("is not given back before Android's service is up, which would end the app", async () => {
    backgroundTime.hold(NOTICE);
    while (background.starts.length === 0) await Promise.resolve();
    backgroundTime.release();
    await settle();
    expect(background).toMatchObject({ held: false, crash: null });
  });

  test('is not asked for from behind another app, but on return', async () => {
    system.setAppState('background');
    backgroundTime.hold(NOTICE);
    await settle();
    expect(background.starts).toEqual([]);
    system.setAppState('active');
    await until(() => background.held);
  });

  test('ends when the system says so, and is asked for again on return', async () => {
    await hold();
    system.setAppState('background');
    background.expire();
    backgroundTime.hold(NOTICE);
    await settle();
    expect(background.held).toBe(false);
    system.setAppState('active');
    await until(() => background.held);
  });

  test('can be refused, which is reported and stops no later start', async () => {
    background.refusesStart = true;
    backgroundTime.hold(NOTICE);
    await until(() => onError.mock.calls.length === 1);
    background.refusesStart = false;
    await hold();
  });
});

describe('the sender', () => {
  let stopServer;
  let session;
  let clock;

  beforeEach(async () => {
    stopServer = await serveBusiness();
    ({ session } = startServices());
    clock = createVirtualClock(0);
    sendInBackground({ session, backgroundTime, clock });
  });

  afterEach(async () => {
    await session.close();
    await stopServer();
  });

  /** A photo is on its way to a server that is slow to take it, and the map app is in front. */
  async function leaveWhileSending(delayMs = 600_000) {
    const signedIn = await signIn(session);
    await setFault({ path: '/api/photos', delayMs });
    await takePhoto(signedIn.crew, signedIn.stopId);
    await signedIn.crew.complete(signedIn.stopId);
    await until(() => background.held);
    system.setAppState('background');
    return signedIn;
  }

  test('keeps the app awake until the queue is empty', async () => {
    const { state, stopId } = await leaveWhileSending(500);
    await until(() => !background.held);
    expect(state().unsent).toEqual([]);
    expect(state().stopsById.get(stopId).status).toBe('completed');
    expect(background.starts).toHaveLength(1);
  });

  test('asks for nothing without work, or without signal', async () => {
    const { crew, state, stopId } = await signIn(session);
    network.setConnected(false);
    await until(() => !state().online);
    await crew.complete(stopId);
    await settle();
    expect(background.starts).toEqual([]);
  });

  test('waits out a gap in the signal', async () => {
    const { state } = await leaveWhileSending();
    network.setConnected(false);
    await until(() => !state().online);
    await clock.pass(119_000);
    expect(background.held).toBe(true);

    await setFault();
    network.setConnected(true);
    await until(() => state().unsent.length === 0 && !background.held);
  });

  test('lets the app sleep in a dead zone, and the work goes on return', async () => {
    const { state } = await leaveWhileSending();
    network.setConnected(false);
    await until(() => !state().online);
    await clock.pass(120_000);
    await until(() => !background.held);

    await setFault();
    network.setConnected(true);
    system.setAppState('active');
    await until(() => state().unsent.length === 0);
  });

  test('gives the time back at sign-out', async () => {
    await leaveWhileSending();
    await session.signOut();
    await until(() => !background.held);
  });

  test("words Android's notification in the app's language", async () => {
    const { crew, stopId } = await signIn(session);
    speak('es');
    await setFault({ path: '/api/operations', delayMs: 600_000 });
    await crew.complete(stopId);
    await until(() => background.held);
    expect(background.starts[0].taskTitle).toBe('Enviando tu trabajo');
  });
});
