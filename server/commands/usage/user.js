import { Option } from 'commander';
import { ROLES } from '../../../src/utils/rules/snapshot.js';
import { data } from './data.js';

/** @import { Command } from 'commander' */

const url = () =>
  new Option('--url <address>', "the server's address, for the link").env('PUBLIC_URL');

/** @param {Command} command */
const withAccountOptions = (command) =>
  command
    .option('--crew <name>', "the crew's name, as in the route sheet")
    .option('--new-crew', 'start that crew, though no route sheet has named it')
    .addOption(new Option('--role <role>', 'role on the crew').choices(ROLES))
    .option('--take-login', 'take the login from a deactivated account that has it')
    .option('--admin', 'may use the office page');

/** @param {Command} program */
export function addUserCommands(program) {
  const user = program
    .command('user')
    .description('manage accounts; a login is an email, a phone number or a user name');
  const users = () => import('../user.js');

  /**
   * @param {string} usage
   * @param {string} description
   */
  const userCommand = (usage, description) =>
    user.command(usage).description(description).addOption(data().makeOptionMandatory());

  withAccountOptions(userCommand('add <login>', 'add an account; asks for its password'))
    .requiredOption('--name <name>', 'the name that the crew and the office see')
    .option('--invite', 'print a link at which they choose the password themselves')
    .addOption(url())
    .action(async (login, options) => (await users()).add(login, options));

  userCommand('list', 'list the accounts, and when their phones last synced').action(
    async (options) => (await users()).list(options),
  );

  withAccountOptions(userCommand('change <login>', 'change an account'))
    .option('--no-crew', 'take off the crew')
    .option('--no-admin', 'may no longer use the office page')
    .option('--name <name>', 'a new name')
    .option('--login <login>', 'a new email, phone number or user name')
    .option('--password', 'ask for a new password, and sign the user out everywhere')
    .action(async (login, options) => (await users()).change(login, options));

  userCommand('reset <login>', 'end the password, and print a link for choosing a new one')
    .addOption(url())
    .action(async (login, options) => (await users()).reset(login, options));

  userCommand('sign-out <login>', 'sign out all their phones, a lost one included').action(
    async (login, options) => (await users()).signOut(login, options),
  );

  userCommand('deactivate <login>', 'shut a leaver out; their name stays on their work').action(
    async (login, options) => (await users()).deactivate(login, options),
  );

  userCommand('reactivate <login>', 'let a deactivated account sign in again').action(
    async (login, options) => (await users()).reactivate(login, options),
  );

  userCommand('remove <login>', 'erase an account; its work stays, unattributed').action(
    async (login, options) => (await users()).remove(login, options),
  );
}
