import { Page } from './Page.js';

/**
 * A page for someone who is not signed in.
 * @param {{ title: string, children: import('react').ReactNode }} props
 */
export function Doorstep({ title, children }) {
  return (
    <>
      <header className="top">
        <span className="brand">Lawn Care Crew</span>
      </header>
      <div className="doorstep">
        <Page title={title}>{children}</Page>
      </div>
    </>
  );
}
