import { act, render, renderHook, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { useCameraAccess, Viewfinder } from '../../src/components/Viewfinder.js';
import { device } from '../../src/utils/device/index.js';
import { phone } from './phone.js';

const { camera, system } = phone;
const setAppState = (state) => act(async () => system.setAppState(state));

describe('camera access', () => {
  async function expectAccess(expected) {
    const { result } = renderHook(useCameraAccess);
    expect(result.current).toBe('asking');
    await waitFor(() => expect(result.current).toBe(expected));
    return result;
  }

  test('is granted when the user allows it', async () => {
    await expectAccess('granted');
    expect(camera.permissionRequests).toBe(1);
  });

  test('is not asked for again once granted', async () => {
    camera.permission = 'authorized';
    await expectAccess('granted');
    expect(camera.permissionRequests).toBe(0);
  });

  test('is denied after one refusal, which Android reports as undecided', async () => {
    camera.userAllows = false;
    const access = await expectAccess('denied');
    await setAppState('background');
    await setAppState('active');
    expect(access.current).toBe('denied');
    expect(camera.permissionRequests).toBe(1);
  });

  test('is denied on a phone that restricts the camera', async () => {
    camera.permission = 'restricted';
    await expectAccess('denied');
  });

  test('is granted on return from Settings', async () => {
    camera.permission = 'denied';
    const access = await expectAccess('denied');
    await setAppState('background');
    camera.permission = 'authorized';
    await setAppState('active');
    expect(access.current).toBe('granted');
  });

  test('is missing, and not asked for, on a device with no camera', async () => {
    camera.present = false;
    await expectAccess('missing');
    expect(camera.permissionRequests).toBe(0);
  });
});

describe('the viewfinder', () => {
  function show() {
    camera.permission = 'authorized';
    const props = {
      ref: createRef(),
      onReady: jest.fn(),
      onStopped: jest.fn(),
      onError: jest.fn(),
    };
    return { ...props, ...render(<Viewfinder {...props} />) };
  }

  async function showReady() {
    const shown = show();
    await waitFor(() => expect(shown.onReady).toHaveBeenCalledTimes(1));
    return shown;
  }

  test('captures a JPEG, not the HEIC that iOS defaults to, and adds no position', async () => {
    const { ref } = await showReady();
    expect(await ref.current.capture()).toMatch(/^\/.*\.jpg$/);
    expect(camera.captures[0].location).toBeUndefined();
  });

  test('captures enough pixels for an upright 1920 px photo', async () => {
    const { ref } = await showReady();
    const names = { photo: 'p.jpg', thumbnail: 't.jpg' };
    const saved = await device.photoFilesOf('ana').save(await ref.current.capture(), names);
    expect(saved).toMatchObject({ width: 1440, height: 1920 });
  });

  test('stops in the background, and is ready again on return', async () => {
    const { onReady } = await showReady();
    await setAppState('background');
    expect(camera.running).toBe(false);
    await setAppState('active');
    expect(camera.running).toBe(true);
    expect(onReady).toHaveBeenCalledTimes(2);
  });

  test('says that it has stopped in the background, and refuses to capture there', async () => {
    const { ref, onStopped } = await showReady();
    expect(onStopped).not.toHaveBeenCalled();
    await setAppState('background');
    expect(onStopped).toHaveBeenCalledTimes(1);
    await expect(ref.current.capture()).rejects.toThrow('not running');
  });

  test('refuses to capture during an interruption, and is ready after it', async () => {
    const { ref, onReady, onStopped } = await showReady();
    act(camera.interrupt);
    expect(onStopped).toHaveBeenCalledTimes(1);
    await expect(ref.current.capture()).rejects.toThrow('not running');
    act(camera.endInterruption);
    expect(onReady).toHaveBeenCalledTimes(2);
    expect(await ref.current.capture()).toMatch(/\.jpg$/);
  });

  test('is not ready when an interruption ends in the background', async () => {
    const { onReady } = await showReady();
    act(camera.interrupt);
    await setAppState('background');
    act(camera.endInterruption);
    expect(onReady).toHaveBeenCalledTimes(1);
  });

  test('stops when it leaves the screen', async () => {
    const { unmount } = await showReady();
    unmount();
    expect(camera.running).toBe(false);
  });

  test('reports a camera that fails to start', async () => {
    camera.startError = new Error('Camera is in use');
    const { onReady, onError } = show();
    await waitFor(() => expect(onError).toHaveBeenCalledWith(camera.startError));
    expect(onReady).not.toHaveBeenCalled();
  });
});
