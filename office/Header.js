import { Link, NavLink } from 'react-router';
import { useWrite } from './api/queries.js';
import { request } from './api/request.js';
import { signedOut } from './api/session.js';
import { showDialog } from './parts/DialogHost.js';
import { Menu } from './parts/Menu.js';
import { tellFailure } from './parts/Message.js';
import { ChangePasswordDialog } from './people/ChangePasswordDialog.js';
import { useSettings } from './settings/useSettings.js';

/** These stay in the header on a phone. */
const FIRST_VIEWS = { Day: '/office', Week: '/office/week', Customers: '/office/customers' };

/** On a phone, these move into the menu. */
const SECOND_VIEWS = {
  'Not done': '/office/not-done',
  Reports: '/office/reports',
  Sheet: '/office/sheet',
  People: '/office/people',
};

const MENU_VIEWS = { History: '/office/history', Settings: '/office/settings' };

/** @param {{ views: Record<string, string>, className?: string }} props */
const Links = ({ views, className }) =>
  Object.entries(views).map(([name, path]) => (
    <NavLink key={path} to={path} end={path === '/office'} className={className}>
      {name}
    </NavLink>
  ));

export function Header() {
  const name = useSettings().data?.name;
  const signOut = useWrite(() => request('DELETE', '/session').then(signedOut), {
    onError: tellFailure,
  });
  return (
    <header className="top">
      <Link to="/office" className="brand">
        {name || 'Lawn Care Crew'}
      </Link>
      <nav aria-label="Office">
        <Links views={FIRST_VIEWS} />
        <Links views={SECOND_VIEWS} className="second" />
        <Menu label="More">
          <Links views={SECOND_VIEWS} className="second" />
          <Links views={MENU_VIEWS} />
          <hr />
          <a href="/">Open the crew’s app</a>
          <button onClick={() => showDialog(<ChangePasswordDialog />)}>Change password</button>
          <button onClick={() => signOut.mutate()}>Sign out</button>
        </Menu>
      </nav>
    </header>
  );
}
