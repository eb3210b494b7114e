import { useState } from 'react';
import { messageOf } from '../src/utils/rules/words.js';
import { request } from './request.js';

/** @param {{ onSignedIn: () => void }} props */
export function SignIn({ onSignedIn }) {
  const [failure, setFailure] = useState('');

  /** @param {import('react').SyntheticEvent<HTMLFormElement>} event */
  function submit(event) {
    event.preventDefault();
    const credentials = Object.fromEntries(new FormData(event.currentTarget));
    request('POST', '/session', credentials).then(onSignedIn, (error) =>
      setFailure(messageOf(error)),
    );
  }

  return (
    <>
      <header>
        <h1>Lawn Care Crew office</h1>
      </header>
      <main>
        <form className="sign-in" onSubmit={submit}>
          <label>
            Email
            <input name="email" type="email" autoComplete="username" required />
          </label>
          <label>
            Password
            <input name="password" type="password" autoComplete="current-password" required />
          </label>
          {failure && (
            <p role="alert" className="notice danger">
              {failure}
            </p>
          )}
          <button className="next">Sign in</button>
        </form>
      </main>
    </>
  );
}
