import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useFormats } from '../../hooks/useFormats.js';
import { Row } from '../ui/Row.jsx';

/** A day on which no zone changes its clocks, so that every time exists. */
const ORDINARY_DAY = '2001-01-10';

/** Edits an 'HH:mm' time in Android's own time picker. */
export function TimeRow({ title, value, onChange }) {
  const formats = useFormats();
  const pick = () =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: formats.uses24Hours,
      value: new Date(`${ORDINARY_DAY}T${value}`),
      onValueChange: (_event, date) => onChange(format(date, 'HH:mm')),
    });
  return <Row title={title} value={formats.time(value)} onPress={pick} />;
}
