import { useState } from 'react';
import { dateAndTime } from '../dates.js';
import { Dialog } from '../parts/Dialog.js';
import { closeDialog } from '../parts/DialogHost.js';
import { Field } from '../parts/Field.js';
import { Notice } from '../parts/Notice.js';
import { QrCode } from './QrCode.js';

const LOOPBACK = ['127.0.0.1', '[::1]', 'localhost'];

/**
 * The link is shown once, so a double click on the button before must not fall through and close it.
 * @param {import('react').MouseEvent} event
 */
const dropSecondClick = (event) => event.detail > 1 && event.stopPropagation();

/**
 * @param {object} props
 * @param {import('../../server/api/office/people.js').Invitation} props.invitation
 * @param {import('react').ReactNode} [props.children] Further buttons.
 */
export function InvitationDialog({ invitation: { user, link }, children }) {
  const url = location.origin + link.path;
  const [copyResult, setCopyResult] = useState('');
  const copy = () =>
    navigator.clipboard.writeText(url).then(
      () => setCopyResult('Copied.'),
      () => setCopyResult('The browser would not copy it. Select the link, and copy that.'),
    );

  return (
    <Dialog wide title={`Invitation for ${user.displayName}`} onClose={closeDialog}>
      <div className="invitation">
        <QrCode text={url} label="QR code of the link" />
        <div className="stack">
          <p>
            Have them point their phone’s camera at the code, or send them the link. They choose a
            password there, and sign in from then on as <strong>{user.email}</strong>.
          </p>
          <Field
            label="Link"
            hint={`It works once, until ${dateAndTime(link.expiresAt)}, and is not shown again.`}
            value={url}
            readOnly
            onFocus={(event) => event.currentTarget.select()}
          />
          <div className="actions">
            <button onClick={copy}>Copy link</button>
            <p role="status">{copyResult}</p>
          </div>
        </div>
      </div>
      {!user.crewId && !user.isAdmin && (
        <Notice tone="caution">They are on no crew. Give them one, or they cannot sign in.</Notice>
      )}
      {LOOPBACK.includes(location.hostname) && (
        <Notice tone="caution">
          This link opens only on this computer. To invite a phone, open the office page at the
          server’s https address.
        </Notice>
      )}
      <div className="actions end" onClickCapture={dropSecondClick}>
        {children}
        <button className="next" onClick={closeDialog}>
          Done
        </button>
      </div>
    </Dialog>
  );
}
