import { useFormats } from '../../hooks/useFormats.js';
import { distanceAxis } from '../../utils/axis.js';
import { totalOf } from '../../utils/totals.js';
import { Card } from '../ui/Card.jsx';
import { CardHeadline } from '../ui/CardHeadline.jsx';
import { DayChart } from './DayChart.jsx';

/** One distance `field` of `days` as a chart, under its total or the figure `mm`. */
export function DistanceCard({ title, mm, note, chartLabel, dateLabel, days, field, children }) {
  const formats = useFormats();
  const quantities = formats.distanceQuantities(mm ?? totalOf(days, field));
  return (
    <Card>
      <CardHeadline title={title} quantities={quantities} note={note} />
      {children}
      <DayChart
        label={chartLabel}
        dateLabel={dateLabel}
        days={days}
        series={[{ field, tone: 'accent' }]}
        axisFor={(largest) => distanceAxis(largest, formats.units)}
      />
    </Card>
  );
}
