import { Link } from 'react-router';
import { Page } from './parts/Page.js';

export function NotFound() {
  return (
    <Page title="There is nothing at this address">
      <Link to="/office">Go to today</Link>
    </Page>
  );
}

export function Crashed() {
  return (
    <Page title="This page failed">
      <p>Nothing that was saved is lost.</p>
      <a href="/office">Open the office again</a>
    </Page>
  );
}
