import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { GLYPH_HEIGHT, OdometerGlyph } from './OdometerGlyph.jsx';

const DIGITS = [...'0123456789'];
const ROLL = { duration: 700, easing: Easing.out(Easing.cubic) };

/** Rolls to its digit. Reanimated jumps instead when the phone asks for reduced motion. */
export function OdometerWheel({ digit }) {
  const position = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(-digit * GLYPH_HEIGHT, ROLL) }],
  }));
  return (
    <View className="w-[44px] overflow-hidden" style={{ height: GLYPH_HEIGHT }}>
      <Animated.View style={position}>
        {DIGITS.map((glyph) => (
          <OdometerGlyph key={glyph}>{glyph}</OdometerGlyph>
        ))}
      </Animated.View>
    </View>
  );
}
