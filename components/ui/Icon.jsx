import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import { usePalette } from '../../hooks/usePalette.js';

/** Always decoration: the control or text beside it carries the meaning. */
export function Icon({ name, size = 24, tone = 'accent' }) {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Feather name={name} size={size} color={palette[tone]} />
    </View>
  );
}
