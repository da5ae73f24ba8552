import { useLayoutEffect } from 'react';
import { AppText } from '../../components/ui/AppText.jsx';
import { Arc } from '../../components/layout/Arc.jsx';
import { HabitCards } from '../../components/day/HabitCards.jsx';
import { HomeApps } from '../../components/day/HomeApps.jsx';
import { Odometer } from '../../components/day/Odometer.jsx';
import { Loaded } from '../../components/ui/Loaded.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { useDay } from '../../hooks/useDay.js';
import { useShownDate } from '../../hooks/useShownDate.js';
import { useStatus } from '../../hooks/useStatus.js';
import { formatDate } from '../../utils/dates.js';
import { dayLabel } from '../../utils/labels.js';

export function DayScreen({ navigation }) {
  const { today } = useStatus();
  const date = useShownDate(today);
  const query = useDay(date);

  useLayoutEffect(() => {
    navigation.setOptions({ title: dayLabel(date, today) });
  }, [navigation, date, today]);

  return (
    <Page onHome>
      <Loaded query={query} onHome>
        {({ day, night, apps }) => (
          <>
            <Arc>
              <Odometer mm={day.totalMm} />
              <AppText tone="onHomeSoft" className="-mt-3 text-center">
                {`${day.totalMm > 0 ? 'on' : 'Nothing recorded on'} ${formatDate(day.date, 'EEEE d MMMM')}`}
              </AppText>
            </Arc>
            <HabitCards day={day} night={night} />
            <HomeApps title="Apps" apps={apps} date={date} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
