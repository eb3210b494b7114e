import { ArrowDown, ArrowUp, Plus } from 'lucide-react';
import { useEffect, useMemo, useState } from 'react';
import { Link, useNavigate, useSearchParams } from 'react-router';
import { counted } from '../../server/forms/english.js';
import { useRead } from '../api/queries.js';
import { useCrews } from '../api/schedule.js';
import { shortDate, useToday } from '../dates.js';
import { showDialog } from '../parts/DialogHost.js';
import { Loaded, Page } from '../parts/Page.js';
import { Tick, Ticks } from '../parts/Ticks.js';
import { propertyPath } from './paths.js';
import { AddCustomerDialog } from './AddCustomerDialog.js';
import { PlanActions } from './PlanActions.js';
import { datesOf, dayNames, howOften, priceOf } from './planWords.js';
import { matching, rowsOf, sorted, SORTS } from './rows.js';
import './customers.css';

/**
 * @import { CustomerRow } from '../../server/forms/schedule.js'
 * @import { Row } from './rows.js'
 */

const ROWS_AT_A_TIME = 100;

/** @param {{ row: Row }} props */
function TableRow({ row: { customer, plan, crew, nextVisit } }) {
  const today = useToday();
  const notes = plan && [
    ...datesOf(plan, today),
    ...plan.later.slice(0, 1).map(({ from }) => `Changes ${shortDate(from)}`),
  ];
  return (
    <tr>
      <td>{plan && <Tick items={[plan]} label={`Tick ${customer.customerName}`} />}</td>
      <th scope="row">
        <Link to={propertyPath(customer.id)}>{customer.customerName}</Link>
        <p className="quiet">{customer.addressLine}</p>
      </th>
      <td>
        {plan ? howOften(plan.rhythm) : 'No plan'}
        <p className="quiet facts">
          {plan && <span>{plan.services.join(', ')}</span>}
          {notes?.map((note) => (
            <b key={note}>{note}</b>
          ))}
        </p>
      </td>
      <td>
        {plan &&
          dayNames(plan.rhythm)
            .map((day) => day.slice(0, 3))
            .join(', ')}
      </td>
      <td>{crew}</td>
      <td>{plan && priceOf(plan)}</td>
      <td>{nextVisit && shortDate(nextVisit)}</td>
    </tr>
  );
}

/**
 * The search and the order live in the address, so that Back returns to them.
 * @param {{ customers: CustomerRow[] }} props
 */
function CustomerTable({ customers }) {
  const navigate = useNavigate();
  const today = useToday();
  const crews = useCrews().data?.crews;
  const [params, setParams] = useSearchParams();
  // The address follows a moment later, which would make the caret jump.
  const [typed, setTyped] = useState(params.get('q') ?? '');
  const [limit, setLimit] = useState(ROWS_AT_A_TIME);
  const column = Object.keys(SORTS).find((name) => name === params.get('sort')) ?? 'Customer';
  const backwards = params.has('back');

  const all = useMemo(() => rowsOf(customers, crews ?? [], today), [customers, crews, today]);
  const inOrder = useMemo(() => sorted(all, column, backwards), [all, column, backwards]);
  const rows = matching(inOrder, typed);
  const plans = rows.flatMap(({ plan, customer }) => (plan ? { ...plan, customer } : []));
  const found = new Set(rows.map(({ customer }) => customer.id));

  /** @param {{ q?: string, sort?: string, back?: string }} change */
  function show(change) {
    const next = { ...Object.fromEntries(params), q: typed, ...change };
    setParams(
      Object.entries(next).filter(([, value]) => value),
      { replace: true, preventScrollReset: true },
    );
    setTyped(next.q);
    setLimit(ROWS_AT_A_TIME);
  }

  /** @param {import('react').SyntheticEvent} event */
  function openOnlyMatch(event) {
    event.preventDefault();
    if (found.size === 1) navigate(propertyPath(rows[0].customer.id));
  }

  return (
    <Ticks
      items={plans}
      noun="plan"
      actions={(ticked, more) => <PlanActions plans={ticked} {...more} />}
    >
      <form role="search" className="actions" onSubmit={openOnlyMatch}>
        <input
          type="search"
          className="grow"
          aria-label="Search"
          placeholder="Name, address, crew, day or service"
          autoComplete="off"
          value={typed}
          onChange={({ target }) => show({ q: target.value })}
        />
        <p role="status" className="quiet">
          {`${counted(found.size, 'customer')}, ${counted(plans.length, 'plan')}`}
        </p>
      </form>
      <table className="customers">
        <thead>
          <tr>
            <td>
              <Tick items={plans} label="Tick all" />
            </td>
            {Object.keys(SORTS).map((name) => {
              const direction = backwards ? 'descending' : 'ascending';
              const back = name === column && !backwards ? 'yes' : '';
              return (
                <th key={name} scope="col" aria-sort={name === column ? direction : undefined}>
                  <button className="plain" onClick={() => show({ sort: name, back })}>
                    {name} {name === column && (backwards ? <ArrowUp /> : <ArrowDown />)}
                  </button>
                </th>
              );
            })}
          </tr>
        </thead>
        <tbody>
          {rows.slice(0, limit).map((row) => (
            <TableRow key={row.id} row={row} />
          ))}
        </tbody>
      </table>
      {rows.length === 0 && <p className="empty">No customer matches. Try fewer words.</p>}
      {rows.length > limit && (
        <div className="actions">
          <button onClick={() => setLimit(limit * 2)}>Show more</button>
          <p className="quiet">{`These are the first ${limit} of ${rows.length}. “Tick all” takes the rest too.`}</p>
        </div>
      )}
    </Ticks>
  );
}

/** The list is large, so it is read again when the office changes something, and not for each tap of a crew. */
function useCustomers() {
  /** @type {import('@tanstack/react-query').UseQueryResult<{ customers: CustomerRow[], version: number }>} */
  const read = useRead('/customers', { follows: 'office' });
  const { refetch } = read;
  const latest = useCrews().data?.version ?? 0;
  const shown = read.data?.version ?? latest;
  useEffect(() => {
    if (shown < latest) refetch({ cancelRefetch: false });
  }, [shown, latest, refetch]);
  return read;
}

export function CustomersPage() {
  const add = (
    <button className="next" onClick={() => showDialog(<AddCustomerDialog />)}>
      <Plus /> Add a customer
    </button>
  );
  return (
    <Page title="Customers" actions={add}>
      <Loaded read={useCustomers()}>
        {({ customers }) =>
          customers.length > 0 ? (
            <CustomerTable customers={customers} />
          ) : (
            <p className="empty">
              No customers yet. Add one, or <Link to="/office/sheet">load your list</Link>.
            </p>
          )
        }
      </Loaded>
    </Page>
  );
}
