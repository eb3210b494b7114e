import { Platform } from 'react-native';
import { startServices } from '../../src/utils/state/services.js';
import { until } from '../support/until.js';
import { serveBusiness, signIn, takePhoto } from './liveSession.js';
import { phone } from './phone.js';

const { keychain, network } = phone;
let stopServer;
let session;

beforeEach(async () => {
  stopServer = await serveBusiness();
});

afterEach(async () => {
  await session.close();
  await stopServer();
});

async function launch() {
  ({ session } = startServices());
  await until(() => session.store.getState().phase !== 'opening');
  return session.store.getState();
}

/** Android's keystore loses its key; an iPhone's keychain is shut until the first unlock. */
const recoveries = {
  async android() {
    keychain.loseKey();
    expect(await launch()).toMatchObject({
      phase: 'signedOut',
      waiting: [{ count: 2, needsSignIn: true }],
    });
    network.setConnected(true);
    await signIn(session);
  },
  async ios() {
    keychain.locked = true;
    expect(await launch()).toMatchObject({ phase: 'unopenable' });
    keychain.locked = false;
    network.setConnected(true);
    await session.open();
  },
};

test('unsent work outlives a sign-in that cannot be read', async () => {
  await launch();
  const { crew, stopId } = await signIn(session);
  network.setConnected(false);
  await takePhoto(crew, stopId);
  await crew.complete(stopId);
  await session.close();

  await recoveries[Platform.OS]();

  const { store, refetch } = session.store.getState().crew;
  await until(() => store.getState().unsent.length === 0);
  await refetch();
  expect(store.getState().stopsById.get(stopId)).toMatchObject({
    status: 'completed',
    photos: [{ received: 'full' }],
  });
});
