import { CrewsPage } from './CrewsPage.js';
import { DayPage } from './day/DayPage.js';
import { Frame } from './Frame.js';
import { NotDonePage } from './NotDonePage.js';
import { PeoplePage } from './people/PeoplePage.js';
import { SetupPage } from './people/SetupPage.js';
import { Crashed, NotFound } from './Problems.js';
import { SheetPage } from './sheet/SheetPage.js';

/** @type {import('react-router').RouteObject[]} */
export const routes = [
  {
    path: '/office',
    Component: Frame,
    ErrorBoundary: Crashed,
    children: [
      { index: true, Component: DayPage },
      { path: 'not-done', Component: NotDonePage },
      { path: 'crews', Component: CrewsPage },
      { path: 'people', Component: PeoplePage },
      { path: 'sheet', Component: SheetPage },
      { path: '*', Component: NotFound },
    ],
  },
  { path: '/office/setup', Component: SetupPage, ErrorBoundary: Crashed },
];
