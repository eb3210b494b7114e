import { useMutation, useQuery } from '@tanstack/react-query';
import { nanoid } from 'nanoid';
import { useEffect } from 'react';
import { attemptSchema, replyIn, RETURN_TO } from '../src/utils/rules/businessSignIn.js';
import { parseJson } from '../src/utils/rules/json.js';
import { challengeOf, newAttempt } from '../src/utils/rules/pkce.js';
import { english } from '../server/forms/english.js';
import { request } from './api/request.js';
import { sessionStarted } from './api/session.js';
import { ErrorNotice } from './parts/Notice.js';

const PATH = '/session/business';
const ATTEMPT_KEY = 'office.businessSignIn';

// Taken before the router reads the address.
const reply = replyIn(location.href);
if (reply) history.replaceState(null, '', RETURN_TO.office);

async function leave() {
  const attempt = newAttempt(nanoid);
  const { url } = await request('POST', `${PATH}/start`, {
    returnTo: RETURN_TO.office,
    state: attempt.state,
    codeChallenge: challengeOf(attempt.codeVerifier),
  });
  sessionStorage.setItem(ATTEMPT_KEY, JSON.stringify(attempt));
  location.assign(url);
}

async function comeBack() {
  const attempt = parseJson(attemptSchema, sessionStorage.getItem(ATTEMPT_KEY));
  sessionStorage.removeItem(ATTEMPT_KEY);
  if (!attempt) return;
  if (!reply) throw new Error(english('problems.signInCancelled'));
  if (reply.state !== attempt.state) throw new Error(english('problems.signInRefused'));
  await request('POST', `${PATH}/finish`, { code: reply.code, codeVerifier: attempt.codeVerifier });
  sessionStarted();
}

export function BusinessSignIn() {
  const offer = useQuery({ queryKey: [PATH], queryFn: () => request('GET', PATH) });
  const {
    mutate: run,
    error,
    isPending,
  } = useMutation({
    mutationFn: (/** @type {() => Promise<void>} */ step) => step(),
  });
  useEffect(() => run(comeBack), [run]);

  return (
    <>
      <ErrorNotice error={error} />
      {offer.data?.available && (
        <button type="button" aria-busy={isPending} onClick={() => isPending || run(leave)}>
          {english('install.businessAccount')}
        </button>
      )}
    </>
  );
}
