import { Frame } from './Frame.js';
import { Crashed, NotFound } from './Problems.js';

/** @type {import('react-router').RouteObject[]} */
export const routes = [
  {
    path: '/office',
    Component: Frame,
    ErrorBoundary: Crashed,
    children: [
      { index: true, Component: NotFound },
      { path: '*', Component: NotFound },
    ],
  },
];
