import { View } from 'react-native';
import { durationQuantities } from '../../utils/duration.js';
import { SplitShare } from './SplitShare.jsx';

/** A day's typing time against its scrolling time. */
export function SplitBar({ day: { typingSeconds, scrollSeconds } }) {
  const isEmpty = typingSeconds + scrollSeconds === 0;
  return (
    <View className="gap-2">
      <View aria-hidden className="h-3 flex-row gap-0.5 overflow-hidden rounded">
        {isEmpty && <View className="flex-1 bg-line" />}
        {typingSeconds > 0 && (
          <View className="min-w-1 bg-contrast" style={{ flexGrow: typingSeconds }} />
        )}
        {scrollSeconds > 0 && (
          <View className="min-w-1 bg-accent" style={{ flexGrow: scrollSeconds }} />
        )}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <SplitShare
          label="Typing"
          swatch="bg-contrast"
          quantities={durationQuantities(typingSeconds)}
        />
        <SplitShare
          label="Scrolling"
          swatch="bg-accent"
          quantities={durationQuantities(scrollSeconds)}
        />
      </View>
    </View>
  );
}
