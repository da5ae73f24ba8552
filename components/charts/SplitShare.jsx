import { View } from 'react-native';
import { AppText } from '../ui/AppText.jsx';
import { Figure } from '../ui/Figure.jsx';

export function SplitShare({ label, swatch, quantities }) {
  return (
    <View>
      <View className="flex-row items-center gap-1.5">
        <View className={`h-3 w-3 rounded-full ${swatch}`} />
        <AppText variant="small" tone="muted">
          {label}
        </AppText>
      </View>
      <Figure quantities={quantities} variant="title" />
    </View>
  );
}
