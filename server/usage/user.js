import { Option } from 'commander';
import { ROLES } from '../../src/utils/rules/snapshot.js';
import { data } from './data.js';

/** @import { Command } from 'commander' */

/** @param {Command} program */
export function addUserCommands(program) {
  const user = program.command('user').description('add, list, change and remove accounts');
  const users = () => import('../commands/user.js');

  /** @param {string} usage @param {string} description */
  const userCommand = (usage, description) =>
    user.command(usage).description(description).addOption(data().makeOptionMandatory());

  /** @param {Command} command */
  const withAccountOptions = (command) =>
    command
      .option('--crew <name>', "the crew's name, as in the route sheet")
      .addOption(new Option('--role <role>', 'role on the crew').choices(ROLES))
      .option('--admin', 'may use the office page');

  withAccountOptions(userCommand('add <email>', 'add an account; asks for its password'))
    .requiredOption('--name <name>', 'the name that the crew and the office see')
    .action(async (email, options) => (await users()).add(email, options));

  userCommand('list', 'list the accounts').action(async (options) => (await users()).list(options));

  withAccountOptions(userCommand('change <email>', 'change an account'))
    .option('--no-crew', 'take off the crew')
    .option('--no-admin', 'may no longer use the office page')
    .option('--name <name>', 'a new name')
    .option('--password', 'ask for a new password, and sign the user out everywhere')
    .action(async (email, options) => (await users()).change(email, options));

  userCommand('remove <email>', 'erase an account; its work stays, unattributed').action(
    async (email, options) => (await users()).remove(email, options),
  );
}
