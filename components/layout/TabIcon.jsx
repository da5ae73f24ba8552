import { View } from 'react-native';
import { Icon } from '../ui/Icon.jsx';

export function TabIcon({ name, focused }) {
  return (
    <View
      className={`h-8 w-16 items-center justify-center rounded-full ${focused ? 'bg-fill' : ''}`}
    >
      <Icon name={name} size={22} tone={focused ? 'onHome' : 'tabIdle'} />
    </View>
  );
}
