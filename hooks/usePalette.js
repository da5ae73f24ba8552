import { useColorScheme } from 'react-native';
import { palettes } from '../theme/palette.js';

/** For the props that take a colour and no class name. */
export function usePalette() {
  return useColorScheme() === 'dark' ? palettes.dark : palettes.light;
}
