import { counted } from '../../server/forms/english.js';
import { ErrorNotice, Notice } from '../parts/Notice.js';
import { Columns } from './Columns.js';
import { PlanView } from './PlanView.js';
import { Questions } from './Questions.js';
import { useSheetDraft } from './useSheetDraft.js';

/** @import { SheetPlan } from '../../server/forms/sheet.js' */

/**
 * @param {SheetPlan | null} plan
 * @param {{ isPlanning: boolean, isLoading: boolean }} progress
 */
function statusOf(plan, { isPlanning, isLoading }) {
  if (isLoading) return 'Loading…';
  if (isPlanning) return 'Making the plan…';
  if (!plan) return 'Nothing has changed.';
  if (plan.openQuestions > 0) return `Answer ${counted(plan.openQuestions, 'question')} first.`;
  const cancels = plan.removed > 0 ? ` It cancels ${counted(plan.removed, 'stop')}.` : '';
  return `Ready to load.${cancels}`;
}

/** @param {{ name: string, file: Blob, onLoaded: (plan: SheetPlan) => void, onDiscard: () => void }} props */
export function SheetDraft({ name, file, onLoaded, onDiscard }) {
  const { choices, choose, preview, planError, isPlanning, planAgain, loading } = useSheetDraft(
    file,
    onLoaded,
  );
  const { layout, problem } = preview ?? {};
  const plan = preview?.problem === null && !planError ? preview : null;
  const asksDateOrder = problem?.code === 'dateOrderUnclear';
  const isReady = plan?.openQuestions === 0 && !isPlanning && !loading.isPending;

  return (
    <>
      <p className="sheet-name">
        {name}
        {layout?.tab && <span className="quiet"> · tab “{layout.tab}”</span>}
      </p>
      {planError && (
        <Notice tone="danger">
          <p>
            {name} was not loaded. {planError.message}
          </p>
          <p>
            <button onClick={planAgain}>Try again</button>
          </p>
        </Notice>
      )}
      {problem && (
        <Notice tone={asksDateOrder || problem.needsColumns ? 'caution' : 'danger'}>
          {name} was not loaded. {problem.message}
        </Notice>
      )}
      {(asksDateOrder || choices.dates) && (
        <p className="actions">
          <button
            aria-pressed={choices.dates === 'mdy'}
            onClick={() => choose({ dates: 'mdy', answers: {} })}
          >
            Month comes first
          </button>
          <button
            aria-pressed={choices.dates === 'dmy'}
            onClick={() => choose({ dates: 'dmy', answers: {} })}
          >
            Day comes first
          </button>
        </p>
      )}
      {preview?.notices.map((notice) => (
        <Notice key={notice} tone="caution">
          {notice}
        </Notice>
      ))}

      <fieldset className="sheet-steps" disabled={loading.isPending}>
        {layout && (
          <Columns
            layout={layout}
            chosen={choices.columns}
            hasProblem={Boolean(problem) && !asksDateOrder}
            // Other columns make other rows, to which the earlier answers do not belong.
            onChange={(columns) => choose({ columns, answers: {} })}
          />
        )}
        {plan && plan.questions.length > 0 && (
          <Questions
            questions={plan.questions}
            answers={choices.answers}
            onChange={(answers) => choose({ answers })}
          />
        )}
        {plan && <PlanView plan={plan} />}
      </fieldset>

      <div className="sheet-foot">
        <ErrorNotice error={loading.error} />
        <div className="actions">
          <p role="status" className="grow">
            {statusOf(plan, { isPlanning, isLoading: loading.isPending })}
          </p>
          <button className="plain" disabled={loading.isPending} onClick={onDiscard}>
            Discard
          </button>
          <button
            className="next"
            disabled={!isReady}
            onClick={() => plan && loading.mutate(plan.id)}
          >
            Load the sheet
          </button>
        </div>
      </div>
    </>
  );
}
