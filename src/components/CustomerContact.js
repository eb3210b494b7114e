import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button.js';
import { ButtonRow } from './ButtonRow.js';
import { Section } from './Page.js';
import { Text } from './Text.js';

/**
 * The phone as the office typed it, which may say whose number is whose, and each number in it.
 * @param {object} props
 * @param {import('../utils/rules/snapshot.js').Stop} props.stop
 * @param {(way: 'tel' | 'sms', number: string) => unknown} props.onContact
 */
export function CustomerContact({ stop: { phone, phones }, onContact }) {
  const { t } = useTranslation();
  if (!phone) return null;
  return (
    <Section title={t('stop.customerPhone')}>
      <Text>{phone}</Text>
      {phones.map(({ text, number }) => (
        <Fragment key={number}>
          {phones.length > 1 && <Text kind="strong">{text}</Text>}
          <ButtonRow>
            <Button label={t('stop.call')} icon="call" onPress={() => onContact('tel', number)} />
            <Button label={t('stop.text')} icon="text" onPress={() => onContact('sms', number)} />
          </ButtonRow>
        </Fragment>
      ))}
    </Section>
  );
}
