import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { Link, useLocation, useNavigate } from 'react-router';
import { identityForm } from '../../server/forms/logins.js';
import { choosePasswordForm, PASSWORD_MIN_CHARACTERS } from '../../src/utils/rules/passwords.js';
import { english } from '../../server/forms/english.js';
import { problemText } from '../../src/utils/words/problems.js';
import { useWrite } from '../api/queries.js';
import { hasCode, request } from '../api/request.js';
import { sessionStarted } from '../api/session.js';
import { SignedOutPage } from '../parts/SignedOutPage.js';
import { Field } from '../parts/Field.js';
import { ErrorNotice, Notice } from '../parts/Notice.js';
import { IdentityFields } from './IdentityFields.js';

const setupForm = identityForm.extend(choosePasswordForm.shape);

// The server's words for these tell a crew member to ask the office, and this is the office.
const LINK_PROBLEMS = {
  linkInvalid: 'This link is not valid. Copy the whole of the link that the server printed.',
  linkExpired:
    'This link has expired, or a newer one has replaced it. The server prints a new one each time it starts.',
  linkUsed: 'This business already has its administrator.',
};

/** @param {{ error: unknown }} props */
function SetupProblem({ error }) {
  const known = Object.entries(LINK_PROBLEMS).find(([code]) => hasCode(error, code));
  if (!known) return <ErrorNotice error={error} />;
  return (
    <>
      <Notice tone="danger">{known[1]}</Notice>
      <Link className="button" to="/office">
        Go to sign-in
      </Link>
    </>
  );
}

/** @param {{ token: string }} props */
function SetupForm({ token }) {
  const navigate = useNavigate();
  const form = useForm({
    resolver: zodResolver(setupForm),
    defaultValues: { name: '', email: '', password: '' },
  });
  const write = useWrite(async (/** @type {object} */ account) => {
    await request('POST', '/setup', { ...account, token });
    sessionStarted();
    await navigate('/office', { replace: true });
  });
  const submit = form.handleSubmit((account) => write.isPending || write.mutate(account));
  const passwordProblem = form.formState.errors.password?.message;

  return (
    <form className="stack" onSubmit={submit}>
      <p>Make your own account first. It can load route sheets and invite everyone else.</p>
      <IdentityFields own form={form} />
      <Field
        label="Password"
        type="password"
        autoComplete="new-password"
        hint={`At least ${PASSWORD_MIN_CHARACTERS} characters.`}
        error={passwordProblem && problemText(english, { code: passwordProblem })}
        {...form.register('password')}
      />
      <SetupProblem error={write.error} />
      <button className="next" aria-busy={write.isPending}>
        Create account
      </button>
    </form>
  );
}

/** Makes the first administrator, from the one-time link that `serve` prints. */
export function SetupPage() {
  const token = useLocation().hash.slice(1);
  const check = useQuery({
    queryKey: ['setup', token],
    queryFn: () => request('POST', '/setup/check', { token }),
    // Once the link is known to be good, the form stays, with whatever was typed into it.
    staleTime: 'static',
    refetchInterval: false,
  });
  return (
    <SignedOutPage title="Set up your office">
      {check.isPending && <p role="status">Checking the link…</p>}
      {check.data ? <SetupForm token={token} /> : <SetupProblem error={check.error} />}
    </SignedOutPage>
  );
}
