import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useFormats } from '../../hooks/useFormats.js';
import { timeOfDayAt } from '../../utils/dates.js';
import { Row } from '../ui/Row.jsx';

/**
 * Edits an 'HH:mm' time in Android's own time picker. Both sides work in UTC, because JavaScript
 * and Android can disagree about the phone's zone.
 */
export function TimeRow({ title, value, onChange }) {
  const formats = useFormats();
  const pick = () =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: formats.uses24Hours,
      timeZoneName: 'UTC',
      value: new Date(`2001-01-10T${value}:00Z`),
      onValueChange: (_event, date) => onChange(timeOfDayAt(date.getTime())),
    });
  return <Row title={title} value={formats.time(value)} onPress={pick} />;
}
