import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { DayRow } from '../components/DayRow.js';
import { PageTitle } from '../components/Page.js';
import { Screen } from '../components/Screen.js';
import { StaleNotice } from '../components/StaleNotice.js';
import { weekFrom } from '../utils/rules/dates.js';
import { useFrame, useSync } from '../utils/state/hooks.js';
import { useFreshness } from '../utils/state/useDay.js';

/** @param {import('../utils/state/routes.js').ScreenProps<'Week'>} props */
export function WeekScreen({ navigation }) {
  const { t } = useTranslation();
  const week = useSync(({ today, user, stopsByDate, fetching }) => ({
    today,
    user,
    stopsByDate,
    fetching,
  }));
  return (
    <Screen {...useFrame()}>
      <ScrollView>
        <PageTitle above={week.user.crewName} title={t('week.title')} />
        <StaleNotice {...useFreshness()} />
        {weekFrom(week.today).map((date, n, dates) => (
          <DayRow
            key={date}
            date={date}
            stops={week.stopsByDate.get(date)}
            fetching={week.fetching}
            isToday={n === 0}
            isLast={n + 1 === dates.length}
            onPress={() => navigation.navigate('Day', { date })}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}
