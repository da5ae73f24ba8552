import { AppIcon } from '../apps/AppIcon.jsx';
import { Icon } from '../ui/Icon.jsx';
import { Row } from '../ui/Row.jsx';

export function ExclusionRow({ app, isExcluded, onToggle }) {
  return (
    <Row
      role="checkbox"
      aria-checked={isExcluded}
      leading={<AppIcon app={app} />}
      title={app.appLabel}
      detail={app.sharesLabel && app.packageName}
      trailing={
        <Icon name={isExcluded ? 'check-square' : 'square'} tone={isExcluded ? 'link' : 'muted'} />
      }
      onPress={onToggle}
    />
  );
}
