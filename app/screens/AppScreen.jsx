import { View } from 'react-native';
import { AppIcon } from '../../components/apps/AppIcon.jsx';
import { AppText } from '../../components/ui/AppText.jsx';
import { DistanceCard } from '../../components/charts/DistanceCard.jsx';
import { DayRow } from '../../components/day/DayRow.jsx';
import { EmptyState } from '../../components/ui/EmptyState.jsx';
import { Loaded } from '../../components/ui/Loaded.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/ui/Section.jsx';
import { useAppDays } from '../../hooks/useAppDays.js';
import { useFormats } from '../../hooks/useFormats.js';
import { useShownDate } from '../../hooks/useShownDate.js';
import { useStatus } from '../../hooks/useStatus.js';
import { formatDuration } from '../../utils/duration.js';
import { spanLabel } from '../../utils/labels.js';
import { totalOf } from '../../utils/totals.js';

const DAYS = 14;

export function AppScreen({ route: { params: app } }) {
  const { today } = useStatus();
  const formats = useFormats();
  const end = useShownDate(today);
  const query = useAppDays(app.packageName, end, DAYS);

  function noteOn(days) {
    const time = `${formatDuration(totalOf(days, 'scrollSeconds'))} of scrolling`;
    const estimatedMm = totalOf(days, 'estimatedMm');
    return estimatedMm > 0 ? `${time} · ${formats.distance(estimatedMm)} estimated` : time;
  }

  return (
    <Page>
      <View className="flex-row items-center gap-3">
        <AppIcon app={app} />
        <AppText
          role="heading"
          aria-level={2}
          variant="title"
          numberOfLines={3}
          className="flex-1 text-left"
        >
          {app.appLabel}
        </AppText>
      </View>
      <Loaded query={query}>
        {(days) =>
          totalOf(days, 'distanceMm') === 0 ? (
            <EmptyState icon="bar-chart-2" text={`No scrolling here in these ${DAYS} days.`} />
          ) : (
            <>
              <DistanceCard
                title={spanLabel(`${DAYS} days`, end, today)}
                note={noteOn(days)}
                chartLabel="distance per day in this app"
                days={days}
                field="distanceMm"
              />
              <Section title="Day by day">
                {[...days].reverse().map(({ date, distanceMm }) => (
                  <DayRow key={date} date={date} value={formats.distance(distanceMm)} />
                ))}
              </Section>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
