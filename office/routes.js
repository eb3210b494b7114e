import { DayPage } from './day/DayPage.js';
import { Frame } from './Frame.js';
import { NotDonePage } from './NotDonePage.js';
import { PeoplePage } from './people/PeoplePage.js';
import { SetupPage } from './people/SetupPage.js';
import { Crashed, NotFound } from './Problems.js';
import { SheetPage } from './sheet/SheetPage.js';
import { ExportPage } from './records/ExportPage.js';
import { ProofPage } from './records/ProofPage.js';
import { PropertyPage } from './records/PropertyPage.js';
import { SearchPage } from './records/SearchPage.js';

/** @type {import('react-router').RouteObject[]} */
export const routes = [
  {
    path: '/office',
    Component: Frame,
    ErrorBoundary: Crashed,
    children: [
      { index: true, Component: DayPage },
      { path: 'not-done', Component: NotDonePage },
      { path: 'people', Component: PeoplePage },
      { path: 'sheet', Component: SheetPage },
      { path: 'customers', Component: SearchPage },
      { path: 'properties/:id', Component: PropertyPage },
      { path: 'visits/:id', Component: ProofPage },
      { path: 'reports', Component: ExportPage },
      { path: '*', Component: NotFound },
    ],
  },
  { path: '/office/setup', Component: SetupPage, ErrorBoundary: Crashed },
];
