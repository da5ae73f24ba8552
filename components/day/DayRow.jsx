import { useNavigation } from '@react-navigation/native';
import { useStatus } from '../../hooks/useStatus.js';
import { dayLabel } from '../../utils/labels.js';
import { Row } from '../ui/Row.jsx';

/** A row named after its date, which opens that day. */
export function DayRow({ date, ...row }) {
  const navigation = useNavigation();
  const { today } = useStatus();
  return (
    <Row
      title={dayLabel(date, today)}
      onPress={() => navigation.navigate('Day', { date })}
      {...row}
    />
  );
}
