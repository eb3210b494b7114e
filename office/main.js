import { useCallback, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { Office } from './Office.js';
import { SignIn } from './SignIn.js';

function Page() {
  // The session's cookie is hidden from scripts, so the first read tells whether there is one.
  const [signedIn, setSignedIn] = useState(true);
  const signedOut = useCallback(() => setSignedIn(false), []);
  return signedIn ? (
    <Office onSignedOut={signedOut} />
  ) : (
    <SignIn onSignedIn={() => setSignedIn(true)} />
  );
}

createRoot(/** @type {HTMLElement} */ (document.getElementById('root'))).render(<Page />);
