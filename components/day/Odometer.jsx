import { Text, View } from 'react-native';
import { useFormats } from '../../hooks/useFormats.js';
import { OdometerGlyph } from './OdometerGlyph.jsx';
import { OdometerWheel } from './OdometerWheel.jsx';

export function Odometer({ mm }) {
  const formats = useFormats();
  const [{ value, unit }] = formats.distanceQuantities(mm);
  return (
    <View accessible role="heading" aria-level={2} aria-label={`${formats.distance(mm)} scrolled`}>
      <View aria-hidden className="flex-row items-end">
        {[...value].map((glyph, index) => {
          // Counted from the right, so each wheel keeps its place as the number grows.
          const place = value.length - index;
          return /\d/.test(glyph) ? (
            <OdometerWheel key={place} digit={Number(glyph)} />
          ) : (
            <OdometerGlyph key={place}>{glyph}</OdometerGlyph>
          );
        })}
        <Text
          allowFontScaling={false}
          className="pb-2 pl-2 font-label text-[28px] leading-[40px] text-onHomeSoft"
        >
          {unit}
        </Text>
      </View>
    </View>
  );
}
