/**
 * @typedef {object} FieldNames
 * @property {string[]} names The first is the field's own name.
 * @property {string[]} [vague] Each counts only where the sheet has no name listed before it.
 *   Beside Date, a Day column holds weekdays.
 */

/** What a column can mean, and the column names that are taken to mean it. */
export const FIELDS = /** @satisfies {Record<string, FieldNames>} */ ({
  date: {
    names: ['Date', 'Service date', 'Visit date', 'Job date', 'Route date', 'Scheduled date'],
    vague: ['Dates', 'Job scheduled start date', 'Scheduled start', 'Start date', 'Day'],
  },
  crew: {
    names: ['Crew', 'Crew name', 'Team', 'Team name'],
    vague: [
      'Assigned to',
      'Assigned',
      'Assigned employees',
      'Technician',
      'Driver',
      'Resources',
      'Resource',
      'Route',
      'Route name',
    ],
  },
  customer: {
    names: ['Customer', 'Customer name', 'Client', 'Client name', 'Display name'],
    vague: ['Name', 'Full name', 'Property name', 'Site name', 'Company name', 'Company'],
  },
  street: {
    names: [
      'Address',
      'Street',
      'Street address',
      'Address line 1',
      'Address 1',
      'Street 1',
      'Service address',
      'Service street',
      'Service street 1',
      'Property address',
      'Site address',
      'Job address',
    ],
    vague: ['Full address', 'Address line', 'Location'],
  },
  street2: {
    names: ['Address line 2', 'Address 2', 'Street 2', 'Service street 2', 'Apt', 'Suite'],
  },
  city: { names: ['City', 'Town', 'Service city'] },
  state: { names: ['State', 'Province', 'State/Province', 'Service state', 'Service province'] },
  zip: {
    names: [
      'Zip',
      'Zip code',
      'Postal code',
      'Postcode',
      'Zip/Postal code',
      'Service zip',
      'Service zip code',
      'Service postal code',
    ],
  },
  lat: { names: ['Latitude', 'Lat'] },
  lng: { names: ['Longitude', 'Lng', 'Lon', 'Long'] },
  phone: {
    names: ['Phone'],
    vague: [
      'Customer phone',
      'Client phone',
      'Phone number',
      'Phone #',
      'Telephone',
      'Customer mobile number',
      'Mobile phone',
      'Mobile',
      'Cell phone',
      'Cell',
      'Main phone',
      'Home phone',
    ],
  },
  windowStart: {
    names: ['Window start', 'Time window start', 'Earliest time', 'Earliest', 'Time from'],
    vague: ['Start time', 'Start', 'From'],
  },
  windowEnd: {
    names: ['Window end', 'Time window end', 'Latest time', 'Latest', 'Time to'],
    vague: ['End time', 'Job scheduled end date', 'Scheduled end', 'End', 'To'],
  },
  window: { names: ['Time window', 'Window', 'Arrival window'], vague: ['Times'] },
  services: {
    names: ['Services', 'Service', 'Service type', 'Tasks'],
    vague: ['Line items', 'Job description', 'Job type', 'Job', 'Work'],
  },
  minutes: {
    names: [
      'Minutes',
      'Mins',
      'Est minutes',
      'Estimated minutes',
      'Duration',
      'Duration (min)',
      'Duration (mins)',
      'Duration (minutes)',
      'Estimated duration',
    ],
  },
  hours: {
    names: [
      'Estimated hours',
      'Est hours',
      'Est hrs',
      'Budgeted hours',
      'Budgeted hrs',
      'B hrs',
      'Duration (h)',
      'Duration (hrs)',
      'Duration (hours)',
    ],
    // Beside an estimate, these are the hours already worked.
    vague: ['Hours', 'Hrs'],
  },
  instructions: {
    names: ['Instructions', 'Special instructions', 'Notes', 'Note', 'Job notes', 'Comments'],
    vague: ['Description'],
  },
  accessNotes: {
    names: ['Access notes', 'Access', 'Access instructions', 'Access code', 'Gate code'],
  },
  order: {
    names: ['Route order', 'Stop order', 'Visit order', 'Sequence', 'Seq', 'Stop number', 'Stop #'],
    vague: ['Order'],
  },
  status: {
    names: ['Status', 'Visit status', 'Job status', 'Stop status', 'Active'],
    vague: ['St'],
  },
  leaveOut: {
    names: [
      'Leave out',
      'Cancelled',
      'Canceled',
      'Cancelled date',
      'Canceled date',
      'Skip',
      'Skipped',
      'On hold',
      'Done',
      'Completed',
      'Completed date',
      'Date completed',
      'Visit completed date',
    ],
  },
  stopId: { names: ['Stop ID'] },
});

/** @typedef {keyof typeof FIELDS} Field */

export const FIELD_KEYS = /** @type {Field[]} */ (Object.keys(FIELDS));

/** @type {Field[]} */
export const REQUIRED_FIELDS = ['date', 'crew', 'customer', 'street'];

/** @param {Field} field */
export const fieldName = (field) => FIELDS[field].names[0];

/**
 * Keeps # and $, as "Customer #" and "Service $" are other columns than Customer and Service.
 * @param {string} name
 */
export const comparable = (name) => name.toLowerCase().replace(/(?![#$])[\s\p{P}\p{S}]/gu, '');

/** Rank 0 is a clear name; the vague ones follow in their listed order. */
const MEANINGS = new Map(
  FIELD_KEYS.flatMap((field) => {
    const { names, vague = [] } = /** @type {FieldNames} */ (FIELDS[field]);
    const ranks = [names, ...vague.map((name) => [name])];
    return ranks.flatMap((same, rank) => same.map((name) => [comparable(name), { field, rank }]));
  }),
);

/** @param {string} name */
export const meaningOf = (name) => MEANINGS.get(comparable(name));
