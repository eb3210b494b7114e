import { useWrite } from './api/queries.js';
import { request } from './api/request.js';
import { sessionStarted, useSession } from './api/session.js';
import { BusinessSignIn } from './BusinessSignIn.js';
import { Doorstep } from './parts/Doorstep.js';
import { Field } from './parts/Field.js';
import { ErrorNotice, Notice } from './parts/Notice.js';

export function SignIn() {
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
    <Doorstep title="Sign in to the office">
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
    </Doorstep>
  );
}
