import { CustomerPage } from './customers/CustomerPage.js';
import { CustomersPage } from './customers/CustomersPage.js';
import { DayPage } from './day/DayPage.js';
import { Frame } from './Frame.js';
import { HistoryPage } from './HistoryPage.js';
import { NotDonePage } from './NotDonePage.js';
import { PeoplePage } from './people/PeoplePage.js';
import { SetupPage } from './people/SetupPage.js';
import { Crashed, NotFound } from './ErrorPages.js';
import { RefillPage } from './refill/RefillPage.js';
import { SheetPage } from './sheet/SheetPage.js';
import { ProofPage } from './reports/ProofPage.js';
import { ReportsPage } from './reports/ReportsPage.js';
import { SettingsPage } from './settings/SettingsPage.js';
import { WeekPage } from './week/WeekPage.js';

/** @type {import('react-router').RouteObject[]} */
export const routes = [
  {
    path: '/office',
    Component: Frame,
    ErrorBoundary: Crashed,
    children: [
      { index: true, Component: DayPage },
      { path: 'week', Component: WeekPage },
      { path: 'not-done', Component: NotDonePage },
      { path: 'people', Component: PeoplePage },
      { path: 'sheet', Component: SheetPage },
      { path: 'customers', Component: CustomersPage },
      { path: 'customers/:id', Component: CustomerPage },
      { path: 'history', Component: HistoryPage },
      { path: 'settings', Component: SettingsPage },
      { path: 'visits/:id', Component: ProofPage },
      { path: 'reports', Component: ReportsPage },
      { path: 'refill', Component: RefillPage },
      { path: '*', Component: NotFound },
    ],
  },
  { path: '/office/setup', Component: SetupPage, ErrorBoundary: Crashed },
];
