import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { IconButton } from '../ui/IconButton.jsx';

/** Each tab has its own header, so in a browser those behind must not take the keyboard. */
export function SettingsButton() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  return (
    <View inert={!isFocused} className="pr-1">
      <IconButton
        icon="settings"
        label="Settings"
        tone="onHome"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}
