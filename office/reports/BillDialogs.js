import { addExtraForm, priceExtraForm } from '../../server/forms/reports.js';
import { editStopForm } from '../../server/forms/schedule.js';
import { PreviewDialog } from '../actions/PreviewDialog.js';
import { shortDate } from '../dates.js';
import { ChangeDialog } from '../forms/ChangeDialog.js';
import { FormField } from '../forms/fields.js';
import { fieldsIn, textsOf } from '../forms/typed.js';
import { useCheckedForm } from '../forms/useCheckedForm.js';

/** @typedef {{ line: import('../../server/forms/reports.js').BillLine, customerName: string }} Props */

/** @param {Props} props */
const About = ({ line, customerName }) => (
  <p className="quiet typed">{`${customerName} · ${shortDate(line.date)} · ${line.what}`}</p>
);

/** @param {Props} props */
export function PriceDialog(props) {
  const { stopId, extraId } = props.line;
  const checked = useCheckedForm(
    extraId ? priceExtraForm : editStopForm,
    textsOf(['priceCents'], props.line),
    (values) => ({
      ...fieldsIn(values),
      ...(extraId && { extraId }),
    }),
  );
  return (
    <ChangeDialog
      title="Price"
      action="Save"
      path={`/stops/${stopId}${extraId ? '/price-extra' : ''}`}
      checked={checked}
    >
      <About {...props} />
      <FormField name="priceCents" inputMode="decimal" />
    </ChangeDialog>
  );
}

/** @param {Props} props */
export function AddExtraDialog(props) {
  const checked = useCheckedForm(addExtraForm, { service: '', priceCents: '' }, (values) => ({
    ...values,
    ...fieldsIn(values),
  }));
  return (
    <ChangeDialog
      title="Add extra work"
      action="Add"
      path={`/stops/${props.line.stopId}/add-extra`}
      checked={checked}
    >
      <About {...props} />
      <FormField name="service" />
      <FormField name="priceCents" inputMode="decimal" />
    </ChangeDialog>
  );
}

/** @param {Props} props */
export const RemoveExtraDialog = ({ line: { stopId, extraId } }) => (
  <PreviewDialog
    title="Remove extra work"
    action="Remove"
    danger
    path={`/stops/${stopId}/remove-extra`}
    body={{ extraId }}
  />
);
