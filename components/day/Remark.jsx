import { useFormats } from '../../hooks/useFormats.js';
import { useRoast } from '../../hooks/useRoast.js';
import { AppText } from '../AppText.jsx';

/** The line under the odometer: the roast, or what to do while there is nothing to roast. */
export function Remark({ mm }) {
  const roast = useRoast();
  const formats = useFormats();
  const isEmpty = formats.distance(mm) === formats.distance(0);
  const line = isEmpty ? `${formats.distance(0)} — scroll somewhere and come back.` : roast;
  if (!line) return null;
  return (
    <AppText testID="remark" variant="quote" tone="onHome" className="px-2 pt-2 text-center">
      {line}
    </AppText>
  );
}
