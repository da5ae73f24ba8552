import { useState } from 'react';
import { Button } from '../../components/ui/Button.jsx';
import { DistanceCard } from '../../components/charts/DistanceCard.jsx';
import { DayRow } from '../../components/day/DayRow.jsx';
import { EmptyState } from '../../components/ui/EmptyState.jsx';
import { ListPage } from '../../components/layout/ListPage.jsx';
import { Loaded } from '../../components/ui/Loaded.jsx';
import { useDays } from '../../hooks/useDays.js';
import { useFormats } from '../../hooks/useFormats.js';
import { useStatus } from '../../hooks/useStatus.js';
import { averageOf } from '../../utils/totals.js';

const DAYS = 30;

export function HistoryScreen() {
  const formats = useFormats();
  const [count, setCount] = useState(DAYS);
  const query = useDays(useStatus().today, count);
  const listed = query.isSuccess ? query.data : { tracked: [], hasEarlier: false };

  return (
    <ListPage
      rows={listed.tracked}
      keyField="date"
      renderRow={(day) => <DayRow date={day.date} value={formats.distance(day.totalMm)} />}
      footer={
        listed.hasEarlier && (
          <Button kind="quiet" label="Show earlier days" onPress={() => setCount(count + DAYS)} />
        )
      }
    >
      <Loaded query={query}>
        {({ days, tracked }) =>
          tracked.length === 0 ? (
            <EmptyState icon="bar-chart-2" text="No days yet. Scroll somewhere and come back." />
          ) : (
            <DistanceCard
              title={`Last ${DAYS} days`}
              note={`${formats.distance(averageOf(tracked.slice(0, DAYS), 'totalMm'))} a day on average`}
              chartLabel="distance per day"
              days={days.slice(-DAYS)}
              field="totalMm"
            />
          )
        }
      </Loaded>
    </ListPage>
  );
}
