import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import './styles/base.css';
import './styles/parts.css';
import './styles/frame.css';
import { queryClient } from './api/queries.js';
import { startClock } from './dates.js';
import { routes } from './routes.js';

startClock();
createRoot(/** @type {HTMLElement} */ (document.getElementById('root'))).render(
  <QueryClientProvider client={queryClient}>
    <RouterProvider router={createBrowserRouter(routes)} />
  </QueryClientProvider>,
);
