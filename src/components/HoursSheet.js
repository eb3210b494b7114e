import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet.js';
import { Tick } from './Tick.js';

/**
 * The question before a change of hours, while there is one.
 * @param {{ hours: import('../utils/state/useHours.js').Hours }} props
 */
export function HoursSheet({ hours: { question, setQuestion, record } }) {
  const { t } = useTranslation();
  if (!question) return null;
  const { event, choices, chosen } = question;
  return (
    <ConfirmSheet
      question={choices ? t(`hours.who.${event}`) : t('hours.endQuestion')}
      confirmLabel={t(`hours.event.${event}`)}
      disabled={chosen.length === 0}
      onConfirm={() => record(event, chosen)}
      onClose={() => setQuestion(null)}
    >
      {choices?.map((person) => (
        <Tick
          key={person.id}
          label={person.displayName}
          value={chosen.includes(person)}
          onChange={(ticked) =>
            setQuestion({
              ...question,
              chosen: choices.filter((one) => (one === person ? ticked : chosen.includes(one))),
            })
          }
        />
      ))}
    </ConfirmSheet>
  );
}
