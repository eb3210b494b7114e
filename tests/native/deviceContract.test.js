import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { join } from 'node:path';
import { device } from '../../src/utils/device/index.js';
import { deviceContract } from '../contract/device.js';
import { phone } from './phone.js';

deviceContract(test, {
  run: async (action, input) => action(device, input),
  async restart() {
    phone.disk.purgeCache();
    phone.disk.moveContainer();
  },
  fillDisk: async () => phone.disk.fill(),
  freeDisk: async () => phone.disk.free(),
  setConnected: async (connected) => phone.network.setConnected(connected),
  async leaveAndReturn() {
    for (const state of ['inactive', 'background', 'active']) phone.system.setAppState(state);
  },
  openedUrls: async () => phone.system.openedUrls,
  async captureOf(bytes) {
    const path = join(phone.disk.cache, `${randomUUID()}.jpg`);
    fs.writeFileSync(path, bytes);
    return path;
  },
  async read(uri) {
    const path = uri.replace('file://', '');
    return fs.existsSync(path) ? fs.readFileSync(path) : null;
  },
});
