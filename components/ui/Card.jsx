import { Pressable, View } from 'react-native';

const CARD = 'gap-3 rounded bg-card p-4';

export function Card({ onPress, children }) {
  if (!onPress) return <View className={CARD}>{children}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${CARD} active:opacity-80`}>
      {children}
    </Pressable>
  );
}
