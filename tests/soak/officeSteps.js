/** What the office does to the schedule and to the crews' work. */
import assert from 'node:assert/strict';
import { crewIdFor } from '../../server/accounts/crews.js';
import { stopsOnRoutes } from '../../server/schedule/stops.js';
import { findPhoto } from '../../server/work/photos.js';
import { addDays, localDate } from '../../src/utils/rules/dates.js';
import { ROWS } from './morning.js';

export function officeSteps(world, story, { planIds }) {
  const { clock } = world;
  const today = () => localDate(clock.now());
  const crewId = (name) => crewIdFor(world.business, name);

  /** The office may be refused, as when it moves a stop that is already done. */
  async function put(path, body) {
    const reply = await world.office('PUT', path, body, { mayRefuse: true });
    assert.ok(reply.statusCode < 500, `${path} failed: ${reply.body}`);
    return reply.json();
  }

  async function rearrange(path, body, undo) {
    const outcome = await put(path, body);
    if (!undo || !outcome.undo) return;
    await clock.pass(3_000);
    await put('/undo', outcome.undo);
  }

  const onRoute =
    (step, isFit = () => true) =>
    (fields) => {
      const route = stopsOnRoutes(world.business, { from: today(), to: today() });
      const stops = route.filter(isFit);
      const stop = stops[fields.stop % stops.length];
      return stop && step({ ...fields, stop, route });
    };

  /** The server gives the office's own work its id, so that much of the ledger is the server's. */
  function noteOwnWork(work) {
    const [{ id }] = world.business.db.all('SELECT id FROM operations ORDER BY position DESC');
    story.ledger.set(id, {
      ...{ ...work, id, byOffice: true, isSaved: true, userId: world.user('admin').id },
      ...{ tappedAt: clock.now(), timing: { toleranceMs: () => 0 } },
    });
  }

  async function changeStatus(type, stop) {
    const { changed } = await put(`/stops/${stop.id}/${type}`);
    if (changed) noteOwnWork({ type, stopId: stop.id, seen: stop });
  }

  const newStop = (date) => ({
    customerName: `Added ${++story.stopsAdded}`,
    streetLine: `${story.stopsAdded} Demo Ln`,
    date,
    crewId: crewId('Oak'),
  });
  const planFrom = ({ stop, fromDay = 0 }) => ({
    planIds: [planIds[stop % planIds.length]],
    from: addDays(today(), fromDay),
  });

  return {
    move: onRoute(({ stop, days, toElm, undo }) => {
      const to = { date: addDays(today(), days), crewId: crewId(toElm ? 'Elm' : 'Oak') };
      return rearrange('/move', { stopIds: [stop.id], ...to }, undo);
    }),
    cancel: onRoute(({ stop, undo }) => rearrange('/cancel', { stopIds: [stop.id] }, undo)),
    addStop: ({ undo }) => rearrange('/stops', newStop(today()), undo),
    pushWeek: ({ undo }) => rearrange('/push-week', { from: today() }, undo),
    reorder: onRoute(({ stop, route }) => {
      const others = route.filter((one) => one !== stop && one.crewId === stop.crewId);
      const stopIds = [stop, ...others].map(({ id }) => id);
      return world.office('PUT', '/order', { crewId: stop.crewId, date: today(), stopIds });
    }),
    reopen: onRoute(
      ({ stop }) => changeStatus('reopen', stop),
      ({ status }) => status !== 'scheduled',
    ),
    markComplete: onRoute(({ stop }) => changeStatus('complete', stop)),
    async erasePhoto({ stop }) {
      const photos = [...story.ledger.values()]
        .map((tap) => ({ tap, ...findPhoto(world.business, tap.id) }))
        .filter(({ stopId, erased }) => stopId && !erased);
      const { tap, stopId } = photos[stop % photos.length] ?? {};
      if (!tap) return;
      tap.wasErased = true;
      await world.office('DELETE', `/photos/${tap.id}`);
      noteOwnWork({ type: 'removePhoto', stopId, target: tap.id });
    },
    changeGateCode: onRoute(({ stop }) =>
      put(`/properties/${stop.propertyId}`, { accessNotes: `Gate code ${clock.now()}` }),
    ),
    loadSheetWithout: ({ stop }) =>
      world.load(ROWS.filter(({ Customer }) => Customer !== `Yard ${stop + 1}`)),

    changePlan({ change, undo, ...step }) {
      const changes = {
        services: { services: ['Mow', `Service ${clock.now()}`] },
        crew: { crewId: crewId('Elm') },
        weekday: { weekdays: [3] },
      };
      return rearrange('/plans/change', { ...planFrom(step), ...changes[change] }, undo);
    },
    pausePlan: ({ undo, ...step }) =>
      rearrange('/plans/pause', { ...planFrom(step), to: addDays(today(), 2) }, undo),
    resumePlan: (step) => put('/plans/resume', planFrom(step)),

    /** Puts work whose stop a restore has lost on a visit that is added for it. */
    async placeWork({ stop }) {
      const { missingStops } = (await world.office('GET', '/refill')).json();
      const missing = missingStops[stop % missingStops.length];
      if (!missing) return;
      const [{ id: stopId }] = (await put('/stops', newStop(today()))).stops;
      await world.office('PUT', `/missing-stops/${missing.id}`, { stopId });
      story.placedOn.set(missing.id, stopId);
      story.everPlaced.add(missing.id);
    },
  };
}
