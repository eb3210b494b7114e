import { text } from 'node:stream/consumers';
import askPassword from '@inquirer/password';
import { renderANSI } from 'uqr';
import { addUser, changeUser, eraseUser, userByEmail } from '../accounts/accounts.js';
import { crewNamed, listCrews } from '../accounts/crews.js';
import { inviteUser, resetPassword } from '../accounts/invitations.js';
import { LINK_DAYS } from '../accounts/links.js';
import { listPeople } from '../accounts/people.js';
import { revokeAllTokens } from '../accounts/tokens.js';
import { withDataFolder } from '../db/dataFolder.js';
import { hasStops } from '../schedule/stops.js';
import { publicOrigin } from './publicUrl.js';

/**
 * @import { Business } from '../db/business.js'
 * @typedef {{ data: string }} Options
 * @typedef {Options & { role?: 'member' | 'lead', admin?: boolean, newCrew?: boolean, takeLogin?: boolean }} AccountOptions
 */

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

/** @param {import('../accounts/people.js').Person} person */
function describePerson(person) {
  const [phone] = person.phones;
  const facts = [
    describeUser(person),
    !person.active && 'deactivated',
    !person.hasPassword && (person.linkExpiresAt ? 'invited' : 'no password'),
    phone?.seenAt && `last synced ${phone.seenAt.replace(/T(\d+:\d+).*/, ' $1')} UTC`,
    phone?.appVersion && `app ${phone.appVersion}`,
  ];
  return facts.filter(Boolean).join(', ');
}

/**
 * Once there is a schedule, a crew that it lacks is most likely a typo. Before then, accounts may
 * be added ahead of the first sheet.
 * @template Result
 * @param {Business} business
 * @param {{ crew?: string | null, newCrew?: boolean }} choice
 * @param {() => Result | Promise<Result>} save
 */
async function mindingTypos(business, { crew, newCrew }, save) {
  const names = listCrews(business).map(({ name }) => name);
  if (!crew || crewNamed(business, crew)) return save();
  if (!newCrew && hasStops(business)) {
    throw new Error(
      `There is no crew called ${crew}. The crews are: ${names.join(', ')}. To start it, add --new-crew.`,
    );
  }
  const result = await save();
  const others = names.length > 0 ? ` The others are: ${names.join(', ')}.` : '';
  console.error(`Started a new crew, ${crew}.${others}`);
  return result;
}

/**
 * @param {import('../accounts/links.js').Link} link
 * @param {string | undefined} origin
 */
function printLink({ path }, origin) {
  console.log(`They choose their password at this link. It works once, for ${LINK_DAYS} days.`);
  console.log(`${origin ?? ''}${path}`);
  if (!origin) console.error("Put your server's address in front of it, or pass --url next time.");
  else if (process.stdout.isTTY) console.log(renderANSI(origin + path, { border: 2 }));
}

/**
 * @param {string} email
 * @param {AccountOptions & { name: string, crew?: string, invite?: boolean, url?: string }} options
 */
export async function add(email, { data, invite, url, ...options }) {
  const origin = invite ? publicOrigin(url) : undefined;
  const password = invite ? null : await readPassword();
  const account = { ...options, email };
  await withDataFolder(data, { create: true }, async (business) => {
    const { user, link } = await mindingTypos(business, options, async () =>
      password === null
        ? inviteUser(business, account)
        : { user: await addUser(business, { ...account, password }), link: null },
    );
    console.log(`Added ${describeUser(user)}`);
    if (link) printLink(link, origin);
  });
}

/** @param {Options} options */
export const list = ({ data }) =>
  withDataFolder(data, { create: false, readOnly: true }, (business) => {
    console.log(listPeople(business).map(describePerson).join('\n') || 'There is no account yet.');
  });

/**
 * @param {string} email
 * @param {AccountOptions & { name?: string, login?: string, crew?: string | false, password?: boolean }} options
 */
export async function change(email, { data, newCrew, ...options }) {
  if (Object.keys(options).length === 0) throw new Error('Say what to change; see --help.');
  const password = options.password ? await readPassword() : undefined;
  const crew = options.crew === false ? null : options.crew;
  await withDataFolder(data, { create: false }, async (business) => {
    const user = await mindingTypos(business, { crew, newCrew }, () =>
      changeUser(business, email, { ...options, email: options.login, crew, password }),
    );
    console.log(`Changed ${describeUser(user)}`);
  });
}

/**
 * @param {string} email
 * @param {Options & { url?: string }} options
 */
export const reset = (email, { data, url }) =>
  withDataFolder(data, { create: false }, (business) => {
    const origin = publicOrigin(url);
    const { user, link } = resetPassword(business, userByEmail(business, email).id);
    console.log(`Reset the password of ${user.displayName}.`);
    printLink(link, origin);
  });

/**
 * @param {string} email
 * @param {Options} options
 */
export const signOut = (email, { data }) =>
  withDataFolder(data, { create: false }, (business) => {
    const { id, displayName } = userByEmail(business, email);
    revokeAllTokens(business, id);
    console.log(`Signed ${displayName} out everywhere. Their password still works.`);
  });

/**
 * @param {string} email
 * @param {Options} options
 */
export const deactivate = (email, { data }) =>
  withDataFolder(data, { create: false }, async (business) => {
    const { displayName } = await changeUser(business, email, { active: false });
    console.log(`Deactivated ${displayName}. Their name stays on their work.`);
  });

/**
 * @param {string} email
 * @param {Options} options
 */
export const reactivate = (email, { data }) =>
  withDataFolder(data, { create: false }, async (business) => {
    console.log(`Reactivated ${describeUser(await changeUser(business, email, { active: true }))}`);
  });

/**
 * @param {string} email
 * @param {Options} options
 */
export const remove = (email, { data }) =>
  withDataFolder(data, { create: false }, async (business) => {
    const purged = await eraseUser(business, userByEmail(business, email).id);
    console.log(`Erased ${email}. Their work stays, unattributed.`);
    if (!purged) {
      console.error(
        "Another program is reading the database, so the name is still in the database's files. " +
          'The server clears it once that read ends, or at its next start.',
      );
    }
  });
