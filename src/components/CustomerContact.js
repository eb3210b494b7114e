import { useTranslation } from 'react-i18next';
import { numberToDial } from '../utils/rules/phoneNumber.js';
import { Button } from './Button.js';
import { ButtonRow } from './ButtonRow.js';
import { Section } from './Page.js';
import { Text } from './Text.js';

/**
 * @param {object} props
 * @param {string} props.phone As the office typed it.
 * @param {(way: 'tel' | 'sms', number: string) => unknown} props.onContact
 */
export function CustomerContact({ phone, onContact }) {
  const { t } = useTranslation();
  const number = numberToDial(phone);
  return (
    <Section title={t('stop.customerPhone')}>
      <Text>{phone}</Text>
      {number && (
        <ButtonRow>
          <Button label={t('stop.call')} icon="call" onPress={() => onContact('tel', number)} />
          <Button label={t('stop.text')} icon="text" onPress={() => onContact('sms', number)} />
        </ButtonRow>
      )}
    </Section>
  );
}
