import { Page } from './Page.js';

/**
 * A page for someone who is not signed in.
 * @param {{ title: string, children: import('react').ReactNode }} props
 */
export function SignedOutPage({ title, children }) {
  return (
    <>
      <header className="top">
        <span className="brand">Lawn Care Crew</span>
      </header>
      <div className="signed-out">
        <Page title={title}>{children}</Page>
      </div>
    </>
  );
}
