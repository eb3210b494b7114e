/** The business that each schedule begins with, and last night's backup of it. */
import { insertUser } from '../../server/accounts/accounts.js';
import { crewIdFor } from '../../server/accounts/crews.js';
import { rewindable } from '../simulation/server.js';
import { CHEAP_HASH, createWorld, HOUR, MORNING, seedWorld } from '../simulation/world.js';
import { jpeg } from '../support/apiClient.js';
import { emailOf, yards } from '../support/business.js';

export const USERS = ['lead', 'member', 'hire'];
/** From yesterday on, since a wrong clock can show either neighbour of today. */
export const ROWS = [-1, 0, 1].flatMap((day) => yards(2, { day }));
/** The schedules are played on a Tuesday. */
const PLAN_WEEKDAYS = [[1, 2, 3], [2]];

/** A second lead, who was hired after last night's backup. */
export const addHire = ({ business }) =>
  insertUser(
    business,
    { name: 'Test Hire', email: emailOf('hire'), crew: 'Oak', role: 'lead' },
    CHEAP_HASH,
  );

export async function prepareMorning(t) {
  const yesterdays = ROWS.filter(({ day }) => day < 0);
  const seedDir = await seedWorld(t, yesterdays);
  const world = await createWorld(t, { seedDir, start: MORNING - 10 * HOUR });
  await world.office('PUT', '/settings', { trackHours: true });
  const planIds = [];
  for (const [n, weekdays] of PLAN_WEEKDAYS.entries()) {
    const reply = await world.office('PUT', '/plans', {
      customerName: `Planned ${n + 1}`,
      streetLine: `${n + 1} Example Ave`,
      services: ['Mow'],
      crewId: crewIdFor(world.business, 'Oak'),
      rhythm: { kind: 'weeks', everyWeeks: 1, weekdays },
    });
    planIds.push(reply.json().plans[0].id);
  }
  const lastNight = await world.backUp();

  const morning = await createWorld(t, { seedDir: lastNight });
  morning.load(ROWS);
  addHire(morning);
  const userIds = Object.fromEntries(USERS.map((who) => [who, morning.user(who).id]));
  const server = rewindable(morning.server);
  // The server scales each photo to a thumbnail's width, which is least work for a strip.
  return { lastNight, server, planIds, userIds, picture: await jpeg(0, 320, 8) };
}
