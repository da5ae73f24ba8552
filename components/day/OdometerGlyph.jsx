import { Text } from 'react-native';

export const GLYPH_HEIGHT = 84;

/** Already four times the body size, and as wide as a small phone allows, so it does not scale. */
export function OdometerGlyph({ children }) {
  return (
    <Text
      allowFontScaling={false}
      className="text-center font-display text-[70px] text-onHome"
      style={{ height: GLYPH_HEIGHT, lineHeight: GLYPH_HEIGHT, fontVariant: ['tabular-nums'] }}
    >
      {children}
    </Text>
  );
}
