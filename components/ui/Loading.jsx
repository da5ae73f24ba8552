import { ActivityIndicator, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette.js';

export function Loading() {
  const { accent } = usePalette();
  return (
    <View className="py-16">
      <ActivityIndicator aria-label="Loading" size="large" color={accent} />
    </View>
  );
}
