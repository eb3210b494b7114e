import { Option } from 'commander';
import { data } from './data.js';

/** @import { Command } from 'commander' */

/**
 * @param {string} flags
 * @param {string} description
 * @param {string[]} choices
 */
const choice = (flags, description, choices) => new Option(flags, description).choices(choices);

/** @param {Command} command */
export const withSheetOptions = (command) =>
  command
    .addOption(
      choice('--dates <order>', 'month or day first, where a sheet leaves it open', ['mdy', 'dmy']),
    )
    .option(
      '--column <field=column>',
      'the column that holds a field, as in "Customer=Client Name"; repeat it to join columns',
      (text, /** @type {string[]} */ earlier = []) => [...earlier, text],
    );

/** @param {Command} program */
export function addImportCommand(program) {
  withSheetOptions(program.command('import <file>'))
    .description('load a route sheet, as CSV or .xlsx')
    .addOption(data())
    .addOption(
      choice('--left-out <answer>', "for stops that the sheet leaves out of a crew's day", [
        'keep',
        'cancel',
      ]),
    )
    .addOption(
      choice('--similar <answer>', 'for rows that resemble a scheduled stop', ['same', 'new']),
    )
    .option('--dry-run', 'print the stops as JSON, with --data the plan too, and change nothing')
    .action(async (file, options) => (await import('../import.js')).importSheet(file, options));
}
