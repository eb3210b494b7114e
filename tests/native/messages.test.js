// Firebase from end to end: the real server, the stand-in for FCM, and the library's JavaScript.
import { AppRegistry, NativeModules, Platform } from 'react-native';
import { openMessaging } from '../../src/utils/device/messaging.js';
import { addDays } from '../../src/utils/rules/dates.js';
import { followMessages } from '../../src/utils/state/followMessages.js';
import { startServices } from '../../src/utils/state/services.js';
import { startFcm } from '../support/fcm.js';
import { until } from '../support/until.js';
import { completeAsCrewmate, moveInOffice, serveBusiness, signIn } from './liveSession.js';
import { phone } from './phone.js';

const { firebase, system } = phone;

test('a build without Firebase starts, and never loads its libraries', async () => {
  expect(NativeModules.NativeRNFBTurboApp).toBeUndefined();
  expect(() => jest.isolateModules(() => require('@react-native-firebase/app'))).toThrow();
  jest.doMock('../../src/utils/state/services.js', () => ({
    startServices: () => (services = startServices()),
  }));
  let services;
  require('../../index.js');
  expect(AppRegistry.getAppKeys()).toContain('LawnCareCrew');
  await until(() => services.session.store.getState().phase === 'signedOut');
  await services.session.close();
});

describe('a build with Firebase', () => {
  let cleanUps;
  let fcm;
  let session;
  /** The tokens that the server has taken from this phone. */
  let registered;

  function launch() {
    ({ session } = startServices());
    followMessages({ session, messaging: openMessaging() });
  }

  beforeEach(async () => {
    cleanUps = [];
    fcm = await startFcm({ after: (cleanUp) => cleanUps.push(cleanUp) });
    cleanUps.unshift(await serveBusiness(fcm.env));
    firebase.link(fcm);
    registered = () =>
      phone.network.answered
        .filter(({ url, status }) => url.endsWith('/push-token') && status === 200)
        .map(({ body }) => JSON.parse(body).token);
    launch();
  });

  afterEach(async () => {
    await session.signOut();
    await session.close();
    for (const cleanUp of cleanUps) await cleanUp();
  });

  async function signInAndRegister(who) {
    const signedIn = await signIn(session, who);
    await until(() => firebase.token && registered().includes(firebase.token));
    return signedIn;
  }

  async function messageAfter(change) {
    system.setAppState('background');
    await change();
    await until(() => fcm.delivered.length === 1);
    return fcm.delivered[0];
  }

  const crewState = () => session.store.getState().crew.store.getState();
  const tomorrow = () => addDays(crewState().today, 1);
  function moveToTomorrow(stopId) {
    const { crewId } = crewState().user;
    return moveInOffice({ stopIds: [stopId], crewId, date: tomorrow() });
  }

  test("the office's change is on a phone in a pocket before the system lets it sleep", async () => {
    const { state, stopId } = await signInAndRegister();
    const message = await messageAfter(() => moveToTomorrow(stopId));
    expect(message.token).toBe(firebase.token);
    expect(state().stopsById.get(stopId).date).toBe(state().today);

    await firebase.receive(message);
    expect(state().stopsById.get(stopId).date).toBe(tomorrow());
    expect(registered()).toHaveLength(1);
  });

  test("a crewmate's work wakes an iPhone, and waits for an Android phone to be opened", async () => {
    const { state, stopId } = await signInAndRegister();
    await firebase.receive(await messageAfter(() => completeAsCrewmate(stopId)));
    const status = () => state().stopsById.get(stopId).status;
    expect(status()).toBe(Platform.select({ ios: 'completed', android: 'scheduled' }));

    system.setAppState('active');
    await until(() => status() === 'completed');
  });

  test('a message that starts the app waits for the stored session', async () => {
    const { stopId } = await signInAndRegister();
    const message = await messageAfter(() => moveToTomorrow(stopId));
    await session.close();

    launch();
    await firebase.receive(message);
    expect(crewState().stopsById.get(stopId).date).toBe(tomorrow());
  });

  test('in front, a route message wakes the reader and any other does not', async () => {
    const { crew } = await signInAndRegister();
    const refetch = jest.spyOn(crew, 'refetch');
    for (const data of [undefined, { type: 'sale' }, { type: 'routeDayChanged' }]) {
      await firebase.receive({ data });
    }
    await until(() => refetch.mock.calls.length > 0);
    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('a message with no signal, or nobody signed in, ends quietly', async () => {
    const message = { data: { type: 'stopChanged' }, android: { priority: 'HIGH' } };
    await signInAndRegister();
    system.setAppState('background');
    phone.network.setConnected(false);
    await expect(firebase.receive(message)).resolves.toBeUndefined();
    await session.signOut();
    await expect(firebase.receive(message)).resolves.toBeUndefined();
  });

  test('a new token is registered, and gets the messages', async () => {
    const { stopId } = await signInAndRegister();
    firebase.rotateToken();
    await until(() => registered().includes(firebase.token));
    expect((await messageAfter(() => completeAsCrewmate(stopId))).token).toBe(firebase.token);
  });

  test('a token that could not be had is tried again after the next read', async () => {
    firebase.unavailable = true;
    const { crew } = await signIn(session);
    await until(() => session.log.text().includes('push token'));
    firebase.unavailable = false;
    await crew.refetch();
    await until(() => registered().length === 1);
  });

  test('signing out deletes the token, and the next person gets their own', async () => {
    await signInAndRegister();
    const first = firebase.token;
    await session.signOut();
    await signInAndRegister('other');
    expect(registered()).toEqual([first, firebase.token]);
    expect(firebase.token).not.toBe(first);
  });
});
