import { useState } from 'react';
import { useDays } from '../../hooks/useDays.js';
import { useStatus } from '../../hooks/useStatus.js';
import { shiftDate } from '../../utils/dates.js';
import { Button } from '../ui/Button.jsx';
import { Loaded } from '../ui/Loaded.jsx';
import { AverageCard } from './AverageCard.jsx';
import { DayList } from './DayList.jsx';
import { NoDays } from './NoDays.jsx';
import { WeekTrend } from './WeekTrend.jsx';

const DAYS = 30;

export function RecentDays({ children }) {
  const { today } = useStatus();
  const [count, setCount] = useState(DAYS);
  const query = useDays(shiftDate(today, 1 - count), today);
  const { listed = [], hasEarlier } = query.isSuccess ? query.data : {};

  return (
    <DayList
      days={listed}
      footer={
        hasEarlier && (
          <Button kind="quiet" label="Show earlier days" onPress={() => setCount(count + DAYS)} />
        )
      }
    >
      {children}
      <Loaded query={query}>
        {({ all }) => {
          if (listed.length === 0) return <NoDays />;
          const finished = all.slice(-DAYS, -1);
          return (
            <AverageCard span={`Last ${DAYS} days`} finished={finished} rows={all.slice(-DAYS)}>
              <WeekTrend finished={finished} />
            </AverageCard>
          );
        }}
      </Loaded>
    </DayList>
  );
}
