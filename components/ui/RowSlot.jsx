import { View } from 'react-native';

/** One row's slice of a card, so that a virtual list can look like a single card. */
export function RowSlot({ index, count, children }) {
  const top = index === 0 ? 'rounded-t' : 'border-t border-line';
  const bottom = index === count - 1 ? 'rounded-b' : '';
  return <View className={`bg-card ${top} ${bottom}`}>{children}</View>;
}
