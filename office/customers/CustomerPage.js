import { KeyRound, Pin, Plus } from 'lucide-react';
import { useState } from 'react';
import { useParams, useSearchParams } from 'react-router';
import { JOB_FIELD_NAMES, pick } from '../../server/forms/fields.js';
import { PAST_DAYS_AT_FIRST, PAST_DAYS_MAX } from '../../server/forms/lookups.js';
import { rhythmInWords } from '../../server/forms/rhythm.js';
import { dotted } from '../../src/utils/words/stops.js';
import { AddStopDialog } from '../actions/AddStopDialog.js';
import { useRead } from '../api/queries.js';
import { request } from '../api/request.js';
import { useCrews } from '../api/schedule.js';
import { duration, shortDate, useToday } from '../dates.js';
import { ConfirmButton } from '../parts/ConfirmButton.js';
import { DateField } from '../parts/DateField.js';
import { showDialog } from '../parts/DialogHost.js';
import { Loaded, Page } from '../parts/Page.js';
import { PhoneLinks } from '../parts/PhoneLinks.js';
import { PositionDialog } from '../positions/PositionDialog.js';
import { whoAndWhen } from '../stops/lines.js';
import { Fact } from '../stops/StopRecord.js';
import { AddCustomerDialog } from './AddCustomerDialog.js';
import { EditCustomerDialog, JoinDialog } from './CustomerDialogs.js';
import { CustomerVisits, Section } from './CustomerVisits.js';
import { PlanActions } from './PlanActions.js';
import { capitalized, datesOf, hasEnded, priceOf } from './planWords.js';
import { useCustomer } from './useCustomer.js';
import './customers.css';

/**
 * @import { YardNote } from '../../src/utils/rules/snapshot.js'
 * @import { CustomerRecord, CustomerRow, Terms } from '../../server/forms/schedule.js'
 */

const MORE_DAYS = 25;

/** @param {{ customer: CustomerRow }} props */
function PinnedNotes({ customer }) {
  const today = useToday();
  /** @type {import('@tanstack/react-query').UseQueryResult<{ notes: YardNote[] }>} */
  const { data } = useRead(`/properties/${customer.id}/pinned-notes`);
  return data?.notes.map((note) => (
    <div key={note.id} className="actions">
      <Fact
        icon={Pin}
        label="Pinned note"
        text={note.text}
        by={whoAndWhen(note, { date: today })}
      />
      <ConfirmButton
        className="plain small"
        label="Unpin"
        question={`Unpin this note from ${customer.customerName}?`}
        detail={`Crews will no longer see “${note.text}” at every visit. It stays on the visit where it was written.`}
        onConfirm={() => request('DELETE', `/pinned-notes/${note.id}`)}
      />
    </div>
  ));
}

/** @param {{ customer: CustomerRow }} props */
function Plans({ customer }) {
  const today = useToday();
  const crews = useCrews().data?.crews ?? [];
  /** @param {Omit<Terms, 'from'>} terms */
  const jobLine = (terms) =>
    dotted(
      crews.find(({ id }) => id === terms.crewId)?.name,
      terms.services.join(', '),
      terms.estMinutes !== null && duration(terms.estMinutes),
      priceOf(terms),
    );
  if (customer.plans.length === 0) return <p className="quiet">No plan, so only single visits.</p>;
  return (
    <ul className="rows plans">
      {customer.plans.map((plan) => (
        <li key={plan.id}>
          <div>
            <b>{capitalized(rhythmInWords(plan.rhythm))}</b>
            <p>{jobLine(plan)}</p>
            {plan.later.map((terms) => (
              <p key={terms.from} className="quiet">
                {`From ${shortDate(terms.from)}: ${dotted(rhythmInWords(terms.rhythm), jobLine(terms))}`}
              </p>
            ))}
            <div className="actions">
              {datesOf(plan, today).map((words) => (
                <span key={words} className="chip caution">
                  {words}
                </span>
              ))}
            </div>
          </div>
          <div className="actions">
            <PlanActions plans={[{ ...plan, customer }]} />
          </div>
        </li>
      ))}
    </ul>
  );
}

/** @param {CustomerRecord} record */
function CustomerActions({ property, coming, past }) {
  const today = useToday();
  const { plans } = property;
  const usual =
    plans.find((plan) => !hasEnded(plan, today)) ?? plans.at(-1) ?? coming.at(-1) ?? past.at(0);
  const customer = { ...property, ...(usual && pick(usual, JOB_FIELD_NAMES)) };
  const addStop = <AddStopDialog date={today} crewId={usual?.crewId} customer={customer} />;
  return (
    <>
      <button onClick={() => showDialog(<EditCustomerDialog customer={property} />)}>Edit</button>
      <button
        onClick={() =>
          showDialog(<PositionDialog stop={{ ...property, propertyId: property.id }} />)
        }
      >
        Position
      </button>
      <button onClick={() => showDialog(<JoinDialog customer={property} />)}>Join</button>
      <button className="next" onClick={() => showDialog(addStop)}>
        <Plus /> Extra visit
      </button>
    </>
  );
}

/** @param {{ id: string }} props */
function Customer({ id }) {
  const today = useToday();
  const [params, setParams] = useSearchParams();
  const until = params.get('until') ?? today;
  const [days, setDays] = useState(PAST_DAYS_AT_FIRST);
  const read = useCustomer(id, { until, days: `${days}` });

  /** @param {string} date */
  const goBackTo = (date) =>
    setParams(date ? { until: date } : {}, { replace: true, preventScrollReset: true });

  return (
    <Page
      title={read.data?.property.customerName ?? 'Customer'}
      actions={read.data && !read.error && <CustomerActions {...read.data} />}
    >
      <Loaded read={read}>
        {({ property, coming, past, more }) => (
          <>
            <div className="customer-facts">
              <p className="facts">
                <span>{property.addressLine}</span>
                <PhoneLinks {...property} />
              </p>
              <Fact icon={KeyRound} label="Access notes" text={property.accessNotes} />
              <PinnedNotes customer={property} />
              <p className="facts quiet">
                {Object.entries(property.otherColumns).map(([name, text]) => (
                  <span key={name}>{`${name}: ${text}`}</span>
                ))}
              </p>
            </div>
            <Section
              title="Plans"
              tools={
                <button onClick={() => showDialog(<AddCustomerDialog customer={property} />)}>
                  Add a plan
                </button>
              }
            >
              <Plans customer={property} />
            </Section>
            <CustomerVisits
              coming={coming}
              past={past}
              pastTools={<DateField label="Up to" defaultValue={until} onDate={goBackTo} />}
            />
            {more && (
              <div className="actions">
                {days < PAST_DAYS_MAX ? (
                  <button onClick={() => setDays(Math.min(days + MORE_DAYS, PAST_DAYS_MAX))}>
                    Show earlier visits
                  </button>
                ) : (
                  <p className="quiet">For earlier visits, choose an earlier day above.</p>
                )}
              </div>
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}

export function CustomerPage() {
  const { id = '' } = useParams();
  return <Customer key={id} id={id} />;
}
