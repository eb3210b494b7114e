import { counted } from '../forms/english.js';
import { realPath } from '../backup/files.js';
import { labelOf, makeBackup } from '../backup/makeBackup.js';
import { restoreBackup } from '../backup/restoreBackup.js';
import { holdsBusiness, lockDataFolder, requireBusiness } from './dataFolder.js';
import { describeUser } from './user.js';

const UNDONE_WORDS = {
  erased: 'was erased after the backup, and is back: erase again',
  deactivated: 'was deactivated after the backup, and can sign in: deactivate again',
  password: 'has their older password again: reset it if that one was lost or stolen',
  administrator: 'is an administrator again',
};

/** @param {number} missing */
function warnOfMissing(missing) {
  if (missing > 0) console.error(`warning: no file was found for ${counted(missing, 'photo')}.`);
}

/**
 * @param {string} dest
 * @param {{ data: string }} options
 */
export async function backup(dest, { data }) {
  requireBusiness(data);
  const { photos, missing } = await makeBackup(data, dest);
  console.log(`Backed up the database and ${counted(photos, 'photo')} to ${dest}`);
  warnOfMissing(missing);
}

/** @param {Awaited<ReturnType<typeof restoreBackup>>} restored */
function printAccounts({ people, wasCompared }) {
  console.log(`\n${counted(people.length, 'account')} came back:`);
  for (const person of people) {
    console.log(`  ${describeUser(person)}${person.active ? '' : ', deactivated'}`);
  }
  const warnings = people.flatMap(({ email, undone }) =>
    undone.map((change) => `  ${email} ${UNDONE_WORDS[change]}.`),
  );
  if (warnings.length > 0) console.log(`\nBefore you start the server:\n${warnings.join('\n')}`);
  if (!wasCompared) {
    console.log('\nCheck the list for anyone who has left, or changed their password, since.');
  }
}

/**
 * @param {string} source
 * @param {{ data: string }} options
 */
export async function restore(source, { data }) {
  if (!holdsBusiness(source)) throw new Error(`${source} holds no backup.`);
  if ((await realPath(source)) === (await realPath(data))) {
    throw new Error('The backup and --data are the same folder.');
  }
  if (!lockDataFolder(data)) throw new Error(`A server is using ${data}. Stop it first.`);

  const madeAt = (await labelOf(source))?.madeAt;
  const restored = await restoreBackup(source, data);
  const which = madeAt ? `the backup of ${madeAt}` : source;
  console.log(`Restored ${which}, with ${counted(restored.photos, 'photo')}.`);
  warnOfMissing(restored.missing);
  if (restored.keptIn) console.log(`The data that it replaced is kept in ${restored.keptIn}`);
  console.log('Every session and open link has ended. Phones send their work after a sign-in.');
  printAccounts(restored);
}
