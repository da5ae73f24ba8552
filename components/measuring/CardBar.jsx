import { useRef } from 'react';
import { View } from 'react-native';

/** A bar `width` dp long, whose right end follows a finger. The buttons below it do the same job. */
export function CardBar({ width, onChange }) {
  const grip = useRef(0);
  return (
    <View
      aria-hidden
      testID="card-bar"
      className="h-16 select-none justify-center web:cursor-ew-resize web:touch-none"
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={({ nativeEvent }) => {
        grip.current = width - nativeEvent.pageX;
        // Keeps the page from taking the drag for a scroll.
        return true;
      }}
      onResponderMove={({ nativeEvent }) => onChange(grip.current + nativeEvent.pageX)}
    >
      <View className="h-12 items-end justify-center bg-fill pr-3" style={{ width }}>
        <View className="h-6 w-1 rounded bg-onHome" />
      </View>
    </View>
  );
}
