import { correctedTime } from '../../src/utils/rules/dates.js';

/**
 * @import { TapContext } from '../../src/utils/rules/operationTable.js'
 * @typedef {{ receivedAt: number, sentAt?: string }} Arrival `sentAt` is by the client's clock.
 */

const LONGEST_TRANSIT_MS = 120_000;

/**
 * The tap's time by the server's clock, and never in the future. The app measures its own clock's
 * error. A client that cannot, as the app before 0.3.0, says when it sent the work instead, and
 * whatever time in transit cannot explain is taken for error.
 * @param {string} tappedAt
 * @param {TapContext} context
 * @param {Arrival} arrival
 */
export function trueTapTime(tappedAt, { clockErrorMs, clockSteady }, { receivedAt, sentAt }) {
  const transitMs = sentAt && clockSteady ? receivedAt - (Date.parse(sentAt) - clockErrorMs) : 0;
  const unexplainedMs = transitMs >= 0 && transitMs <= LONGEST_TRANSIT_MS ? 0 : transitMs;
  return Math.max(0, Math.min(correctedTime(tappedAt, clockErrorMs - unexplainedMs), receivedAt));
}
