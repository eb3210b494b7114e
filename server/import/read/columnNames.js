/** What a column can mean, and the names by which other people's sheets say so. */
import { FIELDS } from '../../forms/fields.js';

/** @import { SheetKind } from '../../forms/sheet.js' */

/**
 * @typedef {object} ColumnNames
 * @property {string} label
 * @property {string} [names] Other names that are as clear as the label, parted by commas.
 * @property {string} [vague] Each counts only where the sheet has no name listed before it.
 *   Beside Date, a Day column holds weekdays.
 * @property {RegExp} [like] Counts last of all.
 * @property {SheetKind} [only]
 */

/** The keys are stored with the owner's remembered choices, so they must not change. */
const COLUMNS = /** @satisfies {Record<string, ColumnNames>} */ ({
  date: {
    label: 'Date',
    only: 'route',
    names: 'Service date, Visit date, Job date, Route date, Scheduled date, Fecha',
    vague: 'Dates, Job scheduled start date, Scheduled start, Start date, Day',
  },
  crew: {
    label: 'Crew',
    names: 'Crew name, Team, Team name, Cuadrilla, Equipo',
    vague: `Assigned to, Visits assigned to, Assigned, Assigned employees, Technician, Driver,
      Resources, Resource, Route, Route name`,
  },
  customer: {
    label: FIELDS.customerName.label,
    names: 'Customer name, Client, Client name, Display name, Cliente',
    vague: `Name, Full name, Nombre, Property name, Site name, Business name, Company name, Company,
      Contact name`,
  },
  firstName: { label: 'First name', names: 'Contact first name, Customer first name' },
  lastName: { label: 'Last name', names: 'Contact last name, Customer last name, Surname' },
  street: {
    label: FIELDS.streetLine.label,
    names: `Street, Street address, Address line 1, Address 1, Street 1, Service address,
      Service street, Service street 1, Property address, Site address, Job address, Dirección,
      Domicilio`,
    vague: 'Full address, Address line, Location',
  },
  street2: {
    label: 'Address line 2',
    names: 'Address 2, Street 2, Service street 2, Apt, Suite',
    like: /(address|addr|street)(line)?2$/,
  },
  city: {
    label: 'City',
    names: 'Town, Service city, Ciudad, City state and zip',
    like: /(?<!capa|tri|pli|velo)city|(?<!down)town|^(suburb|village|locality|municipality)/,
  },
  state: {
    label: 'State',
    names: 'Province, State/Province, Service state, Service province',
    like: /^(property|site|job|customer|client|address|location|shipping)(state|province)/,
  },
  zip: {
    label: 'Zip',
    names: `Zip code, Postal code, Postcode, Zip/Postal code, Service zip, Service zip code,
      Service postal code`,
    like: /zip|post(al)?code|codigopostal/,
  },
  lat: { label: FIELDS.lat.label, names: 'Lat' },
  lng: { label: FIELDS.lng.label, names: 'Lng, Lon, Long' },
  phone: {
    label: FIELDS.phone.label,
    vague: `Customer phone, Client phone, Phone number, Phone #, Telephone, Teléfono,
      Customer mobile number, Mobile phone, Mobile, Cell phone, Cell, Main phone, Home phone`,
    like: /^(mobile|cell|work|home|main|primary|contact)?(phone|mobile|cell)(number|#|\d)?$|^celular/,
  },
  windowStart: {
    label: FIELDS.windowStart.label,
    names: 'Time window start, Earliest time, Earliest, Time from',
    vague: 'Start time, Start, From',
  },
  windowEnd: {
    label: FIELDS.windowEnd.label,
    names: 'Time window end, Latest time, Latest, Time to',
    vague: 'End time, Job scheduled end date, Scheduled end, End, To',
  },
  window: { label: 'Time window', names: 'Window, Arrival window', vague: 'Times' },
  frequency: {
    label: 'Frequency',
    names: 'Visit frequency, Service frequency, Mow frequency, Mowing frequency, Freq, Frecuencia',
    vague: 'How often, Rhythm, Repeats, Repeat, Recurrence, Schedule, Cycle',
  },
  weekday: {
    label: 'Weekday',
    only: 'list',
    names: `Weekdays, Day of week, Day of the week, Mow day, Mowing day, Service day, Service days,
      Route day, Visit day, Día, Días, Día de la semana`,
    vague: 'Day, Days, Preferred day',
  },
  firstDay: {
    label: 'First day',
    only: 'list',
    names: 'Start date, Schedule start date, First visit, Season start, Inicio, Fecha de inicio',
    vague: 'Starts, Start, From, Desde',
  },
  lastDay: {
    label: 'Last day',
    only: 'list',
    names: 'End date, Schedule end date, Season end, Fin, Fecha de fin',
    vague: 'Ends, End, Until, To, Hasta',
  },
  services: {
    label: FIELDS.services.label,
    names: 'Service, Service type, Tasks, Servicio, Servicios',
    vague: 'Line items, Job description, Job type, Job, Work',
  },
  price: {
    label: FIELDS.priceCents.label,
    names: 'Price per visit, Visit price, Price per cut, Price $, Precio',
    vague: 'Service price, Per visit, Per cut, Rate, Amount, Charge',
  },
  minutes: {
    label: FIELDS.estMinutes.label,
    names: `Mins, Est minutes, Estimated minutes, Duration, Duration (min), Duration (mins),
      Duration (minutes), Estimated duration, Minutos`,
  },
  hours: {
    label: 'Estimated hours',
    names: `Est hours, Est hrs, Budgeted hours, Budgeted hrs, B hrs, Duration (h), Duration (hrs),
      Duration (hours)`,
    // Beside an estimate, these are the hours already worked.
    vague: 'Hours, Hrs',
  },
  instructions: {
    label: FIELDS.instructions.label,
    names: 'Special instructions, Notes, Note, Job notes, Comments, Notas',
    vague: 'Description',
  },
  accessNotes: {
    label: FIELDS.accessNotes.label,
    names: 'Gate notes, Access, Access instructions, Access code, Gate code',
  },
  order: {
    label: 'Route order',
    names: 'Stop order, Visit order, Sequence, Seq, Stop number, Stop #',
    vague: 'Order',
  },
  status: { label: 'Status', names: 'Visit status, Job status, Stop status, Active', vague: 'St' },
  leaveOut: {
    label: 'Leave out',
    names: `Cancelled, Canceled, Cancelled date, Canceled date, Skip, Skipped, On hold, Done,
      Completed, Completed date, Date completed, Visit completed date, Inactive, Inactive since,
      Inactive starting on, Archived, Is prospect`,
  },
  stopId: { label: 'Stop ID', only: 'route' },
});

/** @typedef {keyof typeof COLUMNS} Field */

export const FIELD_KEYS = /** @type {Field[]} */ (Object.keys(COLUMNS));

/** @type {Record<SheetKind, Field[]>} */
export const REQUIRED_FIELDS = {
  route: ['date', 'crew', 'customer', 'street'],
  list: ['customer', 'street'],
};

/** @param {Field} field @returns {ColumnNames} */
export const namesOf = (field) => COLUMNS[field];

/** @param {Field} field */
export const labelOf = (field) => COLUMNS[field].label;

/** @param {SheetKind} kind */
export const fieldsOf = (kind) => FIELD_KEYS.filter((key) => (namesOf(key).only ?? kind) === kind);

/**
 * Keeps # and $, as "Customer #" and "Service $" are other columns than Customer and Service.
 * @param {string} name
 */
export const comparable = (name) =>
  name
    .normalize('NFD')
    .toLowerCase()
    .replace(/(?![#$])[\s\p{P}\p{S}\p{M}]/gu, '');

/**
 * A clear name has rank 0, and the vague ones follow in their order. Of two fields with one name
 * the later has it, so that Start is a list's first day and a route sheet's window.
 * @param {SheetKind} kind
 */
const meaningsIn = (kind) =>
  new Map(
    fieldsOf(kind).flatMap((field) => {
      const { label, names = label, vague = '' } = namesOf(field);
      const ranks = [[label, ...names.split(',')], ...vague.split(',').map((name) => [name])];
      return ranks.flatMap((same, rank) =>
        same
          .filter(Boolean)
          .map((name) => /** @type {const} */ ([comparable(name), { field, rank }])),
      );
    }),
  );

const MEANINGS = { route: meaningsIn('route'), list: meaningsIn('list') };
const LAST_RANK = 100;
/** Where the bill goes is not where the crew goes. */
const OTHER_ADDRESS = /bill|mail/;

/**
 * @param {string} name
 * @param {SheetKind} kind
 */
export function meaningOf(name, kind) {
  const key = comparable(name);
  const known = MEANINGS[kind].get(key);
  if (known || OTHER_ADDRESS.test(key)) return known;
  const field = FIELD_KEYS.find((one) => namesOf(one).like?.test(key));
  return field && { field, rank: LAST_RANK };
}
