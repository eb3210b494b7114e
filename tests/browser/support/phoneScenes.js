/** Things that happen to a phone from outside: the office, the clock and a failing server. */
import assert from 'node:assert/strict';
import { userByEmail } from '../../../server/accounts/accounts.js';
import { crewIdFor } from '../../../server/accounts/crews.js';
import { revokeAllTokens } from '../../../server/accounts/tokens.js';
import { addDays } from '../../../src/utils/rules/dates.js';
import { jpeg, signedInAs } from '../../support/apiClient.js';
import { businessHelpers, emailOf, startServer } from '../../support/business.js';

const DAY_MS = 86_400_000;

/** The office moves a stop to the end of a crew's route, `day` days from today. */
export async function moveStop(server, name, { crew = 'Oak', day = 0 }) {
  const { status } = await (
    await signedInAs(server, 'admin')
  ).request('PUT', '/office/move', {
    stopIds: [server.stop(name).id],
    crewId: crewIdFor(server.business, crew),
    date: addDays(server.today, day),
  });
  assert.equal(status, 200);
}

/** The office turns today's route of crew Oak around. */
export async function reverseRoute(server) {
  const admin = await signedInAs(server, 'admin');
  const { status } = await admin.request('PUT', '/office/order', {
    crewId: crewIdFor(server.business, 'Oak'),
    date: server.today,
    stopIds: server
      .route()
      .map(({ id }) => id)
      .reverse(),
  });
  assert.equal(status, 200);
}

/** A server whose crew Elm was at the first row's property a week ago, with a note and a photo. */
export async function serverWithLastVisit(t, rows) {
  let daysAgo = 7;
  const server = await startServer(t, {
    now: () => Date.now() - daysAgo * DAY_MS,
    rows: [{ ...rows[0], Crew: 'Elm' }],
  });
  const visit = server.stop(rows[0].Customer);
  const other = await signedInAs(server, 'other');
  await other.upload(visit, await jpeg(1, 640, 480), { phase: 'after' });
  await other.send('note', visit, { text: 'Sprinkler head broken, dog out back' });
  await other.send('complete', visit);
  daysAgo = 0;
  const now = { ...server, ...businessHelpers(server.business) };
  now.load(rows);
  return now;
}

/** Makes new requests wait until `action` is over. */
async function holdRequestsDuring({ app: { server } }, action) {
  const [answer] = server.listeners('request');
  const held = [];
  const hold = (request, reply) => held.push(() => answer(request, reply));
  server.off('request', answer).on('request', hold);
  await action();
  server.off('request', hold).on('request', answer);
  for (const release of held) release();
}

/** A server and phones' options that share a clock, which starts at `time`. */
export async function sharedClock(t, time, serverOptions) {
  let ahead = time - Date.now();
  const now = () => Date.now() + ahead;
  const server = await startServer(t, { ...serverOptions, now });
  return {
    server,
    options: { beforeLoad: (page) => page.clock.install({ time: now() }) },
    /**
     * For one phone, or a list of them. A phone that heard the server's time while only one of the
     * clocks had moved would take its own for wrong, and correct its taps.
     */
    passMinutes: (phones, minutes) =>
      holdRequestsDuring(server, async () => {
        const ms = minutes * 60_000;
        await Promise.all([phones].flat().map(({ page }) => page.clock.fastForward(ms)));
        ahead += ms;
      }),
  };
}

export const beforeMidnight = (t) => sharedClock(t, new Date().setHours(23, 55, 0, 0));

/** Ends a user's sessions while the phone has no signal, and gives the signal back. */
export async function endSession({ business }, phone, who) {
  await phone.setOffline(true);
  await phone.sees(phone.say('offline'));
  revokeAllTokens(business, userByEmail(business, emailOf(who)).id);
  await phone.setOffline(false);
}

/** Fails the phone's reads from now on, and ends the poll that it is holding with two changes that cancel out. */
export async function failReads(server, status) {
  await server.setFault({ path: '/api/changes', status });
  await reverseRoute(server);
  await reverseRoute(server);
}
