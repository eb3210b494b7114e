/** The real server and database on a virtual clock, with phones and an office to use them. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { cpSync } from 'node:fs';
import { hashSync } from '@node-rs/argon2';
import { makeBackup } from '../../server/backup/makeBackup.js';
import { restoreBackup } from '../../server/backup/restoreBackup.js';
import { issueToken } from '../../server/accounts/tokens.js';
import { userByEmail } from '../../server/accounts/accounts.js';
import { localDate, localTimestamp } from '../../src/utils/rules/dates.js';
import { jpeg } from '../support/apiClient.js';
import {
  businessHelpers,
  credentialsOf,
  emailOf,
  PASSWORD,
  scratchDir,
  seedBusiness,
} from '../support/business.js';
import { createPhone } from './phone.js';
import { startServer } from './server.js';
import { createVirtualClock } from './virtualClock.js';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
/** By the local clock, on a day when no time zone changes its offset. */
export const MORNING = new Date(2027, 5, 1, 8).getTime();

/** Thousands of sign-ins check it, so it is made with the least work that Argon2 allows. */
export const CHEAP_HASH = hashSync(PASSWORD, { memoryCost: 8, timeCost: 1 });

/** A data folder to copy for each world. */
export async function seedWorld(t, rows) {
  const { business } = await seedBusiness(t, { rows, now: () => MORNING });
  business.db.run('UPDATE users SET password_hash = ?', CHEAP_HASH);
  business.db.close();
  return business.dir;
}

/** It begins with a copy of `seedDir`, or with a server that is `rewindable`. */
export async function createWorld(t, options = {}) {
  const { seedDir, server: usedServer, start = MORNING, newId = randomUUID } = options;
  const clock = createVirtualClock(start);

  function runOn(server) {
    const { business, app } = server;
    Object.assign(world, businessHelpers(business, localDate(start)), { app, server });
    world.onServerStart?.();
    return world;
  }

  const world = {
    clock,
    newId,
    user: (who) => userByEmail(world.business, emailOf(who)),

    /** Null if the server was replaced before it answered. */
    async serve(request) {
      const { app } = world;
      clock.work(1);
      const { statusCode, body } = await app.inject(request).finally(() => clock.work(-1));
      return app === world.app ? { status: statusCode, body, servedAt: clock.now() } : null;
    },

    async backUp(backup = scratchDir(t), keep = undefined) {
      await makeBackup(world.business.dir, backup, clock.now(), { keep });
      return backup;
    },

    async restore(backup, date) {
      const dir = scratchDir(t);
      await restoreBackup(backup, dir, clock.now(), { date });
      runOn(await startServer(t, dir, clock));
    },

    /** A refusal fails the test, unless `mayRefuse`. */
    async office(method, path, payload, { mayRefuse } = {}) {
      const cookies = { office: issueToken(world.business, 'office', world.user('admin').id) };
      const url = `/api/office${path}`;
      const reply = await world.app.inject({ method, url, payload, cookies });
      if (!mayRefuse) assert.equal(reply.statusCode, 200, reply.body);
      return reply;
    },

    async signIn(who) {
      const payload = credentialsOf(who);
      return (await world.app.inject({ method: 'POST', url: '/api/auth/sign-in', payload })).json();
    },

    /** Gives a way to send one operation without the app, which gives its refusal's code. */
    apiWith: (refreshToken) => async (type, stopId, fields) => {
      const tap = { id: randomUUID(), tappedAt: localTimestamp(clock.now()), type, stopId };
      const reply = await world.app.inject({
        method: 'POST',
        url: '/api/operations',
        headers: { authorization: `Refresh ${refreshToken}` },
        payload: { operations: [{ ...tap, ...fields }] },
      });
      return reply.json().results[0].code;
    },
    apiOf: async (who) => world.apiWith((await world.signIn(who)).refreshToken),

    async phoneOf(who, { clockErrorMs = 0 } = {}) {
      const phone = Object.assign(createPhone(world), { clockErrorMs });
      await clock.finish(phone.launch());
      await phone.signIn(who);
      return phone;
    },
  };
  if (usedServer) return runOn(await usedServer.rewind(clock));
  const dir = scratchDir(t);
  cpSync(seedDir ?? (await seedWorld(t)), dir, { recursive: true });
  return runOn(await startServer(t, dir, clock));
}

/** Each of these lets time pass until the phone's action is saved. */
export const actionsOf = (world, phone) =>
  new Proxy(
    {},
    {
      get:
        (_, name) =>
        (...args) =>
          world.clock.finish(phone.crew[name](...args)),
    },
  );

/** A lead's phone at the start of the day. */
export async function startDay(t) {
  const world = await createWorld(t);
  const phone = await world.phoneOf('lead');
  const picture = await jpeg();
  const act = actionsOf(world, phone);
  const [alder, birch] = world.route().map(({ id }) => id);
  return {
    world,
    phone,
    act,
    alder,
    birch,
    picture,
    photo: (stopId) => act.addPhoto(stopId, 'before', picture),
  };
}
