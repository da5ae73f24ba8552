import { Appearance, DeviceEventEmitter } from 'react-native';

/**
 * React Native caches the colour scheme until an Activity sees it change, so it misses a change
 * made while there is none. Setting "unspecified" reads it afresh, but tells no listener.
 */
export function refreshColorScheme() {
  const cached = Appearance.getColorScheme();
  Appearance.setColorScheme('unspecified');
  const colorScheme = Appearance.getColorScheme();
  if (colorScheme !== cached) DeviceEventEmitter.emit('appearanceChanged', { colorScheme });
}
