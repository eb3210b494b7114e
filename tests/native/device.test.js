// What only a phone has to get right. The rest is in the contract that both twins keep.
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { Platform } from 'react-native';
import { device } from '../../src/utils/device/index.js';
import { eventually } from '../contract/device.js';
import { cameraJpeg } from '../contract/pictures.js';
import { phone } from './phone.js';

const { disk, keychain, network, resizer, system } = phone;

describe('photo files', () => {
  async function savePhoto() {
    const capture = join(disk.cache, 'capture.jpg');
    fs.writeFileSync(capture, await cameraJpeg({ width: 2592, height: 1944 }));
    return device.photoFilesOf('ana').save(capture, { photo: 'p.jpg', thumbnail: 't.jpg' });
  }

  test('nothing stays in the cache, which the system may empty', async () => {
    await savePhoto();
    expect(disk.filesIn(disk.cache)).toEqual([]);
    expect(disk.filesIn(disk.documents)).toHaveLength(2);
  });

  test('the folder is marked as not for backup on iOS, where no manifest says so', async () => {
    await savePhoto();
    const folder = dirname(disk.filesIn(disk.documents)[0]);
    expect([...disk.excludedFromBackup]).toEqual(Platform.select({ ios: [folder], android: [] }));
  });

  test('an Image gets a file:// address', async () => {
    await savePhoto();
    const uri = await device.photoFilesOf('ana').uri('p.jpg');
    expect(uri).toBe(`file://${disk.documents}/photos/ana/p.jpg`);
  });

  test('a disk that fills between photo and thumbnail keeps neither', async () => {
    disk.fill({ afterWrites: 1 });
    await expect(savePhoto()).rejects.toThrow();
    expect(disk.filesIn(disk.documents)).toEqual([]);
  });

  test('an empty file from the encoder is an error, though Android calls it a success', async () => {
    resizer.encoderFails = true;
    await expect(savePhoto()).rejects.toThrow(/empty|Can't save/);
    expect(disk.filesIn(disk.documents)).toEqual([]);
  });
});

describe('the keychain', () => {
  test('tokens stay on this phone, can be used while it is locked, and need no fingerprint', async () => {
    await device.secrets.write('tokens');
    const [{ options }] = keychain.entries.values();
    expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
    // The Android manifest drops the biometric permissions, which any other choice needs.
    expect(options.storage).toBe('KeystoreAESGCM_NoAuth');
    expect(options.accessControl).toBeUndefined();
  });

  test('a write that fails is an error', async () => {
    keychain.locked = true;
    await expect(device.secrets.write('tokens')).rejects.toThrow();
  });

  if (Platform.OS === 'ios') {
    test('a keychain that is still locked is an error, not a missing sign-in', async () => {
      await device.secrets.write('tokens');
      keychain.locked = true;
      await expect(device.secrets.read()).rejects.toThrow();
    });
  } else {
    test('a keystore that lost its key has no sign-in, and takes a new one', async () => {
      await device.secrets.write('tokens');
      keychain.loseKey();
      expect(await device.secrets.read()).toBeNull();
      await device.secrets.write('newer');
      expect(await device.secrets.read()).toBe('newer');
    });

    test('one failed read signs nobody out', async () => {
      await device.secrets.write('tokens');
      keychain.hiccups = 1;
      expect(await device.secrets.read()).toBe('tokens');
    });
  }
});

describe('the network', () => {
  let heard;
  let stopWatching;
  let probe;

  beforeEach(async () => {
    probe = jest.spyOn(global, 'fetch').mockResolvedValue({ status: 204 });
    heard = [];
    stopWatching = device.watchNetwork((connected) => heard.push(connected));
    await eventually(() => heard, [true]);
  });

  afterEach(() => {
    stopWatching();
    probe.mockRestore();
  });

  test('NetInfo probes no outside address', () => {
    network.setConnected(false);
    network.setConnected(true);
    expect(heard).toEqual([true, false, true]);
    expect(probe).not.toHaveBeenCalled();
  });

  test('an unknown link is no news', () => {
    network.setConnected(null);
    network.setConnected(true);
    expect(heard).toEqual([true]);
  });

  test('a change in the background is heard on return, though iOS sends no event', async () => {
    system.setAppState('background');
    network.setConnected(false);
    system.setAppState('active');
    await eventually(() => heard, [true, false]);
  });
});

describe('hand-offs', () => {
  const stop = { lat: 30.27, lng: -97.74, addressLine: '1 Oak St' };

  test("directions open in the phone's own map app", async () => {
    await device.openDirections(stop);
    expect(system.openedUrls).toEqual([
      Platform.select({
        ios: 'https://maps.apple.com/?daddr=30.27,-97.74&dirflg=d',
        android: 'geo:0,0?q=30.27,-97.74',
      }),
    ]);
  });

  test('directions reject on a phone with no map app', async () => {
    system.opensLinks = false;
    await expect(device.openDirections(stop)).rejects.toThrow();
  });

  test('Settings open, or the user is told where to go', async () => {
    await device.openSettings();
    expect(system.settingsOpened).toBe(1);
    system.opensLinks = false;
    await expect(device.openSettings()).rejects.toThrow("Open your phone's Settings");
  });

  test('the haptic cue is the success pattern', () => {
    device.signalSuccess();
    expect(system.haptics).toEqual(['notificationSuccess']);
  });
});

describe('the server address', () => {
  function load(serverUrl, { release }) {
    const build = jest.replaceProperty(global, '__DEV__', !release);
    try {
      let loaded;
      jest.isolateModules(() => {
        require('../../app.json').serverUrl = serverUrl;
        loaded = require('../../src/utils/device/serverUrl.js');
      });
      return loaded.serverUrl;
    } finally {
      build.restore();
    }
  }

  test('a release refuses to start with plain HTTP', () => {
    expect(() => load('http://crew.example', { release: true })).toThrow('https:// serverUrl');
  });

  test('a release takes HTTPS, and drops a closing slash', () => {
    expect(load('https://crew.example/', { release: true })).toBe('https://crew.example');
  });

  test('a debug build takes plain HTTP', () => {
    expect(load('http://localhost:8080', { release: false })).toBe('http://localhost:8080');
  });
});
