import { View } from 'react-native';

/** The lower edge of a huge circle, reaching past the top and sides of the screen. */
export function Arc({ children }) {
  return (
    <View className="items-center gap-3 pb-10 pt-2">
      <View className="pointer-events-none absolute bottom-0 h-[2400px] w-[900px] self-center rounded-full bg-arc" />
      {children}
    </View>
  );
}
