import { Field } from '../components/Field.js';
import { FormScreen } from '../components/FormScreen.js';
import { Text } from '../components/Text.js';
import { noteForm } from '../utils/rules/operations.js';
import { useCrewSync, useFrame, useServices } from '../utils/state/hooks.js';
import { useStopForm } from '../utils/state/useStopForm.js';

/** @param {import('../utils/state/routes.js').ScreenProps<'Note'>} props */
export function NoteScreen({ route: { params } }) {
  const crew = useCrewSync();
  const { toasts } = useServices();
  const form = useStopForm(noteForm, { text: '' }, async ({ text }) => {
    await crew.addNote(params.stopId, text);
    toasts.show({ message: 'Note saved' });
  });
  return (
    <FormScreen
      frame={useFrame()}
      form={form}
      title="Add a note"
      customerName={params.customerName}
      submitLabel="Save note"
    >
      <Field multiline autoFocus label="Note" name="text" control={form.control} />
      <Text tone="quiet">Your crew and the office can read it.</Text>
    </FormScreen>
  );
}
