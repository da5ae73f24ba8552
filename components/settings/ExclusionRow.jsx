import { AppIcon } from '../AppIcon.jsx';
import { Icon } from '../Icon.jsx';
import { Row } from '../Row.jsx';

export function ExclusionRow({ app, isExcluded, onToggle }) {
  return (
    <Row
      role="checkbox"
      aria-checked={isExcluded}
      leading={<AppIcon app={app} />}
      title={app.appLabel}
      trailing={
        <Icon name={isExcluded ? 'check-square' : 'square'} tone={isExcluded ? 'link' : 'muted'} />
      }
      onPress={onToggle}
    />
  );
}
