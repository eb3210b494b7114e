import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Field } from '../components/Field.js';
import { FormScreen } from '../components/FormScreen.js';
import { Options } from '../components/Options.js';
import { Text } from '../components/Text.js';
import { noteForm } from '../utils/rules/forms.js';
import { useStopForm } from '../utils/state/useStopForm.js';
import { useStopFrame } from '../utils/state/useStopFrame.js';
import { useStopWork } from '../utils/state/useStopWork.js';

const schema = noteForm.extend({ keep: z.enum(['', 'pinned']) });

/** @param {import('../utils/state/routes.js').ScreenProps<'Note'>} props */
export function NoteScreen({ route }) {
  const { t } = useTranslation();
  const { stopId } = route.params;
  const { stop, frame } = useStopFrame(stopId);
  const { addNote } = useStopWork(stopId);
  const form = useStopForm(schema, { stopId, fields: ['text', 'keep'] }, ({ text, keep }) =>
    addNote(text, { pinned: keep === 'pinned' }),
  );
  return (
    <FormScreen
      frame={frame}
      form={form}
      title={t('note.title')}
      about={stop?.customerName ?? ''}
      submitLabel={t('note.save')}
    >
      <Field multiline autoFocus label={t('note.label')} name="text" control={form.control} />
      <Options
        label={t('note.keep')}
        name="keep"
        control={form.control}
        options={[
          { value: '', label: t('note.forVisit') },
          { value: 'pinned', label: t('note.pinned') },
        ]}
      />
      <Text tone="quiet">{t('note.readers')}</Text>
    </FormScreen>
  );
}
