/** Loads a route sheet's rows as stops. */
import { crewIdFor, crewNamed } from '../accounts/crews.js';
import { grouped } from '../db/bulk.js';
import { CUSTOMER_FIELD_NAMES, JOB_FIELD_NAMES, pick } from '../forms/fields.js';
import { addStops, editStops, orderDays } from '../schedule/changes.js';
import { save } from '../schedule/edits.js';
import { perform } from '../schedule/perform.js';
import { newProperties, propertiesAt } from '../schedule/properties.js';
import { routeKey } from '../schedule/stopRecords.js';
import { stopsOnRoutes } from '../schedule/stops.js';

export function loadSheet(business, sheet, { answers = {}, today, preview } = {}) {
  return perform(business, { today, preview }, (office) => {
    const newCrews = [...new Set(sheet.rows.map(({ crew }) => crew))].filter(
      (name) => !crewNamed(business, name),
    );
    const rows = sheet.rows.map((row) => {
      const place = { locality: '', ...row };
      const [property] = propertiesAt(business, [place])[0];
      const { id } = property ?? save(office, 'property', newProperties(business, [place]))[0];
      const fields = pick(row, [...CUSTOMER_FIELD_NAMES, ...JOB_FIELD_NAMES]);
      return { crewId: crewIdFor(business, row.crew), date: row.date, propertyId: id, fields };
    });
    const counts = { added: 0, changed: 0, moved: 0, removed: 0, reordered: 0 };
    const routes = [...grouped(rows, routeKey).values()];
    for (const route of routes) {
      const [{ crewId, date }] = route;
      const there = stopsOnRoutes(business, { crewId, from: date, to: date });
      const stopIds = route.map((row) => {
        const at = there.findIndex(({ propertyId }) => propertyId === row.propertyId);
        if (at < 0) {
          counts.added += 1;
          return addStops(office, [row])[0];
        }
        const [{ id }] = there.splice(at, 1);
        counts.changed += editStops(office, [{ id, fields: row.fields }]).length;
        return id;
      });
      const gone = there.filter(
        ({ status }) => status === 'scheduled' && answers.leftOut === 'cancel',
      );
      counts.removed += save(
        office,
        'stop',
        gone.map(({ id }) => ({ id, cancelled: true })),
      ).length;
      orderDays(office, [{ crewId, date, stopIds }]);
    }
    return {
      did: ['load', 'Loaded', 'a sheet'],
      ...{
        ...counts,
        newCrews,
        stops: rows.length,
        routes: routes.length,
        loaded: !preview,
        stale: false,
      },
      ...{ days: [], corrected: [], leftOutRows: [], remarks: [], questions: [], openQuestions: 0 },
    };
  });
}

export const planSheet = (business, sheet, options) =>
  loadSheet(business, sheet, { ...options, preview: true });
