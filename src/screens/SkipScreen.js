import { Field } from '../components/Field.js';
import { FormScreen } from '../components/FormScreen.js';
import { ReasonPicker } from '../components/ReasonPicker.js';
import { Text } from '../components/Text.js';
import { skipForm } from '../utils/rules/operations.js';
import { useCrewSync, useFrame, useServices } from '../utils/state/hooks.js';
import { useStopForm } from '../utils/state/useStopForm.js';

/** @param {import('../utils/state/routes.js').ScreenProps<'Skip'>} props */
export function SkipScreen({ route: { params } }) {
  const crew = useCrewSync();
  const { toasts } = useServices();
  const form = useStopForm(skipForm, { detail: '' }, async (values) => {
    await crew.skip(params.stopId, values);
    toasts.show({ message: 'Stop skipped' });
  });
  return (
    <FormScreen
      frame={useFrame()}
      form={form}
      title="Skip this stop"
      customerName={params.customerName}
      submitLabel="Skip stop"
    >
      <ReasonPicker label="Reason" name="reason" control={form.control} />
      <Field multiline label="Details" name="detail" control={form.control} />
      <Text tone="quiet">Only the office can reopen a skipped stop.</Text>
    </FormScreen>
  );
}
