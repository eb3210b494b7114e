import { Link } from 'react-router';
import { counted } from '../../server/forms/english.js';
import { moneyInWords } from '../../server/forms/fields.js';
import { PreviewDialog } from '../actions/PreviewDialog.js';
import { useRead } from '../api/queries.js';
import { duration } from '../dates.js';
import { showDialog } from '../parts/DialogHost.js';
import { Loaded } from '../parts/Page.js';
import { propertyPath } from '../customers/paths.js';

/** @import { YardTime } from '../../server/forms/reports.js' */

/** @param {{ yard: YardTime }} props */
function Row({ yard }) {
  const {
    planId,
    customerName,
    estMinutes,
    usualMinutes,
    priceCents,
    centsPerHour,
    timed,
    leftOut,
  } = yard;
  const change = { planIds: [planId], estMinutes: usualMinutes };
  const dialog = (
    <PreviewDialog
      title={`Plan for ${duration(usualMinutes ?? 0)}`}
      action="Change the estimate"
      path="/plans/change"
      body={change}
    />
  );
  return (
    <tr>
      <th scope="row">
        <Link to={propertyPath(yard.propertyId)}>{customerName}</Link>
        <small>{[yard.streetLine, ...yard.services].join(', ')}</small>
      </th>
      <td data-label="Per hour">
        <strong>{centsPerHour === null ? '–' : moneyInWords(centsPerHour)}</strong>
      </td>
      <td data-label="Price">{priceCents === null ? '–' : moneyInWords(priceCents)}</td>
      <td data-label="Estimate">{estMinutes === null ? '–' : duration(estMinutes)}</td>
      <td data-label="Usual time">
        {usualMinutes === null ? '–' : duration(usualMinutes)}
        <small>
          {counted(timed, 'visit')}
          {leftOut > 0 && `, ${leftOut} left out`}
        </small>
      </td>
      <td>
        {planId && usualMinutes !== null && usualMinutes !== estMinutes && (
          <button onClick={() => showDialog(dialog)}>
            Use as estimate<span className="unseen"> for {customerName}</span>
          </button>
        )}
      </td>
    </tr>
  );
}

/** @param {{ query: string }} props */
export function YardTimes({ query }) {
  /** @type {import('@tanstack/react-query').UseQueryResult<{ yards: YardTime[] }>} */
  const read = useRead(`/yard-times?${query}`, { follows: 'office', isLong: true });
  return (
    <Loaded read={read}>
      {({ yards }) =>
        yards.length === 0 ? (
          <p className="empty quiet">No visit was completed on these days.</p>
        ) : (
          <div className="stack">
            <p className="quiet">
              The worst paid yards come first. A visit’s time runs from its first photo to its
              completion, for the whole crew. Visits with no before photo, with extra work or with
              an implausible time are left out.
            </p>
            <table className="yard-times">
              <thead>
                <tr>
                  {['Customer', 'Per hour', 'Price', 'Estimate', 'Usual time'].map((name) => (
                    <th key={name} scope="col">
                      {name}
                    </th>
                  ))}
                  <td />
                </tr>
              </thead>
              <tbody>
                {yards.map((yard) => (
                  <Row key={yard.id} yard={yard} />
                ))}
              </tbody>
            </table>
          </div>
        )
      }
    </Loaded>
  );
}
