import { Pressable } from 'react-native';
import { Icon } from './Icon.jsx';

export function IconButton({ icon, label, tone, onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-12 w-12 items-center justify-center active:opacity-60"
    >
      <Icon name={icon} tone={tone} />
    </Pressable>
  );
}
