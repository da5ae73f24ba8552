import { useNavigation } from '@react-navigation/native';
import { useFormats } from '../../hooks/useFormats.js';
import { shareLabel } from '../../utils/labels.js';
import { AppIcon } from './AppIcon.jsx';
import { Row } from '../ui/Row.jsx';

/** `date` is the last day that App detail shows; today if left out. */
export function AppRow({ app, date, onHome = false }) {
  const navigation = useNavigation();
  const formats = useFormats();
  const { packageName, appLabel } = app;
  return (
    <Row
      onHome={onHome}
      leading={<AppIcon app={app} />}
      title={appLabel}
      value={formats.distance(app.distanceMm)}
      detail={shareLabel(app.share) + (app.mostlyEstimated ? ' · estimated' : '')}
      fraction={onHome ? 0 : app.share}
      onPress={() => navigation.navigate('App', { packageName, appLabel, date })}
    />
  );
}
