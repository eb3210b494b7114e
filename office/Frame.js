import { useEffect, useSyncExternalStore } from 'react';
import { Outlet, ScrollRestoration } from 'react-router';
import { watchChanges } from './api/live.js';
import { queryClient, readAgain } from './api/queries.js';
import { isOutage } from './api/request.js';
import { useCrews } from './api/schedule.js';
import { useSession } from './api/session.js';
import { ServerFacts, ServerWarnings } from './backup/ServerState.js';
import { forgetNewOrders, NewOrders } from './day/NewOrders.js';
import { Header } from './Header.js';
import { closeDialog, DialogHost, useHasDialog } from './parts/DialogHost.js';
import { dismissMessage, Message } from './parts/Message.js';
import { Notice } from './parts/Notice.js';
import { Loading } from './parts/Page.js';
import { useBusinessTimeZone } from './settings/useSettings.js';
import { RefillNotice } from './refill/RefillNotice.js';
import { SignIn, SignInDialog } from './SignIn.js';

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
  forgetNewOrders();
  queryClient.clear();
}

function Office() {
  const { signedIn } = useSession();
  const problem = useSyncExternalStore(watchReads, outage);
  const timeZone = useBusinessTimeZone();
  // Until the crews arrive, a view or a form would act as if the business had none.
  const knowsCrews = useCrews().isFetched;

  useEffect(() => (signedIn ? watchChanges(readAgain) : undefined), [signedIn]);
  useEffect(() => forgetAll, []);

  return (
    <>
      <Header />
      <div className="alerts">
        {problem && <Notice tone="caution">Not up to date. {problem}</Notice>}
        <ServerWarnings />
        <RefillNotice />
      </div>
      {timeZone && knowsCrews ? <Outlet /> : <Loading />}
      <ServerFacts />
      <div className="dock" id="dock">
        <Message />
        <NewOrders />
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
