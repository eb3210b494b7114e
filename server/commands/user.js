import { text } from 'node:stream/consumers';
import askPassword from '@inquirer/password';
import { addUser, changeUser, eraseUser, listUsers, userByEmail } from '../data/accounts.js';
import { withDataFolder } from './dataFolder.js';

/** @typedef {{ data: string, role?: 'member' | 'lead', admin?: boolean }} Options */

/** Never from an argument, which other users and the shell's history could see. */
async function readPassword() {
  if (process.stdin.isTTY) return askPassword({ message: 'Password:', mask: true });
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

/** @param {import('../../src/utils/rules/snapshot.js').User} user */
export function describeUser({ email, displayName, crewName, role, isAdmin }) {
  const crew = crewName ? `${role} on ${crewName}` : 'no crew';
  return `${email.padEnd(20)} ${displayName}, ${crew}${isAdmin ? ', administrator' : ''}`;
}

/** @param {string} email @param {Options & { name: string, crew?: string }} options */
export async function add(email, { data, ...account }) {
  const password = await readPassword();
  await withDataFolder(data, { create: true }, async (business) => {
    console.log(`Added ${describeUser(await addUser(business, { ...account, email, password }))}`);
  });
}

/** @param {Options} options */
export const list = ({ data }) =>
  withDataFolder(data, { create: false }, (business) => {
    console.log(listUsers(business).map(describeUser).join('\n') || 'There is no account yet.');
  });

/** @param {string} email @param {Options & { name?: string, crew?: string | false, password?: boolean }} options */
export async function change(email, { data, ...changes }) {
  if (Object.keys(changes).length === 0) throw new Error('Say what to change; see --help.');
  const password = changes.password ? await readPassword() : undefined;
  const crew = changes.crew === false ? null : changes.crew;
  await withDataFolder(data, { create: false }, async (business) => {
    const user = await changeUser(business, email, { ...changes, crew, password });
    console.log(`Changed ${describeUser(user)}`);
  });
}

/** @param {string} email @param {Options} options */
export const remove = (email, { data }) =>
  withDataFolder(data, { create: false }, (business) => {
    eraseUser(business, userByEmail(business, email).id);
    console.log(`Erased ${email}. Their work stays, unattributed.`);
  });
