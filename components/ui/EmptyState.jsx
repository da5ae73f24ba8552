import { View } from 'react-native';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';

export function EmptyState({ icon, text, onHome = false, children }) {
  return (
    <View className="items-center gap-4 px-4 py-10">
      <Icon name={icon} size={64} />
      <AppText tone={onHome ? 'onHomeSoft' : 'muted'} className="text-center">
        {text}
      </AppText>
      {children}
    </View>
  );
}
