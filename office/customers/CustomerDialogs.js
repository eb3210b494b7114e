import { useState } from 'react';
import { z } from 'zod';
import { editCustomerForm } from '../../server/forms/schedule.js';
import { PreviewDialog } from '../actions/PreviewDialog.js';
import { ChangeDialog } from '../forms/ChangeDialog.js';
import { ChangedSince } from '../forms/ChangedSince.js';
import {
  ChosenCustomer,
  KnownCustomers,
  PlaceFields,
  TYPED_CUSTOMER_FIELDS,
} from '../forms/CustomerFields.js';
import { FormField, Question } from '../forms/fields.js';
import { fieldsIn, textsOf } from '../forms/typed.js';
import { useCheckedForm } from '../forms/useCheckedForm.js';
import { Field } from '../parts/Field.js';
import { useCustomer } from './useCustomer.js';

/** @import { CustomerRow, Match } from '../../server/forms/schedule.js' */

// Neither answer is safe to assume, since a correction changes past proofs and bills.
const schema = editCustomerForm.safeExtend({
  pastToo: /** @type {any} */ (z.boolean('Say whether this is a correction.').optional()),
});

/** @param {object} changed */
const isOnProofs = (changed) =>
  ['customerName', 'streetLine', 'locality'].some((name) => name in changed);

/** @param {{ customer: CustomerRow }} props */
export function EditCustomerDialog({ customer }) {
  const checked = useCheckedForm(
    schema,
    { ...textsOf(TYPED_CUSTOMER_FIELDS, customer), pastToo: null },
    ({ pastToo }, changed) => ({ ...fieldsIn(changed), ...(isOnProofs(changed) && { pastToo }) }),
  );
  const now = useCustomer(customer.id).data?.property;
  return (
    <ChangeDialog
      title={`Edit ${customer.customerName}`}
      action="Save"
      path={`/properties/${customer.id}`}
      wide
      checked={checked}
      news={<ChangedSince names={TYPED_CUSTOMER_FIELDS} shown={customer} now={now} />}
    >
      <FormField name="customerName" />
      <PlaceFields />
      {isOnProofs(checked.changed) && (
        <Question
          name="pastToo"
          label="The new name or address is"
          answers={[
            [true, 'A correction, for past visits too'],
            [false, 'From now on, and past visits stay as they were'],
          ]}
        />
      )}
    </ChangeDialog>
  );
}

/**
 * The customer on the page stays, and takes in another.
 * @param {{ customer: CustomerRow }} props
 */
export function JoinDialog({ customer }) {
  const [typed, setTyped] = useState('');
  const [other, setOther] = useState(/** @type {Match | null} */ (null));
  return (
    <PreviewDialog
      title={`Join another customer to ${customer.customerName}`}
      action="Join"
      path="/join"
      body={other && { propertyId: other.id, intoId: customer.id }}
      missing="Choose the customer who is the same as this one."
    >
      <p>For one yard that was entered twice. This name and address stay.</p>
      {other ? (
        <ChosenCustomer customer={other} onClear={() => setOther(null)} />
      ) : (
        <>
          <Field
            label="The other customer"
            hint="Type a name or an address."
            autoComplete="off"
            value={typed}
            onChange={({ target }) => setTyped(target.value)}
          />
          <KnownCustomers typed={typed} except={customer.id} onPick={setOther} />
        </>
      )}
    </PreviewDialog>
  );
}
