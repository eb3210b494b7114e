/** What the plan will not guess, to answer one by one or all at once. */
import { Choice } from '../parts/Field.js';
import { LongList } from './LongList.js';

/**
 * @import { Question } from '../../server/forms/schedule.js'
 * @typedef {import('./useSheetDraft.js').Choices['answers']} Answers
 */

const KINDS = /** @type {const} */ ([
  {
    kind: 'similar',
    title: 'The same stop, or a new one?',
    hint: 'The same stop keeps its photos and notes, and takes the row’s day, crew and spelling.',
    options: [
      { answer: 'same', label: 'Same stop', forAll: 'All are the same' },
      { answer: 'new', label: 'New stop', forAll: 'All are new' },
    ],
  },
  {
    kind: 'leftOut',
    title: 'Keep or cancel?',
    hint: 'These stops are scheduled, and the sheet leaves them out of their crew’s day.',
    options: [
      { answer: 'keep', label: 'Keep', forAll: 'Keep all' },
      { answer: 'cancel', label: 'Cancel', forAll: 'Cancel all' },
    ],
  },
]);

/** @param {{ questions: Question[], answers: Answers, onChange: (answers: Answers) => void }} props */
export function Questions({ questions, answers, onChange }) {
  /**
   * Answers each question that is on the page, and not one that comes up later.
   * @param {Question[]} asked
   * @param {NonNullable<Question['answer']>} answer
   */
  const give = (asked, answer) =>
    onChange({ ...answers, ...Object.fromEntries(asked.map(({ id }) => [id, answer])) });

  return KINDS.map(({ kind, title, hint, options }) => {
    const asked = questions.filter((question) => question.kind === kind);
    if (asked.length === 0) return null;
    return (
      <section key={kind} aria-label={title}>
        <div className="actions">
          <div className="grow">
            <h2>{title}</h2>
            <p className="quiet">{hint}</p>
          </div>
          {asked.length > 1 &&
            options.map(({ answer, forAll }) => (
              <button key={answer} onClick={() => give(asked, answer)}>
                {forAll}
              </button>
            ))}
        </div>
        <LongList items={asked} noun="questions">
          {(question) => (
            <li key={question.id}>
              <div role="radiogroup" aria-label={question.text} className="sheet-question">
                <p className="grow">{question.text}</p>
                {options.map(({ answer, label }) => (
                  <Choice
                    key={answer}
                    type="radio"
                    name={question.id}
                    label={label}
                    checked={answers[question.id] === answer}
                    onChange={() => give([question], answer)}
                  />
                ))}
              </div>
            </li>
          )}
        </LongList>
      </section>
    );
  });
}
