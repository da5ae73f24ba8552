import { View } from 'react-native';

/** A thin bar beside a figure that is also written out. */
export function ShareBar({ fraction }) {
  return (
    <View aria-hidden className="mt-1 h-1.5">
      <View className="h-1.5 min-w-1.5 rounded bg-accent" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}
