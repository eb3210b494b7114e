/** Positions for the properties whose sheet gave none. */
import { idsOf } from '../db/bulk.js';
import { addressOf } from '../forms/fields.js';
import { logRoutes, NO_ROUTE, routesVisiting } from './log.js';
import { allProperties, propertiesWithIds, propertyIdsOf, writeProperties } from './properties.js';
import { comingRecords } from './stops.js';

/**
 * @import { Business } from '../db/business.js'
 * @import { Property } from '../forms/schedule.js'
 */

/** @param {Property} property */
const wasNeverAsked = ({ lat, positionSource }) => lat === null && positionSource === null;

/**
 * A former customer's address is not worth paying for, so only those with a coming visit count.
 * @param {Business} business
 * @param {string} today
 */
export function missingPositions(business, today) {
  const without = allProperties(business).filter(({ lat }) => lat === null);
  const coming = comingRecords(business, idsOf(without), today, 1);
  const visited = new Set(propertyIdsOf(coming));
  const missing = without
    .filter(({ id }) => visited.has(id))
    .sort((a, b) => a.customerName.localeCompare(b.customerName));
  return {
    waiting: missing.filter(wasNeverAsked).map(({ id }) => id),
    notFound: missing
      .filter(({ positionSource }) => positionSource === 'notFound')
      .map((one) => ({ id: one.id, customerName: one.customerName, addressLine: addressOf(one) })),
  };
}

/**
 * Looks up those of these properties that were never looked up. A miss is kept too, so that no
 * address is paid for twice.
 * @param {Business} business
 * @param {string[]} propertyIds
 * @param {(addresses: string[]) => Promise<Map<string, { lat: number, lng: number } | null>>} lookUp
 */
export async function findPositions(business, propertyIds, lookUp) {
  const waiting = () =>
    [...propertiesWithIds(business, propertyIds).values()].filter(wasNeverAsked);
  const asked = new Map(waiting().map((property) => [property.id, addressOf(property)]));
  const positions = await lookUp([...asked.values()]);
  return business.db.transaction(() => {
    // The office may have corrected an address while the answer was on its way.
    const answered = waiting()
      .filter((property) => asked.get(property.id) === addressOf(property))
      .map((property) => {
        const position = positions.get(addressOf(property));
        return { ...property, ...position, positionSource: position ? 'mapbox' : 'notFound' };
      });
    writeProperties(business, answered);
    logRoutes(business, [NO_ROUTE, ...routesVisiting(business, idsOf(answered))]);
    const found = answered.filter(({ lat }) => lat !== null).length;
    return { found, notFound: answered.length - found };
  });
}
