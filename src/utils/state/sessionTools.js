/** What all the sessions on a phone share: its storage, its link to the server, its clock and log. */
import { createAuthorizer } from '../api/auth.js';
import { createCrewApi } from '../api/crewApi.js';
import { createTransport } from '../api/transport.js';
import { createClockWatch } from '../sync/clockWatch.js';
import { createCopies } from '../sync/copies.js';
import { createLog } from '../sync/log.js';

/** @typedef {Parameters<typeof createAuthorizer>[0]['access']} Access */

/**
 * @param {object} options
 * @param {import('../device/contracts.js').Device} options.device
 * @param {import('../rules/clock.js').Clock} options.clock
 * @param {import('axios').AxiosAdapter} [options.adapter]
 */
export function createSessionTools({ device, clock, adapter }) {
  const { newId, serverUrl, appVersion } = device;
  const copies = createCopies(device, clock);
  /**
   * On a full phone, a write makes room by dropping copies of work that the server has.
   * @type {typeof device.storage}
   */
  const storage = {
    getAllKeys: () => device.storage.getAllKeys(),
    getMany: (keys) => device.storage.getMany(keys),
    removeMany: (keys) => device.storage.removeMany(keys),
    setMany: (entries) => copies.withRoom(() => device.storage.setMany(entries)),
  };
  const transport = createTransport({ serverUrl, appVersion, clock, adapter });
  const clockWatch = createClockWatch({ clock, storage, newId });
  const log = createLog(clock);

  /**
   * The tools with which one session sends its user's work.
   * @param {import('./vault.js').Login} login
   * @param {(problem: import('../rules/problems.js').Problem) => unknown} onEnded
   * @param {Access} [access]
   */
  function forLogin({ userId, refreshToken }, onEnded, access) {
    const files = device.photoFilesOf(userId);
    const authorizer = createAuthorizer({ transport, clock, refreshToken, access, onEnded });
    const api = createCrewApi({ transport, authorizer, uploader: files.upload });
    return { authorizer, api, storage, files, copies, clock, clockWatch, log, newId };
  }

  return { device, clock, storage, copies, transport, clockWatch, log, forLogin };
}

/** @typedef {ReturnType<typeof createSessionTools>} SessionTools */
