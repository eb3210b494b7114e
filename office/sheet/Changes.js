/** What loading the sheet will do, by day and crew. */
import { useState } from 'react';
import { counted } from '../../server/forms/english.js';
import { fullDate, shortDate } from '../dates.js';
import { Field } from '../parts/Field.js';
import { Notice } from '../parts/Notice.js';
import { LongList } from './LongList.js';

/** @import { FieldChange, PlanDay, PlanStop, Slot } from '../../server/forms/schedule.js' */

/** Up to this many routes are shown with their stops from the start. */
const ROUTES_OPEN = 4;

const KINDS = /** @type {const} */ ([
  { kind: 'cancelled', verb: 'Cancel', tone: 'danger' },
  { kind: 'moved', verb: 'Move', tone: 'caution' },
  { kind: 'changed', verb: 'Change', tone: '' },
  { kind: 'added', verb: 'Add', tone: 'done' },
]);

const ORDER_WORDS = {
  kept: 'The office’s order stays, though the sheet has another.',
  replaced: 'The sheet’s order replaces the present one.',
};

/** @param {{ stop: PlanStop & { changes?: FieldChange[], from?: Slot }, verb: string, tone: string }} props */
function StopLine({ stop: { customerName, streetLine, changes, from }, verb, tone }) {
  return (
    <li>
      <span className={`chip ${tone}`}>{verb}</span>
      <div>
        <b>{customerName}</b> <span className="quiet">{streetLine}</span>
        {from && (
          <p className="quiet">
            From {from.crew}, {shortDate(from.date)}
          </p>
        )}
        {changes?.map((change) => (
          <p key={change.field} className="quiet">
            {change.field}: {change.from || 'none'} → {change.to || 'none'}
          </p>
        ))}
      </div>
    </li>
  );
}

/** @param {{ day: PlanDay, startsOpen: boolean }} props */
function Route({ day, startsOpen }) {
  const [isOpen, setOpen] = useState(startsOpen);
  return (
    <details open={isOpen} onToggle={({ currentTarget }) => setOpen(currentTarget.open)}>
      <summary>
        <span className="grow">
          <b>{fullDate(day.date)}</b> · {day.crew}
        </span>
        {KINDS.filter(({ kind }) => day[kind].length > 0).map(({ kind, tone }) => (
          <span key={kind} className={`chip ${tone}`}>
            {day[kind].length} {kind}
          </span>
        ))}
        {day.order !== 'same' && <span className="chip caution">order {day.order}</span>}
        {day.unchanged > 0 && <span className="quiet">{day.unchanged} unchanged</span>}
      </summary>
      {isOpen && (
        <ul className="sheet-stops">
          {day.order !== 'same' && <li>{ORDER_WORDS[day.order]}</li>}
          {KINDS.flatMap(({ kind, verb, tone }) =>
            day[kind].map((stop) => <StopLine key={stop.id} stop={stop} verb={verb} tone={tone} />),
          )}
        </ul>
      )}
    </details>
  );
}

/** @param {{ days: PlanDay[] }} props */
function Routes({ days }) {
  const [crew, setCrew] = useState('');
  const [kind, setKind] = useState(/** @type {(typeof KINDS)[number]['kind'] | ''} */ (''));
  const isShort = days.length <= ROUTES_OPEN;
  const shown = isShort
    ? days
    : days.filter((day) => (!crew || day.crew === crew) && (!kind || day[kind].length > 0));

  return (
    <>
      {!isShort && (
        <div className="columns">
          <Field
            label="Routes of"
            as="select"
            value={crew}
            onChange={({ target }) => setCrew(target.value)}
          >
            <option value="">All crews</option>
            {[...new Set(days.map((day) => day.crew))].sort().map((name) => (
              <option key={name}>{name}</option>
            ))}
          </Field>
          <Field
            label="Routes with"
            as="select"
            value={kind}
            onChange={({ target }) => setKind(/** @type {typeof kind} */ (target.value))}
          >
            <option value="">Any change</option>
            {KINDS.map((one) => (
              <option key={one.kind} value={one.kind}>
                Stops {one.kind}
              </option>
            ))}
          </Field>
        </div>
      )}
      {shown.length === 0 && <p className="quiet">No route matches.</p>}
      <LongList items={shown} noun="routes">
        {(day) => (
          <li key={`${day.date} ${day.crew}`}>
            <Route day={day} startsOpen={isShort} />
          </li>
        )}
      </LongList>
    </>
  );
}

/** @param {{ plan: import('../../server/forms/sheet.js').SheetPlan }} props */
export function PlanView({ plan }) {
  const { summary, days, corrected, leftOutRows, newCrews, openQuestions } = plan;
  return (
    <section aria-label="Plan">
      <h2>Plan</h2>
      {newCrews.length > 0 ? (
        <Notice tone="caution">{summary} Check that no crew is misspelt.</Notice>
      ) : (
        <p>{summary}</p>
      )}
      {days.length > 0 ? (
        <Routes days={days} />
      ) : (
        <p>{openQuestions > 0 ? 'The rest depends on your answers.' : 'No route changes.'}</p>
      )}
      {corrected.length > 0 && (
        <>
          <h3>Corrected for all of the customer’s visits</h3>
          <LongList items={corrected} noun="customers">
            {({ from, to }) => (
              <li key={from + to}>
                <p>
                  {from} → <b>{to}</b>
                </p>
              </li>
            )}
          </LongList>
        </>
      )}
      {leftOutRows.length > 0 && (
        <>
          <h3>{counted(leftOutRows.length, 'row')} left out</h3>
          <LongList items={leftOutRows} noun="rows">
            {({ row, reason }) => (
              <li key={row}>
                <p>
                  Row {row}: {reason}
                </p>
              </li>
            )}
          </LongList>
        </>
      )}
    </section>
  );
}
