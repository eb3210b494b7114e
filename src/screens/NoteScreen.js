import { useTranslation } from 'react-i18next';
import { Field } from '../components/Field.js';
import { FormScreen } from '../components/FormScreen.js';
import { Text } from '../components/Text.js';
import { noteForm } from '../utils/rules/forms.js';
import { useFrame } from '../utils/state/hooks.js';
import { useStopForm } from '../utils/state/useStopForm.js';
import { useStopWork } from '../utils/state/useStopWork.js';

/** @param {import('../utils/state/routes.js').ScreenProps<'Note'>} props */
export function NoteScreen({ route }) {
  const { t } = useTranslation();
  const { stopId, customerName } = route.params;
  const { addNote } = useStopWork(stopId);
  const form = useStopForm(noteForm, { stopId, textField: 'text' }, ({ text }) => addNote(text));
  return (
    <FormScreen
      frame={useFrame()}
      form={form}
      title={t('note.title')}
      about={customerName}
      submitLabel={t('note.save')}
    >
      <Field multiline autoFocus label={t('note.label')} name="text" control={form.control} />
      <Text tone="quiet">{t('note.readers')}</Text>
    </FormScreen>
  );
}
