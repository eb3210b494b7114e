import { counted, english } from '../../server/forms/english.js';
import { useWrite } from '../api/queries.js';
import { request } from '../api/request.js';
import { dateAndTime } from '../dates.js';
import { ConfirmButton } from '../parts/ConfirmButton.js';
import { showDialog } from '../parts/DialogHost.js';
import { tell, tellFailure } from '../parts/Message.js';
import { ChangePasswordDialog } from './ChangePasswordDialog.js';
import { eraseAccount } from './eraseAccount.js';
import { InvitationDialog } from './InvitationDialog.js';
import { EditPersonDialog } from './PersonDialogs.js';

/**
 * @import { PeopleReply } from '../../server/api/office/people.js'
 * @import { Person, Phone } from '../../server/accounts/people.js'
 */

/** @param {Phone} phone */
function phoneLine({ seenAt, appVersion }) {
  if (!seenAt) return 'Signed in, and has not synced yet';
  return `Synced ${dateAndTime(seenAt)} · version\u00a0${appVersion ?? 'unknown'}`;
}

/** @param {{ person: Person }} props */
function Access({ person }) {
  const { active, hasPassword, linkExpiresAt, phones, officeSessions, sendsUntil } = person;
  const lines = [
    !active && 'Cannot sign in',
    ...phones.map(phoneLine),
    officeSessions > 0 && `Office open on ${counted(officeSessions, 'other device')}`,
    sendsUntil && `A phone may send its waiting work until ${dateAndTime(sendsUntil)}`,
  ].filter(Boolean);
  return (
    <div>
      {linkExpiresAt && (
        <p className="actions quiet">
          <span className="chip caution">Invited</span>
          {`until ${dateAndTime(linkExpiresAt)}`}
        </p>
      )}
      {active && !linkExpiresAt && !hasPassword && (
        <p className="chip caution">No password: link expired</p>
      )}
      {lines.map((line, n) => (
        <p key={n} className="quiet">
          {line}
        </p>
      ))}
      {lines.length === 0 && hasPassword && <p className="quiet">No phone signed in</p>}
    </div>
  );
}

/** @param {Person} person */
const resetQuestion = ({ displayName, hasPassword }) =>
  hasPassword
    ? {
        label: 'Reset password',
        question: `Reset the password of ${displayName}?`,
        detail:
          'Their password stops working now, and you get a link at which they choose a new one. Their phone shows no route until they sign in again, and still sends the work that it holds.',
      }
    : {
        label: 'New link',
        question: `Make a new link for ${displayName}?`,
        detail: 'The link that they were given before stops working.',
      };

/** @param {{ person: Person }} props */
function ResetButton({ person }) {
  const question = resetQuestion(person);

  async function reset() {
    const invitation = await request('PUT', `/people/${person.id}/reset`);
    showDialog(<InvitationDialog invitation={invitation} />);
  }

  return <ConfirmButton className="plain" {...question} danger={false} onConfirm={reset} />;
}

/** @param {{ person: Person }} props */
function SignOutButton({ person: { id, displayName, phones, officeSessions, sendsUntil } }) {
  if (phones.length === 0 && officeSessions === 0 && !sendsUntil) return null;

  async function signOut() {
    await request('DELETE', `/people/${id}/sessions`);
    tell(`Every phone of ${displayName} is signed out.`);
  }

  return (
    <ConfirmButton
      className="plain"
      label="Sign out phone"
      question={`Sign out every phone of ${displayName}?`}
      detail="Their phones, and any other browser that has the office open, can read and send nothing more until they sign in there again. If a lost phone has their password saved, that must change too."
      onConfirm={signOut}
    />
  );
}

/** @param {{ person: Person, crews: PeopleReply['crews'], isCaller: boolean }} props */
function ActiveActions({ person, crews, isCaller }) {
  const { id, displayName } = person;

  async function deactivate() {
    await request('PUT', `/people/${id}`, { active: false });
    tell(`Deactivated ${displayName}.`);
  }

  return (
    <>
      {isCaller && person.hasPassword ? (
        <button className="plain" onClick={() => showDialog(<ChangePasswordDialog />)}>
          Change password
        </button>
      ) : (
        <ResetButton person={person} />
      )}
      <ConfirmButton
        className="plain"
        label="Deactivate"
        question={`Deactivate ${displayName}?`}
        detail="They can no longer sign in or read a route. Their name stays on their work, and a phone that is still signed in has seven days to send what it still holds. You can reactivate them later."
        onConfirm={deactivate}
      />
      <button onClick={() => showDialog(<EditPersonDialog person={person} crews={crews} />)}>
        Edit
      </button>
    </>
  );
}

/** @param {{ person: Person }} props */
function LeaverActions({ person: { id, displayName } }) {
  const write = useWrite(() => request('PUT', `/people/${id}`, { active: true }), {
    onSuccess: () => tell(`Reactivated ${displayName}.`),
    onError: tellFailure,
  });
  return (
    <>
      <ConfirmButton
        className="plain"
        label="Erase account"
        question={`Erase the name and sign-in of ${displayName}?`}
        detail="This cannot be undone. Their job records stay, unattributed. Their phone wipes itself the next time that it reaches the server."
        onConfirm={() => eraseAccount('DELETE', `/people/${id}`)}
      />
      <button disabled={write.isPending} onClick={() => write.mutate()}>
        Reactivate
      </button>
    </>
  );
}

/** @param {{ person: Person, crews: PeopleReply['crews'], isCaller: boolean }} props */
export function PersonRow(props) {
  const { person, isCaller } = props;
  return (
    <li>
      <div>
        <h3>{isCaller ? `${person.displayName} (you)` : person.displayName}</h3>
        <p className="quiet">{person.email}</p>
      </div>
      <p className="actions">
        {person.crewId && <span className="chip">{english(`role.${person.role}`)}</span>}
        {person.isAdmin && <span className="chip">Administrator</span>}
      </p>
      <Access person={person} />
      <div className="actions end" role="group" aria-label={person.displayName}>
        <SignOutButton person={person} />
        {person.active ? <ActiveActions {...props} /> : <LeaverActions person={person} />}
      </div>
    </li>
  );
}
