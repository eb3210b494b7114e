import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../components/Button.js';
import { HoursSheet } from '../components/HoursSheet.js';
import { Page, PageTitle, Section } from '../components/Page.js';
import { Screen } from '../components/Screen.js';
import { Text } from '../components/Text.js';
import { WorkedWeek } from '../components/WorkedWeek.js';
import { addDays } from '../utils/rules/dates.js';
import { EVENTS_WHEN, HOURS_EVENTS } from '../utils/rules/hours.js';
import { useFrame } from '../utils/state/hooks.js';
import { useHours } from '../utils/state/useHours.js';
import { hoursLine } from '../utils/words/hours.js';

export function HoursScreen() {
  const { t } = useTranslation();
  const hours = useHours();
  const { me, today } = hours;
  const monday = addDays(today, 1 - moment(today).isoWeekday());
  return (
    <Screen {...useFrame()}>
      <Page title={<PageTitle above={me.displayName} title={t('hours.title')} />}>
        {hours.crewmates.length > 0 && <Crewmates hours={hours} />}
        <WorkedWeek title={t('hours.thisWeek')} monday={monday} person={me} />
        <WorkedWeek title={t('hours.lastWeek')} monday={addDays(monday, -7)} person={me} />
        <Text tone="quiet">{t('hours.mistakes')}</Text>
      </Page>
      <HoursSheet hours={hours} />
    </Screen>
  );
}

/**
 * Today's buttons follow the lead's own day, so a latecomer's day is started from here.
 * @param {{ hours: import('../utils/state/useHours.js').Hours }} props
 */
function Crewmates({ hours: { crewmates, today, ask } }) {
  const { t } = useTranslation();
  const events = HOURS_EVENTS.filter((event) =>
    crewmates.some(({ state }) => EVENTS_WHEN[state].includes(event)),
  );
  return (
    <Section title={t('hours.crew')}>
      {crewmates.map((person) => (
        <View key={person.id}>
          <Text kind="strong">{person.displayName}</Text>
          <Text kind="caption" tone="quiet">
            {hoursLine(t, person, today)}
          </Text>
        </View>
      ))}
      <View style={styles.buttons}>
        {events.map((event) => (
          <Button
            compact
            key={event}
            label={t(`hours.event.${event}`)}
            onPress={() => ask(event)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 4 },
});
