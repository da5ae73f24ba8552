import { useFormats } from '../../hooks/useFormats.js';
import { DayRow } from '../day/DayRow.jsx';
import { ListPage } from '../layout/ListPage.jsx';

/** A page that ends in a list of days. */
export function DayList({ days, ...page }) {
  const formats = useFormats();
  return (
    <ListPage
      rows={days}
      keyField="date"
      renderRow={(day) => <DayRow day={day} value={formats.distance(day.totalMm)} />}
      {...page}
    />
  );
}
