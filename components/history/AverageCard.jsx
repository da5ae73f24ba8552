import { useFormats } from '../../hooks/useFormats.js';
import { dailyAverageMm, fullyTracked } from '../../tracking/trends.js';
import { countLabel } from '../../utils/labels.js';
import { totalOf } from '../../utils/totals.js';
import { DistanceCard } from '../charts/DistanceCard.jsx';

/**
 * The daily average of the `finished` days, over a chart. Until there are enough of them it leads
 * with the chart's total.
 */
export function AverageCard({ span, finished, rows, ...card }) {
  const formats = useFormats();
  const averageMm = dailyAverageMm(finished);
  const totalMm = totalOf(rows, 'totalMm');
  const basis = countLabel(fullyTracked(finished).length, 'fully tracked day');
  const headline =
    averageMm === null
      ? { title: span, mm: totalMm }
      : {
          title: 'Daily average',
          mm: averageMm,
          note: `Over ${basis}. ${span}: ${formats.distance(totalMm)}.`,
        };
  return (
    <DistanceCard
      chartLabel="distance per day"
      field="totalMm"
      days={rows}
      {...headline}
      {...card}
    />
  );
}
