/** Asks a plan's questions at a terminal. */
import select from '@inquirer/select';
import { openQuestions } from '../import/planText.js';

/**
 * @import { Plan, Question } from '../forms/schedule.js'
 * @typedef {NonNullable<Question['answer']>} Answer
 */

/** @type {Record<Question['kind'], { value: Answer, name: string, forAll: string }[]>} */
const CHOICES = {
  similar: [
    { value: 'same', name: 'The same stop', forAll: 'All are the same stops' },
    { value: 'new', name: 'A new stop', forAll: 'All are new stops' },
  ],
  leftOut: [
    { value: 'keep', name: 'Keep it', forAll: 'Keep them all' },
    { value: 'cancel', name: 'Cancel it', forAll: 'Cancel them all' },
  ],
};

/** @param {Question[]} questions */
function askForAll(questions) {
  for (const { text } of questions) console.log(`  ${text}`);
  const together = CHOICES[questions[0].kind].map(({ value, forAll }) => ({ value, name: forAll }));
  return select({
    message: `How do you answer these ${questions.length}?`,
    choices: /** @type {{ value: Answer | null, name: string }[]} */ ([
      { value: null, name: 'One by one' },
      ...together,
    ]),
  });
}

/**
 * Asks one kind at a time, as a stop that a row turns out not to be may be left out in its turn.
 * @param {Plan} plan
 * @returns {Promise<Record<string, Answer>>} By question id.
 */
export async function askQuestions(plan) {
  const similar = openQuestions(plan, 'similar');
  const questions = similar.length > 0 ? similar : openQuestions(plan, 'leftOut');
  /** @type {Record<string, Answer>} */
  const answers = {};
  try {
    const forAll = questions.length > 1 ? await askForAll(questions) : null;
    for (const { id, kind, text } of questions) {
      answers[id] = forAll ?? (await select({ message: text, choices: CHOICES[kind] }));
    }
  } catch (error) {
    const interrupted = error instanceof Error && error.name === 'ExitPromptError';
    throw interrupted ? new Error('Nothing was loaded.') : error;
  }
  return answers;
}
