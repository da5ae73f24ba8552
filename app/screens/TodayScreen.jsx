import { View } from 'react-native';
import { Arc } from '../../components/layout/Arc.jsx';
import { Button } from '../../components/ui/Button.jsx';
import { AllTime } from '../../components/day/AllTime.jsx';
import { HabitCards } from '../../components/day/HabitCards.jsx';
import { HomeApps } from '../../components/day/HomeApps.jsx';
import { LiveRoastOffer } from '../../components/day/LiveRoastOffer.jsx';
import { Odometer } from '../../components/day/Odometer.jsx';
import { RoastLine } from '../../components/day/RoastLine.jsx';
import { Loaded } from '../../components/ui/Loaded.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { useDay } from '../../hooks/useDay.js';
import { useStatus } from '../../hooks/useStatus.js';

export function TodayScreen({ navigation }) {
  const query = useDay(useStatus().today);
  const day = query.isError ? undefined : query.data?.day;
  return (
    <Page onHome>
      <Arc>
        <View className="items-center">
          {day && <Odometer mm={day.totalMm} />}
          <AllTime />
        </View>
        {day && <RoastLine mm={day.totalMm} />}
      </Arc>
      <Loaded query={query} onHome>
        {({ night, apps }) => (
          <>
            <LiveRoastOffer />
            <HabitCards day={day} night={night} />
            <HomeApps title="Top apps" apps={apps.slice(0, 3)}>
              <Button
                kind="homeQuiet"
                label="See all apps"
                icon="chevron-right"
                onPress={() => navigation.navigate('Apps', { period: 'today' })}
              />
            </HomeApps>
          </>
        )}
      </Loaded>
      <Button
        kind="homeQuiet"
        label="How it measures"
        icon="help-circle"
        onPress={() => navigation.navigate('Measuring')}
      />
    </Page>
  );
}
