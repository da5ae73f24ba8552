import { useFormats } from '../../hooks/useFormats.js';
import { landmarkBelow } from '../../tracking/landmarks.js';
import { COVERAGE_LABELS, joinLabels } from '../../utils/labels.js';
import { AppText } from '../ui/AppText.jsx';

/** Gives the odometer's distance a size and a reference. */
export function Perspective({ day, usualMm }) {
  const formats = useFormats();
  const line = joinLabels(
    COVERAGE_LABELS[day.coverage],
    landmarkBelow(day.totalMm)?.count,
    usualMm !== null && `usually ${formats.distance(usualMm)}`,
  );
  if (!line) return null;
  return (
    <AppText variant="small" tone="onHomeSoft" className="text-center">
      {line}
    </AppText>
  );
}
