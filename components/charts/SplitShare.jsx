import { View } from 'react-native';
import { AppText } from '../AppText.jsx';
import { Figure } from '../Figure.jsx';

export function SplitShare({ label, swatch, parts }) {
  return (
    <View>
      <View className="flex-row items-center gap-1.5">
        <View className={`h-3 w-3 rounded-full ${swatch}`} />
        <AppText variant="small" tone="muted">
          {label}
        </AppText>
      </View>
      <Figure parts={parts} variant="title" />
    </View>
  );
}
