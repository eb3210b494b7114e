/** What the phones say the time is. Their networks set their clocks, so most of them are right. */

/**
 * @import { FastifyRequest } from 'fastify'
 * @import { Business } from '../db/business.js'
 */

const HOUR_MS = 3_600_000;
const TOLERANCE_MS = 10 * 60_000;

/** @type {WeakMap<Business, Map<string, { aheadMs: number, heardAt: number }>>} */
const heardByBusiness = new WeakMap();

/**
 * How far the server's clock is ahead of this phone's. NaN where the request does not show it.
 * @param {Business} business
 * @param {FastifyRequest} request
 */
function aheadOfPhone({ now }, { headers, query }) {
  if (headers['x-phone-time']) return now() - Number(headers['x-phone-time']);
  // A phone of 0.2.0 gives only its date, in a time zone that we do not know.
  const aheadMs = now() - Date.parse(`${Object(query).today}T12:00Z`);
  return Math.abs(aheadMs) > 48 * HOUR_MS ? aheadMs : NaN;
}

/**
 * Each person counts once, with what their phone said last.
 * @param {Business} business
 * @param {FastifyRequest} request
 * @param {string} userId
 */
export function notePhoneClock(business, request, userId) {
  const aheadMs = aheadOfPhone(business, request);
  if (!Number.isFinite(aheadMs)) return;
  const heard = heardByBusiness.get(business) ?? new Map();
  heardByBusiness.set(business, heard.set(userId, { aheadMs, heardAt: business.now() }));
}

/**
 * By how much most of the last hour's phones find the server's clock ahead, or if negative behind.
 * Zero where they agree with it.
 * @param {Business} business
 */
export function serverClockAheadMs(business) {
  const sorted = [...(heardByBusiness.get(business)?.values() ?? [])]
    .filter(({ heardAt }) => Math.abs(business.now() - heardAt) < HOUR_MS)
    .map(({ aheadMs }) => aheadMs)
    .sort((a, b) => a - b);
  const [low, high] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  return low > TOLERANCE_MS ? low : high < -TOLERANCE_MS ? high : 0;
}

/**
 * Whether a time that has passed by the server's clock is still to come by the phones'.
 * @param {Business} business
 * @param {FastifyRequest} request
 * @param {number} time
 */
export function isDisputed(business, request, time) {
  const aheadMs = Math.max(aheadOfPhone(business, request) || 0, serverClockAheadMs(business));
  return aheadMs > TOLERANCE_MS && business.now() - aheadMs < time;
}
