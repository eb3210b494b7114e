import { useTranslation } from 'react-i18next';
import { Field } from '../components/Field.js';
import { FormScreen } from '../components/FormScreen.js';
import { ReasonPicker } from '../components/ReasonPicker.js';
import { Text } from '../components/Text.js';
import { skipForm } from '../utils/rules/forms.js';
import { useSync } from '../utils/state/hooks.js';
import { useStopForm } from '../utils/state/useStopForm.js';
import { useStopFrame } from '../utils/state/useStopFrame.js';
import { useStopWork } from '../utils/state/useStopWork.js';

/** @param {import('../utils/state/routes.js').ScreenProps<'Skip'>} props */
export function SkipScreen({ route }) {
  const { t } = useTranslation();
  const { stopId } = route.params;
  const { stop, frame } = useStopFrame(stopId);
  const isToday = useSync(({ today }) => stop?.date === today);
  const { skip } = useStopWork(stopId);
  const form = useStopForm(skipForm, { stopId, fields: ['reason', 'detail'] }, skip);
  return (
    <FormScreen
      frame={frame}
      form={form}
      title={t('skip.title')}
      about={stop?.customerName ?? ''}
      submitLabel={t('skip.submit')}
    >
      <ReasonPicker
        label={t('skip.reason')}
        name="reason"
        decides="detail"
        control={form.control}
      />
      <Field multiline label={t('skip.details')} name="detail" control={form.control} />
      {isToday && <Text tone="quiet">{t('skip.reversible')}</Text>}
    </FormScreen>
  );
}
