/** What a column can mean, and the names by which other people's sheets say so. */
import { FIELDS } from '../../forms/fields.js';

/** @import { SheetKind } from '../../forms/sheet.js' */

/**
 * Each field's label, then its other names. A name after a semicolon is vague, and counts only
 * where the sheet has no name listed before it: beside Date, a Day column holds weekdays. The keys
 * are stored with the owner's remembered choices, so they must not change.
 */
const NAMES = {
  date: `Date, Service date, Visit date, Job date, Route date, Scheduled date, Fecha;
    Dates; Job scheduled start date; Scheduled start; Start date; Day`,
  crew: `Crew, Crew name, Team, Team name, Cuadrilla, Equipo; Assigned to; Visits assigned to;
    Assigned; Assigned employees; Technician; Driver; Resources; Resource; Route; Route name`,
  customer: `${FIELDS.customerName.label}, Customer name, Client, Client name, Display name,
    Cliente; Name; Full name; Nombre; Property name; Site name; Business name; Company name;
    Company; Contact name`,
  firstName: 'First name, Contact first name, Customer first name',
  lastName: 'Last name, Contact last name, Customer last name, Surname',
  street: `${FIELDS.streetLine.label}, Street, Street address, Address line 1, Address 1, Street 1,
    Service address, Service street, Service street 1, Property address, Site address, Job address,
    Dirección, Domicilio; Full address; Address line; Location`,
  street2: 'Address line 2, Address 2, Street 2, Service street 2, Apt, Suite',
  city: 'City, Town, Service city, Ciudad, City state and zip',
  state: 'State, Province, State/Province, Service state, Service province',
  zip: `Zip, Zip code, Postal code, Postcode, Zip/Postal code, Service zip, Service zip code,
    Service postal code`,
  lat: `${FIELDS.lat.label}, Lat`,
  lng: `${FIELDS.lng.label}, Lng, Lon, Long`,
  phone: `${FIELDS.phone.label}; Customer phone; Client phone; Phone number; Phone #; Telephone;
    Teléfono; Customer mobile number; Mobile phone; Mobile; Cell phone; Cell; Main phone; Home phone`,
  windowStart: `${FIELDS.windowStart.label}, Time window start, Earliest time, Earliest, Time from;
    Start time; Start; From`,
  windowEnd: `${FIELDS.windowEnd.label}, Time window end, Latest time, Latest, Time to;
    End time; Job scheduled end date; Scheduled end; End; To`,
  window: 'Time window, Window, Arrival window; Times',
  frequency: `Frequency, Visit frequency, Service frequency, Mow frequency, Mowing frequency, Freq,
    Frecuencia; How often; Rhythm; Repeats; Repeat; Recurrence; Schedule; Cycle`,
  weekday: `Weekday, Weekdays, Day of week, Day of the week, Mow day, Mowing day, Service day,
    Service days, Route day, Visit day, Día, Días, Día de la semana; Day; Days; Preferred day`,
  firstDay: `First day, Start date, Schedule start date, First visit, Season start, Inicio,
    Fecha de inicio; Starts; Start; From; Desde`,
  lastDay: `Last day, End date, Schedule end date, Season end, Fin, Fecha de fin;
    Ends; End; Until; To; Hasta`,
  services: `${FIELDS.services.label}, Service, Service type, Tasks, Servicio, Servicios;
    Line items; Job description; Job type; Job; Work`,
  price: `${FIELDS.priceCents.label}, Price per visit, Visit price, Price per cut, Price $, Precio;
    Service price; Per visit; Per cut; Rate; Amount; Charge`,
  minutes: `${FIELDS.estMinutes.label}, Mins, Est minutes, Estimated minutes, Duration,
    Duration (min), Duration (mins), Duration (minutes), Estimated duration, Minutos`,
  hours: `Estimated hours, Est hours, Est hrs, Budgeted hours, Budgeted hrs, B hrs, Duration (h),
    Duration (hrs), Duration (hours); Hours; Hrs`,
  instructions: `${FIELDS.instructions.label}, Special instructions, Notes, Note, Job notes,
    Comments, Notas; Description`,
  accessNotes: `${FIELDS.accessNotes.label}, Gate notes, Access, Access instructions, Access code,
    Gate code`,
  order: 'Route order, Stop order, Visit order, Sequence, Seq, Stop number, Stop #; Order',
  status: 'Status, Visit status, Job status, Stop status, Active; St',
  leaveOut: `Leave out, Cancelled, Canceled, Cancelled date, Canceled date, Skip, Skipped, On hold,
    Done, Completed, Completed date, Date completed, Visit completed date, Inactive, Inactive since,
    Inactive starting on, Archived, Is prospect`,
  stopId: 'Stop ID',
  downloadId: 'Download ID',
};

/** @typedef {keyof typeof NAMES} Field */

/**
 * Names that plainly mean a field, though they are not listed. They count last of all.
 * @type {[Field, RegExp][]}
 */
const LIKENESSES = [
  ['street2', /(address|addr|street)(line)?2$/],
  ['city', /(?<!capa|tri|pli|velo)city|(?<!down)town|^(suburb|village|locality|municipality)/],
  ['state', /^(property|site|job|customer|client|address|location|shipping)(state|province)/],
  ['zip', /zip|post(al)?code|codigopostal/],
  ['phone', /^(mobile|cell|work|home|main|primary|contact)?(phone|mobile|celular)(number|#|\d)?$/],
];
const LAST_RANK = 100;
/** Where the bill goes is not where the crew goes. */
const OTHER_ADDRESS = /bill|mail/;

export const FIELD_KEYS = /** @type {Field[]} */ (Object.keys(NAMES));

/** @type {Record<SheetKind, Field[]>} */
export const FIELDS_OF = {
  route: FIELD_KEYS.filter((field) => !['weekday', 'firstDay', 'lastDay'].includes(field)),
  list: FIELD_KEYS.filter((field) => !['date', 'stopId', 'downloadId'].includes(field)),
};

/** @type {Record<SheetKind, Field[]>} */
export const REQUIRED_FIELDS = {
  route: ['date', 'crew', 'customer', 'street'],
  list: ['customer', 'street'],
};

/** The clear names, and then each vague one. @param {Field} field */
export const rankedNames = (field) => NAMES[field].split(';').map((rank) => rank.split(','));

/** @param {Field} field */
export const labelOf = (field) => rankedNames(field)[0][0];

/**
 * Keeps # and $, as "Customer #" and "Service $" are other columns than Customer and Service.
 * @param {string} name
 */
export const comparable = (name) =>
  name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?![#$])[\s\p{P}\p{S}\p{M}]/gu, '');

/**
 * Of two fields with one name the later has it, so that Start is a list's first day and a route
 * sheet's window.
 * @param {Field[]} fields
 */
const meaningsOf = (fields) =>
  new Map(
    fields.flatMap((field) =>
      rankedNames(field).flatMap((names, rank) =>
        names.map((name) => [comparable(name), { field, rank }]),
      ),
    ),
  );

const MEANINGS = { route: meaningsOf(FIELDS_OF.route), list: meaningsOf(FIELDS_OF.list) };

/** A clear name has rank 0. @param {string} name @param {SheetKind} kind */
export function meaningOf(name, kind) {
  const key = comparable(name);
  if (MEANINGS[kind].has(key) || OTHER_ADDRESS.test(key)) return MEANINGS[kind].get(key);
  const [field] = LIKENESSES.find(([, likeness]) => likeness.test(key)) ?? [];
  return field && { field, rank: LAST_RANK };
}
