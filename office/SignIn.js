import { useWrite } from './api/queries.js';
import { request } from './api/request.js';
import { sessionStarted, useSession } from './api/session.js';
import { BusinessSignIn } from './BusinessSignIn.js';
import { Dialog } from './parts/Dialog.js';
import { closeDialog } from './parts/DialogHost.js';
import { SignedOutPage } from './parts/SignedOutPage.js';
import { Field } from './parts/Field.js';
import { ErrorNotice, Notice } from './parts/Notice.js';

const TITLE = 'Sign in to the office';

function SignInForm() {
  const { whyEnded } = useSession();
  const signIn = useWrite((/** @type {object} */ form) => request('POST', '/session', form), {
    onSuccess: sessionStarted,
  });

  /** @param {import('react').SyntheticEvent<HTMLFormElement>} event */
  function submit(event) {
    event.preventDefault();
    signIn.mutate(Object.fromEntries(new FormData(event.currentTarget)));
  }

  return (
    <>
      {whyEnded && <Notice tone="caution">{whyEnded}</Notice>}
      <form className="stack" onSubmit={submit}>
        <Field
          label="Email, user name or phone"
          name="email"
          autoComplete="username"
          autoCapitalize="none"
          spellCheck={false}
          required
        />
        <Field
          label="Password"
          name="password"
          type="password"
          autoComplete="current-password"
          required
        />
        <ErrorNotice error={signIn.error} />
        <button className="next" aria-busy={signIn.isPending}>
          Sign in
        </button>
        <BusinessSignIn />
      </form>
    </>
  );
}

export function SignIn() {
  return (
    <SignedOutPage title={TITLE}>
      <SignInForm />
    </SignedOutPage>
  );
}

/** Covers a dialog that was open when the session ended. Escape must not drop what that holds. */
export function SignInDialog() {
  return (
    <Dialog title={TITLE} onClose={() => {}}>
      <SignInForm />
      <div className="actions">
        <p className="grow quiet">Sign in with your password to go on where you were.</p>
        <button className="plain" onClick={closeDialog}>
          Discard
        </button>
      </div>
    </Dialog>
  );
}
