import { useState } from 'react';
import { Link } from 'react-router';
import { counted } from '../../server/forms/english.js';
import { moneyInWords } from '../../server/forms/fields.js';
import { useRead } from '../api/queries.js';
import { shortDate } from '../dates.js';
import { showDialog } from '../parts/DialogHost.js';
import { Notice } from '../parts/Notice.js';
import { Loaded } from '../parts/Page.js';
import { AddExtraDialog, PriceDialog, RemoveExtraDialog } from './BillDialogs.js';
import { DownloadButton } from './DownloadButton.js';

/** @import { Bill, BillLine } from '../../server/forms/reports.js' */

/** @param {{ line: BillLine, customerName: string }} props */
function Line({ line, customerName }) {
  const { stopId, extraId, date, what, priceCents } = line;
  const named = `${what}, ${shortDate(date)}`;
  const props = { line, customerName };
  return (
    <li>
      <span>{shortDate(date)}</span>
      <span className="typed">
        {extraId && <span className="chip caution">Extra</span>} {what}
      </span>
      <span className="actions">
        {extraId ? (
          <button
            className="plain"
            aria-label={`Remove ${named}`}
            onClick={() => showDialog(<RemoveExtraDialog {...props} />)}
          >
            Remove
          </button>
        ) : (
          <>
            <Link
              className="button plain"
              aria-label={`Proof of ${named}`}
              to={`/office/visits/${stopId}`}
            >
              Proof
            </Link>
            <button
              className="plain"
              aria-label={`Add extra to ${named}`}
              onClick={() => showDialog(<AddExtraDialog {...props} />)}
            >
              Add extra
            </button>
          </>
        )}
        <button
          className={priceCents === null ? 'next price' : 'price'}
          onClick={() => showDialog(<PriceDialog {...props} />)}
        >
          {priceCents === null ? 'Set price' : moneyInWords(priceCents)}
          <span className="unseen"> for {named}</span>
        </button>
      </span>
    </li>
  );
}

/**
 * A bill is folded, except for its lines that lack a price.
 * @param {{ bill: Bill }} props
 */
function CustomerBill({
  bill: { customerName, addressLine, visits, totalCents, unpriced, lines },
}) {
  const [isOpen, setOpen] = useState(false);
  const shown = isOpen ? lines : lines.filter(({ priceCents }) => priceCents === null);
  const extras = lines.length - visits;
  return (
    <li className="bill">
      <button className="bill-sum" aria-expanded={isOpen} onClick={() => setOpen(!isOpen)}>
        <span>
          <strong>{customerName}</strong> <span className="quiet">{addressLine}</span>
        </span>
        <span>
          {counted(visits, 'visit')}
          {extras > 0 && `, ${counted(extras, 'extra')}`}
        </span>
        <strong>{unpriced === lines.length ? 'No price' : moneyInWords(totalCents)}</strong>
      </button>
      {shown.length > 0 && (
        <ul className="bill-lines">
          {shown.map((line) => (
            <Line key={line.extraId ?? line.stopId} line={line} customerName={customerName} />
          ))}
        </ul>
      )}
    </li>
  );
}

/** @param {{ bills: Bill[], query: string }} props */
function Bills({ bills, query }) {
  if (bills.length === 0)
    return <p className="empty quiet">No visit was completed on these days.</p>;
  /** @param {'visits' | 'totalCents' | 'unpriced'} figure */
  const total = (figure) => bills.reduce((sum, bill) => sum + bill[figure], 0);
  return (
    <div className="stack">
      <div className="actions">
        <p className="grow">
          <strong className="report-total">{moneyInWords(total('totalCents'))}</strong> for{' '}
          {counted(total('visits'), 'visit')} to {counted(bills.length, 'customer')}
        </p>
        <DownloadButton main={total('unpriced') === 0} path={`/totals.csv?${query}`}>
          Download totals
        </DownloadButton>
      </div>
      {total('unpriced') > 0 && (
        <Notice tone="caution">
          The totals leave out {counted(total('unpriced'), 'line')} with no price. Those are listed
          first.
        </Notice>
      )}
      <ul className="bills">
        {bills.map((bill) => (
          <CustomerBill key={bill.propertyId + bill.customerName + bill.addressLine} bill={bill} />
        ))}
      </ul>
    </div>
  );
}

/**
 * A month is slow to read, so it is read again after the office's changes, and not a crew's.
 * @param {{ query: string }} props
 */
export function Billing({ query }) {
  /** @type {import('@tanstack/react-query').UseQueryResult<{ bills: Bill[] }>} */
  const read = useRead(`/billing?${query}`, { follows: 'office', isLong: true });
  return <Loaded read={read}>{({ bills }) => <Bills bills={bills} query={query} />}</Loaded>;
}
