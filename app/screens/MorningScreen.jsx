import { AppText } from '../../components/ui/AppText.jsx';
import { DistanceCard } from '../../components/charts/DistanceCard.jsx';
import { DayRow } from '../../components/day/DayRow.jsx';
import { EmptyState } from '../../components/ui/EmptyState.jsx';
import { Loaded } from '../../components/ui/Loaded.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { Section } from '../../components/ui/Section.jsx';
import { useDays } from '../../hooks/useDays.js';
import { useFormats } from '../../hooks/useFormats.js';
import { useShownDate } from '../../hooks/useShownDate.js';
import { useStatus } from '../../hooks/useStatus.js';
import { spanLabel } from '../../utils/labels.js';
import { averageOf } from '../../utils/totals.js';

const DAYS = 14;

export function MorningScreen() {
  const { today } = useStatus();
  const formats = useFormats();
  const end = useShownDate(today);
  const query = useDays(end, DAYS);

  return (
    <Page>
      <Loaded query={query}>
        {({ days, tracked }) => {
          const mornings = days.filter((day) => day.wakeTime);
          return (
            <>
              {mornings.length === 0 ? (
                <EmptyState icon="sunrise" text="No wake-up detected yet. Check back tomorrow." />
              ) : (
                <DistanceCard
                  title={spanLabel(`${DAYS} mornings`, end, today)}
                  note={`${formats.distance(averageOf(mornings, 'firstHourMm'))} in an average first hour`}
                  chartLabel="distance in the first hour awake"
                  days={days}
                  field="firstHourMm"
                />
              )}
              <AppText
                variant="small"
                tone="muted"
                className={mornings.length ? '' : 'text-center'}
              >
                {`You count as awake when you first use the phone between ${formats.time('04:00')} and ${formats.time('13:00')}, after 3 hours without it.`}
              </AppText>
              {tracked.length > 0 && (
                <Section title="First hour, day by day">
                  {tracked.map(({ date, wakeTime, firstHourMm }) => (
                    <DayRow
                      key={date}
                      date={date}
                      detail={wakeTime ? `Up at ${formats.time(wakeTime)}` : 'No wake-up detected'}
                      value={wakeTime ? formats.distance(firstHourMm) : '—'}
                    />
                  ))}
                </Section>
              )}
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}
