import { Link, useSearchParams } from 'react-router';
import { reportRange } from '../../server/forms/reports.js';
import { useToday } from '../dates.js';
import { Notice } from '../parts/Notice.js';
import { Page } from '../parts/Page.js';
import { Billing } from './Billing.js';
import { Exports } from './Exports.js';
import { Hours } from './Hours.js';
import { rangeOf, RangePicker } from './RangePicker.js';
import { YardTimes } from './YardTimes.js';
import './reports.css';

/** @type {{ name: string, View: (props: { query: string }) => import('react').ReactNode, period: import('./RangePicker.js').Period }[]} */
const REPORTS = [
  { name: 'Billing', View: Billing, period: 'This month' },
  { name: 'Hours', View: Hours, period: 'This week' },
  { name: 'Yards', View: YardTimes, period: 'The last 8 weeks' },
  { name: 'Export', View: Exports, period: 'This week' },
];

export function ReportsPage() {
  const [search, setSearch] = useSearchParams();
  const { name, View, period } =
    REPORTS.find((one) => one.name === search.get('show')) ?? REPORTS[0];
  const usual = rangeOf(period, useToday());
  const range = { from: search.get('from') ?? usual.from, to: search.get('to') ?? usual.to };
  const { error } = reportRange.safeParse(range);
  return (
    <Page
      title="Reports"
      beside={
        <nav className="report-tabs no-print" aria-label="Reports">
          {REPORTS.map((one) => (
            <Link
              key={one.name}
              to={`?show=${one.name}`}
              aria-current={one.name === name && 'page'}
            >
              {one.name}
            </Link>
          ))}
        </nav>
      }
    >
      <RangePicker
        key={name}
        range={range}
        onRange={(next) => setSearch({ show: name, ...next }, { replace: true })}
      />
      {error ? (
        <Notice tone="danger">{error.issues[0].message}</Notice>
      ) : (
        <View query={`${new URLSearchParams(range)}`} />
      )}
    </Page>
  );
}
