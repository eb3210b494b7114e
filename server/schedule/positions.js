/** Positions for the properties whose sheet gave none. */
import { geocode } from '../services/mapbox.js';

/** @import { Business } from '../db/business.js' */

const GEOCODING_TIMEOUT_MS = 30_000;

// A former customer's address is not worth paying for.
const WITHOUT_POSITION = `
  lat IS NULL AND EXISTS (
    SELECT 1 FROM stops WHERE property_id = properties.id AND date >= ? AND cancelled = 0)`;

/**
 * @param {Business} business
 * @param {string} today
 */
export function missingPositions({ db }, today) {
  const rows = db.all(
    `SELECT id, customer_name AS customerName, address_line AS addressLine, position_source
     FROM properties WHERE ${WITHOUT_POSITION} ORDER BY customer_name`,
    today,
  );
  return {
    waiting: rows.filter((row) => row.position_source === null).map(({ id }) => id),
    notFound: rows
      .filter((row) => row.position_source === 'notFound')
      .map(({ id, customerName, addressLine }) => ({ id, customerName, addressLine })),
  };
}

const NEVER_ASKED = 'lat IS NULL AND position_source IS NULL';

/**
 * Asks Mapbox about those of these properties that it was never asked about. A miss is kept too,
 * so that no address is paid for twice.
 * @param {Business} business
 * @param {import('../../src/utils/rules/drive.js').Mapbox} mapbox
 * @param {string[]} propertyIds
 */
export async function findPositions({ db, clock }, mapbox, propertyIds) {
  const asked = db.all(
    `SELECT id, address_line AS address FROM properties
     WHERE id IN (SELECT value FROM json_each(?)) AND ${NEVER_ASKED}`,
    JSON.stringify(propertyIds),
  );
  const patience = new AbortController();
  const stopWaiting = clock.after(GEOCODING_TIMEOUT_MS, () => patience.abort());
  const addresses = asked.map(({ address }) => address);
  const positions = await geocode(mapbox, addresses, patience.signal).finally(stopWaiting);
  return db.transaction(() => {
    const counts = { found: 0, notFound: 0 };
    for (const { id, address } of asked) {
      const position = positions.get(address);
      // The office may have corrected the address while Mapbox was answering.
      const { changes } = db.run(
        `UPDATE properties SET lat = ?, lng = ?, position_source = ?
         WHERE id = ? AND address_line = ? AND ${NEVER_ASKED}`,
        position?.lat ?? null,
        position?.lng ?? null,
        position ? 'mapbox' : 'notFound',
        id,
        address,
      );
      counts[position ? 'found' : 'notFound'] += changes;
    }
    return counts;
  });
}
