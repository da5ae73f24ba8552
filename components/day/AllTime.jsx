import { useFormats } from '../../hooks/useFormats.js';
import { useLifetime } from '../../hooks/useLifetime.js';
import { AppText } from '../ui/AppText.jsx';

export function AllTime() {
  const lifetime = useLifetime();
  const formats = useFormats();
  if (!lifetime) return null;
  return (
    <AppText tone="onHomeSoft" className="text-center">
      {`${formats.distance(lifetime.allTimeMm)} all time`}
    </AppText>
  );
}
