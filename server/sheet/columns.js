/**
 * The columns that a sheet may have. The first name is the usual one. A vague name counts only
 * where the sheet has no other name for that column: beside Date, a Day column holds weekdays.
 */
export const COLUMNS = /** @satisfies {Record<string, { names: string[], vague?: string[] }>} */ ({
  date: {
    names: ['Date', 'Service date', 'Visit date', 'Job date', 'Route date', 'Scheduled date'],
    vague: ['Start date', 'Day'],
  },
  crew: {
    names: ['Crew', 'Crew name', 'Team', 'Team name'],
    vague: ['Assigned to', 'Assigned', 'Technician', 'Driver', 'Route', 'Route name'],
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
    ],
  },
  lat: { names: ['Latitude', 'Lat'] },
  lng: { names: ['Longitude', 'Lng', 'Lon', 'Long'] },
  windowStart: {
    names: ['Window start', 'Time window start', 'Earliest time', 'Earliest', 'Time from'],
    vague: ['Start time', 'Start', 'From'],
  },
  windowEnd: {
    names: ['Window end', 'Time window end', 'Latest time', 'Latest', 'Time to'],
    vague: ['End time', 'End', 'To'],
  },
  window: { names: ['Time window', 'Window', 'Arrival window'] },
  services: {
    names: ['Services', 'Service', 'Service type', 'Tasks'],
    vague: ['Job type', 'Line items', 'Job', 'Work'],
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
    names: ['Hours', 'Est hours', 'Estimated hours', 'Duration (h)', 'Duration (hours)'],
  },
  instructions: {
    names: ['Instructions', 'Special instructions', 'Notes', 'Note', 'Job notes', 'Comments'],
    vague: ['Description'],
  },
  accessNotes: {
    names: ['Access notes', 'Access', 'Access instructions', 'Access code', 'Gate code'],
  },
});

/** @typedef {keyof typeof COLUMNS} ColumnKind */
/** @typedef {import('./wording.js').NamedColumn & { kind: ColumnKind }} Column */

/** @type {ColumnKind[]} */
export const REQUIRED_KINDS = ['date', 'crew', 'customer', 'street'];

/**
 * Keeps # and $, as "Customer #" and "Service $" are other columns than Customer and Service.
 * @param {string} name
 */
const comparable = (name) => name.toLowerCase().replace(/(?![#$])[\s\p{P}\p{S}]/gu, '');

/** Rank 0 is a clear name; the vague ones follow in their listed order. */
const MEANINGS = new Map(
  Object.entries(COLUMNS).flatMap(([key, column]) => {
    const kind = /** @type {ColumnKind} */ (key);
    const ranks = [column.names, ...('vague' in column ? column.vague : []).map((name) => [name])];
    return ranks.flatMap((names, rank) => names.map((name) => [comparable(name), { kind, rank }]));
  }),
);

/**
 * @param {string[]} headerCells
 * @returns {Column[]} the columns to read, left to right
 */
export function recogniseColumns(headerCells) {
  const known = headerCells.flatMap((name, index) => {
    const meaning = MEANINGS.get(comparable(name));
    return meaning ? [{ index, name, ...meaning }] : [];
  });
  return known.filter(({ kind, rank }) =>
    known.every((other) => other.kind !== kind || other.rank >= rank),
  );
}

/** @param {Column[]} columns */
export const groupByKind = (columns) =>
  new Map(columns.map(({ kind }) => [kind, columns.filter((column) => column.kind === kind)]));
