import { View } from 'react-native';
import { useFormats } from '../../hooks/useFormats.js';
import { changeFrom, WEEK_DAYS, weekOnWeek } from '../../tracking/trends.js';
import { AppText } from '../ui/AppText.jsx';

export function WeekTrend({ finished }) {
  const formats = useFormats();
  const weeks = weekOnWeek(finished);
  if (weeks === null) return null;
  const { lastMm, beforeMm } = weeks;
  const change = changeFrom(beforeMm, lastMm);
  return (
    <View accessible className="rounded bg-wash px-3 py-2">
      <AppText variant="smallLabel">
        {`${change[0].toUpperCase()}${change.slice(1)} the week before`}
      </AppText>
      <AppText variant="small" tone="muted">
        {`Last ${WEEK_DAYS} days: ${formats.distance(lastMm)} a day, against ${formats.distance(beforeMm)}`}
      </AppText>
    </View>
  );
}
