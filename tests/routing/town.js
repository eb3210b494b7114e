/** A made-up town whose yards lie along one road, named for how many steps out they are. */
import { day, openSchedule, yard } from '../schedule/office.js';

export const at = (steps) => ({ lat: 30 + steps / 100, lng: -91 });
export const SHOP = at(0);

/** A one-off for a sheet. */
export const stopAt = (steps, row) =>
  yard(`Y${steps}`, { Latitude: at(steps).lat, Longitude: at(steps).lng, Minutes: 30, ...row });

export async function openTown(t, rows = [yard('Elsewhere', { Crew: 'Elm', day: -1 })]) {
  const office = await openSchedule(t, rows);
  return {
    ...office,
    steps: async (n, crew) => (await office.names(n, crew)).map((name) => Number(name.slice(1))),

    /** Oak's, every Wednesday, unless `fields` says otherwise. Gives the plans' ids by their steps. */
    async addPlans(list, { weekdays = [3], everyWeeks = 1, inWeekOf, ...fields } = {}) {
      const ids = {};
      for (const steps of list) {
        const { plans } = await office.put('plans', {
          customerName: `Y${steps}`,
          streetLine: `${steps} Long Rd`,
          ...at(steps),
          estMinutes: 30,
          crewId: office.oak,
          firstDay: day(0),
          rhythm: { kind: 'weeks', everyWeeks, weekdays, inWeekOf },
          ...fields,
        });
        ids[steps] = plans[0].id;
      }
      return ids;
    },
  };
}
