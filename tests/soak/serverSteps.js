/** What happens to the accounts, and to the server and its disk. */
import { cpSync } from 'node:fs';
import { changeUser, eraseUser, findUser } from '../../server/accounts/accounts.js';
import { revokeAllTokens } from '../../server/accounts/tokens.js';
import { emailOf, scratchDir } from '../support/business.js';
import { addHire, ROWS } from './morning.js';

export const hasAccount = ({ business }, who) => findUser(business, emailOf(who)) !== undefined;

export const recordedIds = ({ business }) =>
  new Set(business.db.all('SELECT id FROM operations').map(({ id }) => id));

export const idsWithFile = ({ business }) =>
  new Set(business.db.all('SELECT id FROM photos WHERE remote_handle NOTNULL').map(({ id }) => id));

export function serverSteps(t, world, story, { lastNight, userIds }) {
  const { clock } = world;
  const { ledger } = story;
  const firstBackup = { dir: lastNight, ids: new Set(), fileIds: new Set(), placedOn: new Map() };
  let backup = firstBackup;
  let folder;

  world.onServerStart = () => {
    const { db } = world.business;
    const { run } = db;
    t.after(() => (db.run = run));
    db.run = (sql, ...parameters) => {
      if (clock.now() >= story.serverFullUntil || story.isOfficeAtWork)
        return run(sql, ...parameters);
      throw Object.assign(new Error('database or disk is full'), { code: 'SQLITE_FULL' });
    };
  };
  world.onServerStart();

  const changeAccount = (who, changes) =>
    hasAccount(world, who) && changeUser(world.business, emailOf(who), changes);

  return {
    fillServer: ({ forMs }) => (story.serverFullUntil = clock.now() + forMs),
    expireAccessTokens: () => world.business.db.run("DELETE FROM tokens WHERE kind = 'access'"),
    revokeSessions({ who }) {
      if (!hasAccount(world, who)) return;
      story.endedAt.set(userIds[who], clock.now());
      revokeAllTokens(world.business, userIds[who]);
    },
    setCrew: ({ who, crew }) => changeAccount(who, { crew }),
    setRole: ({ who, role }) => changeAccount(who, { role }),
    setActive({ who, active }) {
      if (!active) story.endedAt.set(userIds[who], clock.now());
      return changeAccount(who, { active });
    },
    async erase({ who }) {
      if (!who || story.erased || !hasAccount(world, who)) return;
      story.erased = { userId: userIds[who], heldIds: recordedIds(world) };
      story.endedAt.set(userIds[who], clock.now());
      await eraseUser(world.business, userIds[who]);
    },

    async backUp() {
      const [ids, placedOn] = [recordedIds(world), new Map(story.placedOn)];
      if (!folder) cpSync(lastNight, (folder = scratchDir(t)), { recursive: true });
      await world.backUp(folder, story.daysKept);
      backup = { dir: folder, ids, fileIds: idsWithFile(world), placedOn };
    },

    /** The disk is lost. The office later does again some of what it did since the backup. */
    async restore({ redoAfterMs, loadsSheet, isEarlier }) {
      if (story.erased) return;
      if (isEarlier && story.daysKept > 1) backup = firstBackup;
      const erasedIds = [...ledger.keys()].filter((id) => ledger.get(id).wasErased);
      const lostIds = [
        ...[...recordedIds(world)].filter((id) => !backup.ids.has(id)),
        ...[...idsWithFile(world), ...erasedIds].filter((id) => !backup.fileIds.has(id)),
      ];
      await world.restore(backup.dir);
      for (const tap of lostIds.map((id) => ledger.get(id))) {
        // No phone holds a copy of the office's own work.
        if (tap.byOffice) ledger.delete(tap.id);
        else tap.isLostByServer = true;
      }
      Object.assign(story, { wasRestored: true, restoredAt: clock.now() });
      if (!hasAccount(world, 'hire')) story.lostUserIds.add(userIds.hire);
      story.placedOn = new Map(backup.placedOn);
      for (const id of Object.values(userIds)) story.endedAt.set(id, clock.now());

      story.redo = () => {
        story.redo = null;
        const isErased = story.erased?.userId === userIds.hire;
        if (!isErased && !hasAccount(world, 'hire')) addHire(world);
        if (loadsSheet) world.load(ROWS);
      };
      clock.after(redoAfterMs, () => {
        if (story.redo) story.serverFullUntil = 0;
        story.redo?.();
      });
    },
  };
}
