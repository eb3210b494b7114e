import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Field } from '../components/Field.js';
import { FormScreen } from '../components/FormScreen.js';
import { Text } from '../components/Text.js';
import { Tick } from '../components/Tick.js';
import { noteForm } from '../utils/rules/forms.js';
import { useStopForm } from '../utils/state/useStopForm.js';
import { useStopFrame } from '../utils/state/useStopFrame.js';
import { useStopWork } from '../utils/state/useStopWork.js';

// Drafts hold only text, so the tick is stored as text too.
const schema = noteForm.extend({ pin: z.enum(['', 'on']) });

/** @param {import('../utils/state/routes.js').ScreenProps<'Note'>} props */
export function NoteScreen({ route }) {
  const { t } = useTranslation();
  const { stopId } = route.params;
  const { stop, frame } = useStopFrame(stopId);
  const { addNote } = useStopWork(stopId);
  const form = useStopForm(schema, { stopId, fields: ['text', 'pin'] }, ({ text, pin }) =>
    addNote(text, { pinned: pin === 'on' }),
  );
  const { field: tick } = useController({ name: 'pin', control: form.control });
  return (
    <FormScreen
      frame={frame}
      form={form}
      title={t('note.title')}
      about={stop?.customerName ?? ''}
      submitLabel={t('note.save')}
    >
      <Field multiline autoFocus label={t('note.label')} name="text" control={form.control} />
      <Tick
        label={t('note.pin')}
        value={tick.value === 'on'}
        onChange={(on) => tick.onChange(on ? 'on' : '')}
      />
      <Text tone="quiet">{t('note.readers')}</Text>
    </FormScreen>
  );
}
