import { View } from 'react-native';
import { AppText } from '../ui/AppText.jsx';
import { Choice } from '../ui/Choice.jsx';

export function ChoiceRow({ title, ...choice }) {
  return (
    <View className="gap-2 px-4 pb-4 pt-3">
      <AppText variant="label">{title}</AppText>
      <Choice label={title} {...choice} />
    </View>
  );
}
