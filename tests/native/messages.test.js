// Firebase from end to end: the real server, the stand-in for FCM, and the library's JavaScript.
import { AppRegistry, NativeModules } from 'react-native';
import { openMessaging } from '../../src/utils/device/messaging.js';
import { followMessages } from '../../src/utils/state/followMessages.js';
import { startServices } from '../../src/utils/state/services.js';
import { startFcm } from '../support/fcm.js';
import { until } from '../support/until.js';
import { completeAsCrewmate, serveBusiness, signIn } from './liveSession.js';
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

  async function changeBehindItsBack(stopId) {
    system.setAppState('background');
    await completeAsCrewmate(stopId);
    await until(() => fcm.delivered.length === 1);
    return fcm.delivered[0];
  }

  test("a crewmate's work is on the phone before the system lets it sleep again", async () => {
    const { state, stopId } = await signInAndRegister();
    const { token, data } = await changeBehindItsBack(stopId);
    expect(token).toBe(firebase.token);
    expect(state().stopsById.get(stopId).status).toBe('scheduled');

    await firebase.receive(data);
    expect(state().stopsById.get(stopId).status).toBe('completed');
    expect(registered()).toHaveLength(1);
  });

  test('a message that starts the app waits for the stored session', async () => {
    const { stopId } = await signInAndRegister();
    const { data } = await changeBehindItsBack(stopId);
    await session.close();

    launch();
    await firebase.receive(data);
    const { stopsById } = session.store.getState().crew.store.getState();
    expect(stopsById.get(stopId).status).toBe('completed');
  });

  test('in front, a route message wakes the reader and any other does not', async () => {
    const { crew } = await signInAndRegister();
    const refetch = jest.spyOn(crew, 'refetch');
    for (const data of [undefined, { type: 'sale' }, { type: 'routeDayChanged' }]) {
      await firebase.receive(data);
    }
    await until(() => refetch.mock.calls.length > 0);
    expect(refetch).toHaveBeenCalledTimes(1);
  });

  test('a message with no signal, or nobody signed in, ends quietly', async () => {
    await signInAndRegister();
    system.setAppState('background');
    phone.network.setConnected(false);
    await expect(firebase.receive({ type: 'stopChanged' })).resolves.toBeUndefined();
    await session.signOut();
    await expect(firebase.receive({ type: 'stopChanged' })).resolves.toBeUndefined();
  });

  test('a new token is registered, and gets the messages', async () => {
    const { stopId } = await signInAndRegister();
    firebase.rotateToken();
    await until(() => registered().includes(firebase.token));
    expect((await changeBehindItsBack(stopId)).token).toBe(firebase.token);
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
