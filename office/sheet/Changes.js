/** What loading will do: to a route sheet's stops by day and crew, and to a list's plans by crew. */
import { useState } from 'react';
import { counted } from '../../server/forms/english.js';
import { capitalized } from '../customers/planWords.js';
import { fullDate, shortDate } from '../dates.js';
import { Field } from '../parts/Field.js';
import { Notice } from '../parts/Notice.js';
import { LongList } from './LongList.js';

/** @import { FieldChange, MergeDay, MergePlan } from '../../server/forms/merge.js' */

/**
 * @typedef {keyof typeof VERBS} Verb
 * @typedef {{ verb: Verb, customerName: string, streetLine: string, details: string[] }} Line
 * @typedef {{ title: string, crew: string, lines: Line[], order?: MergeDay['order'] }} Group
 */

/** Up to this many groups need no filter, and up to this many lines are shown from the start. */
const FEW_GROUPS = 4;
const FEW_LINES = 30;

const VERBS = {
  cancel: { label: 'Cancel', done: 'cancelled', tone: 'danger' },
  end: { label: 'End', done: 'ended', tone: 'danger' },
  move: { label: 'Move', done: 'moved', tone: 'caution' },
  change: { label: 'Change', done: 'changed', tone: '' },
  add: { label: 'Add', done: 'added', tone: 'done' },
};
const VERB_NAMES = /** @type {Verb[]} */ (Object.keys(VERBS));

const ORDER_WORDS = {
  kept: 'The office’s order stays, though the sheet has another.',
  replaced: 'The sheet’s order replaces the present one.',
};

/** @param {FieldChange[]} changes */
const inWords = (changes) =>
  changes.map(({ field, from, to }) => `${field}: ${from || 'none'} → ${to || 'none'}`);

/** @type {(day: MergeDay) => Group} */
function groupOfDay({ date, crew, order, cancelled, moved, changed, added }) {
  /** @type {(verb: Verb, stop: Omit<Line, 'verb' | 'details'>, details?: string[]) => Line} */
  const line = (verb, stop, details = []) => ({ ...stop, verb, details });
  const lines = [
    ...cancelled.map((stop) => line('cancel', stop)),
    ...moved.map((stop) =>
      line('move', stop, [
        `From ${stop.from.crew}, ${shortDate(stop.from.date)}`,
        ...inWords(stop.changes),
      ]),
    ),
    ...changed.map((stop) => line('change', stop, inWords(stop.changes))),
    ...added.map((stop) => line('add', stop)),
  ];
  return { title: `${fullDate(date)} · ${crew}`, crew, order, lines };
}

/** @type {(plans: MergePlan[]) => Group[]} */
const groupsOfPlans = (plans) =>
  [...new Set(plans.map(({ crew }) => crew))]
    .sort((a, b) => Number(!a) - Number(!b) || a.localeCompare(b))
    .map((crew) => ({
      title: crew || 'Customers with no plan',
      crew,
      lines: plans
        .filter((plan) => plan.crew === crew)
        .sort((a, b) => VERB_NAMES.indexOf(a.verb) - VERB_NAMES.indexOf(b.verb))
        .map(({ rhythm, dates, changes, ...plan }) => {
          const when = [rhythm, dates.map(shortDate).join(' · ')].filter(Boolean).join(': ');
          const details = crew ? [capitalized(when)] : [];
          return { ...plan, details: [...details, ...inWords(changes)] };
        }),
    }));

/** @param {{ group: Group, startsOpen: boolean }} props */
function GroupDetails({ group: { title, lines, order = 'same' }, startsOpen }) {
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <details open={isOpen} onToggle={({ currentTarget }) => setOpen(currentTarget.open)}>
      <summary>
        <b className="grow">{title}</b>
        {VERB_NAMES.map((verb) => {
          const { length } = lines.filter((line) => line.verb === verb);
          return (
            length > 0 && (
              <span key={verb} className={`chip ${VERBS[verb].tone}`}>
                {length} {VERBS[verb].done}
              </span>
            )
          );
        })}
        {order !== 'same' && <span className="chip caution">order {order}</span>}
      </summary>
      {isOpen && (
        <div className="sheet-stops">
          {order !== 'same' && <p>{ORDER_WORDS[order]}</p>}
          <LongList items={lines} noun="customers">
            {({ verb, customerName, streetLine, details }, n) => (
              <li key={n}>
                <span className={`chip ${VERBS[verb].tone}`}>{VERBS[verb].label}</span>
                <div>
                  <b>{customerName}</b> <span className="quiet">{streetLine}</span>
                  {details.map((detail) => (
                    <p key={detail} className="quiet">
                      {detail}
                    </p>
                  ))}
                </div>
              </li>
            )}
          </LongList>
        </div>
      )}
    </details>
  );
}

/** @param {{ groups: Group[], isFiltered: boolean }} props */
function Groups({ groups, isFiltered }) {
  const [crew, setCrew] = useState('');
  const [verb, setVerb] = useState('');
  const shown = groups.filter(
    (group) =>
      !isFiltered ||
      ((!crew || group.crew === crew) && (!verb || group.lines.some((line) => line.verb === verb))),
  );
  const startsOpen = groups.flatMap(({ lines }) => lines).length <= FEW_LINES;

  return (
    <>
      {isFiltered && (
        <div className="columns">
          <Field
            label="Routes of"
            as="select"
            value={crew}
            onChange={({ target }) => setCrew(target.value)}
          >
            <option value="">All crews</option>
            {[...new Set(groups.map((group) => group.crew))].sort().map((name) => (
              <option key={name}>{name}</option>
            ))}
          </Field>
          <Field
            label="Routes with"
            as="select"
            value={verb}
            onChange={({ target }) => setVerb(target.value)}
          >
            <option value="">Any change</option>
            {VERB_NAMES.filter((name) => name !== 'end').map((name) => (
              <option key={name} value={name}>
                Stops {VERBS[name].done}
              </option>
            ))}
          </Field>
        </div>
      )}
      {shown.length === 0 && <p className="quiet">No route matches.</p>}
      <LongList items={shown} noun="routes">
        {(group) => (
          <li key={group.title}>
            <GroupDetails group={group} startsOpen={startsOpen} />
          </li>
        )}
      </LongList>
    </>
  );
}

/** @param {{ title: string, noun: string, sentences: string[] }} props */
const Sentences = ({ title, noun, sentences }) =>
  sentences.length > 0 && (
    <>
      <h3>{title}</h3>
      <LongList items={sentences} noun={noun}>
        {(sentence, n) => (
          <li key={n}>
            <p>{sentence}</p>
          </li>
        )}
      </LongList>
    </>
  );

/** @param {{ merge: import('../../server/forms/sheet.js').SheetMerge }} props */
export function Changes({ merge }) {
  const { summary, remarks, days, plans, corrected, leftOutRows, newCrews, openQuestions } = merge;
  const groups = [...groupsOfPlans(plans), ...days.map(groupOfDay)];
  return (
    <section aria-label="What will change">
      <h2>What will change</h2>
      {newCrews.length > 0 ? (
        <Notice tone="caution">{summary} Check that no crew is misspelled.</Notice>
      ) : (
        <p>{summary}</p>
      )}
      {remarks.map((remark) => (
        <p key={remark}>{remark}</p>
      ))}
      {groups.length > 0 && <Groups groups={groups} isFiltered={days.length > FEW_GROUPS} />}
      {groups.length === 0 && openQuestions > 0 && <p>The rest depends on your answers.</p>}
      <Sentences
        title="Changed for the customer"
        noun="customers"
        sentences={corrected.map(({ from, to }) => `${from} → ${to}`)}
      />
      <Sentences
        title={`${counted(leftOutRows.length, 'row')} left out`}
        noun="rows"
        sentences={leftOutRows.map(({ row, reason }) => `Row ${row}: ${reason}`)}
      />
    </section>
  );
}
