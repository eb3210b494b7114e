import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { pick } from '../../server/forms/fields.js';
import { identityForm, loginKey } from '../../server/forms/logins.js';
import { ROLES } from '../../src/utils/rules/snapshot.js';
import { english } from '../../server/forms/english.js';
import { useWrite } from '../api/queries.js';
import { request } from '../api/request.js';
import { changedIn } from '../forms/typed.js';
import { FormDialog } from '../parts/Dialog.js';
import { closeDialog, showDialog } from '../parts/DialogHost.js';
import { Choice, Field } from '../parts/Field.js';
import { tell } from '../parts/Message.js';
import { IdentityFields } from './IdentityFields.js';
import { InvitationDialog } from './InvitationDialog.js';

const personForm = identityForm.extend({
  crewId: z.string().transform((id) => id || null),
  role: z.enum(ROLES),
  admin: z.boolean(),
  takeLogin: z.boolean().optional(),
});

/**
 * @import { Invitation, PeopleReply } from '../../server/api/office/people.js'
 * @typedef {{ crews: PeopleReply['crews'] }} DialogProps
 */

/**
 * @param {DialogProps & {
 *   title: string,
 *   action: string,
 *   defaultValues: z.input<typeof personForm>,
 *   write: { isPending: boolean, error: unknown, variables: unknown, mutate: (fields: object) => void },
 *   sendsChangesOnly?: boolean,
 * }} props
 */
function PersonDialog({ crews, defaultValues, sendsChangesOnly = false, ...dialog }) {
  const form = useForm({ resolver: zodResolver(personForm), defaultValues });
  const { isDirty } = form.formState;
  const [email, { error, variables: sent }] = [form.watch('email'), dialog.write];
  // The offer is about the login that was refused, so it goes when another is typed.
  const leaver = loginKey(email) === Object(sent).email && Object(error).params?.leaver;
  const submit = form.handleSubmit((values) => {
    const changed = /** @type {(keyof typeof values)[]} */ (
      Object.keys(changedIn(form.getValues(), defaultValues))
    );
    dialog.write.mutate(sendsChangesOnly ? pick(values, changed) : values);
  });

  return (
    <FormDialog {...dialog} dirty={isDirty} onSubmit={submit} onClose={closeDialog}>
      <IdentityFields form={form} />
      {leaver && (
        <Choice
          label={`This is someone else: pass the login on. ${leaver} keeps their name on their work.`}
          {...form.register('takeLogin', { shouldUnregister: true })}
        />
      )}
      <div className="columns">
        <Field
          as="select"
          label="Crew"
          hint={crews.length === 0 ? 'First add a crew, or load a sheet.' : undefined}
          {...form.register('crewId')}
        >
          <option value="">No crew</option>
          {crews.map(({ id, name }) => (
            <option key={id} value={id}>
              {name}
            </option>
          ))}
        </Field>
        <Field
          as="select"
          label="Role"
          hint="A lead can also skip stops and write notes."
          {...form.register('role')}
        >
          {ROLES.map((role) => (
            <option key={role} value={role}>
              {english(`role.${role}`)}
            </option>
          ))}
        </Field>
      </div>
      <Choice label="Administrator: may use this office page" {...form.register('admin')} />
    </FormDialog>
  );
}

/** @param {DialogProps & { crewId: string | null }} props */
export function AddPersonDialog({ crewId, ...dialog }) {
  const write = useWrite((/** @type {object} */ fields) => request('PUT', '/people', fields), {
    onSuccess(/** @type {Invitation} */ invitation) {
      const another = <AddPersonDialog {...dialog} crewId={invitation.user.crewId} />;
      showDialog(
        <InvitationDialog invitation={invitation}>
          <button onClick={() => showDialog(another)}>Add another</button>
        </InvitationDialog>,
      );
    },
  });
  return (
    <PersonDialog
      {...dialog}
      title="Add someone"
      action="Add and invite"
      defaultValues={{ name: '', email: '', crewId: crewId ?? '', role: 'member', admin: false }}
      write={write}
    />
  );
}

/**
 * Sends only what was changed, so that it undoes nothing that another administrator did meanwhile.
 * @param {DialogProps & { person: import('../../server/accounts/people.js').Person }} props
 */
export function EditPersonDialog({ person, ...dialog }) {
  const { id, displayName, email, crewId, role, isAdmin } = person;
  const write = useWrite(
    (/** @type {object} */ fields) => request('PUT', `/people/${id}`, fields),
    {
      onSuccess({ user }) {
        tell(`Saved ${user.displayName}.`);
        closeDialog();
      },
    },
  );
  return (
    <PersonDialog
      {...dialog}
      sendsChangesOnly
      title={`Edit ${displayName}`}
      action="Save"
      defaultValues={{ name: displayName, email, crewId: crewId ?? '', role, admin: isAdmin }}
      write={write}
    />
  );
}
