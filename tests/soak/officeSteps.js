/** What the office does to the schedule, the accounts and the server. */
import { changeUser, eraseUser } from '../../server/accounts/accounts.js';
import { crewIdFor } from '../../server/accounts/crews.js';
import { revokeAllTokens } from '../../server/accounts/tokens.js';
import { addDays, localDate } from '../../src/utils/rules/dates.js';
import { emailOf, yards } from '../support/business.js';
import { STOPS_A_DAY, USERS } from './schedules.js';

/** From yesterday on, since a wrong clock can show either neighbour of today. */
export const DAYS = [-1, 0, 1, 2];
export const ROWS = DAYS.flatMap((day) => yards(STOPS_A_DAY, { day }));

export function officeSteps(world, story, lastNight) {
  const { clock } = world;
  const userIds = Object.fromEntries(USERS.map((who) => [who, world.user(who).id]));
  const today = () => localDate(clock.now());
  let backup = lastNight;

  /** The office may be refused, as when it moves a stop that is already done. */
  const put = (path, body) =>
    world.office('PUT', `${path}?today=${today()}`, body, { mayRefuse: true });

  const onRoute = (step) => async (fields) => {
    const { crews } = (await world.office('GET', `/day?date=${today()}`)).json();
    const crew = crews.find(({ stops }) => stops.length > 0);
    if (crew)
      await step({ ...fields, crew, stopId: crew.stops[fields.stop % crew.stops.length].id });
  };

  async function rearrange(path, body, undo) {
    story.wasRearranged = true;
    const outcome = (await put(path, body)).json();
    if (!undo || !outcome.undo) return;
    await clock.pass(3_000);
    await put('/undo', outcome.undo);
  }

  async function changeAccount(who, changes) {
    story.wasRearranged = true;
    if (userIds[who] !== story.erasedId) await changeUser(world.business, emailOf(who), changes);
  }

  function endSessions(id) {
    story.endedIds.add(id);
    story.tokenlessIds.add(id);
  }

  return {
    expireAccessTokens: () => world.business.db.run("DELETE FROM tokens WHERE kind = 'access'"),
    revokeSessions({ who }) {
      endSessions(userIds[who]);
      revokeAllTokens(world.business, userIds[who]);
    },
    setCrew: ({ who, crew }) => changeAccount(who, { crew }),
    setRole: ({ who, role }) => changeAccount(who, { role }),
    setActive({ who, active }) {
      story.endedIds.add(userIds[who]);
      return changeAccount(who, { active });
    },
    async erase({ really }) {
      if (!really) return;
      story.erasedId = userIds.member;
      story.endedIds.add(userIds.member);
      await eraseUser(world.business, userIds.member);
    },

    backUp: async () => (backup = await world.backUp()),
    async restore({ really, loadAfterMs }) {
      if (!really || story.erasedId) return;
      const arrived = world.business.db.all('SELECT id FROM operations');
      await world.restore(backup);
      for (const { id } of arrived)
        if (story.ledger.has(id)) story.ledger.get(id).isLostByServer = true;
      story.wasRestored = true;
      Object.values(userIds).forEach(endSessions);
      clock.after(loadAfterMs, () => world.load(ROWS));
    },

    reorder: onRoute(({ crew, stop }) => {
      const ids = crew.stops.map(({ id }) => id);
      const stopIds = [...ids.slice(stop), ...ids.slice(0, stop)];
      return world.office('PUT', '/order', { crewId: crew.id, date: today(), stopIds });
    }),
    reopen: onRoute(({ crew, stop }) => {
      const finished = crew.stops.filter(({ status }) => status !== 'scheduled');
      return finished.length > 0 && put(`/stops/${finished[stop % finished.length].id}/reopen`);
    }),
    move: onRoute(({ stopId, days, toElm, undo }) => {
      const crewId = crewIdFor(world.business, toElm ? 'Elm' : 'Oak');
      return rearrange('/move', { stopIds: [stopId], date: addDays(today(), days), crewId }, undo);
    }),
    cancel: onRoute(({ stopId, undo }) => rearrange('/cancel', { stopIds: [stopId] }, undo)),
    loadSheetWithout: ({ stop }) =>
      world.load(ROWS.filter(({ Customer }) => Customer !== `Yard ${stop + 1}`)),
  };
}
