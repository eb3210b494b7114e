import { Option } from 'commander';
import { data } from './data.js';

/** @import { Command } from 'commander' */

const dates = () =>
  new Option('--dates <order>', 'month or day first, where a sheet leaves it open').choices([
    'mdy',
    'dmy',
  ]);

/** @param {Command} command */
export const withSheetOptions = (command) => command.addOption(dates());

/** @param {Command} program */
export function addImportCommand(program) {
  program
    .command('import <file>')
    .description('load a route sheet')
    .addOption(data())
    .addOption(dates())
    .option('--dry-run', 'print the stops as JSON and change nothing')
    .action(async (file, options) =>
      (await import('../commands/import.js')).importSheet(file, options),
    );
}
