import { counted } from '../../server/forms/english.js';
import { ErrorNotice, Notice } from '../parts/Notice.js';
import { Changes } from './Changes.js';
import { Columns } from './Columns.js';
import { ListStart } from './ListStart.js';
import { Questions } from './Questions.js';
import { useSheetDraft } from './useSheetDraft.js';

/** @import { SheetLoad, SheetMerge } from '../../server/forms/sheet.js' */

/**
 * @param {SheetMerge | null} merge
 * @param {{ isPlanning: boolean, isLoading: boolean }} progress
 */
function statusOf(merge, { isPlanning, isLoading }) {
  if (isLoading) return 'Loading…';
  if (isPlanning) return 'Checking…';
  if (!merge) return 'Nothing has changed.';
  if (merge.openQuestions > 0) return `Answer ${counted(merge.openQuestions, 'question')} first.`;
  if (merge.removed === 0) return 'Ready to load.';
  return merge.kind === 'list'
    ? `Ready to load. It ends ${counted(merge.removed, 'plan')}.`
    : `Ready to load. It cancels ${counted(merge.removed, 'stop')}.`;
}

/** @param {{ name: string, file: Blob, onLoaded: (load: SheetLoad) => void, onDiscard: () => void }} props */
export function SheetDraft({ name, file, onLoaded, onDiscard }) {
  const { choices, choose, preview, planError, isPlanning, planAgain, loading } = useSheetDraft(
    file,
    onLoaded,
  );
  const { layout, problem } = preview ?? {};
  const merge = preview?.problem === null && !planError ? preview : null;
  const asksDateOrder = problem?.code === 'dateOrderUnclear';
  const needsCrew = Boolean(problem?.message.startsWith('Choose a crew'));
  const isList = layout?.kind === 'list';
  const hasCrewColumn = layout?.fields.some((field) => field.name === 'Crew' && field.columns[0]);
  const isReady =
    merge?.openQuestions === 0 && !isPlanning && !loading.isPending && choices.start !== '';

  return (
    <>
      <p className="sheet-name">
        {name}
        {layout && !problem && (
          <span className="quiet"> · {isList ? 'customer list' : 'route sheet'}</span>
        )}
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
      {problem && !needsCrew && (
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
            chosen={choices}
            hasProblem={Boolean(problem) && !asksDateOrder && !needsCrew}
            // Other columns make other rows, to which the earlier answers do not belong.
            onChange={(change) => choose({ ...change, answers: {} })}
          />
        )}
        {isList && (
          <ListStart
            choices={choices}
            asksCrew={!hasCrewColumn || needsCrew || choices.crew !== undefined}
            crewError={needsCrew ? problem?.message : undefined}
            onChange={choose}
          />
        )}
        {merge && merge.questions.length > 0 && (
          <Questions
            questions={merge.questions}
            answers={choices.answers}
            onChange={(answers) => choose({ answers })}
          />
        )}
        {merge && <Changes merge={merge} />}
      </fieldset>

      <div className="sheet-foot">
        <ErrorNotice error={loading.error} />
        <div className="actions">
          <p role="status" className="grow">
            {statusOf(merge, { isPlanning, isLoading: loading.isPending })}
          </p>
          <button className="plain" disabled={loading.isPending} onClick={onDiscard}>
            Discard
          </button>
          <button
            className="next"
            disabled={!isReady}
            onClick={() => merge && loading.mutate(merge.id)}
          >
            Load the {isList ? 'list' : 'sheet'}
          </button>
        </div>
      </div>
    </>
  );
}
