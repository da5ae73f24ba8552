import { View } from 'react-native';
import { useBackButton } from '../../hooks/useBackButton.js';
import { useDays } from '../../hooks/useDays.js';
import { useStatus } from '../../hooks/useStatus.js';
import { monthStart, shiftDate } from '../../utils/dates.js';
import { monthLabel } from '../../utils/labels.js';
import { AppText } from '../ui/AppText.jsx';
import { IconButton } from '../ui/IconButton.jsx';
import { Loaded } from '../ui/Loaded.jsx';
import { AverageCard } from './AverageCard.jsx';
import { DayList } from './DayList.jsx';
import { NoDays } from './NoDays.jsx';

/** The days of the month that begins on `start`. */
export function MonthDays({ start, onClose, children }) {
  const { today } = useStatus();
  const query = useDays(start, shiftDate(monthStart(start, 1), -1));
  useBackButton(onClose);

  return (
    <DayList days={query.isSuccess ? query.data.listed : []}>
      {children}
      <View className="-my-2 flex-row items-center">
        <IconButton icon="arrow-left" label="All months" tone="link" onPress={onClose} />
        <AppText role="heading" aria-level={2} variant="title" className="shrink">
          {monthLabel(start)}
        </AppText>
      </View>
      <Loaded query={query}>
        {({ all, listed }) =>
          listed.length === 0 ? (
            <NoDays />
          ) : (
            <AverageCard
              span="In all"
              finished={all.filter((day) => day.date < today)}
              rows={all}
            />
          )
        }
      </Loaded>
    </DayList>
  );
}
