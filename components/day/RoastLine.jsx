import { useFormats } from '../../hooks/useFormats.js';
import { useRoast } from '../../hooks/useRoast.js';
import { AppText } from '../ui/AppText.jsx';

/** The line under the odometer: the roast, or what to do while there is nothing to roast. */
export function RoastLine({ mm }) {
  const roast = useRoast();
  const formats = useFormats();
  const isEmpty = formats.distance(mm) === formats.distance(0);
  const line = isEmpty ? `${formats.distance(0)} — scroll somewhere and come back.` : roast;
  if (!line) return null;
  return (
    <AppText testID="roast-line" variant="quote" tone="onHome" className="px-2 pt-2 text-center">
      {line}
    </AppText>
  );
}
