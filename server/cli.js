#!/usr/bin/env node
import { readFileSync } from 'node:fs';
import { Command, InvalidArgumentError, Option } from 'commander';
import { messageOf } from './forms/english.js';
import { data } from './commands/usage/data.js';
import { addImportCommand, withSheetOptions } from './commands/usage/import.js';
import { addUserCommands } from './commands/usage/user.js';

const { version } = JSON.parse(readFileSync(new URL('../package.json', import.meta.url), 'utf8'));

/** @param {string} text */
function parsePort(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535)
    throw new InvalidArgumentError('Use 0 to 65535.');
  return Number(text);
}

const port = () => new Option('--port <n>', 'port to listen on').default(8080).argParser(parsePort);

const program = new Command('lawn-care-crew').version(version);

// Each command loads its own code, so that none waits for the others' libraries.
withSheetOptions(program.command('demo'))
  .description('run a throw-away business on this computer')
  .addOption(port())
  .option('--sheet <file>', 'a route sheet to use in place of the made-up one')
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

addImportCommand(program);
addUserCommands(program);

program
  .command('export')
  .description('print the visits of a range of days as CSV')
  .addOption(data().makeOptionMandatory())
  .requiredOption('--from <date>', 'the first day, as YYYY-MM-DD')
  .requiredOption('--to <date>', 'the last day')
  .action(async (options) => (await import('./commands/export.js')).exportVisits(options));

program
  .command('backup <dest>')
  .description('copy the data folder, also while the server runs')
  .addOption(data().makeOptionMandatory())
  .action(async (dest, options) => (await import('./commands/backup.js')).backup(dest, options));

program
  .command('restore <source>')
  .description('bring a backup back, and end every session')
  .addOption(data().makeOptionMandatory())
  .action(async (source, options) =>
    (await import('./commands/backup.js')).restore(source, options),
  );

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${messageOf(error)}`);
  process.exitCode = 1;
}
