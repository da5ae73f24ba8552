import { View } from 'react-native';
import { useHasWaited } from '../../hooks/useHasWaited.js';

const DOUBLE_TAP_MS = 450;

/** Swallows the second half of a double tap, which was aimed at the screen that has just gone. */
export function DoubleTapShield() {
  if (useHasWaited(DOUBLE_TAP_MS)) return null;
  return (
    <View
      className="absolute bottom-0 left-0 right-0 top-0"
      onStartShouldSetResponder={() => true}
    />
  );
}
