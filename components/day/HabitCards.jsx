import { useNavigation } from '@react-navigation/native';
import { useFormats } from '../../hooks/useFormats.js';
import { useStatus } from '../../hooks/useStatus.js';
import { nightLabel } from '../../utils/labels.js';
import { AppText } from '../ui/AppText.jsx';
import { SplitBar } from '../charts/SplitBar.jsx';
import { Figure } from '../ui/Figure.jsx';
import { HabitCard } from './HabitCard.jsx';

/** The cards of Today and of a past day. Those of Today pass no date, so their screens turn over too. */
export function HabitCards({ day, night }) {
  const navigation = useNavigation();
  const formats = useFormats();
  const status = useStatus();
  const isToday = day.date === status.today;
  const open = (screen, date) => () => navigation.navigate(screen, isToday ? undefined : { date });

  return (
    <>
      <HabitCard
        title="Late night"
        icon="moon"
        figure={<Figure quantities={formats.distanceQuantities(night.lateNightMm)} />}
        note={nightLabel(night.date) + (isToday && status.isLate ? ', so far' : '')}
        onPress={open('LateNight', night.date)}
      />
      <HabitCard
        title="First hour awake"
        icon="sunrise"
        figure={
          day.wakeTime ? (
            <Figure quantities={formats.distanceQuantities(day.firstHourMm)} />
          ) : (
            <AppText variant="figure">—</AppText>
          )
        }
        note={day.wakeTime ? `Up at ${formats.time(day.wakeTime)}` : 'No wake-up detected'}
        onPress={open('Morning', day.date)}
      />
      <HabitCard title="Typing vs scrolling" icon="edit-3" onPress={open('Typing', day.date)}>
        <SplitBar day={day} />
      </HabitCard>
    </>
  );
}
