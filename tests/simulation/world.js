/** The real server and database on a virtual clock, with phones and an office to use them. */
import assert from 'node:assert/strict';
import { cpSync } from 'node:fs';
import { hash } from '@node-rs/argon2';
import { buildApp } from '../../server/app.js';
import { openBusiness } from '../../server/data/business.js';
import { issueToken } from '../../server/data/tokens.js';
import { userByEmail } from '../../server/data/accounts.js';
import { jpeg } from '../support/apiClient.js';
import {
  businessHelpers,
  emailOf,
  PASSWORD,
  scratchDir,
  seedBusiness,
} from '../support/business.js';
import { createPhone } from './phone.js';
import { createVirtualClock } from './virtualClock.js';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
/** By the local clock, on a day when no time zone changes its offset. */
export const MORNING = new Date(2027, 5, 1, 8).getTime();

/** A data folder to copy for each world. Its passwords are cheap to check, as thousands are. */
export async function seedWorld(t, rows) {
  const { business } = await seedBusiness(t, { rows, now: () => MORNING });
  business.db.run(
    'UPDATE users SET password_hash = ?',
    await hash(PASSWORD, { memoryCost: 8, timeCost: 1 }),
  );
  business.db.close();
  return business.dir;
}

export async function createWorld(t, { seedDir, start = MORNING } = {}) {
  const dir = scratchDir(t);
  cpSync(seedDir ?? (await seedWorld(t)), dir, { recursive: true });
  const clock = createVirtualClock(start);
  const business = openBusiness(dir, clock);
  const app = await buildApp(business);
  app.log.level = 'silent';
  t.after(() => app.close().then(business.db.close));

  const user = (who) => userByEmail(business, emailOf(who));
  const world = {
    ...businessHelpers(business),
    app,
    clock,
    user,

    async office(method, path, payload, headers) {
      const cookies = { office: issueToken(business, 'office', user('admin').id) };
      const reply = await app.inject({
        method,
        url: `/api/office${path}`,
        payload,
        headers,
        cookies,
      });
      assert.equal(reply.statusCode, 200, reply.body);
      return reply;
    },

    async phoneOf(who) {
      const phone = createPhone(world);
      await clock.finish(phone.launch());
      await phone.signIn(who);
      return phone;
    },
  };
  return world;
}

/** A lead's phone at the start of the day. Each `act` lets time pass until its action is saved. */
export async function startDay(t) {
  const world = await createWorld(t);
  const phone = await world.phoneOf('lead');
  const picture = await jpeg();
  const names = [
    'complete',
    'undo',
    'skip',
    'addNote',
    'addPhoto',
    'requestDeletion',
    'retry',
    'refetch',
  ];
  const act = Object.fromEntries(
    names.map((name) => [name, (...args) => world.clock.finish(phone.crew[name](...args))]),
  );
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
