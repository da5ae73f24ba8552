import { useFormats } from '../../hooks/useFormats.js';
import { distanceAxis } from '../../utils/axis.js';
import { totalOf } from '../../utils/totals.js';
import { Card } from '../ui/Card.jsx';
import { CardHeadline } from '../ui/CardHeadline.jsx';
import { DayChart } from './DayChart.jsx';

/** The total of one distance `field` over `days`, and its chart. */
export function DistanceCard({ title, note, chartLabel, days, field }) {
  const formats = useFormats();
  return (
    <Card>
      <CardHeadline
        title={title}
        quantities={formats.distanceQuantities(totalOf(days, field))}
        note={note}
      />
      <DayChart
        label={chartLabel}
        days={days}
        series={[{ field, tone: 'accent' }]}
        axisFor={(largest) => distanceAxis(largest, formats.units)}
      />
    </Card>
  );
}
