/** Asks a merge's questions at a terminal. */
import select from '@inquirer/select';
import { QUESTION_KINDS } from '../forms/merge.js';
import { openQuestions } from '../import/planText.js';

/** @import { Merge, Question } from '../forms/merge.js' */

/** @type {Record<string, Record<string, string>>} */
const FOR_ALL = {
  similar: { same: 'All are the same', new: 'All are new' },
  conflict: { office: 'Leave them all as they are', sheet: "Take all of the sheet's" },
  leftOut: { keep: 'Keep them all', cancel: 'Cancel them all' },
};

/** @param {Question[]} questions */
function askForAll(questions) {
  const together = FOR_ALL[questions[0].kind];
  if (!together || questions.length === 1) return '';
  for (const { text } of questions) console.log(`  ${text}`);
  return select({
    message: `How do you answer these ${questions.length}?`,
    choices: Object.entries({ '': 'One by one', ...together }).map(([value, name]) => ({
      value,
      name,
    })),
  });
}

/**
 * Asks one kind at a time, as a stop that a row turns out not to be may be left out in its turn.
 * @param {Merge} merge
 * @returns {Promise<Record<string, string>>} By question id.
 */
export async function askQuestions(merge) {
  const [questions] = Object.keys(QUESTION_KINDS)
    .map((kind) => openQuestions(merge, kind))
    .filter((open) => open.length > 0);
  /** @type {Record<string, string>} */
  const answers = {};
  try {
    const forAll = await askForAll(questions);
    for (const { id, text, options } of questions) {
      const choices = options.map(({ answer, label }) => ({ value: answer, name: label }));
      answers[id] = forAll || (await select({ message: text, choices }));
    }
  } catch (error) {
    const interrupted = error instanceof Error && error.name === 'ExitPromptError';
    throw interrupted ? new Error('Nothing was loaded.') : error;
  }
  return answers;
}
