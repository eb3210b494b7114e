import { InvalidArgumentError, Option } from 'commander';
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
    )
    .option('--header-row <number>', 'the row that names the columns', (text) => {
      if (/^[1-9]\d*$/.test(text)) return Number(text);
      throw new InvalidArgumentError('Enter a row number.');
    });

/** @param {Command} program */
export function addImportCommand(program) {
  withSheetOptions(program.command('import <file>'))
    .description('load a route sheet or a customer list, as CSV or .xlsx')
    .addOption(data())
    .addOption(
      choice('--left-out <answer>', 'for stops and plans that the sheet leaves out', [
        'keep',
        'cancel',
      ]),
    )
    .addOption(
      choice('--similar <answer>', 'for rows that resemble a stop or a plan', ['same', 'new']),
    )
    .addOption(
      choice(
        '--conflict <answer>',
        'whose change stands, where the office and the sheet both made one',
        ['office', 'sheet'],
      ),
    )
    .option('--start <date>', 'the day from which a customer list holds (default: today)')
    .option('--crew <name>', "the crew for a customer list's rows that name none")
    .option('--dry-run', 'print the rows as JSON, with --data the changes too, and change nothing')
    .action(async (file, options) => (await import('../import.js')).importSheet(file, options));
}
