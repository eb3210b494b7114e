#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command, InvalidArgumentError, Option } from 'commander';
import { ROLES } from '../src/utils/rules/snapshot.js';
import { messageOf } from '../src/utils/rules/words.js';
import { SheetError } from './sheet/SheetError.js';

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));

/** @param {string} text */
function parsePort(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('Use 0 to 65535.');
  return Number(text);
}

const data = () => new Option('--data <dir>', "the business's data folder");
const port = () => new Option('--port <n>', 'port to listen on').default(8080).argParser(parsePort);
const dates = () =>
  new Option('--dates <order>', 'month or day first, where a sheet leaves it open').choices([
    'mdy',
    'dmy',
  ]);

const program = new Command('lawn-care-crew').version(version);

// Each command loads its own code, so that none waits for the others' libraries.
program
  .command('demo')
  .description('run a throw-away business on this computer')
  .addOption(port())
  .option('--sheet <file>', 'a route sheet to use in place of the made-up one')
  .addOption(dates())
  .action(async (options) => (await import('./commands/demo.js')).demo(options));

program
  .command('serve')
  .description('run the server for a business')
  .addOption(data().makeOptionMandatory())
  .addOption(port())
  .option('--host <address>', 'address to listen on; any but loopback needs TLS', '127.0.0.1')
  .option('--cert <file>', 'TLS certificate chain, as PEM')
  .option('--key <file>', 'TLS private key, as PEM')
  .action(async (options) => (await import('./commands/serve.js')).serve(options));

program
  .command('import <file>')
  .description('load a route sheet')
  .addOption(data())
  .addOption(dates())
  .option('--dry-run', 'print the stops as JSON and change nothing')
  .action(async (file, options) =>
    (await import('./commands/import.js')).importSheet(file, options),
  );

const user = program.command('user').description('add, list, change and remove accounts');
const users = () => import('./commands/user.js');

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

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${messageOf(error)}`);
  if (error instanceof SheetError && error.needsDateOrder) {
    console.error('Pass --dates mdy (month first) or --dates dmy (day first).');
  }
  process.exitCode = 1;
}
