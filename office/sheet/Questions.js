/** What the server will not guess, to answer one by one or all at once. */
import { QUESTION_KINDS } from '../../server/forms/merge.js';
import { Choice } from '../parts/Field.js';
import { LongList } from './LongList.js';

/**
 * @import { Question } from '../../server/forms/merge.js'
 * @typedef {import('./useSheetDraft.js').Choices['answers']} Answers
 */

/**
 * The options that every one of these questions offers in the same words.
 * @param {Question[]} questions
 */
const sharedOptions = (questions) =>
  questions[0].options.filter(({ answer, label }) =>
    questions.every(({ options }) =>
      options.some((one) => one.answer === answer && one.label === label),
    ),
  );

/** @param {{ questions: Question[], answers: Answers, onChange: (answers: Answers) => void }} props */
export function Questions({ questions, answers, onChange }) {
  /**
   * Answers each question that is on the page, and not one that comes up later.
   * @param {Question[]} asked
   * @param {string} answer
   */
  const give = (asked, answer) =>
    onChange({ ...answers, ...Object.fromEntries(asked.map(({ id }) => [id, answer])) });

  return Object.entries(QUESTION_KINDS).map(([kind, { title, hint }]) => {
    const asked = questions.filter((question) => question.kind === kind);
    if (asked.length === 0) return null;
    // Different words for a rhythm hardly ever mean the same.
    const forAll = asked.length > 1 && kind !== 'rhythm' ? sharedOptions(asked) : [];
    return (
      <section key={kind} aria-label={title}>
        <div className="actions">
          <div className="grow">
            <h2>{title}</h2>
            <p className="quiet">{hint}</p>
          </div>
          {forAll.map(({ answer, label }) => (
            <button key={answer} onClick={() => give(asked, answer)}>
              {label}, for all
            </button>
          ))}
        </div>
        <LongList items={asked} noun="questions">
          {(question) => (
            <li key={question.id}>
              <div role="radiogroup" aria-label={question.text} className="sheet-question">
                <p className="grow">{question.text}</p>
                {question.options.map(({ answer, label }) => (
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
