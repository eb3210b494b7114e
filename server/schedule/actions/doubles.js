import { readEach } from '../../db/bulk.js';
import { dayInWords } from '../calendar.js';

/**
 * Names each customer who, with these stops where they now are, has two visits on one day.
 * @param {import('../../db/business.js').Business} business
 * @param {{ id: string }[]} stops
 */
export function doubleVisitWarnings({ db }, stops) {
  const doubles = readEach(
    db,
    `SELECT json_array(customer_name, stops.date) AS json FROM json_each(?) AS item
    CROSS JOIN stops ON stops.id = item.value ->> 'id'
    CROSS JOIN properties ON properties.id = stops.property_id
    WHERE EXISTS (
      SELECT 1 FROM stops AS other
      WHERE other.property_id = stops.property_id AND other.date = stops.date
        AND other.id <> stops.id AND (other.cancelled = 0 OR other.status = 'completed')
    )`,
    stops,
  );
  const warnings = Array.from(
    doubles,
    ([name, date]) => `${name} has more than one visit on ${dayInWords(date)}.`,
  );
  return [...new Set(warnings)];
}
