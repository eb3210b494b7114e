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

/** @param {string} text */
function parseDays(text) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Use a whole number, from 1.');
  return Number(text);
}

/** @param {string} text */
function parseDate(text) {
  const isDate = new Date(text).toJSON()?.slice(0, 10) === text;
  if (!isDate) throw new InvalidArgumentError('Write a date as YYYY-MM-DD.');
  return text;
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

/** @param {string} name */
const report = (name) =>
  program
    .command(name)
    .addOption(data().makeOptionMandatory())
    .requiredOption('--from <date>', 'the first day, as YYYY-MM-DD')
    .requiredOption('--to <date>', 'the last day');

report('export')
  .description('print the visits of a range of days as CSV')
  .option('--completed', 'only the completed visits')
  .option('--totals', "each customer's total, in place of the visits")
  .action(async (options) => (await import('./commands/export.js')).exportVisits(options));

report('hours')
  .description("print each person's days and hours as CSV")
  .action(async (options) => (await import('./commands/export.js')).exportHours(options));

program
  .command('backup <dest>')
  .description('copy the data folder, also while the server runs')
  .addOption(data().makeOptionMandatory())
  .option('--keep <days>', 'how many days of backups to keep (default: 7)', parseDays)
  .option('--then <command>', 'copies the backup off this machine; the office warns if it fails')
  .action(async (dest, options) => (await import('./commands/backup.js')).backup(dest, options));

program
  .command('restore <source>')
  .description('bring a backup back, and end every session')
  .addOption(data().makeOptionMandatory())
  .option('--day <date>', "an earlier day's backup, as YYYY-MM-DD", parseDate)
  .action(async (source, options) =>
    (await import('./commands/backup.js')).restore(source, options),
  );

program
  .command('prune')
  .description('free the full files of old photos; their previews and records stay')
  .addOption(data().makeOptionMandatory())
  .requiredOption(
    '--before <date>',
    'the first day whose photos stay whole, as YYYY-MM-DD',
    parseDate,
  )
  .option('--dry-run', 'only say what it would free')
  .action(async (options) => (await import('./commands/prune.js')).prune(options));

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${messageOf(error)}`);
  if (Object(error).params?.leaver) console.error('For someone else, add --take-login.');
  process.exitCode = 1;
}
