import { useEffect, useSyncExternalStore } from 'react';
import { Link, NavLink, Outlet, ScrollRestoration } from 'react-router';
import { watchChanges } from './api/live.js';
import { queryClient, readAgain, useWrite } from './api/queries.js';
import { isOutage, request } from './api/request.js';
import { useCrews } from './api/schedule.js';
import { signedOut, useSession } from './api/session.js';
import { closeDialog, DialogHost, useHasDialog } from './parts/DialogHost.js';
import { dismissMessage, Message, tellFailure } from './parts/Message.js';
import { Notice } from './parts/Notice.js';
import { SignIn, SignInDialog } from './SignIn.js';

const VIEWS = [
  ['/office', 'Day'],
  ['/office/not-done', 'Not done'],
  ['/office/search', 'Search'],
  ['/office/sheet', 'Sheet'],
  ['/office/crews', 'Crews'],
  ['/office/people', 'People'],
  ['/office/export', 'Export'],
];

const reads = queryClient.getQueryCache();

/** @param {() => void} onChange */
const watchReads = (onChange) => reads.subscribe(() => queueMicrotask(onChange));

const outage = () =>
  reads
    .findAll({ type: 'active' })
    .map(({ state }) => state.error)
    .find(isOutage)?.message;

function forgetAll() {
  closeDialog();
  dismissMessage();
  queryClient.clear();
}

function Office() {
  const { signedIn } = useSession();
  const problem = useSyncExternalStore(watchReads, outage);
  // One read on every view, so that each learns of an outage or of the session's end.
  useCrews();
  const signOut = useWrite(() => request('DELETE', '/session').then(signedOut), {
    onError: tellFailure,
  });

  useEffect(() => (signedIn ? watchChanges(readAgain) : undefined), [signedIn]);
  useEffect(() => forgetAll, []);

  return (
    <>
      <header className="top">
        <Link to="/office" className="brand">
          Lawn Care Crew
        </Link>
        <nav aria-label="Office">
          {VIEWS.map(([path, name]) => (
            <NavLink key={path} to={path} end>
              {name}
            </NavLink>
          ))}
        </nav>
        <button className="plain" onClick={() => signOut.mutate()}>
          Sign out
        </button>
      </header>
      <div className="alerts">
        {problem && <Notice tone="caution">Not up to date. {problem}</Notice>}
      </div>
      <Outlet />
      <div className="dock" id="dock">
        <Message />
      </div>
      <DialogHost />
      {!signedIn && <SignInDialog />}
      <ScrollRestoration />
    </>
  );
}

/** What surrounds every view, or the sign-in form in its place. */
export function Frame() {
  const { signedIn, whyEnded } = useSession();
  const hasDialog = useHasDialog();
  // A session that ends by itself leaves an open form in place, with what was typed into it.
  return signedIn || (whyEnded && hasDialog) ? <Office /> : <SignIn />;
}
