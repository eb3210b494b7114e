/**
 * @import { TapContext } from '../../src/utils/rules/operationTable.js'
 * @typedef {{ receivedAt: number, sentAt?: string }} Delivery `sentAt` is by the phone's clock.
 */

const LONGEST_TRANSIT_MS = 120_000;

/**
 * The tap's time by the server's clock. The phone's clock error is what the phone knew at the tap,
 * unless the sending shows, beyond any time in transit, that this same clock is wrong by more.
 * @param {string} tappedAt
 * @param {TapContext} context
 * @param {Delivery} delivery
 */
export function trueTapTime(tappedAt, { clockErrorMs, clockSteady }, { receivedAt, sentAt }) {
  const transitMs = sentAt && clockSteady ? receivedAt - (Date.parse(sentAt) - clockErrorMs) : 0;
  const unexplainedMs = transitMs >= 0 && transitMs <= LONGEST_TRANSIT_MS ? 0 : transitMs;
  return Math.max(0, Math.min(Date.parse(tappedAt) - clockErrorMs + unexplainedMs, receivedAt));
}
