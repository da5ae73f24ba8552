import { formatDate } from '../../utils/dates.js';
import { formatDuration } from '../../utils/duration.js';
import { COVERAGE_LABELS } from '../../utils/labels.js';
import { Arc } from '../layout/Arc.jsx';
import { AppText } from '../ui/AppText.jsx';
import { Odometer } from './Odometer.jsx';

/** The head of Day detail. A day that was not tracked has no distance, not even zero. */
export function DayTotal({ day: { date, totalMm, coverage, untrackedSeconds } }) {
  return (
    <Arc>
      {coverage === 'none' ? (
        <AppText role="heading" aria-level={2} variant="figure" tone="onHome" className="py-4">
          {COVERAGE_LABELS.none}
        </AppText>
      ) : (
        <Odometer mm={totalMm} />
      )}
      <AppText tone="onHomeSoft" className="-mt-3 text-center">
        {`on ${formatDate(date, 'EEEE d MMMM')}`}
      </AppText>
      {coverage === 'partial' && (
        <AppText variant="small" tone="onHomeSoft" className="text-center">
          {`${COVERAGE_LABELS.partial}: ${formatDuration(untrackedSeconds)} missing`}
        </AppText>
      )}
    </Arc>
  );
}
